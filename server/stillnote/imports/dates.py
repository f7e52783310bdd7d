"""Parse dates of birth in the formats that spreadsheets and practice systems write."""

import calendar
import re
from collections.abc import Iterable
from datetime import date
from enum import StrEnum

MONTH_NAMES = [name.lower() for name in calendar.month_name[1:]]
MONTHS_PER_YEAR = 12

# A time with a UTC offset is accepted only at midnight: any other may belong to the next local day.
TIME_SUFFIX = re.compile(
    r"[t ]\s*(00:00(:00(\.0+)?)?\s*(z|utc|[+-]\d\d:?\d\d)|\d\d?:\d\d(:\d\d(\.\d+)?)?\s*([ap]m)?)$"
)
WEEKDAY_PREFIX = re.compile(r"^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,?\s+")
SEPARATOR = r"[\s./,-]+"
DAY = r"(?P<day>\d\d?)(?:st|nd|rd|th)?"
MONTH_NAME = r"(?P<month>[a-z]{3,9})"
YEAR = r"(?P<year>\d{4}|\d\d)"
NUMERIC_YEAR_LAST = re.compile(rf"(?P<first>\d\d?){SEPARATOR}(?P<second>\d\d?){SEPARATOR}{YEAR}")
UNAMBIGUOUS_FORMATS = (
    re.compile(rf"(?P<year>\d{{4}}){SEPARATOR}(?P<month>\d\d?|[a-z]{{3,9}}){SEPARATOR}{DAY}"),
    re.compile(r"(?P<year>(?:19|20)\d\d)(?P<month>\d\d)(?P<day>\d\d)"),
    re.compile(rf"{DAY}{SEPARATOR}{MONTH_NAME}{SEPARATOR}{YEAR}"),
    re.compile(rf"{MONTH_NAME}{SEPARATOR}{DAY}{SEPARATOR}{YEAR}"),
)


class DateOrder(StrEnum):
    DAY_FIRST = "dayFirst"
    MONTH_FIRST = "monthFirst"


def is_ambiguous_date(text: str) -> bool:
    """Return whether `text` is a different valid date under each `DateOrder`."""
    match = NUMERIC_YEAR_LAST.fullmatch(_normalize_date(text))
    if match is None:
        return False
    first, second = int(match["first"]), int(match["second"])
    return first != second and 1 <= min(first, second) <= max(first, second) <= MONTHS_PER_YEAR


def infer_date_order(texts: Iterable[str]) -> DateOrder | None:
    """Return the order that `texts` prove, or None if they prove neither or both."""
    orders = set()
    for text in texts:
        if match := NUMERIC_YEAR_LAST.fullmatch(_normalize_date(text)):
            if int(match["first"]) > MONTHS_PER_YEAR:
                orders.add(DateOrder.DAY_FIRST)
            elif int(match["second"]) > MONTHS_PER_YEAR:
                orders.add(DateOrder.MONTH_FIRST)
    return orders.pop() if len(orders) == 1 else None


def parse_birth_date(text: str, order: DateOrder | None, today: date) -> date:
    """Parse `text`, reading a two-digit year as the latest that is not after `today`.

    With `order` None, only a date that has a single reading is accepted.
    Raises ValueError if `text` is not a date.
    """
    year, month, day = _split_date(text, order)
    if len(year) == 4:
        return date(int(year), month, day)
    full_year = today.year // 100 * 100 + int(year)
    if (full_year, month, day) > (today.year, today.month, today.day):
        full_year -= 100
    return date(full_year, month, day)


def _split_date(text: str, order: DateOrder | None) -> tuple[str, int, int]:
    normalized_text = _normalize_date(text)
    if match := NUMERIC_YEAR_LAST.fullmatch(normalized_text):
        if order is None and is_ambiguous_date(text):
            raise ValueError("order is None and text has two readings")
        first, second = int(match["first"]), int(match["second"])
        if (order or infer_date_order([text])) == DateOrder.MONTH_FIRST:
            return match["year"], first, second
        return match["year"], second, first
    for pattern in UNAMBIGUOUS_FORMATS:
        if match := pattern.fullmatch(normalized_text):
            return match["year"], _parse_month(match["month"]), int(match["day"])
    raise ValueError("text matches no supported date format")


def _parse_month(month: str) -> int:
    if month.isdigit():
        return int(month)
    for month_number, name in enumerate(MONTH_NAMES, start=1):
        if name.startswith(month):
            return month_number
    raise ValueError("month is not an English month name")


def _normalize_date(text: str) -> str:
    return WEEKDAY_PREFIX.sub("", TIME_SUFFIX.sub("", text.lower())).strip(" ,.")
