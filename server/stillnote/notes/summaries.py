"""Reads approved notes. Callers check the client's practice and audit the read."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.auth.models import User
from stillnote.clients.profile import ClientReference
from stillnote.encryption.cipher import PracticeCipher
from stillnote.notes.models import (
    ADDENDUM_TEXT,
    IS_NOTE_APPROVED,
    NOTE_APPROVED_TEXT,
    Addendum,
    SessionNote,
)
from stillnote.notes.summary_schemas import AddendumResponse, Summary, UserReference


async def list_summaries(
    database: AsyncSession,
    cipher: PracticeCipher,
    client: ClientReference,
    *conditions: ColumnElement[bool],
    limit: int | None = None,
    offset: int = 0,
) -> list[Summary]:
    """Return the client's approved summaries that meet `conditions`, newest session first."""
    connection = await database.connection()
    notes = (
        await connection.execute(
            select(SessionNote, col(User.display_name))
            .join(User, col(User.id) == SessionNote.approved_by)
            .where(col(SessionNote.client_id) == client.id, IS_NOTE_APPROVED, *conditions)
            .order_by(col(SessionNote.session_starts_at).desc())
            .limit(limit)
            .offset(offset)
        )
    ).all()
    rows = await connection.execute(
        select(Addendum, col(User.display_name))
        .join(User)
        .where(col(Addendum.session_note_id).in_([note.id for note in notes]))
        .order_by(col(Addendum.version))
    )
    addenda: dict[UUID, list[AddendumResponse]] = defaultdict(list)
    for row in rows:
        addenda[row.session_note_id].append(
            AddendumResponse(
                id=row.id,
                version=row.version,
                text=cipher.decrypt(ADDENDUM_TEXT, row.id, row.text),
                created_at=row.created_at,
                author=UserReference(id=row.author_id, display_name=row.display_name),
            )
        )
    return [
        Summary(
            id=note.id,
            client=client,
            session_starts_at=note.session_starts_at,
            approved_at=note.approved_at,
            approved_by=UserReference(id=note.approved_by, display_name=note.display_name),
            addenda=addenda[note.id],
            **dict(cipher.decrypt(NOTE_APPROVED_TEXT, note.id, note.approved_text)),
        )
        for note in notes
    ]
