"""Prints what keeps the server from using PostgreSQL or Redis, with the fix. Prints nothing if both work."""

import asyncio
import getpass
import sys

import redis
from sqlalchemy import make_url, text
from sqlalchemy.exc import DBAPIError

from formcue.config.database import open_maintenance_connection
from formcue.config.settings import Settings

CAN_USE_DATABASE_QUERY = text(
    "SELECT rolsuper OR rolcreatedb OR EXISTS (SELECT FROM pg_database WHERE datname = :name)"
    " FROM pg_roles WHERE rolname = current_user"
)
IS_MACOS = sys.platform == "darwin"
PSQL_COMMAND = "psql postgres" if IS_MACOS else "sudo -u postgres psql"


def get_start_command(homebrew_name: str, debian_name: str) -> str:
    return f"brew services start {homebrew_name}" if IS_MACOS else f"sudo service {debian_name} start"


async def find_postgresql_problem(database_url: str) -> str | None:
    url = make_url(database_url)
    role = url.username or getpass.getuser()
    try:
        async with open_maintenance_connection(database_url) as connection:
            can_use_database = await connection.scalar(CAN_USE_DATABASE_QUERY, {"name": url.database})
    except OSError:
        return f"PostgreSQL does not answer at {url}. Run:\n  {get_start_command('postgresql', 'postgresql')}"
    except DBAPIError as error:
        role_url = url.set(username="formcue", password="formcue").render_as_string(hide_password=False)
        return (
            f"PostgreSQL refused the connection: {error.orig}. Run:\n"
            f"  {PSQL_COMMAND} -c \"CREATE ROLE formcue LOGIN CREATEDB PASSWORD 'formcue'\"\n"
            f"  echo 'DATABASE_URL={role_url}' >> .env"
        )
    if can_use_database:
        return None
    return (
        f"The role {role} cannot create databases. Run:\n  {PSQL_COMMAND} -c 'ALTER ROLE \"{role}\" CREATEDB'"
    )


def find_redis_problem(redis_url: str) -> str | None:
    try:
        redis.Redis.from_url(redis_url, socket_timeout=3).ping()
    except redis.AuthenticationError:
        return "Redis needs a password. Set REDIS_URL=redis://:PASSWORD@localhost:6379/0 in .env."
    except redis.RedisError as error:
        return f"Redis does not answer: {error} Run:\n  {get_start_command('redis', 'redis-server')}"
    return None


if __name__ == "__main__":
    settings = Settings()
    problems = [
        asyncio.run(find_postgresql_problem(settings.database_url)),
        find_redis_problem(settings.redis_url),
    ]
    print(*filter(None, problems), sep="\n", end="")
