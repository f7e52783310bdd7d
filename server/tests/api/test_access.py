from uuid import uuid4

import pytest

from stillnote.auth.models import SessionKind
from tests.api.arrangement import Arrangement
from tests.api.examples import EXAMPLES, OPERATIONS, Access
from tests.api.templates import build_request, find_placeholders, get_template, replace_node
from tests.responses import get_error


def list_operation_ids(*accesses):
    return [name for name, example in EXAMPLES.items() if example.access in accesses]


async def collect_errors(http_client, operation_ids):
    """Call each operation with no input. A guard answers before the input is validated."""
    errors = {}
    for operation_id in operation_ids:
        path = dict.fromkeys(get_template(operation_id).get("path", {}), uuid4())
        request = build_request(http_client, operation_id, {"path": path})
        errors[operation_id] = get_error(await http_client.send(request))
    return errors


def find_row_ids(operation_id):
    placeholders = find_placeholders(get_template(operation_id))
    return {location: name for location, name in placeholders.items() if name.endswith("_id")}


def test_only_public_operations_declare_no_security():
    unsecured = {name for name, operation in OPERATIONS.items() if "security" not in operation}

    assert unsecured == set(list_operation_ids(Access.PUBLIC))


async def test_every_other_operation_needs_a_session(anonymous):
    operation_ids = OPERATIONS.keys() - list_operation_ids(Access.PUBLIC)

    errors = await collect_errors(anonymous, operation_ids)

    assert errors == dict.fromkeys(operation_ids, (401, "session_expired"))


async def test_web_session_is_refused_on_phone_operations(web):
    operation_ids = list_operation_ids(Access.PHONE)

    errors = await collect_errors(web, operation_ids)

    assert errors == dict.fromkeys(operation_ids, (403, "phone_session_required"))


async def test_phone_token_is_refused_on_web_operations(phone):
    operation_ids = list_operation_ids(Access.WEB, Access.ADMIN)

    errors = await collect_errors(phone, operation_ids)

    assert errors == dict.fromkeys(operation_ids, (403, "web_session_required"))


async def test_counsellor_is_refused_on_admin_operations(factory, create_http_client):
    session = await factory.create_session(SessionKind.WEB, await factory.create_user())
    operation_ids = list_operation_ids(Access.ADMIN)

    errors = await collect_errors(create_http_client(session), operation_ids)

    assert errors == dict.fromkeys(operation_ids, (403, "admin_required"))


def list_foreign_id_cases():
    """Each id of a request alone, and all of them together."""
    for operation_id in EXAMPLES:
        row_ids = find_row_ids(operation_id)
        for location, name in row_ids.items():
            yield pytest.param(operation_id, {location: name}, id=f"{operation_id}-{name}")
        if len(row_ids) > 1:
            yield pytest.param(operation_id, row_ids, id=f"{operation_id}-all")


@pytest.mark.parametrize(("operation_id", "row_ids"), list(list_foreign_id_cases()))
async def test_another_practices_id_is_not_found(
    factory, other_factory, create_http_client, operation_id, row_ids
):
    arrangement = await Arrangement.create(factory, operation_id)
    other_arrangement = await Arrangement.create(other_factory, operation_id)
    http_client = create_http_client(arrangement.session)
    parts = await arrangement.fill_template(operation_id)
    for location, name in row_ids.items():
        parts = replace_node(parts, location, await other_arrangement.get_value(name))

    response = await http_client.send(build_request(http_client, operation_id, parts))

    assert response.status_code == 404
