"""Random sequences of writes through the API, against a model of the note's state machine."""

from dataclasses import dataclass
from uuid import UUID

from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st

from stillnote.notes.models import NoteState

# The state that each write leads to, by the state before. Any other pair is refused.
TRANSITIONS = {
    "append_lines": {
        "recording": "transcribed",
        "transcribed": "transcribed",
        "drafted": "drafted",
    },
    "save_risk_screen": {"transcribed": "transcribed", "drafted": "drafted"},
    "save_sections": {"transcribed": "drafted", "drafted": "drafted"},
    "draft_note": {"transcribed": "drafted", "drafted": "drafted"},
    "approve_note": {"drafted": "approved", "approved": "approved"},
    "add_addendum": {"approved": "approved"},
    "discard_note": dict.fromkeys(
        ["recording", "transcribed", "drafted", "discarded"], "discarded"
    ),
}
EDITS = ["append_lines", "save_risk_screen", "save_sections", "draft_note"]
WRITES_THAT_NEED_A_RISK_SCREEN = ["draft_note", "approve_note"]
UNVERSIONED_WRITES = ["add_addendum", "discard_note"]

# Edits and approvals are weighted up, or most sequences would end in an early discard.
write_names = st.sampled_from([*EDITS, *EDITS, "approve_note", "approve_note", *UNVERSIONED_WRITES])
steps = st.tuples(write_names, st.sampled_from([False, False, False, True]))


@dataclass
class ExpectedNote:
    id: UUID
    appointment_id: UUID
    version: int
    line_count: int
    state: str = "recording"
    has_risk_screen: bool = False

    def accepts_write(self, write, is_stale):
        return (
            self.state in TRANSITIONS[write]
            and (not is_stale or write in UNVERSIONED_WRITES)
            and (self.has_risk_screen or write not in WRITES_THAT_NEED_A_RISK_SCREEN)
        )

    def apply_write(self, write):
        self.state = TRANSITIONS[write][self.state]
        if write in EDITS:
            self.version += 1
        if write == "append_lines":
            self.line_count += 1
        if write == "save_risk_screen":
            self.has_risk_screen = True
        if write == "discard_note":
            self.line_count = 0


@settings(
    derandomize=True,
    max_examples=40,
    deadline=None,
    # Each example creates its own note, so the fixtures need no reset.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(sequence=st.lists(steps, min_size=6, max_size=14))
@example(sequence=[(write, False) for write in [*TRANSITIONS, *TRANSITIONS]])
async def test_writes_follow_the_state_machine(api, factory, sequence):
    note = await factory.create_note(NoteState.RECORDING)
    expected = ExpectedNote(note.id, note.appointment_id, note.version, note.line_count)

    for write, is_stale in sequence:
        is_accepted = expected.accepts_write(write, is_stale)
        version = expected.version - 1 if is_stale else expected.version

        response = await getattr(api, write)(expected, version=version)

        assert response.status_code == (200 if is_accepted else 409)
        if is_accepted:
            expected.apply_write(write)
        actual = await factory.reload(note)
        assert (actual.state, actual.version, actual.line_count) == (
            expected.state,
            expected.version,
            expected.line_count,
        )
