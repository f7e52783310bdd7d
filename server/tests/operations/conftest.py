import asyncio

import pytest
from typer.testing import CliRunner

from stillnote.cli import app as cli
from stillnote.operations.production import create_production_app
from stillnote.operations.settings import HttpSettings
from tests.deployments import build_environment


@pytest.fixture
def http_settings(tmp_path):
    build_directory = tmp_path / "web"
    (build_directory / "assets").mkdir(parents=True)
    (build_directory / "index.html").write_text('<meta nonce="__CSP_NONCE__">')
    (build_directory / "assets" / "index.js").write_text("render();")
    return HttpSettings(web_app_directory=build_directory, listen_port=0)


@pytest.fixture
def app(context, drafter, http_settings):
    return create_production_app(context, drafter, http_settings)


@pytest.fixture
def run_command(settings, http_settings):
    """Return a function that runs `stillnote`; keyword arguments override its environment."""
    environment = build_environment(settings) | {
        "WEB_APP_DIRECTORY": str(http_settings.web_app_directory),
        "MODEL_BASE_URL": "http://localhost/v1",
        "MODEL_NAME": "test-model",
    }

    def run(*arguments, **overrides):
        return asyncio.to_thread(
            CliRunner().invoke, cli, arguments, env=environment | overrides, catch_exceptions=False
        )

    return run
