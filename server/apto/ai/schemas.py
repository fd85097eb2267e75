"""Requests and responses of the AI routes. Each response is also the JSON schema that the model must follow."""

from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field, StringConstraints, model_validator

from apto.schemas import Identifier, Level, UiLanguage

LearnerText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=4000)]
ModelText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]


class UsageResponse(BaseModel):
    month: str
    limit: int
    remaining_count: int | None = Field(description="Null for a premium caller")


class AiRequestBody(BaseModel):
    ui_language: UiLanguage


class ExplanationRequest(AiRequestBody):
    grammar_id: Identifier
    question: str = Field(max_length=500)


class FeedbackRequest(AiRequestBody):
    level: Level
    target: str = Field(min_length=1, max_length=1000)
    transcript: LearnerText
    is_typed: bool


class DialogueRequest(AiRequestBody):
    level: Level
    topic: Literal[
        "identity", "relationships", "body", "character", "food", "housing", "education", "work", "leisure", "shopping",
        "travel", "services", "health", "nature", "media", "science", "arts", "economy", "society", "religion",
    ]  # fmt: skip


class WritingRequest(AiRequestBody):
    exam_id: Identifier
    task_id: Identifier
    prompt_index: int = Field(ge=0, le=1)
    text: LearnerText


class TurnRequest(AiRequestBody):
    conversation_id: UUID = Field(description="Chosen by the app. A new id starts a conversation")
    card_id: Identifier
    exam_attempt_id: UUID | None = Field(description="The conversations of one mock exam cost one use together")
    text: LearnerText | None = Field(description="Null asks the examiner to open the conversation")


class ConversationReportRequest(AiRequestBody):
    conversation_id: UUID


class ModelReply(BaseModel):
    # Strict structured output requires additionalProperties to be false.
    model_config = ConfigDict(json_schema_extra={"additionalProperties": False})


class Correction(ModelReply):
    original: ModelText = Field(max_length=500, description="The learner's incorrect phrase, quoted exactly")
    corrected: ModelText = Field(max_length=500, description="The same phrase with the fewest changes that correct it")
    reason: ModelText = Field(max_length=1000)
    grammar_id: str | None = Field(description="The one of grammar_ids that teaches this point, or null")


class TranslatedSentence(ModelReply):
    spanish: ModelText
    translation: ModelText


class Explanation(ModelReply):
    is_on_topic: bool = Field(description="False if the question is not about learning Spanish")
    explanation: ModelText
    examples: list[TranslatedSentence] = Field(max_length=5)


class PronunciationFeedback(ModelReply):
    comment: ModelText


class DialogueLine(TranslatedSentence):
    speaker: ModelText = Field(description="A first name")
    voice: Literal["female", "male"]


class DialogueQuestion(ModelReply):
    prompt: ModelText
    options: list[ModelText] = Field(min_length=3, max_length=3)
    answer_index: int = Field(ge=0, le=2)
    explanation: ModelText


class Dialogue(ModelReply):
    title: ModelText
    lines: list[DialogueLine] = Field(min_length=4, max_length=20)
    questions: list[DialogueQuestion] = Field(min_length=3, max_length=3)

    @model_validator(mode="after")
    def check_voices(self) -> Self:
        if {line.voice for line in self.lines} != {"female", "male"}:
            raise ValueError("lines must use both the female and the male voice")
        return self


class ExaminerTurn(TranslatedSentence):
    corrections: list[Correction] = Field(max_length=3, description="Errors in the learner's last turn")
    is_finished: bool = Field(description="True if this turn ends the task")


class CriterionRating(ModelReply):
    criterion: str
    band: int = Field(ge=0, le=3)
    evidence: ModelText = Field(description="One or two sentences that quote the learner")


class Assessment(ModelReply):
    summary: ModelText
    ratings: list[CriterionRating] = Field(description="Exactly one for each of criteria")
    corrections: list[Correction] = Field(max_length=12)


class WritingAssessment(Assessment):
    improved_text: ModelText = Field(description="The learner's text rewritten to band 3, with the same ideas")
