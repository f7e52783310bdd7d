from types import SimpleNamespace
from uuid import uuid4

import pytest

from stillnote.audit.models import AuditAction
from stillnote.notes.models import OPEN_NOTE_STATES, NoteState
from tests.responses import get_error


@pytest.mark.parametrize("state", OPEN_NOTE_STATES)
async def test_discard_erases_the_content(api, factory, state):
    note = await factory.create_note(state)

    await api.discard_note(note)

    expected = {"state": "discarded", "lines": [], "riskScreen": None, "sections": None}
    assert expected.items() <= (await api.get_note(note.id)).items()


async def test_repeated_discard_is_audited_once(api, factory):
    note = await factory.create_note()
    await api.discard_note(note)

    assert (await api.discard_note(note)).status_code == 200
    assert [event.action for event in await factory.list_audit_events()] == [AuditAction.DISCARD]


async def test_discard_returns_the_appointment_to_scheduled(api, factory):
    note = await factory.create_note()

    await api.discard_note(note)

    appointment = (await api.get_note(note.id))["appointment"]
    assert (appointment["status"], appointment["noteId"]) == ("scheduled", None)


async def test_appointment_can_be_started_again(api, factory):
    appointment = await factory.create_appointment()
    await api.discard_note(await factory.create_note(appointment=appointment))

    assert (await api.start_note(appointment)).status_code == 200


async def test_write_that_arrives_after_its_discard_is_refused(api, factory):
    appointment = await factory.create_appointment()
    unsent_note = SimpleNamespace(id=uuid4(), appointment_id=appointment.id)
    await api.discard_note(unsent_note)

    response = await api.start_note(appointment, id=str(unsent_note.id))

    assert get_error(response) == (409, "note_discarded")


async def test_discarding_a_second_phones_note_leaves_the_first(api, factory):
    note = await factory.create_note(NoteState.DRAFTED)
    note_before = await api.get_note(note.id)

    await api.discard_note(SimpleNamespace(id=uuid4(), appointment_id=note.appointment_id))

    assert await api.get_note(note.id) == note_before
