from collections import Counter
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from formcue.modules.moderation.models import AuditEntry
from formcue.modules.reports.models import Report, ReportReason, ReportStatus
from formcue.modules.users.models import User
from formcue.shared.errors import ApiError, ErrorCode
from formcue.shared.pagination import Page, PageRequest
from formcue.shared.queries import fetch_page

REPORTS_QUERY = (
    select(Report)
    .join(Report.target_user)
    .where(User.deleted_at.is_(None))
    .options(contains_eager(Report.target_user), joinedload(Report.reporter))
)


async def list_reports(
    db_session: AsyncSession, status: ReportStatus, reason: ReportReason | None, page_request: PageRequest
) -> Page[Report]:
    """Lists open reports oldest first, and closed reports newest first."""
    order = Report.created_at.asc() if status is ReportStatus.OPEN else Report.created_at.desc()
    query = REPORTS_QUERY.where(Report.status == status).order_by(order)
    if reason:
        query = query.where(Report.reason == reason)
    return await fetch_page(db_session, query, page_request)


async def list_account_reports(
    db_session: AsyncSession, user_id: UUID, page_request: PageRequest
) -> Page[Report]:
    query = REPORTS_QUERY.where(Report.target_user_id == user_id).order_by(Report.created_at.desc())
    return await fetch_page(db_session, query, page_request)


async def count_reports_by_status(
    db_session: AsyncSession, target_user_id: UUID | None = None
) -> Counter[ReportStatus]:
    query = select(Report.status, func.count()).join(Report.target_user).where(User.deleted_at.is_(None))
    if target_user_id:
        query = query.where(Report.target_user_id == target_user_id)
    return Counter(dict((await db_session.execute(query.group_by(Report.status))).all()))


async def list_audit_entries(
    db_session: AsyncSession, page_request: PageRequest, target_user_id: UUID | None
) -> Page[AuditEntry]:
    query = select(AuditEntry).order_by(AuditEntry.created_at.desc())
    if target_user_id:
        query = query.where(AuditEntry.target_user_id == target_user_id)
    return await fetch_page(db_session, query, page_request)


async def get_account(db_session: AsyncSession, user_id: UUID) -> User:
    user = await db_session.scalar(select(User).where(User.id == user_id, User.deleted_at.is_(None)))
    if user is None:
        raise ApiError(404, ErrorCode.USER_NOT_FOUND, f"No account has the id {user_id}")
    return user
