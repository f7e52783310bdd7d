"""Builds a Drafter whose model server is a function."""

import json
import re

import httpx

from stillnote.drafting.service import Drafter
from stillnote.drafting.settings import ModelSettings

EMPTY_SECTIONS = {"presentingConcerns": [], "sessionContent": [], "interventions": [], "plan": []}


def create_drafter(handler, **settings):
    return Drafter(
        httpx.AsyncClient(transport=httpx.MockTransport(handler)),
        ModelSettings(base_url="http://localhost/v1", name="test-model", **settings),
    )


def create_sentence(text, *source_line_indexes):
    return {"text": text, "sourceLineIndexes": source_line_indexes}


def create_completion(request, sections, *, finish_reason="stop", prompt_tokens=None, **message):
    content = json.dumps({**EMPTY_SECTIONS, **sections})
    return httpx.Response(
        200,
        json={
            "choices": [
                {"message": {"content": content, **message}, "finish_reason": finish_reason}
            ],
            "usage": {"prompt_tokens": prompt_tokens or len(request.content) // 4},
        },
    )


def read_user_message(request):
    return json.loads(request.content)["messages"][1]["content"]


def read_sent_lines(request):
    """Return the transcript in a request as (index, text) pairs."""
    matches = re.findall(r"^(\d+)(?: typed)?: (.*)$", read_user_message(request), re.MULTILINE)
    return [(int(index), json.loads(text)) for index, text in matches]
