"""Wrong passwords and wrong second factors count together, until a sign-in completes."""

from datetime import timedelta
from typing import NoReturn
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.auth.models import User
from stillnote.clock import get_current_time
from stillnote.errors import ApiError

MAX_FAILED_SIGN_IN_COUNT = 5
LOCKOUT_DURATION = timedelta(minutes=15)


async def get_user_for_update(database: AsyncSession, user_id: UUID) -> User:
    """Serialise a user's attempts, so that concurrent guesses cannot exceed the limit."""
    return await database.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


def require_unlocked(user: User) -> None:
    if user.locked_until and user.locked_until > get_current_time():
        raise ApiError(
            423,
            "account_locked",
            "The account is locked after too many failed sign-ins.",
            {"lockedUntil": user.locked_until},
        )


async def fail_sign_in(database: AsyncSession, user: User, error: ApiError) -> NoReturn:
    """Commit the failure, then raise `error`, or `account_locked` if it reached the limit."""
    user.failed_sign_in_count += 1
    if user.failed_sign_in_count >= MAX_FAILED_SIGN_IN_COUNT:
        user.locked_until = get_current_time() + LOCKOUT_DURATION
    await database.commit()
    require_unlocked(user)
    raise error
