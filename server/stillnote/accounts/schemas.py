from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from stillnote.auth.models import SessionKind
from stillnote.auth.schemas import Password
from stillnote.practices.schemas import CrisisLine
from stillnote.schemas import ApiModel, Email, Name, SafeText

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 200
MAX_CRISIS_LINE_COUNT = 20

Token = Annotated[str, StringConstraints(max_length=200), SafeText]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH), SafeText
]
# 20 bytes in base32.
AuthenticatorSecret = Annotated[str, StringConstraints(pattern=r"^[A-Z2-7]{32}$")]
DialableNumber = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=30, pattern=r"^\+?([ ()-]*[0-9]){3,}$"),
]


class InvitationLink(ApiModel):
    url: str
    expires_at: datetime


class OpenInvitationRequest(ApiModel):
    token: Token


class OpenInvitationResponse(ApiModel):
    practice_name: str
    display_name: str
    email: str
    authenticator_secret: str
    authenticator_uri: str


class AcceptInvitationRequest(ApiModel):
    token: Token
    password: NewPassword
    authenticator_secret: AuthenticatorSecret
    code: Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]
    device_id: Name
    device_name: Name


class InviteMemberRequest(ApiModel):
    display_name: Name
    email: Email
    is_practice_admin: bool = False


class SetAdminRequest(ApiModel):
    is_practice_admin: bool


class MemberStatus(StrEnum):
    ACTIVE = "active"
    LOCKED = "locked"
    INVITED = "invited"
    INVITATION_EXPIRED = "invitationExpired"
    DEACTIVATED = "deactivated"


class Counsellor(ApiModel):
    id: UUID
    display_name: str
    is_active: bool


class TeamMember(ApiModel):
    id: UUID
    display_name: str
    email: str
    is_practice_admin: bool
    status: MemberStatus
    unapproved_note_count: int
    upcoming_appointment_count: int


class DialableCrisisLine(CrisisLine):
    phone: DialableNumber


class CrisisLinesRequest(ApiModel):
    crisis_lines: list[DialableCrisisLine] = Field(min_length=1, max_length=MAX_CRISIS_LINE_COUNT)


class ChangePasswordRequest(ApiModel):
    current_password: Password
    new_password: NewPassword


class SignedInDevice(ApiModel):
    id: UUID
    kind: SessionKind
    device_name: str
    last_seen_at: datetime
    is_current: bool
