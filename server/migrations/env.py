import asyncio

from alembic import context
from sqlalchemy import Connection

import formcue.main  # noqa: F401 (importing the application registers every table)
from formcue.config.database import JOB_TIMEOUT_SECONDS, create_database_engine
from formcue.config.settings import DatabaseSettings
from formcue.shared.models import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    engine = create_database_engine(DatabaseSettings().database_url, JOB_TIMEOUT_SECONDS)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(migrate_database())
