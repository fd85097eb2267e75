from datetime import datetime

from sqlalchemy import JSON, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, mapped_column

from apto.auth.models import Account, Device
from apto.database import TABLE_OPTIONS, Base, IdentifierText, Sha256Text, UuidText


class AiRequest(Base):
    """One AI request. The month's charged rows that are confirmed or still leased are the caller's uses."""

    __tablename__ = "ai_request"
    __table_args__ = (
        UniqueConstraint("device_id", "idempotency_key"),
        Index(None, "email_hash", "month"),
        TABLE_OPTIONS,
    )

    id: Mapped[UuidText] = mapped_column(primary_key=True)
    device_id: Mapped[Sha256Text] = mapped_column(ForeignKey(Device.id))
    email_hash: Mapped[Sha256Text | None]
    idempotency_key: Mapped[UuidText]
    # Covers the route, the body and the account, so that a key replays only the request that it was first used for.
    request_hash: Mapped[Sha256Text]
    month: Mapped[str] = mapped_column(String(7))
    is_charged: Mapped[bool]
    # Null once confirmed. If the process dies first, the use returns when the lease expires.
    lease_expires_at: Mapped[datetime | None]
    response_json: Mapped[str | None] = mapped_column(MEDIUMTEXT)
    created_at: Mapped[datetime] = mapped_column(index=True)


class Conversation(Base):
    __tablename__ = "conversation"
    __table_args__ = (UniqueConstraint("device_id", "exam_attempt_id", "task_number"), TABLE_OPTIONS)

    device_id: Mapped[Sha256Text] = mapped_column(ForeignKey(Device.id), primary_key=True)
    id: Mapped[UuidText] = mapped_column(primary_key=True)
    account_id: Mapped[UuidText | None] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    card_id: Mapped[IdentifierText]
    task_number: Mapped[int]
    exam_attempt_id: Mapped[UuidText | None]
    # Each turn is {"role": "examiner" or "learner", "text": ...}.
    turns: Mapped[list[dict[str, str]]] = mapped_column(JSON)
    report_json: Mapped[str | None] = mapped_column(MEDIUMTEXT)
    created_at: Mapped[datetime] = mapped_column(index=True)
