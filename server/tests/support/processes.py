"""Runs the API and its commands in this process or in a child process."""

import asyncio
import os
import socket
import subprocess
import sys
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

from httpx2 import ASGITransport, AsyncClient, TransportError

from formcue.main import create_app

WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02


@dataclass(frozen=True)
class ApiProcess:
    process: subprocess.Popen
    client: AsyncClient
    log_path: Path


async def wait_until(is_satisfied):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not await is_satisfied():  # noqa: ASYNC110 (the condition is in another process)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def is_ready(client):
    with suppress(TransportError):
        return (await client.get("/api/v1/health/ready")).is_success


def create_environment(setting_values):
    return os.environ | {name.upper(): str(value) for name, value in setting_values.items()}


def run_module(arguments, setting_values):
    return subprocess.run(
        [sys.executable, "-m", *arguments],
        env=create_environment(setting_values),
        capture_output=True,
        text=True,
        timeout=WAIT_TIMEOUT_SECONDS,
    )


def start_module(arguments, setting_values, log_path):
    with log_path.open("w") as log_file:
        command = [sys.executable, "-m", *arguments]
        return subprocess.Popen(
            command, env=create_environment(setting_values), stdout=log_file, stderr=log_file
        )


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@asynccontextmanager
async def run_app(settings):
    """Yields the transport to an application in this process."""
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield ASGITransport(app)


@asynccontextmanager
async def run_api_process(setting_values, log_path):
    port = find_free_port()
    arguments = ["uvicorn", "--factory", "formcue.main:create_app", "--host=127.0.0.1", f"--port={port}"]
    process = start_module(arguments, setting_values | {"log_level": "INFO"}, log_path)
    try:
        async with AsyncClient(
            base_url=f"http://127.0.0.1:{port}",
            # Otherwise a request can race with the server's closing of an idle connection.
            headers={"Connection": "close"},
            timeout=WAIT_TIMEOUT_SECONDS,
            trust_env=False,
        ) as client:
            await wait_until(lambda: is_ready(client))
            yield ApiProcess(process, client, log_path)
    finally:
        process.kill()
        process.wait()
