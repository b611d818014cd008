"""Runs the migrations against DATABASE_URL."""

from alembic import context

from app.database import create_database_engine
from app.models import MediaPack
from app.settings import Settings

engine = create_database_engine(Settings().database_url)
with engine.connect() as connection:
    context.configure(
        connection=connection,
        # All SQLModel tables share one MetaData object.
        target_metadata=MediaPack.metadata,
        # SQLite can alter a column only by recreating its table.
        render_as_batch=True,
    )
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
