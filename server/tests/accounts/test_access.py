from uuid import uuid4

import pytest

from stillnote.auth.models import SessionKind
from tests.responses import get_error

ADMIN_ROUTES = [
    ("GET", "/team"),
    ("POST", "/team"),
    ("POST", "/team/{id}/reinvite"),
    ("POST", "/team/{id}/deactivate"),
    ("POST", "/team/{id}/unlock"),
    ("PUT", "/team/{id}/admin"),
    ("PUT", "/practice/crisis-lines"),
    ("GET", "/audit-log"),
    ("POST", "/audit-log/export"),
]
WEB_ROUTES = [
    *ADMIN_ROUTES,
    ("GET", "/counsellors"),
    ("GET", "/attention"),
    ("GET", "/appointments"),
    ("POST", "/appointments"),
    ("PUT", "/appointments/{id}"),
    ("POST", "/appointments/{id}/cancel"),
    ("PUT", "/account/password"),
    ("GET", "/account/sessions"),
    ("DELETE", "/account/sessions/{id}"),
    ("GET", "/account/passkeys"),
    ("POST", "/account/passkeys"),
    ("POST", "/account/passkeys/options"),
    ("DELETE", "/account/passkeys/{id}"),
]


@pytest.mark.parametrize(("method", "path"), WEB_ROUTES)
async def test_phone_token_is_refused(phone, method, path):
    response = await phone.request(method, path.format(id=uuid4()))

    assert get_error(response) == (403, "web_session_required")


@pytest.mark.parametrize(("method", "path"), ADMIN_ROUTES)
async def test_counsellor_who_is_not_an_admin_is_refused(create_http_client, factory, method, path):
    session = await factory.create_session(SessionKind.WEB, await factory.create_user())

    response = await create_http_client(session).request(method, path.format(id=uuid4()))

    assert get_error(response) == (403, "admin_required")
