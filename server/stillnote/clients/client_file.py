from typing import Any
from uuid import UUID

from sqlalchemy import Uuid, bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.audit.models import AuditAction
from stillnote.audit.service import AuditEntry, commit_with_audit
from stillnote.auth.caller import Caller
from stillnote.clients.models import Client, Consent
from stillnote.clients.profile import ClientReference, decrypt_profile
from stillnote.clients.schemas import ClientFile, DocumentResponse
from stillnote.documents.models import DOCUMENT_TITLE, Document
from stillnote.encryption.cipher import PracticeCipher
from stillnote.errors import NotFoundError
from stillnote.nested_rows import load_ciphertext, select_nested_rows
from stillnote.notes.summaries import SUMMARIES_QUERY, decrypt_summary

RECENT_SUMMARY_COUNT = 10

CLIENT_ID = bindparam("client_id", type_=Uuid)
CONSENTS = select_nested_rows(
    select(Consent).filter_by(client_id=CLIENT_ID).order_by(col(Consent.granted_at).desc())
)
DOCUMENTS = select_nested_rows(
    select(Document).filter_by(client_id=CLIENT_ID).order_by(col(Document.uploaded_at).desc())
)
SUMMARIES = select_nested_rows(SUMMARIES_QUERY.limit(RECENT_SUMMARY_COUNT))
CLIENT_QUERY = select(
    Client, CONSENTS.label("consents"), DOCUMENTS.label("documents"), SUMMARIES.label("summaries")
).where(col(Client.id) == CLIENT_ID, col(Client.practice_id) == bindparam("practice_id"))


def decrypt_document(cipher: PracticeCipher, row: dict[str, Any]) -> DocumentResponse:
    title = cipher.decrypt(DOCUMENT_TITLE, UUID(row["id"]), load_ciphertext(row["title"]))
    return DocumentResponse.model_validate(row | {"title": title})


async def read_client_file(database: AsyncSession, caller: Caller, client_id: UUID) -> ClientFile:
    connection = await database.connection()
    parameters = {"client_id": client_id, "practice_id": caller.practice_id}
    # On a connection, the row has a Client's columns and the labels, and no ORM object.
    row: Any = (await connection.execute(CLIENT_QUERY, parameters)).first()
    if row is None:
        raise NotFoundError("client")

    profile = decrypt_profile(caller.cipher, row)
    client = ClientReference(id=client_id, full_name=profile.full_name, pronouns=profile.pronouns)
    client_file = ClientFile(
        **vars(profile),
        id=client_id,
        status=row.status,
        consents=row.consents,
        documents=[decrypt_document(caller.cipher, document) for document in row.documents],
        summaries=[decrypt_summary(caller.cipher, client, summary) for summary in row.summaries],
    )
    entry = AuditEntry(AuditAction.VIEW, "client", client_id, client_id)
    await commit_with_audit(database, caller, entry)
    return client_file
