from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from stillnote.clients.models import ConsentKind
from stillnote.clients.profile import ClientProfile, ClientReference
from stillnote.intake.content import ConsentStatement, IntakeAnswers, Submission
from stillnote.intake.models import IntakeStatus
from stillnote.practices.schemas import CrisisLine
from stillnote.schemas import ApiModel, SafeText


class IntakeLinkRequest(ApiModel):
    client_id: UUID


class IntakeLink(ApiModel):
    id: UUID
    url: str
    expires_at: datetime


class IntakeFormListItem(ApiModel):
    id: UUID
    client: ClientReference
    status: IntakeStatus
    created_at: datetime
    expires_at: datetime
    submitted_at: datetime | None
    closed_at: datetime | None


class ConsentEffect(StrEnum):
    """What accepting a form does with one of its consent answers."""

    GRANT = "grant"
    REVOKE = "revoke"
    NONE = "none"
    SUPERSEDED = "superseded"


class IntakeFormDetail(IntakeFormListItem):
    submission: Submission
    current_profile: ClientProfile
    consent_effects: dict[ConsentKind, ConsentEffect]


class IntakeToken(ApiModel):
    token: Annotated[str, StringConstraints(max_length=200), SafeText]


class IntakeSubmissionRequest(IntakeToken):
    answers: IntakeAnswers


class BlankIntakeForm(ApiModel):
    """Holds nothing about the client, because a link can reach the wrong person."""

    practice_name: str
    crisis_lines: list[CrisisLine]
    consent_statements: list[ConsentStatement]
