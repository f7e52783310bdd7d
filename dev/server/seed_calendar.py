"""Books the fictional calendar around the current time."""

from datetime import UTC, datetime, timedelta
from itertools import cycle

from sqlmodel import select

from dev.server.seed_content import (
    CLIENTS,
    LATER_CLIENT_NAMES,
    NEXT_CLIENT_NAME,
    TRANSCRIBED_CLIENT_NAME,
)
from dev.server.seed_writer import SESSION_DURATION, SeedWriter
from stillnote.appointments.models import Appointment, AppointmentStatus
from stillnote.auth.models import User
from stillnote.clients.models import ClientStatus

HALF_HOUR = timedelta(minutes=30)
DAY = timedelta(days=1)
SATURDAY = 5


def get_time_of_day(now: datetime, day_offset: int, hour: float) -> datetime:
    midnight = now.replace(hour=0, minute=0, second=0, microsecond=0)
    return midnight + timedelta(days=day_offset, hours=hour)


def get_next_start(now: datetime) -> datetime:
    """Return the next half hour, or the current one if the next is tomorrow."""
    current_start = now.replace(minute=now.minute // 30 * 30, second=0, microsecond=0)
    next_start = current_start.astimezone(UTC) + HALF_HOUR
    is_today = next_start.astimezone(now.tzinfo).date() == now.date()
    return next_start if is_today else current_start.astimezone(UTC)


def list_start_times(now: datetime) -> list[datetime]:
    """Return today's hourly start times: the coming ones in order, then the past, latest first."""
    next_start = get_next_start(now)
    starts = (next_start + timedelta(hours=hours) for hours in (*range(24), *range(-1, -25, -1)))
    return [start for start in starts if start.astimezone(now.tzinfo).date() == now.date()]


async def book_today(writer: SeedWriter, counsellor: User) -> None:
    """Give each of today's clients an unstarted appointment, in a free hour, unless they have one.

    Late in the day the hours run out, and the remaining clients are booked earlier in the day.
    """
    now = writer.now
    query = select(Appointment).where(
        Appointment.counsellor_id == counsellor.id,
        Appointment.status != AppointmentStatus.CANCELLED,
        Appointment.ends_at > get_time_of_day(now, 0, 0),
        Appointment.starts_at < get_time_of_day(now, 1, 1),
    )
    appointments = (await writer.database.exec(query)).all()
    free_starts = [
        start
        for start in list_start_times(now)
        if not any(
            other.starts_at < start + SESSION_DURATION and start < other.ends_at
            for other in appointments
        )
    ]
    unstarted = [other for other in appointments if other.status is AppointmentStatus.SCHEDULED]
    booked_client_ids = {appointment.client_id for appointment in unstarted}
    if all(appointment.ends_at <= now for appointment in unstarted):
        booked_client_ids.discard(writer.client_ids.get(NEXT_CLIENT_NAME))

    names = [
        name
        for name in (NEXT_CLIENT_NAME, *LATER_CLIENT_NAMES)
        if name in writer.client_ids and writer.client_ids[name] not in booked_client_ids
    ]
    for name, start in zip(names, free_starts, strict=False):
        writer.add_appointment(counsellor, name, start)


def book_surrounding_weeks(writer: SeedWriter, counsellor: User, colleague: User) -> None:
    """Fill the weekdays of the past week and the next two, except the counsellor's today."""
    names = [
        name
        for name, client in CLIENTS.items()
        if client.status is ClientStatus.ACTIVE and name != TRANSCRIBED_CLIENT_NAME
    ]
    colleague_names = cycle(names[26:])
    past_names, future_names = cycle(names[9:26]), cycle(reversed(names[:26]))

    for day_offset in range(-6, 15):
        if (writer.now + day_offset * DAY).weekday() >= SATURDAY:
            continue
        is_past = day_offset < 0
        status = AppointmentStatus.DONE if is_past else AppointmentStatus.SCHEDULED
        for hour in (9.5, 11, 14):
            starts_at = get_time_of_day(writer.now, day_offset, hour)
            writer.add_appointment(colleague, next(colleague_names), starts_at, status)
        for hour in (9, 10.5, 13, 15) if day_offset else ():
            starts_at = get_time_of_day(writer.now, day_offset, hour)
            name = next(past_names if is_past else future_names)
            writer.add_appointment(counsellor, name, starts_at, status)
