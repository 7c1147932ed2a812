"""Application factory. Run it with `uvicorn --factory formcue.main:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from formcue.config.database import create_database_engine
from formcue.config.settings import Settings
from formcue.modules.health.router import router as health_router


def create_app(settings: Settings | None = None) -> FastAPI:
    app_settings = settings or Settings()

    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        app.state.engine = create_database_engine(app_settings.database_url)
        yield
        await app.state.engine.dispose()

    app = FastAPI(title="Formcue API", version="1.0.0", lifespan=lifespan)
    app.include_router(health_router, prefix="/api/v1")
    return app
