from datetime import UTC, datetime, timedelta

import pytest

from stillnote.notes.models import OPEN_NOTE_STATES, NoteState
from tests.responses import get_error

DAY_START = datetime(2026, 3, 2, 13, tzinfo=UTC)
HOUR = timedelta(hours=1)
DAY = {"startsAt": DAY_START.isoformat(), "endsAt": (DAY_START + 24 * HOUR).isoformat()}


async def get_today(phone):
    return (await phone.get("/today", params=DAY)).json()


async def test_appointment_is_listed_with_its_client(phone, factory):
    appointment = await factory.create_appointment(starts_at=DAY_START)

    assert (await get_today(phone))["appointments"] == [
        {
            "id": str(appointment.id),
            "client": {
                "id": str(appointment.client_id),
                "fullName": "Marguerite Okafor",
                "pronouns": "she/her",
            },
            "startsAt": "2026-03-02T13:00:00Z",
            "endsAt": "2026-03-02T13:50:00Z",
            "type": "Grief counselling",
            "status": "scheduled",
            "noteId": None,
            "noteState": None,
        }
    ]


async def test_schedule_holds_the_days_appointments_by_time(phone, factory):
    for hour in (23, -1, 24, 0):
        await factory.create_appointment(starts_at=DAY_START + hour * HOUR, type=f"Hour {hour}")

    appointments = (await get_today(phone))["appointments"]

    assert [appointment["type"] for appointment in appointments] == ["Hour 0", "Hour 23"]


async def test_colleagues_work_is_not_listed(phone, factory):
    colleague = await factory.create_user()
    appointment = await factory.create_appointment(counsellor=colleague, starts_at=DAY_START)
    await factory.create_note(appointment=appointment)

    today = await get_today(phone)

    assert (today["appointments"], today["notes"], today["hasAnyAppointments"]) == ([], [], False)


async def test_empty_day_is_told_apart_from_an_empty_calendar(phone, factory):
    await factory.create_appointment()

    today = await get_today(phone)

    assert (today["appointments"], today["hasAnyAppointments"]) == ([], True)


async def test_open_notes_of_any_date_await_a_summary(phone, factory):
    for state in NoteState:
        await factory.create_note(state)

    notes = (await get_today(phone))["notes"]

    assert [note["state"] for note in notes] == list(OPEN_NOTE_STATES)


async def test_note_says_whether_it_has_a_risk_screen(phone, factory):
    await factory.create_note(risk_assessment=None)
    await factory.create_note()

    notes = (await get_today(phone))["notes"]

    assert [note["hasRiskScreen"] for note in notes] == [False, True]


async def test_appointment_names_its_note_that_is_not_discarded(phone, factory):
    appointment = await factory.create_appointment(starts_at=DAY_START)
    await factory.create_note(NoteState.DISCARDED, appointment=appointment)
    note = await factory.create_note(NoteState.APPROVED, appointment=appointment)

    [listed] = (await get_today(phone))["appointments"]

    assert (listed["noteId"], listed["noteState"]) == (str(note.id), "approved")


async def test_reading_the_schedule_is_audited(phone, factory):
    await get_today(phone)

    [event] = await factory.list_audit_events()
    assert (event.action, event.entity, event.user_id) == ("view", "schedule", factory.user.id)


@pytest.mark.parametrize("hour_count", [0, 49])
async def test_implausible_day_is_refused(phone, hour_count):
    ends_at = (DAY_START + hour_count * HOUR).isoformat()

    response = await phone.get("/today", params=DAY | {"endsAt": ends_at})

    assert get_error(response) == (422, "invalid_request")
