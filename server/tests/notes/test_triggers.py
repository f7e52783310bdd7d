import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from stillnote.notes.models import NoteState


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE session_notes SET approved_text = '' WHERE id = :note_id",
        "DELETE FROM session_notes WHERE id = :note_id",
        "UPDATE risk_screens SET assessment = '' WHERE session_note_id = :note_id",
        "DELETE FROM risk_screens WHERE session_note_id = :note_id",
        "UPDATE transcript_segments SET lines = '' WHERE session_note_id = :note_id",
        "DELETE FROM transcript_segments WHERE session_note_id = :note_id",
        "INSERT INTO transcript_segments VALUES (gen_random_uuid(), :note_id, 2, '')",
        "UPDATE addenda SET text = '' WHERE session_note_id = :note_id",
        "DELETE FROM addenda WHERE session_note_id = :note_id",
        "TRUNCATE session_notes CASCADE",
        "TRUNCATE risk_screens",
        "TRUNCATE transcript_segments",
    ],
)
async def test_database_refuses_to_change_an_approved_note(database, factory, statement):
    note = await factory.create_note(NoteState.APPROVED)
    await factory.create_addendum(note)

    with pytest.raises(IntegrityError, match="immutable"):
        await database.exec(text(statement), params={"note_id": note.id})


async def test_database_refuses_the_approved_state_without_an_approval(database, factory):
    note = await factory.create_note(NoteState.DRAFTED)
    statement = text("UPDATE session_notes SET state = 'approved' WHERE id = :note_id")

    with pytest.raises(IntegrityError, match="approval_matches_state"):
        await database.exec(statement, params={"note_id": note.id})
