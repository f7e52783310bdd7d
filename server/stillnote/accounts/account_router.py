from uuid import UUID

from fastapi import APIRouter

from stillnote.accounts import account
from stillnote.accounts.schemas import ChangePasswordRequest, SignedInDevice
from stillnote.dependencies import Database, WebCaller

router = APIRouter(prefix="/account", tags=["account"])


@router.put("/password", status_code=204)
async def change_password(
    database: Database, caller: WebCaller, request: ChangePasswordRequest
) -> None:
    await account.change_password(database, caller, request)


@router.get("/sessions")
async def list_devices(database: Database, caller: WebCaller) -> list[SignedInDevice]:
    return await account.list_devices(database, caller)


@router.delete("/sessions/{session_id}", status_code=204)
async def sign_out_device(database: Database, caller: WebCaller, session_id: UUID) -> None:
    await account.sign_out_device(database, caller, session_id)
