import pytest

from stillnote.clients.models import ClientStatus
from stillnote.notes.models import NoteState

DETAILS = {
    "fullName": "Nguyễn Thị Hương",
    "dateOfBirth": "1984-03-09",
    "pronouns": "she/her",
    "emergencyContact": "Minh, brother, 0491 570 156",
    "email": "huong@example.com",
    "phone": "0491 570 006",
}


async def read_client(web, client_id):
    return (await web.get(f"/clients/{client_id}")).json()


async def test_created_client_has_the_submitted_details(web):
    response = await web.post("/clients", json=DETAILS)

    assert (await read_client(web, response.json()["id"])).items() >= DETAILS.items()


async def test_name_is_enough_to_create_an_active_client_without_consents(web):
    response = await web.post("/clients", json={"fullName": "Ruth Adler"})

    client = await read_client(web, response.json()["id"])
    assert (client["status"], client["consents"]) == ("active", [])


@pytest.mark.parametrize(
    ("field", "pasted_text"),
    [
        ("fullName", "Nguye\u0302\u0303n  Thị\tHương\u200b"),
        ("phone", "\u202a0491\u00a0570\u00a0006\u202c"),
        ("email", "\ufeffhuong@example.com "),
    ],
)
async def test_pasted_text_is_normalized(web, field, pasted_text):
    response = await web.post("/clients", json=DETAILS | {field: pasted_text})

    assert (await read_client(web, response.json()["id"]))[field] == DETAILS[field]


async def test_creation_is_audited(web, factory):
    response = await web.post("/clients", json=DETAILS)

    [event] = await factory.list_audit_events(action="edit", entity="client")
    assert str(event.client_id) == response.json()["id"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("fullName", "  "),
        ("fullName", "\u200b"),
        ("fullName", None),
        ("fullName", "x" * 201),
        ("dateOfBirth", "2999-01-01"),
        ("dateOfBirth", "1899-12-31"),
        ("email", "ruth@"),
        ("phone", "call me"),
    ],
)
@pytest.mark.parametrize("method", ["POST", "PATCH"])
async def test_invalid_detail_is_refused_and_named(web, factory, method, field, value):
    client = await factory.create_client()
    path = "/clients" if method == "POST" else f"/clients/{client.id}"

    response = await web.request(method, path, json=DETAILS | {field: value})

    assert response.status_code == 422
    assert response.json()["details"]["fields"][0]["path"] == f"body.{field}"


async def test_update_changes_only_the_submitted_fields(web, factory):
    client = await factory.create_client(status=ClientStatus.CLOSED)
    previous_file = await read_client(web, client.id)

    await web.patch(f"/clients/{client.id}", json={"phone": "0491 570 110"})

    assert await read_client(web, client.id) == previous_file | {"phone": "0491 570 110"}


async def test_update_clears_a_date_of_birth(web, factory):
    client = await factory.create_client()

    await web.patch(f"/clients/{client.id}", json={"dateOfBirth": None})

    assert (await read_client(web, client.id))["dateOfBirth"] is None


@pytest.mark.parametrize(("initial", "expected"), [("active", "closed"), ("closed", "active")])
async def test_client_is_closed_and_reopened(web, factory, initial, expected):
    client = await factory.create_client(status=ClientStatus(initial))

    await web.patch(f"/clients/{client.id}", json={"status": expected})

    assert (await read_client(web, client.id))["status"] == expected


async def test_update_is_audited(web, factory):
    client = await factory.create_client()

    await web.patch(f"/clients/{client.id}", json={"pronouns": "they/them"})

    assert len(await factory.list_audit_events(action="edit", client_id=client.id)) == 1


async def test_summary_pages_hold_every_approved_summary_newest_first(web, factory):
    client = await factory.create_client()
    notes = [await factory.create_note(NoteState.APPROVED, client=client) for _ in range(21)]
    path = f"/clients/{client.id}/summaries"

    first_page = (await web.get(path)).json()
    last_page = (await web.get(path, params={"offset": first_page["nextOffset"]})).json()

    summary_ids = [summary["id"] for summary in first_page["summaries"] + last_page["summaries"]]
    assert summary_ids == [str(note.id) for note in reversed(notes)]
    assert last_page["nextOffset"] is None


async def test_summaries_exclude_a_draft(web, factory):
    client = await factory.create_client()
    await factory.create_note(NoteState.DRAFTED, client=client)

    response = await web.get(f"/clients/{client.id}/summaries")

    assert response.json()["summaries"] == []


async def test_each_summary_read_is_audited(web, factory):
    note = await factory.create_note(NoteState.APPROVED)

    await web.get(f"/clients/{note.client_id}/summaries")

    assert len(await factory.list_audit_events(action="view", entity_id=note.id)) == 1
