"""Build audio packs from the JSON lines of audio scripts on standard input."""

import argparse
import sys
from pathlib import Path
from typing import get_args

from apto.schemas import Level
from pack_builder.packs import build_pack
from pack_builder.scripts import AudioScript

REPOSITORY_DIRECTORY = Path(__file__).parents[2]


def build_selected_packs() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--level", dest="levels", action="append", choices=get_args(Level), help="default: all")
    parser.add_argument("--output-directory", type=Path, default=REPOSITORY_DIRECTORY / "build/packs")
    parser.add_argument("--recording-directory", type=Path, default=REPOSITORY_DIRECTORY / "content/recordings")
    parser.add_argument("--cache-directory", type=Path, default=REPOSITORY_DIRECTORY / "build/clip-cache")
    arguments = parser.parse_args()

    scripts = [AudioScript.model_validate_json(line) for line in sys.stdin]
    for level in arguments.levels or get_args(Level):
        level_scripts = [script for script in scripts if script.level == level]
        if not level_scripts:
            parser.error(f"standard input has no audio script for level {level}")
        manifest = build_pack(
            level,
            level_scripts,
            output_directory=arguments.output_directory,
            recording_directory=arguments.recording_directory,
            cache_directory=arguments.cache_directory,
        )
        print(f"Built {manifest.file_name}: {len(level_scripts)} clips, {manifest.byte_count / 1e6:.1f} MB")


if __name__ == "__main__":
    build_selected_packs()
