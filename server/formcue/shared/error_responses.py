"""Converts exceptions to responses: JSON under /api, a web page elsewhere."""

import asyncpg
from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from formcue.shared.errors import ApiError, ErrorCode, ErrorDetails, ErrorRead, FieldError
from formcue.web.rendering import render_error_page

CODES_BY_STATUS = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED}
OUTAGE_ERRORS = (
    OSError,
    RedisError,
    asyncpg.OperatorInterventionError,
    asyncpg.PostgresConnectionError,
    asyncpg.InsufficientResourcesError,
    sqlalchemy_errors.TimeoutError,
)


def is_outage(error: BaseException) -> bool:
    """Returns whether error or one of its causes means that PostgreSQL, Redis or the disk is unavailable."""
    if isinstance(error, sqlalchemy_errors.DBAPIError) and error.connection_invalidated:
        return True
    return isinstance(error, OUTAGE_ERRORS) or (error.__cause__ is not None and is_outage(error.__cause__))


def convert_to_api_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        fields = [
            FieldError(field=".".join(map(str, item["loc"])), message=item["msg"]) for item in error.errors()
        ]
        return ApiError(
            422, ErrorCode.VALIDATION_ERROR, "The request is invalid", ErrorDetails(fields=fields)
        )
    if isinstance(error, HTTPException):
        code = CODES_BY_STATUS.get(error.status_code, ErrorCode.VALIDATION_ERROR)
        return ApiError(error.status_code, code, error.detail)
    if isinstance(error, ClientDisconnect):
        return ApiError(400, ErrorCode.VALIDATION_ERROR, "The request body is incomplete")
    if is_outage(error):
        return ApiError(
            503, ErrorCode.SERVICE_UNAVAILABLE, "PostgreSQL, Redis or file storage is unavailable"
        )
    return ApiError(500, ErrorCode.INTERNAL_ERROR, "Unexpected error")


async def create_error_response(request: Request, error: Exception) -> Response:
    api_error = convert_to_api_error(error)
    if not request.scope["path"].startswith("/api/"):
        return render_error_page(request, "error.html", api_error)

    body = ErrorRead(
        status=api_error.status_code,
        code=api_error.code,
        message=api_error.detail,
        details=api_error.details,
        request_id=request.state.request_id,
    )
    headers = error.headers if isinstance(error, HTTPException) else None
    response = JSONResponse(body.model_dump(mode="json", exclude_none=True), body.status, headers)
    if body.code is ErrorCode.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    if body.details.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(body.details.retry_after_seconds)
    return response
