from datetime import timedelta

from sqlalchemy import and_, exists, func, or_
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.appointments.models import Appointment, AppointmentStatus
from stillnote.attention.schemas import AttentionResponse, ExpiringConsent, ReceivedIntakeForm
from stillnote.auth.caller import Caller
from stillnote.clients.models import CLIENT_FULL_NAME, Client, ClientStatus, Consent
from stillnote.clock import get_current_time
from stillnote.intake.models import IntakeForm, IntakeStatus
from stillnote.notes.models import IS_NOTE_OPEN, NoteState, SessionNote

EXPIRY_WINDOW = timedelta(days=30)


async def get_attention_items(database: AsyncSession, caller: Caller) -> AttentionResponse:
    return AttentionResponse(
        consents=await list_expiring_consents(database, caller),
        intake_forms=await list_received_intake_forms(database, caller),
        awaiting_summary_count=await count_awaiting_summaries(database, caller),
    )


async def list_expiring_consents(database: AsyncSession, caller: Caller) -> list[ExpiringConsent]:
    """List consents within 30 days of expiry, and older expired ones of clients who are booked."""
    now = get_current_time()
    other = aliased(Consent)
    lasts_longer = and_(
        col(other.revoked_at).is_(None),
        or_(col(other.expires_at).is_(None), col(other.expires_at) > col(Consent.expires_at)),
    )
    was_revoked_later = and_(
        col(other.revoked_at).is_not(None), col(other.granted_at) > Consent.granted_at
    )
    is_superseded = exists().where(
        col(other.client_id) == Consent.client_id,
        col(other.kind) == Consent.kind,
        or_(lasts_longer, was_revoked_later),
    )
    is_client_booked = exists().where(
        col(Appointment.client_id) == Consent.client_id,
        col(Appointment.starts_at) > now,
        col(Appointment.status) == AppointmentStatus.SCHEDULED,
    )
    rows = await database.exec(
        select(Consent, col(Client.full_name))
        .join_from(Consent, Client)
        .where(
            Client.practice_id == caller.practice_id,
            Client.status == ClientStatus.ACTIVE,
            col(Consent.revoked_at).is_(None),
            col(Consent.expires_at) <= now + EXPIRY_WINDOW,
            or_(col(Consent.expires_at) > now - EXPIRY_WINDOW, is_client_booked),
            ~is_superseded,
        )
        .order_by(col(Consent.expires_at), col(Consent.kind))
    )
    return [
        ExpiringConsent(
            client_id=consent.client_id,
            client_name=caller.cipher.decrypt(CLIENT_FULL_NAME, consent.client_id, full_name),
            kind=consent.kind,
            expires_at=consent.expires_at,
        )
        for consent, full_name in rows
    ]


async def list_received_intake_forms(
    database: AsyncSession, caller: Caller
) -> list[ReceivedIntakeForm]:
    rows = await database.exec(
        select(IntakeForm.id, Client.id, col(Client.full_name))
        .join_from(IntakeForm, Client)
        .where(
            IntakeForm.practice_id == caller.practice_id,
            IntakeForm.status == IntakeStatus.RECEIVED,
        )
        .order_by(col(IntakeForm.submitted_at))
    )
    return [
        ReceivedIntakeForm(
            id=form_id, client_name=caller.cipher.decrypt(CLIENT_FULL_NAME, client_id, full_name)
        )
        for form_id, client_id, full_name in rows
    ]


async def count_awaiting_summaries(database: AsyncSession, caller: Caller) -> int:
    """Count only the caller's notes, because only the author can approve one."""
    result = await database.exec(
        select(func.count())
        .where(
            SessionNote.author_id == caller.user_id,
            SessionNote.state != NoteState.RECORDING,
        )
        .where(IS_NOTE_OPEN)
    )
    return result.one()
