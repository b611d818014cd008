import pytest

from tests.clips import MOUNTAIN_CONTENT, MOUNTAIN_ETAG, MOUNTAIN_URL, REPLACEMENT_ETAG


@pytest.mark.parametrize(
    ("byte_range", "first_index", "last_index"),
    [
        ("10-19", 10, 19),
        ("1000-", 1000, 599_999),
        ("-100", 599_900, 599_999),
        ("599999-700000", 599_999, 599_999),
    ],
)
def test_serves_the_requested_range(client, byte_range, first_index, last_index):
    response = client.get(MOUNTAIN_URL, headers={"Range": f"bytes={byte_range}"})

    assert response.status_code == 206
    assert response.headers["Content-Range"] == f"bytes {first_index}-{last_index}/600000"
    assert response.content == MOUNTAIN_CONTENT[first_index : last_index + 1]


def test_a_matching_if_range_resumes_the_download(client):
    response = client.get(MOUNTAIN_URL, headers={"Range": "bytes=10-", "If-Range": MOUNTAIN_ETAG})

    assert response.content == MOUNTAIN_CONTENT[10:]


def test_another_if_range_returns_the_whole_clip(client):
    headers = {"Range": "bytes=10-", "If-Range": REPLACEMENT_ETAG}

    response = client.get(MOUNTAIN_URL, headers=headers)

    assert response.status_code == 200
    assert response.content == MOUNTAIN_CONTENT


def test_a_range_past_the_end_returns_416_naming_the_size(client):
    response = client.get(MOUNTAIN_URL, headers={"Range": "bytes=600000-"})

    assert response.status_code == 416
    assert response.headers["Content-Range"] == "bytes */600000"
    assert "600000 bytes" in response.json()["detail"]


@pytest.mark.parametrize("range_header", ["10-19", "bytes=19-10", "seconds=0-1"])
def test_a_malformed_range_returns_400_naming_the_format(client, range_header):
    response = client.get(MOUNTAIN_URL, headers={"Range": range_header})

    assert response.status_code == 400
    assert "bytes=first-last" in response.json()["detail"]
