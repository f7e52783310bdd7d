import secrets
from datetime import timedelta
from typing import Any

from sqlalchemy import delete
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.audit.models import AuditAction
from stillnote.audit.service import Actor, AuditEntry, commit_with_audit
from stillnote.audit_log.devices import record_device
from stillnote.auth.authenticator import CodeVerifier
from stillnote.auth.caller import Caller, get_sign_in_session
from stillnote.auth.lockout import fail_sign_in, get_user_for_update, require_unlocked
from stillnote.auth.models import (
    USER_AUTHENTICATOR_SECRET,
    SessionKind,
    SignInChallenge,
    SignInSession,
    User,
)
from stillnote.auth.passwords import verify_password
from stillnote.auth.schemas import (
    LoginRequest,
    LoginResponse,
    SecondFactorRequest,
    SessionResponse,
    UserResponse,
)
from stillnote.auth.tokens import generate_token, hash_token
from stillnote.clock import get_current_time
from stillnote.context import ServerContext
from stillnote.errors import ApiError
from stillnote.passkeys.sign_in import create_passkey_options, verify_passkey_assertion

CHALLENGE_DURATION = timedelta(minutes=5)
SESSION_DURATION = timedelta(hours=12)


class InvalidCredentialsError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "invalid_credentials", "The email or the password is wrong.")


class ChallengeExpiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "challenge_expired", "challengeId is unknown, used or expired.")


async def start_sign_in(
    database: AsyncSession, context: ServerContext, request: LoginRequest
) -> LoginResponse:
    user = await authenticate_password(database, request.email, request.password)
    passkey_challenge = secrets.token_bytes(32)
    passkey_options = await create_passkey_options(
        database, context.settings, user.id, passkey_challenge
    )
    challenge = SignInChallenge(
        user_id=user.id,
        kind=request.kind,
        device_id=request.device_id,
        device_name=request.device_name,
        passkey_challenge=passkey_challenge if passkey_options else None,
        expires_at=get_current_time() + CHALLENGE_DURATION,
    )
    await delete_expired_rows(database, SignInChallenge, user)
    database.add(challenge)
    await database.commit()
    return LoginResponse(challenge_id=challenge.id, passkey_options=passkey_options)


async def authenticate_password(database: AsyncSession, email: str, password: str) -> User:
    user = (await database.exec(select(User).filter_by(email=email, is_active=True))).first()
    password_hash = user.password_hash if user else None
    # Ending the transaction frees the connection while Argon2 runs.
    await database.commit()
    is_correct = await verify_password(password_hash, password)
    if user is None or password_hash is None:
        raise InvalidCredentialsError

    user = await get_user_for_update(database, user.id)
    require_unlocked(user)
    if not is_correct or user.password_hash != password_hash:
        await fail_sign_in(database, user, InvalidCredentialsError())
    return user


async def complete_sign_in(
    database: AsyncSession,
    context: ServerContext,
    code_verifier: CodeVerifier,
    request: SecondFactorRequest,
) -> tuple[SignInSession, User, str]:
    """Check the second factor, and return the new session, its user and its token."""
    challenge, user = await get_challenge_for_update(database, request)
    require_unlocked(user)
    if request.code is not None:
        await consume_code(database, context, code_verifier, user, request.code)
    else:
        await require_passkey(database, context, challenge, user, request.passkey_assertion)

    await database.delete(challenge)
    session, token = await commit_new_session(
        database,
        context,
        user,
        kind=challenge.kind,
        device_id=challenge.device_id,
        device_name=challenge.device_name,
    )
    return session, user, token


async def commit_new_session(
    database: AsyncSession,
    context: ServerContext,
    user: User,
    *earlier_entries: AuditEntry,
    kind: SessionKind,
    device_id: str,
    device_name: str,
) -> tuple[SignInSession, str]:
    """Sign in a user who has shown both factors, and return the session and its token."""
    token = generate_token()
    session = SignInSession(
        user_id=user.id,
        token_hash=hash_token(token),
        kind=kind,
        device_id=device_id,
        device_name=device_name,
        expires_at=get_current_time() + SESSION_DURATION,
    )
    user.failed_sign_in_count = 0
    user.locked_until = None
    await delete_expired_rows(database, SignInSession, user)
    database.add(session)
    await record_device(database, session)
    audit_key = context.key_store.get_audit_key(user.practice_id)
    actor = Actor(user.practice_id, audit_key, user.id, session.device_id)
    entry = AuditEntry(AuditAction.SIGN_IN, "session", session.id)
    await commit_with_audit(database, actor, *earlier_entries, entry)
    return session, token


async def get_challenge_for_update(
    database: AsyncSession, request: SecondFactorRequest
) -> tuple[SignInChallenge, User]:
    challenge = await database.get(SignInChallenge, request.challenge_id)
    if challenge is None:
        raise ChallengeExpiredError
    user = await get_user_for_update(database, challenge.user_id)
    # A concurrent request may have used the challenge while this one waited for the user's row.
    challenge = await database.get(SignInChallenge, request.challenge_id, populate_existing=True)
    if challenge is None or challenge.expires_at <= get_current_time() or not user.is_active:
        raise ChallengeExpiredError
    return challenge, user


async def consume_code(
    database: AsyncSession,
    context: ServerContext,
    code_verifier: CodeVerifier,
    user: User,
    code: str,
) -> None:
    cipher = context.key_store.get_cipher(user.practice_id)
    secret = cipher.decrypt_optional(USER_AUTHENTICATOR_SECRET, user.id, user.authenticator_secret)
    step = None if secret is None else code_verifier(secret, code, user.last_code_step)
    if step is None:
        error = ApiError(401, "invalid_code", "code is wrong or was already used.")
        await fail_sign_in(database, user, error)
    user.last_code_step = step


async def require_passkey(
    database: AsyncSession,
    context: ServerContext,
    challenge: SignInChallenge,
    user: User,
    assertion: dict[str, Any] | None,
) -> None:
    is_verified = (
        assertion is not None
        and challenge.passkey_challenge is not None
        and await verify_passkey_assertion(
            database, context.settings, user.id, challenge.passkey_challenge, assertion
        )
    )
    if not is_verified:
        error = ApiError(401, "invalid_passkey", "passkeyAssertion failed verification.")
        await fail_sign_in(database, user, error)


async def delete_expired_rows(
    database: AsyncSession, model: type[SignInChallenge | SignInSession], user: User
) -> None:
    await database.exec(
        delete(model).where(
            col(model.user_id) == user.id, col(model.expires_at) <= get_current_time()
        )
    )


def describe_session(session: SignInSession, user: User) -> SessionResponse:
    return SessionResponse(
        session_id=session.id,
        expires_at=session.expires_at,
        server_time=get_current_time(),
        user=UserResponse.model_validate(user),
    )


async def describe_current_session(database: AsyncSession, caller: Caller) -> SessionResponse:
    session = await get_sign_in_session(database, caller)
    return describe_session(session, await database.get_one(User, caller.user_id))


async def end_session(database: AsyncSession, caller: Caller) -> None:
    await database.exec(delete(SignInSession).filter_by(id=caller.session_id))
    await database.commit()
