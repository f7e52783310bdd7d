"""Migrates and serves with two roles, although the tests' own role cannot create one.

Whoever owns a database may act as the predefined role pg_database_owner, which owns none of its
tables. Its connections therefore have only the table privileges that `migrate` grants.
"""

from uuid import uuid4

import pytest
from sqlalchemy import make_url
from sqlalchemy.exc import ProgrammingError

from stillnote.notes.models import NoteState
from stillnote.operations.serving_role import connect_database, migrate_database
from tests.databases import create_temporary_database
from tests.deployments import create_settings, generate_master_key


@pytest.fixture(scope="module")
def settings(tmp_path_factory):
    with create_temporary_database() as owner_url:
        url = make_url(owner_url).update_query_dict({"options": "-crole=pg_database_owner"})
        serving_url = url.render_as_string(hide_password=False)
        migrate_database(owner_url, serving_url)
        yield create_settings(serving_url, tmp_path_factory.mktemp("data"), generate_master_key())


async def test_serving_role_can_approve_a_note(factory, phone, phone_session):
    note = await factory.create_note(NoteState.DRAFTED)
    body = {"requestId": str(uuid4()), "version": note.version} | phone_session.create_signature()

    response = await phone.post(f"/notes/{note.id}/approve", json=body)

    assert response.status_code == 200


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE audit_events SET device_id = ''",
        "DELETE FROM audit_events",
        "TRUNCATE audit_events",
        "ALTER TABLE audit_events DISABLE TRIGGER insert_only",
        "DROP TRIGGER insert_only ON audit_events",
    ],
)
def test_serving_role_cannot_alter_the_audit_table(settings, statement):
    with (
        connect_database(settings.database_url) as connection,
        pytest.raises(ProgrammingError, match=r"permission denied|must be owner"),
    ):
        connection.exec_driver_sql(statement)
