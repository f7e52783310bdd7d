import base64

import pytest
from sqlalchemy import text

from stillnote.auth.models import SessionKind
from stillnote.clients.models import CLIENT_FULL_NAME
from stillnote.encryption.cipher import HEADER
from stillnote.encryption.key_store import KeyStore, KeyStoreError
from tests.deployments import create_migrated_settings, generate_master_key
from tests.factories import PROFILE, SECTIONS


@pytest.fixture
def settings(empty_database_url, tmp_path):
    """Commands act on every practice, so each test has its own deployment."""
    return create_migrated_settings(empty_database_url, tmp_path)


async def create_view_events(factory, phone, event_count):
    client = await factory.create_client()
    for _ in range(event_count):
        await phone.get(f"/clients/{client.id}")
    return await factory.list_audit_events()


async def test_list_practices_prints_the_id_and_name(run_command, factory):
    result = await run_command("list-practices")

    assert result.output == f"{factory.practice.id}  au  {factory.practice.name}\n"


async def test_verify_audit_accepts_an_intact_chain(run_command, factory, phone):
    await create_view_events(factory, phone, 3)

    result = await run_command("verify-audit")

    assert result.exit_code == 0
    assert "intact, 3 events" in result.output


async def test_verify_audit_names_the_first_altered_event(run_command, factory, phone, context):
    events = await create_view_events(factory, phone, 3)
    async with context.engine.begin() as connection:
        await connection.execute(text("ALTER TABLE audit_events DISABLE TRIGGER insert_only"))
        await connection.execute(text("UPDATE audit_events SET device_id = '' WHERE sequence > 1"))

    result = await run_command("verify-audit")

    assert result.exit_code == 1
    assert f"BROKEN at event {events[1].id}, sequence 2" in result.output


async def rotate_master_key(run_command, settings):
    """Return the old and the new master key."""
    old_key, new_key = settings.master_key.get_secret_value(), generate_master_key()
    await run_command("rotate-master-key", MASTER_KEY=new_key, PREVIOUS_MASTER_KEY=old_key)
    return base64.b64decode(old_key), base64.b64decode(new_key)


async def test_new_master_key_alone_reads_records_after_rotation(run_command, factory, settings):
    client = await factory.create_client()

    _, new_key = await rotate_master_key(run_command, settings)

    cipher = KeyStore(settings.key_directory, new_key).get_cipher(factory.practice.id)
    assert cipher.decrypt(CLIENT_FULL_NAME, client.id, client.full_name) == PROFILE.full_name


async def test_old_master_key_unwraps_nothing_after_rotation(run_command, factory, settings):
    old_key, _ = await rotate_master_key(run_command, settings)

    with pytest.raises(KeyStoreError):
        KeyStore(settings.key_directory, old_key).get_audit_key(factory.practice.id)


async def test_rotation_from_a_wrong_master_key_changes_no_file(run_command, factory, settings):
    def read_key_files():
        return {path: path.read_bytes() for path in settings.key_directory.rglob("*.key")}

    expected = read_key_files()

    result = await run_command(
        "rotate-master-key",
        MASTER_KEY=generate_master_key(),
        PREVIOUS_MASTER_KEY=generate_master_key(),
    )

    assert (result.exit_code, read_key_files()) == (1, expected)


async def test_running_server_writes_with_the_rotated_data_key(run_command, factory, phone):
    note = await factory.create_note()
    await phone.get(f"/notes/{note.id}")

    await run_command("rotate-data-key", str(factory.practice.id))
    await phone.put(
        f"/notes/{note.id}/sections",
        json={
            "requestId": str(note.id),
            "version": note.version,
            "sections": SECTIONS.model_dump(by_alias=True),
        },
    )

    _, key_version = HEADER.unpack_from((await factory.reload(note)).draft)
    assert key_version == 2


async def test_running_server_reads_old_rows_after_data_key_rotation(run_command, factory, phone):
    client = await factory.create_client()

    await run_command("rotate-data-key", str(factory.practice.id))

    assert (await phone.get(f"/clients/{client.id}")).json()["fullName"] == PROFILE.full_name


async def test_data_key_rotation_refuses_an_unknown_practice(run_command, factory):
    result = await run_command("rotate-data-key", str(factory.user.id))

    assert result.exit_code == 1
    assert "No practice has id" in result.output


async def test_reset_admin_prints_a_working_invitation(run_command, factory, anonymous):
    result = await run_command("reset-admin", factory.user.email.upper())

    token = result.output.strip().rpartition("#")[2]
    response = await anonymous.post("/invitations/open", json={"token": token})
    assert response.json()["email"] == factory.user.email


async def test_reset_admin_ends_their_sessions(run_command, factory, create_http_client):
    web = create_http_client(await factory.create_session(SessionKind.WEB))

    await run_command("reset-admin", factory.user.email)

    assert (await web.get("/auth/session")).status_code == 401


async def test_reset_admin_is_audited(run_command, factory):
    await run_command("reset-admin", factory.user.email)

    [event] = await factory.list_audit_events()
    assert (event.device_id, event.entity_id) == ("operator", factory.user.id)


async def test_reset_admin_leaves_other_users_alone(run_command, factory):
    colleague = await factory.create_user()

    result = await run_command("reset-admin", colleague.email)

    assert result.exit_code == 1
    assert (await factory.reload(colleague)).mfa_enrolled
