import pytest


@pytest.fixture
def settings(settings):
    """Configure the phone apps, without which the association files are a 404."""
    return settings.model_copy(
        update={
            "apple_team_id": "ABCDE12345",
            "android_certificate_fingerprints": [":".join(["AB"] * 32)],
        }
    )
