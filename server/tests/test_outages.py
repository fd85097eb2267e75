from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from apto.ai.models import AiRequest
from dev.stand_ins.model import ModelBehaviour
from tests.support.client import EMAIL, create_event
from tests.support.tcp_proxy import TcpProxy
from tests.support.waiting import wait_until


@pytest.fixture
def proxies(settings):
    return {"mysql": TcpProxy(settings.database_url, 3306), "redis": TcpProxy(settings.redis_url, 6379)}


@pytest.fixture
def client(start_api, create_client, proxies):
    return create_client(start_api(database_url=proxies["mysql"].url, redis_url=proxies["redis"].url))


def interrupt_model_call(client, model, proxy):
    model.behaviour = ModelBehaviour(delay_seconds=1)
    with ThreadPoolExecutor() as executor:
        response_future = executor.submit(client.request_explanation)
        wait_until(lambda: model.requests)
        proxy.start_outage()
    return response_future.result()


@pytest.mark.parametrize("service_name", ["mysql", "redis"])
class TestOutage:
    def test_only_the_readiness_check_fails(self, client, proxies, service_name):
        proxies[service_name].start_outage()

        assert [client.get(path).status_code for path in ("/health", "/ready")] == [204, 503]

    def test_first_request_after_a_restart_succeeds(self, client, proxies, service_name):
        client.spend_uses(1)

        proxies[service_name].start_outage()
        proxies[service_name].end_outage()

        assert client.request_explanation().status_code == 200

    def test_code_request_can_be_repeated_at_once(self, client, proxies, service_name):
        body = {"email": EMAIL, "ui_language": "en"}
        proxies[service_name].start_outage()
        assert client.post("/auth/code", json=body).json()["code"] == "service_unavailable"

        proxies[service_name].end_outage()

        assert client.post("/auth/code", json=body).status_code == 200

    def test_sign_in_code_stays_valid(self, client, proxies, service_name):
        client.insert_code()
        proxies[service_name].start_outage()
        assert client.verify_code().json()["code"] == "service_unavailable"

        proxies[service_name].end_outage()

        assert client.verify_code().status_code == 200


def test_mysql_outage_during_a_model_call_confirms_no_use(client, model, proxies, database):
    assert interrupt_model_call(client, model, proxies["mysql"]).status_code == 503

    with database.begin() as session:
        assert session.scalars(select(AiRequest).where(AiRequest.lease_expires_at.is_(None))).all() == []


def test_redis_outage_during_a_model_call_keeps_the_response(client, model, proxies):
    assert interrupt_model_call(client, model, proxies["redis"]).status_code == 200


def test_sync_works_without_redis(client, proxies):
    client.sign_in()
    proxies["redis"].start_outage()

    assert len(client.sync_events([create_event()]).json()["events"]) == 1
