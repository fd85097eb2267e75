from datetime import datetime, timedelta
from uuid import uuid4

from pydantic import SecretStr
from sqlalchemy import delete
from sqlalchemy.orm import Session

from apto.auth.models import Account, AuthSession
from apto.auth.schemas import SessionResponse
from apto.auth.tokens import TokenClaims, encode_token

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SESSION_IDLE_LIFETIME = timedelta(days=180)
# A phone that lost the response to a refresh may present the previous token again for this long.
REFRESH_RETRY_WINDOW = timedelta(seconds=60)


def issue_tokens(secret_key: SecretStr, account: Account, auth_session: AuthSession, now: datetime) -> SessionResponse:
    access_claims = TokenClaims(auth_session.id, auth_session.generation, now + ACCESS_TOKEN_LIFETIME)
    refresh_claims = TokenClaims(auth_session.id, auth_session.generation, auth_session.expires_at)
    return SessionResponse(
        account_id=account.id,
        email=account.email,
        access_token=encode_token(secret_key, "access", access_claims),
        refresh_token=encode_token(secret_key, "refresh", refresh_claims),
    )


def create_session(session: Session, *, secret_key: SecretStr, account: Account, now: datetime) -> SessionResponse:
    auth_session = AuthSession(
        id=str(uuid4()), account_id=account.id, generation=0, rotated_at=now, expires_at=now + SESSION_IDLE_LIFETIME
    )
    session.add(auth_session)
    return issue_tokens(secret_key, account, auth_session, now)


def rotate_session(
    session: Session, *, secret_key: SecretStr, claims: TokenClaims, now: datetime
) -> SessionResponse | None:
    """Return new tokens, or None if the session was deleted. Reuse of an old token deletes the session."""
    auth_session = session.get(AuthSession, claims.session_id, with_for_update=True)
    if auth_session is None:
        return None
    is_retry = claims.generation == auth_session.generation - 1 and now < auth_session.rotated_at + REFRESH_RETRY_WINDOW
    if claims.generation == auth_session.generation:
        auth_session.generation += 1
        auth_session.rotated_at = now
        auth_session.expires_at = now + SESSION_IDLE_LIFETIME
    elif not is_retry:
        session.delete(auth_session)
        return None
    return issue_tokens(secret_key, session.get_one(Account, auth_session.account_id), auth_session, now)


def delete_session(session: Session, *, session_id: str) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == session_id))


def delete_expired_sessions(session: Session, *, now: datetime) -> None:
    session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
