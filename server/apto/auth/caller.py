from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from apto.auth.models import Account, Device
from apto.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class Caller:
    """A phone, and the account that it is signed in to. A guest has no account_id and no email_hash."""

    device_id: str
    account_id: str | None = None
    email_hash: str | None = None

    @property
    def recipient_ids(self) -> list[str]:
        return [self.device_id, self.account_id] if self.account_id else [self.device_id]


def lock_account(session: Session, account_id: str) -> Account:
    account = session.get(Account, account_id, with_for_update=True)
    if account is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "the account has been deleted")
    return account


def lock_caller(session: Session, caller: Caller) -> None:
    """Serialize transactions of one caller. The account is always locked before the device, to avoid deadlocks."""
    if caller.account_id:
        lock_account(session, caller.account_id)
    session.execute(select(Device.id).where(Device.id == caller.device_id).with_for_update())
