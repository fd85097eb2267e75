from datetime import timedelta

from sqlalchemy import func, select, update

from apto.ai.models import AiRequest
from apto.auth.models import Account, AuthSession, SignInCode
from apto.clock import get_current_time
from apto.sync.models import StudyEvent
from tests.support.client import create_event


def refresh_session(client, credentials):
    return client.post("/auth/refresh", json={"refresh_token": credentials["refresh_token"]})


def count_rows(database, model_class):
    with database.begin() as session:
        return session.scalar(select(func.count()).select_from(model_class))


def test_refresh_rotates_the_refresh_token(client):
    credentials = client.sign_in()

    assert refresh_session(client, credentials).json()["refresh_token"] != credentials["refresh_token"]


def test_refresh_can_be_repeated_after_a_lost_response(client):
    credentials = client.sign_in()
    refresh_session(client, credentials)

    assert refresh_session(client, credentials).status_code == 200


def test_reuse_of_a_rotated_token_revokes_the_session(client, database):
    old_credentials = client.sign_in()
    new_credentials = refresh_session(client, old_credentials).json()
    with database.begin() as session:
        session.execute(update(AuthSession).values(rotated_at=get_current_time() - timedelta(minutes=2)))

    refresh_session(client, old_credentials)

    assert refresh_session(client, new_credentials).status_code == 401


def test_refresh_token_is_not_an_access_token(client):
    client.headers["Authorization"] = f"Bearer {client.sign_in()['refresh_token']}"

    assert client.get("/ai/usage").status_code == 401


def test_logout_revokes_the_access_token(client):
    client.post("/auth/logout", json={"refresh_token": client.sign_in()["refresh_token"]})

    assert client.get("/ai/usage").status_code == 401


def test_deletion_removes_the_account_with_its_rows(client, database):
    client.sign_in()
    client.sync_events([create_event()])

    client.delete("/me")

    assert [count_rows(database, model_class) for model_class in (Account, AuthSession, StudyEvent)] == [0, 0, 0]


def test_deletion_removes_the_ai_responses_of_a_guest(client, database):
    client.spend_uses(1)

    client.delete("/me")

    with database.begin() as session:
        assert session.scalars(select(AiRequest.response_json)).all() == [None]


def test_cleanup_job_deletes_only_expired_codes(client, database, worker):
    client.insert_code("expired@example.com", age=timedelta(hours=1))
    client.insert_code("current@example.com")

    worker.tasks["delete_expired_rows"]()

    assert count_rows(database, SignInCode) == 1
