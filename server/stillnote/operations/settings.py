from pathlib import Path

from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict


class HttpSettings(BaseSettings):
    """What only `stillnote serve` needs."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    listen_host: str = "127.0.0.1"
    listen_port: int = Field(default=8000, ge=0, le=65535)
    # Comma-separated addresses or networks of the proxies whose X-Forwarded-For is believed.
    forwarded_allow_ips: str = "127.0.0.1"
    web_app_directory: Path


class MigrationSettings(BaseSettings):
    """What `stillnote migrate` needs. It runs without the keys."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    migration_database_url: str = Field(repr=False)
    database_url: str = Field(repr=False)
