from fastapi import APIRouter

from stillnote.dependencies import AnyCaller, Database
from stillnote.practices.models import Practice
from stillnote.practices.schemas import PracticeResponse

router = APIRouter(tags=["practice"])


@router.get("/practice")
async def get_practice(database: Database, caller: AnyCaller) -> PracticeResponse:
    return PracticeResponse.model_validate(await database.get_one(Practice, caller.practice_id))
