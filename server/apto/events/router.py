import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import BaseModel, ValidationError

from apto.auth.dependencies import identify_caller
from apto.auth.schemas import RawDeviceId
from apto.auth.tokens import decode_token
from apto.clock import get_current_time
from apto.errors import ApiError
from apto.events.hub import EventType
from apto.resources import AppResources, ClientAddress

AUTHENTICATION_TIMEOUT_SECONDS = 10

router = APIRouter()


class Credentials(BaseModel):
    """The client's first message. Credentials stay out of the URL, which proxies log."""

    device_id: RawDeviceId
    access_token: str | None = None


async def forward_events(websocket: WebSocket, queue: asyncio.Queue[EventType]) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.send_json({"type": "ready"})
        while True:
            await websocket.send_json({"type": await queue.get()})


@router.websocket("/events")
async def stream_events(websocket: WebSocket, resources: AppResources, client_address: ClientAddress) -> None:
    """Send {"type": "ready"}, then one message per event, until the client disconnects or its token expires."""
    await websocket.accept()
    try:
        first_message = await asyncio.wait_for(websocket.receive_text(), AUTHENTICATION_TIMEOUT_SECONDS)
        credentials = Credentials.model_validate_json(first_message)
        access_token = credentials.access_token
        caller = await identify_caller(
            resources, raw_device_id=credentials.device_id, access_token=access_token, client_address=client_address
        )
        lifetime_seconds = None
        if access_token:
            expires_at = decode_token(resources.settings.secret_key, "access", access_token).expires_at
            lifetime_seconds = (expires_at - get_current_time()).total_seconds()

        with resources.events.open_subscription(caller.recipient_ids) as queue:
            forwarding_task = asyncio.create_task(forward_events(websocket, queue))
            try:
                # The client sends nothing more, so this returns only when it disconnects.
                await asyncio.wait_for(websocket.receive(), lifetime_seconds)
            finally:
                forwarding_task.cancel()
    except (ApiError, ValidationError, TimeoutError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
    except WebSocketDisconnect:
        return
