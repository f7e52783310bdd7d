import asyncio
import base64
from datetime import timedelta
from urllib.parse import parse_qs, urlsplit

import pytest
from sqlmodel import select

from stillnote.accounts.models import Invitation
from stillnote.clock import get_current_time
from tests.accounts.account_api import (
    NEW_PASSWORD,
    accept_invitation,
    build_acceptance,
    generate_email,
    get_token,
    invite_member,
    open_invitation,
    submit_password,
)
from tests.factories import generate_current_code
from tests.responses import get_error


@pytest.fixture
def email():
    return generate_email()


@pytest.fixture
async def token(web, email):
    return get_token((await invite_member(web, email=email)).json())


async def submit_both_factors(client, email, code):
    challenge = (await submit_password(client, email, NEW_PASSWORD)).json()
    return await client.post(
        "/auth/mfa", json={"challengeId": challenge["challengeId"], "code": code}
    )


async def test_link_holds_the_token_in_its_fragment(web, settings):
    url = (await invite_member(web)).json()["url"]

    assert url.startswith(f"{settings.public_url}/app/invitation#")


async def test_database_holds_no_token(database, token):
    token_hashes = (await database.exec(select(Invitation.token_hash))).all()

    assert token.encode() not in b"".join(token_hashes)


async def test_open_names_the_practice_and_the_invitee(anonymous, token, email):
    invitation = (await open_invitation(anonymous, token)).json()

    assert (invitation["practiceName"], invitation["displayName"], invitation["email"]) == (
        "Wattle Street Counselling",
        "Mei Tanaka",
        email,
    )


async def test_authenticator_uri_holds_the_secret(anonymous, token):
    invitation = (await open_invitation(anonymous, token)).json()

    parameters = parse_qs(urlsplit(invitation["authenticatorUri"]).query)
    assert parameters["secret"] == [invitation["authenticatorSecret"]]


async def test_each_open_returns_another_secret(anonymous, token):
    responses = [await open_invitation(anonymous, token) for _ in range(2)]

    assert len({response.json()["authenticatorSecret"] for response in responses}) == 2


async def test_unknown_token_is_refused(anonymous):
    assert get_error(await open_invitation(anonymous, "unknown")) == (410, "invitation_invalid")


async def test_invitation_expires_after_seven_days(anonymous, token, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=7))

    assert get_error(await open_invitation(anonymous, token)) == (410, "invitation_invalid")


async def test_acceptance_starts_a_web_session(anonymous, token, email):
    await accept_invitation(anonymous, token)

    user = (await anonymous.get("/auth/session")).json()["user"]
    assert (user["email"], user["mfaEnrolled"], user["isPracticeAdmin"]) == (email, True, False)


async def test_accepted_credentials_sign_in(anonymous, token, email, time_machine):
    acceptance = await build_acceptance(anonymous, token)
    await anonymous.post("/invitations/accept", json=acceptance)
    time_machine.move_to(get_current_time() + timedelta(minutes=1))

    code = generate_current_code(base64.b32decode(acceptance["authenticatorSecret"]))

    assert (await submit_both_factors(anonymous, email, code)).status_code == 200


async def test_enrolment_code_cannot_sign_in_again(anonymous, token, email):
    acceptance = await build_acceptance(anonymous, token)
    await anonymous.post("/invitations/accept", json=acceptance)

    response = await submit_both_factors(anonymous, email, acceptance["code"])

    assert get_error(response) == (401, "invalid_code")


async def test_concurrent_acceptances_use_the_invitation_once(anonymous, token):
    acceptance = await build_acceptance(anonymous, token)

    responses = await asyncio.gather(
        *(anonymous.post("/invitations/accept", json=acceptance) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [204, 410, 410]


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"authenticatorSecret": "A" * 32}, (401, "invalid_code")),
        ({"authenticatorSecret": "AAAA"}, (422, "invalid_request")),
        ({"password": "x" * 11}, (422, "invalid_request")),
    ],
)
async def test_refused_acceptance_leaves_the_invitation_open(
    anonymous, token, fields, expected_error
):
    response = await accept_invitation(anonymous, token, **fields)

    assert get_error(response) == expected_error
    assert (await open_invitation(anonymous, token)).status_code == 200


async def test_invitation_and_acceptance_are_audited(anonymous, token, factory):
    await accept_invitation(anonymous, token)

    entities = [event.entity for event in await factory.list_audit_events()]
    assert entities == ["invitation", "enrolment", "session"]
