from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.appointments.models import APPOINTMENT_TYPE, Appointment
from stillnote.audit.models import AuditAction
from stillnote.audit.service import AuditEntry, commit_with_audit
from stillnote.auth.caller import Caller
from stillnote.auth.models import SessionKind
from stillnote.clients.service import get_client_reference
from stillnote.errors import NotFoundError
from stillnote.notes import repository
from stillnote.notes.models import NoteState, SessionNote
from stillnote.notes.schemas import Note, SessionAppointment
from stillnote.notes.summaries import list_summaries
from stillnote.notes.summary_schemas import Summary


def require_readable(note: SessionNote | None, caller: Caller) -> SessionNote:
    """The practice reads an approved note; only its author, on a phone, reads any other."""
    if note and note.practice_id == caller.practice_id:
        is_author = note.author_id == caller.user_id and caller.kind is SessionKind.PHONE
        if is_author or note.state is NoteState.APPROVED:
            return note
    raise NotFoundError("note")


async def read_note(database: AsyncSession, caller: Caller, note_id: UUID) -> Note:
    # FOR SHARE keeps the lines and the risk screen at the version that the response names.
    row = await database.get(SessionNote, note_id, with_for_update={"read": True})
    note = require_readable(row, caller)
    response = await describe_note(database, caller, note)
    entry = AuditEntry(AuditAction.VIEW, "note", note.id, note.client_id)
    await commit_with_audit(database, caller, entry)
    return response


async def describe_note(database: AsyncSession, caller: Caller, note: SessionNote) -> Note:
    response = Note(
        id=note.id,
        state=note.state,
        version=note.version,
        appointment=await load_appointment(database, caller, note.appointment_id),
        started_at=note.started_at,
        recording_started_at=note.recording_started_at,
        lines=[],
        risk_screen=await repository.load_risk_assessment(database, caller.cipher, note.id),
        sections=None,
        generation=None,
        summary=None,
    )
    if note.state is NoteState.APPROVED:
        response.summary = await load_summary(database, caller, note)
        response.sections = response.summary.sections
        return response

    response.lines = await repository.load_lines(database, caller.cipher, note.id)
    if draft := repository.load_draft(caller.cipher, note):
        response.sections = draft.sections
        response.generation = draft.generation
    return response


async def load_summary(database: AsyncSession, caller: Caller, note: SessionNote) -> Summary:
    client = await get_client_reference(database, caller, note.client_id)
    [summary] = await list_summaries(
        database, caller.cipher, client, col(SessionNote.id) == note.id
    )
    return summary


async def load_appointment(
    database: AsyncSession, caller: Caller, appointment_id: UUID
) -> SessionAppointment:
    appointment = await database.get_one(Appointment, appointment_id)
    note = await repository.find_appointment_note(database, appointment_id)
    return SessionAppointment(
        id=appointment.id,
        client=await get_client_reference(database, caller, appointment.client_id),
        starts_at=appointment.starts_at,
        ends_at=appointment.ends_at,
        type=caller.cipher.decrypt(APPOINTMENT_TYPE, appointment.id, appointment.type),
        status=appointment.status,
        note_id=note.id if note else None,
        note_state=note.state if note else None,
    )
