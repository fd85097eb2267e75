from hashlib import sha256

import pytest

from pack_builder.packs import build_pack
from pack_builder.scripts import AudioScript, Segment


@pytest.fixture(scope="module", autouse=True)
def _built_packs(settings):
    directory = settings.pack_directory
    for level in ("A1", "A2"):
        scripts = [AudioScript(audioKey="word", level=level, segments=[Segment(text="hola")])]
        build_pack(level, scripts, output_directory=directory, recording_directory=directory, cache_directory=directory)


def test_list_has_only_the_built_packs(client):
    assert [pack["level"] for pack in client.get("/packs").json()] == ["A1", "A2"]


def test_pack_has_the_listed_hash(client):
    pack = client.get("/packs").json()[0]

    assert sha256(client.get(pack["url"]).content).hexdigest() == pack["sha256"]


def test_range_request_returns_the_remaining_bytes(client):
    response = client.get("/packs/A1", headers={"Range": "bytes=100-"})

    assert (response.status_code, response.content) == (206, client.get("/packs/A1").content[100:])


def test_range_of_a_changed_pack_returns_the_whole_file(client):
    assert client.get("/packs/A1", headers={"Range": "bytes=100-", "If-Range": '"outdated"'}).status_code == 200


def test_a2_pack_returns_403_without_a_subscription(client):
    assert client.get("/packs/A2").status_code == 403


def test_a2_pack_downloads_with_a_subscription(client):
    client.buy_subscription()

    assert client.get("/packs/A2").status_code == 200


def test_unbuilt_pack_returns_404(client):
    client.buy_subscription()

    assert client.get("/packs/B2").status_code == 404


def test_content_database_has_the_listed_hash(client):
    content = client.get("/content").json()

    assert sha256(client.get(content["url"]).content).hexdigest() == content["sha256"]
