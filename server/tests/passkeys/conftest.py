import pytest

from tests.passkeys.authenticator import SoftwareAuthenticator


@pytest.fixture
def authenticator(settings):
    return SoftwareAuthenticator(settings.public_url)
