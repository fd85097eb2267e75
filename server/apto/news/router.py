from typing import Annotated

from fastapi import APIRouter, Query

from apto.news import service
from apto.news.schemas import EpisodePage, ProgramResponse
from apto.resources import AppResources
from apto.schemas import Identifier

router = APIRouter(prefix="/news", tags=["news"])


@router.get("/programs")
async def list_programs(resources: AppResources) -> list[ProgramResponse]:
    return await resources.database.run_transaction(service.list_programs)


@router.get("/programs/{program_id}/episodes")
async def list_episodes(
    program_id: Identifier, resources: AppResources, offset: Annotated[int, Query(ge=0, le=1_000_000)] = 0
) -> EpisodePage:
    """Returns the newest episodes first."""
    return await resources.database.run_transaction(service.list_episodes, program_id=program_id, offset=offset)
