from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from stillnote.database import parse_database_url
from stillnote.migration import create_alembic_config, upgrade_database
from stillnote.models import metadata


def connect_database(database_url):
    return create_engine(parse_database_url(database_url), poolclass=NullPool).connect()


def test_migrations_match_the_models(settings):
    with connect_database(settings.database_url) as connection:
        differences = compare_metadata(MigrationContext.configure(connection), metadata)

    assert differences == []


def test_downgrade_removes_every_table(empty_database_url):
    upgrade_database(empty_database_url)

    command.downgrade(create_alembic_config(empty_database_url), "base")

    with connect_database(empty_database_url) as connection:
        assert inspect(connection).get_table_names() == ["alembic_version"]
