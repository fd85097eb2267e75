from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from apto.database import Base, Sha256Text, UuidText


class Account(Base):
    __tablename__ = "account"

    id: Mapped[UuidText] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(String(254))
    # A keyed hash of email. Quota rows refer to it, so that they outlive the account without naming it.
    email_hash: Mapped[Sha256Text] = mapped_column(unique=True)
    last_event_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime]


class Device(Base):
    __tablename__ = "device"

    # A keyed hash of the id that the phone sends.
    id: Mapped[Sha256Text] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]


class SignInCode(Base):
    __tablename__ = "sign_in_code"

    email_hash: Mapped[Sha256Text] = mapped_column(primary_key=True)
    code_hash: Mapped[str] = mapped_column(String(128))
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AuthSession(Base):
    __tablename__ = "auth_session"

    id: Mapped[UuidText] = mapped_column(primary_key=True)
    account_id: Mapped[UuidText] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    # Each refresh increments this. A refresh token is valid only for the generation that it names.
    generation: Mapped[int]
    rotated_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)
