"""Storage of oral exam conversations. The server keeps the turns, so a client cannot forge the history."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from apto.ai.models import Conversation
from apto.ai.schemas import Assessment, ExaminerTurn, TurnRequest
from apto.auth.caller import Caller
from apto.errors import ApiError, ErrorCode

Turns = list[dict[str, str]]


def append_learner_turn(turns: Turns, text: str | None) -> Turns:
    return turns if text is None else [*turns, {"role": "learner", "text": text}]


def list_learner_texts(turns: Turns) -> list[str]:
    return [turn["text"] for turn in turns if turn["role"] == "learner"]


def get_conversation(session: Session, *, caller: Caller, conversation_id: UUID) -> Conversation:
    conversation = session.get(Conversation, (caller.device_id, str(conversation_id)))
    if conversation is None or conversation.account_id not in (None, caller.account_id):
        raise ApiError(ErrorCode.NOT_FOUND, f"conversation {conversation_id} does not exist")
    return conversation


def list_exam_conversations(session: Session, device_id: str, exam_attempt_id: str | None) -> Sequence[Conversation]:
    if exam_attempt_id is None:
        return []
    return session.scalars(select(Conversation).filter_by(device_id=device_id, exam_attempt_id=exam_attempt_id)).all()


def open_conversation(
    session: Session, *, caller: Caller, request: TurnRequest, task_number: int, now: datetime
) -> tuple[Conversation, bool]:
    """Return the stored conversation or an unsaved new one, and whether its next turn costs a use."""
    if session.get(Conversation, (caller.device_id, str(request.conversation_id))):
        return get_conversation(session, caller=caller, conversation_id=request.conversation_id), False

    exam_attempt_id = str(request.exam_attempt_id) if request.exam_attempt_id else None
    exam_conversations = list_exam_conversations(session, caller.device_id, exam_attempt_id)
    # A mock exam's one use covers each task once. Repeating an answered task is an ordinary, charged conversation.
    is_repeated_task = any(
        other.task_number == task_number and list_learner_texts(other.turns) for other in exam_conversations
    )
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
    return conversation, is_repeated_task or not exam_conversations


def insert_conversation(session: Session, conversation: Conversation) -> Conversation:
    """Replaces an unanswered conversation of the same mock exam task, whose opening turn the phone did not receive."""
    for other in list_exam_conversations(session, conversation.device_id, conversation.exam_attempt_id):
        if other.task_number == conversation.task_number:
            if list_learner_texts(other.turns):
                raise ApiError(ErrorCode.CONFLICT, "a concurrent request answered this task of the mock exam")
            session.delete(other)
            session.flush()
    return session.merge(conversation)


def load_unchanged_conversation(session: Session, conversation: Conversation) -> Conversation:
    """The caller's lock must be held. Raise CONFLICT if a concurrent request has committed a turn."""
    stored_conversation = session.get(Conversation, (conversation.device_id, conversation.id))
    if stored_conversation and stored_conversation.turns != conversation.turns:
        raise ApiError(ErrorCode.CONFLICT, "a concurrent request changed the conversation")
    return stored_conversation or insert_conversation(session, conversation)


def store_turn(
    session: Session, turn: ExaminerTurn, *, conversation: Conversation, learner_text: str | None, costs_use: bool
) -> None:
    if costs_use and list_exam_conversations(session, conversation.device_id, conversation.exam_attempt_id):
        raise ApiError(ErrorCode.CONFLICT, "a concurrent request has already been charged for this mock exam")
    stored_conversation = load_unchanged_conversation(session, conversation)
    if stored_conversation.report_json:
        raise ApiError(ErrorCode.CONFLICT, "a concurrent request stored the conversation's report")
    stored_conversation.turns = [
        *append_learner_turn(conversation.turns, learner_text),
        {"role": "examiner", "text": turn.spanish},
    ]


def store_report(session: Session, report: Assessment, *, conversation: Conversation) -> None:
    load_unchanged_conversation(session, conversation).report_json = report.model_dump_json()


def assign_guest_conversations(session: Session, *, device_id: str, account_id: str) -> None:
    session.execute(update(Conversation).filter_by(device_id=device_id, account_id=None).values(account_id=account_id))
