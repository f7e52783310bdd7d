"""The WebAuthn relying party: the host of PUBLIC_URL, and the phone apps associated with it."""

from typing import Any
from urllib.parse import urlsplit

from webauthn.helpers import bytes_to_base64url

from stillnote.settings import Settings

# The iOS bundle identifier and the Android package name.
PHONE_APP_ID = "au.com.stillnote.app"


def get_relying_party_id(settings: Settings) -> str:
    return str(urlsplit(settings.public_url).hostname)


def list_allowed_origins(settings: Settings) -> list[str]:
    ios_origin = f"https://{get_relying_party_id(settings)}"
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(bytes.fromhex(fingerprint.replace(':', '')))}"
        for fingerprint in settings.android_certificate_fingerprints
    ]
    return [*settings.list_browser_origins(), ios_origin, *android_origins]


def build_apple_association(settings: Settings) -> dict[str, Any]:
    app_ids = [f"{settings.apple_team_id}.{PHONE_APP_ID}"] if settings.apple_team_id else []
    return {"webcredentials": {"apps": app_ids}}


def build_android_asset_links(settings: Settings) -> list[dict[str, Any]]:
    if not settings.android_certificate_fingerprints:
        return []
    return [
        {
            "relation": [
                "delegate_permission/common.handle_all_urls",
                "delegate_permission/common.get_login_creds",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": PHONE_APP_ID,
                "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
            },
        }
    ]
