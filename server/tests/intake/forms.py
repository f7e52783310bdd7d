from datetime import timedelta

from stillnote.auth.tokens import generate_token, hash_token
from stillnote.clock import get_current_time
from stillnote.intake.content import IntakeAnswers, create_submission
from stillnote.intake.models import INTAKE_SUBMISSION, IntakeForm, IntakeStatus

ANSWERS = {
    "fullName": "Ruth Adler",
    "dateOfBirth": "1971-11-02",
    "pronouns": "she/they",
    "phone": "0491 570 110",
    "email": "ruth@example.com",
    "emergencyName": "Sam Adler",
    "emergencyRelationship": "son",
    "emergencyPhone": "0491 570 157",
    "reason": "My partner died in March.",
    "consents": {"treatment": True, "recording": False, "aiProcessing": True},
}


async def create_received_form(factory, client=None, status=IntakeStatus.RECEIVED, **answers):
    """Create a form that was submitted an hour ago."""
    submitted_at = get_current_time() - timedelta(hours=1)
    form = IntakeForm(
        practice_id=factory.practice.id,
        client_id=(client or await factory.create_client(consents=())).id,
        token_hash=hash_token(generate_token()),
        status=status,
        expires_at=submitted_at + timedelta(days=1),
        submitted_at=submitted_at,
    )
    submission = create_submission(IntakeAnswers.model_validate(ANSWERS | answers), submitted_at)
    form.submission = factory.cipher.encrypt(INTAKE_SUBMISSION, form.id, submission)
    return await factory.save(form)
