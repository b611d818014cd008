import pytest
from fastapi.testclient import TestClient

from app.main import create_app
from tests.clips import MOUNTAIN_URL

ORIGIN = "http://localhost:8081"


@pytest.fixture
def cors_client(published_pack, monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", ORIGIN)
    with TestClient(create_app(), headers={"Origin": ORIGIN}) as client:
        yield client


def test_no_origin_is_allowed_by_default(client):
    response = client.get(MOUNTAIN_URL, headers={"Origin": ORIGIN})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_a_listed_origin_is_allowed(cors_client):
    assert cors_client.get(MOUNTAIN_URL).headers["Access-Control-Allow-Origin"] == ORIGIN


def test_a_listed_origin_can_send_range(cors_client):
    headers = {"Access-Control-Request-Method": "GET", "Access-Control-Request-Headers": "range"}

    assert cors_client.options(MOUNTAIN_URL, headers=headers).status_code == 200


def test_a_listed_origin_can_read_content_range_and_etag(cors_client):
    response = cors_client.get(MOUNTAIN_URL)

    assert response.headers["Access-Control-Expose-Headers"] == "Content-Range, ETag"


def test_a_listed_origin_can_read_a_503(cors_client, mountain_path):
    mountain_path.unlink()

    response = cors_client.get(MOUNTAIN_URL)

    assert response.status_code == 503
    assert response.headers["Access-Control-Allow-Origin"] == ORIGIN
