import pytest

from apto.news.importer import import_feed, import_feeds, parse_duration


@pytest.fixture
def _imported_feed(database, stand_in_url):
    import_feeds(database, {"matinal": f"{stand_in_url}/feeds/matinal"})


def list_episode_counts(client):
    return [program["episode_count"] for program in client.get("/news/programs").json()]


@pytest.mark.usefixtures("_imported_feed")
class TestImportedFeed:
    def test_second_import_adds_no_duplicates(self, client, database, stand_in_url):
        import_feeds(database, {"matinal": f"{stand_in_url}/feeds/matinal"})

        assert list_episode_counts(client) == [250]

    @pytest.mark.parametrize("feed_xml", [b"", b"Invalid url", b"<rss><channel></channel></rss>", b"<rss><chan"])
    def test_unusable_feed_keeps_the_stored_episodes(self, client, database, feed_xml):
        import_feed(database, "matinal", feed_xml)

        assert list_episode_counts(client) == [250]

    def test_failed_feed_does_not_stop_the_next_one(self, client, database, stand_in_url):
        import_feeds(database, {"matinal": f"{stand_in_url}/missing", "nocturno": f"{stand_in_url}/feeds/nocturno"})

        assert list_episode_counts(client) == [250, 250]

    def test_first_page_starts_with_the_newest_episode(self, client):
        page = client.get("/news/programs/matinal/episodes").json()

        assert (page["episodes"][0]["title"], page["next_offset"]) == ("Muestra: episodio 250", 30)

    def test_last_page_has_no_next_offset(self, client):
        page = client.get("/news/programs/matinal/episodes", params={"offset": 240}).json()

        assert (len(page["episodes"]), page["next_offset"]) == (10, None)


@pytest.mark.parametrize(("text", "expected_seconds"), [("01:05:56", 3956), ("5:56", 356), ("90", 90), ("n/a", 0)])
def test_duration_formats(text, expected_seconds):
    assert parse_duration(text) == expected_seconds
