import os
import socket
from contextlib import contextmanager
from uuid import uuid4

import pytest
from alembic import command
from alembic.config import Config
from fastapi.testclient import TestClient
from sqlalchemy import func, make_url
from sqlalchemy.schema import CreateSchema, DropSchema

from app.database import create_database_engine
from app.main import create_app
from app.publishing import publish_pack
from app.settings import SERVER_DIRECTORY, Settings
from tests.clips import MOUNTAIN_CONTENT, TREE_CONTENT


@contextmanager
def create_temporary_schema(postgresql_url):
    """Yield a URL whose connections see only a new schema, and drop that schema afterwards."""
    schema_name = f"unfurl_test_{uuid4().hex}"
    url = make_url(Settings(database_url=postgresql_url).database_url)
    url = url.update_query_dict({"options": f"-csearch_path={schema_name}"})
    schema_url = url.render_as_string(hide_password=False)
    engine = create_database_engine(schema_url)
    with engine.begin() as connection:
        connection.execute(CreateSchema(schema_name))
        # A connection pooler can discard `options`, which would expose the existing tables.
        assert connection.scalar(func.current_schema()) == schema_name
    try:
        yield schema_url
    finally:
        with engine.begin() as connection:
            connection.execute(DropSchema(schema_name, cascade=True))
        engine.dispose()


@pytest.fixture(autouse=True)
def clear_settings_variables(monkeypatch):
    for field_name in Settings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)


@pytest.fixture
def database_url(tmp_path):
    if postgresql_url := os.environ.get("TEST_DATABASE_URL"):
        with create_temporary_schema(postgresql_url) as schema_url:
            yield schema_url
    else:
        yield f"sqlite:///{tmp_path / 'test.sqlite3'}"


@pytest.fixture
def alembic_config():
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml")


@pytest.fixture
def engine(database_url, alembic_config, monkeypatch):
    """An empty, migrated database, which is also the DATABASE_URL of the code under test."""
    monkeypatch.setenv("DATABASE_URL", database_url)
    command.upgrade(alembic_config, "head")
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def unreachable_database(monkeypatch):
    """Point DATABASE_URL at a reserved loopback port on which nothing listens."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        host, port = reserved_socket.getsockname()
        monkeypatch.setenv("DATABASE_URL", f"postgresql://unfurl@{host}:{port}/unfurl")
        yield


@pytest.fixture
def media_directory(tmp_path, monkeypatch):
    directory = tmp_path / "media"
    directory.mkdir()
    (directory / "mountain.mp4").write_bytes(MOUNTAIN_CONTENT)
    (directory / "tree_left.mp4").write_bytes(TREE_CONTENT)
    monkeypatch.setenv("MEDIA_DIRECTORY", str(directory))
    return directory


@pytest.fixture
def mountain_path(media_directory):
    return media_directory / "mountain.mp4"


@pytest.fixture
def published_pack(engine, media_directory):
    return publish_pack(engine, media_directory)


@pytest.fixture
def client(published_pack, monkeypatch):
    monkeypatch.setenv("CATALOGUE_CACHE_SECONDS", "0")
    with TestClient(create_app()) as client:
        yield client
