"""Runs the production app in a child process. `python -m tests.server_process FD` is the child."""

import json
import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from stillnote.context import ServerContext
from stillnote.drafting.client import create_http_client
from stillnote.drafting.service import Drafter
from stillnote.drafting.settings import ModelSettings
from stillnote.operations.logs import configure_logging
from stillnote.operations.production import create_production_app, create_server
from stillnote.operations.settings import HttpSettings
from stillnote.settings import Settings
from tests.fake_drafter import FakeDrafter


@dataclass(frozen=True)
class ServerProcess:
    url: str
    process: subprocess.Popen

    @property
    def application_name(self):
        """The name of the process's connections in pg_stat_activity."""
        return self.url


@contextmanager
def run_server(arguments, environment) -> Iterator[ServerProcess]:
    """Pass a listening socket to `python -m <arguments> FD`. Requests queue until it accepts."""
    with socket.create_server(("127.0.0.1", 0), backlog=512) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [sys.executable, "-m", *arguments, str(listener.fileno())],
            env={**os.environ, **environment, "PGAPPNAME": url},
            pass_fds=[listener.fileno()],
            stdout=subprocess.DEVNULL,
        )
    try:
        yield ServerProcess(url, process)
    finally:
        process.kill()
        process.wait()


def run_api_server(settings, model_url=None):
    """Without `model_url`, the server drafts with FakeDrafter."""
    environment = {
        "DATABASE_URL": settings.database_url,
        "DATABASE_POOL_SIZE": str(settings.database_pool_size),
        "MASTER_KEY": settings.master_key.get_secret_value(),
        "KEY_DIRECTORY": str(settings.key_directory),
        "DOCUMENT_DIRECTORY": str(settings.document_directory),
        "PUBLIC_URL": settings.public_url,
        "APPLE_TEAM_ID": settings.apple_team_id or "",
        "ANDROID_CERTIFICATE_FINGERPRINTS": json.dumps(settings.android_certificate_fingerprints),
        "MODEL_BASE_URL": f"{model_url}/v1" if model_url else "",
        "MODEL_NAME": "test-model",
    }
    return run_server([__name__], environment)


def serve_api(listener):
    configure_logging()
    has_model = bool(os.environ["MODEL_BASE_URL"])
    drafter = Drafter(create_http_client(), ModelSettings()) if has_model else FakeDrafter()
    with TemporaryDirectory() as web_app_directory:
        Path(web_app_directory, "index.html").touch()
        http_settings = HttpSettings(web_app_directory=web_app_directory)
        app = create_production_app(ServerContext.from_settings(Settings()), drafter, http_settings)
    create_server(app, http_settings).run([listener])


if __name__ == "__main__":
    serve_api(socket.socket(fileno=int(sys.argv[1])))
