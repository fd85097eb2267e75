import base64
import re
from datetime import UTC, datetime
from typing import Any

from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials
from pydantic import AliasPath, BaseModel, Field
from requests import RequestException

from apto.clock import get_current_time
from apto.errors import ApiError, ErrorCode
from apto.subscriptions.stores.types import PLANS_BY_PRODUCT_ID, PurchaseState, get_plan

API_URL = "https://androidpublisher.googleapis.com"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SECONDS = 10
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]*", re.ASCII)
UNKNOWN_TOKEN_STATUS_CODES = (400, 404, 410)
# A cancelled subscription stays usable until it expires.
ACTIVE_STATES = ("SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "SUBSCRIPTION_STATE_CANCELED")


class DeveloperNotification(BaseModel):
    changed_token: str | None = Field(None, validation_alias=AliasPath("subscriptionNotification", "purchaseToken"))
    voided_token: str | None = Field(None, validation_alias=AliasPath("voidedPurchaseNotification", "purchaseToken"))


class GoogleVerifier:
    """A reference is the purchase token."""

    def __init__(
        self, credentials: Credentials, *, package_name: str, accepts_test_purchases: bool, api_url: str = API_URL
    ) -> None:
        self._http_session = AuthorizedSession(credentials.with_scopes([API_SCOPE]))
        self._purchases_url = f"{api_url}/androidpublisher/v3/applications/{package_name}/purchases"
        self._accepts_test_purchases = accepts_test_purchases

    def _send_request(self, method: str, path: str) -> Any:
        try:
            response = self._http_session.request(method, self._purchases_url + path, timeout=REQUEST_TIMEOUT_SECONDS)
            if response.status_code in UNKNOWN_TOKEN_STATUS_CODES:
                raise ApiError(ErrorCode.INVALID_PROOF, "Google Play does not know this purchase token for this app")
            response.raise_for_status()
        except (GoogleAuthError, RequestException) as error:
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "the Google Play API request failed") from error
        return response

    def verify_proof(self, proof: str) -> PurchaseState:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(proof):
            raise ApiError(ErrorCode.INVALID_PROOF, "proof is not a purchase token")
        return self.fetch_purchase(proof)

    def fetch_purchase(self, reference: str) -> PurchaseState:
        subscription = self._send_request("GET", f"/subscriptionsv2/tokens/{reference}").json()
        if "testPurchase" in subscription and not self._accepts_test_purchases:
            raise ApiError(ErrorCode.INVALID_PROOF, "test purchases are not accepted")
        line_item = subscription["lineItems"][0]
        # A pending purchase has no expiry time. Expiring it now makes the next periodic recheck select it.
        is_pending = subscription["subscriptionState"] == "SUBSCRIPTION_STATE_PENDING"
        default_expiry = get_current_time() if is_pending else datetime.fromtimestamp(0, UTC)
        expiry_time = line_item.get("expiryTime")
        is_active = subscription["subscriptionState"] in ACTIVE_STATES
        return PurchaseState(
            reference=reference,
            plan=get_plan(line_item["productId"]),
            is_active=is_active,
            expires_at=datetime.fromisoformat(expiry_time) if expiry_time else default_expiry,
            needs_acknowledgement=is_active and subscription["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_PENDING",
            replaced_reference=subscription.get("linkedPurchaseToken") if is_active else None,
        )

    def acknowledge_purchase(self, purchase: PurchaseState) -> None:
        product_id = next(product_id for product_id, plan in PLANS_BY_PRODUCT_ID.items() if plan == purchase.plan)
        self._send_request("POST", f"/subscriptions/{product_id}/tokens/{purchase.reference}:acknowledge")

    def read_notification(self, payload: str) -> str | None:
        try:
            notification = DeveloperNotification.model_validate_json(base64.b64decode(payload))
        except ValueError as error:
            raise ApiError(ErrorCode.INVALID_PROOF, "message.data is not a base64 developer notification") from error
        return notification.changed_token or notification.voided_token
