import base64
import binascii
from pathlib import Path
from typing import Annotated
from urllib.parse import urlsplit

from pydantic import AfterValidator, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MASTER_KEY_BYTES = 32


def validate_master_key(value: SecretStr) -> SecretStr:
    try:
        key = base64.b64decode(value.get_secret_value(), validate=True)
    except binascii.Error:
        key = b""
    if len(key) != MASTER_KEY_BYTES:
        raise ValueError(f"must be {MASTER_KEY_BYTES} bytes in base64 (openssl rand -base64 32)")
    return value


MasterKey = Annotated[SecretStr, AfterValidator(validate_master_key)]
CertificateFingerprint = Annotated[str, Field(pattern=r"^([0-9A-F]{2}:){31}[0-9A-F]{2}$")]


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    database_pool_size: int = Field(default=10, ge=1)
    master_key: MasterKey
    previous_master_key: MasterKey | None = None
    key_directory: Path
    document_directory: Path
    public_url: str
    region: str = "au"
    # The phone apps that may use passkeys. Fingerprints are a JSON list of SHA-256 values.
    apple_team_id: Annotated[str, Field(pattern=r"^[A-Z0-9]{10}$")] | None = None
    android_certificate_fingerprints: list[CertificateFingerprint] = []

    def list_browser_origins(self) -> list[str]:
        return [self.public_url]

    @field_validator("public_url")
    @classmethod
    def validate_public_url(cls, value: str) -> str:
        url = urlsplit(value)
        if url.scheme not in ("http", "https") or not url.hostname or url.path.strip("/"):
            raise ValueError("must be an origin with no path, such as https://notes.example.org")
        return f"{url.scheme}://{url.netloc.lower()}"
