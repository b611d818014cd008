import hashlib

from fastapi.testclient import TestClient

from app.main import create_app
from app.publishing import publish_pack
from tests.clips import MOUNTAIN_SHA256, REPLACEMENT_CONTENT


def test_describes_a_clip_by_key_size_checksum_and_url(client):
    assert client.get("/media/manifest").json()["assets"][0] == {
        "key": "mountain",
        "bytes": 600_000,
        "sha256": MOUNTAIN_SHA256,
        "url": "/media/mountain.mp4",
    }


def test_lists_every_clip_in_key_order(client):
    assets = client.get("/media/manifest").json()["assets"]

    assert [asset["key"] for asset in assets] == ["mountain", "tree_left"]


def test_a_listed_url_serves_the_listed_checksum(client):
    asset = client.get("/media/manifest").json()["assets"][1]

    assert hashlib.sha256(client.get(asset["url"]).content).hexdigest() == asset["sha256"]


def test_http_caches_must_not_reuse_the_manifest(client):
    assert client.get("/media/manifest").headers["Cache-Control"] == "no-cache"


def test_a_new_version_appears_without_a_restart(client, engine, media_directory, mountain_path):
    mountain_path.write_bytes(REPLACEMENT_CONTENT)
    publish_pack(engine, media_directory)

    assert client.get("/media/manifest").json()["version"] == 2


def test_the_catalogue_is_reused_within_catalogue_cache_seconds(
    published_pack, engine, media_directory, mountain_path, monkeypatch
):
    monkeypatch.setenv("CATALOGUE_CACHE_SECONDS", "3600")
    with TestClient(create_app()) as client:
        mountain_path.write_bytes(REPLACEMENT_CONTENT)
        publish_pack(engine, media_directory)

        assert client.get("/media/manifest").json()["version"] == 1
