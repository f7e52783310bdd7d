"""Runs an operator command against the development database, keys and model.

server/.venv/bin/python -m dev.server.cli --help
"""

import os

from dev.server.settings import DevSettings
from stillnote.cli import app

dev_settings = DevSettings()
settings = dev_settings.load_server_settings()
model_settings = dev_settings.load_model_settings()
os.environ.update(
    DATABASE_URL=settings.database_url,
    MASTER_KEY=settings.master_key.get_secret_value(),
    KEY_DIRECTORY=str(settings.key_directory),
    DOCUMENT_DIRECTORY=str(settings.document_directory),
    PUBLIC_URL=settings.public_url,
    MODEL_BASE_URL=str(model_settings.base_url),
    MODEL_NAME=model_settings.name,
)
app()
