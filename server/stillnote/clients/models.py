from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import LargeBinary
from sqlmodel import Field, SQLModel

from stillnote.clock import get_current_time
from stillnote.database import create_enum_type
from stillnote.encryption.fields import Ciphertext, define_json_field, define_text_field

CLIENT_FULL_NAME = define_text_field("clients.full_name")
CLIENT_DATE_OF_BIRTH = define_json_field("clients.date_of_birth", date)
CLIENT_PRONOUNS = define_text_field("clients.pronouns")
CLIENT_EMERGENCY_CONTACT = define_text_field("clients.emergency_contact")
CLIENT_EMAIL = define_text_field("clients.email")
CLIENT_PHONE = define_text_field("clients.phone")


class ClientStatus(StrEnum):
    ACTIVE = "active"
    CLOSED = "closed"


class ConsentKind(StrEnum):
    TREATMENT = "treatment"
    RECORDING = "recording"
    AI_PROCESSING = "aiProcessing"


class Client(SQLModel, table=True):
    """A text field with no value holds the ciphertext of an empty string."""

    __tablename__ = "clients"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    practice_id: UUID = Field(foreign_key="practices.id", index=True)
    full_name: Ciphertext = Field(sa_type=LargeBinary)
    date_of_birth: Ciphertext | None = Field(default=None, sa_type=LargeBinary)
    pronouns: Ciphertext = Field(sa_type=LargeBinary)
    emergency_contact: Ciphertext = Field(sa_type=LargeBinary)
    email: Ciphertext = Field(sa_type=LargeBinary)
    phone: Ciphertext = Field(sa_type=LargeBinary)
    status: ClientStatus = Field(
        default=ClientStatus.ACTIVE, sa_type=create_enum_type(ClientStatus)
    )
    created_at: datetime = Field(default_factory=get_current_time)


class Consent(SQLModel, table=True):
    __tablename__ = "consents"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    client_id: UUID = Field(foreign_key="clients.id", index=True)
    kind: ConsentKind = Field(sa_type=create_enum_type(ConsentKind))
    granted_at: datetime = Field(default_factory=get_current_time)
    expires_at: datetime | None = None
    revoked_at: datetime | None = None

    def is_valid_at(self, time: datetime) -> bool:
        end_times = (self.expires_at, self.revoked_at)
        return self.granted_at <= time and all(end is None or time < end for end in end_times)
