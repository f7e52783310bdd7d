from datetime import timedelta
from uuid import uuid4

import pytest

from stillnote.audit.models import AuditAction
from stillnote.auth.models import SessionKind
from stillnote.notes.content import Sections
from stillnote.notes.models import NoteState
from tests.factories import OTHER_BIOMETRIC_KEY, RISK_ASSESSMENT, SECTIONS
from tests.notes.note_api import NoteApi, dump_json
from tests.responses import get_error


@pytest.fixture
async def note(factory):
    return await factory.create_note(NoteState.DRAFTED)


@pytest.fixture
async def approved_note(factory):
    return await factory.create_note(NoteState.APPROVED)


async def test_approval_records_what_the_counsellor_saw(api, factory, note):
    summary = (await api.approve_note(note)).json()

    assert summary["sections"] == dump_json(SECTIONS)
    assert summary["riskScreen"] == dump_json(RISK_ASSESSMENT)
    assert summary["approvedBy"] == {"id": str(factory.user.id), "displayName": "Hannah Reid"}


async def test_approved_summary_appears_in_the_client_file(api, phone, note):
    summary = (await api.approve_note(note)).json()

    assert (await phone.get(f"/clients/{note.client_id}")).json()["summaries"] == [summary]


@pytest.mark.parametrize(("write", "expected"), [("draft_note", True), ("save_sections", False)])
async def test_summary_says_whether_a_model_drafted_it(api, factory, write, expected):
    note = await factory.create_note()
    await getattr(api, write)(note)

    response = await api.approve_note(await factory.reload(note))

    assert response.json()["isModelDrafted"] is expected


async def test_copied_model_draft_stays_marked_after_later_edits(api, factory):
    note = await factory.create_note()
    await api.save_sections(note, isModelDrafted=True)
    await api.save_sections(await factory.reload(note), isModelDrafted=False)

    response = await api.approve_note(await factory.reload(note))

    assert response.json()["isModelDrafted"] is True


async def test_retry_succeeds_with_one_audit_event(api, factory, note):
    first = await api.approve_note(note)

    second = await api.approve_note(note)

    assert second.json() == first.json()
    assert [event.action for event in await factory.list_audit_events()] == [AuditAction.APPROVE]


async def test_approving_an_older_version_is_not_a_retry(api, approved_note):
    response = await api.approve_note(approved_note, version=approved_note.version - 1)

    assert get_error(response) == (409, "note_approved")


async def test_transcribed_note_cannot_be_approved(api, factory):
    assert get_error(await api.approve_note(await factory.create_note())) == (409, "invalid_state")


async def test_approval_needs_a_rating(api, factory):
    note = await factory.create_note(NoteState.DRAFTED, risk_assessment=None)

    assert get_error(await api.approve_note(note)) == (409, "risk_screen_required")


async def test_blank_summary_cannot_be_approved(api, factory):
    sections = Sections(**dict.fromkeys(Sections.model_fields, " "))
    note = await factory.create_note(NoteState.DRAFTED, sections=sections)

    assert get_error(await api.approve_note(note)) == (422, "summary_empty")


@pytest.mark.parametrize(
    ("age_seconds", "expected"),
    [
        (280, (200, None)),
        (-50, (200, None)),
        (301, (403, "signature_expired")),
        (-80, (403, "signature_expired")),
    ],
)
async def test_signature_must_be_recent(api, note, age_seconds, expected):
    signature = api.session.create_signature(age=timedelta(seconds=age_seconds))

    assert get_error(await api.approve_note(note, **signature)) == expected


async def test_signature_by_another_key_is_refused(api, note):
    signature = api.session.create_signature(private_key=OTHER_BIOMETRIC_KEY)

    assert get_error(await api.approve_note(note, **signature)) == (403, "signature_invalid")


async def test_signature_for_another_session_is_refused(api, factory, note):
    signature = (await factory.create_session(SessionKind.PHONE)).create_signature()

    assert get_error(await api.approve_note(note, **signature)) == (403, "signature_invalid")


async def test_old_signature_cannot_be_given_a_new_time(api, note):
    signature = api.session.create_signature(age=timedelta(hours=1))["signature"]

    assert get_error(await api.approve_note(note, signature=signature)) == (
        403,
        "signature_invalid",
    )


async def test_session_without_a_biometric_key_cannot_approve(factory, create_http_client, note):
    session = await factory.create_session(SessionKind.PHONE, biometric_public_key=None)

    response = await NoteApi(create_http_client(session), session).approve_note(note)

    assert get_error(response) == (403, "biometric_key_required")


async def test_addenda_are_new_versions_under_the_original(api, colleague_api, approved_note):
    await api.add_addendum(approved_note, text="First.")

    summary = (await colleague_api.add_addendum(approved_note, text="Second.")).json()

    assert summary["sections"] == dump_json(SECTIONS)
    assert [
        (addendum["version"], addendum["text"], addendum["author"]["displayName"])
        for addendum in summary["addenda"]
    ] == [(2, "First.", "Hannah Reid"), (3, "Second.", "Sam Nguyen")]


async def test_repeated_addendum_is_added_and_audited_once(api, factory, approved_note):
    request_id = str(uuid4())
    await api.add_addendum(approved_note, requestId=request_id)

    [addendum] = (await api.add_addendum(approved_note, requestId=request_id)).json()["addenda"]

    [event] = await factory.list_audit_events()
    assert (event.entity, str(event.entity_id)) == ("addendum", addendum["id"])


async def test_addendum_needs_a_recent_signature(api, approved_note):
    signature = api.session.create_signature(age=timedelta(minutes=6))

    response = await api.add_addendum(approved_note, **signature)

    assert get_error(response) == (403, "signature_expired")


async def test_addendum_needs_an_approved_note(api, note):
    assert get_error(await api.add_addendum(note)) == (409, "invalid_state")


async def test_blank_addendum_is_refused(api, approved_note):
    assert get_error(await api.add_addendum(approved_note, text=" \n")) == (422, "invalid_request")
