from collections.abc import AsyncIterator

from sqlalchemy import ColumnElement, literal, tuple_
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.accounts.members import get_member
from stillnote.audit.models import AuditAction, AuditEvent
from stillnote.audit.service import AuditEntry, commit_with_audit
from stillnote.audit_log.csv_format import CSV_HEADER, format_csv_events
from stillnote.audit_log.models import Device
from stillnote.audit_log.schemas import AuditLogEvent, AuditLogFilter, AuditLogPage, AuditLogQuery
from stillnote.auth.caller import Caller
from stillnote.auth.models import User
from stillnote.clients.models import CLIENT_FULL_NAME, Client
from stillnote.clients.service import get_client
from stillnote.database import SessionFactory

PAGE_SIZE = 50
EXPORT_BATCH_SIZE = 1000


async def view_audit_log(
    database: AsyncSession, caller: Caller, query: AuditLogQuery
) -> AuditLogPage:
    await require_known_ids(database, caller, query)
    page = await load_page(database, caller, query, query.cursor, PAGE_SIZE)
    await commit_with_audit(database, caller, create_entry(AuditAction.VIEW, caller))
    return page


async def export_audit_log(
    database: AsyncSession,
    session_factory: SessionFactory,
    caller: Caller,
    event_filter: AuditLogFilter,
) -> AsyncIterator[str]:
    """Commit the export's own audit event, and return the CSV in chunks."""
    await require_known_ids(database, caller, event_filter)
    await commit_with_audit(database, caller, create_entry(AuditAction.EXPORT, caller))
    return generate_csv_chunks(session_factory, caller, event_filter)


async def require_known_ids(
    database: AsyncSession, caller: Caller, event_filter: AuditLogFilter
) -> None:
    if event_filter.user_id:
        await get_member(database, caller, event_filter.user_id)
    if event_filter.client_id:
        await get_client(database, caller, event_filter.client_id)


def create_entry(action: AuditAction, caller: Caller) -> AuditEntry:
    return AuditEntry(action, "auditLog", caller.practice_id)


async def generate_csv_chunks(
    session_factory: SessionFactory, caller: Caller, event_filter: AuditLogFilter
) -> AsyncIterator[str]:
    yield CSV_HEADER
    cursor = None
    while True:
        # One session a batch, so that a slow download holds no connection.
        async with session_factory() as database:
            page = await load_page(database, caller, event_filter, cursor, EXPORT_BATCH_SIZE)
        yield format_csv_events(page.events)
        cursor = page.next_cursor
        if cursor is None:
            return


async def load_page(
    database: AsyncSession,
    caller: Caller,
    event_filter: AuditLogFilter,
    cursor: int | None,
    page_size: int,
) -> AuditLogPage:
    """Load, in one query and newest first, the events that follow the sequence number `cursor`."""
    # Subqueries rather than joins: PostgreSQL runs them only for the rows that it returns.
    user_name = select(User.display_name).where(User.id == AuditEvent.user_id)
    client_name = select(Client.full_name).where(Client.id == AuditEvent.client_id)
    device_name = select(Device.name).where(
        Device.user_id == AuditEvent.user_id, Device.id == AuditEvent.device_id
    )
    rows = await database.exec(
        select(
            AuditEvent,
            user_name.scalar_subquery(),
            client_name.scalar_subquery(),
            device_name.scalar_subquery(),
        )
        .where(*build_conditions(caller, event_filter, cursor))
        .order_by(col(AuditEvent.at).desc(), col(AuditEvent.sequence).desc())
        .limit(page_size + 1)
    )
    events = [
        AuditLogEvent(
            **event.model_dump(exclude={"id", "practice_id", "mac"}),
            user_name=display_name,
            client_name=event.client_id
            and caller.cipher.decrypt_optional(CLIENT_FULL_NAME, event.client_id, full_name),
            device_name=name,
        )
        for event, display_name, full_name, name in rows
    ]
    next_cursor = events[page_size - 1].sequence if len(events) > page_size else None
    return AuditLogPage(events=events[:page_size], next_cursor=next_cursor)


def build_conditions(
    caller: Caller, event_filter: AuditLogFilter, cursor: int | None
) -> list[ColumnElement[bool]]:
    conditions = [col(AuditEvent.practice_id) == caller.practice_id]
    if event_filter.user_id:
        conditions.append(col(AuditEvent.user_id) == event_filter.user_id)
    if event_filter.client_id:
        conditions.append(col(AuditEvent.client_id) == event_filter.client_id)
    if event_filter.action:
        conditions.append(col(AuditEvent.action) == event_filter.action)
    if event_filter.starts_at:
        conditions.append(col(AuditEvent.at) >= event_filter.starts_at)
    if event_filter.ends_at:
        conditions.append(col(AuditEvent.at) < event_filter.ends_at)
    if cursor:
        last_event = aliased(AuditEvent)
        last_time = select(last_event.at).filter_by(practice_id=caller.practice_id, sequence=cursor)
        conditions.append(
            tuple_(col(AuditEvent.at), col(AuditEvent.sequence))
            < tuple_(last_time.scalar_subquery(), literal(cursor))
        )
    return conditions
