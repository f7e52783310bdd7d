import pytest

from stillnote.auth.models import SessionKind
from tests.notes.note_api import NoteApi


@pytest.fixture
def api(phone, phone_session):
    return NoteApi(phone, phone_session)


@pytest.fixture
async def colleague_api(factory, create_http_client):
    colleague = await factory.create_user(display_name="Sam Nguyen")
    session = await factory.create_session(SessionKind.PHONE, colleague)
    return NoteApi(create_http_client(session), session)
