"""The risk screen and the summary's sections, written by the counsellor or drafted by the model."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.auth.caller import Caller
from stillnote.clients.consents import has_valid_consent
from stillnote.clients.models import ConsentKind
from stillnote.clients.service import get_client_reference
from stillnote.clock import get_current_time
from stillnote.drafting.service import Drafter
from stillnote.errors import ApiError
from stillnote.notes import repository, rules, writes
from stillnote.notes.content import Draft, RiskAssessment, Sections
from stillnote.notes.models import NoteState, SessionNote
from stillnote.notes.reading import describe_note, read_note
from stillnote.notes.schemas import (
    Note,
    RiskScreenRequest,
    SectionsRequest,
    VersionedRequest,
    WriteResult,
)


async def save_risk_screen(
    database: AsyncSession, caller: Caller, request: RiskScreenRequest
) -> WriteResult:
    note = await writes.get_own_note_for_update(database, caller, request.note_id)
    if earlier_result := await writes.find_earlier_result(database, note, request):
        return earlier_result
    rules.require_writable(note, request.version)
    rules.require_stopped(note)

    lines = await repository.load_lines(database, caller.cipher, note.id)
    quotes = rules.verify_quotes(request.rating, request.quotes, lines)
    assessment = RiskAssessment(answers=request.answers, rating=request.rating, quotes=quotes)
    await repository.store_risk_assessment(database, caller.cipher, note.id, assessment)
    return await writes.commit_edit(database, caller, note, request, "riskScreen")


async def save_sections(
    database: AsyncSession, caller: Caller, note_id: UUID, request: SectionsRequest
) -> WriteResult:
    note = await writes.get_own_note_for_update(database, caller, note_id)
    if earlier_result := await writes.find_earlier_result(database, note, request):
        return earlier_result
    rules.require_writable(note, request.version)
    rules.require_stopped(note)

    manual_draft = Draft(sections=request.sections, generation=None)
    draft = repository.load_draft(caller.cipher, note) or manual_draft
    draft.sections = request.sections
    draft.is_copy_of_model_draft |= request.is_model_drafted
    repository.store_draft(caller.cipher, note, draft)
    note.state = NoteState.DRAFTED
    return await writes.commit_edit(database, caller, note, request)


async def draft_note(
    database: AsyncSession,
    caller: Caller,
    drafter: Drafter,
    note_id: UUID,
    request: VersionedRequest,
) -> Note:
    note = await writes.get_own_note_for_update(database, caller, note_id)
    if await writes.find_earlier_result(database, note, request):
        return await read_note(database, caller, note_id)
    await require_draftable(database, note, request.version)
    assessment = await repository.load_risk_assessment(database, caller.cipher, note_id)
    if assessment is None:
        raise rules.RiskScreenRequiredError
    lines = await repository.load_lines(database, caller.cipher, note_id)
    client = await get_client_reference(database, caller, note.client_id)

    # No lock or connection is held while the model runs, so every check is repeated after it.
    await database.commit()
    generation = await drafter.generate_draft(
        lines=lines, quotes=assessment.quotes, pronouns=client.pronouns
    )
    note = await writes.get_own_note_for_update(database, caller, note_id)
    if await writes.find_earlier_result(database, note, request):
        return await read_note(database, caller, note_id)
    await require_draftable(database, note, request.version)

    earlier_draft = repository.load_draft(caller.cipher, note)
    risk_text = earlier_draft.sections.risk if earlier_draft else ""
    sections = Sections(**dict(generation.sections), risk=risk_text)
    repository.store_draft(caller.cipher, note, Draft(sections=sections, generation=generation))
    note.state = NoteState.DRAFTED
    drafted_note = await describe_note(database, caller, note)
    result = await writes.commit_edit(database, caller, note, request)
    return drafted_note.model_copy(update={"version": result.version})


async def require_draftable(database: AsyncSession, note: SessionNote, version: int) -> None:
    rules.require_writable(note, version)
    rules.require_stopped(note)
    now = get_current_time()
    if not await has_valid_consent(database, note.client_id, ConsentKind.AI_PROCESSING, now):
        raise ApiError(409, "ai_consent_required", "The client has no valid aiProcessing consent.")
