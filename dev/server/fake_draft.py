"""Builds the fake model's draft from the lines that it is sent. No language model is involved."""

import json
import re
from pathlib import Path
from typing import Any

Draft = dict[str, list[dict[str, Any]]]

SCRIPT_PATH = Path(__file__).parents[1] / "fakes" / "sessionScript.json"
SCRIPT_LINES = json.loads(SCRIPT_PATH.read_text(encoding="utf-8"))

# For the fake recognizer's script: a sentence, and a phrase from each line that it needs.
SCRIPTED_SENTENCES = {
    "presentingConcerns": [
        (
            "The client described a long week as the first anniversary of Daniel’s death nears.",
            ["first anniversary"],
        ),
        (
            "Mornings have been hard, with low motivation until the children are up.",
            ["Some mornings", "no motivation"],
        ),
    ],
    "sessionContent": [
        ("Explored the pattern of waking at 3 am.", ["the nights been", "wake at three"]),
        ("The client said, “I can't see the point of getting up”.", ["Some mornings"]),
        ("Sunday visits from the client’s sister are a support.", ["round on Sundays"]),
        (
            "The client would like to spend the anniversary at the beach with the children.",
            ["spend the anniversary", "used to fish"],
        ),
    ],
    "interventions": [
        (
            "Normalised stronger grief before an anniversary, which brought relief.",
            ["very common for grief", "relief to hear"],
        ),
        ("Practised paced breathing together.", ["paced breathing"]),
    ],
    "plan": [
        ("Use the breathing exercise at night.", ["breathing at night"]),
        (
            "The client will ring their sister about coming to the beach.",
            ["ask your sister", "ring her tonight"],
        ),
        ("Meet again next week.", ["again next week"]),
    ],
}

# For any other transcript: the section that each successive statement is quoted in.
QUOTING_SENTENCES = [
    ("presentingConcerns", "The session opened with “{}”."),
    ("sessionContent", "Discussion covered “{}”."),
    ("sessionContent", "Also noted was “{}”."),
    ("sessionContent", "A later point was “{}”."),
]
EXCERPT_PATTERN = re.compile(r"\w[\w'’,-]{0,40}(?: [\w'’,-]{1,40}){0,24}(?![\w'’])")


def build_draft(lines: dict[int, str]) -> Draft:
    """Draft from lines, which maps each line index to its text."""
    draft: Draft = {
        section: [
            build_sentence(text, indexes)
            for text, phrases in sentences
            if (indexes := find_line_indexes(lines, phrases))
        ]
        for section, sentences in SCRIPTED_SENTENCES.items()
    }
    if any(draft.values()):
        lines = {index: text for index, text in lines.items() if text not in SCRIPT_LINES}
    excerpts = [
        (index, match.group())
        for index, text in lines.items()
        if (match := EXCERPT_PATTERN.search(text))
    ]
    for (section, template), (index, excerpt) in zip(QUOTING_SENTENCES, excerpts, strict=False):
        draft[section].append(build_sentence(template.format(excerpt), [index]))
    return draft


def add_inventions(draft: Draft, line_index: int) -> None:
    """Add one sentence that the server flags and one that it removes."""
    draft["sessionContent"] += [
        build_sentence("The client has returned to work part time.", []),
        build_sentence("The client said, “I have finally moved on”.", [line_index]),
    ]


def find_line_indexes(lines: dict[int, str], phrases: list[str]) -> list[int]:
    """Return the first line that holds each phrase, or nothing unless every phrase was said."""
    indexes = []
    for phrase in phrases:
        indexes += [index for index, text in lines.items() if phrase in text][:1]
    return indexes if len(indexes) == len(phrases) else []


def build_sentence(text: str, source_line_indexes: list[int]) -> dict[str, Any]:
    return {"sourceLineIndexes": source_line_indexes, "text": text}
