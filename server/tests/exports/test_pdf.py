import unicodedata
from io import BytesIO

import pytest
from pypdf import PdfReader

from stillnote.exports.pdf import RecordPdf
from tests.exports.pdf_text import extract_pdf_text


def render_paragraph(text, client_name="Ruth Adler"):
    pdf = RecordPdf(title="Client record", practice_name="Riverbend", client_name=client_name)
    pdf.write_paragraph(text)
    return pdf.to_bytes()


@pytest.mark.parametrize(
    "name", ["Nguyễn Thị Phượng Đặng", "Siobhán O’Neill", "Łukasz Żółć", "Ελένη", "Мария"]
)
def test_accented_name_renders(name):
    assert name in extract_pdf_text(render_paragraph("", client_name=name))


def test_decomposed_accents_render_as_composed_letters():
    content = render_paragraph(unicodedata.normalize("NFD", "Phượng"))

    assert "Phượng" in extract_pdf_text(content)


@pytest.mark.parametrize(
    ("text", "expected_text"), [("王", "[U+738B]"), ("😢", "[U+1F622]"), ("\x02", "[U+0002]")]
)
def test_character_that_the_font_lacks_shows_as_an_escape(text, expected_text):
    assert expected_text in extract_pdf_text(render_paragraph(text))


def test_markup_stays_text():
    text = "{nb} **bold** <b>tag</b> (a\\b)"

    assert text in extract_pdf_text(render_paragraph(text))


def test_word_longer_than_a_line_is_wrapped_without_loss():
    words = extract_pdf_text(render_paragraph("z" * 500)).split()

    lines = [word for word in words if word.startswith("z")]
    assert len(lines) > 1
    assert "".join(lines) == "z" * 500


def test_text_continues_across_pages_without_loss():
    expected_words = [f"word{index}" for index in range(2000)]

    words = extract_pdf_text(render_paragraph(" ".join(expected_words))).split()

    assert [word for word in words if word.startswith("word")] == expected_words


def test_last_page_names_the_client_and_the_page_count():
    pages = PdfReader(BytesIO(render_paragraph("line\n" * 60))).pages

    text = " ".join(pages[-1].extract_text().split())
    assert "Ruth Adler" in text
    assert "Page 2 of 2" in text
