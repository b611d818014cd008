import pytest
from pydantic import ValidationError

from app.database import create_database_engine
from app.settings import Settings


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_a_postgresql_url_selects_psycopg(monkeypatch, scheme):
    monkeypatch.setenv("DATABASE_URL", f"{scheme}://user:p%40ss@localhost/unfurl")

    assert Settings().database_url == "postgresql+psycopg://user:p%40ss@localhost/unfurl"


def test_an_empty_database_url_selects_the_sqlite_file(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "")

    assert Settings().database_url.endswith("/unfurl.sqlite3")


def test_an_unsupported_database_url_is_rejected_without_printing_it(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://user:secret@localhost/unfurl")

    with pytest.raises(ValidationError, match="DATABASE_URL must start with") as error_info:
        Settings()

    assert "secret" not in str(error_info.value)


@pytest.mark.parametrize(("query", "expected"), [("", "5"), ("?connect_timeout=20", "20")])
def test_connect_timeout_has_a_default_that_the_url_overrides(query, expected):
    engine = create_database_engine(f"postgresql+psycopg://localhost/unfurl{query}")

    assert engine.url.query["connect_timeout"] == expected


def test_cors_origins_tolerates_spaces_and_trailing_separators(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "http://localhost:8081/, https://example.com,")

    assert Settings().cors_origins == ["http://localhost:8081", "https://example.com"]
