"""Create intake links, and serve the clients who open them without a session."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.audit.models import AuditAction
from stillnote.audit.service import Actor, AuditEntry, commit_with_audit
from stillnote.auth.caller import Caller
from stillnote.auth.tokens import generate_token, hash_token
from stillnote.client_admin.service import lock_client
from stillnote.clock import get_current_time
from stillnote.encryption.key_store import KeyStore
from stillnote.errors import ApiError, NotFoundError
from stillnote.intake.content import CONSENT_STATEMENTS, IntakeAnswers, create_submission
from stillnote.intake.models import INTAKE_SUBMISSION, IntakeForm, IntakeStatus
from stillnote.intake.schemas import BlankIntakeForm, IntakeLink
from stillnote.practices.models import Practice

LINK_LIFETIME = timedelta(days=14)
INTAKE_DEVICE_ID = "intake-link"


def create_form_entry(action: AuditAction, form: IntakeForm) -> AuditEntry:
    return AuditEntry(action, "intakeForm", form.id, form.client_id)


async def create_link(
    database: AsyncSession, caller: Caller, client_id: UUID, public_url: str
) -> IntakeLink:
    """Create a link, and cancel the client's earlier unused one."""
    await lock_client(database, caller, client_id)
    now = get_current_time()
    await database.exec(
        update(IntakeForm)
        .filter_by(client_id=client_id, status=IntakeStatus.SENT)
        .values(status=IntakeStatus.CANCELLED, closed_at=now)
    )
    token = generate_token()
    form = IntakeForm(
        practice_id=caller.practice_id,
        client_id=client_id,
        token_hash=hash_token(token),
        expires_at=now + LINK_LIFETIME,
    )
    database.add(form)
    await commit_with_audit(database, caller, create_form_entry(AuditAction.EDIT, form))
    # Browsers do not send the fragment, so the token reaches no access log.
    url = f"{public_url}/app/intake#{token}"
    return IntakeLink(id=form.id, url=url, expires_at=form.expires_at)


async def open_link(database: AsyncSession, token: str) -> BlankIntakeForm:
    form = await _lock_unused_form(database, token)
    practice = await database.get_one(Practice, form.practice_id)
    return BlankIntakeForm(
        practice_name=practice.name,
        crisis_lines=practice.crisis_lines,
        consent_statements=CONSENT_STATEMENTS,
    )


async def submit_answers(
    database: AsyncSession, key_store: KeyStore, token: str, answers: IntakeAnswers
) -> None:
    form = await _lock_unused_form(database, token)
    cipher = key_store.get_cipher(form.practice_id)
    submission = create_submission(answers, get_current_time())
    form.submission = cipher.encrypt(INTAKE_SUBMISSION, form.id, submission)
    form.status = IntakeStatus.RECEIVED
    form.submitted_at = submission.submitted_at
    audit_key = key_store.get_audit_key(form.practice_id)
    actor = Actor(form.practice_id, audit_key, user_id=None, device_id=INTAKE_DEVICE_ID)
    await commit_with_audit(database, actor, create_form_entry(AuditAction.EDIT, form))


async def _lock_unused_form(database: AsyncSession, token: str) -> IntakeForm:
    query = select(IntakeForm).filter_by(token_hash=hash_token(token))
    form = (await database.exec(query.with_for_update(key_share=True))).first()
    if form is None:
        raise NotFoundError("intake link")
    if form.submitted_at:
        raise ApiError(410, "intake_link_used", "The intake form has already been submitted.")
    if form.status is IntakeStatus.CANCELLED or form.expires_at <= get_current_time():
        raise ApiError(410, "intake_link_expired", "The intake link has expired or was cancelled.")
    return form
