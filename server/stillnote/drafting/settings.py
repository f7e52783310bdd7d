from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MAX_CHUNK_CHARACTERS = 60_000


class ModelSettings(BaseSettings):
    """Connection to the operator's language model, read from MODEL_* variables."""

    model_config = SettingsConfigDict(env_prefix="MODEL_", env_ignore_empty=True)

    base_url: HttpUrl
    name: str
    api_key: SecretStr | None = None
    chunk_characters: int = Field(default=MAX_CHUNK_CHARACTERS, ge=2_000, le=MAX_CHUNK_CHARACTERS)
    timeout_seconds: float = Field(default=60, gt=0, le=60)
