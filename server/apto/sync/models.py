from sqlalchemy import BigInteger, ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from apto.auth.models import Account
from apto.database import TABLE_OPTIONS, Base, IdentifierText, UuidText


class StudyEvent(Base):
    __tablename__ = "study_event"
    __table_args__ = (UniqueConstraint("id", "account_id"), TABLE_OPTIONS)

    account_id: Mapped[UuidText] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    id: Mapped[UuidText]
    subject_id: Mapped[IdentifierText]
    occurred_at: Mapped[int] = mapped_column(BigInteger)
    data: Mapped[str] = mapped_column(Text)
