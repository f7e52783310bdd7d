from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.clients.models import Consent, ConsentKind


async def has_valid_consent(
    database: AsyncSession, client_id: UUID, kind: ConsentKind, time: datetime
) -> bool:
    query = select(Consent).filter_by(client_id=client_id, kind=kind)
    consents = await database.exec(query.execution_options(populate_existing=True))
    return any(consent.is_valid_at(time) for consent in consents)
