import pytest

from stillnote.drafting.quotations import has_false_quotation

LINE_TEXTS = ["Some mornings I can't see the point of getting up.", "My sister comes on Sundays."]


@pytest.mark.parametrize(
    "sentence",
    [
        "She finds mornings hard.",
        'She said "I can\'t see the point".',
        "She said “I can’t see the point,” and paused.",
        "She said ‘I can’t see the point of getting up’.",
        "Her sister's visits and the kids' calls don't stop.",
    ],
)
def test_sentence_without_false_quotation_passes(sentence):
    assert not has_false_quotation(sentence, LINE_TEXTS)


@pytest.mark.parametrize(
    "sentence",
    [
        pytest.param('She said "I see no point".', id="paraphrase"),
        pytest.param("She said ‘I don’t see the point’.", id="single quotation marks"),
        pytest.param('She said "Some mornings I can".', id="part of a word"),
        pytest.param('She said "getting up. My sister".', id="across two lines"),
        pytest.param('She said "Some mornings" and "never again".', id="second quotation"),
        pytest.param("She said “life is pointless.", id="unclosed"),
    ],
)
def test_false_quotation_is_found(sentence):
    assert has_false_quotation(sentence, LINE_TEXTS)
