"""The two ways into the record. Each needs a fresh biometric signature."""

from uuid import UUID, uuid4

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.appointments.models import Appointment
from stillnote.audit.models import AuditAction
from stillnote.audit.service import AuditEntry, commit_with_audit
from stillnote.auth.biometrics import verify_biometric_signature
from stillnote.auth.caller import Caller
from stillnote.clock import get_current_time
from stillnote.notes import repository, rules, writes
from stillnote.notes.models import ADDENDUM_TEXT, Addendum, NoteState
from stillnote.notes.reading import load_summary, require_readable
from stillnote.notes.schemas import AddendumRequest, ApprovalRequest
from stillnote.notes.summary_schemas import Summary

FIRST_ADDENDUM_VERSION = 2


async def approve_note(
    database: AsyncSession, caller: Caller, note_id: UUID, request: ApprovalRequest
) -> Summary:
    note = await writes.get_own_note_for_update(database, caller, note_id)
    await verify_biometric_signature(database, caller, request)
    # Approval keeps the version, which identifies a retry even if the phone lost its requestId.
    if note.state is NoteState.APPROVED and note.version == request.version:
        return await load_summary(database, caller, note)
    rules.require_writable(note, request.version)

    draft = repository.load_draft(caller.cipher, note)
    if draft is None:
        raise rules.InvalidStateError(f"The note is in state {note.state}; expected drafted.")
    assessment = await repository.load_risk_assessment(database, caller.cipher, note.id)
    if assessment is None:
        raise rules.RiskScreenRequiredError
    rules.require_summary_text(draft.sections)

    appointment = await database.get_one(Appointment, note.appointment_id)
    repository.mark_note_approved(
        caller.cipher, note, appointment, draft, assessment, get_current_time()
    )
    await database.flush()
    summary = await load_summary(database, caller, note)
    entry = AuditEntry(AuditAction.APPROVE, "note", note.id, note.client_id)
    await commit_with_audit(database, caller, entry)
    return summary


async def add_addendum(
    database: AsyncSession, caller: Caller, note_id: UUID, request: AddendumRequest
) -> Summary:
    note = require_readable(await writes.find_note_for_update(database, note_id), caller)
    await verify_biometric_signature(database, caller, request)
    if note.state is not NoteState.APPROVED:
        raise rules.InvalidStateError(f"The note is in state {note.state}; expected approved.")
    if await writes.find_earlier_result(database, note, request):
        return await load_summary(database, caller, note)

    count_query = select(func.count()).where(Addendum.session_note_id == note.id)
    addendum_count = (await database.exec(count_query)).one()
    addendum_id = uuid4()
    database.add(
        Addendum(
            id=addendum_id,
            session_note_id=note.id,
            version=FIRST_ADDENDUM_VERSION + addendum_count,
            author_id=caller.user_id,
            text=caller.cipher.encrypt(ADDENDUM_TEXT, addendum_id, request.text),
        )
    )
    writes.remember_result(database, note, request)
    await database.flush()
    summary = await load_summary(database, caller, note)
    entry = AuditEntry(AuditAction.APPROVE, "addendum", addendum_id, note.client_id)
    await commit_with_audit(database, caller, entry)
    return summary
