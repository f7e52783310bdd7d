"""Accepting an invitation: a password and an authenticator, stored together or not at all."""

import base64

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.accounts.models import Invitation
from stillnote.accounts.schemas import AcceptInvitationRequest, OpenInvitationResponse
from stillnote.audit.models import AuditAction
from stillnote.audit.service import AuditEntry
from stillnote.auth.authenticator import (
    create_totp,
    generate_authenticator_secret,
    verify_authenticator_code,
)
from stillnote.auth.lockout import get_user_for_update
from stillnote.auth.models import USER_AUTHENTICATOR_SECRET, SessionKind, User
from stillnote.auth.passwords import hash_password
from stillnote.auth.service import commit_new_session
from stillnote.auth.tokens import hash_token
from stillnote.clock import get_current_time
from stillnote.context import ServerContext
from stillnote.errors import ApiError
from stillnote.practices.models import Practice


async def get_invitation(database: AsyncSession, token: str) -> Invitation:
    query = select(Invitation).where(
        Invitation.token_hash == hash_token(token), Invitation.expires_at > get_current_time()
    )
    invitation = (await database.exec(query)).first()
    if invitation is None:
        raise ApiError(410, "invitation_invalid", "token is unknown, used or expired.")
    return invitation


async def open_invitation(database: AsyncSession, token: str) -> OpenInvitationResponse:
    """Return a new secret on each call, so the admin who sent the link cannot read the user's."""
    invitation = await get_invitation(database, token)
    user = await database.get_one(User, invitation.user_id)
    practice = await database.get_one(Practice, user.practice_id)
    secret = generate_authenticator_secret()
    return OpenInvitationResponse(
        practice_name=practice.name,
        display_name=user.display_name,
        email=user.email,
        authenticator_secret=base64.b32encode(secret).decode(),
        authenticator_uri=create_totp(secret).get_provisioning_uri(user.email, "Stillnote"),
    )


async def accept_invitation(
    database: AsyncSession, context: ServerContext, request: AcceptInvitationRequest
) -> str:
    """Store the credentials and return the token of a new web session."""
    invitation = await get_invitation(database, request.token)
    secret = base64.b32decode(request.authenticator_secret)
    code_step = verify_authenticator_code(secret, request.code, last_code_step=0)
    if code_step is None:
        raise ApiError(401, "invalid_code", "code does not match authenticatorSecret.")
    # Ending the transaction frees the connection while Argon2 runs.
    await database.commit()
    password_hash = await hash_password(request.password)

    user = await get_user_for_update(database, invitation.user_id)
    # A concurrent request may have used or replaced the invitation meanwhile.
    await database.delete(await get_invitation(database, request.token))
    cipher = context.key_store.get_cipher(user.practice_id)
    user.password_hash = password_hash
    user.authenticator_secret = cipher.encrypt(USER_AUTHENTICATOR_SECRET, user.id, secret)
    user.last_code_step = code_step
    _, token = await commit_new_session(
        database,
        context,
        user,
        AuditEntry(AuditAction.EDIT, "enrolment", user.id),
        kind=SessionKind.WEB,
        device_id=request.device_id,
        device_name=request.device_name,
    )
    return token
