import re
from collections.abc import Sequence

# An unclosed double quotation runs to the end of the sentence. A single quotation mark counts only
# at the edge of a word, because inside one it is an apostrophe.
QUOTATION_PATTERN = re.compile(r'["“«]([^"”»]+)["”»]?|(?<!\w)\'(.+?)\'(?!\w)')


def has_false_quotation(sentence: str, line_texts: Sequence[str]) -> bool:
    """Tell whether sentence quotes words that are not an exact substring of one line."""
    return any(
        not is_verbatim(double_quoted or single_quoted, line_texts)
        for double_quoted, single_quoted in QUOTATION_PATTERN.findall(
            normalize_apostrophes(sentence)
        )
    )


def is_verbatim(quotation: str, line_texts: Sequence[str]) -> bool:
    # The sentence's own comma or full stop often sits inside the closing quotation mark.
    words = re.escape(quotation.strip().rstrip(".,"))
    # Whole words only: "I can" is not a quotation of "I can't".
    pattern = re.compile(rf"(?<!\w){words}(?!'?\w)")
    return any(pattern.search(normalize_apostrophes(text)) for text in line_texts)


def normalize_apostrophes(text: str) -> str:
    return text.replace("’", "'").replace("‘", "'")
