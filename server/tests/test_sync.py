import json
import time
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.client import create_event


@pytest.fixture
def client(create_client):
    signed_in_client = create_client()
    signed_in_client.sign_in()
    return signed_in_client


def list_values(response, field_name):
    return [event[field_name] for event in response.json()["events"]]


def test_guest_cannot_sync(create_client):
    assert create_client().sync_events().status_code == 401


def test_second_phone_pulls_the_pushed_event_unchanged(client, create_client):
    event = create_event(data=json.dumps({"type": "writingSaved", "text": "'; -- ñ 𠮷 😀"}, ensure_ascii=False))
    client.sync_events([event])
    second_client = create_client()
    second_client.sign_in()

    assert second_client.sync_events().json()["events"] == [event | {"sequence": 1}]


def test_another_account_pulls_nothing(client, create_client):
    client.sync_events([create_event()])
    other_client = create_client()
    other_client.sign_in("other@example.com")

    assert other_client.sync_events().json()["events"] == []


def test_repeated_push_stores_the_event_once(client):
    event = create_event()
    client.sync_events([event])

    assert list_values(client.sync_events([event, event]), "id") == [event["id"]]


def test_pull_starts_after_the_cursor(client):
    assert list_values(client.sync_events([create_event() for _ in range(3)], cursor=2), "sequence") == [3]


def test_pull_is_paged(client):
    for _ in range(5):
        client.sync_events([create_event() for _ in range(250)], cursor=2000)

    pages = [client.sync_events(cursor=cursor).json() for cursor in (0, 1000)]

    assert [(len(page["events"]), page["has_more"]) for page in pages] == [(1000, True), (250, False)]


def test_concurrent_pushes_get_consecutive_sequences(client):
    with ThreadPoolExecutor(10) as executor:
        list(executor.map(client.sync_events, [[create_event(), create_event()] for _ in range(10)]))

    assert list_values(client.sync_events(), "sequence") == list(range(1, 21))


def test_future_time_is_clamped_to_the_server_clock(client):
    response = client.sync_events([create_event(occurred_at=9_000_000_000_000)])

    assert list_values(response, "occurred_at")[0] <= time.time() * 1000


def test_push_of_more_than_250_events_is_rejected(client):
    response = client.sync_events([create_event() for _ in range(251)])

    assert "at most 250" in response.json()["message"]


def test_event_data_must_be_a_json_object(client):
    assert client.sync_events([create_event(data="{")]).status_code == 422
