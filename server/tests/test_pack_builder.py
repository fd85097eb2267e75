import json
import sqlite3
import wave
from array import array
from contextlib import closing

import miniaudio

from pack_builder.clips import build_clip
from pack_builder.packs import build_pack
from pack_builder.scripts import AudioScript, Segment
from pack_builder.synthesis import SAMPLE_RATE, SILENCE_THRESHOLD, synthesize_segment

SAMPLES_PER_MS = SAMPLE_RATE // 1000


def create_script(audio_key, *texts):
    return AudioScript(audioKey=audio_key, level="A1", segments=[Segment(text=text) for text in texts])


def build_clip_in(directory, script):
    return build_clip(script, recording_directory=directory, cache_directory=directory)


def build_pack_in(directory, scripts):
    return build_pack(
        "A1", scripts, output_directory=directory, recording_directory=directory, cache_directory=directory
    )


def decode_mp3(mp3):
    return miniaudio.decode(mp3, nchannels=1, sample_rate=SAMPLE_RATE).samples


def read_longest_reading(content_database_path):
    with closing(sqlite3.connect(content_database_path)) as connection:
        readings = [json.loads(row[0]) for row in connection.execute("SELECT body_hant FROM reading_text")]
    paragraphs = max(readings, key=lambda reading: reading["wordCount"])["paragraphs"]
    return [sentence.get("spoken", sentence["es"]) for paragraph in paragraphs for sentence in paragraph]


def find_onset_ms(samples, from_ms=0):
    sample_indexes = range(from_ms * SAMPLES_PER_MS, len(samples))
    return next(index for index in sample_indexes if abs(samples[index]) > SILENCE_THRESHOLD) / SAMPLES_PER_MS


def test_last_sentence_of_the_longest_reading_starts_within_100_ms_of_its_offset(settings, tmp_path):
    script = create_script("reading", *read_longest_reading(settings.content_database_path))
    clip = build_clip_in(tmp_path, script)
    start_ms, _ = clip.segment_ranges_ms[-1]
    # An initial /f/ or /θ/ is below SILENCE_THRESHOLD, so a sentence starts before its first loud sample.
    onset_in_sentence_ms = find_onset_ms(array("h", synthesize_segment(script.segments[-1])))

    onset_in_clip_ms = find_onset_ms(decode_mp3(clip.path.read_bytes()), from_ms=start_ms - 300)

    assert abs(onset_in_clip_ms - onset_in_sentence_ms - start_ms) <= 100


def test_supplied_recording_replaces_synthesis(tmp_path):
    with wave.open(str(tmp_path / "w00001.wav"), "wb") as recording:
        recording.setparams((2, 2, 44_100, 0, "NONE", ""))
        recording.writeframes(bytes(4 * 44_100 * 3))

    clip = build_clip_in(tmp_path, create_script("w00001", "hola"))

    assert (clip.is_recorded, clip.segment_ranges_ms) == (True, [(119, 3119)])


def test_unchanged_script_is_read_from_the_cache(tmp_path):
    build_clip_in(tmp_path, create_script("w00001", "hola")).path.write_bytes(b"cached")

    assert build_clip_in(tmp_path, create_script("w00001", "hola")).path.read_bytes() == b"cached"


def test_index_locates_each_clip_in_the_pack(tmp_path):
    scripts = [create_script("first", "hola"), create_script("second", "adiós")]
    pack = (tmp_path / build_pack_in(tmp_path, scripts).file_name).read_bytes()

    data_offset = 10 + int(pack[:10])
    entry = json.loads(pack[10:data_offset])["second"]

    assert (
        pack[data_offset + entry["offset"] :][: entry["length"]]
        == build_clip_in(tmp_path, scripts[1]).path.read_bytes()
    )


def test_rebuild_deletes_the_outdated_pack(tmp_path):
    build_pack_in(tmp_path, [create_script("word", "hola")])

    manifest = build_pack_in(tmp_path, [create_script("word", "adiós")])

    assert [path.name for path in tmp_path.glob("*.pack")] == [manifest.file_name]
