"""Word-level checks of a drafted sentence against the transcript lines that it cites."""

import re
from collections.abc import Sequence

import snowballstemmer  # type: ignore[import-untyped]

from stillnote.drafting import vocabulary
from stillnote.drafting.quotations import normalize_apostrophes
from stillnote.drafting.schemas import Flag

WORD_PATTERN = re.compile(r"[^\W\d_]+(?:'[a-z]+)?|\d+(?:[.,]\d+)*")
STEMMER = snowballstemmer.stemmer("english")
IGNORED_STEMS = frozenset(
    STEMMER.stemWords((vocabulary.FUNCTION_WORDS + vocabulary.REPORTING_WORDS).split())
)


def check_sentence(sentence: str, source_texts: Sequence[str]) -> list[Flag]:
    if not source_texts:
        return [Flag.NO_SOURCE]
    source = " ".join(source_texts)
    sentence_numbers = extract_numbers(sentence)
    source_numbers = extract_numbers(source) | extract_implied_numbers(source)
    sentence_topics = extract_risk_topics(sentence)
    source_topics = extract_risk_topics(source)

    flags = []
    if not (
        extract_stems(sentence) & extract_stems(source)
        or sentence_numbers & source_numbers
        or sentence_topics & source_topics
    ):
        flags.append(Flag.UNRELATED)
    # "One" is more often a pronoun or an article than a count.
    if sentence_numbers - source_numbers - {"1"}:
        flags.append(Flag.NEW_NUMBER)
    if sentence_topics - source_topics:
        flags.append(Flag.NEW_RISK_STATEMENT)
    return flags


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(normalize_apostrophes(text).lower())


def extract_stems(text: str) -> set[str]:
    words = [word.partition("'")[0] for word in split_words(text) if not word.endswith("n't")]
    base_forms = [vocabulary.IRREGULAR_VERBS.get(word, word) for word in words]
    return set(STEMMER.stemWords(base_forms)) - IGNORED_STEMS


def extract_numbers(text: str) -> set[str]:
    """Return each number in text as digits, so that "twenty-five" equals "25"."""
    numbers: list[str] = []
    previous_value = 0
    for word in split_words(text.replace(":00", "")):
        value = vocabulary.NUMBER_WORDS.get(word, 0)
        if word in vocabulary.MULTIPLIER_WORDS:
            value = (previous_value or 1) * vocabulary.MULTIPLIER_WORDS[word]
            is_continuation = previous_value > 0
        else:
            is_continuation = previous_value >= 20 and previous_value % 10 == 0 and 0 < value < 10
            value += previous_value if is_continuation else 0

        if is_continuation:
            numbers[-1] = str(value)
        elif value or word in vocabulary.NUMBER_WORDS:
            numbers.append(str(value))
        elif word[0].isdigit():
            numbers.append(word.replace(",", ""))
        previous_value = value if value < 1_000 else 0
    return set(numbers)


def extract_implied_numbers(text: str) -> set[str]:
    words = set(split_words(text))
    return {str(value) for word, value in vocabulary.IMPLIED_NUMBERS.items() if word in words}


def extract_risk_topics(text: str) -> set[str]:
    lowercase_text = text.lower()
    return {
        topic
        for topic, pattern in vocabulary.RISK_TOPIC_PATTERNS.items()
        if pattern.search(lowercase_text)
    }
