from uuid import uuid4

import pytest
from alembic import command
from fastapi.testclient import TestClient
from sqlalchemy import text

from app.main import create_app
from app.publishing import publish_pack
from tests.clips import MOUNTAIN_URL

ROUTE_URLS = ["/health", "/media/manifest", MOUNTAIN_URL]
TERMINATE_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE application_name = :name"
)


def test_health_succeeds_when_a_pack_is_published(client):
    response = client.get("/health")

    assert response.status_code == 200
    assert response.json() == {"status": "ok"}


@pytest.mark.parametrize("url", ROUTE_URLS)
def test_an_unpublished_pack_returns_503_naming_the_command(engine, url):
    with TestClient(create_app()) as client:
        response = client.get(url)

    assert response.status_code == 503
    assert "app.cli publish" in response.json()["detail"]


def test_an_unmigrated_database_returns_503_naming_the_command(engine, alembic_config):
    command.downgrade(alembic_config, "base")

    with TestClient(create_app()) as client:
        response = client.get("/media/manifest")

    assert response.status_code == 503
    assert "alembic upgrade head" in response.json()["detail"]


@pytest.mark.parametrize("url", ROUTE_URLS)
def test_an_unreachable_database_returns_503_without_its_address(unreachable_database, url):
    with TestClient(create_app()) as client:
        response = client.get(url)

    assert response.status_code == 503
    assert response.json() == {"detail": "The database is unreachable."}


def test_recovers_when_the_first_pack_is_published_after_startup(engine, media_directory):
    with TestClient(create_app()) as client:
        publish_pack(engine, media_directory)

        assert client.get(MOUNTAIN_URL).status_code == 200


def test_reconnects_after_postgresql_closes_the_connection(published_pack, engine, monkeypatch):
    if engine.name != "postgresql":
        pytest.skip("Needs TEST_DATABASE_URL.")
    application_name = uuid4().hex
    monkeypatch.setenv("PGAPPNAME", application_name)
    monkeypatch.setenv("CATALOGUE_CACHE_SECONDS", "0")

    with TestClient(create_app()) as client, engine.connect() as connection:
        assert connection.scalar(TERMINATE_CONNECTIONS, {"name": application_name})

        assert client.get("/media/manifest").status_code == 200
