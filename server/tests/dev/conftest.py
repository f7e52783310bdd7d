from datetime import UTC, datetime

import httpx
import pytest

from dev.server.app import create_dev_app
from dev.server.fake_model import FakeModel
from dev.server.seed import seed_test_logins
from stillnote.drafting.service import Drafter
from stillnote.drafting.settings import ModelSettings


@pytest.fixture
def fake_model():
    return FakeModel()


@pytest.fixture
def drafter(fake_model):
    http_client = httpx.AsyncClient(transport=httpx.ASGITransport(fake_model.app))
    return Drafter(http_client, ModelSettings(base_url="http://localhost/v1", name="fake"))


@pytest.fixture
def app(context, drafter, fake_model, tmp_path):
    return create_dev_app(context, drafter, fake_model, tmp_path)


@pytest.fixture
async def seeded_logins(context):
    await seed_test_logins(context, datetime.now(UTC))
