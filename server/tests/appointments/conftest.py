import pytest

from tests.appointments.calendar_api import Calendar


@pytest.fixture
async def calendar(web, factory):
    return Calendar(web, factory.user, await factory.create_client())
