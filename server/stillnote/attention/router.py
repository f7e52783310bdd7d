from fastapi import APIRouter

from stillnote.attention import service
from stillnote.attention.schemas import AttentionResponse
from stillnote.dependencies import Database, WebCaller

router = APIRouter(tags=["calendar"])


@router.get("/attention")
async def get_attention_items(database: Database, caller: WebCaller) -> AttentionResponse:
    return await service.get_attention_items(database, caller)
