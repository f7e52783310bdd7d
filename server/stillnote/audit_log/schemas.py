from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from stillnote.audit.models import AuditAction
from stillnote.schemas import ApiModel, Timestamp

MAX_POSTGRES_BIGINT = 2**63 - 1


class AuditLogFilter(ApiModel):
    user_id: UUID | None = None
    client_id: UUID | None = None
    action: AuditAction | None = None
    starts_at: Timestamp | None = None
    ends_at: Timestamp | None = Field(default=None, description="Exclusive.")


class AuditLogQuery(AuditLogFilter):
    cursor: Annotated[int, Field(ge=1, le=MAX_POSTGRES_BIGINT)] | None = None


class AuditLogEvent(ApiModel):
    sequence: int
    at: datetime
    recorded_at: datetime
    user_id: UUID | None
    user_name: str | None
    action: AuditAction
    entity: str
    entity_id: UUID
    client_id: UUID | None
    client_name: str | None
    device_id: str
    device_name: str | None


class AuditLogPage(ApiModel):
    events: list[AuditLogEvent]
    next_cursor: int | None
