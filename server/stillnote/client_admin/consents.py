"""Grant and revoke consents. Callers hold the client's row lock, audit and commit."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.audit.models import AuditAction
from stillnote.audit.service import AuditEntry
from stillnote.clients.models import Consent, ConsentKind


async def list_consents(database: AsyncSession, client_id: UUID) -> Sequence[Consent]:
    query = select(Consent).filter_by(client_id=client_id).order_by(col(Consent.granted_at))
    return (await database.exec(query)).all()


def filter_valid_consents(
    consents: Sequence[Consent], kind: ConsentKind, time: datetime
) -> list[Consent]:
    return [consent for consent in consents if consent.kind is kind and consent.is_valid_at(time)]


async def add_consent(database: AsyncSession, consent: Consent) -> list[AuditEntry]:
    """Add `consent` and end those that it replaces, so that its own expiry is the one in force."""
    consents = await list_consents(database, consent.client_id)
    for replaced_consent in filter_valid_consents(consents, consent.kind, consent.granted_at):
        replaced_consent.expires_at = consent.granted_at
    database.add(consent)
    return [_create_audit_entry(consent)]


async def revoke_valid_consents(
    database: AsyncSession, client_id: UUID, kind: ConsentKind, revoked_at: datetime
) -> list[AuditEntry]:
    consents = filter_valid_consents(await list_consents(database, client_id), kind, revoked_at)
    for consent in consents:
        consent.revoked_at = revoked_at
    return [_create_audit_entry(consent) for consent in consents]


def _create_audit_entry(consent: Consent) -> AuditEntry:
    return AuditEntry(AuditAction.EDIT, "consent", consent.id, consent.client_id)
