import json
from contextlib import contextmanager

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.support.client import create_event


def receive_event_type(websocket):
    return json.loads(websocket.recv(timeout=10))["type"]


@contextmanager
def open_event_socket(api_url, client, access_token=None):
    with connect(f"{api_url.replace('http', 'ws')}/events", proxy=None) as websocket:
        websocket.send(json.dumps({"device_id": client.headers["X-Device-Id"], "access_token": access_token}))
        assert receive_event_type(websocket) == "ready"
        yield websocket


def test_usage_change_reaches_a_socket_on_another_api_instance(client, start_api):
    with open_event_socket(start_api(), client) as websocket:
        client.spend_uses(1)

        assert receive_event_type(websocket) == "usage_changed"


def test_push_prompts_the_other_phones_of_the_account(api_url, client, create_client):
    client.sign_in()
    second_client = create_client()

    with open_event_socket(api_url, second_client, second_client.sign_in()["access_token"]) as websocket:
        client.sync_events([create_event()])

        assert receive_event_type(websocket) == "sync_changed"


def test_socket_receives_only_the_events_of_its_caller(api_url, client, create_client):
    with open_event_socket(api_url, client) as websocket:
        create_client().spend_uses(1)
        client.buy_subscription()

        assert receive_event_type(websocket) == "entitlement_changed"


def test_invalid_access_token_closes_the_socket(api_url, client):
    with pytest.raises(ConnectionClosed, match="1008"), open_event_socket(api_url, client, "invalid"):
        pass
