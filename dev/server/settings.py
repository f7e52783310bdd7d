"""Development defaults for everything that production requires the operator to set."""

import base64
import os
import secrets
from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict

from stillnote.drafting.settings import ModelSettings
from stillnote.files import write_file_atomically
from stillnote.schemas import ApiModel
from stillnote.settings import Settings

DEV_DIRECTORY = Path(__file__).parents[1]
ROOT_DIRECTORY = DEV_DIRECTORY.parent


class LoginUser(ApiModel):
    email: str
    display_name: str


class Logins(ApiModel):
    password: str
    code: str
    token: str
    users: tuple[LoginUser, LoginUser]


LOGINS = Logins.model_validate_json((DEV_DIRECTORY / "testLogins.json").read_bytes())
FULL_LOGIN, EMPTY_LOGIN = LOGINS.users


class PreviewServerSettings(Settings):
    """Also accepts a passkey that is used in the phone preview."""

    preview_url: str = "http://localhost:5173"

    def list_browser_origins(self) -> list[str]:
        return [self.public_url, self.preview_url.rstrip("/")]


class DevSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=ROOT_DIRECTORY / ".env", env_ignore_empty=True, extra="ignore"
    )

    database_url: str = "postgresql://localhost:5432/stillnote_dev"
    data_directory: Path = DEV_DIRECTORY / ".data"
    web_app_directory: Path = ROOT_DIRECTORY / "build" / "web"
    public_url: str = "http://localhost:5174"
    api_port: int = 8000
    model_port: int = 8001

    def load_server_settings(self) -> Settings:
        """Return the server's settings, generating the master key on first use."""
        master_key_path = self.data_directory / "master.key"
        if not master_key_path.exists():
            write_file_atomically(master_key_path, [base64.b64encode(secrets.token_bytes(32))])
        return PreviewServerSettings(
            database_url=self.database_url,
            database_pool_size=5,
            master_key=master_key_path.read_text(),
            key_directory=self.data_directory / "keys",
            document_directory=self.data_directory / "documents",
            public_url=self.public_url,
        )

    def load_model_settings(self) -> ModelSettings:
        """Use the fake model unless MODEL_BASE_URL names a real one."""
        if os.environ.get("MODEL_BASE_URL"):
            return ModelSettings()
        return ModelSettings(base_url=f"http://127.0.0.1:{self.model_port}/v1", name="fake")
