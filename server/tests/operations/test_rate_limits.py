import asyncio
from collections import Counter

import httpx
import pytest
import time_machine
from sqlalchemy import delete

from stillnote.app import create_api
from stillnote.clock import get_current_time
from stillnote.context import ServerContext
from stillnote.operations.models import RateLimitWindow
from stillnote.operations.production import create_production_app, create_server
from stillnote.operations.rate_limits import (
    INTAKE_LIMIT,
    LIMITS_BY_PATH,
    SIGN_IN_LIMIT,
    WINDOW_DURATION,
    get_client_address,
)

PROXY_ADDRESS = "127.0.0.1"
CLIENT_ADDRESS = "192.0.2.1"
OTHER_ADDRESS = "192.0.2.2"


async def post_request(app, address=CLIENT_ADDRESS, path="/intake/open", forwarded_for=None):
    transport = httpx.ASGITransport(app, client=(address, 50000))
    headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else {}
    async with httpx.AsyncClient(transport=transport, base_url="https://stillnote.test") as client:
        return await client.post(path, json={}, headers=headers)


async def exhaust_limit(app, **arguments):
    for _ in range(INTAKE_LIMIT.max_request_count):
        assert (await post_request(app, **arguments)).status_code != 429


@pytest.fixture(autouse=True)
async def clear_counters(context):
    async with context.engine.begin() as connection:
        await connection.execute(delete(RateLimitWindow))


@pytest.fixture
def served_app(app, http_settings):
    """The app inside Uvicorn's own proxy handling."""
    config = create_server(app, http_settings).config
    config.load()
    return config.loaded_app


def test_every_limited_path_is_a_route():
    assert LIMITS_BY_PATH.keys() <= create_api().openapi()["paths"].keys()


async def test_request_over_the_limit_is_refused(app):
    await exhaust_limit(app)

    response = await post_request(app)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert "Retry-After" in response.headers


@pytest.mark.parametrize("path", ["/account/password", "/account/passkeys/options"])
async def test_password_confirmation_shares_the_sign_in_limit(app, path):
    for _ in range(SIGN_IN_LIMIT.max_request_count):
        await post_request(app, path="/auth/login")

    assert (await post_request(app, path=path)).status_code == 429


async def test_limit_resets_after_the_window(app):
    await exhaust_limit(app)

    with time_machine.travel(get_current_time() + WINDOW_DURATION):
        assert (await post_request(app)).status_code != 429


async def test_another_address_has_its_own_limit(app):
    await exhaust_limit(app)

    assert (await post_request(app, OTHER_ADDRESS)).status_code != 429


async def test_intake_requests_do_not_block_sign_in(app):
    await exhaust_limit(app)

    assert (await post_request(app, path="/auth/login")).status_code != 429


async def test_concurrent_requests_to_two_servers_share_one_limit(
    app, settings, drafter, http_settings
):
    other_context = ServerContext.from_settings(settings)
    apps = [app, create_production_app(other_context, drafter, http_settings)]

    responses = await asyncio.gather(*map(post_request, apps * INTAKE_LIMIT.max_request_count))
    await other_context.engine.dispose()

    status_counts = Counter(response.status_code for response in responses)
    assert status_counts[429] == INTAKE_LIMIT.max_request_count


async def test_clients_behind_the_proxy_have_their_own_limits(served_app):
    await exhaust_limit(served_app, address=PROXY_ADDRESS, forwarded_for=CLIENT_ADDRESS)

    response = await post_request(served_app, PROXY_ADDRESS, forwarded_for=OTHER_ADDRESS)

    assert response.status_code != 429


@pytest.mark.parametrize(
    ("address", "forwarded_for"),
    [(CLIENT_ADDRESS, OTHER_ADDRESS), (PROXY_ADDRESS, f"{OTHER_ADDRESS}, {CLIENT_ADDRESS}")],
    ids=["direct", "through the proxy"],
)
async def test_address_that_a_client_claims_is_ignored(served_app, address, forwarded_for):
    await exhaust_limit(served_app)

    response = await post_request(served_app, address, forwarded_for=forwarded_for)

    assert response.status_code == 429


@pytest.mark.parametrize(
    ("address", "expected"),
    [("2001:db8::1:2", "2001:db8::/64"), ("::ffff:192.0.2.1", "192.0.2.1"), ("text", "unknown")],
)
def test_client_address_is_normalized(address, expected):
    assert get_client_address({"client": (address, 0)}) == expected
