from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, func, or_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.appointments.models import Appointment, AppointmentStatus
from stillnote.appointments.schemas import Clash
from stillnote.auth.caller import Caller
from stillnote.auth.models import User
from stillnote.clients.models import CLIENT_FULL_NAME, Client
from stillnote.errors import ApiError

Period = tuple[datetime, datetime]


async def lock_calendar(database: AsyncSession, practice_id: UUID) -> None:
    """Serialise the practice's bookings until the transaction ends."""
    lock_key = func.hashtextextended(f"calendar:{practice_id}", 0)
    await database.exec(select(func.pg_advisory_xact_lock(lock_key)))


async def require_no_clashes(
    database: AsyncSession,
    caller: Caller,
    *,
    counsellor_id: UUID,
    client_id: UUID,
    periods: list[Period],
    ignored_ids: Collection[UUID] = (),
) -> None:
    """Raise `double_booking` if the counsellor or the client is booked in any of `periods`."""
    overlaps = (
        and_(col(Appointment.starts_at) < ends_at, col(Appointment.ends_at) > starts_at)
        for starts_at, ends_at in periods
    )
    rows = await database.exec(
        select(Appointment, col(Client.full_name), User.display_name)
        .join_from(Appointment, Client)
        .join_from(Appointment, User)
        .where(
            or_(
                col(Appointment.counsellor_id) == counsellor_id,
                col(Appointment.client_id) == client_id,
            ),
            or_(*overlaps),
            Appointment.status != AppointmentStatus.CANCELLED,
            col(Appointment.id).not_in(ignored_ids),
        )
        .order_by(col(Appointment.starts_at))
    )
    clashes = [
        Clash(
            client_name=caller.cipher.decrypt(CLIENT_FULL_NAME, appointment.client_id, full_name),
            counsellor_name=counsellor_name,
            starts_at=appointment.starts_at,
            ends_at=appointment.ends_at,
        )
        for appointment, full_name, counsellor_name in rows
    ]
    if clashes:
        message = "The counsellor or the client has an appointment at that time."
        raise ApiError(409, "double_booking", message, {"clashes": clashes})
