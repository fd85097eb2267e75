"""Imports podcast feeds. Episodes are only ever added or updated, because a feed can fail or disappear."""

import calendar
import logging
import re
from datetime import UTC, datetime
from hashlib import sha256
from io import BytesIO
from typing import Any

import feedparser
import httpx

from apto.database import Database
from apto.news.models import NewsEpisode, NewsProgram

logger = logging.getLogger(__name__)

FEED_TIMEOUT_SECONDS = 30


def parse_duration(text: str) -> int:
    """Return the seconds in "HH:MM:SS", "MM:SS" or "SS", or 0 for any other text."""
    if not re.fullmatch(r"\d{1,5}(:\d\d){0,2}", text):
        return 0
    return sum(int(part) * 60**index for index, part in enumerate(reversed(text.split(":"))))


def parse_episode(program_id: str, entry: Any) -> NewsEpisode | None:
    audio_urls = [link.get("href", "") for link in entry.get("enclosures", []) if "audio" in link.get("type", "")]
    if not (audio_urls and audio_urls[0].startswith("http") and entry.get("title") and entry.get("published_parsed")):
        return None
    return NewsEpisode(
        id=sha256(f"{program_id}:{entry.get('id', audio_urls[0])}".encode()).hexdigest(),
        program_id=program_id,
        title=entry.title,
        published_at=datetime.fromtimestamp(calendar.timegm(entry.published_parsed), UTC),
        audio_url=audio_urls[0],
        duration_seconds=parse_duration(entry.get("itunes_duration", "")),
    )


def import_feed(database: Database, program_id: str, feed_xml: bytes) -> None:
    feed = feedparser.parse(BytesIO(feed_xml))
    episodes = [episode for entry in feed.entries if (episode := parse_episode(program_id, entry))]
    if not episodes:
        logger.warning("The feed of program %s has no audio episodes", program_id)
        return
    with database.begin() as session:
        session.merge(NewsProgram(id=program_id, title=feed.feed.get("title") or program_id))
        for episode in episodes:
            session.merge(episode)


def import_feeds(database: Database, feed_urls: dict[str, str]) -> None:
    for program_id, feed_url in feed_urls.items():
        try:
            response = httpx.get(feed_url, timeout=FEED_TIMEOUT_SECONDS, follow_redirects=True).raise_for_status()
        except httpx.HTTPError as error:
            logger.warning("Could not fetch the feed of program %s: %r", program_id, error)
        else:
            import_feed(database, program_id, response.content)
