from collections.abc import Iterator, Sequence
from uuid import UUID
from zoneinfo import ZoneInfo

from anyio import to_thread
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.audit.models import AuditAction
from stillnote.audit.service import AuditEntry, commit_with_audit
from stillnote.auth.caller import Caller
from stillnote.clients.service import get_client
from stillnote.documents.models import Document
from stillnote.documents.storage import DocumentStorage
from stillnote.encryption.cipher import PracticeCipher
from stillnote.exports.archive import ArchiveEntry, stream_archive
from stillnote.exports.record import load_record
from stillnote.exports.record_pdf import render_record_pdf
from stillnote.exports.schemas import ClientRecord, ExportFormat, ExportRequest


async def export_record(
    database: AsyncSession,
    storage: DocumentStorage,
    caller: Caller,
    client_id: UUID,
    request: ExportRequest,
) -> Iterator[bytes]:
    """Audit the export, and return its content as an iterator that blocks."""
    client = await get_client(database, caller, client_id)
    record, documents = await load_record(database, caller, client, request)
    entries = [AuditEntry(AuditAction.EXPORT, "client", client_id, client_id)]
    if request.includes_transcripts:
        entries.append(AuditEntry(AuditAction.EXPORT, "transcript", client_id, client_id))
    # Committing first returns the connection to the pool for the duration of the rendering.
    await commit_with_audit(database, caller, *entries)

    pdf = await to_thread.run_sync(render_record_pdf, record)
    if request.format is ExportFormat.PDF:
        return iter([pdf])
    return stream_archive(
        _generate_entries(storage, caller.cipher, record, pdf, documents),
        record.exported_at.astimezone(ZoneInfo(record.time_zone)),
    )


def _generate_entries(
    storage: DocumentStorage,
    cipher: PracticeCipher,
    record: ClientRecord,
    pdf: bytes,
    documents: Sequence[Document],
) -> Iterator[ArchiveEntry]:
    yield "record.pdf", [pdf]
    yield "record.json", [record.model_dump_json(by_alias=True, indent=2).encode()]
    for description, document in zip(record.documents, documents, strict=True):
        yield description.path, storage.read_chunks(cipher, document)
