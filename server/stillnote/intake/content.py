"""What a client is asked and what they answer."""

from datetime import datetime
from typing import Annotated

from stillnote.client_admin.schemas import (
    DateOfBirth,
    FullName,
    OptionalEmail,
    OptionalPhone,
    Pronouns,
    SingleLine,
    limit_length,
)
from stillnote.clients.models import ConsentKind
from stillnote.clients.profile import ClientProfile
from stillnote.schemas import ApiModel, SafeText, ShortText


class ConsentStatement(ApiModel):
    kind: ConsentKind
    title: str
    points: list[str]


CONSENT_STATEMENTS = [
    ConsentStatement(
        kind=ConsentKind.TREATMENT,
        title="Counselling",
        points=[
            "You agree to take part in counselling, and to the practice keeping a record of it.",
            "Your record is encrypted. Counsellors at this practice can read it, and each time "
            "they do is logged. You can ask for a copy.",
            "What you say is confidential, unless someone’s safety is at serious risk or the law "
            "requires the practice to share it.",
        ],
    ),
    ConsentStatement(
        kind=ConsentKind.RECORDING,
        title="Turning sessions into text",
        points=[
            "Your counsellor’s phone listens during the session and turns speech into text, "
            "called a transcript.",
            "The audio is not kept, and it never leaves the phone.",
            "The transcript is kept, encrypted, as part of your record.",
            "If you say no, your counsellor takes notes instead.",
        ],
    ),
    ConsentStatement(
        kind=ConsentKind.AI_PROCESSING,
        title="AI help with summaries",
        points=[
            "An AI reads the transcript or notes from your session and drafts a short summary.",
            "AI can make mistakes, so your counsellor reads, corrects and approves every summary. "
            "The AI makes no decisions about you or your care.",
            "If you say no, your counsellor writes the summary themselves.",
        ],
    ),
]


class ConsentAnswers(ApiModel):
    treatment: bool
    recording: bool
    ai_processing: bool

    def is_agreed(self, kind: ConsentKind) -> bool:
        return {
            ConsentKind.TREATMENT: self.treatment,
            ConsentKind.RECORDING: self.recording,
            ConsentKind.AI_PROCESSING: self.ai_processing,
        }[kind]


class IntakeAnswers(ApiModel):
    full_name: FullName
    date_of_birth: DateOfBirth | None = None
    pronouns: Pronouns = ""
    phone: OptionalPhone = ""
    email: OptionalEmail = ""
    emergency_name: Annotated[ShortText, SingleLine] = ""
    emergency_relationship: Annotated[str, limit_length(100), SafeText, SingleLine] = ""
    emergency_phone: OptionalPhone = ""
    reason: Annotated[str, limit_length(5000), SafeText] = ""
    consents: ConsentAnswers


class ConsentDecision(ConsentStatement):
    is_agreed: bool


class Submission(ApiModel):
    """A completed form as stored. It keeps the wording that the client saw."""

    submitted_at: datetime
    profile: ClientProfile
    reason: str
    consents: list[ConsentDecision]


def create_submission(answers: IntakeAnswers, submitted_at: datetime) -> Submission:
    contact = (answers.emergency_name, answers.emergency_relationship, answers.emergency_phone)
    return Submission(
        submitted_at=submitted_at,
        profile=ClientProfile(
            full_name=answers.full_name,
            date_of_birth=answers.date_of_birth,
            pronouns=answers.pronouns,
            phone=answers.phone,
            email=answers.email,
            emergency_contact=", ".join(filter(None, contact)),
        ),
        reason=answers.reason,
        consents=[
            ConsentDecision(**dict(statement), is_agreed=answers.consents.is_agreed(statement.kind))
            for statement in CONSENT_STATEMENTS
        ],
    )
