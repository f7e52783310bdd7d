"""What users do to their own account."""

from uuid import UUID

from sqlalchemy import delete
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.accounts.schemas import ChangePasswordRequest, SignedInDevice
from stillnote.audit.models import AuditAction
from stillnote.audit.service import AuditEntry, commit_with_audit
from stillnote.auth.caller import Caller, is_session_expired
from stillnote.auth.models import SignInChallenge, SignInSession, User
from stillnote.auth.passwords import hash_password
from stillnote.auth.service import authenticate_password
from stillnote.errors import NotFoundError


async def confirm_password(database: AsyncSession, caller: Caller, password: str) -> User:
    """Return the caller's locked row. A wrong `password` counts towards the lockout."""
    user = await database.get_one(User, caller.user_id)
    return await authenticate_password(database, user.email, password)


async def change_password(
    database: AsyncSession, caller: Caller, request: ChangePasswordRequest
) -> None:
    """Also ends every other session and pending sign-in, which the old password started."""
    user = await confirm_password(database, caller, request.current_password)
    user.password_hash = await hash_password(request.new_password)
    await database.exec(delete(SignInChallenge).filter_by(user_id=user.id))
    await database.exec(
        delete(SignInSession).where(
            col(SignInSession.user_id) == user.id, col(SignInSession.id) != caller.session_id
        )
    )
    await commit_with_audit(database, caller, AuditEntry(AuditAction.EDIT, "password", user.id))


async def list_devices(database: AsyncSession, caller: Caller) -> list[SignedInDevice]:
    sessions = await database.exec(
        select(SignInSession)
        .filter_by(user_id=caller.user_id)
        .order_by(col(SignInSession.created_at).desc())
    )
    return [
        SignedInDevice(
            id=session.id,
            kind=session.kind,
            device_name=session.device_name,
            last_seen_at=session.last_seen_at,
            is_current=session.id == caller.session_id,
        )
        for session in sessions
        if not is_session_expired(session.kind, session.expires_at, session.last_seen_at)
    ]


async def sign_out_device(database: AsyncSession, caller: Caller, session_id: UUID) -> None:
    result = await database.exec(
        delete(SignInSession).filter_by(id=session_id, user_id=caller.user_id)
    )
    if result.rowcount == 0:
        raise NotFoundError("session")
    await commit_with_audit(
        database, caller, AuditEntry(AuditAction.DISCARD, "session", session_id)
    )
