from typing import Annotated

from fastapi import Depends, Header
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from apto.auth.caller import Caller
from apto.auth.hashing import compute_keyed_hash
from apto.auth.models import Account, AuthSession, Device
from apto.auth.schemas import RawDeviceId
from apto.auth.tokens import decode_token
from apto.clock import get_current_time
from apto.errors import ApiError, ErrorCode
from apto.resources import AppResources, ClientAddress, Resources


def load_caller(session: Session, *, device_id: str, session_id: str | None) -> tuple[Caller, bool]:
    """Return the caller, and whether its device is already stored."""
    is_known_device = session.scalar(select(Device.id).where(Device.id == device_id)) is not None
    if session_id is None:
        return Caller(device_id), is_known_device
    account = session.scalar(select(Account).join(AuthSession).where(AuthSession.id == session_id))
    if account is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "the session has been revoked")
    return Caller(device_id, account.id, account.email_hash), is_known_device


def insert_device(session: Session, *, device_id: str) -> None:
    statement = insert(Device).values(id=device_id, created_at=get_current_time())
    session.execute(statement.on_duplicate_key_update(id=device_id))


async def identify_caller(
    resources: Resources, *, raw_device_id: str, access_token: str | None, client_address: str
) -> Caller:
    settings = resources.settings
    device_id = compute_keyed_hash(settings.secret_key, "device", raw_device_id)
    session_id = decode_token(settings.secret_key, "access", access_token).session_id if access_token else None
    caller, is_known_device = await resources.database.run_transaction(
        load_caller, device_id=device_id, session_id=session_id
    )
    if not is_known_device:
        await resources.rate_limiter.record_hit(settings.new_devices_per_address_limit, "new_devices", client_address)
        await resources.database.run_transaction(insert_device, device_id=device_id)
    return caller


async def get_caller(
    resources: AppResources,
    client_address: ClientAddress,
    x_device_id: Annotated[RawDeviceId, Header()],
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> Caller:
    access_token = bearer.credentials if bearer else None
    return await identify_caller(
        resources, raw_device_id=x_device_id, access_token=access_token, client_address=client_address
    )


CurrentCaller = Annotated[Caller, Depends(get_caller)]


async def get_account_id(caller: CurrentCaller) -> str:
    if caller.account_id is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "this route requires an access token")
    return caller.account_id


CurrentAccountId = Annotated[str, Depends(get_account_id)]
