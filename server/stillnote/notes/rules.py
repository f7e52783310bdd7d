"""The note's rules, with no I/O.

recording → transcribed → drafted → approved; any state before approved → discarded.
"""

from collections.abc import Sequence

from stillnote.errors import ApiError
from stillnote.notes.content import (
    MAX_TRANSCRIPT_CHARACTERS,
    MAX_TRANSCRIPT_LINE_COUNT,
    InputType,
    Line,
    Quote,
    QuoteRequest,
    Rating,
    Sections,
)
from stillnote.notes.models import NoteState, SessionNote

RATINGS_THAT_NEED_A_QUOTE = (Rating.MODERATE, Rating.HIGH)


class InvalidStateError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(409, "invalid_state", message)


class VersionConflictError(ApiError):
    def __init__(self, field_name: str, actual: int, expected: int) -> None:
        super().__init__(409, "version_conflict", f"{field_name} is {actual}; expected {expected}.")


class RiskScreenRequiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "risk_screen_required", "The note has no saved risk screen.")


def require_open(note: SessionNote) -> None:
    if note.state is NoteState.APPROVED:
        raise ApiError(409, "note_approved", "The note is approved and cannot change.")
    if note.state is NoteState.DISCARDED:
        raise ApiError(409, "note_discarded", "The note is discarded and cannot change.")


def require_writable(note: SessionNote, version: int) -> None:
    require_open(note)
    if version != note.version:
        raise VersionConflictError("version", version, note.version)


def require_stopped(note: SessionNote) -> None:
    if note.state is NoteState.RECORDING:
        raise InvalidStateError("The note is still in state recording.")


def require_appendable(note: SessionNote, first_line_index: int, lines: Sequence[Line]) -> None:
    if first_line_index != note.line_count:
        raise VersionConflictError("firstLineIndex", first_line_index, note.line_count)
    is_stopped = note.state is not NoteState.RECORDING
    if is_stopped and any(line.input_type is not InputType.TYPED for line in lines):
        raise InvalidStateError("A stopped note accepts only lines of inputType typed.")
    if (
        note.character_count + sum(len(line.text) for line in lines) > MAX_TRANSCRIPT_CHARACTERS
        or note.line_count + len(lines) > MAX_TRANSCRIPT_LINE_COUNT
    ):
        raise ApiError(
            422,
            "transcript_too_long",
            f"A transcript holds at most {MAX_TRANSCRIPT_CHARACTERS} characters "
            f"and {MAX_TRANSCRIPT_LINE_COUNT} lines.",
        )


def is_verbatim(quote: QuoteRequest, lines: Sequence[Line]) -> bool:
    if quote.line_index >= len(lines) or not quote.text.strip():
        return False
    line = lines[quote.line_index]
    return line.input_type is not InputType.INTERRUPTION and quote.text in line.text


def verify_quotes(
    rating: Rating, quotes: Sequence[QuoteRequest], lines: Sequence[Line]
) -> list[Quote]:
    """Return `quotes` with the input type of their lines."""
    if rating in RATINGS_THAT_NEED_A_QUOTE and not quotes:
        raise ApiError(422, "quote_required", "A rating of moderate or high needs a quote.")
    for index, quote in enumerate(quotes):
        if not is_verbatim(quote, lines):
            message = f"quotes[{index}] is not an exact substring of line {quote.line_index}."
            raise ApiError(422, "quote_not_verbatim", message)
    return [Quote(**dict(quote), input_type=lines[quote.line_index].input_type) for quote in quotes]


def require_summary_text(sections: Sections) -> None:
    if not any(text.strip() for text in sections.model_dump().values()):
        raise ApiError(422, "summary_empty", "Every section of the summary is empty.")
