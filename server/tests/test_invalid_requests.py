import pytest
import schemathesis
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from dev.settings import REPOSITORY_DIRECTORY
from tests.support.client import EXPLANATION_BODY

JSON_HEADERS = {"Content-Type": "application/json"}

schema = schemathesis.openapi.from_path(REPOSITORY_DIRECTORY / "server/openapi.json")


@pytest.fixture
def signed_in_client(client):
    client.sign_in()
    return client


@schema.parametrize()
@hypothesis_settings(max_examples=25, derandomize=True, database=None, suppress_health_check=list(HealthCheck))
def test_generated_request_causes_no_server_error(case, api_url, signed_in_client):
    response = case.call(base_url=api_url, headers={"Authorization": signed_in_client.headers["Authorization"]})

    assert response.status_code < 500


def test_oversized_body_returns_413(client):
    assert client.post("/auth/code", content=bytes(4 * 1024 * 1024 + 1), headers=JSON_HEADERS).status_code == 413


@pytest.mark.parametrize("body", [b"", b"{", b"[]", b"\xff\xfe", b"[" * 100_000], ids=len)
def test_malformed_body_is_a_client_error(client, body):
    assert client.post("/auth/code", content=body, headers=JSON_HEADERS).is_client_error


def test_unpaired_surrogate_returns_422(client):
    response = client.post("/auth/refresh", content=rb'{"refresh_token": "\ud83d"}', headers=JSON_HEADERS)

    assert response.status_code == 422


def test_overlong_text_error_names_the_field_with_its_limit(client):
    response = client.post_ai_request("explain", EXPLANATION_BODY | {"question": "x" * 501})

    assert response.json()["message"] == "('body', 'question'): String should have at most 500 characters"
