from uuid import UUID

from stillnote.clients.profile import ClientReference
from stillnote.notes.content import RiskAssessment, Sections
from stillnote.schemas import ApiModel, UtcDatetime


class UserReference(ApiModel):
    id: UUID
    display_name: str


class AddendumResponse(ApiModel):
    id: UUID
    version: int
    text: str
    created_at: UtcDatetime
    author: UserReference


class Summary(ApiModel):
    id: UUID
    client: ClientReference
    session_starts_at: UtcDatetime
    appointment_type: str
    sections: Sections
    risk_screen: RiskAssessment
    is_model_drafted: bool
    approved_at: UtcDatetime
    approved_by: UserReference
    addenda: list[AddendumResponse]
