from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from dev.server.seed import seed_test_logins
from dev.server.settings import LOGINS
from tests.deployments import create_migrated_settings

SYDNEY = ZoneInfo("Australia/Sydney")
TUESDAY_MORNING = datetime(2027, 1, 12, 9, 41, tzinfo=SYDNEY)


@pytest.fixture
def settings(empty_database_url, tmp_path):
    """The test logins have fixed emails, so each test has its own database."""
    return create_migrated_settings(empty_database_url, tmp_path)


@pytest.fixture
def hannah(anonymous):
    anonymous.headers["Authorization"] = f"Bearer {LOGINS.token}"
    return anonymous


async def list_unstarted_appointments(client, now):
    midnight = now.replace(hour=0, minute=0)
    day = {"startsAt": midnight.isoformat(), "endsAt": (midnight + timedelta(days=1)).isoformat()}
    appointments = (await client.get("/today", params=day)).json()["appointments"]
    return [appointment for appointment in appointments if appointment["status"] == "scheduled"]


def list_upcoming_names(appointments, now):
    return [
        appointment["client"]["fullName"]
        for appointment in appointments
        if datetime.fromisoformat(appointment["endsAt"]) > now
    ]


@pytest.mark.parametrize(
    "now",
    [
        TUESDAY_MORNING,
        TUESDAY_MORNING.replace(hour=0, minute=5),
        TUESDAY_MORNING.replace(hour=23, minute=55),
        pytest.param(datetime(2027, 4, 4, 1, 45, tzinfo=SYDNEY), id="daylight saving ends"),
        pytest.param(datetime(2027, 10, 3, 1, 45, tzinfo=SYDNEY), id="daylight saving starts"),
    ],
    ids=str,
)
async def test_full_day_with_maya_next_at_any_hour(context, hannah, now):
    await seed_test_logins(context, now)

    appointments = await list_unstarted_appointments(hannah, now)

    assert len(appointments) == 9
    assert list_upcoming_names(appointments, now)[0] == "Maya Okafor"


@pytest.mark.parametrize("elapsed", [timedelta(hours=13), timedelta(days=2), timedelta(days=40)])
async def test_later_start_still_has_a_next_session(context, hannah, elapsed):
    await seed_test_logins(context, TUESDAY_MORNING)
    now = TUESDAY_MORNING + elapsed

    await seed_test_logins(context, now)

    appointments = await list_unstarted_appointments(hannah, now)
    assert len(appointments) >= 7
    assert list_upcoming_names(appointments, now)


async def test_immediate_restart_books_nothing_more(context, hannah):
    await seed_test_logins(context, TUESDAY_MORNING)
    expected = await list_unstarted_appointments(hannah, TUESDAY_MORNING)

    await seed_test_logins(context, TUESDAY_MORNING)

    assert await list_unstarted_appointments(hannah, TUESDAY_MORNING) == expected


async def test_maya_has_six_summaries_and_two_documents(seeded_logins, hannah):
    clients = (await hannah.get("/clients")).json()
    [maya] = [client for client in clients if client["fullName"] == "Maya Okafor"]

    client_file = (await hannah.get(f"/clients/{maya['id']}")).json()

    assert (len(client_file["summaries"]), len(client_file["documents"])) == (6, 2)
