from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlmodel import Field, SQLModel

from stillnote.database import create_enum_type


class AuditAction(StrEnum):
    VIEW = "view"
    EDIT = "edit"
    APPROVE = "approve"
    EXPORT = "export"
    DISCARD = "discard"
    SIGN_IN = "signIn"


class AuditEvent(SQLModel, table=True):
    """Insert-only: triggers refuse UPDATE, DELETE and TRUNCATE.

    There are no foreign keys, because checking one would take a row lock after the chain's lock.
    """

    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "practice_id", "at", "sequence"),
        Index(None, "practice_id", "action", "at", "sequence"),
        Index(None, "user_id", "at", "sequence"),
        Index(None, "client_id", "at", "sequence"),
    )

    practice_id: UUID = Field(primary_key=True)
    # The event's index in its practice's chain, from 1.
    sequence: int = Field(primary_key=True, sa_type=BigInteger)
    id: UUID = Field(unique=True)
    # Null for an operator command or a client's intake form.
    user_id: UUID | None
    device_id: str
    action: AuditAction = Field(sa_type=create_enum_type(AuditAction))
    entity: str
    entity_id: UUID
    client_id: UUID | None
    at: datetime
    # Later than `at` for a view that a phone made offline.
    recorded_at: datetime
    mac: bytes
