import asyncio
import json
import logging
import re
import socket
from uuid import uuid4

import httpx
import pytest
import structlog
from sqlalchemy import make_url

from stillnote.context import ServerContext
from stillnote.operations.logs import configure_logging
from stillnote.operations.production import create_production_app, create_server
from stillnote.operations.security_headers import SECURITY_HEADERS
from tests.factories import LINES, PROFILE


@pytest.fixture
def start_logging(capsys):
    """Return a function that starts production logging; pytest swaps stdout after setup."""
    handlers, level = logging.root.handlers[:], logging.root.level
    yield configure_logging
    logging.root.handlers[:] = handlers
    logging.root.setLevel(level)
    logging.captureWarnings(False)
    structlog.reset_defaults()


def build_draft_request(note):
    return {
        "url": f"/notes/{note.id}/draft",
        "json": {"requestId": str(uuid4()), "version": note.version},
    }


def create_client(app, **arguments):
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    return httpx.AsyncClient(transport=transport, base_url="https://stillnote.test", **arguments)


@pytest.mark.parametrize("path", ["/health", "/clients", "/unknown", "/app/assets/index.js"])
async def test_response_has_the_security_headers(anonymous, path):
    response = await anonymous.get(path)

    assert {name: response.headers.get(name) for name in SECURITY_HEADERS} == SECURITY_HEADERS


async def test_internal_error_has_the_security_headers(app, factory, phone, drafter):
    async def raise_error():
        raise RuntimeError

    drafter.on_draft = raise_error
    async with create_client(app, headers=phone.headers) as client:
        response = await client.post(**build_draft_request(await factory.create_note()))

    assert (response.status_code, response.headers["X-Frame-Options"]) == (500, "DENY")


async def test_web_page_carries_the_nonce_that_its_policy_allows(anonymous):
    response = await anonymous.get("/app/clients/123")

    nonce = re.search(r"'nonce-(.+?)'", response.headers["Content-Security-Policy"])[1]
    assert response.text == f'<meta nonce="{nonce}">'


async def test_each_web_page_has_a_new_nonce(anonymous):
    assert (await anonymous.get("/app/")).text != (await anonymous.get("/app/")).text


async def test_web_asset_is_served(anonymous):
    assert (await anonymous.get("/app/assets/index.js")).text == "render();"


async def test_file_outside_the_build_is_not_served(anonymous, tmp_path):
    (tmp_path / "outside.txt").write_text("outside")

    assert (await anonymous.get("/app/assets/%2e%2e/%2e%2e/outside.txt")).status_code == 404


async def test_root_redirects_to_the_web_app(anonymous):
    assert (await anonymous.get("/")).headers["Location"] == "/app/"


async def test_server_is_ready_with_its_database_and_directories(anonymous):
    assert (await anonymous.get("/ready")).status_code == 204


async def test_server_is_not_ready_without_its_key_directory(anonymous, settings, monkeypatch):
    monkeypatch.setattr(settings, "key_directory", settings.key_directory / "missing")

    assert (await anonymous.get("/ready")).status_code == 503


@pytest.mark.parametrize(("method", "path"), [("GET", "/ready"), ("POST", "/auth/login")])
async def test_missing_database_gives_503(settings, drafter, http_settings, method, path):
    url = make_url(settings.database_url).set(database="stillnote_test_missing")
    update = {"database_url": url.render_as_string(hide_password=False)}
    context = ServerContext.from_settings(settings.model_copy(update=update))

    async with create_client(create_production_app(context, drafter, http_settings)) as client:
        response = await client.request(method, path)

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


async def test_request_is_logged_by_its_route_template_only(start_logging, capsys, factory, phone):
    client = await factory.create_client()
    start_logging()

    response = await phone.get(f"/clients/{client.id}", params={"name": PROFILE.full_name})

    entry = json.loads(capsys.readouterr().out)
    del entry["timestamp"], entry["duration_ms"]
    assert entry == {
        "event": "request",
        "level": "info",
        "method": "GET",
        "route": "/clients/{client_id}",
        "status": 200,
        "request_id": response.headers["X-Request-Id"],
    }


def test_exception_is_logged_without_its_message(start_logging, capsys):
    start_logging()

    try:
        raise ValueError(LINES[0].text)
    except ValueError:
        logging.getLogger("uvicorn.error").exception("Exception in ASGI application")

    output = capsys.readouterr().out
    assert json.loads(output)["exception"] == "ValueError"
    assert LINES[0].text not in output


def test_library_warning_is_logged_without_its_message(start_logging, capsys):
    start_logging()

    logging.getLogger("pypdf").warning("Invalid object: %s", PROFILE.full_name)

    output = capsys.readouterr().out
    assert json.loads(output)["origin"].startswith("pypdf:")
    assert PROFILE.full_name not in output


async def test_shutdown_lets_a_running_draft_finish(app, http_settings, factory, phone, drafter):
    server = create_server(app, http_settings)
    listener = socket.create_server(("127.0.0.1", 0))
    base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"

    async def shut_down_during_draft():
        server.should_exit = True
        while server.servers[0].is_serving():  # noqa: ASYNC110 (Uvicorn has no event for this)
            await asyncio.sleep(0)

    drafter.on_draft = shut_down_during_draft
    request = build_draft_request(await factory.create_note())
    async with httpx.AsyncClient(
        base_url=base_url, headers=phone.headers, trust_env=False, timeout=None
    ) as client:
        response, _ = await asyncio.gather(client.post(**request), server.serve([listener]))

    assert response.json()["state"] == "drafted"
