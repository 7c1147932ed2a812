"""Delivers events to the WebSockets of every API worker, through one Redis channel."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import structlog
from pydantic import ValidationError
from redis import RedisError
from redis.asyncio import Redis

from formcue.modules.events.schemas import BrokerMessage, Event, LeaderboardChangedEvent, Reauthenticate

logger = structlog.get_logger()

RECONNECT_DELAY_SECONDS = 0.5
SUBSCRIBE_TIMEOUT_SECONDS = 2
POLL_TIMEOUT_SECONDS = 30

# An error in a queue means that the Redis connection was lost, and events may have been missed.
EventQueue = asyncio.Queue[Event | Reauthenticate | ConnectionError]


class EventBroker:
    def __init__(self, redis: Redis, channel: str) -> None:
        self._redis = redis
        self._channel = channel
        self._queues_by_user_id: dict[UUID, set[EventQueue]] = {}
        self._is_subscribed = asyncio.Event()
        # Increases when any user's scores change.
        self.leaderboard_version = 0

    async def publish_messages(self, messages: list[BrokerMessage]) -> None:
        """Only logs a failure: the write is committed, and clients refetch when they reconnect."""
        try:
            for message in messages:
                await self._redis.publish(self._channel, message.model_dump_json())
        except RedisError:
            logger.warning("event_publish_failed")

    @asynccontextmanager
    async def subscribe_user(self, user_id: UUID) -> AsyncIterator[EventQueue]:
        """Yields a queue of the user's events. Raises TimeoutError while Redis is unavailable."""
        await asyncio.wait_for(self._is_subscribed.wait(), SUBSCRIBE_TIMEOUT_SECONDS)
        queue = EventQueue()
        user_queues = self._queues_by_user_id.setdefault(user_id, set())
        user_queues.add(queue)
        try:
            yield queue
        finally:
            user_queues.remove(queue)
            if not user_queues:
                del self._queues_by_user_id[user_id]

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_forever())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _listen_forever(self) -> None:
        while True:
            with suppress(RedisError, OSError):
                await self._receive_messages()
            self._report_disconnection()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_messages(self) -> None:
        async with self._redis.pubsub() as pubsub:
            await pubsub.subscribe(self._channel)
            while True:
                match await pubsub.get_message(timeout=POLL_TIMEOUT_SECONDS):
                    case {"type": "subscribe"}:
                        # The client library reconnects and subscribes again without raising an error.
                        self._report_disconnection()
                        self._is_subscribed.set()
                    case {"type": "message", "data": data}:
                        self._dispatch_message(data)

    def _dispatch_message(self, data: bytes) -> None:
        try:
            message = BrokerMessage.model_validate_json(data)
        except ValidationError:
            # During a rolling deployment, a newer worker can publish an event type that this one lacks.
            logger.warning("event_unreadable")
            return
        if isinstance(message.payload, LeaderboardChangedEvent):
            self.leaderboard_version += 1
        for recipient_id in message.recipient_ids:
            for queue in self._queues_by_user_id.get(recipient_id, ()):
                queue.put_nowait(message.payload)

    def _report_disconnection(self) -> None:
        if not self._is_subscribed.is_set():
            return
        logger.warning("event_subscription_lost")
        self._is_subscribed.clear()
        for user_queues in self._queues_by_user_id.values():
            for queue in user_queues:
                queue.put_nowait(ConnectionError("The Redis subscription was lost"))
