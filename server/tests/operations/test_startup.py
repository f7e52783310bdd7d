import shutil

import pytest
from alembic import command

from stillnote.migration import create_alembic_config
from stillnote.operations.maintenance import rotate_data_key
from tests.deployments import create_migrated_settings, generate_master_key


@pytest.fixture
def settings(empty_database_url, tmp_path):
    """The checks read every practice, so each test has its own deployment."""
    return create_migrated_settings(empty_database_url, tmp_path)


def assert_refusal(result, expected_text):
    assert result.exit_code == 1
    [line] = result.output.splitlines()
    assert expected_text in line


async def test_wrong_master_key_stops_the_start(run_command, factory):
    result = await run_command("serve", MASTER_KEY=generate_master_key())

    assert_refusal(result, "key store does not match")


async def test_missing_keys_stop_the_start_and_are_not_recreated(run_command, factory, settings):
    shutil.rmtree(settings.key_directory / str(factory.practice.id))

    assert_refusal(await run_command("serve"), "key store does not match")
    assert list(settings.key_directory.iterdir()) == []


@pytest.mark.parametrize("file_name", ["audit.key", "data-1.key", "data-2.key"])
async def test_one_missing_key_stops_the_start(run_command, factory, context, file_name):
    await rotate_data_key(context, factory.practice.id)
    (context.settings.key_directory / str(factory.practice.id) / file_name).unlink()

    assert_refusal(await run_command("serve"), "key store does not match")


async def test_practice_from_another_region_stops_the_start(run_command, factory):
    assert_refusal(await run_command("serve", REGION="nz"), "belongs to region au")


async def test_outdated_schema_stops_the_start(run_command, settings):
    command.downgrade(create_alembic_config(settings.database_url), "-1")

    assert_refusal(await run_command("serve"), "stillnote migrate")


async def test_role_that_owns_the_tables_stops_the_start(run_command, factory):
    assert_refusal(await run_command("serve"), "can alter the audit table")
