"""Measures the checks on labelled_pairs.jsonl; `pytest -s` prints the table in docs/drafting.md.

The pairs are fictional and model-labelled, and were written before the checks. Do not adjust a
word list to fix one of them, or the rates stop being a measurement.
"""

import json
from collections import Counter
from pathlib import Path

from stillnote.drafting.checks import check_sentence

PAIRS_PATH = Path(__file__).with_name("labelled_pairs.jsonl")


def measure_flag_rate(is_supported):
    pairs = [json.loads(line) for line in PAIRS_PATH.read_text(encoding="utf-8").splitlines()]
    pair_counts, flagged_counts = Counter(), Counter()
    for pair in pairs:
        if pair["isSupported"] == is_supported:
            pair_counts[pair["kind"]] += 1
            flagged_counts[pair["kind"]] += bool(
                check_sentence(pair["sentence"], pair["sourceLines"])
            )
    for kind, pair_count in pair_counts.items():
        print(f"{kind}: {flagged_counts[kind]} of {pair_count} flagged")
    return flagged_counts.total() / pair_counts.total()


def test_most_unsupported_sentences_are_flagged():
    assert measure_flag_rate(is_supported=False) > 0.5


def test_under_a_tenth_of_supported_sentences_are_flagged():
    assert measure_flag_rate(is_supported=True) < 0.1
