import asyncio
from urllib.parse import urlsplit

import pytest
import time_machine
from sqlalchemy import text

from stillnote.clock import get_current_time
from stillnote.intake.links import LINK_LIFETIME
from tests.intake.forms import ANSWERS


@pytest.fixture
async def client(factory):
    return await factory.create_client(consents=())


@pytest.fixture
async def link(web, client):
    return (await web.post("/intake-forms", json={"clientId": str(client.id)})).json()


@pytest.fixture
def token(link):
    return urlsplit(link["url"]).fragment


def submit(anonymous, token, **answers):
    return anonymous.post("/intake/submit", json={"token": token, "answers": ANSWERS | answers})


async def test_token_is_only_in_the_fragment(link, token):
    assert link["url"] == f"https://stillnote.test/app/intake#{token}"


async def test_link_for_a_client_of_another_practice_is_not_found(web, other_factory):
    client = await other_factory.create_client()

    response = await web.post("/intake-forms", json={"clientId": str(client.id)})

    assert response.status_code == 404


async def test_blank_form_has_the_practices_crisis_lines(anonymous, factory, token):
    response = await anonymous.post("/intake/open", json={"token": token})

    assert response.json()["crisisLines"] == factory.practice.crisis_lines


async def test_blank_form_holds_nothing_about_the_client(anonymous, token):
    response = await anonymous.post("/intake/open", json={"token": token})

    assert response.json().keys() == {"practiceName", "crisisLines", "consentStatements"}


async def test_submission_awaits_review(web, anonymous, token):
    await submit(anonymous, token)

    [form] = (await web.get("/intake-forms")).json()
    assert form["status"] == "received"


async def test_submission_leaves_the_client_unchanged(web, anonymous, client, token):
    previous_file = (await web.get(f"/clients/{client.id}")).json()

    await submit(anonymous, token)

    assert (await web.get(f"/clients/{client.id}")).json() == previous_file


async def test_submission_is_audited_without_a_user(anonymous, factory, client, token):
    await submit(anonymous, token)

    [event] = await factory.list_audit_events(user_id=None)
    assert (event.entity, event.client_id) == ("intakeForm", client.id)


async def test_database_holds_neither_token_nor_answers(anonymous, database, link, token):
    await submit(anonymous, token)

    query = text("SELECT token_hash || submission FROM intake_forms WHERE id = :id")
    stored_bytes = await database.scalar(query, {"id": link["id"]})
    assert token.encode() not in stored_bytes
    assert ANSWERS["reason"].encode() not in stored_bytes


async def test_used_link_does_not_open(anonymous, token):
    await submit(anonymous, token)

    response = await anonymous.post("/intake/open", json={"token": token})

    assert (response.status_code, response.json()["code"]) == (410, "intake_link_used")


async def test_only_one_of_concurrent_submissions_succeeds(anonymous, token):
    responses = await asyncio.gather(*(submit(anonymous, token) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [204, 410, 410]


async def test_expired_link_is_refused(anonymous, token):
    with time_machine.travel(get_current_time() + LINK_LIFETIME):
        response = await submit(anonymous, token)

    assert response.json()["code"] == "intake_link_expired"


async def test_cancelled_link_is_refused(web, anonymous, link, token):
    await web.post(f"/intake-forms/{link['id']}/cancel")

    assert (await submit(anonymous, token)).json()["code"] == "intake_link_expired"


async def test_new_link_cancels_the_previous_one(web, anonymous, client, token):
    await web.post("/intake-forms", json={"clientId": str(client.id)})

    assert (await submit(anonymous, token)).json()["code"] == "intake_link_expired"


async def test_unknown_token_is_not_found(anonymous):
    assert (await submit(anonymous, "unknown")).status_code == 404


async def test_unanswered_consent_is_refused_and_keeps_the_link_usable(anonymous, token):
    response = await submit(anonymous, token, consents={"treatment": True})

    assert response.status_code == 422
    assert (await submit(anonymous, token)).status_code == 204


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/accept")])
async def test_unused_link_cannot_be_reviewed(web, link, method, suffix):
    response = await web.request(method, f"/intake-forms/{link['id']}{suffix}")

    assert response.json()["code"] == "invalid_state"
