from hypothesis import given, settings
from hypothesis import strategies as st

from stillnote.drafting.splitting import NumberedLine, split_transcript

deterministic = settings(derandomize=True, deadline=None, database=None)
line_lengths = st.lists(st.integers(0, 300), min_size=1, max_size=60)
limits = st.integers(1, 1_000)


def create_lines(lengths):
    return [NumberedLine(index, "x" * length) for index, length in enumerate(lengths)]


def count_characters(chunk):
    return sum(len(line.text) for line in chunk)


@deterministic
@given(line_lengths, limits)
def test_chunks_hold_every_line_once_and_in_order(lengths, max_characters):
    lines = create_lines(lengths)

    chunks = split_transcript(lines, max_characters)

    assert [line for chunk in chunks for line in chunk] == lines


@deterministic
@given(line_lengths, limits)
def test_only_a_single_line_exceeds_the_limit(lengths, max_characters):
    chunks = split_transcript(create_lines(lengths), max_characters)

    assert all(count_characters(chunk) <= max_characters or len(chunk) == 1 for chunk in chunks)


@deterministic
@given(line_lengths, limits)
def test_no_chunk_is_empty(lengths, max_characters):
    assert all(split_transcript(create_lines(lengths), max_characters))


def test_transcript_at_the_limit_is_one_chunk():
    assert len(split_transcript(create_lines([100] * 600), 60_000)) == 1


def test_transcript_just_over_the_limit_is_halved():
    chunks = split_transcript(create_lines([100] * 602), 60_000)

    assert [count_characters(chunk) for chunk in chunks] == [30_100, 30_100]
