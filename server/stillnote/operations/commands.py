import asyncio
from typing import Annotated
from uuid import UUID

import typer
from sqlmodel import func, select

from stillnote.audit.models import AuditEvent
from stillnote.audit.verification import find_first_broken_event
from stillnote.context import ServerContext
from stillnote.drafting.client import create_http_client
from stillnote.drafting.service import Drafter
from stillnote.drafting.settings import ModelSettings
from stillnote.operations import maintenance
from stillnote.operations.environment import exit_on_error, load_settings, run_operation
from stillnote.operations.errors import OperationError
from stillnote.operations.key_check import verify_key_store
from stillnote.operations.model_address import verify_model_url
from stillnote.operations.model_check import run_model_checks
from stillnote.operations.production import serve_deployment
from stillnote.operations.serving_role import migrate_database
from stillnote.operations.settings import MigrationSettings
from stillnote.practices.models import Practice

commands = typer.Typer()


@commands.command("serve")
def serve_api() -> None:
    """Check the deployment, then serve the API and the web app until SIGTERM."""
    run_operation(serve_deployment)


@commands.command("migrate")
def migrate_schema() -> None:
    """Upgrade the schema through MIGRATION_DATABASE_URL and grant DATABASE_URL's role its rows."""
    with exit_on_error():
        settings = load_settings(MigrationSettings)
        migrate_database(settings.migration_database_url, settings.database_url)
    typer.echo("The database is up to date.")


@commands.command()
def list_practices() -> None:
    """Print each practice's id, region and name."""
    for practice in run_operation(maintenance.load_practices):
        typer.echo(f"{practice.id}  {practice.region}  {practice.name}")


@commands.command()
def verify_audit() -> None:
    """Verify each practice's audit chain, and name the first broken event."""

    async def verify_chains(context: ServerContext) -> list[bool]:
        # With the wrong keys every chain would look broken at its first event.
        await verify_key_store(context)
        practices = await maintenance.load_practices(context)
        return [await verify_chain(context, practice) for practice in practices]

    if not all(run_operation(verify_chains)):
        raise typer.Exit(1)


async def verify_chain(context: ServerContext, practice: Practice) -> bool:
    audit_key = context.key_store.get_audit_key(practice.id)
    async with context.session_factory() as database:
        count_query = select(func.count()).where(AuditEvent.practice_id == practice.id)
        event_count = (await database.exec(count_query)).one()
        with typer.progressbar(length=event_count, label=practice.name) as progress:
            broken = await find_first_broken_event(
                database, practice.id, audit_key, progress.update
            )
    if broken:
        typer.echo(f"{practice.id}: BROKEN at event {broken.id}, sequence {broken.sequence}")
    else:
        typer.echo(f"{practice.id}: intact, {event_count} events")
    return broken is None


@commands.command()
def rotate_master_key() -> None:
    """Rewrap every key from PREVIOUS_MASTER_KEY to MASTER_KEY. Safe to repeat."""

    async def rewrap_keys(context: ServerContext) -> None:
        if context.settings.previous_master_key is None:
            raise OperationError("Set MASTER_KEY to the new key, PREVIOUS_MASTER_KEY to the old.")
        await verify_key_store(context)
        practice_ids = list(context.key_store.list_practice_ids())
        with typer.progressbar(practice_ids, label="Rewrapping keys") as progress:
            for practice_id in progress:
                context.key_store.rewrap_practice_keys(practice_id)

    run_operation(rewrap_keys)
    typer.echo("Done. Back up KEY_DIRECTORY, then remove PREVIOUS_MASTER_KEY from every server.")


@commands.command()
def rotate_data_key(
    practice_id: Annotated[UUID, typer.Argument(help="An id from list-practices.")],
) -> None:
    """Give a practice a new data key for new writes. Older versions stay readable."""
    key_version = run_operation(lambda context: maintenance.rotate_data_key(context, practice_id))
    typer.echo(f"New writes use key version {key_version}. Back up KEY_DIRECTORY now.")


@commands.command()
def reset_admin(email: Annotated[str, typer.Argument(help="The admin's sign-in email.")]) -> None:
    """Remove an admin's password, second factors and sessions, and print a new invitation link."""
    link = run_operation(lambda context: maintenance.reset_admin_sign_in(context, email))
    typer.echo(f"Send this single-use link before {link.expires_at:%Y-%m-%d %H:%M} UTC:")
    typer.echo(link.url)


@commands.command()
def check_model() -> None:
    """Draft fictional transcripts to test the model's protocol, context size and speed."""

    async def report_checks(settings: ModelSettings) -> None:
        async with create_http_client() as http_client:
            async for result in run_model_checks(Drafter(http_client, settings)):
                if not result.has_passed:
                    raise OperationError(f"FAIL  {result.name}: {result.detail}")
                typer.echo(f"PASS  {result.name}: {result.detail}")

    with exit_on_error():
        settings = load_settings(ModelSettings)
        verify_model_url(settings.base_url)
        typer.echo(f"Checking {settings.name}; each of 3 drafts can take a minute.")
        asyncio.run(report_checks(settings))
