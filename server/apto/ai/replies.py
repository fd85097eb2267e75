"""Checks on a model reply that need more than its schema."""

from typing import TypeVar

from apto.ai.schemas import Assessment, Correction
from apto.errors import ApiError, ErrorCode

AssessmentType = TypeVar("AssessmentType", bound=Assessment)


def sanitize_corrections(corrections: list[Correction], grammar_ids: list[str]) -> list[Correction]:
    """Drop corrections that change nothing, and links to lessons that do not exist."""
    return [
        correction if correction.grammar_id in grammar_ids else correction.model_copy(update={"grammar_id": None})
        for correction in corrections
        if correction.original != correction.corrected
    ]


def sanitize_assessment(assessment: AssessmentType, criteria: list[str], grammar_ids: list[str]) -> AssessmentType:
    rated_criteria = [rating.criterion for rating in assessment.ratings]
    if sorted(rated_criteria) != sorted(criteria):
        raise ApiError(ErrorCode.MODEL_UNAVAILABLE, f"the model reply does not rate exactly {criteria}")
    return assessment.model_copy(update={"corrections": sanitize_corrections(assessment.corrections, grammar_ids)})
