"""Renders the Jinja templates of the web pages, with all values escaped."""

import secrets

from fastapi import Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from formcue.shared.dependencies import get_resources
from formcue.shared.errors import ApiError, ErrorCode
from formcue.web.csrf import CSRF_COOKIE_NAME, create_csrf_token

templates = Environment(
    loader=PackageLoader("formcue.web"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
templates.filters["format_date"] = lambda time: f"{time.day} {time:%B %Y}"

DEFAULT_ERROR_TEXT = "Something went wrong on our side. Please try again in a moment."
ERROR_TEXTS = {
    ErrorCode.ACCOUNT_NOT_FOUND: "No Formcue account uses this email address.",
    ErrorCode.CODE_EXPIRED: "That code is no longer valid. Request a new one.",
    ErrorCode.EMAIL_REJECTED: "We can't send email to that address. Check it for typos.",
    ErrorCode.INVALID_CODE: "That code isn't right. Enter the 6 digits from the latest email.",
    ErrorCode.INVITE_EXPIRED: "This invite has expired. Ask your friend for a new link.",
    ErrorCode.INVITE_FULL: "This invite has been used up. Ask your friend for a new link.",
    ErrorCode.INVITE_NOT_FOUND: "We can't find this invite. Ask your friend for a new link.",
    ErrorCode.MAIL_UNAVAILABLE: "We couldn't send the email. Please try again in a moment.",
    ErrorCode.METHOD_NOT_ALLOWED: "This page can't be opened directly. Go back and start again.",
    ErrorCode.NOT_FOUND: "There is no page at this address.",
    ErrorCode.PAYLOAD_TOO_LARGE: "That was more than this form can take.",
    ErrorCode.RATE_LIMITED: "Too many attempts. Please try again later.",
    ErrorCode.USER_NOT_FOUND: "This account doesn't exist, or has been deleted.",
    ErrorCode.VALIDATION_ERROR: "This link or form isn't valid. Go back and try again.",
}


def render_page(request: Request, template_name: str, **context: object) -> HTMLResponse:
    """Sets the CSRF cookie only if the template calls get_csrf_token(), so that most pages set none."""
    settings = get_resources(request).settings
    csrf_cookie = request.cookies.get(CSRF_COOKIE_NAME)

    def get_csrf_token() -> str:
        nonlocal csrf_cookie
        csrf_cookie = csrf_cookie or secrets.token_urlsafe()
        return create_csrf_token(request, csrf_cookie)

    template = templates.get_template(template_name)
    response = HTMLResponse(
        template.render(context, request=request, settings=settings, get_csrf_token=get_csrf_token)
    )
    if csrf_cookie and csrf_cookie != request.cookies.get(CSRF_COOKIE_NAME):
        response.set_cookie(CSRF_COOKIE_NAME, csrf_cookie, httponly=True, secure=settings.uses_https)
    return response


def render_error_page(
    request: Request, template_name: str, error: ApiError, **context: object
) -> HTMLResponse:
    """Renders the template with the error's status and an `error_text` for visitors."""
    # Only web pages raise `forbidden`, with a message written for the visitor.
    is_forbidden = error.code is ErrorCode.FORBIDDEN
    error_text = error.detail if is_forbidden else ERROR_TEXTS.get(error.code, DEFAULT_ERROR_TEXT)
    response = render_page(request, template_name, error_text=error_text, status=error.status_code, **context)
    response.status_code = error.status_code
    return response
