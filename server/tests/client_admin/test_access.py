"""Who may call the routes that manage clients, documents, intake forms, imports and exports."""

import pytest

from tests.intake.forms import create_received_form

UPLOAD = {"content": b"Name\nRuth Adler", "headers": {"Document-Title": "Referral"}}

ROUTES_WITH_ID = [
    ("PATCH", "/clients/{client_id}", {"json": {"status": "closed"}}),
    ("POST", "/clients/{client_id}/consents", {"json": {"kind": "recording"}}),
    ("POST", "/clients/{client_id}/consents/recording/revoke", {}),
    ("GET", "/clients/{client_id}/summaries", {}),
    ("POST", "/clients/{client_id}/documents", UPLOAD),
    ("POST", "/clients/{client_id}/exports", {"json": {"format": "pdf"}}),
    ("GET", "/intake-forms/{form_id}", {}),
    ("POST", "/intake-forms/{form_id}/accept", {}),
    ("POST", "/intake-forms/{form_id}/dismiss", {}),
    ("POST", "/intake-forms/{form_id}/cancel", {}),
]
ROUTES = [
    *ROUTES_WITH_ID,
    ("POST", "/clients", {"json": {"fullName": "Ruth Adler"}}),
    ("POST", "/client-imports?options=%7B%7D", UPLOAD),
    ("POST", "/client-imports/preview?options=%7B%7D", UPLOAD),
    ("GET", "/intake-forms", {}),
    ("POST", "/intake-forms", {"json": {}}),
]


async def fill_path(path, factory):
    form = await create_received_form(factory)
    return path.format(client_id=form.client_id, form_id=form.id)


@pytest.mark.parametrize(("method", "path", "arguments"), ROUTES)
async def test_phone_session_is_refused(phone, factory, method, path, arguments):
    response = await phone.request(method, await fill_path(path, factory), **arguments)

    assert (response.status_code, response.json()["code"]) == (403, "web_session_required")


@pytest.mark.parametrize(("method", "path", "arguments"), ROUTES_WITH_ID)
async def test_id_of_another_practice_is_not_found(web, other_factory, method, path, arguments):
    response = await web.request(method, await fill_path(path, other_factory), **arguments)

    assert response.status_code == 404
