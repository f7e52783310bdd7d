from uuid import UUID

from fastapi import APIRouter

from stillnote.dependencies import AnyCaller, ConfiguredDrafter, Database, PhoneCaller
from stillnote.notes import approval, capture, editing, reading
from stillnote.notes.schemas import (
    AddendumRequest,
    ApprovalRequest,
    DiscardRequest,
    Note,
    RiskScreenRequest,
    SectionsRequest,
    TranscriptRequest,
    VersionedRequest,
    WriteResult,
)
from stillnote.notes.summary_schemas import Summary

router = APIRouter(tags=["notes"])


@router.get("/notes/{note_id}")
async def get_note(note_id: UUID, database: Database, caller: AnyCaller) -> Note:
    return await reading.read_note(database, caller, note_id)


@router.post("/notes")
async def save_transcript(
    body: TranscriptRequest, database: Database, caller: PhoneCaller
) -> WriteResult:
    """Create a note with `version` 0, or append lines. A transcript holds 500,000 characters."""
    return await capture.save_transcript(database, caller, body)


@router.post("/risk")
async def save_risk_screen(
    body: RiskScreenRequest, database: Database, caller: PhoneCaller
) -> WriteResult:
    return await editing.save_risk_screen(database, caller, body)


@router.put("/notes/{note_id}/sections")
async def save_sections(
    note_id: UUID, body: SectionsRequest, database: Database, caller: PhoneCaller
) -> WriteResult:
    """Save edits or a manual summary. A section holds 20,000 characters."""
    return await editing.save_sections(database, caller, note_id, body)


@router.post("/notes/{note_id}/draft")
async def draft_note(
    note_id: UUID,
    body: VersionedRequest,
    database: Database,
    caller: PhoneCaller,
    drafter: ConfiguredDrafter,
) -> Note:
    """Replace the four sections that the model drafts, and keep `risk`."""
    return await editing.draft_note(database, caller, drafter, note_id, body)


@router.post("/notes/{note_id}/approve")
async def approve_note(
    note_id: UUID, body: ApprovalRequest, database: Database, caller: PhoneCaller
) -> Summary:
    return await approval.approve_note(database, caller, note_id, body)


@router.post("/notes/{note_id}/addenda")
async def add_addendum(
    note_id: UUID, body: AddendumRequest, database: Database, caller: PhoneCaller
) -> Summary:
    return await approval.add_addendum(database, caller, note_id, body)


@router.post("/notes/{note_id}/discard")
async def discard_note(
    note_id: UUID, body: DiscardRequest, database: Database, caller: PhoneCaller
) -> WriteResult:
    return await capture.discard_note(database, caller, note_id, body)
