from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.audit_log.models import Device
from stillnote.auth.models import SignInSession


async def record_device(database: AsyncSession, session: SignInSession) -> None:
    """Keep the first name of a device, so that a later sign-in cannot relabel past events."""
    await database.exec(
        insert(Device)
        .values(user_id=session.user_id, id=session.device_id, name=session.device_name)
        .on_conflict_do_nothing()
    )
