"""The steps that every write to a note shares. Locks go appointment, note, audit chain."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.appointments.models import Appointment, AppointmentStatus
from stillnote.audit.models import AuditAction
from stillnote.audit.service import AuditEntry, commit_with_audit
from stillnote.auth.caller import Caller
from stillnote.errors import InvalidRequestError, NotFoundError
from stillnote.notes.models import NoteRequest, SessionNote
from stillnote.notes.schemas import WriteRequest, WriteResult

# FOR NO KEY UPDATE, which does not block the foreign key checks of other transactions.
ROW_LOCK = {"key_share": True}


async def find_note_for_update(database: AsyncSession, note_id: UUID) -> SessionNote | None:
    return await database.get(
        SessionNote, note_id, with_for_update=ROW_LOCK, populate_existing=True
    )


def require_author(note: SessionNote | None, caller: Caller) -> SessionNote:
    if note is None or note.author_id != caller.user_id:
        raise NotFoundError("note")
    return note


async def get_own_note_for_update(
    database: AsyncSession, caller: Caller, note_id: UUID
) -> SessionNote:
    return require_author(await find_note_for_update(database, note_id), caller)


async def get_appointment_for_update(
    database: AsyncSession, caller: Caller, appointment_id: UUID
) -> Appointment:
    appointment = await database.get(Appointment, appointment_id, with_for_update=ROW_LOCK)
    if appointment is None or appointment.practice_id != caller.practice_id:
        raise NotFoundError("appointment")
    return appointment


def require_same_appointment(note: SessionNote, appointment: Appointment) -> None:
    if note.appointment_id != appointment.id:
        raise InvalidRequestError("appointmentId is not the note's appointment.")


def set_appointment_status(appointment: Appointment, status: AppointmentStatus) -> None:
    # A cancelled appointment stays cancelled: its time may have been booked again.
    if appointment.status is not AppointmentStatus.CANCELLED:
        appointment.status = status


async def insert_note_if_absent(database: AsyncSession, note: SessionNote) -> bool:
    """Return False if the id exists, or if the appointment has a note that conflicts."""
    result = await database.exec(
        insert(SessionNote)
        .values(note.model_dump())
        .on_conflict_do_nothing()
        .returning(col(SessionNote.id))
    )
    return result.first() is not None


async def find_earlier_result(
    database: AsyncSession, note: SessionNote, request: WriteRequest
) -> WriteResult | None:
    earlier = await database.get(NoteRequest, (note.id, request.request_id))
    if earlier is None:
        return None
    return WriteResult(id=note.id, state=earlier.state, version=earlier.version)


def remember_result(database: AsyncSession, note: SessionNote, request: WriteRequest) -> None:
    database.add(
        NoteRequest(
            session_note_id=note.id,
            request_id=request.request_id,
            state=note.state,
            version=note.version,
        )
    )


async def commit_edit(
    database: AsyncSession,
    caller: Caller,
    note: SessionNote,
    request: WriteRequest,
    entity: str = "note",
) -> WriteResult:
    note.version += 1
    remember_result(database, note, request)
    entry = AuditEntry(AuditAction.EDIT, entity, note.id, note.client_id)
    await commit_with_audit(database, caller, entry)
    return WriteResult.model_validate(note)
