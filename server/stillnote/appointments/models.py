from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, LargeBinary, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlmodel import Field, SQLModel

from stillnote.database import create_enum_type
from stillnote.encryption.fields import Ciphertext, define_text_field

APPOINTMENT_TYPE = define_text_field("appointments.type")
DOUBLE_BOOKING_CONSTRAINT = "ex_appointments_double_booking"


class AppointmentStatus(StrEnum):
    SCHEDULED = "scheduled"
    IN_PROGRESS = "inProgress"
    DONE = "done"
    CANCELLED = "cancelled"


class Appointment(SQLModel, table=True):
    __tablename__ = "appointments"
    __table_args__ = (
        CheckConstraint("starts_at < ends_at", name="starts_before_end"),
        ExcludeConstraint(
            ("counsellor_id", "="),
            (text("tstzrange(starts_at, ends_at)"), "&&"),
            where="status <> 'cancelled'",
            name=DOUBLE_BOOKING_CONSTRAINT,
            deferrable=True,
        ),
        Index(None, "counsellor_id", "starts_at"),
        Index(None, "client_id", "starts_at"),
        Index(None, "practice_id", "starts_at"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    practice_id: UUID = Field(foreign_key="practices.id")
    client_id: UUID = Field(foreign_key="clients.id")
    counsellor_id: UUID = Field(foreign_key="users.id")
    series_id: UUID | None = Field(default=None, index=True)
    starts_at: datetime
    ends_at: datetime
    type: Ciphertext = Field(sa_type=LargeBinary)
    status: AppointmentStatus = Field(
        default=AppointmentStatus.SCHEDULED, sa_type=create_enum_type(AppointmentStatus)
    )
