from pydantic import BaseModel

from apto.schemas import Level


class PackManifest(BaseModel):
    """The content of <level>.json in the pack directory. The pack builder writes it after the pack."""

    file_name: str
    byte_count: int
    sha256: str
    engine: str


class DownloadResponse(BaseModel):
    bytes: int
    sha256: str
    url: str


class PackResponse(DownloadResponse):
    level: Level


class ContentResponse(DownloadResponse):
    schema_version: int
    content_version: int
