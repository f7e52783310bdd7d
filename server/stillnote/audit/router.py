from fastapi import APIRouter

from stillnote.audit import offline_views
from stillnote.audit.offline_views import OfflineViewsRequest
from stillnote.dependencies import Database, PhoneCaller

router = APIRouter(tags=["audit"])


@router.post("/audit/views", status_code=204)
async def record_offline_views(
    body: OfflineViewsRequest, database: Database, caller: PhoneCaller
) -> None:
    await offline_views.record_offline_views(database, caller, body.events)
