"""What every write to a note has in common."""

from uuid import uuid4

import pytest

from stillnote.audit.models import AuditAction
from stillnote.notes.models import NoteState
from tests.responses import get_error

EDITS = ["append_lines", "save_risk_screen", "save_sections", "draft_note"]


@pytest.fixture
async def note(factory):
    return await factory.create_note(NoteState.DRAFTED)


@pytest.mark.parametrize("write", EDITS)
async def test_edit_increments_the_version(api, note, write):
    response = await getattr(api, write)(note)

    assert response.json()["version"] == note.version + 1


@pytest.mark.parametrize("write", EDITS)
async def test_repeated_request_changes_nothing(api, factory, note, write):
    request_id = str(uuid4())
    first = await getattr(api, write)(note, requestId=request_id)

    second = await getattr(api, write)(note, requestId=request_id)

    assert second.json() == first.json()
    assert len(await factory.list_audit_events(action=AuditAction.EDIT)) == 1


async def test_repeat_returns_its_own_version_after_a_later_edit(api, factory, note):
    request_id = str(uuid4())
    first = await api.save_sections(note, requestId=request_id)
    await api.save_sections(await factory.reload(note))

    repeat = await api.save_sections(note, requestId=request_id)

    assert repeat.json() == first.json()


@pytest.mark.parametrize("write", [*EDITS, "approve_note"])
async def test_stale_version_is_a_conflict(api, note, write):
    await api.save_sections(note)

    assert get_error(await getattr(api, write)(note)) == (409, "version_conflict")


@pytest.mark.parametrize("write", [*EDITS, "discard_note"])
async def test_approved_note_refuses_the_write(api, factory, write):
    note = await factory.create_note(NoteState.APPROVED)

    assert get_error(await getattr(api, write)(note)) == (409, "note_approved")


@pytest.mark.parametrize("write", [*EDITS, "approve_note"])
async def test_discarded_note_refuses_the_write(api, factory, write):
    note = await factory.create_note(NoteState.DISCARDED)

    assert get_error(await getattr(api, write)(note)) == (409, "note_discarded")


@pytest.mark.parametrize(
    "write", ["save_risk_screen", "save_sections", "draft_note", "approve_note"]
)
async def test_recording_has_to_stop_first(api, factory, write):
    note = await factory.create_note(NoteState.RECORDING)

    assert get_error(await getattr(api, write)(note)) == (409, "invalid_state")


@pytest.mark.parametrize("write", [*EDITS, "approve_note", "discard_note", "add_addendum"])
async def test_only_the_author_writes_an_unapproved_note(colleague_api, note, write):
    assert get_error(await getattr(colleague_api, write)(note)) == (404, "not_found")
