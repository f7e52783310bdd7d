import asyncio

from anyio import Path
from fastapi import APIRouter
from sqlalchemy import text

from stillnote.dependencies import Context
from stillnote.errors import ApiError

DATABASE_TIMEOUT_SECONDS = 3

router = APIRouter(include_in_schema=False)


@router.get("/ready", status_code=204)
async def get_readiness(context: Context) -> None:
    """Answer 204 while this server can reach the database and both volumes, and 503 otherwise."""
    for directory in (context.settings.key_directory, context.settings.document_directory):
        if not await Path(directory).is_dir():
            raise ApiError(503, "storage_unavailable", "A storage directory is unavailable.")
    try:
        async with asyncio.timeout(DATABASE_TIMEOUT_SECONDS), context.engine.connect() as database:
            await database.execute(text("SELECT 1"))
    except TimeoutError:
        raise ApiError(503, "database_unavailable", "The database did not answer.") from None
