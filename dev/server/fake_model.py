"""A model server that speaks the OpenAI-compatible chat protocol and fails on demand."""

import asyncio
import contextlib
import json
import re
from enum import StrEnum
from typing import Any

from fastapi import FastAPI, HTTPException, Request
from pydantic import BaseModel

from dev.server.fake_draft import add_inventions, build_draft

DELAY_SECONDS = 5
LINE_PATTERN = re.compile(r"^(\d+)(?: typed)?: (.*)$", re.MULTILINE)
LAST_PART_PATTERN = re.compile(r"^Transcript, part (\d+) of \1:$", re.MULTILINE)


class Behaviour(StrEnum):
    DRAFT = "draft"
    INVENTION = "invention"
    DELAY = "delay"
    TIMEOUT = "timeout"
    ERROR = "error"
    RATE_LIMIT = "rateLimit"
    REFUSAL = "refusal"
    CUT_OFF = "cutOff"
    TRUNCATION = "truncation"
    INVALID_JSON = "invalidJson"
    FAILED_CHUNK = "failedChunk"


class ChatMessage(BaseModel):
    role: str
    content: str


class ChatRequest(BaseModel):
    model: str
    messages: list[ChatMessage]


class FakeModel:
    def __init__(self) -> None:
        self.behaviour = Behaviour.DRAFT
        self.app = FastAPI(openapi_url=None)
        self.app.post("/v1/chat/completions")(self.complete_chat)

    async def complete_chat(self, body: ChatRequest, request: Request) -> dict[str, Any]:
        behaviour = self.behaviour
        is_last_part = LAST_PART_PATTERN.search(body.messages[-1].content)
        if behaviour == Behaviour.ERROR or (behaviour == Behaviour.FAILED_CHUNK and is_last_part):
            raise HTTPException(500, "The fake model is set to fail.")
        if behaviour == Behaviour.RATE_LIMIT:
            raise HTTPException(429, "The fake model is set to rate-limit.")
        if behaviour == Behaviour.DELAY:
            await wait_for_disconnect(request, DELAY_SECONDS)
        if behaviour == Behaviour.TIMEOUT:
            await wait_for_disconnect(request, None)
        return build_completion(body, behaviour)


async def wait_for_disconnect(request: Request, timeout_seconds: float | None) -> None:
    # The body has been read, so the only message left is the disconnect.
    with contextlib.suppress(TimeoutError):
        await asyncio.wait_for(request.receive(), timeout_seconds)


def build_completion(body: ChatRequest, behaviour: Behaviour) -> dict[str, Any]:
    matches = LINE_PATTERN.findall(body.messages[-1].content)
    lines = {int(index): json.loads(text) for index, text in matches}
    draft = build_draft(lines)
    if behaviour == Behaviour.INVENTION:
        add_inventions(draft, min(lines))

    content = json.dumps(draft)
    message = {"role": "assistant", "content": content, "refusal": None}
    if behaviour == Behaviour.REFUSAL:
        message.update(content=None, refusal="I can't help with that.")
    if behaviour in (Behaviour.CUT_OFF, Behaviour.INVALID_JSON):
        message["content"] = content[: len(content) // 2]

    prompt_tokens = sum(len(sent.content) for sent in body.messages) // 3
    if behaviour == Behaviour.TRUNCATION:
        prompt_tokens //= 10
    finish_reason = "length" if behaviour == Behaviour.CUT_OFF else "stop"
    return {
        "object": "chat.completion",
        "model": body.model,
        "choices": [{"index": 0, "message": message, "finish_reason": finish_reason}],
        "usage": {"prompt_tokens": prompt_tokens, "completion_tokens": len(content) // 3},
    }
