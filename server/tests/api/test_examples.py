"""The other tests in this directory cover an operation through its example."""

import pytest

from tests.api.arrangement import Arrangement
from tests.api.examples import EXAMPLES, OPENAPI_DOCUMENT, OPERATIONS
from tests.api.templates import build_request, get_template


def list_input_names(operation):
    names = [parameter["name"] for parameter in operation.get("parameters", [])]
    if body := operation.get("requestBody", {}).get("content", {}).get("application/json"):
        schema_name = body["schema"]["$ref"].split("/")[-1]
        names += OPENAPI_DOCUMENT["components"]["schemas"][schema_name]["properties"]
    return names


def test_every_operation_has_an_example():
    assert EXAMPLES.keys() == OPERATIONS.keys()


@pytest.mark.parametrize("operation_id", EXAMPLES)
def test_example_sets_every_input(operation_id):
    parts = get_template(operation_id).values()

    names = [name for part in parts if isinstance(part, dict) for name in part]

    assert sorted(names) == sorted(list_input_names(OPERATIONS[operation_id]))


@pytest.mark.parametrize("operation_id", EXAMPLES)
async def test_example_succeeds_and_is_not_cacheable(factory, create_http_client, operation_id):
    arrangement = await Arrangement.create(factory, operation_id)
    http_client = create_http_client(arrangement.session)
    parts = await arrangement.fill_template(operation_id)

    response = await http_client.send(build_request(http_client, operation_id, parts))

    assert response.is_success, response.text
    assert response.headers["cache-control"] == "no-store"
