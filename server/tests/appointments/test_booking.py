import asyncio
from datetime import timedelta

import pytest

from stillnote.appointments.models import AppointmentStatus
from stillnote.clients.models import ClientStatus
from tests.appointments.calendar_api import TUESDAY
from tests.responses import get_error

HOUR = timedelta(hours=1)


@pytest.fixture
async def appointment(factory):
    client = await factory.create_client(full_name="Tom Nguyen")
    return await factory.create_appointment(client, starts_at=TUESDAY)


async def test_booked_appointment_is_listed(calendar):
    await calendar.book()

    [listed] = (await calendar.request_range()).json()
    assert listed["client"]["fullName"] == "Marguerite Okafor"
    assert (listed["startsAt"], listed["endsAt"]) == (
        "2040-03-19T23:00:00Z",
        "2040-03-19T23:50:00Z",
    )
    assert (listed["type"], listed["status"], listed["seriesId"]) == (
        "Grief counselling",
        "scheduled",
        None,
    )


async def test_list_holds_one_counsellor(calendar, factory, appointment):
    assert await calendar.list_values("id", counsellor=await factory.create_user()) == []


@pytest.mark.parametrize(("offset_minutes", "expected_count"), [(49, 1), (50, 0), (-24 * 60, 0)])
async def test_list_holds_appointments_that_overlap_the_range(
    calendar, appointment, offset_minutes, expected_count
):
    starts_at = TUESDAY + timedelta(minutes=offset_minutes)

    assert len(await calendar.list_values("id", starts_at=starts_at, days=1)) == expected_count


@pytest.mark.parametrize("days", [0, 63])
async def test_empty_or_long_range_is_refused(calendar, days):
    assert get_error(await calendar.request_range(days=days)) == (422, "invalid_request")


@pytest.mark.parametrize("details", [{"minutes": 4}, {"minutes": 481}, {"type": " "}])
async def test_invalid_details_are_refused(calendar, details):
    assert get_error(await calendar.book(**details)) == (422, "invalid_request")


async def test_closed_client_cannot_be_booked(calendar, factory):
    client = await factory.create_client(status=ClientStatus.CLOSED)

    assert get_error(await calendar.book(client=client)) == (409, "client_closed")


async def test_deactivated_counsellor_cannot_be_booked(calendar, factory):
    counsellor = await factory.create_user(is_active=False)

    assert get_error(await calendar.book(counsellor=counsellor)) == (409, "counsellor_inactive")


async def test_rows_of_another_practice_are_not_found(calendar, other_factory):
    foreign_appointment = await other_factory.create_appointment()

    responses = [
        await calendar.request_range(counsellor=other_factory.user),
        await calendar.book(counsellor=other_factory.user),
        await calendar.book(client=await other_factory.create_client()),
        await calendar.update(foreign_appointment.id),
        await calendar.cancel(foreign_appointment.id),
    ]

    assert {get_error(response) for response in responses} == {(404, "not_found")}


async def test_double_booking_names_the_clash(calendar, appointment):
    response = await calendar.book(starts_at=TUESDAY + timedelta(minutes=49))

    [clash] = response.json()["details"]["clashes"]
    assert get_error(response) == (409, "double_booking")
    assert (clash["clientName"], clash["counsellorName"], clash["startsAt"]) == (
        "Tom Nguyen",
        "Hannah Reid",
        "2040-03-19T23:00:00Z",
    )


async def test_client_cannot_see_two_counsellors_at_once(calendar, factory):
    await calendar.book()

    response = await calendar.book(counsellor=await factory.create_user())

    assert get_error(response) == (409, "double_booking")


async def test_adjacent_appointments_do_not_clash(calendar, appointment):
    assert (await calendar.book(starts_at=appointment.ends_at)).status_code == 201


async def test_concurrent_bookings_of_one_time_leave_one(calendar):
    responses = await asyncio.gather(*(calendar.book() for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


async def test_appointment_moves_over_its_own_time(calendar, appointment):
    await calendar.update(appointment.id, starts_at=TUESDAY + timedelta(minutes=30), minutes=90)

    assert await calendar.list_local_starts() == ["03-20 10:30"]
    assert await calendar.list_values("endsAt") == ["2040-03-20T01:00:00Z"]


async def test_appointment_moves_to_another_counsellor(calendar, factory, appointment):
    colleague = await factory.create_user()

    await calendar.update(appointment.id, counsellor=colleague)

    assert await calendar.list_values("id", counsellor=colleague) == [str(appointment.id)]


async def test_move_onto_another_appointment_changes_nothing(calendar, appointment):
    await calendar.book(starts_at=TUESDAY + HOUR)

    response = await calendar.update(appointment.id, starts_at=TUESDAY + HOUR)

    assert get_error(response) == (409, "double_booking")
    assert await calendar.list_local_starts() == ["03-20 10:00", "03-20 11:00"]


async def test_cancellation_frees_the_time(calendar, appointment):
    await calendar.cancel(appointment.id)

    await calendar.book()

    assert sorted(await calendar.list_values("status")) == ["cancelled", "scheduled"]


@pytest.mark.parametrize(
    "status", [AppointmentStatus.IN_PROGRESS, AppointmentStatus.DONE, AppointmentStatus.CANCELLED]
)
async def test_only_a_scheduled_appointment_changes(calendar, factory, status):
    appointment = await factory.create_appointment(status=status)

    assert get_error(await calendar.update(appointment.id)) == (409, "invalid_state")
    assert get_error(await calendar.cancel(appointment.id)) == (409, "invalid_state")


async def test_each_change_is_audited_with_its_client(calendar, factory):
    [appointment_id] = (await calendar.book()).json()["ids"]
    await calendar.update(appointment_id, minutes=60)
    await calendar.cancel(appointment_id)

    events = await factory.list_audit_events(entity="appointment", client_id=calendar.client.id)
    assert [str(event.entity_id) for event in events] == [appointment_id] * 3
