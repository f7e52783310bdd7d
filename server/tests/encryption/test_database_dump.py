import asyncio

from stillnote.notes.models import NoteState
from tests.factories import AUTHENTICATOR_SECRET, PASSWORD
from tests.intake.forms import create_received_form
from tests.notes.note_api import NoteApi, build_line

SENSITIVE_TEXTS = [
    "Okafor",
    "1984-03-09",
    "she/her",
    "marguerite@example.com",
    "0491 570",
    "Grief counselling",
    "GP referral",
    "since the funeral",
    "at the door",
    "cannot see the point",
    "moderate",
    "hopelessness",
    "sleep diary",
    "Psychoeducation",
    "Her sister",
    "Ruth Adler",
    "partner died",
    PASSWORD,
    AUTHENTICATOR_SECRET.decode(),
]


async def dump_database(database_url):
    process = await asyncio.create_subprocess_exec(
        "pg_dump", "--data-only", database_url, stdout=asyncio.subprocess.PIPE
    )
    output, _ = await process.communicate()
    return output.decode()


async def test_dump_holds_no_plaintext(settings, factory, phone, phone_session):
    api = NoteApi(phone, phone_session)
    client = await factory.create_client()
    await factory.create_document(client)
    await create_received_form(factory, client)
    note = await factory.create_note(NoteState.RECORDING, client=client)
    for write in (
        api.append_lines,
        api.save_risk_screen,
        api.save_sections,
        api.approve_note,
        api.add_addendum,
    ):
        (await write(await factory.reload(note))).raise_for_status()
    (await api.draft_note(await factory.create_note(client=client))).raise_for_status()
    appointment = await factory.create_appointment(client)
    (await api.start_note(appointment, lines=[build_line()])).raise_for_status()

    dump = await dump_database(settings.database_url)

    assert str(note.id) in dump
    # pg_dump writes bytea columns in hexadecimal.
    texts = [*SENSITIVE_TEXTS, phone_session.token]
    assert [text for text in texts if text in dump or text.encode().hex() in dump] == []
