"""The token travels in the request body, so that no access log records it."""

from fastapi import APIRouter, Response

from stillnote.accounts import enrolment
from stillnote.accounts.schemas import (
    AcceptInvitationRequest,
    OpenInvitationRequest,
    OpenInvitationResponse,
)
from stillnote.auth.cookie import set_session_cookie
from stillnote.dependencies import Context, Database

router = APIRouter(prefix="/invitations", tags=["invitations"])


@router.post("/open")
async def open_invitation(
    database: Database, request: OpenInvitationRequest
) -> OpenInvitationResponse:
    return await enrolment.open_invitation(database, request.token)


@router.post("/accept", status_code=204)
async def accept_invitation(
    context: Context, database: Database, response: Response, request: AcceptInvitationRequest
) -> None:
    token = await enrolment.accept_invitation(database, context, request)
    set_session_cookie(response, context.settings, token)
