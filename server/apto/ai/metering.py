from collections.abc import Awaitable, Callable
from contextlib import suppress
from dataclasses import dataclass
from hashlib import sha256
from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Depends, Header, Request
from pydantic import BaseModel
from redis import RedisError
from sqlalchemy.orm import Session

from apto.ai import quota
from apto.auth.caller import Caller
from apto.auth.dependencies import CurrentCaller
from apto.clock import get_current_time
from apto.errors import ApiError, ErrorCode
from apto.resources import AppResources, Resources

Response = TypeVar("Response", bound=BaseModel)


@dataclass(frozen=True)
class Meter:
    """Applies the rate limits, the quota and the idempotency key to one AI request."""

    request: Request
    resources: Resources
    caller: Caller
    idempotency_key: UUID

    async def run_generation(
        self,
        response_type: type[Response],
        generate: Callable[[], Awaitable[Response]],
        *,
        costs_use: bool = True,
        store_response: Callable[[Session, Response], None] | None = None,
    ) -> Response:
        """Charge only for a response that the client is still waiting for. store_response commits with the charge."""
        caller, database, settings = self.caller, self.resources.database, self.resources.settings
        rate_limiter = self.resources.rate_limiter
        await rate_limiter.record_hit(
            settings.ai_requests_per_caller_limit, "ai_requests", caller.account_id or caller.device_id
        )
        # The reservation commits before the model call, so no connection or row lock is held during it.
        reservation = await database.run_transaction(
            quota.reserve_request,
            caller=caller,
            idempotency_key=str(self.idempotency_key),
            request_hash=await self._hash_request(),
            costs_use=costs_use,
            now=get_current_time(),
        )
        if reservation.response_json is not None:
            return response_type.model_validate_json(reservation.response_json)

        def confirm_response(session: Session, response: Response) -> None:
            response_json, now = response.model_dump_json(), get_current_time()
            quota.confirm_request(
                session, caller=caller, request_id=reservation.id, response_json=response_json, now=now
            )
            if store_response:
                store_response(session, response)

        try:
            if reservation.is_charged:
                await rate_limiter.check_limit(settings.free_ai_uses_total_limit, "free_ai_uses")
            response = await generate()
            if await self.request.is_disconnected():
                raise ApiError(ErrorCode.CONFLICT, "the client disconnected before the response was ready")
            await database.run_transaction(confirm_response, response)
        except Exception:
            await database.run_transaction(quota.refund_request, caller=caller, request_id=reservation.id)
            raise
        finally:
            if reservation.is_charged:
                await self.resources.events.publish_event("usage_changed", caller.recipient_ids)

        if reservation.is_charged:
            # The use is already charged, so a failure to count it must not withhold the response.
            with suppress(ApiError, RedisError):
                await rate_limiter.record_hit(settings.free_ai_uses_total_limit, "free_ai_uses")
        return response

    async def _hash_request(self) -> str:
        prefix = f"{self.request.url.path} {self.caller.account_id} "
        return sha256(prefix.encode() + await self.request.body()).hexdigest()


async def get_meter(
    request: Request, resources: AppResources, caller: CurrentCaller, idempotency_key: Annotated[UUID, Header()]
) -> Meter:
    return Meter(request, resources, caller, idempotency_key)


CurrentMeter = Annotated[Meter, Depends(get_meter)]
