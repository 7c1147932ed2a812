"""Database engine and the per-request session."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import URL, make_url, text
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine


def create_database_engine(database_url: str | URL) -> AsyncEngine:
    return create_async_engine(make_url(database_url).set(drivername="postgresql+asyncpg"))


async def create_database_if_missing(database_url: str) -> None:
    url = make_url(database_url)
    engine = create_database_engine(url.set(database="postgres"))
    async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not await connection.scalar(query, {"name": url.database}):
            quoted_name = engine.dialect.identifier_preparer.quote(str(url.database))
            await connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )
    await engine.dispose()


async def get_db_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yields a session that commits once, before the response is sent."""
    async with AsyncSession(request.app.state.engine, expire_on_commit=False) as db_session:
        yield db_session
        await db_session.commit()


DbSession = Annotated[AsyncSession, Depends(get_db_session, scope="function")]
