"""What staff do with intake forms."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from anyio import to_thread
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.audit.models import AuditAction
from stillnote.audit.service import AuditEntry, commit_with_audit
from stillnote.auth.caller import Caller
from stillnote.client_admin.consents import (
    add_consent,
    filter_valid_consents,
    list_consents,
    revoke_valid_consents,
)
from stillnote.client_admin.service import create_client_edit_entry, lock_client
from stillnote.clients.models import Client, Consent
from stillnote.clients.profile import decrypt_client_reference, decrypt_profile, encrypt_profile
from stillnote.clients.service import get_client
from stillnote.clock import get_current_time
from stillnote.documents.storage import DocumentStorage
from stillnote.documents.upload import store_document
from stillnote.documents.validation import PDF_MIME_TYPE
from stillnote.errors import ApiError, NotFoundError
from stillnote.intake.content import ConsentDecision, Submission
from stillnote.intake.links import create_form_entry
from stillnote.intake.models import INTAKE_SUBMISSION, IntakeForm, IntakeStatus
from stillnote.intake.pdf import render_intake_pdf
from stillnote.intake.schemas import ConsentEffect, IntakeFormDetail, IntakeFormListItem
from stillnote.practices.models import Practice

OPEN_STATUSES = (IntakeStatus.SENT, IntakeStatus.RECEIVED)
RECENT_CLOSED_FORM_COUNT = 20


async def list_forms(
    database: AsyncSession, caller: Caller, client_id: UUID | None
) -> list[IntakeFormListItem]:
    """Return every open form, newest first, and then the most recently reviewed ones."""
    query = select(IntakeForm, Client).join(Client)
    query = query.where(IntakeForm.practice_id == caller.practice_id)
    if client_id:
        await get_client(database, caller, client_id)
        query = query.where(IntakeForm.client_id == client_id)
    status = col(IntakeForm.status)
    open_forms = await database.exec(
        query.where(status.in_(OPEN_STATUSES)).order_by(col(IntakeForm.created_at).desc())
    )
    reviewed_forms = await database.exec(
        query.where(status.in_((IntakeStatus.ACCEPTED, IntakeStatus.DISMISSED)))
        .order_by(col(IntakeForm.closed_at).desc())
        .limit(RECENT_CLOSED_FORM_COUNT)
    )
    return [_describe_form(caller, form, client) for form, client in (*open_forms, *reviewed_forms)]


async def read_form(database: AsyncSession, caller: Caller, form_id: UUID) -> IntakeFormDetail:
    form = await _get_form(database, caller, form_id)
    submission = _decrypt_submission(caller, form)
    client = await database.get_one(Client, form.client_id)
    consents = await list_consents(database, client.id)
    detail = IntakeFormDetail(
        **dict(_describe_form(caller, form, client)),
        submission=submission,
        current_profile=decrypt_profile(caller.cipher, client),
        consent_effects={
            decision.kind: get_consent_effect(decision, submission.submitted_at, consents)
            for decision in submission.consents
        },
    )
    await commit_with_audit(database, caller, create_form_entry(AuditAction.VIEW, form))
    return detail


async def accept_form(
    database: AsyncSession, storage: DocumentStorage, caller: Caller, form_id: UUID
) -> None:
    """Update the client, record the consents and file a PDF, in one transaction."""
    form = await _get_form(database, caller, form_id)
    # The client is locked before the form, in the same order as in `create_link`.
    client = await lock_client(database, caller, form.client_id)
    await _change_status(database, form, IntakeStatus.RECEIVED, IntakeStatus.ACCEPTED)
    submission = _decrypt_submission(caller, form)

    answered_fields = {field: value for field, value in submission.profile if value}
    profile = decrypt_profile(caller.cipher, client).model_copy(update=answered_fields)
    client.sqlmodel_update(encrypt_profile(caller.cipher, client.id, profile))
    consent_entries = await _record_consents(database, client.id, submission)

    practice = await database.get_one(Practice, caller.practice_id)
    content = await to_thread.run_sync(
        render_intake_pdf, submission, practice.name, ZoneInfo(practice.time_zone)
    )
    document = await store_document(
        storage, caller, client.id, title="Intake form", mime_type=PDF_MIME_TYPE, content=content
    )
    database.add(document)
    await commit_with_audit(
        database,
        caller,
        create_form_entry(AuditAction.APPROVE, form),
        create_client_edit_entry(client.id),
        *consent_entries,
        AuditEntry(AuditAction.EDIT, "document", document.id, client.id),
    )


async def dismiss_form(database: AsyncSession, caller: Caller, form_id: UUID) -> None:
    form = await _get_form(database, caller, form_id)
    await _change_status(database, form, IntakeStatus.RECEIVED, IntakeStatus.DISMISSED)
    await commit_with_audit(database, caller, create_form_entry(AuditAction.DISCARD, form))


async def cancel_link(database: AsyncSession, caller: Caller, form_id: UUID) -> None:
    form = await _get_form(database, caller, form_id)
    await _change_status(database, form, IntakeStatus.SENT, IntakeStatus.CANCELLED)
    await commit_with_audit(database, caller, create_form_entry(AuditAction.DISCARD, form))


def get_consent_effect(
    decision: ConsentDecision, submitted_at: datetime, consents: Sequence[Consent]
) -> ConsentEffect:
    """The client's latest word holds: a form never undoes a later grant or revocation."""
    history = [consent for consent in consents if consent.kind is decision.kind]
    if any((consent.revoked_at or consent.granted_at) > submitted_at for consent in history):
        return ConsentEffect.SUPERSEDED
    if decision.is_agreed:
        return ConsentEffect.GRANT
    if filter_valid_consents(history, decision.kind, get_current_time()):
        return ConsentEffect.REVOKE
    return ConsentEffect.NONE


async def _record_consents(
    database: AsyncSession, client_id: UUID, submission: Submission
) -> list[AuditEntry]:
    consents = await list_consents(database, client_id)
    entries: list[AuditEntry] = []
    for decision in submission.consents:
        effect = get_consent_effect(decision, submission.submitted_at, consents)
        if effect is ConsentEffect.GRANT:
            consent = Consent(
                client_id=client_id, kind=decision.kind, granted_at=submission.submitted_at
            )
            entries += await add_consent(database, consent)
        elif effect is ConsentEffect.REVOKE:
            entries += await revoke_valid_consents(
                database, client_id, decision.kind, submission.submitted_at
            )
    return entries


async def _get_form(database: AsyncSession, caller: Caller, form_id: UUID) -> IntakeForm:
    form = await database.get(IntakeForm, form_id)
    if form is None or form.practice_id != caller.practice_id:
        raise NotFoundError("intake form")
    return form


async def _change_status(
    database: AsyncSession, form: IntakeForm, expected_status: IntakeStatus, status: IntakeStatus
) -> None:
    await database.refresh(form, with_for_update={"key_share": True})
    if form.status is not expected_status:
        message = f"The intake form is {form.status}, not {expected_status}."
        raise ApiError(409, "invalid_state", message)
    form.status = status
    form.closed_at = get_current_time()


def _decrypt_submission(caller: Caller, form: IntakeForm) -> Submission:
    if form.submission is None:
        raise ApiError(409, "invalid_state", "The intake form has not been submitted.")
    return caller.cipher.decrypt(INTAKE_SUBMISSION, form.id, form.submission)


def _describe_form(caller: Caller, form: IntakeForm, client: Client) -> IntakeFormListItem:
    reference = decrypt_client_reference(
        caller.cipher, client.id, client.full_name, client.pronouns
    )
    return IntakeFormListItem(**form.model_dump(), client=reference)
