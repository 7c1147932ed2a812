"""Drops the database and the Redis keys of a temporary server stack."""

import asyncio
import re

import redis
from sqlalchemy import make_url, text

from formcue.config.database import open_maintenance_connection
from formcue.config.settings import Settings

STACK_NAME_PATTERN = re.compile("formcue_stack_[0-9a-f]+")


async def drop_database(database_url: str) -> None:
    database_name = str(make_url(database_url).database)
    if not STACK_NAME_PATTERN.fullmatch(database_name):
        raise ValueError(f"The database name must match {STACK_NAME_PATTERN.pattern}, got {database_name}")
    async with open_maintenance_connection(database_url) as connection:
        await connection.execute(text(f"DROP DATABASE IF EXISTS {database_name}"))


def delete_redis_keys(redis_url: str, key_prefix: str) -> None:
    with redis.Redis.from_url(redis_url) as client:
        for key in client.scan_iter(f"{key_prefix}:*"):
            client.delete(key)


if __name__ == "__main__":
    settings = Settings()
    asyncio.run(drop_database(settings.database_url))
    delete_redis_keys(settings.redis_url, settings.redis_key_prefix)
