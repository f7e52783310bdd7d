from typing import Any

from sqlalchemy import Executable, Row, and_, bindparam, exists, select, union
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.appointments.models import APPOINTMENT_TYPE, Appointment
from stillnote.audit.models import AuditAction
from stillnote.audit.service import AuditEntry, commit_with_audit
from stillnote.auth.caller import Caller
from stillnote.clients.models import Client
from stillnote.clients.profile import decrypt_client_reference
from stillnote.clock import get_current_time
from stillnote.encryption.cipher import PracticeCipher
from stillnote.notes.models import IS_NOTE_NOT_DISCARDED, IS_NOTE_OPEN, RiskScreen, SessionNote
from stillnote.notes.schemas import SessionAppointment
from stillnote.today.schemas import Day, NoteListItem, Today

IS_OWN_APPOINTMENT = col(Appointment.counsellor_id) == bindparam("user_id")
IS_ON_SCHEDULE = and_(
    IS_OWN_APPOINTMENT,
    col(Appointment.starts_at) >= bindparam("starts_at"),
    col(Appointment.starts_at) < bindparam("ends_at"),
)
IS_AWAITING_SUMMARY = and_(col(SessionNote.author_id) == bindparam("user_id"), IS_NOTE_OPEN)

# One row for each appointment that is on the day's schedule, awaits a summary, or both.
TODAY_QUERY: Executable = (
    select(
        col(Appointment.id),
        col(Appointment.client_id),
        col(Appointment.starts_at),
        col(Appointment.ends_at),
        col(Appointment.type),
        col(Appointment.status),
        col(Client.full_name),
        col(Client.pronouns),
        col(SessionNote.id).label("note_id"),
        col(SessionNote.state).label("note_state"),
        col(SessionNote.version).label("note_version"),
        col(RiskScreen.id).is_not(None).label("has_risk_screen"),
        IS_ON_SCHEDULE.label("is_on_schedule"),
        IS_AWAITING_SUMMARY.label("is_awaiting_summary"),
    )
    .join_from(Appointment, Client)
    .outerjoin(
        SessionNote, and_(col(SessionNote.appointment_id) == Appointment.id, IS_NOTE_NOT_DISCARDED)
    )
    .outerjoin(RiskScreen, col(RiskScreen.session_note_id) == SessionNote.id)
    .where(
        col(Appointment.id).in_(
            union(
                select(col(Appointment.id)).where(IS_ON_SCHEDULE).correlate(None),
                select(col(SessionNote.appointment_id)).where(IS_AWAITING_SUMMARY).correlate(None),
            )
        )
    )
    .order_by(col(Appointment.starts_at))
)
HAS_APPOINTMENTS_QUERY = select(exists().where(IS_OWN_APPOINTMENT))


def decrypt_appointment(cipher: PracticeCipher, row: Row[*tuple[Any, ...]]) -> SessionAppointment:
    return SessionAppointment(
        id=row.id,
        client=decrypt_client_reference(cipher, row.client_id, row.full_name, row.pronouns),
        starts_at=row.starts_at,
        ends_at=row.ends_at,
        type=cipher.decrypt(APPOINTMENT_TYPE, row.id, row.type),
        status=row.status,
        note_id=row.note_id,
        note_state=row.note_state,
    )


async def read_today(database: AsyncSession, caller: Caller, day: Day) -> Today:
    connection = await database.connection()
    parameters = {"user_id": caller.user_id, "starts_at": day.starts_at, "ends_at": day.ends_at}
    appointments = []
    notes = []
    for row in await connection.execute(TODAY_QUERY, parameters):
        appointment = decrypt_appointment(caller.cipher, row)
        if row.is_on_schedule:
            appointments.append(appointment)
        if row.is_awaiting_summary:
            notes.append(
                NoteListItem(
                    id=row.note_id,
                    state=row.note_state,
                    version=row.note_version,
                    has_risk_screen=row.has_risk_screen,
                    appointment=appointment,
                )
            )
    has_any_appointments = bool(
        appointments or await connection.scalar(HAS_APPOINTMENTS_QUERY, parameters)
    )
    entry = AuditEntry(AuditAction.VIEW, "schedule", caller.user_id)
    await commit_with_audit(database, caller, entry)
    return Today(
        server_time=get_current_time(),
        has_any_appointments=has_any_appointments,
        appointments=appointments,
        notes=notes,
    )
