import pytest

from stillnote.drafting.checks import check_sentence, extract_numbers


def test_sentence_without_lines_has_no_source():
    assert check_sentence("She bakes.", []) == ["noSource"]


def test_sentence_that_shares_only_function_and_reporting_words_is_unrelated():
    assert check_sentence("She said that she bakes.", ["I said that it was cold."]) == ["unrelated"]


@pytest.mark.parametrize(
    ("sentence", "source"),
    [("Her sleep is broken.", "I'm hardly sleeping."), ("He drove there.", "I drive now.")],
)
def test_inflected_word_relates_a_sentence_to_its_source(sentence, source):
    assert check_sentence(sentence, [source]) == []


def test_number_in_words_supports_the_same_number_in_digits():
    assert check_sentence("She rises at 6:00.", ["I rise at six."]) == []


def test_number_missing_from_the_source_is_flagged():
    assert check_sentence("She rises at 7.", ["I rise at six."]) == ["newNumber"]


def test_one_as_a_pronoun_is_not_a_new_number():
    assert check_sentence("No one visits her.", ["Nobody visits."]) == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("forty-two", {"42"}),
        ("two hundred", {"200"}),
        ("a thousand or 1,500", {"1000", "1500"}),
        ("three, four times", {"3", "4"}),
        ("2.5mg", {"2.5"}),
    ],
)
def test_numbers_are_read_as_digits(text, expected):
    assert extract_numbers(text) == expected


@pytest.mark.parametrize(
    "sentence",
    [
        "She is tired and denied suicidal thoughts.",
        "She is tired and does not self-harm.",
        "She is tired of the abuse.",
    ],
)
def test_risk_topic_missing_from_the_source_is_flagged(sentence):
    assert check_sentence(sentence, ["I'm so tired."]) == ["newRiskStatement"]


def test_everyday_wording_supports_a_clinical_risk_statement():
    assert check_sentence("He has thoughts of suicide.", ["I could just end it all."]) == []
