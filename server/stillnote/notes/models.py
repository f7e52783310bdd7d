"""Triggers refuse any change to an addendum, an approved note, its transcript or risk screen."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, LargeBinary, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from stillnote.clock import get_current_time
from stillnote.database import create_enum_type
from stillnote.encryption.fields import Ciphertext, define_json_field, define_text_field
from stillnote.notes.content import ApprovedText, Draft, Line, RiskAssessment

NOTE_DRAFT = define_json_field("session_notes.draft", Draft)
NOTE_APPROVED_TEXT = define_json_field("session_notes.approved_text", ApprovedText)
SEGMENT_LINES = define_json_field("transcript_segments.lines", list[Line])
RISK_SCREEN_ASSESSMENT = define_json_field("risk_screens.assessment", RiskAssessment)
ADDENDUM_TEXT = define_text_field("addenda.text")


class NoteState(StrEnum):
    RECORDING = "recording"
    TRANSCRIBED = "transcribed"
    DRAFTED = "drafted"
    APPROVED = "approved"
    DISCARDED = "discarded"


OPEN_NOTE_STATES = (NoteState.RECORDING, NoteState.TRANSCRIBED, NoteState.DRAFTED)

# The predicates of the partial indexes. A query has to repeat one literally, without bound
# parameters, for a prepared statement to use the index.
IS_NOTE_OPEN = text("state IN ('recording', 'transcribed', 'drafted')")
IS_NOTE_APPROVED = text("state = 'approved'")
IS_NOTE_NOT_DISCARDED = text("state <> 'discarded'")


class SessionNote(SQLModel, table=True):
    __tablename__ = "session_notes"
    __table_args__ = (
        CheckConstraint(
            "num_nonnulls(approved_text, approved_at, approved_by, session_starts_at)"
            " = CASE state WHEN 'approved' THEN 4 ELSE 0 END",
            name="approval_matches_state",
        ),
        Index(None, "appointment_id", unique=True, postgresql_where=IS_NOTE_NOT_DISCARDED),
        Index(None, "author_id", postgresql_where=IS_NOTE_OPEN),
        Index(None, "client_id", "session_starts_at", postgresql_where=IS_NOTE_APPROVED),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    practice_id: UUID = Field(foreign_key="practices.id")
    appointment_id: UUID = Field(foreign_key="appointments.id")
    client_id: UUID = Field(foreign_key="clients.id")
    author_id: UUID = Field(foreign_key="users.id")
    state: NoteState = Field(sa_type=create_enum_type(NoteState))
    version: int = 0
    started_at: datetime
    recording_started_at: datetime | None = None
    line_count: int = 0
    character_count: int = 0
    draft: Ciphertext | None = Field(default=None, sa_type=LargeBinary)
    approved_text: Ciphertext | None = Field(default=None, sa_type=LargeBinary)
    approved_at: datetime | None = None
    approved_by: UUID | None = Field(default=None, foreign_key="users.id")
    # The appointment's start at the time of approval.
    session_starts_at: datetime | None = None


class TranscriptSegment(SQLModel, table=True):
    """The lines of one write, so that appending does not rewrite the transcript."""

    __tablename__ = "transcript_segments"
    __table_args__ = (UniqueConstraint("session_note_id", "first_line_index"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    session_note_id: UUID = Field(foreign_key="session_notes.id")
    first_line_index: int
    lines: Ciphertext = Field(sa_type=LargeBinary)


class RiskScreen(SQLModel, table=True):
    __tablename__ = "risk_screens"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    session_note_id: UUID = Field(foreign_key="session_notes.id", unique=True)
    # One ciphertext, because the length of a separate one would reveal the rating.
    assessment: Ciphertext = Field(sa_type=LargeBinary)


class Addendum(SQLModel, table=True):
    __tablename__ = "addenda"
    __table_args__ = (UniqueConstraint("session_note_id", "version"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    session_note_id: UUID = Field(foreign_key="session_notes.id")
    # The approved summary is version 1.
    version: int
    author_id: UUID = Field(foreign_key="users.id")
    text: Ciphertext = Field(sa_type=LargeBinary)
    created_at: datetime = Field(default_factory=get_current_time)


class NoteRequest(SQLModel, table=True):
    """The result of an applied write, which a repeat of its `request_id` receives again."""

    __tablename__ = "note_requests"

    session_note_id: UUID = Field(foreign_key="session_notes.id", primary_key=True)
    request_id: UUID = Field(primary_key=True)
    state: NoteState = Field(sa_type=create_enum_type(NoteState))
    version: int
