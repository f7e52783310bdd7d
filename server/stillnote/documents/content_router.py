from itertools import chain
from uuid import UUID

from anyio import to_thread
from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from stillnote.audit.models import AuditAction
from stillnote.audit.service import AuditEntry, commit_with_audit
from stillnote.dependencies import AnyCaller, Context, Database
from stillnote.documents.models import Document
from stillnote.errors import NotFoundError

router = APIRouter(tags=["documents"])


@router.get("/documents/{document_id}/content", response_class=StreamingResponse)
async def get_document_content(
    document_id: UUID, context: Context, database: Database, caller: AnyCaller
) -> StreamingResponse:
    document = await database.get(Document, document_id)
    if document is None or document.practice_id != caller.practice_id:
        raise NotFoundError("document")

    chunks = context.document_storage.read_chunks(caller.cipher, document)
    # Reading ahead makes a missing file an error response instead of a truncated 200.
    first_chunk = await to_thread.run_sync(lambda: next(chunks, b""))
    await commit_with_audit(
        database, caller, AuditEntry(AuditAction.VIEW, "document", document.id, document.client_id)
    )
    return StreamingResponse(
        chain([first_chunk], chunks),
        media_type=document.mime_type,
        headers={"Content-Length": str(document.size_bytes)},
    )
