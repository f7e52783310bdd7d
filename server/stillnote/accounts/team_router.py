from uuid import UUID

from fastapi import APIRouter

from stillnote.accounts import team
from stillnote.accounts.schemas import (
    Counsellor,
    CrisisLinesRequest,
    InvitationLink,
    InviteMemberRequest,
    SetAdminRequest,
    TeamMember,
)
from stillnote.dependencies import AdminCaller, Context, Database, WebCaller
from stillnote.practices.schemas import PracticeResponse

router = APIRouter(tags=["team"])


@router.get("/counsellors")
async def list_counsellors(database: Database, caller: WebCaller) -> list[Counsellor]:
    return await team.list_counsellors(database, caller)


@router.get("/team")
async def list_members(database: Database, caller: AdminCaller) -> list[TeamMember]:
    return await team.list_members(database, caller)


@router.post("/team", status_code=201)
async def invite_member(
    context: Context, database: Database, caller: AdminCaller, request: InviteMemberRequest
) -> InvitationLink:
    return await team.invite_member(database, caller, request, context.settings.public_url)


@router.post("/team/{user_id}/reinvite")
async def reinvite_member(
    context: Context, database: Database, caller: AdminCaller, user_id: UUID
) -> InvitationLink:
    return await team.reinvite_member(database, caller, user_id, context.settings.public_url)


@router.post("/team/{user_id}/deactivate", status_code=204)
async def deactivate_member(database: Database, caller: AdminCaller, user_id: UUID) -> None:
    await team.deactivate_member(database, caller, user_id)


@router.post("/team/{user_id}/unlock", status_code=204)
async def unlock_member(database: Database, caller: AdminCaller, user_id: UUID) -> None:
    await team.unlock_member(database, caller, user_id)


@router.put("/team/{user_id}/admin", status_code=204)
async def set_member_admin(
    database: Database, caller: AdminCaller, user_id: UUID, request: SetAdminRequest
) -> None:
    await team.set_member_admin(database, caller, user_id, request.is_practice_admin)


@router.put("/practice/crisis-lines")
async def replace_crisis_lines(
    database: Database, caller: AdminCaller, request: CrisisLinesRequest
) -> PracticeResponse:
    return await team.replace_crisis_lines(database, caller, request)
