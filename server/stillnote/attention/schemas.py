from datetime import datetime
from uuid import UUID

from stillnote.clients.models import ConsentKind
from stillnote.schemas import ApiModel


class ExpiringConsent(ApiModel):
    client_id: UUID
    client_name: str
    kind: ConsentKind
    expires_at: datetime


class ReceivedIntakeForm(ApiModel):
    id: UUID
    client_name: str


class AttentionResponse(ApiModel):
    consents: list[ExpiringConsent]
    intake_forms: list[ReceivedIntakeForm]
    awaiting_summary_count: int
