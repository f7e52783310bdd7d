from enum import StrEnum
from typing import Protocol

from pydantic.alias_generators import to_camel

from stillnote.schemas import ApiModel


class SourceLine(Protocol):
    @property
    def text(self) -> str: ...

    @property
    def input_type(self) -> str: ...


class SourceQuote(Protocol):
    @property
    def line_index(self) -> int: ...

    @property
    def text(self) -> str: ...


class ModelSentence(ApiModel):
    source_line_indexes: list[int]
    text: str


class ModelDraft(ApiModel):
    """The model's reply for one chunk, before any check."""

    presenting_concerns: list[ModelSentence]
    session_content: list[ModelSentence]
    interventions: list[ModelSentence]
    plan: list[ModelSentence]


SECTION_FIELDS = list(ModelDraft.model_fields)
SECTION_NAMES = [to_camel(field) for field in SECTION_FIELDS]


class Flag(StrEnum):
    NO_SOURCE = "noSource"
    UNRELATED = "unrelated"
    NEW_NUMBER = "newNumber"
    NEW_RISK_STATEMENT = "newRiskStatement"


class DraftedSentence(ApiModel):
    text: str
    source_line_indexes: list[int]
    flags: list[Flag]


class DraftedSentences(ApiModel):
    presenting_concerns: list[DraftedSentence]
    session_content: list[DraftedSentence]
    interventions: list[DraftedSentence]
    plan: list[DraftedSentence]


class DraftedSections(ApiModel):
    presenting_concerns: str
    session_content: str
    interventions: str
    plan: str


class Generation(ApiModel):
    """A checked draft: each sentence with its sources and flags, and the joined section texts."""

    sentences: DraftedSentences
    sections: DraftedSections
    removed_sentence_count: int
