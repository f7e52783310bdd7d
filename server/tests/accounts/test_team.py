import asyncio
from datetime import timedelta

import pytest

from stillnote.auth.models import SessionKind
from stillnote.clock import get_current_time
from stillnote.notes.models import NoteState
from tests.accounts.account_api import (
    accept_invitation,
    generate_email,
    get_member,
    get_token,
    invite_member,
    open_invitation,
    submit_password,
)
from tests.factories import PASSWORD
from tests.responses import get_error

LIFELINE = {"label": "Lifeline", "phone": "13 11 14"}


@pytest.fixture
async def colleague(factory):
    return await factory.create_user(display_name="Sarah Whitford")


@pytest.fixture
async def locked_colleague(factory):
    locked_until = get_current_time() + timedelta(minutes=15)
    return await factory.create_user(failed_sign_in_count=5, locked_until=locked_until)


async def get_status(web, user):
    return (await get_member(web, id=str(user.id)))["status"]


async def test_team_holds_only_the_practice(web, factory, colleague, other_factory):
    members = (await web.get("/team")).json()

    assert [member["email"] for member in members] == [factory.user.email, colleague.email]


async def test_any_web_user_lists_the_counsellors(create_http_client, factory, colleague):
    client = create_http_client(await factory.create_session(SessionKind.WEB, colleague))

    counsellors = (await client.get("/counsellors")).json()

    assert [item["displayName"] for item in counsellors] == ["Hannah Reid", "Sarah Whitford"]


async def test_invited_member_is_listed_as_invited(web):
    await invite_member(web, isPracticeAdmin=True)

    member = await get_member(web, displayName="Mei Tanaka")
    assert (member["status"], member["isPracticeAdmin"]) == ("invited", True)


async def test_unaccepted_invitation_is_listed_as_expired(
    web, create_http_client, factory, time_machine
):
    await invite_member(web)
    time_machine.move_to(get_current_time() + timedelta(days=8))
    later_web = create_http_client(await factory.create_session(SessionKind.WEB))

    assert (await get_member(later_web, displayName="Mei Tanaka"))["status"] == "invitationExpired"


async def test_email_of_an_existing_account_is_refused_in_any_case(web, colleague):
    response = await invite_member(web, email=colleague.email.upper())

    assert get_error(response) == (409, "email_in_use")


async def test_member_counts_unapproved_notes(web, factory):
    for state in NoteState:
        await factory.create_note(state)

    assert (await get_member(web))["unapprovedNoteCount"] == 3


async def test_member_counts_only_upcoming_appointments(web, factory):
    await factory.create_appointment()
    await factory.create_appointment(starts_at=get_current_time() - timedelta(days=1))

    assert (await get_member(web))["upcomingAppointmentCount"] == 1


@pytest.mark.parametrize("action", ["deactivate", "reinvite"])
async def test_action_ends_the_members_sessions(
    web, create_http_client, factory, colleague, action
):
    their_phone = create_http_client(await factory.create_session(SessionKind.PHONE, colleague))

    await web.post(f"/team/{colleague.id}/{action}")

    assert get_error(await their_phone.get("/practice")) == (401, "session_expired")


@pytest.mark.parametrize("action", ["deactivate", "reinvite"])
async def test_action_removes_the_members_password(web, anonymous, colleague, action):
    await web.post(f"/team/{colleague.id}/{action}")

    response = await submit_password(anonymous, colleague.email, PASSWORD)
    assert get_error(response) == (401, "invalid_credentials")


@pytest.mark.parametrize("action", ["deactivate", "reinvite"])
async def test_action_invalidates_the_earlier_link(web, anonymous, action):
    email = generate_email()
    token = get_token((await invite_member(web, email=email)).json())

    await web.post(f"/team/{(await get_member(web, email=email))['id']}/{action}")

    assert get_error(await open_invitation(anonymous, token)) == (410, "invitation_invalid")


@pytest.mark.parametrize("action", ["deactivate", "reinvite"])
async def test_action_on_the_own_account_is_refused(web, factory, action):
    assert get_error(await web.post(f"/team/{factory.user.id}/{action}")) == (409, "own_account")


@pytest.mark.parametrize("action", ["deactivate", "reinvite", "unlock"])
async def test_member_of_another_practice_is_not_found(web, other_factory, action):
    response = await web.post(f"/team/{other_factory.user.id}/{action}")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("action", "expected_entity"),
    [("deactivate", "deactivation"), ("reinvite", "invitation"), ("unlock", "lockout")],
)
async def test_action_is_audited(web, factory, colleague, action, expected_entity):
    await web.post(f"/team/{colleague.id}/{action}")

    [event] = await factory.list_audit_events()
    assert (event.entity, event.entity_id) == (expected_entity, colleague.id)


async def test_deactivated_member_is_listed_as_deactivated(web, colleague):
    await web.post(f"/team/{colleague.id}/deactivate")

    assert await get_status(web, colleague) == "deactivated"


async def test_reinvitation_brings_back_a_deactivated_member(web, anonymous, colleague):
    await web.post(f"/team/{colleague.id}/deactivate")

    link = (await web.post(f"/team/{colleague.id}/reinvite")).json()
    await accept_invitation(anonymous, get_token(link))

    assert await get_status(web, colleague) == "active"


async def test_locked_member_is_listed_as_locked(web, locked_colleague):
    assert await get_status(web, locked_colleague) == "locked"


async def test_unlocked_member_can_sign_in(web, anonymous, locked_colleague):
    await web.post(f"/team/{locked_colleague.id}/unlock")

    assert (await submit_password(anonymous, locked_colleague.email, PASSWORD)).status_code == 200


async def test_admin_makes_a_colleague_an_admin(web, factory, colleague):
    await web.put(f"/team/{colleague.id}/admin", json={"isPracticeAdmin": True})

    assert (await factory.reload(colleague)).is_practice_admin


async def test_admin_cannot_remove_their_own_access(web, factory):
    response = await web.put(f"/team/{factory.user.id}/admin", json={"isPracticeAdmin": False})

    assert get_error(response) == (409, "own_account")


async def test_two_admins_cannot_deactivate_each_other(web, create_http_client, factory):
    other_admin = await factory.create_user(is_practice_admin=True)
    other_web = create_http_client(await factory.create_session(SessionKind.WEB, other_admin))

    await asyncio.gather(
        web.post(f"/team/{other_admin.id}/deactivate"),
        other_web.post(f"/team/{factory.user.id}/deactivate"),
    )

    admins = [await factory.reload(user) for user in (factory.user, other_admin)]
    assert sum(admin.is_active for admin in admins) == 1


async def test_saved_crisis_lines_reach_the_phone(web, phone):
    crisis_lines = [{"label": "After hours", "phone": "+61 (2) 5550-1234"}, LIFELINE]

    await web.put("/practice/crisis-lines", json={"crisisLines": crisis_lines})

    assert (await phone.get("/practice")).json()["crisisLines"] == crisis_lines


@pytest.mark.parametrize(
    "crisis_lines",
    [[], [LIFELINE] * 21, [LIFELINE | {"phone": "call us"}], [LIFELINE | {"label": " "}]],
)
async def test_invalid_crisis_lines_are_refused(web, crisis_lines):
    response = await web.put("/practice/crisis-lines", json={"crisisLines": crisis_lines})

    assert get_error(response) == (422, "invalid_request")
