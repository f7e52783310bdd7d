from datetime import UTC, datetime

import pytest

from stillnote.clients.models import ConsentKind
from stillnote.clock import get_current_time


@pytest.fixture
async def client(factory):
    return await factory.create_client(consents=())


async def read_consents(web, client):
    return (await web.get(f"/clients/{client.id}")).json()["consents"]


async def grant_recording(web, client, expires_on=None):
    grant = {"kind": "recording", "expiresOn": expires_on}
    return await web.post(f"/clients/{client.id}/consents", json=grant)


async def test_consent_has_no_expiry_by_default(web, client):
    await grant_recording(web, client)

    [consent] = await read_consents(web, client)
    assert (consent["kind"], consent["expiresAt"], consent["revoked"]) == ("recording", None, False)


async def test_consent_expires_at_the_end_of_the_practices_day(web, client):
    await grant_recording(web, client, "2099-06-30")

    [consent] = await read_consents(web, client)
    expected_time = datetime(2099, 6, 30, 13, 59, 59, 999_999, tzinfo=UTC)
    assert datetime.fromisoformat(consent["expiresAt"]) == expected_time


async def test_expiry_in_the_past_is_refused(web, client):
    response = await grant_recording(web, client, "2020-01-01")

    assert response.json()["code"] == "expiry_in_past"
    assert await read_consents(web, client) == []


async def test_renewal_ends_the_previous_consent_without_a_gap(web, factory, client):
    await factory.create_consent(client, ConsentKind.RECORDING)

    await grant_recording(web, client, "2099-06-30")

    renewal, previous_consent = await read_consents(web, client)
    assert previous_consent["expiresAt"] == renewal["grantedAt"]


async def test_revocation_ends_every_valid_consent_of_only_that_kind(web, factory, client):
    for kind in (ConsentKind.RECORDING, ConsentKind.RECORDING, ConsentKind.TREATMENT):
        await factory.create_consent(client, kind)

    await web.post(f"/clients/{client.id}/consents/recording/revoke")

    consents = await read_consents(web, client)
    assert [consent["kind"] for consent in consents if not consent["revoked"]] == ["treatment"]


async def test_repeated_revocation_keeps_the_first_time(web, factory, client):
    revoked_at = get_current_time()
    consent = await factory.create_consent(client, ConsentKind.RECORDING, revoked_at=revoked_at)

    await web.post(f"/clients/{client.id}/consents/recording/revoke")

    assert (await factory.reload(consent)).revoked_at == revoked_at


async def test_grant_and_revocation_are_audited(web, factory, client):
    await grant_recording(web, client)
    await web.post(f"/clients/{client.id}/consents/recording/revoke")

    assert len(await factory.list_audit_events(entity="consent", client_id=client.id)) == 2
