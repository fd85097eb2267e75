"""Checks on a model reply that need more than its schema."""

from typing import TypeVar

from apto.ai.schemas import Assessment, Correction
from apto.errors import ApiError, ErrorCode

AssessmentType = TypeVar("AssessmentType", bound=Assessment)


def normalize_text(text: str) -> str:
    return "".join(filter(str.isalnum, text.casefold()))


def sanitize_corrections(corrections: list[Correction], learner_text: str, grammar_ids: list[str]) -> list[Correction]:
    """Drop corrections that change nothing or do not quote learner_text, and links to lessons that do not exist."""
    return [
        correction if correction.grammar_id in grammar_ids else correction.model_copy(update={"grammar_id": None})
        for correction in corrections
        if correction.original != correction.corrected
        and normalize_text(correction.original) in normalize_text(learner_text)
    ]


def sanitize_assessment(
    assessment: AssessmentType, learner_text: str, criteria: list[str], grammar_ids: list[str]
) -> AssessmentType:
    rated_criteria = [rating.criterion for rating in assessment.ratings]
    if sorted(rated_criteria) != sorted(criteria):
        raise ApiError(ErrorCode.MODEL_UNAVAILABLE, f"the model reply does not rate exactly {criteria}")
    corrections = sanitize_corrections(assessment.corrections, learner_text, grammar_ids)
    return assessment.model_copy(update={"corrections": corrections})
