import pytest

from stillnote.notes.content import Line
from stillnote.notes.models import NoteState
from tests.factories import LINES, RISK_ASSESSMENT, SECTIONS
from tests.notes.note_api import dump_json
from tests.responses import get_error

TYPED_LINE = Line(text="I have kept his tablets.", offset_ms=5000, input_type="typed")
INTERRUPTION_LINE = Line(text="Paused by a call", offset_ms=6000, input_type="interruption")


@pytest.fixture
async def note(factory):
    lines = [*LINES, TYPED_LINE, INTERRUPTION_LINE]
    return await factory.create_note(lines=lines, risk_assessment=None)


async def test_risk_screen_is_saved(api, note):
    await api.save_risk_screen(note)

    assert (await api.get_note(note.id))["riskScreen"] == dump_json(RISK_ASSESSMENT)


@pytest.mark.parametrize("rating", ["moderate", "high"])
async def test_higher_rating_needs_a_quote(api, note, rating):
    response = await api.save_risk_screen(note, rating=rating, quotes=[])

    assert get_error(response) == (422, "quote_required")


@pytest.mark.parametrize("rating", ["none", "low"])
async def test_lower_rating_needs_no_quote(api, note, rating):
    assert (await api.save_risk_screen(note, rating=rating, quotes=[])).status_code == 200


@pytest.mark.parametrize(
    ("line_index", "text"),
    [
        pytest.param(1, "I can't see the point", id="paraphrase"),
        pytest.param(1, "some nights", id="different case"),
        pytest.param(0, "Some nights", id="another line"),
        pytest.param(4, "Some nights", id="no such line"),
        pytest.param(1, " ", id="blank"),
        pytest.param(3, "Paused by a call", id="interruption"),
    ],
)
async def test_quote_must_be_an_exact_substring_of_its_line(api, note, line_index, text):
    response = await api.save_risk_screen(note, quotes=[{"lineIndex": line_index, "text": text}])

    assert get_error(response) == (422, "quote_not_verbatim")


async def test_quote_from_a_typed_line_is_labelled_typed(api, note):
    quote = {"lineIndex": 2, "text": "kept his tablets", "inputType": "speech"}

    await api.save_risk_screen(note, quotes=[quote])

    assert (await api.get_note(note.id))["riskScreen"]["quotes"] == [quote | {"inputType": "typed"}]


async def test_changing_the_risk_screen_keeps_the_edited_sections(api, factory):
    note = await factory.create_note(NoteState.DRAFTED)

    await api.save_risk_screen(note, rating="high")

    saved_note = await api.get_note(note.id)
    assert saved_note["riskScreen"]["rating"] == "high"
    assert saved_note["sections"] == dump_json(SECTIONS)
