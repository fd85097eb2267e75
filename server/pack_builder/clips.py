from hashlib import sha256
from pathlib import Path

import lameenc
import miniaudio
from pydantic import BaseModel

from pack_builder import synthesis
from pack_builder.scripts import AudioScript
from pack_builder.synthesis import BYTES_PER_MS, ENGINE_NAME, SAMPLE_RATE, synthesize_segment

# Constant bit rate, because phones seek inaccurately in variable bit rate MP3.
BIT_RATE_KBPS = 32
LEADING_SILENCE_MS = 50
SEGMENT_GAP_MS = 400
# The encoder and decoder together delay the audio by 1,105 samples.
CODEC_DELAY_MS = 69
# Any change to the engine or to this code invalidates the cache.
BUILDER_HASH = sha256(ENGINE_NAME.encode() + Path(__file__).read_bytes() + Path(synthesis.__file__).read_bytes())


class Clip(BaseModel):
    path: Path
    is_recorded: bool
    segment_ranges_ms: list[tuple[int, int]]


def find_recordings(script: AudioScript, recording_directory: Path) -> list[Path | None]:
    """Return each segment's recording: <audioKey>.wav, or <audioKey>-<number>.wav if there are several segments."""
    segment_count = len(script.segments)
    suffixes = [""] if segment_count == 1 else [f"-{number}" for number in range(1, segment_count + 1)]
    paths = [recording_directory / f"{script.audio_key}{suffix}.wav" for suffix in suffixes]
    return [path if path.exists() else None for path in paths]


def decode_recording(path: Path) -> bytes:
    return bytes(miniaudio.decode_file(str(path), nchannels=1, sample_rate=SAMPLE_RATE).samples)


def encode_mp3(pcm: bytes) -> bytes:
    encoder = lameenc.Encoder()
    encoder.set_bit_rate(BIT_RATE_KBPS)
    encoder.set_in_sample_rate(SAMPLE_RATE)
    encoder.set_channels(1)
    encoder.set_quality(5)
    return bytes(encoder.encode(pcm) + encoder.flush())


def build_clip(script: AudioScript, *, recording_directory: Path, cache_directory: Path) -> Clip:
    """Encode a script's segments as one MP3. Encoding them separately would make the offsets drift."""
    recording_paths = find_recordings(script, recording_directory)
    input_hash = BUILDER_HASH.copy()
    input_hash.update(script.model_dump_json().encode())
    for recording_path in recording_paths:
        input_hash.update(recording_path.read_bytes() if recording_path else b"-")
    clip_path = cache_directory / f"{input_hash.hexdigest()}.mp3"
    metadata_path = clip_path.with_suffix(".json")
    if metadata_path.exists():
        return Clip.model_validate_json(metadata_path.read_text()).model_copy(update={"path": clip_path})

    pcm = bytearray()
    segment_ranges_ms = []
    for segment, recording_path in zip(script.segments, recording_paths, strict=True):
        pcm += bytes((SEGMENT_GAP_MS if pcm else LEADING_SILENCE_MS) * BYTES_PER_MS)
        start_ms = len(pcm) // BYTES_PER_MS + CODEC_DELAY_MS
        pcm += decode_recording(recording_path) if recording_path else synthesize_segment(segment)
        segment_ranges_ms.append((start_ms, len(pcm) // BYTES_PER_MS + CODEC_DELAY_MS))

    clip = Clip(path=clip_path, is_recorded=all(recording_paths), segment_ranges_ms=segment_ranges_ms)
    clip_path.write_bytes(encode_mp3(bytes(pcm)))
    write_text_atomically(metadata_path, clip.model_dump_json())
    return clip


def write_text_atomically(path: Path, text: str) -> None:
    partial_path = path.with_suffix(".partial")
    partial_path.write_text(text)
    partial_path.replace(path)
