"""Database engine and sessions."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Engine, make_url
from sqlalchemy.exc import OperationalError
from sqlmodel import Session, create_engine

from app.errors import MediaPackError

logger = logging.getLogger(__name__)

# libpq takes connect_timeout in seconds and tcp_user_timeout in milliseconds.
POSTGRESQL_TIMEOUTS = {"connect_timeout": "5", "tcp_user_timeout": "5000"}


def create_database_engine(database_url: str) -> Engine:
    url = make_url(database_url)
    if url.get_backend_name() == "postgresql":
        url = url.set(query={**POSTGRESQL_TIMEOUTS, **url.query})
    # pool_pre_ping replaces pooled connections that a database restart has closed.
    return create_engine(url, pool_pre_ping=True)


@contextmanager
def open_session(engine: Engine) -> Iterator[Session]:
    """Yield a session, reporting a connection failure as a MediaPackError."""
    try:
        with Session(engine) as session:
            yield session
    except OperationalError as error:
        logger.error("Database error: %s", error.orig)
        raise MediaPackError("The database is unreachable.") from error
