import json
from collections.abc import Sequence
from importlib.resources import files

from stillnote.drafting.schemas import SourceQuote
from stillnote.drafting.splitting import NumberedLine

INSTRUCTION = files("stillnote.drafting").joinpath("instruction.md").read_text(encoding="utf-8")


def build_user_message(
    lines: Sequence[NumberedLine],
    quotes: Sequence[SourceQuote],
    pronouns: str,
    part_number: int,
    part_count: int,
) -> str:
    """Format one chunk, with only the quotes that come from its lines."""
    line_indexes = {line.index for line in lines}
    return "\n".join(
        [
            f"Pronouns: {encode_text(pronouns)}",
            "Quotes:",
            *(
                f"From line {quote.line_index}: {encode_text(quote.text)}"
                for quote in quotes
                if quote.line_index in line_indexes
            ),
            f"Transcript, part {part_number} of {part_count}:",
            *(format_line(line) for line in lines),
        ]
    )


def format_line(line: NumberedLine) -> str:
    label = f"{line.index} typed" if line.is_typed else str(line.index)
    return f"{label}: {encode_text(line.text)}"


def encode_text(text: str) -> str:
    """Encode text as a JSON string that can forge neither a line nor a chat control token.

    Model servers tokenise markers such as <|im_end|> and [INST] even inside a message.
    """
    return json.dumps(text, ensure_ascii=False).replace("<", "\\u003c").replace("[", "\\u005b")
