"""CSRF protection by signed double-submit cookie: a form's token is the HMAC of the browser's cookies."""

import secrets
from typing import Annotated

from fastapi import Depends, Form, Request

from formcue.shared.dependencies import get_resources
from formcue.shared.errors import ApiError, ErrorCode
from formcue.shared.hashing import hash_secret

CSRF_COOKIE_NAME = "formcue_csrf"
SESSION_COOKIE_NAME = "formcue_console"


def create_csrf_token(request: Request, csrf_cookie: str) -> str:
    session_cookie = request.cookies.get(SESSION_COOKIE_NAME, "")
    return hash_secret(get_resources(request).settings, f"csrf:{session_cookie}:{csrf_cookie}")


async def verify_csrf_token(request: Request, csrf_token: Annotated[str, Form(max_length=64)] = "") -> None:
    expected_token = create_csrf_token(request, request.cookies.get(CSRF_COOKIE_NAME, ""))
    if not secrets.compare_digest(csrf_token.encode(), expected_token.encode()):
        raise ApiError(
            403, ErrorCode.FORBIDDEN, "This form has expired. Go back, reload the page and try again."
        )


CSRF_PROTECTION = [Depends(verify_csrf_token)]
