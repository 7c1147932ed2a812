import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

from tests.support.processes import WAIT_TIMEOUT_SECONDS


@asynccontextmanager
async def open_socket(api_process, first_message):
    url = api_process.client.base_url.copy_with(scheme="ws", path="/api/v1/events")
    async with connect(str(url), proxy=None, open_timeout=WAIT_TIMEOUT_SECONDS) as websocket:
        await websocket.send(first_message)
        yield websocket


def create_authenticate_message(token):
    return json.dumps({"type": "authenticate", "token": token})


@asynccontextmanager
async def subscribe_account(api_process, account):
    async with open_socket(api_process, create_authenticate_message(account.token)) as websocket:
        assert await receive_event(websocket) == {"type": "ready"}
        yield websocket


async def receive_event(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), WAIT_TIMEOUT_SECONDS))


async def wait_for_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), WAIT_TIMEOUT_SECONDS)
    return websocket.close_code
