from fastapi import APIRouter, Response

from stillnote.auth import biometrics, service
from stillnote.auth.cookie import SESSION_COOKIE_NAME, set_session_cookie
from stillnote.auth.models import SessionKind
from stillnote.auth.schemas import (
    BiometricKeyRequest,
    LoginRequest,
    LoginResponse,
    SecondFactorRequest,
    SessionResponse,
    SignInResponse,
)
from stillnote.dependencies import (
    AnyCaller,
    ConfiguredCodeVerifier,
    Context,
    Database,
    PhoneCaller,
)

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def start_sign_in(body: LoginRequest, context: Context, database: Database) -> LoginResponse:
    return await service.start_sign_in(database, context, body)


@router.post("/mfa")
async def complete_sign_in(
    body: SecondFactorRequest,
    response: Response,
    context: Context,
    database: Database,
    code_verifier: ConfiguredCodeVerifier,
) -> SignInResponse:
    session, user, token = await service.complete_sign_in(database, context, code_verifier, body)
    is_web = session.kind is SessionKind.WEB
    if is_web:
        set_session_cookie(response, context.settings, token)
    return SignInResponse(
        **dict(service.describe_session(session, user)), token=None if is_web else token
    )


@router.post("/biometric-key", status_code=204)
async def register_biometric_key(
    body: BiometricKeyRequest, database: Database, caller: PhoneCaller
) -> None:
    await biometrics.register_biometric_key(database, caller, body.public_key)


@router.get("/session")
async def get_current_session(database: Database, caller: AnyCaller) -> SessionResponse:
    return await service.describe_current_session(database, caller)


@router.post("/logout", status_code=204)
async def sign_out(response: Response, database: Database, caller: AnyCaller) -> None:
    await service.end_session(database, caller)
    if caller.kind is SessionKind.WEB:
        response.delete_cookie(SESSION_COOKIE_NAME)
