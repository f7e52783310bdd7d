import asyncio
from collections.abc import Sequence

import httpx
import structlog

from stillnote.drafting.client import ModelError, request_draft
from stillnote.drafting.generation import build_generation
from stillnote.drafting.prompt import build_user_message
from stillnote.drafting.schemas import Generation, ModelDraft, SourceLine, SourceQuote
from stillnote.drafting.settings import ModelSettings
from stillnote.drafting.splitting import NumberedLine, split_transcript
from stillnote.errors import ApiError

MIN_WORD_COUNT = 10

logger = structlog.get_logger()


class Drafter:
    """Drafts a summary with the operator's model. It has no access to the database."""

    def __init__(self, http_client: httpx.AsyncClient, settings: ModelSettings) -> None:
        self.http_client = http_client
        self.settings = settings

    async def generate_draft(
        self, *, lines: Sequence[SourceLine], quotes: Sequence[SourceQuote], pronouns: str
    ) -> Generation:
        numbered_lines = number_lines(lines)
        if sum(len(line.text.split()) for line in numbered_lines) < MIN_WORD_COUNT:
            raise ApiError(
                422, "transcript_too_short", f"Drafting needs at least {MIN_WORD_COUNT} words."
            )

        chunks = split_transcript(numbered_lines, self.settings.chunk_characters)
        user_messages = [
            build_user_message(chunk, quotes, pronouns, part_number, len(chunks))
            for part_number, chunk in enumerate(chunks, start=1)
        ]
        try:
            async with asyncio.timeout(self.settings.timeout_seconds):
                drafts = await self.request_drafts(user_messages)
            return build_generation(chunks, drafts)
        except TimeoutError:
            logger.warning("draft_timeout", chunk_count=len(chunks))
            raise ApiError(
                504,
                "draft_timeout",
                f"The model did not answer within {self.settings.timeout_seconds:g} seconds.",
            ) from None
        except ModelError as error:
            logger.warning("draft_failed", reason=str(error), chunk_count=len(chunks))
            raise ApiError(502, "draft_failed", f"Drafting failed: {error}.") from None

    async def request_drafts(self, user_messages: Sequence[str]) -> list[ModelDraft]:
        """Send the chunks concurrently; the first failure cancels the rest."""
        tasks = [
            asyncio.create_task(request_draft(self.http_client, self.settings, user_message))
            for user_message in user_messages
        ]
        try:
            return await asyncio.gather(*tasks)
        finally:
            for task in tasks:
                task.cancel()


def number_lines(lines: Sequence[SourceLine]) -> list[NumberedLine]:
    """Leave out interruption markers, which nobody said, without shifting the other indexes."""
    return [
        NumberedLine(index, line.text, is_typed=line.input_type == "typed")
        for index, line in enumerate(lines)
        if line.input_type != "interruption"
    ]
