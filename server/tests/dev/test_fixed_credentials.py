import httpx
import pytest

from dev.server.settings import FULL_LOGIN, LOGINS
from stillnote.operations.production import create_production_app
from stillnote.operations.settings import HttpSettings

pytestmark = pytest.mark.usefixtures("seeded_logins")

FIXED_TOKEN_HEADERS = {"Authorization": f"Bearer {LOGINS.token}"}


@pytest.fixture
async def production(context, drafter, tmp_path):
    """A client of the production app, on the dev app's own database and keys."""
    (tmp_path / "index.html").touch()
    app = create_production_app(context, drafter, HttpSettings(web_app_directory=tmp_path))
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="https://stillnote.test") as client:
        yield client


async def sign_in_with_fixed_code(client):
    login = {"email": FULL_LOGIN.email, "password": LOGINS.password, "kind": "phone"}
    challenge = await client.post("/auth/login", json=login | {"deviceId": "1", "deviceName": "1"})
    body = {"challengeId": challenge.json()["challengeId"], "code": LOGINS.code}
    return await client.post("/auth/mfa", json=body)


async def test_dev_app_accepts_the_fixed_code_repeatedly(anonymous):
    responses = [await sign_in_with_fixed_code(anonymous) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]


async def test_production_app_refuses_the_fixed_code(production):
    assert (await sign_in_with_fixed_code(production)).json()["code"] == "invalid_code"


async def test_dev_app_accepts_the_fixed_token(anonymous):
    response = await anonymous.get("/auth/session", headers=FIXED_TOKEN_HEADERS)

    assert response.json()["user"]["email"] == FULL_LOGIN.email


async def test_production_app_refuses_the_fixed_token_after_dev_used_it(anonymous, production):
    await anonymous.get("/auth/session", headers=FIXED_TOKEN_HEADERS)

    assert (await production.get("/auth/session", headers=FIXED_TOKEN_HEADERS)).status_code == 401


async def test_production_app_has_no_dev_routes(production):
    assert (await production.post("/dev/practices", json={})).status_code == 404
