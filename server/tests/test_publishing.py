import pytest
from sqlalchemy import event
from sqlmodel import Session

from app.catalogue import load_catalogue
from app.errors import MediaPackError
from app.publishing import PublishResult, publish_pack
from tests.clips import MOUNTAIN_CONTENT, REPLACEMENT_CONTENT


def test_the_first_pack_is_version_1(engine, media_directory):
    result = publish_pack(engine, media_directory)

    assert result == PublishResult(version=1, asset_count=2, is_new_version=True)


def test_identical_content_keeps_the_version(
    published_pack, engine, media_directory, mountain_path
):
    mountain_path.write_bytes(MOUNTAIN_CONTENT)

    result = publish_pack(engine, media_directory)

    assert result == PublishResult(version=1, asset_count=2, is_new_version=False)


@pytest.mark.parametrize("filename", ["mountain.mp4", "cobra.mp4"], ids=["changed", "added"])
def test_new_content_increments_the_version(published_pack, engine, media_directory, filename):
    (media_directory / filename).write_bytes(REPLACEMENT_CONTENT)

    assert publish_pack(engine, media_directory).version == 2


def test_a_removed_clip_is_unlisted(published_pack, engine, media_directory, mountain_path):
    mountain_path.unlink()

    publish_pack(engine, media_directory)

    assert list(load_catalogue(engine).assets_by_key) == ["tree_left"]


@pytest.mark.parametrize("filename", ["notes.txt", "._mountain.mp4", "cobra.mp4.part"])
def test_other_files_are_ignored(engine, media_directory, filename):
    (media_directory / filename).write_bytes(b"not a clip")

    assert publish_pack(engine, media_directory).asset_count == 2


@pytest.mark.parametrize(
    ("filename", "content", "expected_message"),
    [
        ("Tree Pose.mp4", b"clip", "Tree Pose.mp4 may contain only a-z"),
        ("manifest.mp4", b"clip", "manifest.mp4 is reserved"),
        ("cobra.mp4", b"", "cobra.mp4 is empty"),
    ],
)
def test_an_invalid_clip_is_rejected(engine, media_directory, filename, content, expected_message):
    (media_directory / filename).write_bytes(content)

    with pytest.raises(MediaPackError, match=expected_message):
        publish_pack(engine, media_directory)


def test_a_directory_without_clips_does_not_replace_the_pack(published_pack, engine, tmp_path):
    with pytest.raises(MediaPackError, match=r"no \.mp4 files"):
        publish_pack(engine, tmp_path / "missing")

    assert list(load_catalogue(engine).assets_by_key) == ["mountain", "tree_left"]


def test_the_later_of_two_concurrent_publishers_is_rejected(engine, media_directory):
    @event.listens_for(Session, "before_flush", once=True)
    def publish_concurrently(*_arguments):
        publish_pack(engine, media_directory)

    with pytest.raises(MediaPackError, match="Another process published version 1 first"):
        publish_pack(engine, media_directory)
