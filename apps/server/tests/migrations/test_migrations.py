import pytest
from alembic import command
from sqlalchemy import NullPool, create_engine, inspect

from dev.databases import create_temporary_database
from dev.settings import DevSettings
from kithnote.database import parse_database_url
from kithnote.migrations.upgrade import create_alembic_config, upgrade_database


@pytest.fixture
def migrated_url():
    with create_temporary_database(DevSettings().database_url) as database_url:
        upgrade_database(database_url)
        yield database_url


def describe_schema(database_url):
    inspector = inspect(create_engine(parse_database_url(database_url), poolclass=NullPool))
    return {
        table: [
            {column["name"]: str(column["type"]) for column in inspector.get_columns(table)},
            inspector.get_check_constraints(table),
            inspector.get_foreign_keys(table),
            inspector.get_indexes(table),
        ]
        for table in inspector.get_table_names()
        if not table.startswith(("alembic_", "kombu_"))
    }


def test_migrations_build_the_schema_of_the_models(migrated_url, database_url):
    assert describe_schema(migrated_url) == describe_schema(database_url)


def test_downgrade_removes_every_table(migrated_url):
    command.downgrade(create_alembic_config(migrated_url), "base")

    assert describe_schema(migrated_url) == {}
