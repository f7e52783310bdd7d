from datetime import date

import pytest

from stillnote.imports.dates import DateOrder, infer_date_order, parse_birth_date

TODAY = date(2027, 1, 10)


@pytest.mark.parametrize(
    "text",
    [
        "1984-03-09",
        "1984/3/9",
        "19840309",
        "1984-03-09 00:00:00",
        "1984-03-09T00:00:00.000Z",
        "9 March 1984",
        "9th Mar 1984",
        "09-Mar-84",
        "March 9, 1984",
        "Friday, 9 March 1984",
    ],
)
def test_unambiguous_date_needs_no_order(text):
    assert parse_birth_date(text, None, TODAY) == date(1984, 3, 9)


@pytest.mark.parametrize(
    ("order", "expected_date"),
    [(DateOrder.DAY_FIRST, date(1984, 3, 9)), (DateOrder.MONTH_FIRST, date(1984, 9, 3))],
)
@pytest.mark.parametrize("text", ["09/03/1984", "9.3.84", "9/3/1984 12:00:00 AM"])
def test_numeric_date_follows_the_order(text, order, expected_date):
    assert parse_birth_date(text, order, TODAY) == expected_date


@pytest.mark.parametrize(("text", "expected_year"), [("1 Jan 27", 2027), ("1 Feb 27", 1927)])
def test_two_digit_year_is_never_in_the_future(text, expected_year):
    assert parse_birth_date(text, None, TODAY).year == expected_year


@pytest.mark.parametrize(
    "text", ["09/03/1984", "31/02/1984", "30750", "1984", "1984-03-08T14:00:00Z", "9 Mars 1984"]
)
def test_text_without_one_certain_reading_is_refused(text):
    with pytest.raises(ValueError):
        parse_birth_date(text, None, TODAY)


@pytest.mark.parametrize(
    ("texts", "expected_order"),
    [
        (["09/03/1984", "25/12/1990"], DateOrder.DAY_FIRST),
        (["09/03/1984", "12/25/1990"], DateOrder.MONTH_FIRST),
        (["09/03/1984", "1990-12-25"], None),
        (["25/12/1990", "12/25/1990"], None),
    ],
)
def test_order_is_inferred_only_from_consistent_evidence(texts, expected_order):
    assert infer_date_order(texts) == expected_order
