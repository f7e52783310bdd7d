from typing import Annotated

from fastapi import APIRouter, Query
from pydantic import Json

from stillnote.dependencies import Database, WebCaller
from stillnote.imports import service
from stillnote.imports.schemas import ImportOptions, ImportPreview, ImportResult
from stillnote.uploads import UPLOAD_OPENAPI_EXTRA, UploadedContent

router = APIRouter(prefix="/client-imports", tags=["client import"])

Options = Annotated[Json[ImportOptions], Query()]


@router.post("/preview", openapi_extra=UPLOAD_OPENAPI_EXTRA)
async def preview_client_import(
    options: Options, content: UploadedContent, database: Database, caller: WebCaller
) -> ImportPreview:
    return await service.preview_import(database, caller, content, options)


@router.post("", openapi_extra=UPLOAD_OPENAPI_EXTRA)
async def import_clients(
    options: Options, content: UploadedContent, database: Database, caller: WebCaller
) -> ImportResult:
    return await service.import_clients(database, caller, content, options)
