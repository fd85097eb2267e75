from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Literal

import jwt
from pydantic import SecretStr

from apto.errors import ApiError, ErrorCode

TokenKind = Literal["access", "refresh"]

ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    session_id: str
    generation: int
    expires_at: datetime


def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def encode_token(secret_key: SecretStr, kind: TokenKind, claims: TokenClaims) -> str:
    payload = {"aud": kind, "sid": claims.session_id, "gen": claims.generation, "exp": claims.expires_at}
    return jwt.encode(payload, load_signing_key(secret_key), ALGORITHM)


def decode_token(secret_key: SecretStr, kind: TokenKind, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(token, load_signing_key(secret_key), [ALGORITHM], audience=kind)
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.INVALID_TOKEN, f"the {kind} token is invalid or expired") from error
    return TokenClaims(payload["sid"], payload["gen"], datetime.fromtimestamp(payload["exp"], UTC))
