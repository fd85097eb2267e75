from fastapi import APIRouter
from sqlalchemy import select

from apto.resources import AppResources

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
async def check_health() -> None:
    """Succeeds while the process runs."""


@router.get("/ready", status_code=204)
async def check_readiness(resources: AppResources) -> None:
    """Succeeds while MySQL and Redis respond."""
    await resources.database.run_transaction(lambda session: session.scalar(select(1)))
    await resources.redis.ping()
