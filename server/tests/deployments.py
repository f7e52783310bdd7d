import base64
import os

from stillnote.migration import upgrade_database
from stillnote.settings import Settings


def generate_master_key():
    return base64.b64encode(os.urandom(32)).decode()


def create_settings(database_url, directory, master_key):
    for name in ("keys", "documents"):
        (directory / name).mkdir(parents=True)
    return Settings(
        database_url=database_url,
        database_pool_size=3,
        master_key=master_key,
        key_directory=directory / "keys",
        document_directory=directory / "documents",
        public_url="https://stillnote.test",
    )


def create_migrated_settings(database_url, directory):
    upgrade_database(database_url)
    return create_settings(database_url, directory, generate_master_key())


def build_environment(settings):
    return {
        "DATABASE_URL": settings.database_url,
        "MIGRATION_DATABASE_URL": settings.database_url,
        "MASTER_KEY": settings.master_key.get_secret_value(),
        "KEY_DIRECTORY": str(settings.key_directory),
        "DOCUMENT_DIRECTORY": str(settings.document_directory),
        "PUBLIC_URL": settings.public_url,
    }
