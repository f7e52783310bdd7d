from typing import Annotated

import typer
from pydantic import ValidationError
from sqlmodel import select

from stillnote.accounts.invitations import add_user, issue_invitation
from stillnote.accounts.schemas import InvitationLink, InviteMemberRequest
from stillnote.audit.models import AuditAction
from stillnote.audit.service import AuditEntry, commit_with_audit
from stillnote.auth.models import User
from stillnote.context import ServerContext
from stillnote.operations.environment import run_operation
from stillnote.operations.errors import OperationError
from stillnote.operations.key_check import verify_key_store
from stillnote.operations.maintenance import create_operator_actor
from stillnote.practices.service import add_practice
from stillnote.schemas import ApiModel, Email, Name
from stillnote.time_zones import TimeZoneName

commands = typer.Typer()


class NewPractice(ApiModel):
    name: Name
    admin_name: Name
    admin_email: Email
    time_zone: TimeZoneName
    region: str | None


@commands.command()
def create_practice(
    name: Annotated[str, typer.Option(help="The practice's name.")],
    admin_name: Annotated[str, typer.Option(help="The first admin's name.")],
    admin_email: Annotated[str, typer.Option(help="The first admin's sign-in email.")],
    time_zone: Annotated[str, typer.Option(help="An IANA name, such as Australia/Sydney.")],
    region: Annotated[
        str | None, typer.Option(help="The practice's region. It has to equal REGION.")
    ] = None,
) -> None:
    """Create a practice and print its first admin's single-use invitation link."""
    try:
        practice = NewPractice(
            name=name,
            admin_name=admin_name,
            admin_email=admin_email,
            time_zone=time_zone,
            region=region,
        )
    except ValidationError as error:
        problem = error.errors()[0]
        option = "--" + str(problem["loc"][0]).replace("_", "-")
        raise typer.BadParameter(problem["msg"], param_hint=option) from None

    link = run_operation(lambda context: register_practice(context, practice))
    typer.echo(f"Created {practice.name}. Back up KEY_DIRECTORY now.")
    typer.echo(f"Send this single-use link before {link.expires_at:%Y-%m-%d %H:%M} UTC:")
    typer.echo(link.url)


async def register_practice(context: ServerContext, request: NewPractice) -> InvitationLink:
    region = context.settings.region
    if request.region not in (None, region):
        raise OperationError(f"This deployment holds region {region}, not {request.region}.")
    # Keys made with another MASTER_KEY or KEY_DIRECTORY would stop the servers from starting.
    await verify_key_store(context)

    async with context.session_factory() as database:
        if (await database.exec(select(User).filter_by(email=request.admin_email))).first():
            raise OperationError(f"An account with the email {request.admin_email} exists.")
        practice = await add_practice(
            database,
            context.key_store,
            name=request.name,
            region=region,
            time_zone=request.time_zone,
        )
        member = InviteMemberRequest(
            display_name=request.admin_name, email=request.admin_email, is_practice_admin=True
        )
        admin = await add_user(database, practice.id, member)
        link = await issue_invitation(database, admin, context.settings.public_url)
        await commit_with_audit(
            database,
            create_operator_actor(context, practice.id),
            AuditEntry(AuditAction.EDIT, "practice", practice.id),
            AuditEntry(AuditAction.EDIT, "invitation", admin.id),
        )
    return link
