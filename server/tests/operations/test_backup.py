"""Runs the commands in docs/deployment.md, so that the page cannot drift from what works."""

import os
import re
import subprocess
from pathlib import Path

import httpx
import pytest

from stillnote.app import create_app
from stillnote.context import ServerContext
from stillnote.notes.models import NoteState
from stillnote.operations.maintenance import rotate_data_key
from tests.databases import create_temporary_database
from tests.deployments import build_environment, create_migrated_settings, create_settings
from tests.factories import LINES, PROFILE, SECTIONS

DEPLOYMENT_GUIDE = (Path(__file__).parents[3] / "docs" / "deployment.md").read_text("utf-8")
DOCUMENT_CONTENT = b"%PDF-1.7 " + b"Referral for grief counselling. " * 20_000


@pytest.fixture
def settings(empty_database_url, tmp_path):
    """A backup covers every practice, so each test has its own deployment."""
    return create_migrated_settings(empty_database_url, tmp_path)


def run_documented_commands(heading, settings, backup_directory):
    script = re.search(rf"### {heading}\n.*?```sh\n(.*?)```", DEPLOYMENT_GUIDE, re.DOTALL)[1]
    environment = os.environ | build_environment(settings)
    subprocess.run(["sh", "-ec", script], env=environment, cwd=backup_directory, check=True)


async def read_records(client, paths):
    return {path: (await client.get(path)).raise_for_status().content for path in paths}


@pytest.fixture
async def record_paths(factory, context):
    """Create one record of each kind, under two key versions, and return the paths to read."""
    client = await factory.create_client()
    approved_note = await factory.create_note(NoteState.APPROVED, client=client)
    old_document = await factory.create_document(client, DOCUMENT_CONTENT)
    await rotate_data_key(context, factory.practice.id)
    factory.cipher = context.key_store.get_cipher(factory.practice.id)
    await factory.create_addendum(approved_note)
    drafted_note = await factory.create_note(NoteState.DRAFTED, client=client)
    new_document = await factory.create_document(client, DOCUMENT_CONTENT)
    return [
        "/practice",
        "/clients",
        f"/clients/{client.id}",
        f"/notes/{approved_note.id}",
        f"/notes/{drafted_note.id}",
        f"/documents/{old_document.id}/content",
        f"/documents/{new_document.id}/content",
    ]


@pytest.fixture
def backup_directory(record_paths, phone_session, settings, tmp_path):
    directory = tmp_path / "backup"
    directory.mkdir()
    run_documented_commands("Back up", settings, directory)
    return directory


@pytest.fixture
def restored_settings(backup_directory, settings, tmp_path):
    with create_temporary_database() as database_url:
        master_key = settings.master_key.get_secret_value()
        restored_settings = create_settings(database_url, tmp_path / "restored", master_key)
        run_documented_commands("Restore", restored_settings, backup_directory)
        yield restored_settings


async def test_restored_deployment_serves_every_record_and_document(
    restored_settings, record_paths, phone, drafter
):
    context = ServerContext.from_settings(restored_settings)
    transport = httpx.ASGITransport(create_app(context, drafter))

    async with httpx.AsyncClient(
        transport=transport, base_url=phone.base_url, headers=phone.headers
    ) as restored_phone:
        restored_records = await read_records(restored_phone, record_paths)
    await context.engine.dispose()

    assert restored_records == await read_records(phone, record_paths)


async def test_restored_audit_chain_is_intact(restored_settings, run_command):
    result = await run_command("verify-audit", **build_environment(restored_settings))

    assert "intact, 1 events" in result.output


def test_backup_without_the_keys_reveals_no_client_text(backup_directory, phone_session):
    dump = subprocess.check_output(["pg_restore", "--file=-", backup_directory / "database.dump"])
    content = dump + (backup_directory / "documents.tar").read_bytes()
    secrets = [
        PROFILE.full_name,
        PROFILE.emergency_contact,
        PROFILE.email,
        PROFILE.date_of_birth.isoformat(),
        LINES[0].text,
        SECTIONS.presenting_concerns,
        "Grief counselling",
        "GP referral",
        "Referral for grief",
        "moderate",
        phone_session.token,
    ]

    assert b"COPY public.clients" in dump
    # A dump prints bytea columns in hexadecimal.
    assert [
        secret
        for secret in secrets
        if secret.encode() in content or secret.encode().hex().encode() in content
    ] == []
