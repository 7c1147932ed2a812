"""Request dependencies on the resources that the application opens at startup."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from formcue.config.database import create_db_session
from formcue.config.settings import Settings
from formcue.modules.events.broker import EventBroker
from formcue.modules.events.service import get_queued_messages
from formcue.shared.rate_limits import RateLimiter


@dataclass(frozen=True)
class Resources:
    settings: Settings
    engine: AsyncEngine
    redis: Redis
    rate_limiter: RateLimiter
    event_broker: EventBroker


def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


async def get_settings(request: Request) -> Settings:
    return get_resources(request).settings


async def get_db_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yields a session. Before the response is sent, commits it and then publishes its queued events."""
    resources = get_resources(request)
    async with create_db_session(resources.engine) as db_session:
        yield db_session
        await db_session.commit()
    await resources.event_broker.publish_messages(get_queued_messages(db_session))


AppSettings = Annotated[Settings, Depends(get_settings)]
DbSession = Annotated[AsyncSession, Depends(get_db_session, scope="function")]
