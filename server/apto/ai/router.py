from functools import partial

from fastapi import APIRouter

from apto.ai import conversations, examiner, quota, tutor
from apto.ai.metering import CurrentMeter
from apto.ai.schemas import (
    Assessment,
    ConversationReportRequest,
    Dialogue,
    DialogueRequest,
    ExaminerTurn,
    Explanation,
    ExplanationRequest,
    FeedbackRequest,
    PronunciationFeedback,
    TurnRequest,
    UsageResponse,
    WritingAssessment,
    WritingRequest,
)
from apto.auth.dependencies import CurrentCaller
from apto.clock import get_current_time
from apto.resources import AppResources

router = APIRouter(prefix="/ai", tags=["ai"])


@router.get("/usage")
async def get_usage(resources: AppResources, caller: CurrentCaller) -> UsageResponse:
    return await resources.database.run_transaction(quota.get_usage, caller=caller, now=get_current_time())


@router.post("/explain")
async def explain_grammar(body: ExplanationRequest, resources: AppResources, meter: CurrentMeter) -> Explanation:
    return await meter.run_generation(Explanation, partial(tutor.explain_grammar, resources, body))


@router.post("/feedback")
async def review_pronunciation(
    body: FeedbackRequest, resources: AppResources, meter: CurrentMeter
) -> PronunciationFeedback:
    return await meter.run_generation(PronunciationFeedback, partial(tutor.review_pronunciation, resources, body))


@router.post("/dialogue")
async def write_dialogue(body: DialogueRequest, resources: AppResources, meter: CurrentMeter) -> Dialogue:
    return await meter.run_generation(Dialogue, partial(tutor.write_dialogue, resources, body))


@router.post("/writing")
async def assess_writing(body: WritingRequest, resources: AppResources, meter: CurrentMeter) -> WritingAssessment:
    return await meter.run_generation(WritingAssessment, partial(tutor.assess_writing, resources, body))


@router.post("/conversation")
async def take_turn(body: TurnRequest, resources: AppResources, meter: CurrentMeter) -> ExaminerTurn:
    """The first examiner turn costs one use. Later turns cost nothing."""
    card = resources.content.get_document("oral_card", body.card_id)
    conversation, costs_use = await resources.database.run_transaction(
        conversations.open_conversation,
        caller=meter.caller,
        request=body,
        task_number=card["taskNumber"],
        now=get_current_time(),
    )
    return await meter.run_generation(
        ExaminerTurn,
        partial(examiner.generate_turn, resources, conversation, body),
        costs_use=costs_use,
        store_response=partial(
            conversations.store_turn, conversation=conversation, learner_text=body.text, costs_use=costs_use
        ),
    )


@router.post("/conversation/report")
async def assess_conversation(
    body: ConversationReportRequest, resources: AppResources, meter: CurrentMeter
) -> Assessment:
    """Ends the conversation. Costs nothing."""
    conversation = await resources.database.run_transaction(
        conversations.get_conversation, caller=meter.caller, conversation_id=body.conversation_id
    )
    return await meter.run_generation(
        Assessment,
        partial(examiner.generate_report, resources, conversation, body.ui_language),
        costs_use=False,
        store_response=partial(conversations.store_report, conversation=conversation),
    )
