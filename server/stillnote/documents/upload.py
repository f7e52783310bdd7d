from uuid import UUID, uuid4

from anyio import to_thread
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.audit.models import AuditAction
from stillnote.audit.service import AuditEntry, commit_with_audit
from stillnote.auth.caller import Caller
from stillnote.clients.schemas import DocumentResponse
from stillnote.clients.service import get_client
from stillnote.documents.models import DOCUMENT_TITLE, Document
from stillnote.documents.storage import DocumentStorage
from stillnote.documents.validation import detect_mime_type


async def store_document(
    storage: DocumentStorage,
    caller: Caller,
    client_id: UUID,
    *,
    title: str,
    mime_type: str,
    content: bytes,
) -> Document:
    """Write `content` and return its unsaved row.

    The file stays if the commit then fails: a commit that reports failure may have succeeded.
    """
    document_id = uuid4()
    storage_key = await to_thread.run_sync(
        storage.write_content, caller.cipher, document_id, content
    )
    return Document(
        id=document_id,
        practice_id=caller.practice_id,
        client_id=client_id,
        title=caller.cipher.encrypt(DOCUMENT_TITLE, document_id, title),
        mime_type=mime_type,
        storage_key=storage_key,
        size_bytes=len(content),
    )


async def add_uploaded_document(
    database: AsyncSession,
    storage: DocumentStorage,
    caller: Caller,
    client_id: UUID,
    title: str,
    content: bytes,
) -> DocumentResponse:
    await get_client(database, caller, client_id)
    mime_type = await to_thread.run_sync(detect_mime_type, content)
    document = await store_document(
        storage, caller, client_id, title=title, mime_type=mime_type, content=content
    )
    database.add(document)
    await commit_with_audit(
        database, caller, AuditEntry(AuditAction.EDIT, "document", document.id, client_id)
    )
    return DocumentResponse(**document.model_dump() | {"title": title})
