import json
from datetime import datetime
from io import BytesIO
from zipfile import ZipFile

import pytest

from stillnote.intake.models import IntakeStatus
from stillnote.notes.models import NoteState
from tests.exports.pdf_text import extract_pdf_text
from tests.factories import LINES, PROFILE, SECTIONS
from tests.intake.forms import ANSWERS, create_received_form
from tests.responses import get_error

UNQUOTED_LINE = LINES[0].text


@pytest.fixture
async def client(factory):
    return await factory.create_client()


@pytest.fixture
def export(web, client):
    def post_request(**request):
        return web.post(f"/clients/{client.id}/exports", json=request)

    return post_request


async def export_pdf_text(export, **request):
    return extract_pdf_text((await export(format="pdf", **request)).content)


async def export_archive(export, **request):
    return ZipFile(BytesIO((await export(format="zip", **request)).content))


async def export_json(export, **request):
    return json.loads((await export_archive(export, **request)).read("record.json"))


async def test_pdf_holds_the_profile_and_consents(export):
    text = await export_pdf_text(export)

    assert "Date of birth 9 Mar 1984" in text
    assert PROFILE.emergency_contact in text
    assert "AI drafting Given" in text


async def test_pdf_holds_every_section_of_an_approved_summary(factory, client, export):
    await factory.create_note(NoteState.APPROVED, client=client)

    text = await export_pdf_text(export)

    assert [section for _, section in SECTIONS if section not in text] == []


async def test_pdf_holds_the_risk_screen_as_answered(factory, client, export):
    await factory.create_note(NoteState.APPROVED, client=client)

    text = await export_pdf_text(export)

    assert "rating Moderate Hopelessness Yes Self-harm thoughts Not asked" in text
    assert "“I cannot see the point”" in text


async def test_pdf_holds_addenda(factory, client, export):
    note = await factory.create_note(NoteState.APPROVED, client=client)
    await factory.create_addendum(note, text="It was her sister.")

    assert "It was her sister." in await export_pdf_text(export)


@pytest.mark.parametrize("status", [IntakeStatus.ACCEPTED, IntakeStatus.DISMISSED])
async def test_intake_form_is_exported_only_when_accepted(factory, client, export, status):
    await create_received_form(factory, client, status)

    is_exported = ANSWERS["reason"] in await export_pdf_text(export)

    assert is_exported == (status is IntakeStatus.ACCEPTED)


async def test_transcript_is_absent_by_default(factory, client, export):
    await factory.create_note(NoteState.APPROVED, client=client)

    archive = await export_archive(export)

    assert UNQUOTED_LINE not in extract_pdf_text(archive.read("record.pdf"))
    assert UNQUOTED_LINE not in archive.read("record.json").decode()


async def test_transcript_is_included_on_request(factory, client, export):
    await factory.create_note(NoteState.APPROVED, client=client)

    archive = await export_archive(export, includesTranscripts=True)

    assert UNQUOTED_LINE in extract_pdf_text(archive.read("record.pdf"))
    assert UNQUOTED_LINE in archive.read("record.json").decode()


@pytest.mark.parametrize("state", [NoteState.RECORDING, NoteState.TRANSCRIBED, NoteState.DRAFTED])
async def test_unapproved_note_is_never_exported(factory, client, export, state):
    await factory.create_note(state, client=client)

    record = await export_json(export, includesTranscripts=True)

    assert record["summaries"] == []


async def test_another_clients_rows_are_not_exported(factory, export):
    other_client = await factory.create_client()
    await factory.create_note(NoteState.APPROVED, client=other_client)
    await factory.create_document(other_client)

    record = await export_json(export)

    assert record["summaries"] + record["appointments"] + record["documents"] == []


async def test_range_includes_both_days_in_the_practices_time_zone(factory, client, export):
    for local_time in ("03-01T23:00", "03-02T00:00", "03-03T23:00", "03-04T00:00"):
        starts_at = datetime.fromisoformat(f"2026-{local_time}+11:00")
        appointment = await factory.create_appointment(client, starts_at=starts_at, type=local_time)
        await factory.create_note(NoteState.APPROVED, appointment=appointment)

    record = await export_json(export, startsOn="2026-03-02", endsOn="2026-03-03")

    expected_types = ["03-02T00:00", "03-03T23:00"]
    assert [summary["appointmentType"] for summary in record["summaries"]] == expected_types
    assert [appointment["type"] for appointment in record["appointments"]] == expected_types


async def test_document_outside_the_range_is_left_out(factory, client, export):
    await factory.create_document(client)

    archive = await export_archive(export, endsOn="2020-01-01")

    assert archive.namelist() == ["record.pdf", "record.json"]


async def test_reversed_range_is_refused(export):
    response = await export(format="pdf", startsOn="2026-03-02", endsOn="2026-03-01")

    assert response.json()["code"] == "invalid_request"


async def test_archive_holds_each_document_at_its_listed_path(factory, client, export):
    contents = [b"first" * 200_000, b"second"]
    for content in contents:
        await factory.create_document(client, content, title="Same title")

    archive = await export_archive(export)

    documents = json.loads(archive.read("record.json"))["documents"]
    assert [archive.read(document["path"]) for document in documents] == contents


async def test_missing_document_is_named_before_the_download(context, factory, client, export):
    document = await factory.create_document(client)
    (context.document_storage.directory / document.storage_key).unlink()

    response = await export(format="zip")

    assert get_error(response) == (500, "document_unreadable")
    assert response.json()["details"] == {"documentId": str(document.id)}


async def test_truncated_document_is_refused_before_the_download(context, factory, client, export):
    document = await factory.create_document(client)
    path = context.document_storage.directory / document.storage_key
    path.write_bytes(path.read_bytes()[:-1])

    assert get_error(await export(format="zip")) == (500, "document_unreadable")


async def test_file_name_holds_no_client_name(export):
    response = await export(format="zip")

    assert response.headers["content-disposition"] == 'attachment; filename="client-record.zip"'


@pytest.mark.parametrize(
    ("includes_transcripts", "expected_entities"),
    [(False, ["client"]), (True, ["client", "transcript"])],
)
async def test_export_is_audited(factory, client, export, includes_transcripts, expected_entities):
    await export(format="pdf", includesTranscripts=includes_transcripts)

    events = await factory.list_audit_events(action="export", client_id=client.id)
    assert [event.entity for event in events] == expected_entities
