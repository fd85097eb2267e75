from datetime import datetime

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from apto.database import TABLE_OPTIONS, Base, IdentifierText, Sha256Text


class NewsProgram(Base):
    __tablename__ = "news_program"

    id: Mapped[IdentifierText] = mapped_column(primary_key=True)
    title: Mapped[str] = mapped_column(Text)


class NewsEpisode(Base):
    __tablename__ = "news_episode"
    __table_args__ = (Index(None, "program_id", "published_at"), TABLE_OPTIONS)

    # A hash of program_id and the feed item's guid.
    id: Mapped[Sha256Text] = mapped_column(primary_key=True)
    program_id: Mapped[IdentifierText] = mapped_column(ForeignKey(NewsProgram.id))
    title: Mapped[str] = mapped_column(Text)
    published_at: Mapped[datetime]
    audio_url: Mapped[str] = mapped_column(Text)
    duration_seconds: Mapped[int]
