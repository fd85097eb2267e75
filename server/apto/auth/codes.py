"""Storage of sign-in codes. Callers pass a keyed hash of the code, so a leaked table cannot be brute-forced."""

import secrets
from datetime import datetime, timedelta
from typing import Literal

from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from apto.auth.models import SignInCode

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06}"


def store_code(session: Session, *, email_hash: str, keyed_code: str, now: datetime) -> None:
    values = {"code_hash": pbkdf2_sha256.hash(keyed_code), "attempt_count": 0, "expires_at": now + CODE_LIFETIME}
    session.execute(insert(SignInCode).values(email_hash=email_hash, **values).on_duplicate_key_update(values))


def consume_code(
    session: Session, *, email_hash: str, keyed_code: str, now: datetime
) -> Literal["accepted", "wrong", "expired"]:
    """Count one attempt, and delete the code if it matches. Returns instead of raising so that the count commits."""
    stored_code = session.get(SignInCode, email_hash, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= now or stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
        return "expired"
    if not pbkdf2_sha256.verify(keyed_code, stored_code.code_hash):
        stored_code.attempt_count += 1
        return "wrong"
    session.delete(stored_code)
    return "accepted"


def delete_expired_codes(session: Session, *, now: datetime) -> None:
    session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
