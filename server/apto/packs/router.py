"""Downloads: the audio pack of each level and the content database."""

from typing import get_args

from fastapi import APIRouter
from fastapi.responses import FileResponse

from apto.auth.dependencies import CurrentCaller
from apto.clock import get_current_time
from apto.errors import ApiError, ErrorCode
from apto.packs.files import hash_file, read_manifest
from apto.packs.schemas import ContentResponse, PackResponse
from apto.resources import AppResources
from apto.schemas import Level
from apto.subscriptions.service import get_entitlement

FREE_LEVEL = "A1"
MEDIA_TYPE = "application/octet-stream"

router = APIRouter(tags=["downloads"])


@router.get("/packs")
async def list_packs(resources: AppResources) -> list[PackResponse]:
    """Omits a level whose pack has not been built."""
    return [
        PackResponse(level=level, bytes=manifest.byte_count, sha256=manifest.sha256, url=f"/packs/{level}")
        for level in get_args(Level)
        if (manifest := await read_manifest(resources.settings.pack_directory, level))
    ]


@router.get("/packs/{level}", response_class=FileResponse)
async def download_pack(level: Level, resources: AppResources, caller: CurrentCaller) -> FileResponse:
    """Supports Range and If-Range. The ETag is the quoted SHA-256."""
    if level != FREE_LEVEL:
        entitlement = await resources.database.run_transaction(get_entitlement, caller=caller, now=get_current_time())
        if not entitlement.is_premium:
            raise ApiError(ErrorCode.PREMIUM_REQUIRED, f"the {level} pack requires a verified subscription")
    manifest = await read_manifest(resources.settings.pack_directory, level)
    if manifest is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"level {level} has no pack")
    pack_path = resources.settings.pack_directory / manifest.file_name
    return FileResponse(pack_path, media_type=MEDIA_TYPE, headers={"etag": f'"{manifest.sha256}"'})


@router.get("/content")
def describe_content(resources: AppResources) -> ContentResponse:
    database_path = resources.content.database_path
    schema_version, content_version = resources.content.get_versions()
    return ContentResponse(
        schema_version=schema_version,
        content_version=content_version,
        bytes=database_path.stat().st_size,
        sha256=hash_file(database_path),
        url="/content/database",
    )


@router.get("/content/database", response_class=FileResponse)
def download_content(resources: AppResources) -> FileResponse:
    """Supports Range and If-Range. The ETag is the quoted SHA-256."""
    database_path = resources.content.database_path
    return FileResponse(database_path, media_type=MEDIA_TYPE, headers={"etag": f'"{hash_file(database_path)}"'})
