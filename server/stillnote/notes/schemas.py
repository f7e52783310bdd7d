from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from stillnote.appointments.models import AppointmentStatus
from stillnote.auth.schemas import BiometricSignature
from stillnote.clients.profile import ClientReference
from stillnote.drafting.schemas import Generation
from stillnote.notes.content import (
    MAX_QUOTE_COUNT,
    Answers,
    Line,
    QuoteRequest,
    Rating,
    RiskAssessment,
    Sections,
)
from stillnote.notes.models import NoteState
from stillnote.notes.summary_schemas import Summary
from stillnote.schemas import ApiModel, NonNegativeInteger, SafeText, Timestamp


class WriteRequest(ApiModel):
    request_id: UUID = Field(description="A repeat of this id succeeds and changes nothing.")


class VersionedRequest(WriteRequest):
    version: NonNegativeInteger = Field(description="The note's version as the phone last saw it.")


class TranscriptRequest(VersionedRequest):
    id: UUID
    appointment_id: UUID
    started_at: Timestamp
    recording_started_at: Timestamp | None = None
    state: Literal[NoteState.RECORDING, NoteState.TRANSCRIBED]
    first_line_index: NonNegativeInteger
    lines: list[Line] = Field(fail_fast=True)


class RiskScreenRequest(VersionedRequest):
    note_id: UUID
    answers: Answers
    rating: Rating
    quotes: list[QuoteRequest] = Field(max_length=MAX_QUOTE_COUNT)


class SectionsRequest(VersionedRequest):
    sections: Sections
    is_model_drafted: bool = Field(
        default=False,
        description="True marks text copied from another note's draft. False clears no mark.",
    )


class ApprovalRequest(VersionedRequest, BiometricSignature):
    pass


class AddendumRequest(WriteRequest, BiometricSignature):
    text: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=20_000), SafeText
    ]


class DiscardRequest(WriteRequest):
    appointment_id: UUID


class WriteResult(ApiModel):
    id: UUID
    state: NoteState
    version: int


class SessionAppointment(ApiModel):
    id: UUID
    client: ClientReference
    starts_at: datetime
    ends_at: datetime
    type: str
    status: AppointmentStatus
    note_id: UUID | None
    note_state: NoteState | None


class Note(ApiModel):
    id: UUID
    state: NoteState
    version: int
    appointment: SessionAppointment
    started_at: datetime
    recording_started_at: datetime | None
    lines: list[Line]
    risk_screen: RiskAssessment | None
    sections: Sections | None
    generation: Generation | None
    summary: Summary | None
