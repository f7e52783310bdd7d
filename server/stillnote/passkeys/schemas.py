from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from stillnote.auth.schemas import Password
from stillnote.schemas import ApiModel, Name


class StartRegistrationRequest(ApiModel):
    password: Password


class RegisterPasskeyRequest(ApiModel):
    name: Name
    credential: dict[str, Any] = Field(description="A WebAuthn RegistrationResponseJSON.")


class PasskeyResponse(ApiModel):
    id: UUID
    name: str
    created_at: datetime
    last_used_at: datetime | None
