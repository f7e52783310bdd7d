import asyncio
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from stillnote.audit.models import AuditAction
from stillnote.clock import get_current_time
from tests.factories import PASSWORD, generate_current_code
from tests.responses import get_error

WRONG_CODE = "wrong!"


@pytest.fixture
def send_password(anonymous, factory):
    async def send(**fields):
        body = {
            "email": factory.user.email,
            "password": PASSWORD,
            "kind": "phone",
            "deviceId": "device-1",
            "deviceName": "Pixel 9",
        }
        return await anonymous.post("/auth/login", json=body | fields)

    return send


@pytest.fixture
def send_code(anonymous):
    async def send(login_response, code=None):
        body = {
            "challengeId": login_response.json()["challengeId"],
            "code": code or generate_current_code(),
        }
        return await anonymous.post("/auth/mfa", json=body)

    return send


async def send_wrong_passwords(send_password, attempt_count):
    return [await send_password(password="wrong") for _ in range(attempt_count)]


async def test_password_alone_gives_only_a_challenge(send_password):
    response = await send_password()

    assert response.json().keys() == {"challengeId", "passkeyOptions"}
    assert "set-cookie" not in response.headers


async def test_phone_sign_in_gives_a_bearer_token(anonymous, factory, send_password, send_code):
    token = (await send_code(await send_password())).json()["token"]

    response = await anonymous.get("/auth/session", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["user"] == {
        "id": str(factory.user.id),
        "practiceId": str(factory.practice.id),
        "displayName": "Hannah Reid",
        "email": factory.user.email,
        "mfaEnrolled": True,
        "role": "counsellor",
        "isPracticeAdmin": True,
    }


async def test_session_lasts_12_hours(send_password, send_code, time_machine):
    time_machine.move_to(get_current_time(), tick=False)

    response = await send_code(await send_password())

    expires_at = datetime.fromisoformat(response.json()["expiresAt"])
    assert expires_at == get_current_time() + timedelta(hours=12)


async def test_web_sign_in_puts_the_token_only_in_a_protected_cookie(send_password, send_code):
    response = await send_code(await send_password(kind="web"))

    assert response.json()["token"] is None
    assert {"HttpOnly", "SameSite=strict", "Secure"} <= set(
        response.headers["set-cookie"].split("; ")
    )


async def test_sign_in_is_audited_with_the_device(factory, send_password, send_code):
    await send_code(await send_password())

    [event] = await factory.list_audit_events(action=AuditAction.SIGN_IN)
    assert (event.user_id, event.device_id) == (factory.user.id, "device-1")


async def test_email_is_case_insensitive(factory, send_password):
    response = await send_password(email=factory.user.email.upper())

    assert response.status_code == 200


async def test_unknown_email_and_wrong_password_get_the_same_answer(send_password):
    unknown_email = await send_password(email="nobody@example.com")
    wrong_password = await send_password(password="wrong")

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


@pytest.mark.parametrize("columns", [{"is_active": False}, {"password_hash": None}])
async def test_deactivated_or_invited_user_cannot_sign_in(factory, send_password, columns):
    user = await factory.create_user(**columns)

    assert get_error(await send_password(email=user.email)) == (401, "invalid_credentials")


async def test_wrong_code_can_be_corrected(send_password, send_code):
    login_response = await send_password()

    assert get_error(await send_code(login_response, WRONG_CODE)) == (401, "invalid_code")
    assert (await send_code(login_response)).status_code == 200


async def test_code_is_single_use(send_password, send_code):
    code = generate_current_code()
    await send_code(await send_password(), code)

    assert get_error(await send_code(await send_password(), code)) == (401, "invalid_code")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(30, 200), (60, 401)])
async def test_code_is_valid_for_one_more_step(
    send_password, send_code, time_machine, age_seconds, expected_status
):
    time_machine.move_to(get_current_time(), tick=False)
    code = generate_current_code()
    time_machine.shift(age_seconds)

    assert (await send_code(await send_password(), code)).status_code == expected_status


async def test_challenge_is_single_use_under_concurrency(send_password, send_code):
    login_response = await send_password()

    responses = await asyncio.gather(send_code(login_response), send_code(login_response))

    assert {get_error(response) for response in responses} == {
        (200, None),
        (401, "challenge_expired"),
    }


async def test_challenge_expires_after_5_minutes(send_password, send_code, time_machine):
    login_response = await send_password()
    time_machine.move_to(get_current_time() + timedelta(minutes=5))

    assert get_error(await send_code(login_response)) == (401, "challenge_expired")


async def test_second_factor_is_required(anonymous):
    response = await anonymous.post("/auth/mfa", json={"challengeId": str(uuid4())})

    assert get_error(response) == (422, "invalid_request")


async def test_user_without_a_passkey_cannot_pass_with_an_assertion(anonymous, send_password):
    challenge_id = (await send_password()).json()["challengeId"]

    response = await anonymous.post(
        "/auth/mfa", json={"challengeId": challenge_id, "passkeyAssertion": {}}
    )

    assert get_error(response) == (401, "invalid_passkey")


async def test_fifth_failure_locks_the_account(send_password):
    responses = await send_wrong_passwords(send_password, 5)

    assert [response.status_code for response in responses] == [401, 401, 401, 401, 423]
    assert "lockedUntil" in responses[-1].json()["details"]


async def test_locked_account_refuses_the_correct_password(send_password):
    await send_wrong_passwords(send_password, 5)

    assert get_error(await send_password()) == (423, "account_locked")


async def test_locked_account_refuses_the_correct_code(send_password, send_code):
    login_response = await send_password()
    await send_wrong_passwords(send_password, 5)

    assert get_error(await send_code(login_response)) == (423, "account_locked")


async def test_wrong_passwords_and_wrong_codes_count_together(send_password, send_code):
    await send_wrong_passwords(send_password, 4)

    response = await send_code(await send_password(), WRONG_CODE)

    assert get_error(response) == (423, "account_locked")


async def test_concurrent_guesses_cannot_exceed_the_limit(send_password):
    responses = await asyncio.gather(*(send_password(password="wrong") for _ in range(12)))

    assert [response.status_code for response in responses].count(401) == 4


async def test_lock_ends_after_15_minutes(send_password, time_machine):
    await send_wrong_passwords(send_password, 5)
    time_machine.move_to(get_current_time() + timedelta(minutes=15))

    assert (await send_password()).status_code == 200


async def test_completed_sign_in_resets_the_failure_count(send_password, send_code):
    await send_wrong_passwords(send_password, 4)
    await send_code(await send_password())

    assert get_error(await send_password(password="wrong")) == (401, "invalid_credentials")
