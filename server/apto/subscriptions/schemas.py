from datetime import datetime
from typing import Literal

from pydantic import BaseModel, Field

from apto.subscriptions.stores.types import Plan, Store


class ProofRequest(BaseModel):
    store: Store
    proof: str = Field(min_length=1, max_length=20_000, description="Apple's signed transaction or Google's token")


class EntitlementResponse(BaseModel):
    is_premium: bool
    plan: Plan | Literal["none"]
    trial_used: bool
    expires_at: datetime | None


class AppleNotification(BaseModel):
    signed_payload: str = Field(alias="signedPayload", max_length=100_000)


class PubSubMessage(BaseModel):
    data: str = Field(max_length=20_000)


class GoogleNotification(BaseModel):
    message: PubSubMessage
