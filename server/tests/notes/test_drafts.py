import pytest

from stillnote.clients.models import ConsentKind
from stillnote.clock import get_current_time
from stillnote.errors import ApiError
from stillnote.notes.models import NoteState
from tests.factories import LINES, RISK_ASSESSMENT, SECTIONS
from tests.fake_drafter import DRAFTED_SECTIONS, GENERATION
from tests.notes.note_api import dump_json
from tests.responses import get_error


async def test_draft_returns_the_drafted_note(api, factory):
    note = await factory.create_note()

    drafted_note = (await api.draft_note(note)).json()

    assert drafted_note["state"] == "drafted"
    assert drafted_note["sections"] == DRAFTED_SECTIONS | {"risk": ""}
    assert drafted_note == await api.get_note(note.id)


async def test_drafter_receives_only_lines_quotes_and_pronouns(api, factory, drafter):
    await api.draft_note(await factory.create_note())

    assert drafter.calls == [
        {"lines": LINES, "quotes": RISK_ASSESSMENT.quotes, "pronouns": "she/her"}
    ]


async def test_regenerating_keeps_the_counsellors_risk_text(api, factory):
    response = await api.draft_note(await factory.create_note(NoteState.DRAFTED))

    assert response.json()["sections"] == DRAFTED_SECTIONS | {"risk": SECTIONS.risk}


async def test_editing_keeps_the_sources(api, factory):
    note = await factory.create_note()
    await api.draft_note(note)

    await api.save_sections(await factory.reload(note))

    assert (await api.get_note(note.id))["generation"] == dump_json(GENERATION)


async def test_draft_needs_a_risk_screen(api, factory):
    note = await factory.create_note(risk_assessment=None)

    assert get_error(await api.draft_note(note)) == (409, "risk_screen_required")


async def test_transcript_is_not_sent_without_ai_consent(api, factory, drafter):
    client = await factory.create_client(consents=[ConsentKind.RECORDING])

    response = await api.draft_note(await factory.create_note(client=client))

    assert get_error(response) == (409, "ai_consent_required")
    assert drafter.calls == []


async def test_manual_summary_needs_no_ai_consent(api, factory):
    note = await factory.create_note(client=await factory.create_client(consents=[]))

    assert (await api.save_sections(note)).json()["state"] == "drafted"


async def test_section_above_the_limit_is_refused(api, factory):
    sections = dump_json(SECTIONS) | {"plan": "a" * 20_001}

    response = await api.save_sections(await factory.create_note(), sections=sections)

    assert get_error(response) == (422, "invalid_request")


async def test_failed_draft_keeps_the_transcript_and_the_earlier_draft(api, factory, drafter):
    note = await factory.create_note(NoteState.DRAFTED)
    note_before = await api.get_note(note.id)

    async def fail_draft():
        raise ApiError(502, "draft_failed", "The model returned 500.")

    drafter.on_draft = fail_draft

    assert get_error(await api.draft_note(note)) == (502, "draft_failed")
    assert await api.get_note(note.id) == note_before


@pytest.mark.parametrize(
    ("write", "expected_code"),
    [
        ("save_sections", "version_conflict"),
        ("discard_note", "note_discarded"),
        ("approve_note", "note_approved"),
    ],
)
async def test_late_draft_changes_nothing(api, factory, drafter, write, expected_code):
    note = await factory.create_note(NoteState.DRAFTED)
    drafter.on_draft = lambda: getattr(api, write)(note)

    assert get_error(await api.draft_note(note)) == (409, expected_code)
    assert (await api.get_note(note.id))["generation"] is None


async def test_draft_is_dropped_if_consent_is_revoked_meanwhile(api, factory, drafter):
    client = await factory.create_client(consents=[])
    consent = await factory.create_consent(client, ConsentKind.AI_PROCESSING)

    async def revoke_consent():
        consent.revoked_at = get_current_time()
        await factory.save(consent)

    drafter.on_draft = revoke_consent

    response = await api.draft_note(await factory.create_note(client=client))

    assert get_error(response) == (409, "ai_consent_required")


async def test_no_connection_is_held_while_the_model_runs(api, factory, context, drafter):
    connection_counts = []

    async def count_connections():
        connection_counts.append(context.engine.pool.checkedout())

    drafter.on_draft = count_connections

    await api.draft_note(await factory.create_note())

    assert connection_counts == [0]
