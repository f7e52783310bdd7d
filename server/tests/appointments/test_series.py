from datetime import UTC, datetime, timedelta

import pytest

from stillnote.appointments.series import list_series_starts
from tests.appointments.calendar_api import SYDNEY, TUESDAY
from tests.responses import get_error

WEEK = timedelta(weeks=1)


@pytest.fixture
async def series_ids(calendar):
    return (await calendar.book_series()).json()["ids"]


async def test_weekly_series_keeps_its_local_time_when_daylight_saving_ends(calendar, series_ids):
    assert await calendar.list_local_starts() == ["03-20 10:00", "03-27 10:00", "04-03 10:00"]


async def test_fortnightly_series_skips_alternate_weeks(calendar):
    await calendar.book_series(interval_weeks=2)

    assert await calendar.list_local_starts() == ["03-20 10:00", "04-03 10:00", "04-17 10:00"]


def test_skipped_local_time_moves_forward_for_one_occurrence():
    first_start = datetime(2040, 9, 30, 2, 30, tzinfo=SYDNEY)

    starts = list_series_starts(first_start, 1, 3, SYDNEY)

    assert [f"{start.astimezone(SYDNEY):%H:%M}" for start in starts] == ["02:30", "03:30", "02:30"]


def test_start_in_the_repeated_hour_is_kept():
    first_start = datetime(2040, 4, 1, 2, 30, fold=1, tzinfo=SYDNEY).astimezone(UTC)

    assert list_series_starts(first_start, 1, 2, SYDNEY)[0] == first_start


@pytest.mark.parametrize(
    "recurrence", [{"occurrence_count": 1}, {"occurrence_count": 53}, {"interval_weeks": 3}]
)
async def test_invalid_recurrence_is_refused(calendar, recurrence):
    assert get_error(await calendar.book_series(**recurrence)) == (422, "invalid_request")


async def test_one_clash_refuses_the_whole_series(calendar, factory):
    await factory.create_appointment(starts_at=TUESDAY + 2 * WEEK)

    response = await calendar.book_series()

    assert get_error(response) == (409, "double_booking")
    assert await calendar.list_local_starts() == ["04-03 10:00"]


async def test_move_changes_one_occurrence_by_default(calendar, series_ids):
    await calendar.update(series_ids[0], starts_at=TUESDAY.replace(hour=14))

    assert await calendar.list_local_starts() == ["03-20 14:00", "03-27 10:00", "04-03 10:00"]


async def test_following_occurrences_move_in_local_time(calendar, series_ids):
    starts_at = datetime(2040, 3, 29, 14, tzinfo=SYDNEY)

    await calendar.update(series_ids[1], starts_at=starts_at, scope="following")

    assert await calendar.list_local_starts() == ["03-20 10:00", "03-29 14:00", "04-05 14:00"]


async def test_series_moves_onto_its_own_later_times(calendar, series_ids):
    await calendar.update(series_ids[0], starts_at=TUESDAY + WEEK, scope="following")

    assert await calendar.list_local_starts() == ["03-27 10:00", "04-03 10:00", "04-10 10:00"]


async def test_two_occurrences_on_one_day_cannot_move_to_one_time(calendar, series_ids):
    await calendar.update(series_ids[1], starts_at=TUESDAY.replace(hour=14))

    response = await calendar.update(series_ids[0], scope="following")

    assert get_error(response) == (409, "series_overlap")


@pytest.mark.parametrize(
    ("scope", "expected_statuses"),
    [
        ("single", ["scheduled", "cancelled", "scheduled"]),
        ("following", ["scheduled", "cancelled", "cancelled"]),
    ],
)
async def test_cancellation_follows_its_scope(calendar, series_ids, scope, expected_statuses):
    await calendar.cancel(series_ids[1], scope=scope)

    assert await calendar.list_values("status") == expected_statuses
