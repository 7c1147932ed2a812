from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from formcue.shared.errors import ApiError, ErrorCode


class BodyLimitMiddleware:
    """Limits request bodies. FastAPI's `max_body_size` answers in plain text, without an error code."""

    def __init__(self, app: ASGIApp, default_max_bytes: int, max_bytes_by_path: dict[str, int]) -> None:
        self.app = app
        self.default_max_bytes = default_max_bytes
        self.max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        max_bytes = self.max_bytes_by_path.get(scope["path"], self.default_max_bytes)
        declared_bytes = int(Headers(scope=scope).get("Content-Length", 0))
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                raise ApiError(413, ErrorCode.PAYLOAD_TOO_LARGE, f"The body exceeds {max_bytes} bytes")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
