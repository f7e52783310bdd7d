"""The conditions under which production refuses to start."""

import os
from urllib.parse import urlsplit

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection
from sqlmodel import select

from stillnote.context import ServerContext
from stillnote.drafting.settings import ModelSettings
from stillnote.migration import create_alembic_config
from stillnote.operations.errors import OperationError
from stillnote.operations.key_check import verify_key_store
from stillnote.operations.model_address import verify_model_url
from stillnote.operations.serving_role import can_alter_audit_table, get_current_role
from stillnote.operations.settings import HttpSettings
from stillnote.practices.models import Practice
from stillnote.settings import Settings


async def verify_deployment(
    context: ServerContext, model_settings: ModelSettings, http_settings: HttpSettings
) -> None:
    verify_model_url(model_settings.base_url)
    verify_settings(context.settings, http_settings)
    async with context.engine.connect() as connection:
        await connection.run_sync(verify_schema_revision)
        await verify_key_store(context)
        await verify_region(context)
        await connection.run_sync(verify_serving_role)


def verify_settings(settings: Settings, http_settings: HttpSettings) -> None:
    public_url = urlsplit(settings.public_url)
    if public_url.scheme != "https" and public_url.hostname != "localhost":
        raise OperationError("PUBLIC_URL must use https.")
    if "*" in http_settings.forwarded_allow_ips:
        raise OperationError(
            "FORWARDED_ALLOW_IPS=* lets any client choose its address and avoid the rate limits. "
            "List the proxy's addresses or network."
        )
    if not (http_settings.web_app_directory / "index.html").is_file():
        raise OperationError("WEB_APP_DIRECTORY has no index.html. Run `npm run build:web`.")
    for name, directory in (
        ("KEY_DIRECTORY", settings.key_directory),
        ("DOCUMENT_DIRECTORY", settings.document_directory),
    ):
        # Creating it here would hide a volume that failed to mount.
        if not directory.is_dir() or not os.access(directory, os.R_OK | os.W_OK):
            raise OperationError(f"{name} ({directory}) is not a writable directory. Mount it.")


def verify_schema_revision(connection: Connection) -> None:
    scripts = ScriptDirectory.from_config(create_alembic_config(str(connection.engine.url)))
    expected_revision = scripts.get_current_head()
    revision = MigrationContext.configure(connection).get_current_revision()
    if revision != expected_revision:
        raise OperationError(
            f"The database is at revision {revision}, and this release needs {expected_revision}. "
            "Run `stillnote migrate`."
        )


async def verify_region(context: ServerContext) -> None:
    region = context.settings.region
    async with context.session_factory() as database:
        practice = (await database.exec(select(Practice).where(Practice.region != region))).first()
    if practice:
        raise OperationError(
            f"Practice {practice.id} belongs to region {practice.region}, but REGION is {region}. "
            "Serve this database from a deployment in its own region."
        )


def verify_serving_role(connection: Connection) -> None:
    role = get_current_role(connection)
    if can_alter_audit_table(connection, role):
        raise OperationError(
            f"Role {role} in DATABASE_URL can alter the audit table. Serve with a role that owns "
            "nothing, and give the owner to MIGRATION_DATABASE_URL; see docs/deployment.md."
        )
