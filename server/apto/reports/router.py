from typing import Literal
from uuid import UUID

from fastapi import APIRouter
from pydantic import BaseModel, Field
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from apto.auth.dependencies import CurrentCaller
from apto.clock import get_current_time
from apto.reports.models import ContentReport
from apto.resources import AppResources
from apto.schemas import Identifier

REPORTS_PER_DEVICE_LIMIT = "60/hour"

router = APIRouter(tags=["reports"])


class ReportRequest(BaseModel):
    id: UUID
    content_id: Identifier
    content_version: int = Field(ge=0, le=1_000_000)
    category: Literal["spanish", "translation", "answer", "audio", "other"]
    comment: str = Field(max_length=1000)


def insert_report(session: Session, *, report: ReportRequest) -> None:
    statement = insert(ContentReport).values(**report.model_dump(mode="json"), received_at=get_current_time())
    session.execute(statement.on_duplicate_key_update(id=str(report.id)))


@router.post("/reports", status_code=204)
async def create_report(body: ReportRequest, resources: AppResources, caller: CurrentCaller) -> None:
    """A repeated id is ignored."""
    await resources.rate_limiter.record_hit(REPORTS_PER_DEVICE_LIMIT, "reports", caller.device_id)
    await resources.database.run_transaction(insert_report, report=body)
