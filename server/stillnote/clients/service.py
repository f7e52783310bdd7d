import unicodedata
from collections import Counter
from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.appointments.models import Appointment, AppointmentStatus
from stillnote.audit.models import AuditAction
from stillnote.audit.service import AuditEntry, commit_with_audit
from stillnote.auth.caller import Caller
from stillnote.clients.models import CLIENT_DATE_OF_BIRTH, CLIENT_FULL_NAME, CLIENT_PRONOUNS, Client
from stillnote.clients.profile import ClientReference, decrypt_client_reference
from stillnote.clients.schemas import ClientListItem
from stillnote.clock import get_current_time
from stillnote.errors import NotFoundError


async def get_client(database: AsyncSession, caller: Caller, client_id: UUID) -> Client:
    client = await database.get(Client, client_id)
    if client is None or client.practice_id != caller.practice_id:
        raise NotFoundError("client")
    return client


async def get_client_reference(
    database: AsyncSession, caller: Caller, client_id: UUID
) -> ClientReference:
    client = await get_client(database, caller, client_id)
    return decrypt_client_reference(caller.cipher, client.id, client.full_name, client.pronouns)


def get_name_sort_key(client: ClientListItem) -> str:
    """Decompose accented letters, so that É sorts with E instead of after Z."""
    return unicodedata.normalize("NFKD", client.full_name).casefold()


async def list_clients(database: AsyncSession, caller: Caller) -> list[ClientListItem]:
    next_appointments = (
        select(col(Appointment.client_id), func.min(Appointment.starts_at).label("starts_at"))
        .where(
            col(Appointment.practice_id) == caller.practice_id,
            col(Appointment.starts_at) >= get_current_time(),
            col(Appointment.status) == AppointmentStatus.SCHEDULED,
        )
        .group_by(col(Appointment.client_id))
        .subquery()
    )
    connection = await database.connection()
    rows = await connection.execute(
        select(
            col(Client.id),
            col(Client.full_name),
            col(Client.pronouns),
            col(Client.status),
            col(Client.date_of_birth),
            next_appointments.c.starts_at,
        )
        .outerjoin(next_appointments, next_appointments.c.client_id == Client.id)
        .where(col(Client.practice_id) == caller.practice_id)
    )
    cipher = caller.cipher
    named_rows = [(cipher.decrypt(CLIENT_FULL_NAME, row.id, row.full_name), row) for row in rows]
    name_counts = Counter(full_name.casefold() for full_name, _ in named_rows)
    clients = [
        ClientListItem(
            id=row.id,
            full_name=full_name,
            pronouns=cipher.decrypt(CLIENT_PRONOUNS, row.id, row.pronouns),
            status=row.status,
            date_of_birth=(
                cipher.decrypt_optional(CLIENT_DATE_OF_BIRTH, row.id, row.date_of_birth)
                if name_counts[full_name.casefold()] > 1
                else None
            ),
            next_appointment_at=row.starts_at,
        )
        for full_name, row in named_rows
    ]
    entry = AuditEntry(AuditAction.VIEW, "clientList", caller.practice_id)
    await commit_with_audit(database, caller, entry)
    return sorted(clients, key=get_name_sort_key)
