"""Page layout shared by record exports and intake forms."""

import unicodedata
from collections.abc import Iterator
from functools import cache
from pathlib import Path
from typing import Literal, NamedTuple, cast

from fontTools.ttLib import TTFont  # type: ignore[import-untyped]
from fpdf import FPDF, XPos, YPos
from fpdf.fonts import TTFFont

FONT_FAMILY = "Inter"
FONT_DIRECTORY = Path(__file__).parent / "fonts"
FONT_PATHS = {"": FONT_DIRECTORY / "Inter-Regular.ttf", "B": FONT_DIRECTORY / "Inter-Bold.ttf"}

TEXT_COLOR = "#0F172A"
SECONDARY_COLOR = "#56657A"
PRIMARY_COLOR = "#1268D3"
BORDER_COLOR = "#E2E8F0"

# Lengths are in millimetres.
PAGE_MARGIN = 22
LABEL_WIDTH = 50
QUOTE_INDENT = 4
HEADING_CLEARANCE = 32

# fpdf2 replaces this alias with the page count wherever it appears. Its default, "{nb}", could
# occur in users' text; control characters cannot, because they are escaped.
PAGE_COUNT_ALIAS = "\x02\x03\x04"


class TextStyle(NamedTuple):
    size: float
    line_height: float
    weight: Literal["", "B"] = ""
    color: str = TEXT_COLOR


TITLE = TextStyle(24, 11, "B")
HEADING = TextStyle(15, 8, "B")
SUBHEADING = TextStyle(10, 5.6, "B", PRIMARY_COLOR)
BODY = TextStyle(10, 5.4)
LABEL = TextStyle(9.5, 5.4, color=SECONDARY_COLOR)
CAPTION = TextStyle(8.5, 4.6, color=SECONDARY_COLOR)


@cache
def load_supported_characters() -> frozenset[str]:
    """Return the visible characters that every bundled font can draw."""
    code_points = set.intersection(*(set(TTFont(p).getBestCmap()) for p in FONT_PATHS.values()))
    return frozenset(filter(str.isprintable, map(chr, code_points))) | {"\N{NO-BREAK SPACE}"}


def escape_unsupported_characters(text: str) -> str:
    """Replace each character that the fonts lack with its code point, such as "[U+738B]"."""
    supported_characters = load_supported_characters()
    return "".join(
        character if character in supported_characters else f"[U+{ord(character):04X}]"
        for character in unicodedata.normalize("NFC", text.replace("\t", " "))
    )


class RecordPdf(FPDF):
    """An A4 document that takes plain text and names its subject on every page."""

    def __init__(self, *, title: str, practice_name: str, client_name: str) -> None:
        super().__init__(format="A4")
        self.practice_name = practice_name
        self.client_name = client_name
        for weight, path in FONT_PATHS.items():
            self.add_font(FONT_FAMILY, weight, path)
        self.alias_nb_pages(PAGE_COUNT_ALIAS)
        self.set_title(title)
        self.set_lang("en-AU")
        self.set_margin(PAGE_MARGIN)
        self.c_margin = 0
        self.add_page()
        self._write_text(practice_name, SUBHEADING)
        self.ln(2)
        self._write_text(client_name, TITLE)
        self._write_text(title, TextStyle(13, 7, color=SECONDARY_COLOR))
        self.ln(2)

    def footer(self) -> None:
        self._apply_style(CAPTION)
        self.set_y(-15)
        subject = f"Confidential · {self.client_name} · {self.practice_name}"
        page_label_width = 28
        subject_width = self.epw - page_label_width
        self.cell(subject_width, text=next(self._wrap_text(subject, subject_width - 4)))
        self.cell(page_label_width, text=f"Page {self.page_no()} of {PAGE_COUNT_ALIAS}", align="R")

    def write_heading(self, text: str) -> None:
        self._reserve_height(HEADING_CLEARANCE + 8)
        self.ln(7)
        self.start_section(text)
        self._write_text(text, HEADING)
        self.set_draw_color(BORDER_COLOR)
        self.set_line_width(0.3)
        self.line(self.l_margin, self.y + 0.5, self.l_margin + self.epw, self.y + 0.5)
        self.ln(3.5)

    def write_subheading(self, text: str) -> None:
        self._reserve_height(HEADING_CLEARANCE / 2)
        self.ln(3.5)
        self._write_text(text, SUBHEADING)
        self.ln(0.6)

    def write_paragraph(self, text: str) -> None:
        self._write_text(text, BODY)
        self.ln(1)

    def write_caption(self, text: str) -> None:
        self._write_text(text, CAPTION)
        self.ln(1)

    def write_field(self, label: str, value: str, label_width: float = LABEL_WIDTH) -> None:
        """Write `value` beside `label`, which must fit one line of `label_width`."""
        self._reserve_height(BODY.line_height)
        self._apply_style(LABEL)
        self.cell(label_width, LABEL.line_height, escape_unsupported_characters(label))
        self._write_text(value, BODY, indent=label_width)
        self.ln(0.8)

    def write_quote(self, text: str) -> None:
        self.ln(1.5)
        self._apply_style(BODY)
        self.set_draw_color(PRIMARY_COLOR)
        self.set_line_width(0.6)
        for line in self._wrap_text(text, self.epw - QUOTE_INDENT):
            self._write_line(line, BODY, QUOTE_INDENT)
            self.line(self.l_margin + 0.3, self.y - BODY.line_height, self.l_margin + 0.3, self.y)
        self.ln(1.5)

    def to_bytes(self) -> bytes:
        return bytes(self.output())

    def _reserve_height(self, height: float) -> None:
        if self.will_page_break(height):
            self.add_page()

    def _apply_style(self, style: TextStyle) -> None:
        self.set_font(FONT_FAMILY, style.weight, style.size)
        self.set_text_color(style.color)

    def _write_text(self, text: str, style: TextStyle, indent: float = 0) -> None:
        self._apply_style(style)
        for line in self._wrap_text(text, self.epw - indent):
            self._write_line(line, style, indent)

    def _write_line(self, line: str, style: TextStyle, indent: float) -> None:
        self.set_x(self.l_margin + indent)
        self.cell(0, style.line_height, line, new_x=XPos.LMARGIN, new_y=YPos.NEXT)

    def _wrap_text(self, text: str, width: float) -> Iterator[str]:
        """Yield escaped lines of at most `width` in the current font.

        `multi_cell` takes about four times as long, which matters in a record that holds years of
        transcripts.
        """
        character_widths = cast(TTFFont, self.current_font).cw
        max_line_width = width * 1000 / self.font_size
        for paragraph in text.splitlines() or [""]:
            escaped_text = escape_unsupported_characters(paragraph)
            line_start, line_width = 0, 0.0
            for index, character in enumerate(escaped_text):
                line_width += character_widths[ord(character)]
                if line_width > max_line_width and character != " ":
                    line_end = escaped_text.rfind(" ", line_start, index) + 1 or index
                    yield escaped_text[line_start:line_end].rstrip()
                    line_start = line_end
                    carried_text = escaped_text[line_start : index + 1]
                    line_width = sum(character_widths[ord(c)] for c in carried_text)
            yield escaped_text[line_start:]
