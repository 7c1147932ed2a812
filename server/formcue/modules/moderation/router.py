"""The moderation console's pages and actions."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Request
from fastapi.responses import HTMLResponse, RedirectResponse

from formcue.modules.moderation import queries, service
from formcue.modules.moderation.sign_in import CONSOLE_PATH, Moderator, require_moderator
from formcue.modules.reports.models import ReportReason, ReportStatus
from formcue.shared.dependencies import DbSession
from formcue.shared.pagination import Pagination
from formcue.web.csrf import CSRF_PROTECTION
from formcue.web.rendering import render_page

router = APIRouter(prefix=CONSOLE_PATH, dependencies=[Depends(require_moderator)])

ConsolePath = Annotated[str, Form(pattern=f"^{CONSOLE_PATH}")]


def redirect_to_account(user_id: UUID) -> RedirectResponse:
    return RedirectResponse(f"{CONSOLE_PATH}/accounts/{user_id}", status_code=303)


@router.get("")
async def show_report_queue(
    request: Request,
    page_request: Pagination,
    db_session: DbSession,
    status: ReportStatus = ReportStatus.OPEN,
    reason: ReportReason | None = None,
) -> HTMLResponse:
    return render_page(
        request,
        "console/queue.html",
        reports=await queries.list_reports(db_session, status, reason, page_request),
        report_counts=await queries.count_reports_by_status(db_session),
        selected_status=status,
        selected_reason=reason,
    )


@router.get("/accounts/{user_id}")
async def show_account(
    user_id: UUID, request: Request, page_request: Pagination, db_session: DbSession
) -> HTMLResponse:
    return render_page(
        request,
        "console/account.html",
        account=await queries.get_account(db_session, user_id),
        reports=await queries.list_account_reports(db_session, user_id, page_request),
        report_counts=await queries.count_reports_by_status(db_session, user_id),
    )


@router.get("/audit-log")
async def show_audit_log(
    request: Request, page_request: Pagination, db_session: DbSession, user_id: UUID | None = None
) -> HTMLResponse:
    entries = await queries.list_audit_entries(db_session, page_request, user_id)
    return render_page(request, "console/audit_log.html", entries=entries, is_filtered=user_id is not None)


@router.post("/reports/{report_id}/dismiss", dependencies=CSRF_PROTECTION)
async def dismiss_report(
    report_id: UUID, moderator: Moderator, db_session: DbSession, return_path: ConsolePath = CONSOLE_PATH
) -> RedirectResponse:
    await service.dismiss_report(db_session, moderator.id, report_id)
    return RedirectResponse(return_path, status_code=303)


@router.post("/accounts/{user_id}/suspend", dependencies=CSRF_PROTECTION)
async def suspend_account(user_id: UUID, moderator: Moderator, db_session: DbSession) -> RedirectResponse:
    await service.suspend_account(db_session, moderator.id, user_id)
    return redirect_to_account(user_id)


@router.post("/accounts/{user_id}/reinstate", dependencies=CSRF_PROTECTION)
async def reinstate_account(user_id: UUID, moderator: Moderator, db_session: DbSession) -> RedirectResponse:
    await service.reinstate_account(db_session, moderator.id, user_id)
    return redirect_to_account(user_id)
