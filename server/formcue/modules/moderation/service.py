"""Moderators' decisions. Repeating one changes nothing and adds no audit entry."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.modules.moderation.models import AuditAction, AuditEntry
from formcue.modules.moderation.queries import get_account
from formcue.modules.reports.models import Report, ReportStatus
from formcue.modules.users.locks import lock_user_pair
from formcue.modules.users.models import User
from formcue.modules.users.service import set_active
from formcue.shared.errors import ApiError, ErrorCode


async def lock_target_user(db_session: AsyncSession, moderator_id: UUID, user_id: UUID) -> User:
    if user_id == moderator_id:
        raise ApiError(403, ErrorCode.FORBIDDEN, "Another moderator has to decide about your own account.")
    await lock_user_pair(db_session, moderator_id, user_id)
    return await get_account(db_session, user_id)


def record_action(db_session: AsyncSession, moderator_id: UUID, user_id: UUID, action: AuditAction) -> None:
    db_session.add(AuditEntry(moderator_id=moderator_id, target_user_id=user_id, action=action))


async def dismiss_report(db_session: AsyncSession, moderator_id: UUID, report_id: UUID) -> None:
    report = await db_session.get(Report, report_id)
    if report is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"No report has the id {report_id}")
    await lock_target_user(db_session, moderator_id, report.target_user_id)
    await db_session.refresh(report)
    if report.status is ReportStatus.OPEN:
        report.status = ReportStatus.DISMISSED
        record_action(db_session, moderator_id, report.target_user_id, AuditAction.DISMISS_REPORT)


async def suspend_account(db_session: AsyncSession, moderator_id: UUID, user_id: UUID) -> None:
    """Also marks the account's open reports as actioned."""
    user = await lock_target_user(db_session, moderator_id, user_id)
    await db_session.execute(
        update(Report)
        .where(Report.target_user_id == user_id, Report.status == ReportStatus.OPEN)
        .values(status=ReportStatus.ACTIONED)
    )
    if user.is_active:
        await set_active(db_session, user, is_active=False)
        record_action(db_session, moderator_id, user_id, AuditAction.SUSPEND_ACCOUNT)


async def reinstate_account(db_session: AsyncSession, moderator_id: UUID, user_id: UUID) -> None:
    user = await lock_target_user(db_session, moderator_id, user_id)
    if not user.is_active:
        await set_active(db_session, user, is_active=True)
        record_action(db_session, moderator_id, user_id, AuditAction.REINSTATE_ACCOUNT)
