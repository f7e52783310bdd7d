from datetime import datetime
from typing import Annotated, Any, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from stillnote.auth.models import Role, SessionKind
from stillnote.schemas import ApiModel, Email, Name, SafeText, ShortText

Password = Annotated[str, StringConstraints(min_length=1, max_length=1024), SafeText]
Base64Text = Annotated[str, StringConstraints(min_length=1, max_length=4096), SafeText]


class LoginRequest(ApiModel):
    email: Email
    password: Password
    kind: SessionKind
    device_id: Name
    device_name: ShortText


class LoginResponse(ApiModel):
    challenge_id: UUID
    passkey_options: dict[str, Any] | None


class SecondFactorRequest(ApiModel):
    challenge_id: UUID
    code: ShortText | None = None
    passkey_assertion: dict[str, Any] | None = None

    @model_validator(mode="after")
    def require_one_factor(self) -> Self:
        if (self.code is None) == (self.passkey_assertion is None):
            raise ValueError("needs exactly one of code and passkeyAssertion")
        return self


class UserResponse(ApiModel):
    id: UUID
    practice_id: UUID
    display_name: str
    email: str
    mfa_enrolled: bool
    role: Role
    is_practice_admin: bool


class SessionResponse(ApiModel):
    session_id: UUID
    expires_at: datetime
    server_time: datetime
    user: UserResponse


class SignInResponse(SessionResponse):
    token: str | None = Field(description="Null for a web session, whose token is in a cookie.")


class BiometricKeyRequest(ApiModel):
    public_key: Base64Text = Field(description="An RSA SubjectPublicKeyInfo, DER in base64.")


class BiometricSignature(ApiModel):
    signed_at: int = Field(ge=0, le=2**53 - 1, description="Milliseconds since the Unix epoch.")
    signature: Base64Text = Field(
        description="RSA PKCS#1 v1.5 with SHA-256 over `<sessionId>:<signedAt>`, in base64."
    )
