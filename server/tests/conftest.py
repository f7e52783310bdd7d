"""Each test process has one database. Tests are isolated by giving each its own practice."""

import base64
import os
from contextlib import AsyncExitStack

import httpx
import pytest

from stillnote.app import create_app
from stillnote.auth.cookie import SESSION_COOKIE_NAME
from stillnote.auth.models import SessionKind
from stillnote.context import ServerContext
from stillnote.migration import upgrade_database
from stillnote.settings import Settings
from tests.databases import create_temporary_database
from tests.factories import Factory
from tests.fake_drafter import FakeDrafter


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database() as database_url:
        upgrade_database(database_url)
        yield Settings(
            database_url=database_url,
            database_pool_size=5,
            master_key=base64.b64encode(os.urandom(32)).decode(),
            key_directory=tmp_path_factory.mktemp("keys"),
            document_directory=tmp_path_factory.mktemp("documents"),
            public_url="https://stillnote.test",
        )


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture
async def context(settings):
    context = ServerContext.from_settings(settings)
    yield context
    await context.engine.dispose()


@pytest.fixture
async def database(context):
    async with context.session_factory() as database:
        yield database


@pytest.fixture
def drafter():
    return FakeDrafter()


@pytest.fixture
def app(context, drafter):
    return create_app(context, drafter)


@pytest.fixture
async def factory(context):
    return await Factory.create(context)


@pytest.fixture
async def other_factory(context):
    """The factory of a second practice."""
    return await Factory.create(context)


@pytest.fixture
async def create_http_client(app, settings):
    """Return a function that opens an HTTP client, signed in if it is given a session."""
    async with AsyncExitStack() as stack:

        def create(session=None, raise_app_exceptions=True):
            client = httpx.AsyncClient(
                transport=httpx.ASGITransport(app, raise_app_exceptions),
                base_url=settings.public_url,
            )
            if session and session.kind is SessionKind.PHONE:
                client.headers["Authorization"] = f"Bearer {session.token}"
            elif session:
                client.cookies[SESSION_COOKIE_NAME] = session.token
            stack.push_async_callback(client.aclose)
            return client

        yield create


@pytest.fixture
def anonymous(create_http_client):
    return create_http_client()


@pytest.fixture
async def phone_session(factory):
    return await factory.create_session(SessionKind.PHONE)


@pytest.fixture
def phone(create_http_client, phone_session):
    return create_http_client(phone_session)


@pytest.fixture
async def web(create_http_client, factory):
    return create_http_client(await factory.create_session(SessionKind.WEB))
