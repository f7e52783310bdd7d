from datetime import timedelta

from stillnote.auth.models import SessionKind
from stillnote.clock import get_current_time
from tests.accounts.account_api import NEW_PASSWORD, submit_password
from tests.factories import PASSWORD, generate_current_code
from tests.responses import get_error


async def change_password(web, current_password=PASSWORD, new_password=NEW_PASSWORD):
    return await web.put(
        "/account/password", json={"currentPassword": current_password, "newPassword": new_password}
    )


async def test_new_password_replaces_the_old(web, anonymous, factory):
    await change_password(web)

    assert (await submit_password(anonymous, factory.user.email, NEW_PASSWORD)).status_code == 200
    assert (await submit_password(anonymous, factory.user.email, PASSWORD)).status_code == 401


async def test_password_change_ends_only_the_other_sessions(web, phone):
    await change_password(web)

    assert (await phone.get("/practice")).status_code == 401
    assert (await web.get("/practice")).status_code == 200


async def test_password_change_ends_a_pending_sign_in(web, anonymous, factory):
    challenge = (await submit_password(anonymous, factory.user.email, PASSWORD)).json()

    await change_password(web)

    response = await anonymous.post(
        "/auth/mfa", json={"challengeId": challenge["challengeId"], "code": generate_current_code()}
    )
    assert get_error(response) == (401, "challenge_expired")


async def test_password_change_is_audited(web, factory):
    await change_password(web)

    assert [event.entity for event in await factory.list_audit_events()] == ["password"]


async def test_wrong_current_passwords_count_towards_the_lockout(web):
    responses = [await change_password(web, current_password="wrong") for _ in range(5)]

    assert [response.status_code for response in responses] == [401, 401, 401, 401, 423]


async def test_short_new_password_is_refused(web):
    assert get_error(await change_password(web, new_password="x" * 11)) == (422, "invalid_request")


async def test_devices_mark_the_current_session(web, phone):
    devices = (await web.get("/account/sessions")).json()

    assert {device["kind"]: device["isCurrent"] for device in devices} == {
        "web": True,
        "phone": False,
    }


async def test_devices_omit_ended_sessions_and_other_users(web, factory):
    earlier = get_current_time() - timedelta(minutes=20)
    await factory.create_session(SessionKind.PHONE, expires_at=earlier)
    await factory.create_session(SessionKind.WEB, last_seen_at=earlier)
    await factory.create_session(SessionKind.PHONE, await factory.create_user())

    assert len((await web.get("/account/sessions")).json()) == 1


async def test_signed_out_phone_loses_access(web, phone, phone_session):
    await web.delete(f"/account/sessions/{phone_session.id}")

    assert get_error(await phone.get("/practice")) == (401, "session_expired")


async def test_session_of_a_colleague_is_not_found(web, factory):
    session = await factory.create_session(SessionKind.PHONE, await factory.create_user())

    assert get_error(await web.delete(f"/account/sessions/{session.id}")) == (404, "not_found")
