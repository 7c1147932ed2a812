import time
from uuid import uuid4

import structlog
from fastapi import Request
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from formcue.shared.error_responses import create_error_response

logger = structlog.get_logger()

SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; img-src 'self'; form-action 'self'; "
        "base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


class RequestContextMiddleware:
    """Gives each request an id, the security headers, a log line and a response to any exception."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        request = Request(scope)
        request.state.request_id = request_id = uuid4().hex
        start_time = time.perf_counter()
        status: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message).update({**SECURITY_HEADERS, "X-Request-Id": request_id})
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_headers)
            except Exception as error:
                logger.exception("request_failed")
                if status is None:
                    response = await create_error_response(request, error)
                    await response(scope, receive, send_with_headers)
            logger.info(
                "request_finished",
                method=request.method,
                # The path is not logged, because it can contain an invite token.
                route=getattr(scope.get("route"), "name", None),
                status=status,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )
