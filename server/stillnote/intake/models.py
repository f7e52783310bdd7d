from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, LargeBinary
from sqlmodel import Field, SQLModel

from stillnote.clock import get_current_time
from stillnote.database import create_enum_type
from stillnote.encryption.fields import Ciphertext, define_json_field
from stillnote.intake.content import Submission

INTAKE_SUBMISSION = define_json_field("intake_forms.submission", Submission)


class IntakeStatus(StrEnum):
    SENT = "sent"
    CANCELLED = "cancelled"
    RECEIVED = "received"
    ACCEPTED = "accepted"
    DISMISSED = "dismissed"


class IntakeForm(SQLModel, table=True):
    __tablename__ = "intake_forms"
    __table_args__ = (Index(None, "practice_id", "status"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    practice_id: UUID = Field(foreign_key="practices.id")
    client_id: UUID = Field(foreign_key="clients.id", index=True)
    token_hash: bytes = Field(unique=True)
    status: IntakeStatus = Field(default=IntakeStatus.SENT, sa_type=create_enum_type(IntakeStatus))
    created_at: datetime = Field(default_factory=get_current_time)
    expires_at: datetime
    submitted_at: datetime | None = None
    submission: Ciphertext | None = Field(default=None, sa_type=LargeBinary)
    # When staff cancelled, accepted or dismissed the form.
    closed_at: datetime | None = None
