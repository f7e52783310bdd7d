import unicodedata
from collections import defaultdict
from collections.abc import Iterable
from datetime import date

from stillnote.imports.schemas import ImportRow, RowOutcome

ClientIdentity = tuple[str, date | None]


def mark_duplicates(rows: list[ImportRow], existing_clients: Iterable[ClientIdentity]) -> None:
    """Mark each ready row that matches an existing client or an earlier ready row.

    Two people match when they have the same name, unless both have a date of birth and the dates
    differ.
    """
    # The message for a later match, by normalized name and then by date of birth.
    messages: dict[str, dict[date | None, str]] = defaultdict(dict)
    for full_name, date_of_birth in existing_clients:
        messages[_normalize_name(full_name)][date_of_birth] = "Already one of your clients."

    for row in rows:
        if row.outcome is not RowOutcome.READY:
            continue
        namesakes = messages[_normalize_name(row.full_name)]
        if row.date_of_birth is None:
            message = next(iter(namesakes.values()), None)
        else:
            message = namesakes.get(row.date_of_birth) or namesakes.get(None)
        if message:
            row.outcome, row.messages = RowOutcome.DUPLICATE, [message]
        else:
            namesakes[row.date_of_birth] = f"Repeats row {row.number}."


def _normalize_name(full_name: str) -> str:
    """Ignore case, accents, punctuation and word order: "O’Neill, Siobhán" is "Siobhan ONeill"."""
    text = unicodedata.normalize("NFKD", full_name.casefold().replace("đ", "d"))
    words = text.replace("-", " ").replace(",", " ").split()
    return " ".join(sorted("".join(filter(_is_significant, word)) for word in words))


def _is_significant(character: str) -> bool:
    # Marks beyond the Latin accents, such as Devanagari vowel signs, distinguish names.
    is_accent = "\u0300" <= character <= "\u036f"
    return not is_accent and not unicodedata.category(character).startswith("P")
