"""Creating a role needs more than CREATEDB, so a predefined role with no access to data stands in
for the serving role, and PostgreSQL's privilege functions say what it may do."""

import pytest
from sqlalchemy import text

from stillnote.models import metadata
from stillnote.operations.serving_role import (
    can_alter_audit_table,
    connect_database,
    grant_serving_privileges,
)

ROLE = "pg_read_all_settings"


@pytest.fixture
def connection(settings):
    with connect_database(settings.database_url) as connection:
        grant_serving_privileges(connection, ROLE)
        yield connection


def list_privileges(connection, table_name):
    query = text("SELECT has_table_privilege(:role, :table, :privilege)")
    return [
        privilege
        for privilege in ("SELECT", "INSERT", "UPDATE", "DELETE", "TRUNCATE", "TRIGGER")
        if connection.scalar(query, {"role": ROLE, "table": table_name, "privilege": privilege})
    ]


def test_serving_role_only_reads_and_inserts_audit_events(connection):
    assert list_privileges(connection, "audit_events") == ["SELECT", "INSERT"]


def test_serving_role_reads_and_writes_rows_of_every_mutable_table(connection):
    for table_name in metadata.tables.keys() - {"audit_events", "addenda"}:
        assert list_privileges(connection, table_name) == ["SELECT", "INSERT", "UPDATE", "DELETE"]


def test_serving_role_cannot_create_temporary_tables(connection):
    query = text("SELECT has_database_privilege(:role, current_database(), 'TEMPORARY')")

    assert not connection.scalar(query, {"role": ROLE})


def test_serving_role_passes_the_startup_check(connection):
    assert not can_alter_audit_table(connection, ROLE)


def test_role_with_a_trigger_privilege_fails_the_startup_check(connection):
    connection.execute(text(f"GRANT TRIGGER ON audit_events TO {ROLE}"))

    assert can_alter_audit_table(connection, ROLE)


async def test_migrate_refuses_one_role_for_both_urls(run_command):
    result = await run_command("migrate")

    assert result.exit_code == 1
    assert "both use role" in result.output
