from datetime import datetime

from pydantic import BaseModel, ConfigDict, Field


class ProgramResponse(BaseModel):
    id: str
    title: str
    episode_count: int


class EpisodeResponse(BaseModel):
    model_config = ConfigDict(from_attributes=True)

    id: str
    program_id: str
    title: str
    published_at: datetime
    audio_url: str
    duration_seconds: int = Field(description="0 if the feed gives none")


class EpisodePage(BaseModel):
    episodes: list[EpisodeResponse]
    next_offset: int | None
