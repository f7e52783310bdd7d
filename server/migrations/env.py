import os

from alembic import context
from sqlalchemy import NullPool, create_engine

from stillnote.database import parse_database_url
from stillnote.models import metadata


def get_database_url() -> str:
    database_url = (
        context.config.attributes.get("database_url")
        or os.environ.get("MIGRATION_DATABASE_URL")
        or os.environ.get("DATABASE_URL")
    )
    if not database_url:
        raise SystemExit("Set MIGRATION_DATABASE_URL or DATABASE_URL.")
    return database_url


engine = create_engine(parse_database_url(get_database_url()), poolclass=NullPool)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
