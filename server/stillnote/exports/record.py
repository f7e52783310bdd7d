"""Load and decrypt everything that an export holds, apart from the documents' content."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.appointments.models import APPOINTMENT_TYPE, Appointment
from stillnote.auth.caller import Caller
from stillnote.auth.models import User
from stillnote.client_admin.consents import list_consents
from stillnote.client_admin.schemas import EARLIEST_DATE, LATEST_DATE
from stillnote.clients.models import Client
from stillnote.clients.profile import ClientReference, decrypt_profile
from stillnote.clock import get_current_time
from stillnote.documents.models import DOCUMENT_TITLE, Document
from stillnote.encryption.cipher import PracticeCipher
from stillnote.exports.archive import build_document_path
from stillnote.exports.schemas import (
    ClientRecord,
    ExportedAppointment,
    ExportedClient,
    ExportedDocument,
    ExportedSummary,
    ExportRequest,
)
from stillnote.intake.content import Submission
from stillnote.intake.models import INTAKE_SUBMISSION, IntakeForm, IntakeStatus
from stillnote.notes.models import SessionNote
from stillnote.notes.repository import load_lines
from stillnote.notes.summaries import list_summaries
from stillnote.practices.local_time import get_end_of_day, get_start_of_day
from stillnote.practices.models import Practice


class TimeRange(NamedTuple):
    start: datetime
    end: datetime


async def load_record(
    database: AsyncSession, caller: Caller, client: Client, request: ExportRequest
) -> tuple[ClientRecord, Sequence[Document]]:
    """Return the record, and the rows of its documents in the same order."""
    cipher = caller.cipher
    practice = await database.get_one(Practice, caller.practice_id)
    user = await database.get_one(User, caller.user_id)
    time_zone = ZoneInfo(practice.time_zone)
    time_range = TimeRange(
        get_start_of_day(request.starts_on or EARLIEST_DATE, time_zone),
        get_end_of_day(request.ends_on or LATEST_DATE, time_zone),
    )
    exported_client = ExportedClient(
        id=client.id, status=client.status, **dict(decrypt_profile(cipher, client))
    )
    documents = await _load_documents(database, client.id, time_range)
    record = ClientRecord(
        practice_name=practice.name,
        time_zone=practice.time_zone,
        exported_at=get_current_time(),
        exported_by=user.display_name,
        starts_on=request.starts_on,
        ends_on=request.ends_on,
        includes_transcripts=request.includes_transcripts,
        client=exported_client,
        consents=await list_consents(database, client.id),
        intake_forms=await _load_intake_forms(database, cipher, client.id, time_range),
        appointments=await _load_appointments(database, cipher, client.id, time_range),
        summaries=await _load_summaries(
            database, cipher, exported_client, time_range, request.includes_transcripts
        ),
        documents=[
            _describe_document(cipher, document, number)
            for number, document in enumerate(documents, start=1)
        ],
    )
    return record, documents


async def _load_intake_forms(
    database: AsyncSession, cipher: PracticeCipher, client_id: UUID, time_range: TimeRange
) -> list[Submission]:
    forms = await database.exec(
        select(IntakeForm)
        .filter_by(client_id=client_id, status=IntakeStatus.ACCEPTED)
        .where(col(IntakeForm.submitted_at).between(*time_range))
        .order_by(col(IntakeForm.submitted_at))
    )
    return [
        cipher.decrypt(INTAKE_SUBMISSION, form.id, form.submission)
        for form in forms
        if form.submission
    ]


async def _load_appointments(
    database: AsyncSession, cipher: PracticeCipher, client_id: UUID, time_range: TimeRange
) -> list[ExportedAppointment]:
    rows = await database.exec(
        select(Appointment, User.display_name)
        .join(User)
        .where(Appointment.client_id == client_id, col(Appointment.starts_at).between(*time_range))
        .order_by(col(Appointment.starts_at))
    )
    return [
        ExportedAppointment(
            **appointment.model_dump(exclude={"type"}),
            type=cipher.decrypt(APPOINTMENT_TYPE, appointment.id, appointment.type),
            counsellor_name=counsellor_name,
        )
        for appointment, counsellor_name in rows
    ]


async def _load_summaries(
    database: AsyncSession,
    cipher: PracticeCipher,
    client: ExportedClient,
    time_range: TimeRange,
    includes_transcripts: bool,
) -> list[ExportedSummary]:
    is_in_range = col(SessionNote.session_starts_at).between(*time_range)
    reference = ClientReference.model_validate(client)
    return [
        ExportedSummary(
            **dict(summary),
            transcript=(
                await load_lines(database, cipher, summary.id) if includes_transcripts else None
            ),
        )
        for summary in reversed(await list_summaries(database, cipher, reference, is_in_range))
    ]


async def _load_documents(
    database: AsyncSession, client_id: UUID, time_range: TimeRange
) -> Sequence[Document]:
    documents = await database.exec(
        select(Document)
        .where(Document.client_id == client_id, col(Document.uploaded_at).between(*time_range))
        .order_by(col(Document.uploaded_at))
    )
    return documents.all()


def _describe_document(cipher: PracticeCipher, document: Document, number: int) -> ExportedDocument:
    title = cipher.decrypt(DOCUMENT_TITLE, document.id, document.title)
    return ExportedDocument(
        **document.model_dump(exclude={"title"}),
        title=title,
        path=build_document_path(number, title, document.mime_type),
    )
