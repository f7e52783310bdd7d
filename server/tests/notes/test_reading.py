from stillnote.audit.models import AuditAction
from stillnote.notes.models import NoteState
from tests.responses import get_error


async def test_reading_a_note_is_audited(api, factory):
    note = await factory.create_note()

    await api.get_note(note.id)

    [event] = await factory.list_audit_events(entity_id=note.id)
    assert (event.action, event.client_id) == (AuditAction.VIEW, note.client_id)


async def test_colleague_cannot_read_an_unapproved_note(colleague_api, factory):
    note = await factory.create_note(NoteState.DRAFTED)

    assert (await colleague_api.get_note(note.id))["code"] == "not_found"


async def test_web_session_cannot_read_an_unapproved_note(web, factory):
    note = await factory.create_note(NoteState.DRAFTED)

    assert get_error(await web.get(f"/notes/{note.id}")) == (404, "not_found")


async def test_colleague_reads_an_approved_summary_without_its_transcript(colleague_api, factory):
    note = await factory.create_note(NoteState.APPROVED)

    response = await colleague_api.get_note(note.id)

    assert (response["summary"]["id"], response["lines"]) == (str(note.id), [])
