from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import select

from apto.ai import quota
from apto.ai.models import AiRequest
from apto.ai.retention import delete_expired_ai_data
from apto.auth.caller import Caller
from apto.auth.models import Device
from apto.clock import get_current_time
from dev.serving import serve_in_subprocess
from dev.stand_ins.model import ModelBehaviour
from tests.support.client import EXPLANATION_BODY
from tests.support.waiting import wait_until


def get_remaining_count_at(database, time):
    with database.begin() as session:
        caller = Caller(session.scalars(select(Device.id)).one())
        return quota.get_usage(session, caller=caller, now=time).remaining_count


def test_successful_call_costs_one_use(client):
    client.spend_uses(1)

    assert client.get_remaining_count() == 4


def test_sixth_call_returns_402(client):
    client.spend_uses(5)

    assert client.request_explanation().status_code == 402


def test_premium_caller_has_no_limit(client):
    client.buy_subscription()

    client.spend_uses(6)

    assert client.get_remaining_count() is None


def test_50_simultaneous_first_requests_get_5_responses(start_api, create_client, model):
    model.behaviour = ModelBehaviour(delay_seconds=0.2)
    client = create_client(start_api(ai_requests_per_caller_limit="100/minute"))

    with ThreadPoolExecutor(50) as executor:
        responses = list(executor.map(lambda _: client.request_explanation(), range(50)))

    assert Counter(response.status_code for response in responses) == {200: 5, 402: 45}


@pytest.mark.parametrize("outcome", ["unavailable", "invalid", "truncated"])
def test_model_failure_costs_nothing(client, model, outcome):
    model.behaviour = ModelBehaviour(outcome=outcome)

    assert client.request_explanation().status_code == 503
    assert client.get_remaining_count() == 5


def test_model_timeout_costs_nothing(start_api, create_client, model):
    model.behaviour = ModelBehaviour(delay_seconds=2)
    client = create_client(start_api(model_timeout_seconds=0.1))

    assert client.request_explanation().status_code == 503
    assert client.get_remaining_count() == 5


def test_client_disconnect_costs_nothing(client, model, database):
    model.behaviour = ModelBehaviour(delay_seconds=2)

    def has_no_leased_request():
        with database.begin() as session:
            return not session.scalars(select(AiRequest).where(AiRequest.lease_expires_at.is_not(None))).all()

    with pytest.raises(httpx.ReadTimeout):
        client.request_explanation(timeout=1)
    wait_until(lambda: model.requests)
    wait_until(has_no_leased_request)

    assert client.get_remaining_count() == 5


def test_killed_process_costs_nothing_once_the_lease_expires(settings, create_client, model, database):
    model.behaviour = ModelBehaviour(delay_seconds=5)

    with serve_in_subprocess("dev.api:app", settings) as (url, process), ThreadPoolExecutor() as executor:
        executor.submit(create_client(url).request_explanation)
        wait_until(lambda: model.requests)
        process.kill()

    assert get_remaining_count_at(database, get_current_time() + timedelta(seconds=60)) == 5


def test_repeated_idempotency_key_costs_once(client):
    idempotency_key = uuid4()

    responses = [client.request_explanation(idempotency_key=idempotency_key) for _ in range(2)]

    assert responses[1].json() == responses[0].json()
    assert client.get_remaining_count() == 4


def test_idempotency_key_with_another_body_returns_404(client):
    idempotency_key = uuid4()
    client.request_explanation(idempotency_key=idempotency_key)

    response = client.post_ai_request("explain", EXPLANATION_BODY | {"question": "Why?"}, idempotency_key)

    assert response.status_code == 404


def test_guest_cannot_replay_the_response_of_an_account(client):
    idempotency_key = uuid4()
    client.sign_in()
    client.request_explanation(idempotency_key=idempotency_key)

    client.remove_access_token()

    assert client.request_explanation(idempotency_key=idempotency_key).status_code == 404


def test_guest_uses_follow_the_account_to_another_phone(client, create_client):
    client.spend_uses(2)
    client.sign_in()
    second_client = create_client()

    second_client.sign_in()

    assert second_client.get_remaining_count() == 3


def test_signing_out_keeps_the_count(client):
    client.sign_in()
    client.spend_uses(2)

    client.remove_access_token()

    assert client.get_remaining_count() == 3


def test_deleting_the_account_keeps_the_count(client, create_client):
    client.sign_in()
    client.spend_uses(2)
    client.delete("/me")
    second_client = create_client()

    second_client.sign_in()

    assert second_client.get_remaining_count() == 3


def test_uses_reset_in_the_next_month(client, database):
    client.spend_uses(1)

    assert get_remaining_count_at(database, get_current_time() + timedelta(days=31)) == 5


def test_month_is_in_utc():
    assert quota.format_utc_month(datetime.fromisoformat("2027-02-01T07:59:59+08:00")) == "2027-01"


def test_cleanup_keeps_the_uses_of_the_current_month(client, database):
    client.spend_uses(1)
    now = datetime(2027, 1, 20, tzinfo=UTC)

    with database.begin() as session:
        request = session.scalars(select(AiRequest)).one()
        request.created_at, request.month = datetime(2027, 1, 1, tzinfo=UTC), "2027-01"
        delete_expired_ai_data(session, now=now)

    assert get_remaining_count_at(database, now) == 4


def test_premium_caller_is_rate_limited_per_minute(start_api, create_client):
    client = create_client(start_api(ai_requests_per_caller_limit="1/minute"))
    client.buy_subscription()
    client.spend_uses(1)

    assert client.request_explanation().status_code == 429


def test_total_free_limit_counts_only_successful_calls(start_api, create_client):
    client = create_client(start_api(free_ai_uses_total_limit="1/day"))
    client.post_ai_request("explain", EXPLANATION_BODY | {"grammar_id": "unknown"})

    assert [client.request_explanation().status_code for _ in range(2)] == [200, 429]
