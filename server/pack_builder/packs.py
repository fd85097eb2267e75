"""The pack file: the index length as 10 ASCII digits, the JSON index, then complete MP3 files back to back."""

import hashlib
import json
from concurrent.futures import ProcessPoolExecutor
from functools import partial
from pathlib import Path

from tqdm import tqdm

from apto.packs.schemas import PackManifest
from apto.schemas import Level
from pack_builder.clips import Clip, build_clip, write_text_atomically
from pack_builder.scripts import AudioScript
from pack_builder.synthesis import ENGINE_NAME


def encode_index(clips_by_key: dict[str, Clip]) -> bytes:
    """An offset counts from the end of the index."""
    index = {}
    offset = 0
    for audio_key, clip in clips_by_key.items():
        length = clip.path.stat().st_size
        sentences = [{"startMs": start_ms, "endMs": end_ms} for start_ms, end_ms in clip.segment_ranges_ms]
        index[audio_key] = {"offset": offset, "length": length, "isRecorded": clip.is_recorded, "sentences": sentences}
        offset += length
    index_json = json.dumps(index, separators=(",", ":")).encode()
    return f"{len(index_json):010}".encode() + index_json


def build_pack(
    level: Level,
    scripts: list[AudioScript],
    *,
    output_directory: Path,
    recording_directory: Path,
    cache_directory: Path,
) -> PackManifest:
    output_directory.mkdir(parents=True, exist_ok=True)
    cache_directory.mkdir(parents=True, exist_ok=True)
    build_cached_clip = partial(build_clip, recording_directory=recording_directory, cache_directory=cache_directory)
    with ProcessPoolExecutor() as executor:
        clip_results = executor.map(build_cached_clip, scripts, chunksize=4)
        clips = list(tqdm(clip_results, desc=f"{level} pack", total=len(scripts), unit="clip", mininterval=5))

    partial_path = output_directory / f"{level}.pack.partial"
    with partial_path.open("w+b") as pack_file:
        pack_file.write(encode_index({script.audio_key: clip for script, clip in zip(scripts, clips, strict=True)}))
        pack_file.writelines(clip.path.read_bytes() for clip in clips)
        pack_file.seek(0)
        sha256 = hashlib.file_digest(pack_file, "sha256").hexdigest()
    pack_path = partial_path.replace(output_directory / f"{level}-{sha256[:16]}.pack")

    manifest = PackManifest(
        file_name=pack_path.name, byte_count=pack_path.stat().st_size, sha256=sha256, engine=ENGINE_NAME
    )
    write_text_atomically(output_directory / f"{level}.json", manifest.model_dump_json())
    for outdated_path in set(output_directory.glob(f"{level}-*.pack")) - {pack_path}:
        outdated_path.unlink()
    return manifest
