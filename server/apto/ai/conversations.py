"""Storage of oral exam conversations. The server keeps the turns, so a client cannot forge the history."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from apto.ai.models import Conversation
from apto.ai.schemas import Assessment, ExaminerTurn, TurnRequest
from apto.auth.caller import Caller
from apto.errors import ApiError, ErrorCode

Turns = list[dict[str, str]]


def append_learner_turn(turns: Turns, text: str | None) -> Turns:
    return turns if text is None else [*turns, {"role": "learner", "text": text}]


def count_learner_turns(turns: Turns) -> int:
    return sum(turn["role"] == "learner" for turn in turns)


def get_conversation(session: Session, *, caller: Caller, conversation_id: UUID) -> Conversation:
    conversation = session.get(Conversation, (caller.device_id, str(conversation_id)))
    if conversation is None or conversation.account_id not in (None, caller.account_id):
        raise ApiError(ErrorCode.NOT_FOUND, f"conversation {conversation_id} does not exist")
    return conversation


def open_conversation(
    session: Session, *, caller: Caller, request: TurnRequest, task_number: int, now: datetime
) -> tuple[Conversation, bool]:
    """Return the stored conversation or an unsaved new one, and whether its next turn costs a use."""
    if session.get(Conversation, (caller.device_id, str(request.conversation_id))):
        return get_conversation(session, caller=caller, conversation_id=request.conversation_id), False

    exam_attempt_id = str(request.exam_attempt_id) if request.exam_attempt_id else None
    started_task_numbers = session.scalars(
        select(Conversation.task_number).where(
            Conversation.device_id == caller.device_id, Conversation.exam_attempt_id == (exam_attempt_id or "")
        )
    ).all()
    # A mock exam's one use covers each task once. Repeating a task is an ordinary, charged conversation.
    is_repeated_task = task_number in started_task_numbers
    conversation = Conversation(
        device_id=caller.device_id,
        id=str(request.conversation_id),
        account_id=caller.account_id,
        card_id=request.card_id,
        task_number=task_number,
        exam_attempt_id=None if is_repeated_task else exam_attempt_id,
        turns=[],
        report_json=None,
        created_at=now,
    )
    return conversation, is_repeated_task or not started_task_numbers


def store_turn(session: Session, turn: ExaminerTurn, *, conversation: Conversation, learner_text: str | None) -> None:
    """Append one exchange. The caller's lock must be held. Raise CONFLICT if another request got there first."""
    stored_conversation = session.get(Conversation, (conversation.device_id, conversation.id))
    if stored_conversation and (stored_conversation.turns != conversation.turns or stored_conversation.report_json):
        raise ApiError(ErrorCode.CONFLICT, "another request changed the conversation")
    conversation.turns = [
        *append_learner_turn(conversation.turns, learner_text),
        {"role": "examiner", "text": turn.spanish},
    ]
    try:
        session.merge(conversation)
        session.flush()
    except IntegrityError as error:
        raise ApiError(ErrorCode.CONFLICT, "another request started this task of the mock exam") from error


def store_report(session: Session, report: Assessment, *, caller: Caller, conversation_id: UUID) -> None:
    get_conversation(session, caller=caller, conversation_id=conversation_id).report_json = report.model_dump_json()
