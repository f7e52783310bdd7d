"""Issuing invitations. No function here commits."""

from datetime import timedelta
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.accounts.models import Invitation
from stillnote.accounts.schemas import InvitationLink, InviteMemberRequest
from stillnote.auth.models import SignInChallenge, SignInSession, User
from stillnote.auth.tokens import generate_token, hash_token
from stillnote.clock import get_current_time
from stillnote.errors import ApiError
from stillnote.passkeys.models import Passkey, PasskeyRegistration

INVITATION_LIFETIME = timedelta(days=7)


class EmailInUseError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "email_in_use", "An account with this email exists.")


async def add_user(database: AsyncSession, practice_id: UUID, member: InviteMemberRequest) -> User:
    user = User(practice_id=practice_id, **member.model_dump())
    database.add(user)
    try:
        await database.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise EmailInUseError from None
        raise
    return user


async def issue_invitation(database: AsyncSession, user: User, public_url: str) -> InvitationLink:
    """Return a single-use link that replaces any earlier one."""
    token = generate_token()
    expires_at = get_current_time() + INVITATION_LIFETIME
    await database.merge(
        Invitation(user_id=user.id, token_hash=hash_token(token), expires_at=expires_at)
    )
    # Browsers do not send the fragment, so the token reaches no access log.
    return InvitationLink(url=f"{public_url}/app/invitation#{token}", expires_at=expires_at)


async def reset_sign_in(database: AsyncSession, user: User) -> None:
    """Remove every credential, session and invitation of `user`."""
    user.password_hash = None
    user.authenticator_secret = None
    user.last_code_step = 0
    user.failed_sign_in_count = 0
    user.locked_until = None
    for table in (SignInSession, SignInChallenge, Passkey, PasskeyRegistration, Invitation):
        await database.exec(delete(table).filter_by(user_id=user.id))
