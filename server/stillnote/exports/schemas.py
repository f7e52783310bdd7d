from datetime import date, datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import model_validator

from stillnote.appointments.models import AppointmentStatus
from stillnote.client_admin.schemas import CalendarDate
from stillnote.clients.models import ClientStatus
from stillnote.clients.profile import ClientProfile
from stillnote.clients.schemas import ConsentResponse, DocumentResponse
from stillnote.intake.content import Submission
from stillnote.notes.content import Line
from stillnote.notes.summary_schemas import Summary
from stillnote.schemas import ApiModel


class ExportFormat(StrEnum):
    PDF = "pdf"
    ZIP = "zip"


class ExportRequest(ApiModel):
    """Both days are inclusive and in the practice's time zone. Null leaves that end open."""

    format: ExportFormat
    starts_on: CalendarDate | None = None
    ends_on: CalendarDate | None = None
    includes_transcripts: bool = False

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if self.starts_on and self.ends_on and self.ends_on < self.starts_on:
            raise ValueError("endsOn must not be before startsOn")
        return self


class ExportedClient(ClientProfile):
    id: UUID
    status: ClientStatus


class ExportedAppointment(ApiModel):
    id: UUID
    starts_at: datetime
    ends_at: datetime
    type: str
    status: AppointmentStatus
    counsellor_name: str


class ExportedSummary(Summary):
    transcript: list[Line] | None


class ExportedDocument(DocumentResponse):
    path: str


class ClientRecord(ApiModel):
    """The content of record.json, and of the PDF. Each list is oldest first."""

    format_version: int = 1
    practice_name: str
    time_zone: str
    exported_at: datetime
    exported_by: str
    starts_on: date | None
    ends_on: date | None
    includes_transcripts: bool
    client: ExportedClient
    consents: list[ConsentResponse]
    intake_forms: list[Submission]
    appointments: list[ExportedAppointment]
    summaries: list[ExportedSummary]
    documents: list[ExportedDocument]
