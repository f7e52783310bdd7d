import base64
from datetime import timedelta

import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from stillnote.auth.cookie import SESSION_COOKIE_NAME
from stillnote.auth.models import SessionKind
from stillnote.clock import get_current_time
from stillnote.notes.models import NoteState
from tests.factories import BIOMETRIC_KEY, OTHER_BIOMETRIC_KEY, export_public_key
from tests.responses import get_error

SESSION_EXPIRED = (401, "session_expired")


def encode_public_key(private_key):
    return base64.b64encode(export_public_key(private_key)).decode()


@pytest.mark.parametrize(
    ("elapsed", "expected_status"),
    [(timedelta(hours=11, minutes=59), 200), (timedelta(hours=12), 401)],
)
async def test_phone_session_ends_after_12_hours(phone, time_machine, elapsed, expected_status):
    time_machine.move_to(get_current_time() + elapsed)

    assert (await phone.get("/auth/session")).status_code == expected_status


async def test_web_session_ends_after_15_idle_minutes(web, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=15))

    assert get_error(await web.get("/auth/session")) == SESSION_EXPIRED


async def test_activity_keeps_a_web_session_open(web, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=10))
    await web.get("/auth/session")
    time_machine.shift(timedelta(minutes=10))

    assert (await web.get("/auth/session")).status_code == 200


async def test_sign_out_ends_the_session(phone):
    await phone.post("/auth/logout")

    assert get_error(await phone.get("/auth/session")) == SESSION_EXPIRED


async def test_deactivation_ends_the_session(phone, factory):
    factory.user.is_active = False
    await factory.save(factory.user)

    assert get_error(await phone.get("/auth/session")) == SESSION_EXPIRED


async def test_web_token_is_not_a_bearer_token(anonymous, factory):
    session = await factory.create_session(SessionKind.WEB)
    anonymous.headers["Authorization"] = f"Bearer {session.token}"

    assert get_error(await anonymous.get("/auth/session")) == SESSION_EXPIRED


async def test_phone_token_is_not_a_cookie(anonymous, phone_session):
    anonymous.cookies[SESSION_COOKIE_NAME] = phone_session.token

    assert get_error(await anonymous.get("/auth/session")) == SESSION_EXPIRED


@pytest.mark.parametrize("origin", ["https://blog.stillnote.test", "null"])
async def test_cookie_write_from_another_origin_is_refused(web, origin):
    response = await web.post("/auth/logout", headers={"Origin": origin})

    assert get_error(response) == (403, "cross_origin_request")


async def test_cookie_write_from_the_public_url_is_accepted(web, settings):
    response = await web.post("/auth/logout", headers={"Origin": settings.public_url})

    assert response.status_code == 204


async def test_new_session_registers_a_biometric_key(create_http_client, factory):
    session = await factory.create_session(SessionKind.PHONE, biometric_public_key=None)
    phone = create_http_client(session)
    note = await factory.create_note(NoteState.DRAFTED)

    await phone.post("/auth/biometric-key", json={"publicKey": encode_public_key(BIOMETRIC_KEY)})

    body = {"requestId": str(note.id), "version": note.version, **session.create_signature()}
    assert (await phone.post(f"/notes/{note.id}/approve", json=body)).status_code == 200


async def test_same_biometric_key_can_be_registered_again(phone):
    body = {"publicKey": encode_public_key(BIOMETRIC_KEY)}

    assert (await phone.post("/auth/biometric-key", json=body)).status_code == 204


async def test_biometric_key_cannot_be_replaced(phone):
    body = {"publicKey": encode_public_key(OTHER_BIOMETRIC_KEY)}

    assert get_error(await phone.post("/auth/biometric-key", json=body)) == (409, "invalid_state")


@pytest.mark.parametrize(
    "public_key",
    [
        pytest.param("not a key", id="malformed"),
        pytest.param(encode_public_key(rsa.generate_private_key(65537, 1024)), id="RSA 1024"),
        pytest.param(encode_public_key(ec.generate_private_key(ec.SECP256R1())), id="P-256"),
    ],
)
async def test_unsuitable_biometric_key_is_refused(phone, public_key):
    response = await phone.post("/auth/biometric-key", json={"publicKey": public_key})

    assert get_error(response) == (422, "invalid_request")
