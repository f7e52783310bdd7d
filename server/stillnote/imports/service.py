from typing import Any, cast
from uuid import uuid4

from anyio import to_thread
from psycopg import AsyncConnection, sql
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.audit.models import AuditAction
from stillnote.audit.service import AuditEntry, append_audit_events, commit_with_audit
from stillnote.auth.caller import Caller
from stillnote.client_admin.service import create_client_edit_entry
from stillnote.clients.models import CLIENT_DATE_OF_BIRTH, CLIENT_FULL_NAME, Client
from stillnote.clients.profile import encrypt_profile
from stillnote.clock import get_current_time
from stillnote.errors import ApiError
from stillnote.imports.columns import has_name_column
from stillnote.imports.preview import build_preview
from stillnote.imports.schemas import (
    ImportOptions,
    ImportPreview,
    ImportResult,
    ImportRow,
    RowOutcome,
)
from stillnote.practices.models import Practice

# The server answers other requests between batches.
BATCH_SIZE = 250


async def preview_import(
    database: AsyncSession, caller: Caller, content: bytes, options: ImportOptions
) -> ImportPreview:
    preview = await _compare_with_clients(database, caller, content, options)
    # The duplicates in a preview reveal who is a client.
    entry = AuditEntry(AuditAction.VIEW, "clientList", caller.practice_id)
    await commit_with_audit(database, caller, entry)
    return preview


async def import_clients(
    database: AsyncSession, caller: Caller, content: bytes, options: ImportOptions
) -> ImportResult:
    """Save the ready rows in one transaction. A repeat finds only duplicates and saves nothing."""
    # A concurrent import waits for this lock, and then sees these clients as duplicates.
    await database.get_one(Practice, caller.practice_id, with_for_update={"key_share": True})
    preview = await _compare_with_clients(database, caller, content, options)
    if not has_name_column(preview.mapping):
        raise ApiError(422, "import_name_required", "mapping has no name column.")
    if preview.ambiguous_date and preview.date_order is None:
        message = f"dateOrder is required: row {preview.ambiguous_date.number} is ambiguous."
        raise ApiError(422, "import_date_order_required", message)

    ready_rows = [row for row in preview.rows if row.outcome is RowOutcome.READY]
    clients = await to_thread.run_sync(_encrypt_rows, caller, ready_rows)
    batches = [clients[start : start + BATCH_SIZE] for start in range(0, len(clients), BATCH_SIZE)]
    for batch in batches:
        await _copy_clients(database, batch)
    # A separate loop, because the audit chain's lock has to be the last one taken.
    for batch in batches:
        entries = [create_client_edit_entry(client["id"]) for client in batch]
        await append_audit_events(database, caller, entries)
    await database.commit()
    return ImportResult(imported_count=len(clients), skipped_count=len(preview.rows) - len(clients))


async def _compare_with_clients(
    database: AsyncSession, caller: Caller, content: bytes, options: ImportOptions
) -> ImportPreview:
    query = select(Client).filter_by(practice_id=caller.practice_id)
    rows = (await (await database.connection()).execute(query)).all()
    # A generator, so that the decryption happens in the worker thread too.
    existing_clients = (
        (
            caller.cipher.decrypt(CLIENT_FULL_NAME, row.id, row.full_name),
            caller.cipher.decrypt_optional(CLIENT_DATE_OF_BIRTH, row.id, row.date_of_birth),
        )
        for row in rows
    )
    today = get_current_time().date()
    return await to_thread.run_sync(build_preview, content, options, existing_clients, today)


def _encrypt_rows(caller: Caller, rows: list[ImportRow]) -> list[dict[str, Any]]:
    created_at = get_current_time()
    clients = []
    for row in rows:
        client_id = uuid4()
        clients.append(
            {
                "id": client_id,
                "practice_id": caller.practice_id,
                "status": row.status.value,
                "created_at": created_at,
                **encrypt_profile(caller.cipher, client_id, row),
            }
        )
    return clients


async def _copy_clients(database: AsyncSession, clients: list[dict[str, Any]]) -> None:
    """Insert with COPY, which takes a fraction of the CPU time of one INSERT a row."""
    pooled_connection = await (await database.connection()).get_raw_connection()
    connection = cast(AsyncConnection, pooled_connection.driver_connection)
    columns = sql.SQL(", ").join(map(sql.Identifier, clients[0]))
    statement = sql.SQL("COPY clients ({}) FROM STDIN").format(columns)
    async with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for client in clients:
            await copy.write_row(list(client.values()))
