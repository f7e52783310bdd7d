import pytest

from dev.server.database import prepare_database
from dev.server.settings import DevSettings
from stillnote.operations.errors import OperationError


def test_stopped_postgresql_is_named_with_its_fix(tmp_path):
    settings = DevSettings(database_url=f"postgresql:///stillnote_dev?host={tmp_path}")

    with pytest.raises(OperationError, match=r"^Cannot connect to PostgreSQL.*Start PostgreSQL"):
        prepare_database(settings, should_reset=False)


def test_malformed_database_url_is_named():
    with pytest.raises(OperationError, match=r"^DATABASE_URL must look like"):
        prepare_database(DevSettings(database_url="localhost"), should_reset=False)
