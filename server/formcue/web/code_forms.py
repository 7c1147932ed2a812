"""The two steps of a page that confirms an email address by code."""

from typing import Annotated

from fastapi import Form, Request
from fastapi.responses import HTMLResponse
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.modules.auth.codes import consume_code, send_code
from formcue.modules.auth.schemas import normalize_code, normalize_email
from formcue.modules.users.manager import UserDatabase
from formcue.modules.users.models import User
from formcue.shared.errors import ApiError, ErrorCode
from formcue.web.rendering import render_error_page, render_page

FINAL_ERROR_CODES = {ErrorCode.ACCOUNT_NOT_FOUND, ErrorCode.CODE_EXPIRED, ErrorCode.FORBIDDEN}

FormText = Annotated[str, Form(max_length=320)]


def parse_email(raw_email: str) -> str:
    try:
        return normalize_email(raw_email)
    except ValueError as error:
        raise ApiError(422, ErrorCode.EMAIL_REJECTED, str(error)) from error


def parse_code(raw_code: str) -> str:
    try:
        return normalize_code(raw_code)
    except ValueError as error:
        raise ApiError(422, ErrorCode.INVALID_CODE, str(error)) from error


async def submit_email_form(
    request: Request, db_session: AsyncSession, template_name: str, raw_email: str
) -> HTMLResponse:
    """Sends a code and renders the template's code step, or its email step with the error."""
    try:
        email = parse_email(raw_email)
        await send_code(request, db_session, email, language="en")
    except ApiError as error:
        return render_error_page(request, template_name, error, step="email", email=raw_email)
    return render_page(request, template_name, step="code", email=email)


async def verify_code_form(request: Request, db_session: AsyncSession, raw_email: str, raw_code: str) -> User:
    """Consumes the code and returns the account of the address."""
    email = parse_email(raw_email)
    await consume_code(request, db_session, email, parse_code(raw_code))
    user = await UserDatabase(db_session).get_by_email(email)
    if user is None:
        raise ApiError(404, ErrorCode.ACCOUNT_NOT_FOUND, "No account has this email address")
    return user


def render_code_error(request: Request, template_name: str, error: ApiError, email: str) -> HTMLResponse:
    """Renders the code step again, or the email step if error leaves no code that could succeed."""
    step = "email" if error.code in FINAL_ERROR_CODES else "code"
    return render_error_page(request, template_name, error, step=step, email=email)
