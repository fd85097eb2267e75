"""The long-lived clients of one API process."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from celery import Celery
from fastapi import Depends
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from starlette.requests import HTTPConnection

from apto.ai.model_client import ModelClient, create_model_http_client
from apto.content import ContentLibrary
from apto.database import Database
from apto.events.hub import EventHub
from apto.job_queue import create_job_queue
from apto.rate_limits import RateLimiter
from apto.settings import Settings
from apto.subscriptions.stores.types import StoreVerifiers

MAX_REDIS_CONNECTION_COUNT = 1000


@dataclass(frozen=True)
class Resources:
    settings: Settings
    database: Database
    redis: Redis
    rate_limiter: RateLimiter
    events: EventHub
    job_queue: Celery
    model: ModelClient
    content: ContentLibrary
    store_verifiers: StoreVerifiers


@asynccontextmanager
async def open_resources(settings: Settings, store_verifiers: StoreVerifiers) -> AsyncIterator[Resources]:
    database = Database(settings.database_url)
    redis = Redis.from_url(
        settings.redis_url,
        socket_timeout=2,
        socket_connect_timeout=2,
        max_connections=MAX_REDIS_CONNECTION_COUNT,
        # The single retry replaces a pooled connection that a Redis restart has closed.
        retry=Retry(NoBackoff(), retries=1),
    )
    events = EventHub(redis)
    async with redis, create_model_http_client(settings) as model_http_client, events.relay_events():
        yield Resources(
            settings=settings,
            database=database,
            redis=redis,
            rate_limiter=RateLimiter(redis),
            events=events,
            job_queue=create_job_queue(settings),
            model=ModelClient(model_http_client, settings),
            content=ContentLibrary(settings.content_database_path),
            store_verifiers=store_verifiers,
        )
    database.engine.dispose()


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.state.resources
    return resources


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


AppResources = Annotated[Resources, Depends(get_resources)]
ClientAddress = Annotated[str, Depends(get_client_address)]
