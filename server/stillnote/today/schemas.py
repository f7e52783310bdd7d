from datetime import datetime, timedelta
from typing import Self
from uuid import UUID

from pydantic import model_validator

from stillnote.notes.models import NoteState
from stillnote.notes.schemas import SessionAppointment
from stillnote.schemas import ApiModel, Timestamp

MAX_DAY_HOURS = 48


class Day(ApiModel):
    """The phone's day, which only the phone knows: it may be in any time zone."""

    starts_at: Timestamp
    ends_at: Timestamp

    @model_validator(mode="after")
    def validate_duration(self) -> Self:
        if not timedelta(0) < self.ends_at - self.starts_at <= timedelta(hours=MAX_DAY_HOURS):
            raise ValueError(f"endsAt must be after startsAt, by at most {MAX_DAY_HOURS} hours")
        return self


class NoteListItem(ApiModel):
    id: UUID
    state: NoteState
    version: int
    has_risk_screen: bool
    appointment: SessionAppointment


class Today(ApiModel):
    server_time: datetime
    has_any_appointments: bool
    appointments: list[SessionAppointment]
    notes: list[NoteListItem]
