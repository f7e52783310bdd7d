from uuid import UUID, uuid4

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.audit.models import AuditAction
from stillnote.audit.service import AuditEntry, commit_with_audit
from stillnote.auth.caller import Caller
from stillnote.client_admin.consents import add_consent, revoke_valid_consents
from stillnote.client_admin.schemas import ClientDetails, ClientUpdate, ConsentGrant, SummaryPage
from stillnote.clients.models import Client, Consent, ConsentKind
from stillnote.clients.profile import decrypt_profile, encrypt_profile
from stillnote.clients.service import get_client_reference
from stillnote.clock import get_current_time
from stillnote.errors import ApiError, NotFoundError
from stillnote.notes.summaries import list_summaries
from stillnote.practices.local_time import get_end_of_day, load_time_zone

SUMMARY_PAGE_SIZE = 20


async def lock_client(database: AsyncSession, caller: Caller, client_id: UUID) -> Client:
    """Serialize changes to one client's profile, consents and intake forms."""
    query = select(Client).filter_by(id=client_id, practice_id=caller.practice_id)
    client = (await database.exec(query.with_for_update(key_share=True))).first()
    if client is None:
        raise NotFoundError("client")
    return client


def create_client_edit_entry(client_id: UUID) -> AuditEntry:
    return AuditEntry(AuditAction.EDIT, "client", client_id, client_id)


async def create_client(database: AsyncSession, caller: Caller, details: ClientDetails) -> Client:
    client_id = uuid4()
    columns = encrypt_profile(caller.cipher, client_id, details)
    client = Client.model_validate({"id": client_id, "practice_id": caller.practice_id, **columns})
    database.add(client)
    await commit_with_audit(database, caller, create_client_edit_entry(client_id))
    return client


async def update_client(
    database: AsyncSession, caller: Caller, client_id: UUID, update: ClientUpdate
) -> None:
    client = await lock_client(database, caller, client_id)
    changes = update.model_dump(exclude_unset=True)
    client.status = changes.pop("status", client.status)
    profile = decrypt_profile(caller.cipher, client).model_copy(update=changes)
    client.sqlmodel_update(encrypt_profile(caller.cipher, client_id, profile))
    await commit_with_audit(database, caller, create_client_edit_entry(client_id))


async def grant_consent(
    database: AsyncSession, caller: Caller, client_id: UUID, grant: ConsentGrant
) -> None:
    await lock_client(database, caller, client_id)
    consent = Consent(client_id=client_id, kind=grant.kind)
    if grant.expires_on:
        time_zone = await load_time_zone(database, caller.practice_id)
        consent.expires_at = get_end_of_day(grant.expires_on, time_zone)
        if consent.expires_at <= consent.granted_at:
            raise ApiError(422, "expiry_in_past", "expiresOn must be today or later.")
    await commit_with_audit(database, caller, *await add_consent(database, consent))


async def revoke_consent(
    database: AsyncSession, caller: Caller, client_id: UUID, kind: ConsentKind
) -> None:
    await lock_client(database, caller, client_id)
    entries = await revoke_valid_consents(database, client_id, kind, get_current_time())
    await commit_with_audit(database, caller, *entries)


async def read_summary_page(
    database: AsyncSession, caller: Caller, client_id: UUID, offset: int
) -> SummaryPage:
    reference = await get_client_reference(database, caller, client_id)
    summaries = await list_summaries(
        database, caller.cipher, reference, limit=SUMMARY_PAGE_SIZE + 1, offset=offset
    )
    page = SummaryPage(
        summaries=summaries[:SUMMARY_PAGE_SIZE],
        next_offset=offset + SUMMARY_PAGE_SIZE if len(summaries) > SUMMARY_PAGE_SIZE else None,
    )
    entries = [
        AuditEntry(AuditAction.VIEW, "note", summary.id, client_id) for summary in page.summaries
    ]
    await commit_with_audit(database, caller, *entries)
    return page
