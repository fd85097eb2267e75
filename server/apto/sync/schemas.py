from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field

from apto.schemas import Identifier

MAX_PUSH_EVENT_COUNT = 250
MAX_SAFE_INTEGER = 2**53 - 1


class EventData(BaseModel):
    """The only part of an event's data that the server checks. The app defines the rest."""

    type: Identifier


def validate_event_data(data: str) -> str:
    EventData.model_validate_json(data)
    return data


class PushedEvent(BaseModel):
    id: UUID
    subject_id: Identifier
    occurred_at: int = Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER, description="Epoch milliseconds")
    data: Annotated[str, Field(max_length=16_000, description="A JSON object"), AfterValidator(validate_event_data)]


class PulledEvent(BaseModel):
    id: str
    sequence: int
    subject_id: str
    occurred_at: int
    data: str


class SyncRequest(BaseModel):
    cursor: int = Field(ge=0, le=MAX_SAFE_INTEGER, description="The last sequence that the phone has stored")
    events: list[PushedEvent] = Field(max_length=MAX_PUSH_EVENT_COUNT)


class SyncResponse(BaseModel):
    events: list[PulledEvent]
    has_more: bool
