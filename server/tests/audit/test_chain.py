import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError, OperationalError

from stillnote.audit.models import AuditAction
from stillnote.audit.service import Actor, AuditEntry, commit_with_audit
from stillnote.audit.verification import find_first_broken_event
from stillnote.notes.models import NoteState
from tests.notes.note_api import NoteApi

SECOND_EVENT = "practice_id = :practice_id AND sequence = 2"


@pytest.fixture
def actor(context, factory):
    audit_key = context.key_store.get_audit_key(factory.practice.id)
    return Actor(factory.practice.id, audit_key, factory.user.id, "device-1")


async def record_events(context, actor, event_count):
    entries = [AuditEntry(AuditAction.VIEW, "client", uuid4()) for _ in range(event_count)]
    async with context.session_factory() as database:
        await commit_with_audit(database, actor, *entries)


async def test_concurrent_writers_extend_one_valid_chain(context, database, factory, actor):
    await asyncio.gather(*(record_events(context, actor, 2) for _ in range(10)))

    assert [event.sequence for event in await factory.list_audit_events()] == list(range(1, 21))
    assert await find_first_broken_event(database, actor.practice_id, actor.audit_key) is None


async def test_chain_does_not_verify_under_another_key(context, database, actor):
    await record_events(context, actor, 1)

    assert (await find_first_broken_event(database, actor.practice_id, b"other")).sequence == 1


@pytest.mark.parametrize(
    ("statement", "expected_sequence"),
    [
        (f"UPDATE audit_events SET user_id = NULL WHERE {SECOND_EVENT}", 2),
        (f"UPDATE audit_events SET action = 'edit' WHERE {SECOND_EVENT}", 2),
        (f"UPDATE audit_events SET client_id = id WHERE {SECOND_EVENT}", 2),
        (f"UPDATE audit_events SET at = at - interval '1 microsecond' WHERE {SECOND_EVENT}", 2),
        (f"DELETE FROM audit_events WHERE {SECOND_EVENT}", 3),
    ],
)
async def test_verification_names_the_first_broken_event(
    context, database, actor, statement, expected_sequence
):
    await record_events(context, actor, 4)
    # The transaction is never committed, so the trigger returns after the test.
    await database.exec(text("ALTER TABLE audit_events DISABLE TRIGGER insert_only"))
    await database.exec(text(statement), params={"practice_id": actor.practice_id})

    broken_event = await find_first_broken_event(database, actor.practice_id, actor.audit_key)

    assert broken_event.sequence == expected_sequence


@pytest.mark.parametrize(
    "statement",
    ["UPDATE audit_events SET entity = ''", "DELETE FROM audit_events", "TRUNCATE audit_events"],
)
async def test_database_refuses_to_change_events(database, statement):
    with pytest.raises(IntegrityError, match="immutable"):
        await database.exec(text(statement))


@pytest.fixture
def failing_audit_log(monkeypatch):
    async def fail_append(*_arguments):
        raise OperationalError("INSERT INTO audit_events", None, Exception("disk full"))

    monkeypatch.setattr("stillnote.audit.service.append_audit_events", fail_append)


@pytest.mark.usefixtures("failing_audit_log")
async def test_read_returns_nothing_if_its_event_fails(phone, factory):
    client = await factory.create_client()

    assert (await phone.get(f"/clients/{client.id}")).status_code == 503


@pytest.mark.usefixtures("failing_audit_log")
async def test_write_is_rolled_back_if_its_event_fails(phone, phone_session, factory):
    note = await factory.create_note(NoteState.DRAFTED)

    await NoteApi(phone, phone_session).approve_note(note)

    assert (await factory.reload(note)).state is NoteState.DRAFTED
