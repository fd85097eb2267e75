"""Fan-out of change notifications to the WebSockets of every API process, through Redis."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from typing import Literal

from pydantic import BaseModel
from redis import RedisError
from redis.asyncio import Redis

logger = logging.getLogger(__name__)

EventType = Literal["usage_changed", "entitlement_changed", "sync_changed"]

CHANNEL_NAME = "apto:events"
RECONNECT_DELAY_SECONDS = 1
MAX_QUEUED_EVENT_COUNT = 100


class PublishedEvent(BaseModel):
    type: EventType
    recipient_ids: list[str]


class EventHub:
    def __init__(self, redis: Redis) -> None:
        self._redis = redis
        self._queues_by_recipient: defaultdict[str, set[asyncio.Queue[EventType]]] = defaultdict(set)

    async def publish_event(self, event_type: EventType, recipient_ids: list[str]) -> None:
        """Notify devices and accounts. An event only prompts a refetch, so a failure does not fail the request."""
        event = PublishedEvent(type=event_type, recipient_ids=recipient_ids)
        try:
            await self._redis.publish(CHANNEL_NAME, event.model_dump_json())
        except RedisError as error:
            logger.warning("Could not publish %s: %r", event_type, error)

    @contextmanager
    def open_subscription(self, recipient_ids: list[str]) -> Iterator[asyncio.Queue[EventType]]:
        queue: asyncio.Queue[EventType] = asyncio.Queue(MAX_QUEUED_EVENT_COUNT)
        for recipient_id in recipient_ids:
            self._queues_by_recipient[recipient_id].add(queue)
        try:
            yield queue
        finally:
            for recipient_id in recipient_ids:
                self._queues_by_recipient[recipient_id].discard(queue)
                if not self._queues_by_recipient[recipient_id]:
                    del self._queues_by_recipient[recipient_id]

    @asynccontextmanager
    async def relay_events(self) -> AsyncIterator[None]:
        """Deliver published events to this process's subscriptions while the context is open."""
        relay_task = asyncio.create_task(self._receive_events())
        try:
            yield
        finally:
            relay_task.cancel()
            await asyncio.wait([relay_task], timeout=RECONNECT_DELAY_SECONDS)

    async def _receive_events(self) -> None:
        while True:
            try:
                async with self._redis.pubsub(ignore_subscribe_messages=True) as subscriber:
                    await subscriber.subscribe(CHANNEL_NAME)
                    async for message in subscriber.listen():
                        self._deliver_event(PublishedEvent.model_validate_json(message["data"]))
            except RedisError as error:
                logger.warning("Lost the Redis subscription: %r", error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    def _deliver_event(self, event: PublishedEvent) -> None:
        queues = {queue for key in event.recipient_ids for queue in self._queues_by_recipient.get(key, ())}
        for queue in queues:
            with suppress(asyncio.QueueFull):
                queue.put_nowait(event.type)
