"""HTTP client for the OpenAI-compatible chat completions protocol."""

import ssl

import httpx
from pydantic import BaseModel, Field, ValidationError

from stillnote.drafting.prompt import INSTRUCTION
from stillnote.drafting.schemas import SECTION_NAMES, ModelDraft
from stillnote.drafting.settings import ModelSettings

MAX_COMPLETION_TOKENS = 2_000

# Written without $ref or length keywords, which not every server's grammar compiler accepts.
SENTENCE_SCHEMA = {
    "type": "object",
    "properties": {
        "sourceLineIndexes": {"type": "array", "items": {"type": "integer"}},
        "text": {"type": "string"},
    },
    "required": ["sourceLineIndexes", "text"],
    "additionalProperties": False,
}
DRAFT_SCHEMA = {
    "type": "object",
    "properties": {name: {"type": "array", "items": SENTENCE_SCHEMA} for name in SECTION_NAMES},
    "required": SECTION_NAMES,
    "additionalProperties": False,
}


class ModelError(Exception):
    """The model gave no usable draft. The message never holds text from a request or response."""


class Message(BaseModel):
    content: str | None = None
    refusal: str | None = None


class Choice(BaseModel):
    message: Message
    finish_reason: str | None = None


class Usage(BaseModel):
    prompt_tokens: int


class Completion(BaseModel):
    choices: list[Choice] = Field(min_length=1)
    usage: Usage


def create_http_client() -> httpx.AsyncClient:
    """Ignore proxy variables, so that a transcript goes to MODEL_BASE_URL and nowhere else."""
    return httpx.AsyncClient(trust_env=False, verify=ssl.create_default_context())


async def request_draft(
    http_client: httpx.AsyncClient, settings: ModelSettings, user_message: str
) -> ModelDraft:
    """Draft one chunk. The caller enforces the deadline."""
    completion = await request_completion(http_client, settings, user_message)
    choice = completion.choices[0]
    if choice.message.refusal:
        raise ModelError("the model refused the request")
    if choice.finish_reason != "stop":
        raise ModelError("finish_reason is not 'stop': the reply was cut off or filtered")

    # Every word costs at least one token, so a lower count proves that part of the prompt was
    # dropped. Ollama does that, and still answers 200, when the prompt exceeds its context.
    word_count = len(INSTRUCTION.split()) + len(user_message.split())
    if completion.usage.prompt_tokens < word_count:
        raise ModelError(
            f"usage.prompt_tokens is {completion.usage.prompt_tokens} for {word_count} words: "
            "the model server truncated the prompt"
        )

    try:
        return ModelDraft.model_validate_json(choice.message.content or "")
    except ValidationError:
        # A ValidationError repeats its input, so it is not chained.
        raise ModelError("the reply is not JSON that matches the requested schema") from None


async def request_completion(
    http_client: httpx.AsyncClient, settings: ModelSettings, user_message: str
) -> Completion:
    api_key = settings.api_key
    try:
        response = await http_client.post(
            f"{str(settings.base_url).rstrip('/')}/chat/completions",
            headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {},
            json={
                "model": settings.name,
                "messages": [
                    {"role": "system", "content": INSTRUCTION},
                    {"role": "user", "content": user_message},
                ],
                "response_format": {
                    "type": "json_schema",
                    "json_schema": {"name": "draft", "strict": True, "schema": DRAFT_SCHEMA},
                },
                "max_tokens": MAX_COMPLETION_TOKENS,
                "temperature": 0.2,
            },
            timeout=None,
        )
    except httpx.HTTPError as error:
        raise ModelError(f"the request to MODEL_BASE_URL failed: {type(error).__name__}") from None

    # An error body can repeat the transcript or generated text, so only the status is reported.
    if response.status_code != httpx.codes.OK:
        raise ModelError(f"the model server answered HTTP {response.status_code}")
    try:
        return Completion.model_validate_json(response.content)
    except ValidationError:
        raise ModelError("the response is not a chat completion with choices and usage") from None
