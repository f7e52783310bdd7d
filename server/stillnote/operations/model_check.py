"""Tries the configured model on fictional transcripts, through the code that drafts real ones."""

import secrets
import time
from collections.abc import AsyncIterator
from dataclasses import dataclass
from itertools import cycle

from stillnote.drafting.schemas import SECTION_FIELDS
from stillnote.drafting.service import Drafter
from stillnote.errors import ApiError
from stillnote.notes.content import InputType, Line

TWO_HOUR_SESSION_CHARACTERS = 113_000

FICTIONAL_SESSION = (
    "What would you like to talk about today?",
    "I haven't slept well since my father moved into the nursing home.",
    "I lie awake wondering whether I should have kept him at home with me.",
    "That sounds like a lot of guilt to carry. What was it like before he moved?",
    "He fell twice in one month, and I was getting up four times a night.",
    "What would you say to a friend who had made the same decision?",
    "I'd tell her that she did everything she could.",
    "Let's write that down, and try a slow breathing exercise.",
    "I could read it before bed, and I'll visit him on Saturday with my brother.",
    "Good. We'll meet again next week and see how your sleep has been.",
)


@dataclass(frozen=True)
class CheckResult:
    name: str
    has_passed: bool
    detail: str


async def run_model_checks(drafter: Drafter) -> AsyncIterator[CheckResult]:
    """Yield each result as it arrives, and stop after the first failure."""
    checks = (
        ("protocol", 1_000, "Check MODEL_BASE_URL, MODEL_NAME and MODEL_API_KEY."),
        (
            "context size",
            drafter.settings.chunk_characters,
            "Raise the model server's context size, or lower MODEL_CHUNK_CHARACTERS.",
        ),
        (
            "speed",
            TWO_HOUR_SESSION_CHARACTERS,
            "Let the model server run requests in parallel, each with the full context.",
        ),
    )
    for name, character_count, advice in checks:
        try:
            yield CheckResult(name, True, await describe_draft(drafter, character_count))
        except ApiError as error:
            if error.code == "draft_timeout":
                advice = "Use a smaller model or faster hardware."
            yield CheckResult(name, False, f"{error.message} {advice}")
            return


async def describe_draft(drafter: Drafter, character_count: int) -> str:
    lines = build_fictional_transcript(character_count)
    started_at = time.monotonic()
    generation = await drafter.generate_draft(lines=lines, quotes=[], pronouns="she/her")
    duration_seconds = time.monotonic() - started_at
    sentences = [
        sentence for field in SECTION_FIELDS for sentence in getattr(generation.sentences, field)
    ]
    return (
        f"{character_count:,} characters in {duration_seconds:.1f} s of "
        f"{drafter.settings.timeout_seconds:g} s; {len(sentences)} sentences, "
        f"{sum(bool(sentence.flags) for sentence in sentences)} flagged, "
        f"{generation.removed_sentence_count} removed."
    )


def build_fictional_transcript(max_characters: int) -> list[Line]:
    # The random first line stops the model server from answering out of its prompt cache.
    texts = [f"We are in room {secrets.randbelow(100_000)} today."]
    character_count = len(texts[0])
    for text in cycle(FICTIONAL_SESSION):
        character_count += len(text)
        if character_count > max_characters:
            break
        texts.append(text)
    return [Line(text=text, offset_ms=0, input_type=InputType.SPEECH) for text in texts]
