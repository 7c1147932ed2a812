from redis.asyncio import BlockingConnectionPool, Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

# With its retry and reconnections, a command can wait four times this long. The app waits 10 s.
TIMEOUT_SECONDS = 2


def create_redis_client(redis_url: str) -> Redis:
    connection_pool = BlockingConnectionPool.from_url(
        redis_url,
        timeout=TIMEOUT_SECONDS,
        socket_connect_timeout=TIMEOUT_SECONDS,
        socket_timeout=TIMEOUT_SECONDS,
        health_check_interval=30,
        # One retry replaces a pooled connection that a Redis restart has closed.
        retry=Retry(NoBackoff(), retries=1),
    )
    return Redis.from_pool(connection_pool)
