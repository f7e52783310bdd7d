"""The clinical content of a note, as the API carries it and as it is encrypted."""

from enum import StrEnum
from typing import Annotated

from pydantic import Field, StringConstraints

from stillnote.drafting.schemas import Generation
from stillnote.schemas import ApiModel, LongText, NonNegativeInteger, SafeText

MAX_TRANSCRIPT_CHARACTERS = 500_000
MAX_TRANSCRIPT_LINE_COUNT = 50_000
MAX_QUOTE_COUNT = 100

LineText = Annotated[str, StringConstraints(max_length=MAX_TRANSCRIPT_CHARACTERS), SafeText]


class InputType(StrEnum):
    SPEECH = "speech"
    TYPED = "typed"
    INTERRUPTION = "interruption"


class Line(ApiModel):
    text: LineText
    offset_ms: Annotated[int, Field(ge=0, le=2**53 - 1)]
    input_type: InputType


class Answer(StrEnum):
    YES = "yes"
    NO = "no"
    NOT_ASKED = "notAsked"


class Answers(ApiModel):
    hopelessness: Answer
    self_harm_thoughts: Answer
    plan: Answer
    means: Answer
    past_attempts: Answer
    protective_factors: Answer


class Rating(StrEnum):
    NONE = "none"
    LOW = "low"
    MODERATE = "moderate"
    HIGH = "high"


class QuoteRequest(ApiModel):
    line_index: NonNegativeInteger
    text: LineText


class Quote(QuoteRequest):
    input_type: InputType


class RiskAssessment(ApiModel):
    answers: Answers
    rating: Rating
    quotes: list[Quote]


class Sections(ApiModel):
    presenting_concerns: LongText
    session_content: LongText
    interventions: LongText
    risk: LongText = Field(description="The counsellor's text under the risk screen's answers.")
    plan: LongText


class Draft(ApiModel):
    sections: Sections
    generation: Generation | None
    # The model drafted the text for another note, whose generation does not apply to this one.
    is_copy_of_model_draft: bool = False


class ApprovedText(ApiModel):
    """All that the counsellor approved, which later changes to the appointment do not alter."""

    appointment_type: str
    sections: Sections
    risk_screen: RiskAssessment
    is_model_drafted: bool
