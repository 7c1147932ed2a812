import asyncio

from fastapi import WebSocket

from formcue.config.database import create_db_session
from formcue.modules.auth.dependencies import require_active_user
from formcue.modules.auth.models import TokenAudience
from formcue.modules.auth.tokens import HashedTokenStrategy
from formcue.modules.events.broker import EventQueue
from formcue.modules.events.schemas import (
    Event,
    HeartbeatEvent,
    LeaderboardChangedEvent,
    ReadyEvent,
    Reauthenticate,
)
from formcue.modules.users.models import User
from formcue.shared.dependencies import get_resources

HEARTBEAT_INTERVAL_SECONDS = 25
SEND_TIMEOUT_SECONDS = 10


class EventConnection:
    """Sends a user's events over an accepted WebSocket for as long as its token is valid."""

    def __init__(self, websocket: WebSocket, token: str) -> None:
        self._websocket = websocket
        self._token = token
        self._resources = get_resources(websocket)

    async def stream_events(self) -> None:
        """Returns when the client disconnects. Raises ApiError when the token stops being valid."""
        user = await self._authenticate_user()
        async with self._resources.event_broker.subscribe_user(user.id) as queue:
            await self._send_event(ReadyEvent())
            coroutines = (
                self._forward_events(queue),
                self._queue_heartbeats(queue),
                self._wait_for_disconnect(),
            )
            tasks = [asyncio.create_task(coroutine) for coroutine in coroutines]
            try:
                finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
                finished_tasks.pop().result()
            finally:
                for task in tasks:
                    task.cancel()
                await asyncio.gather(*tasks, return_exceptions=True)

    async def _authenticate_user(self) -> User:
        async with create_db_session(self._resources.engine) as db_session:
            strategy = HashedTokenStrategy(db_session, self._resources.settings, TokenAudience.APP)
            return await require_active_user(await strategy.read_token(self._token))

    async def _send_event(self, event: Event) -> None:
        # The timeout bounds the queue of a client that has stopped reading.
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await self._websocket.send_text(event.model_dump_json())

    async def _forward_events(self, queue: EventQueue) -> None:
        while True:
            item = await queue.get()
            if isinstance(item, ConnectionError):
                raise item
            if isinstance(item, Reauthenticate):
                await self._authenticate_user()
            else:
                await self._send_event(item)

    async def _queue_heartbeats(self, queue: EventQueue) -> None:
        """Also reports score changes of users who are not friends, at most once per heartbeat."""
        broker = self._resources.event_broker
        while True:
            previous_version = broker.leaderboard_version
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            queue.put_nowait(Reauthenticate())
            queue.put_nowait(HeartbeatEvent())
            if broker.leaderboard_version != previous_version:
                queue.put_nowait(LeaderboardChangedEvent())

    async def _wait_for_disconnect(self) -> None:
        while (await self._websocket.receive())["type"] != "websocket.disconnect":
            pass
