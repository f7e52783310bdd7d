import asyncio
import random
from collections import Counter

import pytest

from stillnote.notes.models import NoteState
from tests.factories import SECTIONS
from tests.notes.note_api import dump_json

WRITE_COUNT = 50


@pytest.fixture
async def apis(servers, connect_api):
    apis = [connect_api(server) for server in servers]
    # Both processes are up before the race starts.
    await asyncio.gather(*(api.http_client.get("/practice") for api in apis))
    return apis


@pytest.mark.parametrize("seed", range(4))
async def test_concurrent_approvals_edits_and_discards_leave_one_outcome(apis, factory, seed):
    note = await factory.create_note(NoteState.DRAFTED)
    writes = random.Random(seed).choices(
        ["approve_note", "save_sections", "discard_note"], k=WRITE_COUNT
    )

    responses = await asyncio.gather(
        *(getattr(apis[index % 2], write)(note) for index, write in enumerate(writes))
    )

    assert {response.status_code for response in responses} == {200, 409}
    accepted = Counter(w for w, r in zip(writes, responses, strict=True) if r.is_success)
    outcome = (await factory.reload(note)).state, sorted(accepted)
    actions = [event.action for event in await factory.list_audit_events()]
    assert (outcome, actions) in [
        (("approved", ["approve_note"]), ["approve"]),
        (("discarded", ["discard_note"]), ["discard"]),
        (("discarded", ["discard_note", "save_sections"]), ["edit", "discard"]),
    ]
    assert await factory.find_broken_audit_event() is None


async def test_one_of_many_concurrent_edits_is_saved(apis, factory):
    note = await factory.create_note(NoteState.DRAFTED)
    edits = [dump_json(SECTIONS) | {"plan": f"Plan {index}"} for index in range(WRITE_COUNT)]

    responses = await asyncio.gather(
        *(apis[index % 2].save_sections(note, sections=edit) for index, edit in enumerate(edits))
    )

    accepted = [
        edit for edit, response in zip(edits, responses, strict=True) if response.is_success
    ]
    assert accepted == [(await apis[0].get_note(note.id))["sections"]]


async def test_concurrent_reads_on_two_servers_extend_one_chain(apis, factory):
    path = f"/clients/{(await factory.create_client()).id}"

    await asyncio.gather(*(apis[index % 2].http_client.get(path) for index in range(WRITE_COUNT)))

    assert len(await factory.list_audit_events()) == WRITE_COUNT
    assert await factory.find_broken_audit_event() is None
