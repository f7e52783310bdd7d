import asyncio

import uvloop

from stillnote.operations.environment import run_operation
from tests.deployments import build_environment


async def get_event_loop(_context):
    return asyncio.get_running_loop()


async def test_operation_runs_on_uvloop(settings, monkeypatch):
    for name, value in build_environment(settings).items():
        monkeypatch.setenv(name, value)

    loop = await asyncio.to_thread(run_operation, get_event_loop)

    assert isinstance(loop, uvloop.Loop)
