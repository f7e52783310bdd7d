from datetime import timedelta

import pytest
from sqlalchemy import event

from stillnote.audit.models import AuditAction
from stillnote.clients.models import ConsentKind
from stillnote.clock import get_current_time
from stillnote.notes.models import NoteState
from tests.factories import PROFILE


@pytest.fixture
async def client(factory):
    return await factory.create_client(consents=[])


async def get_client_file(phone, client):
    return (await phone.get(f"/clients/{client.id}")).json()


async def test_new_client_has_a_profile_and_empty_lists(phone, client):
    assert await get_client_file(phone, client) == {
        **PROFILE.model_dump(mode="json", by_alias=True),
        "id": str(client.id),
        "status": "active",
        "consents": [],
        "documents": [],
        "summaries": [],
    }


async def test_date_of_birth_is_optional(phone, factory):
    client = await factory.create_client(date_of_birth=None)

    assert (await get_client_file(phone, client))["dateOfBirth"] is None


async def test_consent_history_is_listed_newest_first(phone, factory, client):
    now = get_current_time()
    await factory.create_consent(client, ConsentKind.RECORDING, revoked_at=now - timedelta(days=1))
    await factory.create_consent(client, ConsentKind.RECORDING, granted_at=now)

    consents = (await get_client_file(phone, client))["consents"]

    assert [consent["revoked"] for consent in consents] == [False, True]


async def test_documents_are_listed_newest_first(phone, factory, client):
    await factory.create_document(client, b"123", title="Referral")
    await factory.create_document(client, b"12345", title="Safety plan")

    documents = (await get_client_file(phone, client))["documents"]

    assert [(document["title"], document["sizeBytes"]) for document in documents] == [
        ("Safety plan", 5),
        ("Referral", 3),
    ]


async def test_last_10_summaries_are_listed_newest_first(phone, factory, client):
    notes = [await factory.create_note(NoteState.APPROVED, client=client) for _ in range(11)]

    summaries = (await get_client_file(phone, client))["summaries"]

    assert [summary["id"] for summary in summaries] == [str(note.id) for note in notes[:0:-1]]


async def test_each_summary_holds_its_own_addenda(phone, factory, client):
    older_note = await factory.create_note(NoteState.APPROVED, client=client)
    await factory.create_note(NoteState.APPROVED, client=client)
    await factory.create_addendum(older_note, "Second", version=3)
    await factory.create_addendum(older_note, "First", version=2)

    newer, older = (await get_client_file(phone, client))["summaries"]

    assert newer["addenda"] == []
    assert [addendum["text"] for addendum in older["addenda"]] == ["First", "Second"]


async def test_drafted_note_is_not_a_summary(phone, factory, client):
    await factory.create_note(NoteState.DRAFTED, client=client)

    assert (await get_client_file(phone, client))["summaries"] == []


async def test_reading_the_file_is_audited(phone, factory, client):
    await get_client_file(phone, client)

    [audit_event] = await factory.list_audit_events(action=AuditAction.VIEW)
    assert (audit_event.entity_id, audit_event.device_id) == (client.id, "test-device")


async def test_query_count_does_not_grow_with_the_file(phone, factory, context, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    small_client, large_client = await factory.create_client(), await factory.create_client()
    for client in [small_client, *[large_client] * 4]:
        await factory.create_document(client)
        await factory.create_addendum(await factory.create_note(NoteState.APPROVED, client=client))
    queries = []
    event.listen(context.engine.sync_engine, "before_execute", lambda *_: queries.append(None))

    await get_client_file(phone, small_client)
    small_query_count = len(queries)
    await get_client_file(phone, large_client)

    assert len(queries) - small_query_count == small_query_count > 0
