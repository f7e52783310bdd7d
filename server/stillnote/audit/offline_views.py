"""Views of cached records, which a phone reports once it has a connection again."""

from typing import Literal
from uuid import UUID

from pydantic import Field
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.audit.models import AuditAction, AuditEvent
from stillnote.audit.service import AuditEntry, commit_with_audit, lock_audit_chain
from stillnote.auth.caller import Caller
from stillnote.clients.models import Client
from stillnote.clock import get_current_time
from stillnote.errors import NotFoundError
from stillnote.notes.models import SessionNote
from stillnote.schemas import ApiModel, Timestamp

MAX_VIEW_COUNT = 500


class OfflineView(ApiModel):
    id: UUID
    entity: Literal["client", "note"]
    entity_id: UUID
    at: Timestamp


class OfflineViewsRequest(ApiModel):
    events: list[OfflineView] = Field(max_length=MAX_VIEW_COUNT)


async def record_offline_views(
    database: AsyncSession, caller: Caller, views: list[OfflineView]
) -> None:
    """Record each view once. A view of a nonexistent row is skipped, so it blocks no other."""
    client_ids = await find_client_ids(database, caller, views)
    await lock_audit_chain(database, caller.practice_id)
    query = select(AuditEvent.id).where(col(AuditEvent.id).in_([view.id for view in views]))
    recorded_ids = set(await database.exec(query))

    now = get_current_time()
    entries = {
        view.id: AuditEntry(
            AuditAction.VIEW, view.entity, view.entity_id, client_id, min(view.at, now), view.id
        )
        for view in views
        if view.id not in recorded_ids
        and (client_id := client_ids.get((view.entity, view.entity_id)))
    }
    await commit_with_audit(database, caller, *entries.values())


async def find_client_ids(
    database: AsyncSession, caller: Caller, views: list[OfflineView]
) -> dict[tuple[str, UUID], UUID]:
    """Return the client of each viewed row, by entity and entity id."""
    entity_ids = {view.entity_id for view in views}
    queries = {
        "client": select(Client.id, Client.id, Client.practice_id).where(
            col(Client.id).in_(entity_ids)
        ),
        "note": select(SessionNote.id, SessionNote.client_id, SessionNote.practice_id).where(
            col(SessionNote.id).in_(entity_ids)
        ),
    }
    client_ids = {}
    for entity, query in queries.items():
        for entity_id, client_id, practice_id in await database.exec(query):
            if practice_id != caller.practice_id:
                raise NotFoundError(entity)
            client_ids[entity, entity_id] = client_id
    return client_ids
