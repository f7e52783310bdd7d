import asyncio

import pytest

from stillnote.clients.models import ConsentKind
from stillnote.clock import get_current_time
from tests.exports.pdf_text import extract_pdf_text
from tests.factories import PROFILE
from tests.intake.forms import create_received_form


async def read_client(web, form):
    return (await web.get(f"/clients/{form.client_id}")).json()


async def accept_and_read_client(web, form):
    (await web.post(f"/intake-forms/{form.id}/accept")).raise_for_status()
    return await read_client(web, form)


def list_valid_kinds(client_file):
    consents = client_file["consents"]
    return sorted(c["kind"] for c in consents if not c["revoked"] and not c["expiresAt"])


async def test_list_excludes_other_practices(web, other_factory):
    await create_received_form(other_factory)

    assert (await web.get("/intake-forms")).json() == []


async def test_list_is_filtered_by_client(web, factory):
    form = await create_received_form(factory)
    await create_received_form(factory)

    response = await web.get("/intake-forms", params={"clientId": str(form.client_id)})

    assert [item["id"] for item in response.json()] == [str(form.id)]


async def test_review_shows_the_answers_beside_the_current_profile(web, factory):
    form = await create_received_form(factory)

    detail = (await web.get(f"/intake-forms/{form.id}")).json()

    assert detail["submission"]["profile"]["fullName"] == "Ruth Adler"
    assert detail["currentProfile"]["fullName"] == PROFILE.full_name


async def test_review_says_what_each_consent_answer_will_do(web, factory):
    client = await factory.create_client(consents=[ConsentKind.RECORDING])
    consents = {"treatment": True, "recording": False, "aiProcessing": False}
    form = await create_received_form(factory, client, consents=consents)

    detail = (await web.get(f"/intake-forms/{form.id}")).json()

    expected_effects = {"treatment": "grant", "recording": "revoke", "aiProcessing": "none"}
    assert detail["consentEffects"] == expected_effects


@pytest.mark.parametrize(
    ("method", "suffix", "expected_action"),
    [("GET", "", "view"), ("POST", "/accept", "approve"), ("POST", "/dismiss", "discard")],
)
async def test_review_step_is_audited(web, factory, method, suffix, expected_action):
    form = await create_received_form(factory)

    await web.request(method, f"/intake-forms/{form.id}{suffix}")

    [event] = await factory.list_audit_events(entity_id=form.id)
    assert event.action == expected_action


async def test_acceptance_updates_the_client(web, factory):
    client_file = await accept_and_read_client(web, await create_received_form(factory))

    assert client_file["fullName"] == "Ruth Adler"
    assert client_file["emergencyContact"] == "Sam Adler, son, 0491 570 157"


async def test_unanswered_field_keeps_the_value_on_file(web, factory):
    form = await create_received_form(factory, phone="")

    assert (await accept_and_read_client(web, form))["phone"] == PROFILE.phone


async def test_acceptance_records_only_the_agreed_consents(web, factory):
    client_file = await accept_and_read_client(web, await create_received_form(factory))

    assert list_valid_kinds(client_file) == ["aiProcessing", "treatment"]


async def test_declined_consent_revokes_the_one_on_file(web, factory):
    client = await factory.create_client(consents=[ConsentKind.RECORDING])

    client_file = await accept_and_read_client(web, await create_received_form(factory, client))

    assert "recording" not in list_valid_kinds(client_file)


async def test_consent_withdrawn_after_submission_is_not_granted_again(web, factory):
    client = await factory.create_client(consents=())
    form = await create_received_form(factory, client)
    await factory.create_consent(client, ConsentKind.AI_PROCESSING, revoked_at=get_current_time())

    assert list_valid_kinds(await accept_and_read_client(web, form)) == ["treatment"]


async def test_consent_granted_after_submission_is_not_revoked(web, factory):
    client = await factory.create_client(consents=())
    form = await create_received_form(factory, client)
    await factory.create_consent(client, ConsentKind.RECORDING, granted_at=get_current_time())

    assert "recording" in list_valid_kinds(await accept_and_read_client(web, form))


async def test_acceptance_files_a_pdf_with_the_answers_and_consent_wording(web, factory):
    client_file = await accept_and_read_client(web, await create_received_form(factory))

    [document] = client_file["documents"]
    text = extract_pdf_text((await web.get(f"/documents/{document['id']}/content")).content)
    assert "My partner died in March." in text
    assert "Turning sessions into text: not agreed" in text
    assert "The audio is not kept" in text


async def test_concurrent_acceptances_file_one_document(web, factory):
    form = await create_received_form(factory)

    await asyncio.gather(*(web.post(f"/intake-forms/{form.id}/accept") for _ in range(3)))

    assert len((await read_client(web, form))["documents"]) == 1


async def test_dismissed_form_cannot_be_accepted(web, factory):
    form = await create_received_form(factory)
    await web.post(f"/intake-forms/{form.id}/dismiss")

    response = await web.post(f"/intake-forms/{form.id}/accept")

    assert response.json()["code"] == "invalid_state"
    assert (await read_client(web, form))["fullName"] == PROFILE.full_name


async def test_received_form_cannot_be_cancelled(web, factory):
    form = await create_received_form(factory)

    assert (await web.post(f"/intake-forms/{form.id}/cancel")).json()["code"] == "invalid_state"
