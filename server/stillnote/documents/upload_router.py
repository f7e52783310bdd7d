from typing import Annotated
from urllib.parse import unquote
from uuid import UUID

from fastapi import APIRouter, Header
from pydantic import BeforeValidator

from stillnote.clients.schemas import DocumentResponse
from stillnote.dependencies import Context, Database, WebCaller
from stillnote.documents.upload import add_uploaded_document
from stillnote.schemas import Name
from stillnote.uploads import UPLOAD_OPENAPI_EXTRA, UploadedContent

router = APIRouter(tags=["documents"])

# A title can hold a name, so it is a header and not a query parameter, which proxies log.
DocumentTitle = Annotated[
    Name,
    BeforeValidator(lambda title: unquote(title)),
    Header(description="Percent-encoded UTF-8."),
]


@router.post("/clients/{client_id}/documents", status_code=201, openapi_extra=UPLOAD_OPENAPI_EXTRA)
async def upload_document(
    client_id: UUID,
    document_title: DocumentTitle,
    content: UploadedContent,
    context: Context,
    database: Database,
    caller: WebCaller,
) -> DocumentResponse:
    return await add_uploaded_document(
        database, context.document_storage, caller, client_id, document_title, content
    )
