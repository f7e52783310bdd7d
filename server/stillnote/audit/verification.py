import hmac
from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.audit.chain import INITIAL_MAC, compute_event_mac
from stillnote.audit.models import AuditEvent

BATCH_SIZE = 5000


@dataclass(frozen=True)
class BrokenEvent:
    id: UUID
    sequence: int


async def find_first_broken_event(
    database: AsyncSession,
    practice_id: UUID,
    audit_key: bytes,
    report_progress: Callable[[int], None] = lambda _event_count: None,
) -> BrokenEvent | None:
    """Return the first event that was altered, inserted, or follows a removed event.

    `report_progress` receives the number of events in each verified batch.
    """
    query = (
        select(AuditEvent)
        .where(col(AuditEvent.practice_id) == practice_id)
        .order_by(col(AuditEvent.sequence))
    )
    connection = await database.connection()
    mac = INITIAL_MAC
    async with connection.stream(query) as result:
        async for events in result.partitions(BATCH_SIZE):
            for event in events:
                columns = event._asdict()
                mac = compute_event_mac(audit_key, mac, columns)
                if not hmac.compare_digest(mac, columns["mac"]):
                    return BrokenEvent(columns["id"], columns["sequence"])
            report_progress(len(events))
    return None
