"""Database engine and sessions."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import URL, make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, AsyncSession, create_async_engine

# Closing an unresponsive connection takes 2 s more, and the app waits 10 s for the server's error.
REQUEST_TIMEOUT_SECONDS = 7
JOB_TIMEOUT_SECONDS = 600


def create_database_engine(
    database_url: str | URL, statement_timeout_seconds: float = REQUEST_TIMEOUT_SECONDS
) -> AsyncEngine:
    return create_async_engine(
        make_url(database_url).set(drivername="postgresql+asyncpg"),
        connect_args={"timeout": REQUEST_TIMEOUT_SECONDS, "command_timeout": statement_timeout_seconds},
        hide_parameters=True,
        pool_pre_ping=True,
        pool_size=10,
        max_overflow=0,
        pool_timeout=REQUEST_TIMEOUT_SECONDS,
    )


def create_db_session(engine: AsyncEngine) -> AsyncSession:
    return AsyncSession(engine, expire_on_commit=False)


@asynccontextmanager
async def open_db_session(database_url: str) -> AsyncIterator[AsyncSession]:
    """Yields a session on its own engine, for jobs and commands, and commits it at the end."""
    engine = create_database_engine(database_url, JOB_TIMEOUT_SECONDS)
    try:
        async with create_db_session(engine) as db_session:
            yield db_session
            await db_session.commit()
    finally:
        await engine.dispose()


@asynccontextmanager
async def open_maintenance_connection(database_url: str) -> AsyncIterator[AsyncConnection]:
    """Yields an autocommit connection to the `postgres` database on the server of database_url."""
    engine = create_database_engine(make_url(database_url).set(database="postgres"), JOB_TIMEOUT_SECONDS)
    try:
        async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
            yield connection
    finally:
        await engine.dispose()


async def create_database_if_missing(database_url: str) -> None:
    database_name = str(make_url(database_url).database)
    async with open_maintenance_connection(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not await connection.scalar(query, {"name": database_name}):
            quoted_name = connection.dialect.identifier_preparer.quote(database_name)
            await connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )
