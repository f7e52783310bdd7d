from datetime import timedelta

import pytest

from stillnote.clients.models import ClientStatus, ConsentKind
from stillnote.clock import get_current_time
from stillnote.intake.models import IntakeStatus
from stillnote.notes.models import NoteState
from tests.intake.forms import create_received_form


def add_days(day_count):
    return get_current_time() + timedelta(days=day_count)


async def create_expiring_client(factory, day_count, **fields):
    client = await factory.create_client(consents=(), **fields)
    await factory.create_consent(
        client, ConsentKind.RECORDING, granted_at=add_days(-400), expires_at=add_days(day_count)
    )
    return client


async def get_items(web, name):
    return (await web.get("/attention")).json()[name]


async def test_expiring_consent_names_its_client_and_kind(web, factory):
    await create_expiring_client(factory, 12, full_name="Grace Kim")

    [consent] = await get_items(web, "consents")

    assert (consent["clientName"], consent["kind"]) == ("Grace Kim", "recording")


@pytest.mark.parametrize(("day_count", "expected_count"), [(31, 0), (29, 1), (-29, 1), (-31, 0)])
async def test_consent_is_listed_within_30_days_of_its_expiry(
    web, factory, day_count, expected_count
):
    await create_expiring_client(factory, day_count)

    assert len(await get_items(web, "consents")) == expected_count


async def test_long_expired_consent_is_listed_while_its_client_is_booked(web, factory):
    await factory.create_appointment(await create_expiring_client(factory, -90))

    assert len(await get_items(web, "consents")) == 1


@pytest.mark.parametrize("column_name", ["granted_at", "expires_at", "revoked_at"])
async def test_consent_that_a_later_one_replaces_is_not_listed(web, factory, column_name):
    client = await create_expiring_client(factory, -5)
    time = add_days(365 if column_name == "expires_at" else -1)
    await factory.create_consent(client, ConsentKind.RECORDING, **{column_name: time})

    assert await get_items(web, "consents") == []


async def test_consents_of_closed_and_foreign_clients_are_not_listed(web, factory, other_factory):
    await create_expiring_client(factory, 5, status=ClientStatus.CLOSED)
    await create_expiring_client(other_factory, 5)

    assert await get_items(web, "consents") == []


async def test_only_the_practices_received_forms_are_listed(web, factory, other_factory):
    form = await create_received_form(factory)
    await create_received_form(factory, status=IntakeStatus.ACCEPTED)
    await create_received_form(other_factory)

    assert [item["id"] for item in await get_items(web, "intakeForms")] == [str(form.id)]


async def test_awaiting_summaries_are_the_callers_transcribed_and_drafted_notes(web, factory):
    for state in NoteState:
        await factory.create_note(state)
    colleague = await factory.create_user()
    await factory.create_note(appointment=await factory.create_appointment(counsellor=colleague))

    assert await get_items(web, "awaitingSummaryCount") == 2
