from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.practices.models import Practice


async def load_time_zone(database: AsyncSession, practice_id: UUID) -> ZoneInfo:
    return ZoneInfo((await database.get_one(Practice, practice_id)).time_zone)


def get_start_of_day(day: date, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, time_zone)


def get_end_of_day(day: date, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.max, time_zone)
