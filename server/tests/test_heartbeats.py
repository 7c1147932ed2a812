"""Calls the application's WebSocket route in this process, where the heartbeat interval can be shortened."""

import asyncio
import json
from datetime import timedelta

import pytest

from formcue.modules.events import connection
from tests.support.events import create_authenticate_message
from tests.support.processes import WAIT_TIMEOUT_SECONDS


async def receive_message(sent_messages):
    """Returns the next event's type, or the close code."""
    message = await asyncio.wait_for(sent_messages.get(), WAIT_TIMEOUT_SECONDS)
    return json.loads(message["text"])["type"] if "text" in message else message["code"]


async def skip_heartbeats(sent_messages):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while (message := await receive_message(sent_messages)) == "heartbeat":
            pass
    return message


@pytest.fixture
async def sent_messages(clock, monkeypatch, asgi_transport, sam):
    """The ASGI messages that the server sends on Sam's authenticated socket."""
    monkeypatch.setattr(connection, "HEARTBEAT_INTERVAL_SECONDS", 0.05)
    received, sent = asyncio.Queue(), asyncio.Queue()
    received.put_nowait({"type": "websocket.connect"})
    received.put_nowait({"type": "websocket.receive", "text": create_authenticate_message(sam.token)})
    scope = {"type": "websocket", "path": "/api/v1/events", "query_string": b"", "headers": []}
    route_task = asyncio.create_task(asgi_transport.app(scope, received.get, sent.put))
    assert (await sent.get())["type"] == "websocket.accept"
    assert await receive_message(sent) == "ready"
    yield sent
    received.put_nowait({"type": "websocket.disconnect"})
    await route_task


async def test_an_idle_socket_receives_heartbeats(sent_messages):
    assert [await receive_message(sent_messages) for _ in range(2)] == ["heartbeat", "heartbeat"]


async def test_a_score_change_of_an_unrelated_user_follows_a_heartbeat(sent_messages, maya):
    await maya.upload_total(reps=10)

    assert await skip_heartbeats(sent_messages) == "leaderboard_changed"


async def test_a_socket_is_closed_when_its_token_expires(clock, sent_messages):
    clock.shift(timedelta(days=91))

    assert await skip_heartbeats(sent_messages) == 4401
