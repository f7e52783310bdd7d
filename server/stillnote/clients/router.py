from uuid import UUID

from fastapi import APIRouter

from stillnote.clients import service
from stillnote.clients.client_file import read_client_file
from stillnote.clients.schemas import ClientFile, ClientListItem
from stillnote.dependencies import AnyCaller, Database

router = APIRouter(prefix="/clients", tags=["clients"])


@router.get("")
async def list_clients(database: Database, caller: AnyCaller) -> list[ClientListItem]:
    return await service.list_clients(database, caller)


@router.get("/{client_id}")
async def get_client_file(client_id: UUID, database: Database, caller: AnyCaller) -> ClientFile:
    return await read_client_file(database, caller, client_id)
