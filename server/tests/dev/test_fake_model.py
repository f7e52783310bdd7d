import pytest

from dev.server.fake_draft import SCRIPT_LINES, SCRIPTED_SENTENCES
from dev.server.fake_model import Behaviour
from stillnote.drafting.schemas import SECTION_FIELDS
from stillnote.errors import ApiError
from stillnote.notes.content import Line


def generate_draft(drafter, texts=SCRIPT_LINES):
    lines = [Line(text=text, offset_ms=0, input_type="speech") for text in texts]
    return drafter.generate_draft(lines=lines, quotes=[], pronouns="she/her")


def list_sentences(generation):
    return [
        sentence for field in SECTION_FIELDS for sentence in getattr(generation.sentences, field)
    ]


async def test_script_gives_every_scripted_sentence_without_a_flag(drafter):
    generation = await generate_draft(drafter)

    assert [(sentence.text, sentence.flags) for sentence in list_sentences(generation)] == [
        (text, []) for sentences in SCRIPTED_SENTENCES.values() for text, _ in sentences
    ]


async def test_other_lines_are_quoted(drafter):
    generation = await generate_draft(
        drafter, ["Work has been hard and I can't switch off at all."]
    )

    assert generation.sections.presenting_concerns == (
        "The session opened with “Work has been hard and I can't switch off at all”."
    )


async def test_invention_gives_one_flag_and_one_removal(drafter, fake_model):
    fake_model.behaviour = Behaviour.INVENTION

    generation = await generate_draft(drafter)

    assert [flag for item in list_sentences(generation) for flag in item.flags] == ["noSource"]
    assert generation.removed_sentence_count == 1


@pytest.mark.parametrize(
    ("behaviour", "expected_reason"),
    [
        (Behaviour.ERROR, "HTTP 500"),
        (Behaviour.RATE_LIMIT, "HTTP 429"),
        (Behaviour.REFUSAL, "refused"),
        (Behaviour.CUT_OFF, "cut off"),
        (Behaviour.TRUNCATION, "truncated"),
        (Behaviour.INVALID_JSON, "not JSON"),
        (Behaviour.FAILED_CHUNK, "HTTP 500"),
    ],
)
async def test_failure_behaviour_fails_the_draft(drafter, fake_model, behaviour, expected_reason):
    fake_model.behaviour = behaviour

    with pytest.raises(ApiError, match=expected_reason):
        await generate_draft(drafter)
