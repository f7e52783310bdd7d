from datetime import date

import pytest

from stillnote.errors import ApiError
from stillnote.imports.preview import build_preview
from stillnote.imports.schemas import ImportOptions
from stillnote.imports.table import MAX_ROW_COUNT

HEADER = "Name,DOB,Mobile"
ROW = "Nguyễn Thị Hương,1984-03-09,0491 570 006"


def preview_text(text, existing_clients=(), **options):
    return build_preview(
        text.encode(), ImportOptions(**options), existing_clients, date(2027, 1, 10)
    )


def get_error(content):
    with pytest.raises(ApiError) as raised:
        build_preview(content, ImportOptions(), (), date(2027, 1, 10))
    return raised.value


FILE_VARIANTS = {
    "clean": f"{HEADER}\n{ROW}\n",
    "byte-order mark and CRLF": f"\ufeff{HEADER}\r\n{ROW}\r\n",
    "carriage returns": f"{HEADER}\r{ROW}",
    "semicolons": f"{HEADER}\n{ROW}".replace(",", ";"),
    "tabs": f"{HEADER}\n{ROW}".replace(",", "\t"),
    "separator hint": "sep=;\n" + f"{HEADER}\n{ROW}".replace(",", ";"),
    "title and empty rows": f"Client list,,\nExported 5 Jan 2027,,\n,,\n\n{HEADER}\n\n{ROW}\n,,\n",
    "repeated header": f"{HEADER}\n{ROW}\n{HEADER}\n",
    "empty first column": f",{HEADER}\n,{ROW}",
    "quotes and padding": f'{HEADER}\n"Nguyễn  Thị\u00a0Hương", "1984-03-09", 0491 570 006 ',
    "decomposed accents": f"{HEADER}\n{ROW}".replace("ị", "i\u0323"),
    "other header spellings": f"CLIENT_NAME,Date of birth (yyyy-mm-dd),Phone No.\n{ROW}",
    "split names": "Surname,First name,Middle,DOB,Phone\nHương,Nguyễn,Thị,9 Mar 84,0491 570 006",
    "name beside surname": "Name,Surname,DOB,Phone\nNguyễn Thị,Hương,9 Mar 84,'0491 570 006",
}


@pytest.mark.parametrize("text", FILE_VARIANTS.values(), ids=FILE_VARIANTS)
def test_file_variant_gives_the_same_client(text):
    [row] = preview_text(text).rows

    assert (row.outcome, row.full_name, row.date_of_birth, row.phone) == (
        "ready",
        "Nguyễn Thị Hương",
        date(1984, 3, 9),
        "0491 570 006",
    )


def test_commas_inside_a_semicolon_file_are_text():
    [row] = preview_text("Name;Next of kin\nRuth Adler;Sam, son, Hobart, 0491 570 157").rows

    assert row.emergency_contact == "Sam, son, Hobart, 0491 570 157"


def test_row_numbers_match_a_spreadsheet():
    [row] = preview_text(f'"Client\nlist"\n\n{HEADER}\n{ROW}').rows

    assert row.number == 4


def test_file_without_a_header_keeps_its_first_row():
    [row] = preview_text(ROW, mapping={"fullName": 0}).rows

    assert row.full_name == "Nguyễn Thị Hương"


def test_unknown_headers_are_read_with_a_chosen_row_and_mapping():
    [row] = preview_text("Mã,Họ tên\n17,Ruth", header_row_number=1, mapping={"fullName": 1}).rows

    assert row.full_name == "Ruth"


def test_placeholder_is_an_empty_value():
    [row] = preview_text("Name,DOB,Email\nNa,-,N/A").rows

    assert (row.outcome, row.full_name, row.date_of_birth, row.email) == ("ready", "Na", None, "")


def test_missing_name_part_is_reported():
    [row] = preview_text("First name,Last name\n,Adler").rows

    assert (row.outcome, row.messages) == ("ready", ["There is no first name."])


def test_zero_dropped_from_a_phone_number_is_restored_and_reported():
    [row] = preview_text("Name,Mobile\nRuth Adler,491570006").rows

    assert row.phone == "0491570006"
    assert row.messages == ["Added the missing 0 to the phone number “491570006”."]


@pytest.mark.parametrize(
    ("line", "expected_message"),
    [
        (",1984-03-09,,,", "There is no name"),
        ("Total,42,,,", "“Total” doesn’t look like a name"),
        ("Exported 5 Jan 2027", "doesn’t look like a name"),
        ("ruth@example.com,1984-03-09,,,", "doesn’t look like a name"),
        ("Adler,Ruth,1984-03-09,,,active", "more cells than there are columns"),
        ("Ruth Adler,31/02/1984,,,", "“31/02/1984” can’t be read as a date"),
        ("Ruth Adler,30750,,,", "Format the column as dates"),
        ("Ruth Adler,2999-01-01,,,", "isn’t between 1900 and today"),
        ("Ruth Adler,,6.14916E+10,,", "A spreadsheet shortened the phone number"),
        ("Ruth Adler,,570,,", "“570” isn’t a whole phone number"),
        ("Ruth Adler,,,ruth@,", "“ruth@” isn’t an email address"),
        ("Ruth Adler,,,,waitlist", "The status “waitlist”"),
        ("\x1b[32mRuth Adler,1984-03-09,,,", "doesn’t look like a name"),
        ("x" * 201, "is too long"),
    ],
)
def test_problem_names_its_cause(line, expected_message):
    [row] = preview_text(f"Name,DOB,Mobile,Email,Status\n{line}").rows

    assert row.outcome == "problem"
    assert expected_message in row.messages[0]


def test_ambiguous_date_is_a_question():
    preview = preview_text("Name,DOB\nRuth Adler,09/03/1984")

    assert preview.date_order is None
    assert (preview.ambiguous_date.number, preview.ambiguous_date.text) == (2, "09/03/1984")


def test_another_row_settles_an_ambiguous_date():
    preview = preview_text("Name,DOB\nRuth Adler,09/03/1984\nTom Nguyen,12/25/1990")

    assert preview.rows[0].date_of_birth == date(1984, 9, 3)


@pytest.mark.parametrize(
    ("line", "expected_outcome"),
    [
        ("Siobhán O’Neill,1984-03-09", "duplicate"),
        ('"O\'NEILL, Siobhan",1984-03-09', "duplicate"),
        ("Siobhán O’Neill,", "duplicate"),
        ("Siobhán O’Neill,1990-12-25", "ready"),
        ("Sinéad O’Neill,1984-03-09", "ready"),
    ],
)
def test_duplicate_has_the_same_name_and_no_different_date_of_birth(line, expected_outcome):
    [row] = preview_text(f"Name,DOB\n{line}", [("Siobhán O’Neill", date(1984, 3, 9))]).rows

    assert row.outcome == expected_outcome


def test_repeated_row_names_the_first():
    _, row = preview_text(f"{HEADER}\n{ROW}\n{ROW}").rows

    assert (row.outcome, row.messages) == ("duplicate", ["Repeats row 2."])


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param("Name\nSiobhán".encode("cp1252"), "import_not_utf8", id="windows-1252"),
        pytest.param("Name\nRuth".encode("utf-16"), "import_not_utf8", id="utf-16"),
        pytest.param(b"", "import_empty", id="empty"),
        pytest.param(b"Name,DOB\n,\n", "import_empty", id="header only"),
        pytest.param(b"Name" + b",x" * 250 + b"\nRuth", "import_too_many_columns", id="columns"),
        pytest.param(
            b"Name\n" + b"Ruth\n" * (MAX_ROW_COUNT + 1), "import_too_many_rows", id="rows"
        ),
    ],
)
def test_unreadable_file_is_refused(content, expected_code):
    assert get_error(content).code == expected_code


def test_unclosed_quote_names_its_row():
    error = get_error(b'Name,DOB\nRuth,\n"Tom,\nJo,\n')

    assert (error.code, error.details) == ("import_malformed", {"rowNumber": 3})


def test_file_at_the_row_limit_is_read():
    assert len(preview_text("Client list\nName\n" + "Ruth\n" * MAX_ROW_COUNT).rows) == MAX_ROW_COUNT
