from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.auth.caller import Caller
from stillnote.auth.models import User
from stillnote.errors import NotFoundError


async def get_member(database: AsyncSession, caller: Caller, user_id: UUID) -> User:
    user = await database.get(User, user_id)
    if user is None or user.practice_id != caller.practice_id:
        raise NotFoundError("team member")
    return user
