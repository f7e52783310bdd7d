from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import insert, text
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.audit.chain import INITIAL_MAC, compute_event_mac
from stillnote.audit.models import AuditAction, AuditEvent
from stillnote.clock import get_current_time

LOCK_CHAIN_QUERY = text("SELECT sequence, mac FROM lock_audit_chain(:practice_id)")
INSERT_EVENT_STATEMENT = insert(AuditEvent)


@dataclass(frozen=True)
class Actor:
    practice_id: UUID
    audit_key: bytes = field(repr=False)
    user_id: UUID | None
    device_id: str


@dataclass(frozen=True)
class AuditEntry:
    action: AuditAction
    entity: str
    entity_id: UUID
    client_id: UUID | None = None
    at: datetime = field(default_factory=get_current_time)
    id: UUID = field(default_factory=uuid4)


async def commit_with_audit(database: AsyncSession, actor: Actor, *entries: AuditEntry) -> None:
    """Commit the transaction and its audit events together, or neither."""
    await append_audit_events(database, actor, entries)
    await database.commit()


async def lock_audit_chain(database: AsyncSession, practice_id: UUID) -> tuple[int, bytes]:
    """Lock the chain until the transaction ends, and return its last sequence number and MAC.

    This has to be the last lock that a transaction takes, so pending writes are flushed first.
    """
    await database.flush()
    connection = await database.connection()
    result = await connection.execute(LOCK_CHAIN_QUERY, {"practice_id": practice_id})
    last_event = result.first()
    return (last_event.sequence, last_event.mac) if last_event else (0, INITIAL_MAC)


async def append_audit_events(
    database: AsyncSession, actor: Actor, entries: Sequence[AuditEntry]
) -> None:
    if not entries:
        return
    last_sequence, mac = await lock_audit_chain(database, actor.practice_id)
    recorded_at = get_current_time()
    events = []
    for sequence, entry in enumerate(entries, start=last_sequence + 1):
        event = {
            **vars(entry),
            "practice_id": actor.practice_id,
            "user_id": actor.user_id,
            "device_id": actor.device_id,
            "sequence": sequence,
            "recorded_at": recorded_at,
        }
        mac = compute_event_mac(actor.audit_key, mac, event)
        events.append({**event, "mac": mac})
    connection = await database.connection()
    await connection.execute(INSERT_EVENT_STATEMENT, events)
