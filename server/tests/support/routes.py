"""Builds a valid request for each operation in the OpenAPI document, so that tests cover new routes too."""

import json
from dataclasses import dataclass
from urllib.parse import quote
from uuid import uuid4

from formcue.api import API_PREFIX, create_openapi_document
from tests.support.accounts import BASE_URL, create_backup_headers, create_total

OPENAPI_DOCUMENT = create_openapi_document()
BACKUP_CONTENT = b"snapshot"


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    parameters: list
    json_body_schema: dict | None


OPERATIONS = {
    definition["operationId"]: Operation(
        method.upper(),
        path.removeprefix(API_PREFIX),
        definition.get("parameters", []),
        definition.get("requestBody", {"content": {}})["content"].get("application/json", {}).get("schema"),
    )
    for path, definitions in OPENAPI_DOCUMENT["paths"].items()
    for method, definition in definitions.items()
}


def create_parameters(user_id, invite, challenge_id):
    """Returns a valid value for each path, query and header parameter."""
    return {
        "user_id": user_id,
        "invite_id": invite["id"],
        "token": invite["token"],
        "challenge_id": challenge_id,
        "scope": "everyone",
        "period": "week",
        "metric": "reps",
        **create_backup_headers(BACKUP_CONTENT, base_revision=0),
    }


def create_body(operation_id, user_id):
    return {
        "request_code": {"email": "new@example.com", "language": "en"},
        "sign_in": {"email": "new@example.com", "code": "123456"},
        "create_account": {"signupToken": "unknown", "displayName": "Noah"},
        "update_profile": {"displayName": "Noah"},
        "set_visibility": {"isVisible": True},
        "create_cheer": {"id": str(uuid4()), "recipientId": user_id},
        "create_report": {"id": str(uuid4()), "targetUserId": user_id, "reason": "spam", "text": "Adverts"},
        "upsert_totals": {"items": [create_total(reps=1)]},
        "upload_backup": BACKUP_CONTENT,
    }.get(operation_id)


def encode_value(value):
    return str(value).encode(errors="surrogatepass")


async def send_request(client, operation_id, parameters, body):
    """Sends the parameters that the operation declares. A body that is not bytes is sent as JSON."""
    operation = OPERATIONS[operation_id]
    values = {"path": {}, "query": {}, "header": {}}
    for parameter in operation.parameters:
        if (value := parameters.get(parameter["name"])) is not None:
            values[parameter["in"]][parameter["name"]] = quote(encode_value(value), safe="")

    query = "&".join(f"{name}={value}" for name, value in values["query"].items())
    return await client.request(
        operation.method,
        f"{BASE_URL}{API_PREFIX}{operation.path.format_map(values['path'])}?{query}",
        headers={"Content-Type": "application/json", **values["header"]},
        content=body if body is None or isinstance(body, bytes) else json.dumps(body),
    )


async def send_valid_request(client, operation_id, parameters):
    body = create_body(operation_id, parameters["user_id"])
    return await send_request(client, operation_id, parameters, body)
