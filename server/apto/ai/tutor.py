"""The AI features that need a single model call and keep no state."""

from apto.ai import prompts
from apto.ai.replies import sanitize_assessment
from apto.ai.schemas import (
    Dialogue,
    DialogueRequest,
    Explanation,
    ExplanationRequest,
    FeedbackRequest,
    PronunciationFeedback,
    WritingAssessment,
    WritingRequest,
)
from apto.errors import ApiError, ErrorCode
from apto.resources import Resources


async def explain_grammar(resources: Resources, request: ExplanationRequest) -> Explanation:
    lesson = resources.content.get_document("grammar_item", request.grammar_id)
    data = {
        "explanation_language": prompts.LANGUAGE_NAMES[request.ui_language],
        "level": lesson["level"],
        "lesson": {key: lesson[key] for key in ("titleEs", "patterns", "points", "examples")},
        "question": request.question,
    }
    explanation = await resources.model.generate_reply(Explanation, instructions=prompts.EXPLANATION, data=data)
    # The app shows its own message for an off-topic question, so none of the model's text is passed on.
    return explanation if explanation.is_on_topic else Explanation(is_on_topic=False, explanation="-", examples=[])


async def review_pronunciation(resources: Resources, request: FeedbackRequest) -> PronunciationFeedback:
    data = {
        "explanation_language": prompts.LANGUAGE_NAMES[request.ui_language],
        **request.model_dump(exclude={"ui_language"}),
    }
    return await resources.model.generate_reply(
        PronunciationFeedback, instructions=prompts.PRONUNCIATION_FEEDBACK, data=data
    )


async def write_dialogue(resources: Resources, request: DialogueRequest) -> Dialogue:
    data = {
        "explanation_language": prompts.LANGUAGE_NAMES[request.ui_language],
        "level": request.level,
        "topic": request.topic,
    }
    return await resources.model.generate_reply(Dialogue, instructions=prompts.DIALOGUE, data=data)


async def assess_writing(resources: Resources, request: WritingRequest) -> WritingAssessment:
    exam = resources.content.get_document("mock_exam", request.exam_id)
    task = next((task for task in exam["writing"] if task["id"] == request.task_id), None)
    if task is None or request.prompt_index >= len(task["prompts"]):
        raise ApiError(ErrorCode.NOT_FOUND, f"task {request.task_id!r} has no prompt at index {request.prompt_index}")
    criteria = resources.content.list_criteria(exam["level"], "writing")
    grammar_ids = resources.content.list_grammar_ids()
    data = {
        "explanation_language": prompts.LANGUAGE_NAMES[request.ui_language],
        "level": exam["level"],
        "task": task["prompts"][request.prompt_index],
        "word_range": task["words"],
        "criteria": criteria,
        "grammar_ids": grammar_ids,
        "text": request.text,
    }
    assessment = await resources.model.generate_reply(
        WritingAssessment, instructions=prompts.WRITING_ASSESSMENT, data=data
    )
    return sanitize_assessment(assessment, request.text, criteria, grammar_ids)
