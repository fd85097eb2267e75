import hashlib
from functools import lru_cache
from pathlib import Path

import aiofiles

from apto.packs.schemas import PackManifest
from apto.schemas import Level


async def read_manifest(pack_directory: Path, level: Level) -> PackManifest | None:
    try:
        async with aiofiles.open(pack_directory / f"{level}.json") as manifest_file:
            return PackManifest.model_validate_json(await manifest_file.read())
    except FileNotFoundError:
        return None


@lru_cache(maxsize=8)
def hash_file_version(path: Path, _modified_at_ns: int) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()


def hash_file(path: Path) -> str:
    """Return the SHA-256 of path, reading the file again only after it changes."""
    return hash_file_version(path, path.stat().st_mtime_ns)
