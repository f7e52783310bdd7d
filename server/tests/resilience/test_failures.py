"""A server fails after some confirmed writes, while another is applied but not yet committed."""

import asyncio
from contextlib import asynccontextmanager
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import text

from stillnote.audit.service import lock_audit_chain
from stillnote.notes.models import NoteState
from tests.notes.note_api import build_line
from tests.responses import get_error
from tests.server_process import run_api_server

CONFIRMED_TEXTS = ["First", "Second", "Third"]
SERVER_CONNECTIONS = """
    FROM pg_stat_activity WHERE datname = current_database() AND application_name = :name
"""


@pytest.fixture
def server(settings):
    with run_api_server(settings) as server:
        yield server


@pytest.fixture
def api(server, connect_api):
    return connect_api(server)


@pytest.fixture
async def note(api, factory):
    note = await factory.create_note(NoteState.TRANSCRIBED, lines=[], risk_assessment=None)
    for line_text in CONFIRMED_TEXTS:
        (await api.append_lines(note, lines=[build_line(line_text)])).raise_for_status()
        note = await factory.reload(note)
    return note


async def query_connections(context, server, select_clause, condition=""):
    async with context.engine.connect() as connection:
        statement = text(f"{select_clause} {SERVER_CONNECTIONS} {condition}")
        return (await connection.execute(statement, {"name": server.application_name})).all()


@asynccontextmanager
async def hold_before_commit(context, factory, server, request):
    """Start `request`, and yield its task once it has written and waits for the audit chain."""
    async with context.session_factory() as database:
        await lock_audit_chain(database, factory.practice.id)
        task = asyncio.create_task(request)
        while not await query_connections(context, server, "SELECT", "AND wait_event = 'advisory'"):
            assert not task.done()
        yield task


async def get_line_texts(api, note):
    return [line["text"] for line in (await api.get_note(note.id))["lines"]]


async def test_killed_server_loses_no_confirmed_write(
    settings, context, factory, server, connect_api, api, note
):
    write = {"requestId": str(uuid4()), "lines": [build_line("Fourth")]}

    async with hold_before_commit(
        context, factory, server, api.append_lines(note, **write)
    ) as task:
        server.process.kill()
        with pytest.raises(httpx.TransportError):
            await task

    with run_api_server(settings) as new_server:
        new_api = connect_api(new_server)
        assert await get_line_texts(new_api, note) == CONFIRMED_TEXTS
        await new_api.append_lines(note, **write)
        assert await get_line_texts(new_api, note) == [*CONFIRMED_TEXTS, "Fourth"]
    assert await factory.find_broken_audit_event() is None


async def test_dropped_connections_lose_no_confirmed_write(context, factory, server, api, note):
    write = {"requestId": str(uuid4()), "lines": [build_line("Fourth")]}

    async with hold_before_commit(
        context, factory, server, api.append_lines(note, **write)
    ) as task:
        await query_connections(context, server, "SELECT pg_terminate_backend(pid)")
        assert get_error(await task) == (503, "database_unavailable")

    assert await get_line_texts(api, note) == CONFIRMED_TEXTS
    await api.append_lines(note, **write)
    assert await get_line_texts(api, note) == [*CONFIRMED_TEXTS, "Fourth"]
    assert await factory.find_broken_audit_event() is None
