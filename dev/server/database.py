"""Creates and resets the development database on the user's own PostgreSQL server."""

import shutil

import psycopg
from psycopg import sql
from sqlalchemy.exc import ArgumentError

from dev.server.settings import DevSettings
from stillnote.database import parse_database_url
from stillnote.operations.errors import OperationError

RESET_COMMAND = "npm run dev -- --reset"


def prepare_database(settings: DevSettings, *, should_reset: bool) -> None:
    try:
        url = parse_database_url(settings.database_url).set(drivername="postgresql")
    except (ArgumentError, ValueError):
        url = None
    if url is None or not url.database:
        raise OperationError("DATABASE_URL must look like postgresql://user@host:5432/database.")

    try:
        connection = psycopg.connect(
            url.set(database="postgres").render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=5,
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise OperationError(
            f"Cannot connect to PostgreSQL at {url} ({reason}). "
            "Start PostgreSQL, or set DATABASE_URL in .env."
        ) from None

    with connection:
        try:
            if should_reset:
                drop_database(connection, url.database)
                delete_keys_and_documents(settings)
            create_missing_database(connection, url.database)
        except psycopg.errors.InsufficientPrivilege:
            role = connection.info.user
            raise OperationError(
                f"PostgreSQL role {role} may not create or drop database {url.database}. As a "
                f'superuser run ALTER ROLE "{role}" CREATEDB, or set DATABASE_URL in .env.'
            ) from None


def drop_database(connection: psycopg.Connection, name: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    connection.execute(statement.format(sql.Identifier(name)))


def create_missing_database(connection: psycopg.Connection, name: str) -> None:
    if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
        connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def delete_keys_and_documents(settings: DevSettings) -> None:
    for name in ("keys", "documents"):
        shutil.rmtree(settings.data_directory / name, ignore_errors=True)
