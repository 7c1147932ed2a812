"""Application factory. Run it with `uvicorn --factory formcue.main:create_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from fastapi.middleware.cors import CORSMiddleware
from fastapi.staticfiles import StaticFiles
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from formcue.api import API_PREFIX, api_router
from formcue.config.database import create_database_engine
from formcue.config.logging import configure_logging
from formcue.config.redis import create_redis_client
from formcue.config.settings import Settings
from formcue.middleware.body_limit import BodyLimitMiddleware
from formcue.middleware.request_context import RequestContextMiddleware
from formcue.modules.backup.storage import MAX_BACKUP_BYTES, BackupStorage
from formcue.modules.events.broker import EventBroker
from formcue.modules.moderation.router import router as console_router
from formcue.modules.moderation.sign_in import SignInRequiredError, redirect_to_sign_in
from formcue.modules.moderation.sign_in import router as console_sign_in_router
from formcue.modules.pages.app_links import router as app_links_router
from formcue.modules.pages.router import router as pages_router
from formcue.shared.dependencies import Resources
from formcue.shared.error_responses import create_error_response
from formcue.shared.rate_limits import RateLimiter

MAX_BODY_BYTES = 128 * 1024


def create_app(settings: Settings | None = None) -> FastAPI:
    app_settings = settings or Settings()
    configure_logging(app_settings.log_level)

    @asynccontextmanager
    async def open_resources(app: FastAPI) -> AsyncIterator[None]:
        await BackupStorage(app_settings.backup_directory).create_directories()
        engine = create_database_engine(app_settings.database_url)
        async with create_redis_client(app_settings.redis_url) as redis:
            event_broker = EventBroker(redis, channel=f"{app_settings.redis_key_prefix}:events")
            rate_limiter = RateLimiter(redis, app_settings)
            app.state.resources = Resources(app_settings, engine, redis, rate_limiter, event_broker)
            # A full collection otherwise scans every imported module, which stalls all open requests.
            gc.freeze()
            async with event_broker.run_listener():
                yield
        await engine.dispose()

    app = FastAPI(lifespan=open_resources, openapi_url=None)
    for router in (api_router, pages_router, app_links_router, console_sign_in_router, console_router):
        app.include_router(router)
    app.mount("/static", StaticFiles(packages=[("formcue.web", "static")]), name="static")

    app.add_exception_handler(SignInRequiredError, redirect_to_sign_in)
    for error_type in (HTTPException, RequestValidationError, ClientDisconnect):
        app.add_exception_handler(error_type, create_error_response)

    # The middleware added last runs first.
    app.add_middleware(
        BodyLimitMiddleware,
        default_max_bytes=MAX_BODY_BYTES,
        max_bytes_by_path={f"{API_PREFIX}/backup": MAX_BACKUP_BYTES},
    )
    app.add_middleware(RequestContextMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=app_settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
