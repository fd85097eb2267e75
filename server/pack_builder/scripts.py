from typing import Literal

from pydantic import BaseModel, Field

from apto.schemas import Level


class Segment(BaseModel):
    text: str
    voice: Literal["female", "male"] = "female"


class AudioScript(BaseModel):
    """One clip to build: a line of the output of content/builder/commands/listAudioScripts.ts."""

    audio_key: str = Field(alias="audioKey")
    level: Level
    segments: list[Segment]
