"""Turn one CSV row into a client, with messages in the words that the preview shows."""

import re
from dataclasses import dataclass
from datetime import date

from pydantic import ValidationError

from stillnote.client_admin.schemas import ClientDetails, normalize_line
from stillnote.clients.models import ClientStatus
from stillnote.imports.columns import NAME_PARTS, ColumnMapping, ImportField
from stillnote.imports.dates import DateOrder, is_ambiguous_date, parse_birth_date
from stillnote.imports.schemas import ImportRow, RowOutcome
from stillnote.imports.table import Row

MAX_EXCERPT_LENGTH = 60
NAME_FIELDS = (ImportField.FULL_NAME, *NAME_PARTS)
# What other systems write for no value. Among names, "Na" and "Null" exist.
EMPTY_NAME_MARKERS = {"-", "--", "–", "—", ".", "?", "n/a", "#n/a", "\\n"}
EMPTY_MARKERS = EMPTY_NAME_MARKERS | {"na", "nan", "nil", "none", "null", "unknown", "0000-00-00"}
STATUSES = {
    **dict.fromkeys(("", "active", "current", "open"), ClientStatus.ACTIVE),
    **dict.fromkeys(("closed", "inactive", "archived", "discharged"), ClientStatus.CLOSED),
}

# The two ways to keep a spreadsheet from reading text as a number: ="0491" and '0491.
TEXT_GUARD = re.compile(r"""^="(.*)"$|^'(?=[\d+])""")
# A report's total, a comment, an email address, a control character or a failed decoding.
NOT_A_NAME = re.compile(r"^(grand |sub-? ?)?totals?\b|^#|[@\x00-\x1f\ufffd]", re.IGNORECASE)
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?e\+?\d+", re.IGNORECASE)
AUSTRALIAN_NUMBER_WITHOUT_ZERO = re.compile(r"([23478]\d{8})(\.0)?")

FIELD_PROBLEMS = {
    "fullName": "The name {} is too long or has characters that can’t be stored.",
    "dateOfBirth": "The date of birth {} isn’t between 1900 and today.",
    "pronouns": "The pronouns {} are too long or have characters that can’t be stored.",
    "emergencyContact": "The emergency contact {} is too long or can’t be stored.",
    "email": "{} isn’t an email address.",
    "phone": "{} isn’t a whole phone number.",
}


def shorten_text(text: str) -> str:
    return text if len(text) <= MAX_EXCERPT_LENGTH else f"{text[: MAX_EXCERPT_LENGTH - 1]}…"


def get_cell(row: Row, mapping: ColumnMapping, field: ImportField) -> str:
    """Return the cleaned text of `field`, or "" if it is unmapped or marked as having no value."""
    index = mapping.get(field)
    if index is None or index >= len(row.cells):
        return ""
    text = TEXT_GUARD.sub(r"\1", normalize_line(row.cells[index]))
    markers = EMPTY_NAME_MARKERS if field in NAME_FIELDS else EMPTY_MARKERS
    return "" if text.lower() in markers else text


@dataclass(frozen=True)
class RowParser:
    mapping: ColumnMapping
    column_count: int
    date_order: DateOrder | None
    today: date

    def parse_row(self, row: Row) -> ImportRow:
        cells = {field: get_cell(row, self.mapping, field) for field in ImportField}
        problems: list[str] = []
        warnings: list[str] = []

        full_name = cells[ImportField.FULL_NAME] or _join_name_parts(cells, warnings)
        emergency_phone = _repair_phone(cells[ImportField.EMERGENCY_PHONE], problems, warnings)
        values = {
            "fullName": full_name,
            "dateOfBirth": self._parse_date(cells[ImportField.DATE_OF_BIRTH], problems),
            "pronouns": cells[ImportField.PRONOUNS],
            "email": cells[ImportField.EMAIL],
            "phone": _repair_phone(cells[ImportField.PHONE], problems, warnings),
            "emergencyContact": ", ".join(
                filter(None, (cells[ImportField.EMERGENCY_CONTACT], emergency_phone))
            ),
        }
        status = _parse_status(cells[ImportField.STATUS], problems)
        try:
            values = ClientDetails.model_validate(values).model_dump(by_alias=True)
        except ValidationError as error:
            problems += [
                FIELD_PROBLEMS[str(detail["loc"][0])].format(_quote(str(detail["input"])))
                for detail in error.errors()
            ]

        # The other problems of a row that is not a client would only be noise.
        if row_problem := self._find_row_problem(row, full_name):
            problems = [row_problem]
        return ImportRow(
            number=row.number,
            outcome=RowOutcome.PROBLEM if problems else RowOutcome.READY,
            messages=problems or warnings,
            status=status,
            **values,
        )

    def _find_row_problem(self, row: Row, full_name: str) -> str | None:
        if any(row.cells[self.column_count :]):
            return "This row has more cells than there are columns. Look for a stray separator."
        if not full_name:
            return "There is no name."
        is_only_cell = sum(map(bool, row.cells)) == 1
        is_footer = is_only_cell and re.search(r"[\d:#]|^end of ", full_name, re.IGNORECASE)
        is_name = any(map(str.isalpha, full_name)) and not NOT_A_NAME.search(full_name)
        if is_footer or not is_name:
            return f"{_quote(full_name)} doesn’t look like a name."
        return None

    def _parse_date(self, text: str, problems: list[str]) -> date | None:
        if not text:
            return None
        try:
            return parse_birth_date(text, self.date_order, self.today)
        except ValueError:
            if is_ambiguous_date(text):
                problems.append(f"{_quote(text)} could have the day or the month first.")
            elif text.isdigit():
                problems.append(f"{_quote(text)} isn’t a whole date. Format the column as dates.")
            else:
                problems.append(f"{_quote(text)} can’t be read as a date. Write it as 9 Mar 1984.")
            return None


def _join_name_parts(cells: dict[ImportField, str], warnings: list[str]) -> str:
    if not cells[ImportField.FIRST_NAME]:
        warnings.append("There is no first name.")
    if not cells[ImportField.LAST_NAME]:
        warnings.append("There is no last name.")
    return " ".join(filter(None, (cells[part] for part in NAME_PARTS)))


def _repair_phone(phone: str, problems: list[str], warnings: list[str]) -> str:
    """Handle a phone number that a spreadsheet has treated as a number."""
    if SCIENTIFIC_NOTATION.fullmatch(phone):
        problems.append(
            f"A spreadsheet shortened the phone number to {_quote(phone)}. "
            "Format the column as text and enter it again."
        )
        return ""
    if match := AUSTRALIAN_NUMBER_WITHOUT_ZERO.fullmatch(phone):
        warnings.append(f"Added the missing 0 to the phone number {_quote(phone)}.")
        return f"0{match[1]}"
    return phone


def _parse_status(text: str, problems: list[str]) -> ClientStatus:
    word = text.lower().rstrip(".")
    if word not in STATUSES:
        problems.append(f"The status {_quote(text)} isn’t “active” or “closed”.")
    return STATUSES.get(word, ClientStatus.ACTIVE)


def _quote(text: str) -> str:
    return f"“{shorten_text(text)}”"
