import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql://localhost:5432/stillnote_dev"


def build_database_url(database_name: str) -> str:
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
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
