import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from stillnote.appointments.models import AppointmentStatus
from stillnote.clients.models import ConsentKind
from stillnote.clock import get_current_time
from stillnote.notes.content import MAX_TRANSCRIPT_CHARACTERS
from stillnote.notes.models import NoteState
from tests.factories import LINES
from tests.notes.note_api import build_line, dump_json
from tests.responses import get_error

HOUR = timedelta(hours=1)


@pytest.fixture
async def appointment(factory):
    return await factory.create_appointment()


@pytest.fixture
async def client_without_consent(factory):
    return await factory.create_client(consents=[])


@pytest.mark.parametrize(
    ("state", "expected_status"), [("recording", "inProgress"), ("transcribed", "done")]
)
async def test_note_state_sets_the_appointment_status(
    api, factory, appointment, state, expected_status
):
    await api.start_note(appointment, state=state)

    assert (await factory.reload(appointment)).status == expected_status


async def test_lines_are_appended_in_order(api, factory):
    note = await factory.create_note(NoteState.RECORDING)

    response = await api.append_lines(note)

    assert response.json() == {"id": str(note.id), "state": "transcribed", "version": 2}
    assert (await api.get_note(note.id))["lines"] == [*map(dump_json, LINES), build_line()]


async def test_gap_in_the_lines_is_a_conflict(api, factory):
    note = await factory.create_note(NoteState.RECORDING)

    response = await api.append_lines(note, firstLineIndex=note.line_count + 1)

    assert get_error(response) == (409, "version_conflict")


async def test_stopped_note_refuses_speech(api, factory):
    note = await factory.create_note()

    response = await api.append_lines(note, lines=[build_line(input_type="speech")])

    assert get_error(response) == (409, "invalid_state")


async def test_stopped_note_cannot_return_to_recording(api, factory):
    response = await api.append_lines(await factory.create_note(), state="recording")

    assert get_error(response) == (409, "invalid_state")


async def test_typed_line_leaves_a_drafted_note_drafted(api, factory):
    response = await api.append_lines(await factory.create_note(NoteState.DRAFTED))

    assert response.json()["state"] == "drafted"


async def test_transcript_request_cannot_set_approved(api, appointment):
    response = await api.start_note(appointment, state="approved")

    assert get_error(response) == (422, "invalid_request")


async def test_speech_needs_the_start_of_the_recording(api, appointment):
    response = await api.start_note(appointment, recordingStartedAt=None)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("column", "offset", "is_accepted"),
    [
        ("revoked_at", -HOUR, False),
        ("revoked_at", HOUR, True),
        ("expires_at", -HOUR, False),
        ("expires_at", HOUR, True),
        ("granted_at", -HOUR, True),
        ("granted_at", HOUR, False),
    ],
)
async def test_consent_is_checked_as_of_the_start_of_the_recording(
    api, factory, client_without_consent, column, offset, is_accepted
):
    started_at = get_current_time() - 3 * HOUR
    await factory.create_consent(
        client_without_consent, ConsentKind.RECORDING, **{column: started_at + offset}
    )
    appointment = await factory.create_appointment(client_without_consent)

    response = await api.start_note(appointment, recordingStartedAt=started_at.isoformat())

    assert response.is_success == is_accepted


async def test_recording_without_consent_stores_nothing(api, factory, client_without_consent):
    appointment = await factory.create_appointment(client_without_consent)
    note_id = str(uuid4())

    response = await api.start_note(appointment, id=note_id)

    assert get_error(response) == (409, "recording_consent_required")
    assert (await api.get_note(note_id))["code"] == "not_found"


async def test_typed_notes_need_no_recording_consent(api, factory, client_without_consent):
    appointment = await factory.create_appointment(client_without_consent)

    response = await api.start_note(appointment, recordingStartedAt=None, lines=[build_line()])

    assert response.status_code == 200


async def test_second_note_for_an_appointment_names_the_first(api, appointment):
    first_id = (await api.start_note(appointment)).json()["id"]

    response = await api.start_note(appointment)

    assert get_error(response) == (409, "note_exists")
    assert response.json()["details"] == {"noteId": first_id, "state": "recording"}


async def test_concurrent_starts_create_one_note(api, appointment):
    responses = await asyncio.gather(*(api.start_note(appointment) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_note_is_accepted_for_a_cancelled_and_rebooked_time(api, factory):
    cancelled = await factory.create_appointment(status=AppointmentStatus.CANCELLED)
    await factory.create_appointment(starts_at=cancelled.starts_at)

    assert (await api.start_note(cancelled)).status_code == 200


async def test_note_cannot_move_to_another_appointment(api, factory, appointment):
    note = await factory.create_note()

    response = await api.append_lines(note, appointmentId=str(appointment.id))

    assert get_error(response) == (422, "invalid_request")


async def test_transcript_at_the_limit_is_accepted(api, appointment):
    lines = [build_line("é" * MAX_TRANSCRIPT_CHARACTERS)]

    assert (await api.start_note(appointment, lines=lines)).status_code == 200


async def test_limit_counts_the_stored_lines(api, factory):
    note = await factory.create_note()
    text = "a" * (MAX_TRANSCRIPT_CHARACTERS - note.character_count + 1)

    response = await api.append_lines(note, lines=[build_line(text)])

    assert get_error(response) == (422, "transcript_too_long")
