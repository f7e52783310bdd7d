from datetime import date, datetime
from uuid import UUID

from pydantic import computed_field

from stillnote.clients.models import ClientStatus, ConsentKind
from stillnote.clients.profile import ClientProfile, ClientReference
from stillnote.notes.summary_schemas import Summary
from stillnote.schemas import ApiModel, UtcDatetime


class ClientListItem(ClientReference):
    status: ClientStatus
    # Set only when another client has the same name, so that the two can be told apart.
    date_of_birth: date | None
    next_appointment_at: datetime | None


class ConsentResponse(ApiModel):
    id: UUID
    kind: ConsentKind
    granted_at: UtcDatetime
    expires_at: UtcDatetime | None
    revoked_at: UtcDatetime | None

    @computed_field
    def revoked(self) -> bool:
        return self.revoked_at is not None


class DocumentResponse(ApiModel):
    id: UUID
    title: str
    mime_type: str
    size_bytes: int
    uploaded_at: UtcDatetime


class ClientFile(ClientProfile):
    id: UUID
    status: ClientStatus
    consents: list[ConsentResponse]
    documents: list[DocumentResponse]
    summaries: list[Summary]
