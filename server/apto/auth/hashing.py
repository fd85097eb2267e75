import hmac
from typing import Literal

from pydantic import SecretStr


def compute_keyed_hash(secret_key: SecretStr, purpose: Literal["device", "email", "code"], value: str) -> str:
    return hmac.new(secret_key.get_secret_value().encode(), f"{purpose}:{value}".encode(), "sha256").hexdigest()
