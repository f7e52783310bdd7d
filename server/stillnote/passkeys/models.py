from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from stillnote.clock import get_current_time


class Passkey(SQLModel, table=True):
    __tablename__ = "passkeys"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    name: str
    credential_id: bytes = Field(unique=True)
    # A COSE key.
    public_key: bytes
    sign_count: int = Field(sa_type=BigInteger)
    transports: list[str] = Field(sa_type=JSONB)
    created_at: datetime = Field(default_factory=get_current_time)
    last_used_at: datetime | None = None


class PasskeyRegistration(SQLModel, table=True):
    """The challenge of a registration that a user has started."""

    __tablename__ = "passkey_registrations"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    challenge: bytes
    expires_at: datetime
