from datetime import datetime

from sqlalchemy import String, Text
from sqlalchemy.orm import Mapped, mapped_column

from apto.database import Base, IdentifierText, UuidText


class ContentReport(Base):
    """A learner's report of a content error. It is anonymous."""

    __tablename__ = "content_report"

    id: Mapped[UuidText] = mapped_column(primary_key=True)
    content_id: Mapped[IdentifierText]
    content_version: Mapped[int]
    category: Mapped[str] = mapped_column(String(20))
    comment: Mapped[str] = mapped_column(Text)
    received_at: Mapped[datetime] = mapped_column(index=True)
