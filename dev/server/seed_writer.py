"""Adds encrypted rows to one practice, without committing."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from functools import cache
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.server.seed_content import CLIENTS, CONSENT_SETS, SeedClient, SeedRisk
from dev.server.settings import LOGINS
from stillnote.appointments.models import APPOINTMENT_TYPE, Appointment, AppointmentStatus
from stillnote.auth.authenticator import generate_authenticator_secret
from stillnote.auth.models import USER_AUTHENTICATOR_SECRET, User
from stillnote.auth.passwords import password_hasher
from stillnote.clients.models import Client, Consent
from stillnote.clients.profile import ClientProfile, encrypt_profile
from stillnote.documents.models import DOCUMENT_TITLE, Document
from stillnote.documents.storage import DocumentStorage
from stillnote.encryption.cipher import PracticeCipher
from stillnote.notes.content import InputType, Line, Quote, RiskAssessment
from stillnote.notes.models import ADDENDUM_TEXT, Addendum, NoteState, SessionNote
from stillnote.notes.repository import append_lines

SESSION_DURATION = timedelta(minutes=50)
HISTORY_DURATION = timedelta(days=90)
LINE_INTERVAL_MS = 137_000


@cache
def get_password_hash() -> str:
    return password_hasher.hash(LOGINS.password)


def build_risk_assessment(risk: SeedRisk, line_texts: list[str]) -> RiskAssessment:
    quotes = [
        Quote(line_index=index, text=risk.quote, input_type=InputType.SPEECH)
        for index, text in enumerate(line_texts)
        if risk.quote and risk.quote in text
    ]
    return RiskAssessment(answers=risk.answers, rating=risk.rating, quotes=quotes)


@dataclass
class SeedWriter:
    database: AsyncSession
    cipher: PracticeCipher
    document_storage: DocumentStorage
    # In the practice's time zone.
    now: datetime
    client_ids: dict[str, UUID] = field(default_factory=dict)

    async def add_user(self, display_name: str, email: str, *, is_admin: bool) -> User:
        user = User(
            practice_id=self.cipher.practice_id,
            display_name=display_name,
            email=email,
            is_practice_admin=is_admin,
            password_hash=get_password_hash(),
        )
        user.authenticator_secret = self.cipher.encrypt(
            USER_AUTHENTICATOR_SECRET, user.id, generate_authenticator_secret()
        )
        self.database.add(user)
        await self.database.flush()
        return user

    async def add_clients(self) -> None:
        self.client_ids = {name: uuid4() for name in CLIENTS}
        self.database.add_all(self.build_client(client) for client in CLIENTS.values())
        await self.database.flush()
        self.database.add_all(
            Consent(
                client_id=self.client_ids[client.full_name],
                kind=consent.kind,
                granted_at=self.now - HISTORY_DURATION,
                expires_at=self.now + consent.expires_in if consent.expires_in else None,
                revoked_at=self.now + consent.revoked_in if consent.revoked_in else None,
            )
            for client in CLIENTS.values()
            for consent in CONSENT_SETS[client.consents]
        )

    def build_client(self, client: SeedClient) -> Client:
        client_id = self.client_ids[client.full_name]
        first_name = client.full_name.split()[0].lower().encode("ascii", "ignore").decode()
        email = f"{first_name}{client.date_of_birth:%y}@example.com"
        profile = ClientProfile(email=email, **client.model_dump())
        return Client.model_validate(
            {
                "id": client_id,
                "practice_id": self.cipher.practice_id,
                "status": client.status,
                "created_at": self.now - HISTORY_DURATION,
                **encrypt_profile(self.cipher, client_id, profile),
            }
        )

    def add_appointment(
        self,
        counsellor: User,
        client_name: str,
        starts_at: datetime,
        status: AppointmentStatus = AppointmentStatus.SCHEDULED,
    ) -> Appointment:
        appointment_id = uuid4()
        appointment_type = CLIENTS[client_name].appointment_type
        appointment = Appointment(
            id=appointment_id,
            practice_id=self.cipher.practice_id,
            client_id=self.client_ids[client_name],
            counsellor_id=counsellor.id,
            starts_at=starts_at,
            ends_at=starts_at + SESSION_DURATION,
            type=self.cipher.encrypt(APPOINTMENT_TYPE, appointment_id, appointment_type),
            status=status,
        )
        self.database.add(appointment)
        return appointment

    async def add_note(self, appointment: Appointment, line_texts: list[str]) -> SessionNote:
        await self.database.flush()
        note = SessionNote(
            practice_id=self.cipher.practice_id,
            appointment_id=appointment.id,
            client_id=appointment.client_id,
            author_id=appointment.counsellor_id,
            state=NoteState.TRANSCRIBED,
            version=1,
            started_at=appointment.starts_at,
            recording_started_at=appointment.starts_at,
        )
        self.database.add(note)
        await self.database.flush()
        lines = [
            Line(text=text, offset_ms=index * LINE_INTERVAL_MS, input_type=InputType.SPEECH)
            for index, text in enumerate(line_texts)
        ]
        append_lines(self.database, self.cipher, note, lines)
        return note

    def add_addendum(self, note: SessionNote, text: str) -> None:
        addendum_id = uuid4()
        self.database.add(
            Addendum(
                id=addendum_id,
                session_note_id=note.id,
                version=2,
                author_id=note.author_id,
                text=self.cipher.encrypt(ADDENDUM_TEXT, addendum_id, text),
                created_at=note.started_at + timedelta(hours=5),
            )
        )

    def add_document(
        self, client_name: str, title: str, mime_type: str, content: bytes, age: timedelta
    ) -> None:
        document_id = uuid4()
        self.database.add(
            Document(
                id=document_id,
                practice_id=self.cipher.practice_id,
                client_id=self.client_ids[client_name],
                title=self.cipher.encrypt(DOCUMENT_TITLE, document_id, title),
                mime_type=mime_type,
                storage_key=self.document_storage.write_content(self.cipher, document_id, content),
                size_bytes=len(content),
                uploaded_at=self.now - age,
            )
        )
