import base64
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import count
from uuid import UUID, uuid4

from argon2 import PasswordHasher, profiles
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import padding, rsa
from sqlmodel import select

from stillnote.appointments.models import APPOINTMENT_TYPE, Appointment, AppointmentStatus
from stillnote.audit.models import AuditEvent
from stillnote.audit.verification import find_first_broken_event
from stillnote.auth.authenticator import create_totp
from stillnote.auth.models import USER_AUTHENTICATOR_SECRET, SessionKind, SignInSession, User
from stillnote.auth.tokens import generate_token, hash_token
from stillnote.clients.models import Client, ClientStatus, Consent, ConsentKind
from stillnote.clients.profile import ClientProfile, encrypt_profile
from stillnote.clock import get_current_time
from stillnote.documents.models import DOCUMENT_TITLE, Document
from stillnote.notes.content import Answer, Answers, Draft, Line, Quote, RiskAssessment, Sections
from stillnote.notes.models import ADDENDUM_TEXT, NOTE_DRAFT, Addendum, NoteState, SessionNote
from stillnote.notes.repository import append_lines, mark_note_approved, store_risk_assessment
from stillnote.practices.service import add_practice

PASSWORD = "correct horse battery staple"
PASSWORD_HASH = PasswordHasher.from_parameters(profiles.CHEAPEST).hash(PASSWORD)
AUTHENTICATOR_SECRET = b"12345678901234567890"
BIOMETRIC_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
OTHER_BIOMETRIC_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)

PROFILE = ClientProfile(
    full_name="Marguerite Okafor",
    date_of_birth=date(1984, 3, 9),
    pronouns="she/her",
    emergency_contact="Tobias Okafor, 0491 570 156",
    email="marguerite@example.com",
    phone="0491 570 006",
)
LINES = [
    Line(text="I have not slept properly since the funeral.", offset_ms=0, input_type="speech"),
    Line(text="Some nights I cannot see the point.", offset_ms=4000, input_type="speech"),
]
RISK_ASSESSMENT = RiskAssessment(
    answers=dict.fromkeys(Answers.model_fields, Answer.NOT_ASKED) | {"hopelessness": Answer.YES},
    rating="moderate",
    quotes=[Quote(line_index=1, text="I cannot see the point", input_type="speech")],
)
SECTIONS = Sections(
    presenting_concerns="Grief and broken sleep.",
    session_content="Described the weeks after the funeral.",
    interventions="Psychoeducation about grief.",
    risk="Agreed to call her brother on hard nights.",
    plan="Review in one week.",
)


def generate_current_code(secret=AUTHENTICATOR_SECRET):
    return create_totp(secret).generate(get_current_time().timestamp()).decode()


def export_public_key(private_key):
    return private_key.public_key().public_bytes(
        serialization.Encoding.DER, serialization.PublicFormat.SubjectPublicKeyInfo
    )


@dataclass(frozen=True)
class SignedInSession:
    id: UUID
    kind: SessionKind
    token: str

    def create_signature(self, age=timedelta(0), private_key=BIOMETRIC_KEY):
        """Return the `signedAt` and `signature` of a biometric check made `age` ago."""
        signed_at = int((get_current_time() - age).timestamp() * 1000)
        signature = private_key.sign(
            f"{self.id}:{signed_at}".encode(), padding.PKCS1v15(), hashes.SHA256()
        )
        return {"signedAt": signed_at, "signature": base64.b64encode(signature).decode()}


class Factory:
    """Creates committed rows in one practice. `user`, an admin, is the default counsellor."""

    def __init__(self, context, practice):
        self.context = context
        self.practice = practice
        self.cipher = context.key_store.get_cipher(practice.id)
        self.user = None
        first_start = get_current_time().replace(microsecond=0) + timedelta(hours=1)
        self._start_times = (first_start + timedelta(hours=index) for index in count())

    @classmethod
    async def create(cls, context):
        async with context.session_factory.begin() as database:
            practice = await add_practice(
                database,
                context.key_store,
                name="Wattle Street Counselling",
                region=context.settings.region,
                time_zone="Australia/Sydney",
            )
        factory = cls(context, practice)
        factory.user = await factory.create_user(is_practice_admin=True)
        return factory

    async def save(self, row):
        """Insert `row`, or update it if it was saved before."""
        async with self.context.session_factory.begin() as database:
            database.add(row)
        return row

    async def reload(self, row):
        async with self.context.session_factory() as database:
            return await database.get(type(row), row.id)

    async def list_audit_events(self, **filters):
        query = select(AuditEvent).filter_by(practice_id=self.practice.id, **filters)
        async with self.context.session_factory() as database:
            return (await database.exec(query.order_by(AuditEvent.sequence))).all()

    async def find_broken_audit_event(self):
        audit_key = self.context.key_store.get_audit_key(self.practice.id)
        async with self.context.session_factory() as database:
            return await find_first_broken_event(database, self.practice.id, audit_key)

    async def create_user(self, **columns):
        user_id = uuid4()
        defaults = {
            "display_name": "Hannah Reid",
            "email": f"{user_id.hex}@example.com",
            "password_hash": PASSWORD_HASH,
            "authenticator_secret": self.cipher.encrypt(
                USER_AUTHENTICATOR_SECRET, user_id, AUTHENTICATOR_SECRET
            ),
        }
        return await self.save(User(id=user_id, practice_id=self.practice.id, **defaults | columns))

    async def create_session(self, kind, user=None, **columns):
        token = generate_token()
        defaults = {
            "device_id": "test-device",
            "device_name": "Test device",
            "expires_at": get_current_time() + timedelta(hours=12),
        }
        if kind is SessionKind.PHONE:
            defaults["biometric_public_key"] = export_public_key(BIOMETRIC_KEY)
        session = SignInSession(
            user_id=(user or self.user).id,
            token_hash=hash_token(token),
            kind=kind,
            **defaults | columns,
        )
        await self.save(session)
        return SignedInSession(session.id, kind, token)

    async def create_client(
        self, consents=tuple(ConsentKind), status=ClientStatus.ACTIVE, **profile_fields
    ):
        client_id = uuid4()
        columns = encrypt_profile(self.cipher, client_id, PROFILE.model_copy(update=profile_fields))
        client = Client(id=client_id, practice_id=self.practice.id, status=status, **columns)
        await self.save(client)
        for kind in consents:
            await self.create_consent(client, kind)
        return client

    async def create_consent(self, client, kind, **columns):
        defaults = {"granted_at": get_current_time() - timedelta(days=30)}
        return await self.save(Consent(client_id=client.id, kind=kind, **defaults | columns))

    async def create_appointment(
        self, client=None, counsellor=None, starts_at=None, type="Grief counselling", **columns
    ):
        appointment_id = uuid4()
        starts_at = starts_at or next(self._start_times)
        appointment = Appointment(
            id=appointment_id,
            practice_id=self.practice.id,
            client_id=(client or await self.create_client()).id,
            counsellor_id=(counsellor or self.user).id,
            starts_at=starts_at,
            type=self.cipher.encrypt(APPOINTMENT_TYPE, appointment_id, type),
            **{"ends_at": starts_at + timedelta(minutes=50)} | columns,
        )
        return await self.save(appointment)

    async def create_document(
        self, client, content=b"%PDF-1.7 referral", title="GP referral", mime_type="application/pdf"
    ):
        document_id = uuid4()
        storage = self.context.document_storage
        document = Document(
            id=document_id,
            practice_id=self.practice.id,
            client_id=client.id,
            title=self.cipher.encrypt(DOCUMENT_TITLE, document_id, title),
            mime_type=mime_type,
            storage_key=storage.write_content(self.cipher, document_id, content),
            size_bytes=len(content),
        )
        return await self.save(document)

    async def create_note(
        self,
        state=NoteState.TRANSCRIBED,
        *,
        client=None,
        appointment=None,
        lines=LINES,
        risk_assessment=RISK_ASSESSMENT,
        sections=SECTIONS,
    ):
        """Create a note by the appointment's counsellor, with the content that `state` implies."""
        is_recording = state is NoteState.RECORDING
        appointment = appointment or await self.create_appointment(
            client, status=AppointmentStatus.IN_PROGRESS if is_recording else AppointmentStatus.DONE
        )
        note = SessionNote(
            practice_id=self.practice.id,
            appointment_id=appointment.id,
            client_id=appointment.client_id,
            author_id=appointment.counsellor_id,
            state=NoteState.DRAFTED if state is NoteState.APPROVED else state,
            version=1,
            started_at=get_current_time(),
            recording_started_at=get_current_time(),
        )
        async with self.context.session_factory.begin() as database:
            database.add(note)
            await database.flush()
            if state is NoteState.DISCARDED:
                return note
            append_lines(database, self.cipher, note, lines)
            if risk_assessment and not is_recording:
                await store_risk_assessment(database, self.cipher, note.id, risk_assessment)
            draft = Draft(sections=sections, generation=None)
            if note.state is NoteState.DRAFTED:
                note.draft = self.cipher.encrypt(NOTE_DRAFT, note.id, draft)
            if state is NoteState.APPROVED:
                await database.flush()
                mark_note_approved(
                    self.cipher, note, appointment, draft, risk_assessment, get_current_time()
                )
        return note

    async def create_addendum(self, note, text="Correction: her sister, not brother.", version=2):
        addendum_id = uuid4()
        addendum = Addendum(
            id=addendum_id,
            session_note_id=note.id,
            version=version,
            author_id=note.author_id,
            text=self.cipher.encrypt(ADDENDUM_TEXT, addendum_id, text),
        )
        return await self.save(addendum)
