"""Podcast feeds in VOA's format, with sample episodes."""

from datetime import UTC, datetime, timedelta
from email.utils import format_datetime
from html import escape

from fastapi import APIRouter, Request, Response
from fastapi.responses import FileResponse

from dev.settings import REPOSITORY_DIRECTORY
from pack_builder.clips import Clip, build_clip
from pack_builder.scripts import AudioScript, Segment

EPISODE_COUNT = 250
NEWEST_EPISODE_TIME = datetime(2025, 3, 14, 12, tzinfo=UTC)
SAMPLE_SENTENCES = [
    "Este episodio es una muestra para el desarrollo de la aplicación.",
    "No es un programa de la Voz de América y no contiene noticias reales.",
    "Sirve para probar la reproducción, los saltos y la velocidad.",
] * 5

router = APIRouter()


def build_sample_clip() -> Clip:
    cache_directory = REPOSITORY_DIRECTORY / "build/clip-cache"
    cache_directory.mkdir(parents=True, exist_ok=True)
    script = AudioScript(audioKey="sample", level="A1", segments=[Segment(text=text) for text in SAMPLE_SENTENCES])
    return build_clip(script, recording_directory=cache_directory, cache_directory=cache_directory)


@router.get("/sample-episode.mp3")
def get_sample_audio() -> FileResponse:
    return FileResponse(build_sample_clip().path, media_type="audio/mpeg")


@router.get("/feeds/{name}")
def get_feed(name: str, request: Request) -> Response:
    duration = timedelta(seconds=build_sample_clip().segment_ranges_ms[-1][1] // 1000)
    items = "".join(
        f"""<item>
          <title>Muestra: episodio {EPISODE_COUNT - age_days}</title>
          <guid isPermaLink="false">{EPISODE_COUNT - age_days}</guid>
          <pubDate>{format_datetime(NEWEST_EPISODE_TIME - timedelta(days=age_days))}</pubDate>
          <itunes:duration>{duration}</itunes:duration>
          <enclosure url="{request.url_for("get_sample_audio")}" type="audio/mpeg" length="0"/>
        </item>"""
        for age_days in range(EPISODE_COUNT)
    )
    feed = f"""<?xml version="1.0" encoding="utf-8"?>
      <rss version="2.0" xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd">
        <channel><title>Muestra: informativo {escape(name)}</title>{items}</channel>
      </rss>"""
    return Response(feed, media_type="application/rss+xml")
