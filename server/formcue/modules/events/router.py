import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.websockets import WebSocketState
from pydantic import ValidationError

from formcue.modules.events.connection import EventConnection
from formcue.modules.events.schemas import AuthenticateMessage
from formcue.shared.error_responses import is_outage
from formcue.shared.errors import ApiError, ErrorCode

router = APIRouter()

AUTHENTICATION_TIMEOUT_SECONDS = 10
# A refusal closes the socket with this number plus its HTTP status: 4401 or 4403.
CLOSE_CODE_BASE = 4000


async def receive_token(websocket: WebSocket) -> str:
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        return AuthenticateMessage.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError) as error:
        raise ApiError(
            401, ErrorCode.UNAUTHORIZED, "The first message must be an AuthenticateMessage"
        ) from error


async def close_socket(websocket: WebSocket, close_code: int, error_code: ErrorCode) -> None:
    if websocket.client_state is WebSocketState.CONNECTED:
        await websocket.close(close_code, reason=error_code)


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    """The token arrives in the first message, because a URL would put it in proxy logs."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await EventConnection(websocket, await receive_token(websocket)).stream_events()
        except ApiError as error:
            await close_socket(websocket, CLOSE_CODE_BASE + error.status_code, error.code)
        except Exception as error:
            if not is_outage(error):
                raise
            await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER, ErrorCode.SERVICE_UNAVAILABLE)
