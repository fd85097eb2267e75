"""Speech synthesis with SVOX Pico. All PCM in this package is 16-bit mono at SAMPLE_RATE."""

import re
from array import array
from importlib.metadata import version

from py_nanotts import NanoTTS

from pack_builder.scripts import Segment

ENGINE_NAME = f"SVOX Pico es-ES, py-nanotts {version('py-nanotts')}"
SAMPLE_RATE = 16_000
BYTES_PER_MS = SAMPLE_RATE * 2 // 1000

SPEED = 0.9
# Pico's default volume clips.
VOLUME = 0.5
# Pico has one Spanish voice. A lower pitch stands for the second speaker.
PITCH_BY_VOICE = {"female": 1.0, "male": 0.7}
SILENCE_THRESHOLD = 328  # -40 dBFS
# A final /θ/ is quieter than SILENCE_THRESHOLD, so trimming any closer turns "vez" into "ve".
TRAILING_MARGIN_MS = 250


def synthesize_segment(segment: Segment) -> bytes:
    # Pico pauses for half a second at ¿ and ¡, and reads < and > as markup.
    text = re.sub(r"[¿¡«»<>]", "", segment.text).replace("—", ", ").strip(", ")
    if not text.endswith((".", "?", "!")):
        text += "."
    pcm = NanoTTS().speak(text, voice="es-ES", speed=SPEED, volume=VOLUME, pitch=PITCH_BY_VOICE[segment.voice])
    samples = array("h", pcm)
    silent_count = next((index for index, sample in enumerate(reversed(samples)) if abs(sample) > SILENCE_THRESHOLD), 0)
    return samples[: len(samples) - silent_count + TRAILING_MARGIN_MS * SAMPLE_RATE // 1000].tobytes()
