import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from apto.ai.router import router as ai_router
from apto.auth.router import router as auth_router
from apto.errors import ErrorResponse, register_error_handlers
from apto.events.router import router as events_router
from apto.health import router as health_router
from apto.news.router import router as news_router
from apto.packs.router import router as packs_router
from apto.reports.router import router as reports_router
from apto.resources import Resources, open_resources
from apto.settings import Settings
from apto.subscriptions.router import router as subscriptions_router
from apto.subscriptions.stores.types import StoreVerifiers
from apto.sync.router import router as sync_router

API_TITLE = "Apto API"
API_VERSION = "1"
MAX_BODY_BYTES = 4 * 1024 * 1024

api_router = APIRouter(
    responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    generate_unique_id_function=lambda route: route.name,
)
for area_router in (
    health_router,
    auth_router,
    subscriptions_router,
    ai_router,
    packs_router,
    news_router,
    sync_router,
    reports_router,
    events_router,
):
    api_router.include_router(area_router)


def create_app(settings: Settings, store_verifiers: StoreVerifiers) -> FastAPI:
    @asynccontextmanager
    async def provide_resources(_app: FastAPI) -> AsyncIterator[dict[str, Resources]]:
        async with open_resources(settings, store_verifiers) as resources:
            # Without this, each full garbage collection scans the imported modules and pauses all requests.
            gc.freeze()
            yield {"resources": resources}

    app = FastAPI(title=API_TITLE, version=API_VERSION, lifespan=provide_resources)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.include_router(api_router)
    register_error_handlers(app)
    return app
