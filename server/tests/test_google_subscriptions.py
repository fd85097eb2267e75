import base64
import json
from datetime import timedelta

import pytest
from sqlalchemy import update

from apto.clock import get_current_time
from apto.subscriptions.models import StorePurchase
from apto.subscriptions.recheck import recheck_due_purchases
from dev.serving import serve_in_thread
from tests.support.play_store import MockPlayStore, create_play_verifier

TOKEN = "token.AO-J1O_1"


@pytest.fixture
def play_store():
    return MockPlayStore()


@pytest.fixture
def store_verifiers(play_store):
    with serve_in_thread(play_store.app) as url:
        yield {"google": create_play_verifier(url)}


@pytest.fixture
def client(start_api, create_client, store_verifiers):
    return create_client(start_api(store_verifiers))


def verify_token(client, token=TOKEN):
    return client.post("/subscriptions/verify", json={"store": "google", "proof": token})


@pytest.mark.parametrize(
    ("state", "remaining_days", "expected_is_premium"),
    [
        ("ACTIVE", 30, True),
        ("IN_GRACE_PERIOD", 3, True),
        ("CANCELED", 3, True),
        ("CANCELED", -1, False),
        ("PENDING", 30, False),
        ("ON_HOLD", 30, False),
        ("EXPIRED", -1, False),
    ],
)
def test_subscription_state_decides_premium(client, play_store, state, remaining_days, expected_is_premium):
    play_store.set_subscription(TOKEN, state, remaining_days)

    assert verify_token(client).json()["is_premium"] is expected_is_premium


def test_new_purchase_is_acknowledged(client, play_store):
    play_store.set_subscription(TOKEN)

    verify_token(client)

    assert play_store.acknowledged_tokens == [TOKEN]


@pytest.mark.parametrize("token", ["token-of-another-app", f"../tokens/{TOKEN}"])
def test_unknown_token_is_rejected(client, play_store, token):
    play_store.set_subscription(TOKEN)

    assert verify_token(client, token).json()["code"] == "invalid_proof"


def test_licence_test_purchase_is_rejected(client, play_store):
    play_store.set_subscription(TOKEN, testPurchase={})

    assert verify_token(client).json()["code"] == "invalid_proof"


def test_store_outage_returns_503(client, play_store):
    play_store.is_available = False

    assert verify_token(client).status_code == 503


def test_replaced_purchase_loses_premium(client, create_client, play_store):
    play_store.set_subscription(TOKEN)
    play_store.set_subscription("new-token", linkedPurchaseToken=TOKEN)
    verify_token(client)

    verify_token(create_client(client.base_url), "new-token")

    assert client.is_premium() is False


def test_refund_notification_ends_premium(client, play_store):
    play_store.set_subscription(TOKEN)
    verify_token(client)
    play_store.set_subscription(TOKEN, "EXPIRED", remaining_days=0)
    data = base64.b64encode(json.dumps({"voidedPurchaseNotification": {"purchaseToken": TOKEN}}).encode()).decode()

    client.post("/subscriptions/notifications/google", json={"message": {"data": data}})

    assert client.is_premium() is False


def test_recheck_finds_a_renewal_without_a_notification(client, play_store, store_verifiers, database):
    play_store.set_subscription(TOKEN, remaining_days=-1)
    verify_token(client)
    play_store.set_subscription(TOKEN, remaining_days=30)
    with database.begin() as session:
        session.execute(update(StorePurchase).values(checked_at=get_current_time() - timedelta(days=2)))

    recheck_due_purchases(database, store_verifiers)

    assert client.is_premium() is True


def test_recheck_acknowledges_a_payment_that_completed_later(client, play_store, store_verifiers, database):
    play_store.set_subscription(TOKEN, "PENDING", lineItems=[{"productId": "apto.premium.monthly"}])
    verify_token(client)
    play_store.set_subscription(TOKEN)

    recheck_due_purchases(database, store_verifiers)

    assert play_store.acknowledged_tokens == [TOKEN]
