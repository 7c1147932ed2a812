"""The public web pages."""

from typing import Annotated, Literal

from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse

from formcue.modules.invites.service import preview_invite
from formcue.modules.users.service import delete_account
from formcue.shared.dependencies import AppSettings, DbSession
from formcue.shared.errors import ApiError
from formcue.web.code_forms import FormText, render_code_error, submit_email_form, verify_code_form
from formcue.web.csrf import CSRF_PROTECTION
from formcue.web.rendering import render_page

router = APIRouter()

DELETION_TEMPLATE = "pages/delete_account.html"


@router.get("/")
async def show_home(request: Request) -> HTMLResponse:
    return render_page(request, "pages/home.html")


@router.get("/privacy")
async def show_privacy_policy(request: Request) -> HTMLResponse:
    return render_page(request, "pages/privacy.html")


@router.get("/terms")
async def show_terms(request: Request) -> HTMLResponse:
    return render_page(request, "pages/terms.html")


@router.get("/contact")
async def show_contact(request: Request) -> HTMLResponse:
    return render_page(request, "pages/contact.html")


@router.get("/invite/{token}")
async def show_invite(token: str, request: Request, db_session: DbSession) -> HTMLResponse:
    invite = await preview_invite(db_session, token, caller=None)
    return render_page(request, "pages/invite.html", invite=invite, token=token)


@router.get("/delete-account")
async def show_deletion_form(request: Request) -> HTMLResponse:
    return render_page(request, DELETION_TEMPLATE, step="email", email="")


@router.post("/delete-account", dependencies=CSRF_PROTECTION)
async def request_deletion_code(
    request: Request, db_session: DbSession, email: FormText = ""
) -> HTMLResponse:
    return await submit_email_form(request, db_session, DELETION_TEMPLATE, email)


@router.post("/delete-account/confirm", dependencies=CSRF_PROTECTION)
async def confirm_deletion(
    request: Request,
    db_session: DbSession,
    settings: AppSettings,
    confirmation: Annotated[Literal["on"], Form()],
    email: FormText = "",
    code: FormText = "",
) -> HTMLResponse:
    try:
        user = await verify_code_form(request, db_session, email, code)
    except ApiError as error:
        return render_code_error(request, DELETION_TEMPLATE, error, email)
    await delete_account(db_session, settings, user.id)
    return render_page(request, "pages/account_deleted.html")
