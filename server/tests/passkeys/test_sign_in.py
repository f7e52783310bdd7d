import pytest
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey

from stillnote.auth.models import SessionKind
from tests.accounts.account_api import submit_password
from tests.factories import PASSWORD
from tests.passkeys.authenticator import SoftwareAuthenticator, register_passkey
from tests.responses import get_error

ANDROID_FINGERPRINT = ":".join(["FB"] * 32)
ANDROID_ORIGIN = "android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s"


@pytest.fixture
def settings(settings):
    return settings.model_copy(
        update={
            "public_url": "https://stillnote.test:8443",
            "apple_team_id": "ABCDE12345",
            "android_certificate_fingerprints": [ANDROID_FINGERPRINT],
        }
    )


@pytest.fixture(autouse=True)
async def passkey(web, authenticator):
    return (await register_passkey(web, authenticator)).json()


@pytest.fixture
def start_sign_in(anonymous, factory):
    async def start():
        return (await submit_password(anonymous, factory.user.email, PASSWORD, kind="phone")).json()

    return start


@pytest.fixture
def submit_assertion(anonymous):
    def submit(challenge, assertion):
        body = {"challengeId": challenge["challengeId"], "passkeyAssertion": assertion}
        return anonymous.post("/auth/mfa", json=body)

    return submit


@pytest.fixture
def sign_in(start_sign_in, submit_assertion):
    async def sign_in_with(authenticator):
        challenge = await start_sign_in()
        assertion = authenticator.create_assertion(challenge["passkeyOptions"])
        return await submit_assertion(challenge, assertion)

    return sign_in_with


@pytest.mark.parametrize(
    "origin", ["https://stillnote.test:8443", "https://stillnote.test", ANDROID_ORIGIN]
)
async def test_passkey_signs_in_from_the_web_ios_and_android(sign_in, authenticator, origin):
    authenticator.origin = origin

    assert (await sign_in(authenticator)).json()["token"]


@pytest.mark.parametrize(
    "origin", ["https://evil.stillnote.test", "http://stillnote.test", "android:apk-key-hash:AAAA"]
)
async def test_wrong_origin_is_refused(sign_in, authenticator, origin):
    authenticator.origin = origin

    assert get_error(await sign_in(authenticator)) == (401, "invalid_passkey")


async def test_replayed_assertion_is_refused(start_sign_in, submit_assertion, authenticator):
    challenge = await start_sign_in()
    assertion = authenticator.create_assertion(challenge["passkeyOptions"])
    await submit_assertion(challenge, assertion)

    same_challenge_response = await submit_assertion(challenge, assertion)
    new_challenge_response = await submit_assertion(await start_sign_in(), assertion)

    assert get_error(same_challenge_response) == (401, "challenge_expired")
    assert get_error(new_challenge_response) == (401, "invalid_passkey")


async def test_passkey_of_another_user_is_refused(sign_in, create_http_client, factory, settings):
    session = await factory.create_session(SessionKind.WEB, await factory.create_user())
    their_authenticator = SoftwareAuthenticator(settings.public_url)
    await register_passkey(create_http_client(session), their_authenticator)

    assert get_error(await sign_in(their_authenticator)) == (401, "invalid_passkey")


async def test_signature_of_another_key_is_refused(sign_in, authenticator):
    authenticator.private_key = Ed25519PrivateKey.generate()

    assert get_error(await sign_in(authenticator)) == (401, "invalid_passkey")


async def test_signature_counter_that_does_not_increase_is_refused(sign_in, authenticator):
    authenticator.sign_count = 7
    await sign_in(authenticator)

    assert get_error(await sign_in(authenticator)) == (401, "invalid_passkey")


@pytest.mark.parametrize(
    "response_fields", [{"userHandle": "A"}, {"signature": 1}, {"authenticatorData": ""}]
)
async def test_malformed_assertion_is_refused(
    start_sign_in, submit_assertion, authenticator, response_fields
):
    challenge = await start_sign_in()
    assertion = authenticator.create_assertion(challenge["passkeyOptions"])
    assertion["response"] |= response_fields

    assert get_error(await submit_assertion(challenge, assertion)) == (401, "invalid_passkey")


async def test_refused_passkeys_count_towards_the_lockout(start_sign_in, submit_assertion):
    challenge = await start_sign_in()

    responses = [await submit_assertion(challenge, {}) for _ in range(5)]

    assert get_error(responses[-1]) == (423, "account_locked")


async def test_sign_in_records_the_last_use(sign_in, web, authenticator):
    await sign_in(authenticator)

    assert (await web.get("/account/passkeys")).json()[0]["lastUsedAt"] is not None


async def test_removed_passkey_is_no_longer_offered(start_sign_in, web, passkey):
    await web.delete(f"/account/passkeys/{passkey['id']}")

    assert (await start_sign_in())["passkeyOptions"] is None


async def test_apple_association_names_the_app(anonymous):
    response = await anonymous.get("/.well-known/apple-app-site-association")

    assert response.headers["content-type"] == "application/json"
    assert response.json() == {"webcredentials": {"apps": ["ABCDE12345.au.com.stillnote.app"]}}


async def test_asset_links_name_the_app_and_its_certificate(anonymous):
    [statement] = (await anonymous.get("/.well-known/assetlinks.json")).json()

    assert "delegate_permission/common.get_login_creds" in statement["relation"]
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "au.com.stillnote.app",
        "sha256_cert_fingerprints": [ANDROID_FINGERPRINT],
    }
