from stillnote.operations.model_check import run_model_checks
from tests.drafting.model_stub import (
    create_completion,
    create_drafter,
    create_sentence,
    read_user_message,
)

SECTIONS = {"presentingConcerns": [create_sentence("She has not slept well.", 2)]}


async def collect_results(handler, **settings):
    return [result async for result in run_model_checks(create_drafter(handler, **settings))]


def answer_with_4096_token_context(request):
    return create_completion(request, SECTIONS, prompt_tokens=min(4096, len(request.content) // 4))


async def test_capable_model_passes_every_check():
    results = await collect_results(lambda request: create_completion(request, SECTIONS))

    assert [(result.name, result.has_passed) for result in results] == [
        ("protocol", True),
        ("context size", True),
        ("speed", True),
    ]


async def test_model_that_ignores_the_schema_fails_the_protocol_check():
    [result] = await collect_results(lambda request: create_completion(request, {}, content="Hi!"))

    assert (result.name, result.has_passed) == ("protocol", False)


async def test_small_context_fails_the_context_check():
    *_, result = await collect_results(answer_with_4096_token_context)

    assert (result.name, result.has_passed) == ("context size", False)
    assert "MODEL_CHUNK_CHARACTERS" in result.detail


async def test_small_context_passes_with_smaller_chunks():
    results = await collect_results(answer_with_4096_token_context, chunk_characters=6_000)

    assert [result.has_passed for result in results] == [True, True, True]


async def test_model_that_misses_the_deadline_on_two_chunks_fails_the_speed_check():
    def time_out_on_second_chunk(request):
        if "part 2 of 2" in read_user_message(request):
            raise TimeoutError
        return create_completion(request, SECTIONS)

    *_, result = await collect_results(time_out_on_second_chunk)

    assert (result.name, result.has_passed) == ("speed", False)
    assert "faster hardware" in result.detail
