from limits import parse
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from redis.asyncio import Redis

from apto.errors import ApiError, ErrorCode


class RateLimiter:
    """Moving-window limits in Redis. A limit is text such as "5/hour"."""

    def __init__(self, redis: Redis) -> None:
        storage = RedisStorage(
            "async+redis://",
            implementation="redispy",
            connection_pool=redis.connection_pool,  # type: ignore[arg-type]  # Documented, but typed as a scalar.
        )
        self._strategy = MovingWindowRateLimiter(storage)

    async def record_hit(self, limit: str, name: str, key: str = "all") -> None:
        """Count one hit for key. Raise RATE_LIMITED if it exceeds limit."""
        if not await self._strategy.hit(parse(limit), name, key):
            raise ApiError(ErrorCode.RATE_LIMITED, f"{name} is limited to {limit}")

    async def check_limit(self, limit: str, name: str, key: str = "all") -> None:
        """Like record_hit, without counting the hit."""
        if not await self._strategy.test(parse(limit), name, key):
            raise ApiError(ErrorCode.RATE_LIMITED, f"{name} is limited to {limit}")

    async def reset_hits(self, limit: str, name: str, key: str) -> None:
        await self._strategy.clear(parse(limit), name, key)
