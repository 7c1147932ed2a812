"""Cookie sign-in to the moderation console, through fastapi-users."""

from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from fastapi_users import FastAPIUsers
from fastapi_users.authentication import AuthenticationBackend, CookieTransport

from formcue.modules.auth.models import TokenAudience
from formcue.modules.auth.tokens import HashedTokenStrategy
from formcue.modules.users.manager import get_user_manager
from formcue.modules.users.models import User
from formcue.shared.dependencies import AppSettings, DbSession
from formcue.shared.errors import ApiError, ErrorCode
from formcue.web.code_forms import FormText, render_code_error, submit_email_form, verify_code_form
from formcue.web.csrf import CSRF_PROTECTION, SESSION_COOKIE_NAME
from formcue.web.rendering import render_page

CONSOLE_PATH = "/console"
SIGN_IN_PATH = f"{CONSOLE_PATH}/sign-in"
SIGN_IN_TEMPLATE = "console/sign_in.html"

router = APIRouter(prefix=CONSOLE_PATH)


class SignInRequiredError(Exception):
    """The request has no console session of an active moderator."""


async def redirect_to_sign_in(request: Request, error: Exception) -> Response:
    return RedirectResponse(SIGN_IN_PATH, status_code=303)


async def get_console_strategy(db_session: DbSession, settings: AppSettings) -> HashedTokenStrategy:
    return HashedTokenStrategy(db_session, settings, TokenAudience.CONSOLE)


cookie_backend = AuthenticationBackend("cookie", CookieTransport(SESSION_COOKIE_NAME), get_console_strategy)
get_optional_moderator = FastAPIUsers(get_user_manager, [cookie_backend]).current_user(
    optional=True, active=True, superuser=True
)


async def require_moderator(user: Annotated[User | None, Depends(get_optional_moderator)]) -> User:
    if user is None:
        raise SignInRequiredError
    return user


ConsoleTokenStrategy = Annotated[HashedTokenStrategy, Depends(get_console_strategy)]
Moderator = Annotated[User, Depends(require_moderator)]


@router.get("/sign-in")
async def show_console_sign_in(request: Request) -> HTMLResponse:
    return render_page(request, SIGN_IN_TEMPLATE, step="email", email="")


@router.post("/sign-in", dependencies=CSRF_PROTECTION)
async def request_console_code(request: Request, db_session: DbSession, email: FormText = "") -> HTMLResponse:
    return await submit_email_form(request, db_session, SIGN_IN_TEMPLATE, email)


@router.post("/sign-in/confirm", dependencies=CSRF_PROTECTION)
async def sign_in_to_console(
    request: Request,
    strategy: ConsoleTokenStrategy,
    db_session: DbSession,
    settings: AppSettings,
    email: FormText = "",
    code: FormText = "",
) -> Response:
    try:
        user = await verify_code_form(request, db_session, email, code)
        if not (user.is_superuser and user.is_active):
            raise ApiError(403, ErrorCode.FORBIDDEN, "This account is not a moderator.")
    except ApiError as error:
        return render_code_error(request, SIGN_IN_TEMPLATE, error, email)

    response = RedirectResponse(CONSOLE_PATH, status_code=303)
    token = await strategy.write_token(user)
    response.set_cookie(
        SESSION_COOKIE_NAME, token, path=CONSOLE_PATH, httponly=True, secure=settings.uses_https
    )
    return response


@router.post("/sign-out", dependencies=CSRF_PROTECTION)
async def sign_out_of_console(
    request: Request, moderator: Moderator, strategy: ConsoleTokenStrategy
) -> Response:
    await strategy.destroy_token(request.cookies[SESSION_COOKIE_NAME], moderator)
    response = RedirectResponse(SIGN_IN_PATH, status_code=303)
    response.delete_cookie(SESSION_COOKIE_NAME, path=CONSOLE_PATH)
    return response
