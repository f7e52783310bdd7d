from uuid import uuid4

import pytest

from stillnote.middleware import MAX_JSON_BODY_BYTES
from tests.api.arrangement import Arrangement
from tests.api.examples import EXAMPLES
from tests.api.templates import build_request, get_template, replace_node, walk_tree
from tests.responses import get_error

MALFORMED_VALUES = [
    "",
    "a\x00b",
    "\ud800",
    "é" * 10_000,
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "0001-01-01",
    "9999-12-31",
    -1,
    2**31,
    10**30,
    float("nan"),
    None,
    True,
    [[]],
    {"\ud800": "\x00"},
]
MALFORMED_BODIES = [b"", b"{", b"\xff\xfe\x00", b"[" * 100_000, b"9" * 10_000, b'"a,\x00\n' * 100]


def list_inputs(parts):
    """Yield each location in a request that holds a value, with each malformed value for it."""
    for location, _ in walk_tree(parts):
        if location[0] == "json" or len(location) > 1:
            for value in MALFORMED_VALUES:
                yield location, value
    if "json" in parts or "content" in parts:
        for body in MALFORMED_BODIES:
            yield ("content",), body


def replace_input(parts, location, value):
    if location == ("content",):
        parts = {name: part for name, part in parts.items() if name != "json"}
    return replace_node(parts, location, value)


@pytest.mark.parametrize("operation_id", [name for name in EXAMPLES if get_template(name)])
async def test_malformed_input_is_never_a_server_error(factory, create_http_client, operation_id):
    async def arrange_request():
        arrangement = await Arrangement.create(factory, operation_id)
        http_client = create_http_client(arrangement.session, raise_app_exceptions=False)
        return http_client, await arrangement.fill_template(operation_id)

    http_client, parts = await arrange_request()
    failures = []
    for location, value in list(list_inputs(parts)):
        request = build_request(http_client, operation_id, replace_input(parts, location, value))
        response = await http_client.send(request)
        if response.is_server_error or (response.is_error and "code" not in response.json()):
            failures.append((location, ascii(value)[:40], response.status_code))
        # A request that was applied, or that counted towards a lockout, would mask the next.
        if response.is_success or response.status_code == 401:
            http_client, parts = await arrange_request()

    assert failures == []


async def test_validation_error_does_not_repeat_the_input(phone):
    body = {"requestId": str(uuid4()), "version": 1, "sections": {"plan": "Call Marguerite\x00"}}

    response = await phone.put(f"/notes/{uuid4()}/sections", json=body)

    assert {"path": "body.sections.plan", "message": "must not contain a NUL character"} in (
        response.json()["details"]["fields"]
    )
    assert "Marguerite" not in response.text


async def test_json_body_above_the_limit_is_refused(phone):
    response = await phone.post("/notes", json={"padding": "a" * MAX_JSON_BODY_BYTES})

    assert get_error(response) == (413, "body_too_large")


async def test_limit_applies_to_a_body_with_no_content_length(phone):
    async def generate_chunks():
        for _ in range(5):
            yield b" " * (MAX_JSON_BODY_BYTES // 4)

    headers = {"Content-Type": "application/json"}

    response = await phone.post("/notes", content=generate_chunks(), headers=headers)

    assert get_error(response) == (413, "body_too_large")


async def test_unknown_route_has_an_error_code(anonymous):
    assert get_error(await anonymous.get("/unknown")) == (404, "not_found")
