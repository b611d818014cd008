import os

import pytest
from fastapi.testclient import TestClient

from app.clip_files import read_signature
from app.clip_response import ClipResponse
from app.main import create_app
from app.publishing import publish_pack
from tests.clips import (
    MOUNTAIN_CONTENT,
    MOUNTAIN_URL,
    REPLACEMENT_CONTENT,
    REPLACEMENT_ETAG,
    TREE_CONTENT,
)


def test_a_changed_file_returns_503_naming_the_file(client, mountain_path):
    mountain_path.write_bytes(REPLACEMENT_CONTENT)

    response = client.get(MOUNTAIN_URL)

    assert response.status_code == 503
    assert response.json() == {"detail": "mountain.mp4 has changed since it was published."}


def test_a_change_that_preserves_size_and_mtime_is_detected(client, mountain_path):
    original_stat = mountain_path.stat()
    mountain_path.write_bytes(REPLACEMENT_CONTENT)
    os.utime(mountain_path, ns=(original_stat.st_atime_ns, original_stat.st_mtime_ns))

    assert client.get(MOUNTAIN_URL).status_code == 503


def test_a_change_after_verification_aborts_the_response(mountain_path):
    response = ClipResponse(read_signature(mountain_path), headers={})
    mountain_path.write_bytes(b"changed")

    with pytest.raises(RuntimeError, match="changed during the response"):
        TestClient(response).get("/")


def test_a_deleted_file_returns_503_naming_the_file(client, mountain_path):
    mountain_path.unlink()

    response = client.get(MOUNTAIN_URL)

    assert response.status_code == 503
    assert response.json() == {"detail": "mountain.mp4 cannot be read: No such file or directory."}


def test_a_changed_file_does_not_affect_other_clips(client, mountain_path):
    mountain_path.write_bytes(REPLACEMENT_CONTENT)

    assert client.get("/media/tree_left.mp4").content == TREE_CONTENT


def test_a_restored_file_is_served_again(client, mountain_path):
    mountain_path.write_bytes(b"truncated")
    client.get(MOUNTAIN_URL)
    mountain_path.write_bytes(MOUNTAIN_CONTENT)

    assert client.get(MOUNTAIN_URL).content == MOUNTAIN_CONTENT


def test_a_republished_file_has_a_new_etag(client, engine, media_directory, mountain_path):
    mountain_path.write_bytes(REPLACEMENT_CONTENT)
    publish_pack(engine, media_directory)

    response = client.get(MOUNTAIN_URL)

    assert response.headers["ETag"] == REPLACEMENT_ETAG
    assert response.content == REPLACEMENT_CONTENT


def test_startup_logs_each_mismatch(published_pack, media_directory, mountain_path, caplog):
    mountain_path.write_bytes(REPLACEMENT_CONTENT)
    (media_directory / "tree_left.mp4").rename(media_directory / "tree_right.mp4")

    with TestClient(create_app()):
        assert caplog.messages == [
            "Catalogue mismatch: tree_right.mp4 is not published.",
            "Catalogue mismatch: mountain.mp4 has changed since it was published.",
            "Catalogue mismatch: tree_left.mp4 cannot be read: No such file or directory.",
        ]


def test_startup_logs_nothing_when_the_files_match(published_pack, caplog):
    with TestClient(create_app()):
        assert caplog.messages == []
