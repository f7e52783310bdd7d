from stillnote.drafting.schemas import Generation

DRAFTED_SECTIONS = {
    "presentingConcerns": "Poor sleep since the funeral.",
    "sessionContent": "Spoke about waking at three.",
    "interventions": "Practised paced breathing.",
    "plan": "Keep a sleep diary.",
}

GENERATION = Generation.model_validate(
    {
        "sentences": {
            name: [{"text": text, "sourceLineIndexes": [0], "flags": []}]
            for name, text in DRAFTED_SECTIONS.items()
        },
        "sections": DRAFTED_SECTIONS,
        "removedSentenceCount": 0,
    }
)


class FakeDrafter:
    """Returns GENERATION. `on_draft` is awaited first, to fail or to act while a draft runs."""

    def __init__(self):
        self.calls = []
        self.on_draft = None

    async def generate_draft(self, **arguments):
        self.calls.append(arguments)
        if self.on_draft:
            await self.on_draft()
        return GENERATION
