from datetime import datetime

from sqlalchemy import insert, select
from sqlalchemy.orm import Session

from apto.auth.caller import lock_account
from apto.sync.models import StudyEvent
from apto.sync.schemas import PulledEvent, PushedEvent, SyncResponse

PULL_PAGE_SIZE = 1000


def append_events(session: Session, *, account_id: str, events: list[PushedEvent], now: datetime) -> int:
    """Append the events whose id is new, and return their count."""
    # The lock makes sequences visible in order, so a cursor never skips an event.
    account = lock_account(session, account_id)
    events_by_id = {str(event.id): event for event in events}
    # Filtering by account_id in SQL lets MySQL choose the primary key and scan all of the account's events.
    stored_rows = session.execute(select(StudyEvent.id, StudyEvent.account_id).where(StudyEvent.id.in_(events_by_id)))
    for stored_id, owner_id in stored_rows:
        if owner_id == account_id:
            del events_by_id[stored_id]
    rows = [
        {
            "account_id": account_id,
            "sequence": sequence,
            "id": event_id,
            "subject_id": event.subject_id,
            # A phone clock that runs ahead would otherwise postpone the card's next review.
            "occurred_at": min(event.occurred_at, int(now.timestamp() * 1000)),
            "data": event.data,
        }
        for sequence, (event_id, event) in enumerate(events_by_id.items(), start=account.last_event_sequence + 1)
    ]
    if rows:
        session.execute(insert(StudyEvent), rows)
        account.last_event_sequence += len(rows)
    return len(rows)


def list_events(session: Session, *, account_id: str, cursor: int) -> SyncResponse:
    rows = session.execute(
        select(StudyEvent.id, StudyEvent.sequence, StudyEvent.subject_id, StudyEvent.occurred_at, StudyEvent.data)
        .where(StudyEvent.account_id == account_id, StudyEvent.sequence > cursor)
        .order_by(StudyEvent.sequence)
        .limit(PULL_PAGE_SIZE + 1)
    ).all()
    events = [PulledEvent.model_validate(row, from_attributes=True) for row in rows[:PULL_PAGE_SIZE]]
    return SyncResponse(events=events, has_more=len(rows) > PULL_PAGE_SIZE)
