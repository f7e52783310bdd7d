from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import LargeBinary
from sqlmodel import Field, SQLModel

from stillnote.clock import get_current_time
from stillnote.database import create_enum_type
from stillnote.encryption.fields import Ciphertext, define_bytes_field

USER_AUTHENTICATOR_SECRET = define_bytes_field("users.authenticator_secret")


class Role(StrEnum):
    COUNSELLOR = "counsellor"


class SessionKind(StrEnum):
    PHONE = "phone"
    WEB = "web"


class User(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    practice_id: UUID = Field(foreign_key="practices.id", index=True)
    display_name: str
    email: str = Field(unique=True)
    role: Role = Field(default=Role.COUNSELLOR, sa_type=create_enum_type(Role))
    is_practice_admin: bool = False
    is_active: bool = True
    # Both are null until the user accepts an invitation.
    password_hash: str | None = None
    authenticator_secret: Ciphertext | None = Field(default=None, sa_type=LargeBinary)
    # The TOTP time step of the last accepted code, which makes each code single-use.
    last_code_step: int = 0
    failed_sign_in_count: int = 0
    locked_until: datetime | None = None
    created_at: datetime = Field(default_factory=get_current_time)

    @property
    def mfa_enrolled(self) -> bool:
        return self.authenticator_secret is not None


class SignInChallenge(SQLModel, table=True):
    """A correct password that awaits its second factor."""

    __tablename__ = "sign_in_challenges"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    kind: SessionKind = Field(sa_type=create_enum_type(SessionKind))
    device_id: str
    device_name: str
    passkey_challenge: bytes | None = None
    expires_at: datetime


class SignInSession(SQLModel, table=True):
    __tablename__ = "sign_in_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    token_hash: bytes = Field(unique=True)
    kind: SessionKind = Field(sa_type=create_enum_type(SessionKind))
    device_id: str
    device_name: str
    # DER SubjectPublicKeyInfo of the phone's key pair.
    biometric_public_key: bytes | None = None
    created_at: datetime = Field(default_factory=get_current_time)
    last_seen_at: datetime = Field(default_factory=get_current_time)
    expires_at: datetime
