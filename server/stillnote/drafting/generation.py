"""Turns the model's replies into one checked draft."""

import re
from collections.abc import Sequence

from stillnote.drafting.checks import check_sentence
from stillnote.drafting.client import ModelError
from stillnote.drafting.quotations import has_false_quotation
from stillnote.drafting.schemas import (
    SECTION_FIELDS,
    DraftedSections,
    DraftedSentence,
    DraftedSentences,
    Generation,
    ModelDraft,
    ModelSentence,
)
from stillnote.drafting.splitting import NumberedLine

MAX_SECTION_CHARACTERS = 20_000
NOT_DISCUSSED_TEXT = "Not discussed."
SPACE_OR_CONTROL_PATTERN = re.compile(r"[\s\x00-\x1f]+")


def build_generation(
    chunks: Sequence[Sequence[NumberedLine]], drafts: Sequence[ModelDraft]
) -> Generation:
    """Join the drafts in order; drafts[n] is the model's reply for chunks[n]."""
    line_texts = [line.text for chunk in chunks for line in chunk]
    sentences: dict[str, list[DraftedSentence]] = {}
    sections: dict[str, str] = {}
    removed_sentence_count = 0

    for field in SECTION_FIELDS:
        candidates = [
            build_sentence(sentence, chunk)
            for chunk, draft in zip(chunks, drafts, strict=True)
            for sentence in getattr(draft, field)
            if normalize_spaces(sentence.text)
        ]
        sentences[field] = [
            sentence
            for sentence in candidates
            if not has_false_quotation(sentence.text, line_texts)
        ]
        removed_sentence_count += len(candidates) - len(sentences[field])
        # A section emptied by removal may well have been discussed, so it stays blank.
        sections[field] = join_sentences(sentences[field]) if candidates else NOT_DISCUSSED_TEXT

    if not any(sentences.values()):
        raise ModelError("the reply has no usable sentence")
    return Generation(
        sentences=DraftedSentences.model_validate(sentences),
        sections=DraftedSections.model_validate(sections),
        removed_sentence_count=removed_sentence_count,
    )


def build_sentence(sentence: ModelSentence, chunk: Sequence[NumberedLine]) -> DraftedSentence:
    # The model saw only this chunk, so an index outside it is a guess even if that line exists.
    cited_indexes = set(sentence.source_line_indexes)
    source_lines = [line for line in chunk if line.index in cited_indexes]
    text = normalize_spaces(sentence.text)
    return DraftedSentence(
        text=text,
        source_line_indexes=[line.index for line in source_lines],
        flags=check_sentence(text, [line.text for line in source_lines]),
    )


def join_sentences(sentences: Sequence[DraftedSentence]) -> str:
    text = " ".join(sentence.text for sentence in sentences)
    if len(text) > MAX_SECTION_CHARACTERS:
        raise ModelError(f"a section exceeds {MAX_SECTION_CHARACTERS} characters")
    return text


def normalize_spaces(text: str) -> str:
    return SPACE_OR_CONTROL_PATTERN.sub(" ", text).strip()
