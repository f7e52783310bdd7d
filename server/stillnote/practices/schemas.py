from uuid import UUID

from stillnote.schemas import ApiModel, Name


class CrisisLine(ApiModel):
    label: Name
    phone: Name


class PracticeResponse(ApiModel):
    id: UUID
    name: str
    region: str
    time_zone: str
    crisis_lines: list[CrisisLine]
