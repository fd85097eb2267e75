from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol

from apto.errors import ApiError, ErrorCode

Store = Literal["apple", "google"]
Plan = Literal["monthly", "yearly"]

PLANS_BY_PRODUCT_ID: dict[str, Plan] = {"apto.premium.monthly": "monthly", "apto.premium.yearly": "yearly"}


def get_plan(product_id: str | None) -> Plan:
    if product_id not in PLANS_BY_PRODUCT_ID:
        raise ApiError(ErrorCode.INVALID_PROOF, f"product id {product_id!r} is not an Apto plan")
    return PLANS_BY_PRODUCT_ID[product_id]


@dataclass(frozen=True)
class PurchaseState:
    """What a store currently says about one subscription."""

    # Identifies the subscription across renewals, and is all that fetch_purchase needs.
    reference: str
    plan: Plan
    is_active: bool
    # Includes a grace period.
    expires_at: datetime
    needs_acknowledgement: bool = False
    replaced_reference: str | None = None


class StoreVerifier(Protocol):
    """Methods block. They raise INVALID_PROOF for rejected input and SERVICE_UNAVAILABLE if the store fails."""

    def verify_proof(self, proof: str) -> PurchaseState: ...

    def fetch_purchase(self, reference: str) -> PurchaseState: ...

    def acknowledge_purchase(self, purchase: PurchaseState) -> None: ...

    def read_notification(self, payload: str) -> str | None:
        """Return the reference of the subscription that changed, if the notification names one."""


StoreVerifiers = Mapping[Store, StoreVerifier]
