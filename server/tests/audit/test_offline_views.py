import asyncio
from datetime import timedelta
from uuid import uuid4

from stillnote.clock import get_current_time


def build_view(entity, entity_id, at=None):
    at = at or get_current_time()
    return {"id": str(uuid4()), "entity": entity, "entityId": str(entity_id), "at": at.isoformat()}


async def send_views(phone, *views):
    return await phone.post("/audit/views", json={"events": views})


async def test_view_is_recorded_with_its_real_time(phone, factory):
    client = await factory.create_client()
    viewed_at = get_current_time() - timedelta(hours=5)

    await send_views(phone, build_view("client", client.id, viewed_at))

    [event] = await factory.list_audit_events()
    assert (event.action, event.client_id, event.at) == ("view", client.id, viewed_at)


async def test_view_of_a_note_carries_its_client(phone, factory):
    note = await factory.create_note()

    await send_views(phone, build_view("note", note.id))

    [event] = await factory.list_audit_events()
    assert (event.entity_id, event.client_id) == (note.id, note.client_id)


async def test_repeated_view_is_recorded_once(phone, factory):
    view = build_view("client", (await factory.create_client()).id)

    responses = await asyncio.gather(send_views(phone, view, view), send_views(phone, view))

    assert [response.status_code for response in responses] == [204, 204]
    assert len(await factory.list_audit_events()) == 1


async def test_future_time_is_recorded_as_now(phone, factory):
    client = await factory.create_client()

    await send_views(phone, build_view("client", client.id, get_current_time() + timedelta(days=1)))

    [event] = await factory.list_audit_events()
    assert event.at <= event.recorded_at


async def test_view_of_a_nonexistent_row_blocks_no_other(phone, factory):
    client = await factory.create_client()

    await send_views(phone, build_view("note", uuid4()), build_view("client", client.id))

    assert [event.entity_id for event in await factory.list_audit_events()] == [client.id]
