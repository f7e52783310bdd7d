from uuid import UUID

from fastapi import APIRouter

from stillnote.client_admin import service
from stillnote.client_admin.schemas import (
    ClientDetails,
    ClientUpdate,
    ConsentGrant,
    CreatedClient,
    SummaryPage,
)
from stillnote.clients.models import ConsentKind
from stillnote.dependencies import Database, WebCaller
from stillnote.schemas import NonNegativeInteger

router = APIRouter(prefix="/clients", tags=["client administration"])


@router.post("", status_code=201)
async def create_client(
    details: ClientDetails, database: Database, caller: WebCaller
) -> CreatedClient:
    client = await service.create_client(database, caller, details)
    return CreatedClient(id=client.id)


@router.patch("/{client_id}", status_code=204)
async def update_client(
    client_id: UUID, update: ClientUpdate, database: Database, caller: WebCaller
) -> None:
    await service.update_client(database, caller, client_id, update)


@router.post("/{client_id}/consents", status_code=204)
async def grant_consent(
    client_id: UUID, grant: ConsentGrant, database: Database, caller: WebCaller
) -> None:
    await service.grant_consent(database, caller, client_id, grant)


@router.post("/{client_id}/consents/{kind}/revoke", status_code=204)
async def revoke_consent(
    client_id: UUID, kind: ConsentKind, database: Database, caller: WebCaller
) -> None:
    await service.revoke_consent(database, caller, client_id, kind)


@router.get("/{client_id}/summaries")
async def list_client_summaries(
    client_id: UUID, database: Database, caller: WebCaller, offset: NonNegativeInteger = 0
) -> SummaryPage:
    return await service.read_summary_page(database, caller, client_id, offset)
