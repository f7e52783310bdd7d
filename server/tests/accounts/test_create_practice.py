import asyncio
import base64
import os

import pytest
from typer.testing import CliRunner

from stillnote.cli import app as cli
from stillnote.migration import upgrade_database
from tests.accounts.account_api import accept_invitation
from tests.deployments import build_environment

OPTIONS = {
    "--name": "Riverbend Counselling",
    "--admin-name": "Hannah Lee",
    "--admin-email": "hannah@example.com",
    "--time-zone": "Australia/Perth",
}


@pytest.fixture
def settings(settings, empty_database_url, tmp_path):
    upgrade_database(empty_database_url)
    return settings.model_copy(
        update={"database_url": empty_database_url, "key_directory": tmp_path}
    )


async def create_practice(settings, options=None, **environment):
    arguments = [item for option in (OPTIONS | (options or {})).items() for item in option]
    return await asyncio.to_thread(
        CliRunner().invoke,
        cli,
        ["create-practice", *arguments],
        env=build_environment(settings) | environment,
        catch_exceptions=False,
    )


async def test_printed_link_sets_up_the_first_admin(settings, anonymous):
    result = await create_practice(settings)

    await accept_invitation(anonymous, result.stdout.strip().partition("#")[2])

    practice = (await anonymous.get("/practice")).json()
    [admin] = (await anonymous.get("/team")).json()
    assert (practice["name"], practice["timeZone"]) == ("Riverbend Counselling", "Australia/Perth")
    assert (admin["email"], admin["isPracticeAdmin"]) == ("hannah@example.com", True)


@pytest.mark.parametrize(
    ("options", "expected_text"),
    [
        ({"--region": "nz"}, "holds region au, not nz"),
        ({"--time-zone": "Sydney"}, "--time-zone"),
        ({"--admin-email": "hannah"}, "--admin-email"),
        ({"--name": " "}, "--name"),
    ],
)
async def test_invalid_option_is_named_and_creates_no_keys(settings, options, expected_text):
    result = await create_practice(settings, options)

    assert result.exit_code != 0
    assert expected_text in result.stderr
    assert list(settings.key_directory.iterdir()) == []


async def test_email_of_an_existing_account_is_refused(settings):
    await create_practice(settings)

    result = await create_practice(settings)

    assert "An account with the email hannah@example.com exists." in result.stderr


async def test_master_key_that_differs_from_the_deployments_is_refused(settings):
    await create_practice(settings)

    result = await create_practice(
        settings,
        {"--admin-email": "evan@example.com"},
        MASTER_KEY=base64.b64encode(os.urandom(32)).decode(),
    )

    assert "does not match the database" in result.stderr
