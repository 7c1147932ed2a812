"""The JSON API's routes and its OpenAPI document."""

from typing import Any

from fastapi import APIRouter, FastAPI
from pydantic.json_schema import models_json_schema

from formcue.modules.auth.router import router as auth_router
from formcue.modules.backup.router import router as backup_router
from formcue.modules.blocks.router import router as blocks_router
from formcue.modules.challenges.router import router as challenges_router
from formcue.modules.cheers.router import router as cheers_router
from formcue.modules.events.router import router as events_router
from formcue.modules.events.schemas import AuthenticateMessage, ServerEvent
from formcue.modules.friends.router import router as friends_router
from formcue.modules.health.router import router as health_router
from formcue.modules.invites.router import router as invites_router
from formcue.modules.leaderboards.router import router as leaderboards_router
from formcue.modules.reports.router import router as reports_router
from formcue.modules.totals.router import router as totals_router
from formcue.modules.users.router import router as users_router
from formcue.shared.errors import ErrorRead

API_PREFIX = "/api/v1"

api_router = APIRouter(
    prefix=API_PREFIX,
    responses={"default": {"model": ErrorRead, "description": "Error"}},
    generate_unique_id_function=lambda route: route.name,
)
for feature_router in (
    health_router,
    auth_router,
    users_router,
    invites_router,
    friends_router,
    cheers_router,
    blocks_router,
    reports_router,
    totals_router,
    leaderboards_router,
    challenges_router,
    backup_router,
    events_router,
):
    api_router.include_router(feature_router)


def create_openapi_document() -> dict[str, Any]:
    """Returns the OpenAPI document, with the WebSocket's messages added to its schemas."""
    app = FastAPI(title="Formcue API", version="1.0.0")
    app.include_router(api_router)
    document = app.openapi()
    _, message_schemas = models_json_schema(
        [(AuthenticateMessage, "validation"), (ServerEvent, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    document["components"]["schemas"] = message_schemas["$defs"] | document["components"]["schemas"]
    return document
