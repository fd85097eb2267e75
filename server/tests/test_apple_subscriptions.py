import pytest
from appstoreserverlibrary.models.Status import Status

from tests.support.app_store import MockAppStore, get_epoch_ms


@pytest.fixture
def app_store():
    return MockAppStore()


@pytest.fixture
def client(start_api, create_client, app_store):
    return create_client(start_api({"apple": app_store.create_verifier()}))


def verify_proof(client, proof):
    return client.post("/subscriptions/verify", json={"store": "apple", "proof": proof})


def send_notification(client, signed_payload):
    return client.post("/subscriptions/notifications/apple", json={"signedPayload": signed_payload})


def test_signed_transaction_grants_its_plan(client, app_store):
    entitlement = verify_proof(client, app_store.sign_transaction()).json()

    assert (entitlement["is_premium"], entitlement["plan"]) == (True, "yearly")


def test_transaction_from_another_root_is_rejected(client):
    assert verify_proof(client, MockAppStore().sign_transaction()).json()["code"] == "invalid_proof"


def test_altered_payload_is_rejected(client, app_store):
    header, _, signature = app_store.sign_transaction().split(".")
    app_store.transaction["originalTransactionId"] = "2000"
    altered_payload = app_store.sign_transaction().split(".")[1]

    assert verify_proof(client, f"{header}.{altered_payload}.{signature}").json()["code"] == "invalid_proof"


def test_text_that_is_not_a_transaction_is_rejected(client):
    assert verify_proof(client, "not a transaction").json()["code"] == "invalid_proof"


@pytest.mark.parametrize(
    "changes",
    [{"bundleId": "com.example.other"}, {"environment": "Sandbox"}, {"environment": "Xcode"}, {"productId": "coins"}],
)
def test_transaction_with_mismatched_claims_is_rejected(client, app_store, changes):
    app_store.transaction |= changes

    assert verify_proof(client, app_store.sign_transaction()).json()["code"] == "invalid_proof"


def test_expired_transaction_grants_nothing(client, app_store):
    app_store.transaction["expiresDate"] = get_epoch_ms(-1)

    assert verify_proof(client, app_store.sign_transaction()).json()["is_premium"] is False


def test_transaction_signed_before_a_refund_grants_nothing(client, app_store):
    proof = app_store.sign_transaction()
    app_store.status = Status.REVOKED

    assert verify_proof(client, proof).json()["is_premium"] is False


def test_grace_period_keeps_premium(client, app_store):
    app_store.status = Status.BILLING_GRACE_PERIOD
    app_store.transaction["expiresDate"] = get_epoch_ms(-1)
    app_store.renewal_info["gracePeriodExpiresDate"] = get_epoch_ms(5)

    assert verify_proof(client, app_store.sign_transaction()).json()["is_premium"] is True


def test_refund_notification_ends_premium(client, app_store):
    verify_proof(client, app_store.sign_transaction())
    app_store.transaction["revocationDate"] = get_epoch_ms(0)

    send_notification(client, app_store.sign_notification("REFUND"))

    assert client.is_premium() is False


def test_renewal_notification_restores_premium(client, app_store):
    app_store.transaction["expiresDate"] = get_epoch_ms(-1)
    verify_proof(client, app_store.sign_transaction())
    app_store.transaction["expiresDate"] = get_epoch_ms(365)

    send_notification(client, app_store.sign_notification("DID_RENEW"))

    assert client.is_premium() is True


def test_notification_from_another_root_is_rejected(client):
    assert send_notification(client, MockAppStore().sign_notification("REFUND")).status_code == 400
