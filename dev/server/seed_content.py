"""The fictional people and sessions in seed_data/."""

from datetime import date, timedelta
from pathlib import Path
from typing import NamedTuple

from pydantic import TypeAdapter

from stillnote.clients.models import ClientStatus, ConsentKind
from stillnote.drafting.schemas import ModelDraft
from stillnote.notes.content import Answers, Rating, Sections
from stillnote.schemas import ApiModel

DATA_DIRECTORY = Path(__file__).with_name("seed_data")


class SeedClient(ApiModel):
    full_name: str
    pronouns: str
    date_of_birth: date
    emergency_contact: str
    phone: str
    appointment_type: str
    consents: str
    status: ClientStatus


class SeedRisk(ApiModel):
    rating: Rating
    answers: Answers
    quote: str | None


class SeedSummary(SeedRisk):
    client_name: str
    weeks_ago: int
    sections: Sections
    addendum: str | None


class SeedDraftedNote(SeedRisk):
    lines: list[str]
    draft: ModelDraft


class SeedConsent(NamedTuple):
    """Times are relative to the moment of seeding."""

    kind: ConsentKind
    expires_in: timedelta | None = None
    revoked_in: timedelta | None = None


TREATMENT = SeedConsent(ConsentKind.TREATMENT)
RECORDING = SeedConsent(ConsentKind.RECORDING, expires_in=timedelta(days=275))
AI_PROCESSING = SeedConsent(ConsentKind.AI_PROCESSING, expires_in=timedelta(days=275))

CONSENT_SETS = {
    "all": [TREATMENT, RECORDING, AI_PROCESSING],
    "none": [],
    "treatmentOnly": [TREATMENT],
    "noAiProcessing": [TREATMENT, RECORDING],
    "recordingExpiring": [TREATMENT, RECORDING._replace(expires_in=timedelta(12)), AI_PROCESSING],
    "recordingExpired": [TREATMENT, RECORDING._replace(expires_in=timedelta(-9)), AI_PROCESSING],
    "recordingRevoked": [TREATMENT, RECORDING._replace(revoked_in=timedelta(-20)), AI_PROCESSING],
    "aiProcessingRevoked": [TREATMENT, RECORDING, AI_PROCESSING._replace(revoked_in=timedelta(-6))],
}

CLIENTS = {
    client.full_name: client
    for client in TypeAdapter(list[SeedClient]).validate_json(
        (DATA_DIRECTORY / "clients.json").read_bytes()
    )
}
SUMMARIES = TypeAdapter(list[SeedSummary]).validate_json(
    (DATA_DIRECTORY / "summaries.json").read_bytes()
)
DRAFTED_NOTE = SeedDraftedNote.model_validate_json(
    (DATA_DIRECTORY / "drafted_note.json").read_bytes()
)
TRANSCRIBED_LINES = [
    "I've been working until nine most nights since the restructure.",
    "What happens when you try to leave on time?",
    "I feel guilty, like I'm letting the team down.",
    "Let's look at which of those tasks are really yours.",
    "Probably half of them, if I'm honest.",
    "I'll talk to my manager on Thursday and get back to you about another session.",
]

DRAFTED_CLIENT_NAME = "Tom Nguyen"
TRANSCRIBED_CLIENT_NAME = "Liam Walsh"
NEXT_CLIENT_NAME = "Maya Okafor"
LATER_CLIENT_NAMES = [
    "Jo Russo",
    "Priya Shah",
    "Daniel Costa",
    "Aisha Bashir",
    "Siobhán O’Neill",
    "Alexandria Catherine Wijesinghe-Montgomery de Albuquerque Sá",
    "Ben Carter",
    "Grace Kim",
]
