"""Runs the API and the fake model on a migrated, seeded development database."""

import argparse
import asyncio
import contextlib
import socket
from datetime import datetime

import uvicorn
from fastapi import FastAPI

from dev.server.app import create_dev_app
from dev.server.database import RESET_COMMAND, prepare_database
from dev.server.fake_model import FakeModel
from dev.server.seed import get_local_time_zone, seed_test_logins
from dev.server.settings import DevSettings
from stillnote.context import ServerContext
from stillnote.drafting.client import create_http_client
from stillnote.drafting.service import Drafter
from stillnote.migration import upgrade_database
from stillnote.operations.errors import OperationError
from stillnote.operations.key_check import verify_key_store

# The fixed code and the dev routes must not be reachable from another machine.
HOST = "127.0.0.1"


def open_socket(port: int, variable_name: str) -> socket.socket:
    try:
        return socket.create_server((HOST, port))
    except OSError as error:
        raise OperationError(
            f"Cannot listen on port {port} (errno {error.errno}). "
            f"Stop the program that uses it, or set {variable_name}."
        ) from None


async def serve_app(app: FastAPI, listener: socket.socket) -> None:
    config = uvicorn.Config(app, log_level="warning", timeout_graceful_shutdown=1)
    await uvicorn.Server(config).serve([listener])


async def run_servers(settings: DevSettings, *, should_reset: bool, should_seed: bool) -> None:
    # The ports come first, so that a second start cannot reset the database under the first.
    api_socket = open_socket(settings.api_port, "API_PORT")
    model_socket = open_socket(settings.model_port, "MODEL_PORT")
    prepare_database(settings, should_reset=should_reset)
    upgrade_database(settings.database_url)

    context = ServerContext.from_settings(settings.load_server_settings())
    try:
        await verify_key_store(context)
    except OperationError:
        raise OperationError(
            f"The keys in {settings.data_directory} do not match the development database. "
            f"To erase both and start again, run: {RESET_COMMAND}"
        ) from None
    if should_seed:
        await seed_test_logins(context, datetime.now(get_local_time_zone()))

    fake_model = FakeModel()
    async with create_http_client() as http_client:
        drafter = Drafter(http_client, settings.load_model_settings())
        app = create_dev_app(context, drafter, fake_model, settings.web_app_directory)
        print(f"API on http://localhost:{settings.api_port}", flush=True)
        await asyncio.gather(serve_app(fake_model.app, model_socket), serve_app(app, api_socket))


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.server", description=__doc__)
    parser.add_argument("--reset", action="store_true", help="erase the database and keys first")
    parser.add_argument("--no-seed", action="store_true", help="add no test logins or records")
    options = parser.parse_args()
    try:
        with contextlib.suppress(KeyboardInterrupt):
            asyncio.run(
                run_servers(
                    DevSettings(), should_reset=options.reset, should_seed=not options.no_seed
                )
            )
    except OperationError as error:
        raise SystemExit(str(error)) from None


main()
