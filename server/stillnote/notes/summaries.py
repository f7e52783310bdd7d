"""Reads approved notes. Callers check the client's practice and audit the read."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, select
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.auth.models import User
from stillnote.clients.profile import ClientReference
from stillnote.encryption.cipher import PracticeCipher
from stillnote.nested_rows import load_ciphertext, select_nested_rows
from stillnote.notes.models import (
    ADDENDUM_TEXT,
    IS_NOTE_APPROVED,
    NOTE_APPROVED_TEXT,
    Addendum,
    SessionNote,
)
from stillnote.notes.summary_schemas import AddendumResponse, Summary, UserReference

AddendumAuthor = aliased(User)

ADDENDA = select_nested_rows(
    select(Addendum, col(AddendumAuthor.display_name))
    .join(AddendumAuthor)
    .where(col(Addendum.session_note_id) == SessionNote.id)
    .order_by(col(Addendum.version))
    .correlate(SessionNote)
)
SUMMARIES_QUERY: Select[*tuple[Any, ...]] = (
    select(
        col(SessionNote.id),
        col(SessionNote.session_starts_at),
        col(SessionNote.approved_text),
        col(SessionNote.approved_at),
        col(SessionNote.approved_by),
        col(User.display_name),
        ADDENDA.label("addenda"),
    )
    .join(User, col(User.id) == SessionNote.approved_by)
    .where(col(SessionNote.client_id) == bindparam("client_id"), IS_NOTE_APPROVED)
    .order_by(col(SessionNote.session_starts_at).desc(), col(SessionNote.id))
)


def decrypt_addendum(cipher: PracticeCipher, row: dict[str, Any]) -> AddendumResponse:
    addendum_id = UUID(row["id"])
    return AddendumResponse(
        id=addendum_id,
        version=row["version"],
        text=cipher.decrypt(ADDENDUM_TEXT, addendum_id, load_ciphertext(row["text"])),
        created_at=row["created_at"],
        author=UserReference(id=row["author_id"], display_name=row["display_name"]),
    )


def decrypt_summary(
    cipher: PracticeCipher, client: ClientReference, row: dict[str, Any]
) -> Summary:
    """Decrypt a nested row of SUMMARIES_QUERY."""
    note_id = UUID(row["id"])
    return Summary(
        id=note_id,
        client=client,
        session_starts_at=row["session_starts_at"],
        approved_at=row["approved_at"],
        approved_by=UserReference(id=row["approved_by"], display_name=row["display_name"]),
        addenda=[decrypt_addendum(cipher, addendum) for addendum in row["addenda"]],
        **vars(cipher.decrypt(NOTE_APPROVED_TEXT, note_id, load_ciphertext(row["approved_text"]))),
    )


async def list_summaries(
    database: AsyncSession,
    cipher: PracticeCipher,
    client: ClientReference,
    *conditions: ColumnElement[bool],
    limit: int | None = None,
    offset: int = 0,
) -> list[Summary]:
    """Return the client's approved summaries that meet `conditions`, newest session first."""
    query = select_nested_rows(SUMMARIES_QUERY.where(*conditions).limit(limit).offset(offset))
    connection = await database.connection()
    rows = (await connection.execute(select(query), {"client_id": client.id})).scalar_one()
    return [decrypt_summary(cipher, client, row) for row in rows]
