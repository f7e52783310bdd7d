"""Starting a note, appending its transcript, and discarding it."""

from uuid import UUID

from sqlalchemy import delete
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.appointments.models import Appointment, AppointmentStatus
from stillnote.audit.models import AuditAction
from stillnote.audit.service import AuditEntry, commit_with_audit
from stillnote.auth.caller import Caller
from stillnote.clients.consents import has_valid_consent
from stillnote.clients.models import ConsentKind
from stillnote.clock import get_current_time
from stillnote.errors import ApiError, InvalidRequestError
from stillnote.notes import rules, writes
from stillnote.notes.content import InputType
from stillnote.notes.models import NoteState, RiskScreen, SessionNote, TranscriptSegment
from stillnote.notes.repository import append_lines, find_appointment_note
from stillnote.notes.schemas import DiscardRequest, TranscriptRequest, WriteResult

APPOINTMENT_STATUS_BY_NOTE_STATE = {
    NoteState.RECORDING: AppointmentStatus.IN_PROGRESS,
    NoteState.TRANSCRIBED: AppointmentStatus.DONE,
}


async def save_transcript(
    database: AsyncSession, caller: Caller, request: TranscriptRequest
) -> WriteResult:
    appointment = await writes.get_appointment_for_update(database, caller, request.appointment_id)
    note = await get_or_create_note(database, caller, appointment, request)
    if earlier_result := await writes.find_earlier_result(database, note, request):
        return earlier_result
    rules.require_writable(note, request.version)
    rules.require_appendable(note, request.first_line_index, request.lines)

    if note.state is NoteState.RECORDING:
        await start_recording(database, note, request)
        note.state = request.state
        writes.set_appointment_status(appointment, APPOINTMENT_STATUS_BY_NOTE_STATE[note.state])
    elif request.state is NoteState.RECORDING:
        raise rules.InvalidStateError("A stopped note cannot return to state recording.")
    append_lines(database, caller.cipher, note, request.lines)
    return await writes.commit_edit(database, caller, note, request)


async def get_or_create_note(
    database: AsyncSession, caller: Caller, appointment: Appointment, request: TranscriptRequest
) -> SessionNote:
    if request.version == 0:
        await writes.insert_note_if_absent(
            database,
            SessionNote(
                id=request.id,
                practice_id=caller.practice_id,
                appointment_id=appointment.id,
                client_id=appointment.client_id,
                author_id=caller.user_id,
                state=NoteState.RECORDING,
                started_at=request.started_at,
            ),
        )
    note = await writes.find_note_for_update(database, request.id)
    if note is None and (other_note := await find_appointment_note(database, appointment.id)):
        details = {"noteId": other_note.id, "state": other_note.state}
        raise ApiError(409, "note_exists", "The appointment already has a note.", details)
    note = writes.require_author(note, caller)
    writes.require_same_appointment(note, appointment)
    return note


async def start_recording(
    database: AsyncSession, note: SessionNote, request: TranscriptRequest
) -> None:
    """Check consent as of the recording's start, which may be hours before an offline upload."""
    if note.recording_started_at:
        return
    if request.recording_started_at is None:
        if any(line.input_type is InputType.SPEECH for line in request.lines):
            raise InvalidRequestError("Lines of inputType speech need recordingStartedAt.")
        return
    started_at = min(request.recording_started_at, get_current_time())
    if not await has_valid_consent(database, note.client_id, ConsentKind.RECORDING, started_at):
        message = "The client had no valid recording consent at recordingStartedAt."
        raise ApiError(409, "recording_consent_required", message)
    note.recording_started_at = started_at


async def discard_note(
    database: AsyncSession, caller: Caller, note_id: UUID, request: DiscardRequest
) -> WriteResult:
    """An unknown `note_id` leaves a discarded row, which refuses any late write."""
    appointment = await writes.get_appointment_for_update(database, caller, request.appointment_id)
    is_new = await writes.insert_note_if_absent(
        database,
        SessionNote(
            id=note_id,
            practice_id=caller.practice_id,
            appointment_id=appointment.id,
            client_id=appointment.client_id,
            author_id=caller.user_id,
            state=NoteState.DISCARDED,
            started_at=get_current_time(),
        ),
    )
    note = await writes.get_own_note_for_update(database, caller, note_id)
    writes.require_same_appointment(note, appointment)
    if not is_new:
        if note.state is NoteState.DISCARDED:
            return WriteResult.model_validate(note)
        rules.require_open(note)
        await erase_note(database, note)
        writes.set_appointment_status(appointment, AppointmentStatus.SCHEDULED)
    entry = AuditEntry(AuditAction.DISCARD, "note", note.id, note.client_id)
    await commit_with_audit(database, caller, entry)
    return WriteResult.model_validate(note)


async def erase_note(database: AsyncSession, note: SessionNote) -> None:
    await database.exec(delete(TranscriptSegment).filter_by(session_note_id=note.id))
    await database.exec(delete(RiskScreen).filter_by(session_note_id=note.id))
    note.state = NoteState.DISCARDED
    note.draft = None
    note.line_count = 0
    note.character_count = 0
