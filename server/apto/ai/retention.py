"""Deletion of the learner text that AI requests leave on the server."""

from datetime import datetime, timedelta

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from apto.ai.models import AiRequest, Conversation
from apto.ai.quota import build_caller_condition, format_utc_month
from apto.auth.caller import Caller

CONVERSATION_RETENTION = timedelta(days=30)
RESPONSE_RETENTION = timedelta(days=2)


def delete_expired_ai_data(session: Session, *, now: datetime) -> None:
    is_past_replay = AiRequest.created_at < now - RESPONSE_RETENTION
    session.execute(delete(Conversation).where(Conversation.created_at < now - CONVERSATION_RETENTION))
    session.execute(
        delete(AiRequest).where(is_past_replay, ~AiRequest.is_charged | (AiRequest.month < format_utc_month(now)))
    )
    session.execute(
        update(AiRequest).where(is_past_replay, AiRequest.response_json.is_not(None)).values(response_json=None)
    )


def delete_caller_ai_data(session: Session, *, caller: Caller) -> None:
    """Keep the rows that count the month's uses. An account's conversations are deleted with the account."""
    # Without its leased row, a request in progress cannot store its response.
    session.execute(delete(AiRequest).where(build_caller_condition(caller), AiRequest.lease_expires_at.is_not(None)))
    session.execute(update(AiRequest).where(build_caller_condition(caller)).values(response_json=None))
    session.execute(
        delete(Conversation).where(Conversation.device_id == caller.device_id, Conversation.account_id.is_(None))
    )
