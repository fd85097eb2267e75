"""The routes of Google's OAuth and Android Publisher APIs that the server calls."""

from datetime import UTC, datetime, timedelta

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import FastAPI, HTTPException, Request
from google.oauth2.service_account import Credentials

from apto.subscriptions.stores.google import GoogleVerifier

PACKAGE_NAME = "app.apto.dele"
PURCHASES_PATH = f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases"
PRIVATE_KEY_PEM = rsa.generate_private_key(65537, 2048).private_bytes(
    serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
)


class MockPlayStore:
    def __init__(self):
        self.subscriptions = {}
        self.acknowledged_tokens = []
        self.is_available = True
        self.app = FastAPI()
        self.app.post("/token")(lambda: {"access_token": "play-access-token", "expires_in": 3600})
        self.app.get(PURCHASES_PATH + "/subscriptionsv2/tokens/{token}")(self._get_subscription)
        self.app.post(PURCHASES_PATH + "/subscriptions/apto.premium.monthly/tokens/{token}:acknowledge")(
            self._acknowledge_subscription
        )

    def _get_subscription(self, token: str, request: Request):
        if request.headers.get("Authorization") != "Bearer play-access-token":
            raise HTTPException(401)
        if not self.is_available:
            raise HTTPException(503)
        if token not in self.subscriptions:
            raise HTTPException(400)
        return self.subscriptions[token]

    def _acknowledge_subscription(self, token: str):
        self.acknowledged_tokens.append(token)

    def set_subscription(self, token, state="ACTIVE", remaining_days=30, **extra_fields):
        expiry_time = (datetime.now(UTC) + timedelta(days=remaining_days)).strftime("%Y-%m-%dT%H:%M:%S.%fZ")
        self.subscriptions[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [{"productId": "apto.premium.monthly", "expiryTime": expiry_time}],
            **extra_fields,
        }


def create_play_verifier(api_url):
    credentials = Credentials.from_service_account_info(
        {"client_email": "apto@example.com", "private_key": PRIVATE_KEY_PEM.decode(), "token_uri": f"{api_url}/token"}
    )
    return GoogleVerifier(credentials, package_name=PACKAGE_NAME, accepts_test_purchases=False, api_url=api_url)
