"""Loads settings for operator commands, and reports each failure in one line."""

from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from typing import TypeVar

import typer
import uvloop
from pydantic import ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy.exc import ArgumentError, DBAPIError

from stillnote.context import ServerContext
from stillnote.encryption.key_store import KeyStoreError
from stillnote.operations.errors import OperationError
from stillnote.settings import Settings

T = TypeVar("T")
SettingsType = TypeVar("SettingsType", bound=BaseSettings)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config.get("env_prefix", "")
        problems = [
            f"{prefix}{str(problem['loc'][0]).upper()}: "
            + ("not set" if problem["type"] == "missing" else problem["msg"])
            for problem in error.errors()
        ]
        raise OperationError(f"Invalid environment. {'; '.join(problems)}.") from None


@contextmanager
def exit_on_error() -> Iterator[None]:
    try:
        yield
    except (OperationError, KeyStoreError, OSError) as error:
        message = str(error)
    except ArgumentError:
        message = "A database URL is malformed. Use postgresql://user:password@host:5432/database."
    except DBAPIError as error:
        message = f"PostgreSQL error: {str(error.orig).splitlines()[0]}"
    else:
        return
    typer.echo(message, err=True)
    raise typer.Exit(1)


def run_operation(operation: Callable[[ServerContext], Awaitable[T]]) -> T:
    """Run `operation` on the deployment that the environment describes."""

    async def run_with_context() -> T:
        context = ServerContext.from_settings(load_settings(Settings))
        try:
            return await operation(context)
        finally:
            await context.engine.dispose()

    with exit_on_error():
        return uvloop.run(run_with_context())
