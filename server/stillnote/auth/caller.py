from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.audit.service import Actor
from stillnote.auth.models import SessionKind, SignInSession, User
from stillnote.auth.tokens import hash_token
from stillnote.clock import get_current_time
from stillnote.encryption.cipher import PracticeCipher
from stillnote.encryption.key_store import KeyStore
from stillnote.errors import ApiError

WEB_IDLE_TIMEOUT = timedelta(minutes=15)
LAST_SEEN_RESOLUTION = timedelta(seconds=30)

SESSION_QUERY = (
    select(
        col(SignInSession.id),
        col(SignInSession.user_id),
        col(SignInSession.device_id),
        col(SignInSession.last_seen_at),
        col(SignInSession.expires_at),
        col(User.practice_id),
        col(User.is_practice_admin),
    )
    .join_from(SignInSession, User)
    .where(
        col(SignInSession.token_hash) == bindparam("token_hash"),
        col(SignInSession.kind) == bindparam("kind"),
        col(User.is_active),
    )
)


class SessionExpiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "session_expired", "The sign-in session is missing or has expired.")


@dataclass(frozen=True)
class Caller(Actor):
    """The signed-in user of a request, with the keys of their practice."""

    user_id: UUID
    session_id: UUID
    kind: SessionKind
    is_practice_admin: bool
    cipher: PracticeCipher


def is_session_expired(kind: SessionKind, expires_at: datetime, last_seen_at: datetime) -> bool:
    now = get_current_time()
    is_idle = kind is SessionKind.WEB and now - last_seen_at >= WEB_IDLE_TIMEOUT
    return is_idle or now >= expires_at


async def get_sign_in_session(
    database: AsyncSession, caller: Caller, *, for_update: bool = False
) -> SignInSession:
    session = await database.get(SignInSession, caller.session_id, with_for_update=for_update)
    if session is None:
        raise SessionExpiredError
    return session


async def authenticate_token(
    database: AsyncSession, key_store: KeyStore, token: str, kind: SessionKind
) -> Caller:
    connection = await database.connection()
    result = await connection.execute(
        SESSION_QUERY, {"token_hash": hash_token(token), "kind": kind}
    )
    session = result.first()
    if session is None or is_session_expired(kind, session.expires_at, session.last_seen_at):
        raise SessionExpiredError

    now = get_current_time()
    if now - session.last_seen_at >= LAST_SEEN_RESOLUTION:
        await database.exec(update(SignInSession).filter_by(id=session.id).values(last_seen_at=now))
        await database.commit()

    return Caller(
        practice_id=session.practice_id,
        audit_key=key_store.get_audit_key(session.practice_id),
        user_id=session.user_id,
        device_id=session.device_id,
        session_id=session.id,
        kind=kind,
        is_practice_admin=session.is_practice_admin,
        cipher=key_store.get_cipher(session.practice_id),
    )
