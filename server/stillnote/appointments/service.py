from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import text
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.accounts.members import get_member
from stillnote.appointments.clashes import lock_calendar, require_no_clashes
from stillnote.appointments.models import (
    APPOINTMENT_TYPE,
    DOUBLE_BOOKING_CONSTRAINT,
    Appointment,
    AppointmentStatus,
)
from stillnote.appointments.schemas import (
    MAX_DURATION,
    CalendarAppointment,
    CalendarRange,
    ChangedAppointments,
    CreateAppointmentRequest,
    SeriesScope,
    UpdateAppointmentRequest,
)
from stillnote.appointments.series import list_series_starts, move_series_starts
from stillnote.audit.models import AuditAction
from stillnote.audit.service import AuditEntry, commit_with_audit
from stillnote.auth.caller import Caller
from stillnote.clients.models import Client, ClientStatus
from stillnote.clients.profile import decrypt_client_reference
from stillnote.clients.service import get_client
from stillnote.errors import ApiError, NotFoundError
from stillnote.practices.local_time import load_time_zone

DEFER_CONSTRAINT = text(f"SET CONSTRAINTS {DOUBLE_BOOKING_CONSTRAINT} DEFERRED")
CHECK_CONSTRAINT = text(f"SET CONSTRAINTS {DOUBLE_BOOKING_CONSTRAINT} IMMEDIATE")


async def list_appointments(
    database: AsyncSession, caller: Caller, calendar_range: CalendarRange
) -> list[CalendarAppointment]:
    await get_member(database, caller, calendar_range.counsellor_id)
    rows = await database.exec(
        select(Appointment, col(Client.full_name), col(Client.pronouns))
        .join_from(Appointment, Client)
        .where(
            Appointment.counsellor_id == calendar_range.counsellor_id,
            Appointment.starts_at < calendar_range.ends_at,
            Appointment.ends_at > calendar_range.starts_at,
            # Implied by the previous condition, but lets the index skip earlier appointments.
            Appointment.starts_at > calendar_range.starts_at - MAX_DURATION,
        )
        .order_by(col(Appointment.starts_at))
    )
    return [
        CalendarAppointment(
            id=appointment.id,
            client=decrypt_client_reference(
                caller.cipher, appointment.client_id, full_name, pronouns
            ),
            counsellor_id=appointment.counsellor_id,
            series_id=appointment.series_id,
            starts_at=appointment.starts_at,
            ends_at=appointment.ends_at,
            type=caller.cipher.decrypt(APPOINTMENT_TYPE, appointment.id, appointment.type),
            status=appointment.status,
        )
        for appointment, full_name, pronouns in rows
    ]


async def create_appointments(
    database: AsyncSession, caller: Caller, request: CreateAppointmentRequest
) -> ChangedAppointments:
    """Book one appointment or a whole series. One clash refuses the whole series."""
    await lock_calendar(database, caller.practice_id)
    await require_active_client(database, caller, request.client_id)
    await require_active_counsellor(database, caller, request.counsellor_id)

    starts = [request.starts_at]
    if recurrence := request.recurrence:
        starts = list_series_starts(
            request.starts_at,
            recurrence.interval_weeks,
            recurrence.occurrence_count,
            await load_time_zone(database, caller.practice_id),
        )
    periods = [(start, start + (request.ends_at - request.starts_at)) for start in starts]
    await require_no_clashes(
        database,
        caller,
        counsellor_id=request.counsellor_id,
        client_id=request.client_id,
        periods=periods,
    )

    series_id = uuid4() if recurrence else None
    appointments = []
    for starts_at, ends_at in periods:
        appointment_id = uuid4()
        appointments.append(
            Appointment(
                id=appointment_id,
                practice_id=caller.practice_id,
                client_id=request.client_id,
                counsellor_id=request.counsellor_id,
                series_id=series_id,
                starts_at=starts_at,
                ends_at=ends_at,
                type=caller.cipher.encrypt(APPOINTMENT_TYPE, appointment_id, request.type),
            )
        )
    database.add_all(appointments)
    return await commit_appointments(database, caller, appointments)


async def update_appointments(
    database: AsyncSession, caller: Caller, appointment_id: UUID, request: UpdateAppointmentRequest
) -> ChangedAppointments:
    appointments = await lock_appointments(database, caller, appointment_id, request.scope)
    await require_active_counsellor(database, caller, request.counsellor_id)

    starts = move_series_starts(
        [appointment.starts_at for appointment in appointments],
        request.starts_at,
        await load_time_zone(database, caller.practice_id),
    )
    if len(set(starts)) < len(starts):
        message = "Two appointments of the series are on one day and cannot share one time."
        raise ApiError(409, "series_overlap", message)
    periods = [(start, start + (request.ends_at - request.starts_at)) for start in starts]
    await require_no_clashes(
        database,
        caller,
        counsellor_id=request.counsellor_id,
        client_id=appointments[0].client_id,
        periods=periods,
        ignored_ids=[appointment.id for appointment in appointments],
    )

    # While a series moves, one appointment may overlap the old time of the next.
    connection = await database.connection()
    await connection.execute(DEFER_CONSTRAINT)
    for appointment, (starts_at, ends_at) in zip(appointments, periods, strict=True):
        appointment.counsellor_id = request.counsellor_id
        appointment.starts_at = starts_at
        appointment.ends_at = ends_at
        appointment.type = caller.cipher.encrypt(APPOINTMENT_TYPE, appointment.id, request.type)
    await database.flush()
    await connection.execute(CHECK_CONSTRAINT)
    return await commit_appointments(database, caller, appointments)


async def cancel_appointments(
    database: AsyncSession, caller: Caller, appointment_id: UUID, scope: SeriesScope
) -> ChangedAppointments:
    appointments = await lock_appointments(database, caller, appointment_id, scope)
    for appointment in appointments:
        appointment.status = AppointmentStatus.CANCELLED
    return await commit_appointments(database, caller, appointments)


async def lock_appointments(
    database: AsyncSession, caller: Caller, appointment_id: UUID, scope: SeriesScope
) -> list[Appointment]:
    """Return the appointment and, if `scope` asks, the later scheduled ones of its series."""
    await lock_calendar(database, caller.practice_id)
    appointment = await database.get(Appointment, appointment_id, with_for_update=True)
    if appointment is None or appointment.practice_id != caller.practice_id:
        raise NotFoundError("appointment")
    if appointment.status is not AppointmentStatus.SCHEDULED:
        message = f"Only a scheduled appointment can change; this one is {appointment.status}."
        raise ApiError(409, "invalid_state", message)
    if scope is SeriesScope.SINGLE or appointment.series_id is None:
        return [appointment]
    following = await database.exec(
        select(Appointment)
        .where(
            Appointment.series_id == appointment.series_id,
            Appointment.starts_at > appointment.starts_at,
            Appointment.status == AppointmentStatus.SCHEDULED,
        )
        .order_by(col(Appointment.starts_at))
        .with_for_update()
    )
    return [appointment, *following]


async def commit_appointments(
    database: AsyncSession, caller: Caller, appointments: Sequence[Appointment]
) -> ChangedAppointments:
    entries = [
        AuditEntry(AuditAction.EDIT, "appointment", appointment.id, appointment.client_id)
        for appointment in appointments
    ]
    await commit_with_audit(database, caller, *entries)
    return ChangedAppointments(ids=[appointment.id for appointment in appointments])


async def require_active_counsellor(
    database: AsyncSession, caller: Caller, counsellor_id: UUID
) -> None:
    counsellor = await get_member(database, caller, counsellor_id)
    if not counsellor.is_active:
        raise ApiError(409, "counsellor_inactive", "The counsellor is deactivated.")


async def require_active_client(database: AsyncSession, caller: Caller, client_id: UUID) -> None:
    client = await get_client(database, caller, client_id)
    if client.status is ClientStatus.CLOSED:
        raise ApiError(409, "client_closed", "The client's file is closed.")
