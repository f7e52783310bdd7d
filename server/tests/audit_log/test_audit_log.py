import csv
import io
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import event as sqlalchemy_event

from stillnote.audit.models import AuditAction
from stillnote.audit.service import Actor, AuditEntry, commit_with_audit
from stillnote.audit_log.csv_format import escape_formulas
from stillnote.audit_log.service import EXPORT_BATCH_SIZE, PAGE_SIZE
from tests.accounts.account_api import DEVICE, accept_invitation, get_token, invite_member
from tests.responses import get_error

NOON = datetime(2026, 5, 4, 12, tzinfo=UTC)


async def record_events(
    factory, count=1, *, user=None, client=None, action=AuditAction.EDIT, at=NOON, device_id="phone"
):
    audit_key = factory.context.key_store.get_audit_key(factory.practice.id)
    actor = Actor(factory.practice.id, audit_key, user and user.id, device_id)
    entries = [AuditEntry(action, "note", uuid4(), client and client.id, at) for _ in range(count)]
    async with factory.context.session_factory() as database:
        await commit_with_audit(database, actor, *entries)


async def get_page(web, **parameters):
    return (await web.get("/audit-log", params=parameters)).json()


async def list_sequences(web, **parameters):
    return [event["sequence"] for event in (await get_page(web, **parameters))["events"]]


async def export_rows(web, **event_filter):
    response = await web.post("/audit-log/export", json=event_filter)
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"), newline="")))


async def test_event_names_its_user_and_client(web, factory):
    await record_events(factory, user=factory.user, client=await factory.create_client())

    [event] = (await get_page(web))["events"]

    assert (event["userName"], event["clientName"]) == ("Hannah Reid", "Marguerite Okafor")


async def test_event_names_its_device_after_sign_out(web, anonymous):
    await accept_invitation(anonymous, get_token((await invite_member(web)).json()))
    await anonymous.post("/auth/logout")

    [event] = (await get_page(web, action="signIn"))["events"]

    assert event["deviceName"] == DEVICE["deviceName"]


async def test_event_without_a_user_or_client_has_no_names(web, factory):
    await record_events(factory)

    [event] = (await get_page(web))["events"]

    assert (event["userName"], event["clientName"]) == (None, None)


async def test_events_are_ordered_by_their_real_time(web, factory):
    for hour_offset in (0, -1, 1):
        await record_events(factory, at=NOON + timedelta(hours=hour_offset))

    assert await list_sequences(web) == [3, 1, 2]


async def test_events_of_another_practice_are_hidden(web, other_factory):
    await record_events(other_factory, user=other_factory.user)

    assert await list_sequences(web) == []


async def test_filter_by_person(web, factory):
    colleague = await factory.create_user()
    await record_events(factory, user=colleague)
    await record_events(factory, user=factory.user)

    assert await list_sequences(web, userId=str(colleague.id)) == [1]


async def test_filter_by_client(web, factory):
    client = await factory.create_client()
    await record_events(factory, client=client)
    await record_events(factory, client=await factory.create_client())

    assert await list_sequences(web, clientId=str(client.id)) == [1]


async def test_filter_by_action(web, factory):
    await record_events(factory, action=AuditAction.APPROVE)
    await record_events(factory)

    assert await list_sequences(web, action="approve") == [1]


async def test_date_filter_includes_its_start_and_excludes_its_end(web, factory):
    times = [NOON + timedelta(days=day_offset) for day_offset in (-1, 0, 1)]
    for time in times:
        await record_events(factory, at=time)

    assert await list_sequences(web, startsAt=NOON.isoformat(), endsAt=times[2].isoformat()) == [2]


async def test_pages_hold_each_event_once_while_new_ones_arrive(web, factory):
    await record_events(factory, 2 * PAGE_SIZE)

    first_page = await get_page(web)
    await record_events(factory, 5)
    last_page = await get_page(web, cursor=first_page["nextCursor"])

    sequences = [event["sequence"] for page in (first_page, last_page) for event in page["events"]]
    assert sequences == list(range(2 * PAGE_SIZE, 0, -1))
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("cursor", [0, 2**63, "next"])
async def test_invalid_cursor_is_refused(web, cursor):
    response = await web.get("/audit-log", params={"cursor": cursor})

    assert get_error(response) == (422, "invalid_request")


async def test_largest_cursor_gives_an_empty_page(web):
    assert await list_sequences(web, cursor=2**63 - 1) == []


async def test_query_count_does_not_grow_with_the_events(web, factory, context):
    statements = []
    sqlalchemy_event.listen(
        context.engine.sync_engine, "before_cursor_execute", lambda *call: statements.append(call)
    )

    async def count_page_queries():
        statements.clear()
        await get_page(web)
        return len(statements)

    empty_page_query_count = await count_page_queries()
    for _ in range(5):
        user, client = await factory.create_user(), await factory.create_client()
        await record_events(factory, PAGE_SIZE // 4, user=user, client=client)

    assert await count_page_queries() == empty_page_query_count


async def test_viewing_and_exporting_are_audited(web, factory):
    await get_page(web)
    await export_rows(web)

    events = await factory.list_audit_events(entity="auditLog", user_id=factory.user.id)
    assert [event.action for event in events] == [AuditAction.VIEW, AuditAction.EXPORT]


async def test_export_holds_every_matching_event_once(web, factory):
    event_count = 2 * EXPORT_BATCH_SIZE + 1
    await record_events(factory, event_count)

    rows = await export_rows(web, action="edit")

    assert [int(row["Sequence"]) for row in rows] == list(range(event_count, 0, -1))


async def test_export_keeps_accents_commas_and_quotes(web, factory):
    full_name = 'Nguyễn, Thị "Mai"'
    await record_events(factory, client=await factory.create_client(full_name=full_name))

    [row] = await export_rows(web, action="edit")

    assert (row["Client"], row["Time (UTC)"]) == (full_name, "2026-05-04T12:00:00+00:00")


async def test_export_escapes_each_column_that_a_user_controls(web, factory):
    user = await factory.create_user(display_name="=1+1")
    client = await factory.create_client(full_name="@SUM(A1)")
    await record_events(factory, user=user, client=client, device_id="-2+3")

    [row] = await export_rows(web, action="edit")

    assert (row["Person"], row["Client"], row["Device ID"]) == ("'=1+1", "'@SUM(A1)", "'-2+3")


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("+61", "'+61"),
        (" =1", "' =1"),
        ("\uff1d1", "'\uff1d1"),
        ("Jo;=1", "Jo;'=1"),
        ("Jo\n@A1", "Jo\n'@A1"),
        ("Anne-Marie", "Anne-Marie"),
    ],
)
def test_escape_formulas(text, expected_text):
    assert escape_formulas(text) == expected_text
