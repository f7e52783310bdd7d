from typing import Annotated

from fastapi import APIRouter, Query

from stillnote.dependencies import Database, PhoneCaller
from stillnote.today.schemas import Day, Today
from stillnote.today.service import read_today

router = APIRouter(tags=["today"])


@router.get("/today")
async def get_today(day: Annotated[Day, Query()], database: Database, caller: PhoneCaller) -> Today:
    return await read_today(database, caller, day)
