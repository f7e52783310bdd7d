"""The whole path of a failure: the API, the real Drafter and the fake model's protocol."""

from uuid import uuid4

import pytest

from dev.server.fake_model import Behaviour
from stillnote.notes.models import NoteState
from tests.factories import LINES

FAILURE_BEHAVIOURS = sorted(
    set(Behaviour) - {Behaviour.DRAFT, Behaviour.INVENTION, Behaviour.DELAY, Behaviour.TIMEOUT}
)


async def regenerate_draft(factory, phone):
    """Return the error code, and whether a drafted note of two chunks stayed as it was."""
    note = await factory.create_note(NoteState.DRAFTED, lines=LINES * 1_000)
    original = (await phone.get(f"/notes/{note.id}")).json()
    body = {"requestId": str(uuid4()), "version": note.version}
    response = await phone.post(f"/notes/{note.id}/draft", json=body)
    return response.json()["code"], (await phone.get(f"/notes/{note.id}")).json() == original


@pytest.mark.parametrize("behaviour", FAILURE_BEHAVIOURS)
async def test_failure_keeps_the_transcript_and_draft(factory, phone, fake_model, behaviour):
    fake_model.behaviour = behaviour

    assert await regenerate_draft(factory, phone) == ("draft_failed", True)


async def test_timeout_keeps_the_transcript_and_draft(factory, phone, fake_model, drafter):
    fake_model.behaviour = Behaviour.TIMEOUT
    drafter.settings.timeout_seconds = 0.001

    assert await regenerate_draft(factory, phone) == ("draft_timeout", True)
