from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from stillnote.dependencies import Context, Database, WebCaller
from stillnote.exports.schemas import ExportFormat, ExportRequest
from stillnote.exports.service import export_record

router = APIRouter(tags=["export"])

MEDIA_TYPES = {ExportFormat.PDF: "application/pdf", ExportFormat.ZIP: "application/zip"}


@router.post(
    "/clients/{client_id}/exports",
    response_class=StreamingResponse,
    responses={200: {"content": {media_type: {} for media_type in MEDIA_TYPES.values()}}},
)
async def export_client_record(
    client_id: UUID, request: ExportRequest, context: Context, database: Database, caller: WebCaller
) -> StreamingResponse:
    chunks = await export_record(database, context.document_storage, caller, client_id, request)
    return StreamingResponse(
        chunks,
        media_type=MEDIA_TYPES[request.format],
        headers={"Content-Disposition": f'attachment; filename="client-record.{request.format}"'},
    )
