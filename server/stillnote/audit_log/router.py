from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from stillnote.audit_log import service
from stillnote.audit_log.schemas import AuditLogFilter, AuditLogPage, AuditLogQuery
from stillnote.dependencies import AdminCaller, Context, Database

router = APIRouter(prefix="/audit-log", tags=["audit log"])


@router.get("")
async def view_audit_log(
    database: Database, caller: AdminCaller, query: Annotated[AuditLogQuery, Query()]
) -> AuditLogPage:
    return await service.view_audit_log(database, caller, query)


@router.post(
    "/export", response_class=StreamingResponse, responses={200: {"content": {"text/csv": {}}}}
)
async def export_audit_log(
    context: Context, database: Database, caller: AdminCaller, event_filter: AuditLogFilter
) -> StreamingResponse:
    return StreamingResponse(
        await service.export_audit_log(database, context.session_factory, caller, event_filter),
        media_type="text/csv",
        headers={"Content-Disposition": 'attachment; filename="audit-log.csv"'},
    )
