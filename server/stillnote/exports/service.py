from collections.abc import Iterator, Sequence
from uuid import UUID
from zoneinfo import ZoneInfo

import structlog
from anyio import to_thread
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.audit.models import AuditAction
from stillnote.audit.service import AuditEntry, commit_with_audit
from stillnote.auth.caller import Caller
from stillnote.clients.service import get_client
from stillnote.documents.models import Document
from stillnote.documents.storage import DocumentStorage
from stillnote.encryption.cipher import DecryptionError, PracticeCipher
from stillnote.errors import ApiError
from stillnote.exports.archive import ArchiveEntry, stream_archive
from stillnote.exports.record import load_record
from stillnote.exports.record_pdf import render_record_pdf
from stillnote.exports.schemas import ClientRecord, ExportFormat, ExportRequest

logger = structlog.get_logger()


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
    if request.format is ExportFormat.ZIP:
        # Ending the transaction frees the connection while the documents are read.
        await database.commit()
        await to_thread.run_sync(_verify_documents, storage, caller.cipher, documents)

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


def _verify_documents(
    storage: DocumentStorage, cipher: PracticeCipher, documents: Sequence[Document]
) -> None:
    """Read each document through, because a response that has started cannot report an error."""
    for document in documents:
        try:
            for _chunk in storage.read_chunks(cipher, document):
                pass
        except (OSError, DecryptionError) as error:
            logger.exception("document_unreadable", storage_key=document.storage_key)
            message = f"The file of document {document.id} is missing or damaged."
            raise ApiError(
                500, "document_unreadable", message, {"documentId": document.id}
            ) from error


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
