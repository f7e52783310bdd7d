"""Reads and writes a note's encrypted content. The rules are in the services."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.appointments.models import APPOINTMENT_TYPE, Appointment
from stillnote.encryption.cipher import PracticeCipher
from stillnote.encryption.fields import Ciphertext
from stillnote.notes.content import ApprovedText, Draft, Line, RiskAssessment
from stillnote.notes.models import (
    IS_NOTE_NOT_DISCARDED,
    NOTE_APPROVED_TEXT,
    NOTE_DRAFT,
    RISK_SCREEN_ASSESSMENT,
    SEGMENT_LINES,
    NoteState,
    RiskScreen,
    SessionNote,
    TranscriptSegment,
)


async def find_appointment_note(database: AsyncSession, appointment_id: UUID) -> SessionNote | None:
    query = select(SessionNote).filter_by(appointment_id=appointment_id)
    return (await database.exec(query.where(IS_NOTE_NOT_DISCARDED))).first()


async def load_lines(database: AsyncSession, cipher: PracticeCipher, note_id: UUID) -> list[Line]:
    segments = await database.exec(
        select(TranscriptSegment.id, TranscriptSegment.lines)
        .where(TranscriptSegment.session_note_id == note_id)
        .order_by(col(TranscriptSegment.first_line_index))
    )
    return [
        line
        for segment_id, ciphertext in segments
        for line in cipher.decrypt(SEGMENT_LINES, segment_id, Ciphertext(ciphertext))
    ]


def append_lines(
    database: AsyncSession, cipher: PracticeCipher, note: SessionNote, lines: Sequence[Line]
) -> None:
    if not lines:
        return
    segment_id = uuid4()
    database.add(
        TranscriptSegment(
            id=segment_id,
            session_note_id=note.id,
            first_line_index=note.line_count,
            lines=cipher.encrypt(SEGMENT_LINES, segment_id, list(lines)),
        )
    )
    note.line_count += len(lines)
    note.character_count += sum(len(line.text) for line in lines)


async def find_risk_screen(database: AsyncSession, note_id: UUID) -> RiskScreen | None:
    query = select(RiskScreen).where(RiskScreen.session_note_id == note_id)
    return (await database.exec(query)).first()


async def load_risk_assessment(
    database: AsyncSession, cipher: PracticeCipher, note_id: UUID
) -> RiskAssessment | None:
    risk_screen = await find_risk_screen(database, note_id)
    if risk_screen is None:
        return None
    return cipher.decrypt(RISK_SCREEN_ASSESSMENT, risk_screen.id, risk_screen.assessment)


async def store_risk_assessment(
    database: AsyncSession, cipher: PracticeCipher, note_id: UUID, assessment: RiskAssessment
) -> None:
    risk_screen = await find_risk_screen(database, note_id)
    risk_screen_id = risk_screen.id if risk_screen else uuid4()
    ciphertext = cipher.encrypt(RISK_SCREEN_ASSESSMENT, risk_screen_id, assessment)
    if risk_screen:
        risk_screen.assessment = ciphertext
    else:
        database.add(RiskScreen(id=risk_screen_id, session_note_id=note_id, assessment=ciphertext))


def load_draft(cipher: PracticeCipher, note: SessionNote) -> Draft | None:
    return cipher.decrypt_optional(NOTE_DRAFT, note.id, note.draft)


def store_draft(cipher: PracticeCipher, note: SessionNote, draft: Draft) -> None:
    note.draft = cipher.encrypt(NOTE_DRAFT, note.id, draft)


def mark_note_approved(
    cipher: PracticeCipher,
    note: SessionNote,
    appointment: Appointment,
    draft: Draft,
    risk_assessment: RiskAssessment,
    approved_at: datetime,
) -> None:
    """The only function that sets `approved`. `approve_note` calls it after the signature check."""
    approved_text = ApprovedText(
        appointment_type=cipher.decrypt(APPOINTMENT_TYPE, appointment.id, appointment.type),
        sections=draft.sections,
        risk_screen=risk_assessment,
        is_model_drafted=draft.generation is not None or draft.is_copy_of_model_draft,
    )
    note.state = NoteState.APPROVED
    note.approved_text = cipher.encrypt(NOTE_APPROVED_TEXT, note.id, approved_text)
    note.approved_at = approved_at
    note.approved_by = note.author_id
    note.session_starts_at = appointment.starts_at
    note.draft = None
