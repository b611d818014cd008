import pytest

from tests.clips import MOUNTAIN_CONTENT, MOUNTAIN_ETAG, MOUNTAIN_URL, REPLACEMENT_ETAG


@pytest.mark.parametrize("url", ["/media/mountain", "/media/mountain.mp4"])
def test_serves_a_clip_with_or_without_its_suffix(client, url):
    response = client.get(url)

    assert response.status_code == 200
    assert response.content == MOUNTAIN_CONTENT


@pytest.mark.parametrize(
    ("header_name", "expected"),
    [
        ("Accept-Ranges", "bytes"),
        ("Cache-Control", "public, max-age=0, s-maxage=60"),
        ("Content-Length", "600000"),
        ("Content-Type", "video/mp4"),
        ("ETag", MOUNTAIN_ETAG),
    ],
)
def test_a_clip_response_has_the_header(client, header_name, expected):
    assert client.get(MOUNTAIN_URL).headers[header_name] == expected


@pytest.mark.parametrize("url", [MOUNTAIN_URL, "/media/manifest"])
def test_head_returns_the_headers_of_get(client, url):
    assert client.head(url).headers == client.get(url).headers


@pytest.mark.parametrize(
    "if_none_match",
    [MOUNTAIN_ETAG, f"W/{MOUNTAIN_ETAG}", f"{REPLACEMENT_ETAG}, {MOUNTAIN_ETAG}", "*"],
)
def test_a_matching_if_none_match_returns_304(client, if_none_match):
    response = client.get(MOUNTAIN_URL, headers={"If-None-Match": if_none_match})

    assert response.status_code == 304
    assert response.headers["ETag"] == MOUNTAIN_ETAG


def test_another_if_none_match_returns_the_clip(client):
    response = client.get(MOUNTAIN_URL, headers={"If-None-Match": REPLACEMENT_ETAG})

    assert response.content == MOUNTAIN_CONTENT


def test_an_unknown_key_returns_404_naming_the_key(client):
    response = client.get("/media/headstand")

    assert response.status_code == 404
    assert response.json() == {"detail": "No published clip has the key 'headstand'."}


def test_an_unpublished_file_is_not_served(client, media_directory):
    (media_directory / "draft.mp4").write_bytes(b"draft")

    assert client.get("/media/draft.mp4").status_code == 404


@pytest.mark.parametrize("key", ["..%2Fprivate.mp4", "..%5Cprivate.mp4", "mountain.mp4%00"])
def test_a_key_is_never_used_as_a_path(client, media_directory, key):
    (media_directory.parent / "private.mp4").write_bytes(b"private")

    assert client.get(f"/media/{key}").status_code == 404
