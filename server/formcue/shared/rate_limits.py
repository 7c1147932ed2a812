"""Rate limits: counters in Redis for anonymous requests, stored rows for signed-in users' writes."""

import math
import time
from datetime import datetime, timedelta

from limits import parse_many
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis.asyncio import Redis
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from formcue.config.settings import Settings
from formcue.shared.clock import get_now
from formcue.shared.errors import ApiError, ErrorCode, ErrorDetails
from formcue.shared.hashing import hash_secret


def create_rate_limit_error(limit_description: str, retry_after_seconds: float) -> ApiError:
    details = ErrorDetails(retry_after_seconds=max(1, math.ceil(retry_after_seconds)))
    return ApiError(429, ErrorCode.RATE_LIMITED, f"Exceeded the limit of {limit_description}", details)


class RateLimiter:
    """Counts requests by key. `notation` lists the limits, as in "5/15 minutes;20/day"."""

    def __init__(self, redis: Redis, settings: Settings) -> None:
        storage = RedisStorage(
            settings.redis_url,
            implementation="redispy",
            key_prefix=f"{settings.redis_key_prefix}:limits",
            connection_pool=redis.connection_pool,  # type: ignore[arg-type]
        )
        self._limiter = FixedWindowRateLimiter(storage)
        self._settings = settings

    async def count_request(self, notation: str, key: str) -> None:
        """Raises rate_limited if this request exceeds a limit."""
        key_hash = hash_secret(self._settings, key)
        for limit in parse_many(notation):
            if not await self._limiter.hit(limit, key_hash):
                window = await self._limiter.get_window_stats(limit, key_hash)
                raise create_rate_limit_error(str(limit), window.reset_time - time.time())

    async def refund_request(self, notation: str, key: str) -> None:
        for limit in parse_many(notation):
            await self._limiter.hit(limit, hash_secret(self._settings, key), cost=-1)


async def check_daily_limit(
    db_session: AsyncSession,
    max_row_count: int,
    created_at: InstrumentedAttribute[datetime],
    *conditions: ColumnElement[bool],
) -> None:
    """Raises rate_limited if max_row_count rows that match conditions were created in the last 24 hours."""
    window_start = get_now() - timedelta(days=1)
    query = select(func.count(), func.min(created_at)).where(created_at > window_start, *conditions)
    row_count, oldest_created_at = (await db_session.execute(query)).one()
    if row_count >= max_row_count:
        retry_after = oldest_created_at - window_start
        raise create_rate_limit_error(f"{max_row_count} per day", retry_after.total_seconds())
