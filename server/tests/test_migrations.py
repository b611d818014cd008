from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect
from sqlmodel import SQLModel


def test_the_migrated_schema_matches_the_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), SQLModel.metadata) == []


def test_downgrading_removes_the_tables(published_pack, engine, alembic_config):
    command.downgrade(alembic_config, "base")

    assert inspect(engine).get_table_names() == ["alembic_version"]
