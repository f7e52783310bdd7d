from datetime import timedelta

import pytest

from stillnote.auth.models import SessionKind
from stillnote.clock import get_current_time
from stillnote.passkeys.registration import MAX_PASSKEY_COUNT
from tests.passkeys.authenticator import (
    SoftwareAuthenticator,
    register_passkey,
    start_registration,
    submit_credential,
)
from tests.responses import get_error


@pytest.fixture
async def colleague_web(create_http_client, factory):
    return create_http_client(
        await factory.create_session(SessionKind.WEB, await factory.create_user())
    )


@pytest.fixture
async def credential(web, authenticator):
    return authenticator.create_credential((await start_registration(web)).json())


async def list_names(web):
    return [passkey["name"] for passkey in (await web.get("/account/passkeys")).json()]


async def test_registered_passkey_is_listed_for_its_user_only(web, colleague_web, authenticator):
    await register_passkey(web, authenticator)

    assert (await list_names(web), await list_names(colleague_web)) == (["Laptop"], [])


async def test_registration_needs_the_password(web):
    assert get_error(await start_registration(web, "wrong")) == (401, "invalid_credentials")


async def test_options_exclude_registered_passkeys(web, credential):
    await submit_credential(web, credential)

    options = (await start_registration(web)).json()

    assert [excluded["id"] for excluded in options["excludeCredentials"]] == [credential["id"]]


async def test_registration_challenge_is_single_use(web, credential):
    await submit_credential(web, credential)

    assert get_error(await submit_credential(web, credential)) == (409, "challenge_expired")


async def test_registration_challenge_expires(web, credential, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=5))

    assert get_error(await submit_credential(web, credential)) == (409, "challenge_expired")


async def test_credential_from_another_origin_is_refused(web, authenticator):
    authenticator.origin = "https://stillnote.example"

    assert get_error(await register_passkey(web, authenticator)) == (422, "invalid_passkey")


@pytest.mark.parametrize("response", [None, {}, {"clientDataJSON": "é", "attestationObject": "A"}])
async def test_malformed_credential_is_refused(web, credential, response):
    result = await submit_credential(web, credential | {"response": response})

    assert get_error(result) == (422, "invalid_passkey")


async def test_credential_id_of_another_user_is_refused(web, colleague_web, authenticator):
    await register_passkey(colleague_web, authenticator)

    assert get_error(await register_passkey(web, authenticator)) == (422, "invalid_passkey")


async def test_passkey_count_is_limited(web, settings):
    for _ in range(MAX_PASSKEY_COUNT):
        await register_passkey(web, SoftwareAuthenticator(settings.public_url))

    assert get_error(await start_registration(web)) == (409, "passkey_limit")


async def test_passkey_of_a_colleague_cannot_be_removed(web, colleague_web, authenticator):
    passkey = (await register_passkey(colleague_web, authenticator)).json()

    assert get_error(await web.delete(f"/account/passkeys/{passkey['id']}")) == (404, "not_found")


async def test_reinvitation_removes_passkeys(web, colleague_web, authenticator):
    await register_passkey(colleague_web, authenticator)
    colleague_id = (await colleague_web.get("/auth/session")).json()["user"]["id"]

    await web.post(f"/team/{colleague_id}/reinvite")

    # The credential id is free again only if its row has gone.
    assert (await register_passkey(web, authenticator)).status_code == 201


async def test_registration_and_removal_are_audited(web, factory, authenticator):
    passkey = (await register_passkey(web, authenticator)).json()
    await web.delete(f"/account/passkeys/{passkey['id']}")

    events = await factory.list_audit_events(entity="passkey")
    assert [event.action for event in events] == ["edit", "discard"]


async def test_association_files_name_no_app_by_default(anonymous):
    apple_response = await anonymous.get("/.well-known/apple-app-site-association")
    android_response = await anonymous.get("/.well-known/assetlinks.json")

    assert (apple_response.json()["webcredentials"]["apps"], android_response.json()) == ([], [])
