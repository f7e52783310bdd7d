"""The operator's changes to a deployment that may be serving."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from stillnote.accounts.invitations import issue_invitation, reset_sign_in
from stillnote.accounts.schemas import InvitationLink
from stillnote.audit.models import AuditAction
from stillnote.audit.service import Actor, AuditEntry, commit_with_audit
from stillnote.auth.models import User
from stillnote.context import ServerContext
from stillnote.operations.errors import OperationError
from stillnote.operations.key_check import verify_key_store
from stillnote.practices.models import PRACTICE_KEY_CHECK, Practice


def create_operator_actor(context: ServerContext, practice_id: UUID) -> Actor:
    audit_key = context.key_store.get_audit_key(practice_id)
    return Actor(practice_id, audit_key, user_id=None, device_id="operator")


async def load_practices(context: ServerContext) -> Sequence[Practice]:
    async with context.session_factory() as database:
        return (await database.exec(select(Practice).order_by(col(Practice.created_at)))).all()


async def rotate_data_key(context: ServerContext, practice_id: UUID) -> int:
    """Add a data key version for new writes, and return it."""
    # On a stale key store the new version would collide with one that already protects rows.
    await verify_key_store(context)
    async with context.session_factory() as database:
        practice = await database.get(Practice, practice_id, with_for_update={"key_share": True})
        if practice is None:
            raise OperationError(f"No practice has id {practice_id}. Run `list-practices`.")
        key_version = context.key_store.add_data_key(practice_id)
        cipher = context.key_store.get_cipher(practice_id)
        # From here on, a key backup that lacks this version fails the startup check.
        practice.key_check = cipher.encrypt(PRACTICE_KEY_CHECK, practice_id, b"")
        entry = AuditEntry(AuditAction.EDIT, "dataKey", practice_id)
        await commit_with_audit(database, create_operator_actor(context, practice_id), entry)
    return key_version


async def reset_admin_sign_in(context: ServerContext, email: str) -> InvitationLink:
    async with context.session_factory() as database:
        query = select(User).filter_by(email=email.strip().lower(), is_practice_admin=True)
        user = (await database.exec(query.with_for_update(key_share=True))).first()
        if user is None or not user.is_active:
            raise OperationError(
                f"{email} is not an active practice admin. "
                "An admin resets any other account in the web app."
            )
        await reset_sign_in(database, user)
        link = await issue_invitation(database, user, context.settings.public_url)
        entry = AuditEntry(AuditAction.EDIT, "invitation", user.id)
        await commit_with_audit(database, create_operator_actor(context, user.practice_id), entry)
    return link
