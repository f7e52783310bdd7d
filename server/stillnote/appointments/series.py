"""Series arithmetic in local time, so that 10 am stays 10 am across daylight saving."""

from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo


def add_local_days(start: datetime, day_count: int, time_zone: ZoneInfo) -> datetime:
    """Return the same local time `day_count` days later. A skipped time moves forward."""
    if day_count == 0:
        # The addition would reset `fold`, and so move a time in the repeated hour.
        return start
    return (start.astimezone(time_zone) + timedelta(days=day_count)).astimezone(UTC)


def list_series_starts(
    first_start: datetime, interval_weeks: int, occurrence_count: int, time_zone: ZoneInfo
) -> list[datetime]:
    return [
        add_local_days(first_start, 7 * interval_weeks * index, time_zone)
        for index in range(occurrence_count)
    ]


def move_series_starts(
    starts: list[datetime], new_first_start: datetime, time_zone: ZoneInfo
) -> list[datetime]:
    """Give every start the local time of `new_first_start`, and keep the days between them."""
    local_dates = [start.astimezone(time_zone).date() for start in starts]
    return [
        add_local_days(new_first_start, (local_date - local_dates[0]).days, time_zone)
        for local_date in local_dates
    ]
