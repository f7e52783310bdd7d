from datetime import datetime, timedelta
from enum import StrEnum
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from stillnote.appointments.models import AppointmentStatus
from stillnote.clients.profile import ClientReference
from stillnote.schemas import ApiModel, Name, Timestamp

MIN_DURATION = timedelta(minutes=5)
MAX_DURATION = timedelta(hours=8)
MAX_RANGE = timedelta(days=62)
MAX_OCCURRENCE_COUNT = 52


class SeriesScope(StrEnum):
    SINGLE = "single"
    FOLLOWING = "following"


class CalendarRange(ApiModel):
    starts_at: Timestamp
    ends_at: Timestamp
    counsellor_id: UUID

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if not timedelta(0) < self.ends_at - self.starts_at <= MAX_RANGE:
            raise ValueError(f"endsAt must be after startsAt by at most {MAX_RANGE.days} days")
        return self


class Recurrence(ApiModel):
    interval_weeks: Literal[1, 2]
    occurrence_count: int = Field(ge=2, le=MAX_OCCURRENCE_COUNT)


class AppointmentDetails(ApiModel):
    counsellor_id: UUID
    starts_at: Timestamp
    ends_at: Timestamp
    type: Name

    @model_validator(mode="after")
    def validate_duration(self) -> Self:
        if not MIN_DURATION <= self.ends_at - self.starts_at <= MAX_DURATION:
            raise ValueError("endsAt must be from 5 minutes to 8 hours after startsAt")
        return self


class CreateAppointmentRequest(AppointmentDetails):
    client_id: UUID
    recurrence: Recurrence | None = None


class UpdateAppointmentRequest(AppointmentDetails):
    scope: SeriesScope = SeriesScope.SINGLE


class CancelAppointmentRequest(ApiModel):
    scope: SeriesScope = SeriesScope.SINGLE


class CalendarAppointment(ApiModel):
    id: UUID
    client: ClientReference
    counsellor_id: UUID
    series_id: UUID | None
    starts_at: datetime
    ends_at: datetime
    type: str
    status: AppointmentStatus


class Clash(ApiModel):
    """An existing appointment that overlaps a requested one."""

    client_name: str
    counsellor_name: str
    starts_at: datetime
    ends_at: datetime


class ChangedAppointments(ApiModel):
    ids: list[UUID]
