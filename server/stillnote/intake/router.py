from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from stillnote.dependencies import Context, Database, WebCaller
from stillnote.intake import links, review
from stillnote.intake.schemas import (
    BlankIntakeForm,
    IntakeFormDetail,
    IntakeFormListItem,
    IntakeLink,
    IntakeLinkRequest,
    IntakeSubmissionRequest,
    IntakeToken,
)

router = APIRouter(tags=["intake"])


@router.post("/intake/open")
async def open_intake_link(body: IntakeToken, database: Database) -> BlankIntakeForm:
    return await links.open_link(database, body.token)


@router.post("/intake/submit", status_code=204)
async def submit_intake_answers(
    body: IntakeSubmissionRequest, context: Context, database: Database
) -> None:
    await links.submit_answers(database, context.key_store, body.token, body.answers)


@router.post("/intake-forms", status_code=201)
async def create_intake_link(
    body: IntakeLinkRequest, context: Context, database: Database, caller: WebCaller
) -> IntakeLink:
    return await links.create_link(database, caller, body.client_id, context.settings.public_url)


@router.get("/intake-forms")
async def list_intake_forms(
    database: Database,
    caller: WebCaller,
    client_id: Annotated[UUID | None, Query(alias="clientId")] = None,
) -> list[IntakeFormListItem]:
    return await review.list_forms(database, caller, client_id)


@router.get("/intake-forms/{form_id}")
async def get_intake_form(form_id: UUID, database: Database, caller: WebCaller) -> IntakeFormDetail:
    return await review.read_form(database, caller, form_id)


@router.post("/intake-forms/{form_id}/accept", status_code=204)
async def accept_intake_form(
    form_id: UUID, context: Context, database: Database, caller: WebCaller
) -> None:
    await review.accept_form(database, context.document_storage, caller, form_id)


@router.post("/intake-forms/{form_id}/dismiss", status_code=204)
async def dismiss_intake_form(form_id: UUID, database: Database, caller: WebCaller) -> None:
    await review.dismiss_form(database, caller, form_id)


@router.post("/intake-forms/{form_id}/cancel", status_code=204)
async def cancel_intake_link(form_id: UUID, database: Database, caller: WebCaller) -> None:
    await review.cancel_link(database, caller, form_id)
