from contextlib import AsyncExitStack

import httpx
import pytest

from tests.notes.note_api import NoteApi
from tests.server_process import run_api_server


@pytest.fixture(scope="module")
def servers(settings):
    with run_api_server(settings) as first_server, run_api_server(settings) as second_server:
        yield first_server, second_server


@pytest.fixture
async def connect_api(phone_session):
    async with AsyncExitStack() as stack:

        def connect(server):
            http_client = httpx.AsyncClient(
                base_url=server.url,
                headers={"Authorization": f"Bearer {phone_session.token}"},
                timeout=120,
                trust_env=False,
            )
            stack.push_async_callback(http_client.aclose)
            return NoteApi(http_client, phone_session)

        yield connect
