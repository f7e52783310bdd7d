from fastapi import APIRouter

router = APIRouter(tags=["operations"])


@router.get("/health", status_code=204)
@router.head("/health", status_code=204, include_in_schema=False)
async def get_health() -> None:
    """Answer while the process is up. The phone uses this route to test its connection."""
