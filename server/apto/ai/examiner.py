"""The model calls of an oral exam conversation."""

from typing import Any

from apto.ai import prompts
from apto.ai.conversations import append_learner_turn, list_learner_texts
from apto.ai.models import Conversation
from apto.ai.replies import sanitize_assessment, sanitize_corrections
from apto.ai.schemas import Assessment, ExaminerTurn, TurnRequest
from apto.content import ContentLibrary
from apto.errors import ApiError, ErrorCode
from apto.resources import Resources
from apto.schemas import UiLanguage

MAX_LEARNER_TURN_COUNT = 12
REPORT_CORRECTION_COUNT = 3


def build_prompt_data(content: ContentLibrary, card_id: str, ui_language: UiLanguage) -> dict[str, Any]:
    card = content.get_document("oral_card", card_id)
    return {
        "explanation_language": prompts.LANGUAGE_NAMES[ui_language],
        "level": card["level"],
        "grammar_ids": content.list_grammar_ids(),
        "card": {
            "instructions": card["instructions"]["es"],
            "prompts": [prompt["es"] for prompt in card["prompts"]],
            "picture": card.get("scene", {}).get("description"),
            "chart": card.get("chart"),
            "examinerRole": card["examinerRole"],
            "examinerQuestions": card["examinerQuestions"],
        },
    }


async def generate_turn(resources: Resources, conversation: Conversation, request: TurnRequest) -> ExaminerTurn:
    if request.text is None and conversation.turns:
        raise ApiError(ErrorCode.CONFLICT, "text is required once the conversation has started")
    turns = append_learner_turn(conversation.turns, request.text)
    remaining_turn_count = MAX_LEARNER_TURN_COUNT - len(list_learner_texts(turns))
    if remaining_turn_count < 0 or conversation.report_json is not None:
        raise ApiError(ErrorCode.CONFLICT, f"the conversation has a report or {MAX_LEARNER_TURN_COUNT} learner turns")

    data = build_prompt_data(resources.content, conversation.card_id, request.ui_language)
    data |= {"turns": turns, "remaining_learner_turns": remaining_turn_count}
    turn = await resources.model.generate_reply(ExaminerTurn, instructions=prompts.EXAMINER_TURN, data=data)
    return turn.model_copy(
        update={
            "corrections": sanitize_corrections(turn.corrections, request.text or "", data["grammar_ids"]),
            "is_finished": request.text is not None and (turn.is_finished or remaining_turn_count == 0),
        }
    )


async def generate_report(resources: Resources, conversation: Conversation, ui_language: UiLanguage) -> Assessment:
    if conversation.report_json is not None:
        return Assessment.model_validate_json(conversation.report_json)
    learner_text = " ".join(list_learner_texts(conversation.turns))
    if not learner_text:
        raise ApiError(ErrorCode.CONFLICT, "the conversation has no learner turn to assess")

    data = build_prompt_data(resources.content, conversation.card_id, ui_language)
    criteria = resources.content.list_criteria(data["level"], "speaking")
    data |= {"turns": conversation.turns, "criteria": criteria}
    reply = await resources.model.generate_reply(Assessment, instructions=prompts.CONVERSATION_REPORT, data=data)
    report = sanitize_assessment(reply, learner_text, criteria, data["grammar_ids"])
    return report.model_copy(update={"corrections": report.corrections[:REPORT_CORRECTION_COUNT]})
