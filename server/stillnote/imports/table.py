"""Read the bytes of a CSV file into a header and numbered rows."""

import csv
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from io import StringIO
from itertools import islice
from typing import NamedTuple

from stillnote.errors import ApiError, InvalidRequestError
from stillnote.imports.columns import suggest_mapping

MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 250
DELIMITERS = ",;\t|"
# The header is one of this many rows at the start of the file, not counting empty rows.
LEADING_ROW_COUNT = 20
NO_HEADER = 0


class Row(NamedTuple):
    number: int  # One-based, as a spreadsheet numbers it.
    cells: list[str]


@dataclass(frozen=True)
class Table:
    leading_rows: list[Row]
    header_row_number: int
    headers: list[str]
    rows: list[Row]


def read_table(content: bytes, header_row_number: int | None = None) -> Table:
    """Read `content`. The header is detected unless `header_row_number` (or NO_HEADER) is given."""
    text = _decode_text(content)
    delimiter = max(DELIMITERS, key=lambda delimiter: _score_delimiter(text, delimiter))
    all_rows = []
    for row in islice(_read_rows(text, delimiter), LEADING_ROW_COUNT + MAX_ROW_COUNT + 1):
        if len(row.cells) > MAX_COLUMN_COUNT:
            message = f"Row {row.number} exceeds {MAX_COLUMN_COUNT} columns."
            raise ApiError(422, "import_too_many_columns", message)
        all_rows.append(row)
    leading_rows = all_rows[:LEADING_ROW_COUNT]
    if header_row_number is None:
        header_row_number = _find_header_row_number(leading_rows)

    if header_row_number == NO_HEADER:
        headers = [""] * max((len(row.cells) for row in all_rows), default=0)
    else:
        headers = next((row.cells for row in leading_rows if row.number == header_row_number), [])
        if not headers:
            raise InvalidRequestError("headerRowNumber is not a leading row's number.")

    # Paginated reports repeat the header on each page.
    rows = [row for row in all_rows if row.number > header_row_number and row.cells != headers]
    if not rows:
        raise ApiError(422, "import_empty", "The file has no data rows.")
    if len(rows) > MAX_ROW_COUNT or len(all_rows) > LEADING_ROW_COUNT + MAX_ROW_COUNT:
        raise ApiError(422, "import_too_many_rows", f"The file exceeds {MAX_ROW_COUNT} data rows.")
    return Table(leading_rows, header_row_number, headers, rows)


def _decode_text(content: bytes) -> str:
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError:
        raise ApiError(422, "import_not_utf8", "The body is not UTF-8 text.") from None


def _read_rows(text: str, delimiter: str) -> Iterator[Row]:
    """Yield the rows that are not empty, with their cells stripped."""
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    number = 0
    try:
        for number, cells in enumerate(reader, start=1):
            if "".join(cells).strip():
                yield Row(number, [cell.strip() for cell in cells])
    except csv.Error as error:
        message = f"Row {number + 1} is not valid CSV: {error}."
        raise ApiError(422, "import_malformed", message, {"rowNumber": number + 1}) from None


def _score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    """Return the most headers recognized in a leading row, then the leading rows' cell count."""
    rows: list[Row] = []
    # The wrong delimiter can make valid quoting look malformed; the rows before that still count.
    with suppress(ApiError):
        rows.extend(islice(_read_rows(text, delimiter), LEADING_ROW_COUNT))
    return max(map(_count_known_headers, rows), default=0), sum(len(row.cells) for row in rows)


def _find_header_row_number(rows: list[Row]) -> int:
    """Return the row with the most recognized headers, or NO_HEADER if no row has any."""
    candidates = [row for row in rows if _count_known_headers(row)]
    if not candidates:
        return NO_HEADER
    return max(candidates, key=_count_known_headers).number


def _count_known_headers(row: Row) -> int:
    return len(suggest_mapping(row.cells))
