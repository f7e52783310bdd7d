"""What an admin does to colleagues and to the practice's settings."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.accounts.invitations import add_user, issue_invitation, reset_sign_in
from stillnote.accounts.models import Invitation
from stillnote.accounts.schemas import (
    Counsellor,
    CrisisLinesRequest,
    InvitationLink,
    InviteMemberRequest,
    MemberStatus,
    TeamMember,
)
from stillnote.appointments.models import Appointment, AppointmentStatus
from stillnote.audit.models import AuditAction
from stillnote.audit.service import AuditEntry, commit_with_audit
from stillnote.auth.caller import Caller
from stillnote.auth.models import User
from stillnote.clock import get_current_time
from stillnote.errors import ApiError, NotFoundError
from stillnote.notes.models import IS_NOTE_OPEN, SessionNote
from stillnote.practices.models import Practice
from stillnote.practices.schemas import PracticeResponse


async def list_counsellors(database: AsyncSession, caller: Caller) -> list[Counsellor]:
    users = await database.exec(
        select(User).filter_by(practice_id=caller.practice_id).order_by(col(User.display_name))
    )
    return [Counsellor.model_validate(user) for user in users]


async def list_members(database: AsyncSession, caller: Caller) -> list[TeamMember]:
    note_count = select(func.count()).where(SessionNote.author_id == User.id).where(IS_NOTE_OPEN)
    appointment_count = select(func.count()).where(
        Appointment.counsellor_id == User.id,
        Appointment.starts_at > get_current_time(),
        Appointment.status == AppointmentStatus.SCHEDULED,
    )
    rows = await database.exec(
        select(
            User,
            Invitation.expires_at,
            note_count.scalar_subquery(),
            appointment_count.scalar_subquery(),
        )
        .outerjoin(Invitation)
        .where(User.practice_id == caller.practice_id)
        .order_by(col(User.is_active).desc(), col(User.display_name))
    )
    return [
        TeamMember(
            id=user.id,
            display_name=user.display_name,
            email=user.email,
            is_practice_admin=user.is_practice_admin,
            status=get_member_status(user, invitation_expires_at),
            unapproved_note_count=unapproved_note_count,
            upcoming_appointment_count=upcoming_appointment_count,
        )
        for user, invitation_expires_at, unapproved_note_count, upcoming_appointment_count in rows
    ]


def get_member_status(user: User, invitation_expires_at: datetime | None) -> MemberStatus:
    now = get_current_time()
    if not user.is_active:
        return MemberStatus.DEACTIVATED
    if invitation_expires_at:
        is_expired = invitation_expires_at <= now
        return MemberStatus.INVITATION_EXPIRED if is_expired else MemberStatus.INVITED
    if user.locked_until and now < user.locked_until:
        return MemberStatus.LOCKED
    return MemberStatus.ACTIVE


async def invite_member(
    database: AsyncSession, caller: Caller, request: InviteMemberRequest, public_url: str
) -> InvitationLink:
    user = await add_user(database, caller.practice_id, request)
    link = await issue_invitation(database, user, public_url)
    await commit_with_audit(database, caller, AuditEntry(AuditAction.EDIT, "invitation", user.id))
    return link


async def reinvite_member(
    database: AsyncSession, caller: Caller, user_id: UUID, public_url: str
) -> InvitationLink:
    """Replace a lost link, password or authenticator, or bring back a deactivated colleague."""
    user = await lock_colleague(database, caller, user_id)
    user.is_active = True
    await reset_sign_in(database, user)
    link = await issue_invitation(database, user, public_url)
    await commit_with_audit(database, caller, AuditEntry(AuditAction.EDIT, "invitation", user.id))
    return link


async def deactivate_member(database: AsyncSession, caller: Caller, user_id: UUID) -> None:
    user = await lock_colleague(database, caller, user_id)
    user.is_active = False
    await reset_sign_in(database, user)
    await commit_with_audit(database, caller, AuditEntry(AuditAction.EDIT, "deactivation", user.id))


async def unlock_member(database: AsyncSession, caller: Caller, user_id: UUID) -> None:
    user = await lock_member(database, caller, user_id)
    user.failed_sign_in_count = 0
    user.locked_until = None
    await commit_with_audit(database, caller, AuditEntry(AuditAction.EDIT, "lockout", user.id))


async def set_member_admin(
    database: AsyncSession, caller: Caller, user_id: UUID, is_practice_admin: bool
) -> None:
    user = await lock_colleague(database, caller, user_id)
    user.is_practice_admin = is_practice_admin
    await commit_with_audit(database, caller, AuditEntry(AuditAction.EDIT, "adminRole", user.id))


async def lock_member(database: AsyncSession, caller: Caller, user_id: UUID) -> User:
    """Lock the member and the caller, so that two admins cannot remove each other at once."""
    result = await database.exec(
        select(User)
        .where(User.practice_id == caller.practice_id, col(User.id).in_([user_id, caller.user_id]))
        .order_by(col(User.id))
        .with_for_update(key_share=True)
    )
    users = {user.id: user for user in result}
    admin = users[caller.user_id]
    if not (admin.is_practice_admin and admin.mfa_enrolled):
        raise ApiError(403, "admin_required", "This route needs a practice admin.")
    if user_id not in users:
        raise NotFoundError("team member")
    return users[user_id]


async def lock_colleague(database: AsyncSession, caller: Caller, user_id: UUID) -> User:
    """Refuse the caller's own account, so that a practice keeps an admin who can sign in."""
    if user_id == caller.user_id:
        raise ApiError(409, "own_account", "user_id must differ from the caller's id.")
    return await lock_member(database, caller, user_id)


async def replace_crisis_lines(
    database: AsyncSession, caller: Caller, request: CrisisLinesRequest
) -> PracticeResponse:
    practice = await database.get_one(Practice, caller.practice_id)
    practice.crisis_lines = [line.model_dump() for line in request.crisis_lines]
    entry = AuditEntry(AuditAction.EDIT, "crisisLines", practice.id)
    await commit_with_audit(database, caller, entry)
    return PracticeResponse.model_validate(practice)
