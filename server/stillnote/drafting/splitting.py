import math
from collections.abc import Sequence
from dataclasses import dataclass


@dataclass(frozen=True)
class NumberedLine:
    """A line with its index in the whole transcript."""

    index: int
    text: str
    is_typed: bool = False


def split_transcript(
    lines: Sequence[NumberedLine], max_characters: int
) -> list[list[NumberedLine]]:
    """Split between lines into chunks of at most max_characters.

    A line longer than max_characters becomes a chunk by itself. Chunks have similar sizes, because
    they are drafted concurrently and a model pads the summary of a very short one.
    """
    total_characters = sum(len(line.text) for line in lines)
    if total_characters <= max_characters:
        return [list(lines)]
    target_characters = total_characters / math.ceil(total_characters / max_characters)

    chunks: list[list[NumberedLine]] = [[]]
    chunk_characters = 0
    for line in lines:
        has_reached_target = chunk_characters >= target_characters
        would_exceed_limit = chunk_characters + len(line.text) > max_characters
        if chunks[-1] and (has_reached_target or would_exceed_limit):
            chunks.append([])
            chunk_characters = 0
        chunks[-1].append(line)
        chunk_characters += len(line.text)
    return chunks
