"""Settings, read from environment variables."""

from pathlib import Path
from typing import Annotated

from pydantic import NonNegativeFloat, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class Settings(BaseSettings):
    # Validation errors omit the input because DATABASE_URL can contain a password.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = f"sqlite:///{SERVER_DIRECTORY / 'unfurl.sqlite3'}"
    media_directory: Path = SERVER_DIRECTORY / "media"
    cors_origins: Annotated[list[str], NoDecode] = []
    catalogue_cache_seconds: NonNegativeFloat = 1

    @field_validator("database_url")
    @classmethod
    def select_database_driver(cls, database_url: str) -> str:
        """Select psycopg 3 for PostgreSQL, where SQLAlchemy would default to psycopg2."""
        scheme, _, location = database_url.strip().partition("://")
        if scheme in ("postgres", "postgresql", "postgresql+psycopg"):
            return f"postgresql+psycopg://{location}"
        if scheme == "sqlite":
            return f"sqlite://{location}"
        raise ValueError("DATABASE_URL must start with postgresql:// or sqlite://")

    @field_validator("cors_origins", mode="before")
    @classmethod
    def parse_cors_origins(cls, origins: str | list[str]) -> list[str]:
        if isinstance(origins, str):
            origins = origins.split(",")
        return [origin.strip().rstrip("/") for origin in origins if origin.strip()]
