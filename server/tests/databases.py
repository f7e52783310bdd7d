from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from psycopg import sql
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url


class DatabaseSettings(BaseSettings):
    """DATABASE_URL from the environment, or else from the `.env` in the project's root."""

    model_config = SettingsConfigDict(
        env_file=Path(__file__).parents[2] / ".env", env_ignore_empty=True, extra="ignore"
    )

    database_url: str = "postgresql://localhost:5432/stillnote_dev"


def build_database_url(database_name: str) -> str:
    url = make_url(DatabaseSettings().database_url)
    return url.set(drivername="postgresql", database=database_name).render_as_string(False)


def execute_on_server(statement: str, database_name: str) -> None:
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(sql.SQL(statement).format(sql.Identifier(database_name)))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database on the server that DATABASE_URL names."""
    database_name = f"stillnote_test_{uuid4().hex[:12]}"
    execute_on_server("CREATE DATABASE {}", database_name)
    try:
        yield build_database_url(database_name)
    finally:
        execute_on_server("DROP DATABASE {} WITH (FORCE)", database_name)
