from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.modules.reports.models import Report
from formcue.modules.reports.schemas import ReportCreate
from formcue.modules.users.locks import lock_user_pair
from formcue.shared.errors import ApiError, ErrorCode
from formcue.shared.rate_limits import check_daily_limit

MAX_DAILY_REPORTS = 20


async def create_report(db_session: AsyncSession, reporter_id: UUID, body: ReportCreate) -> None:
    if body.target_user_id == reporter_id:
        raise ApiError(422, ErrorCode.VALIDATION_ERROR, "targetUserId must not be the caller's id")
    target_user = await lock_user_pair(db_session, reporter_id, body.target_user_id)
    if await db_session.get(Report, body.id):
        return
    if target_user is None:
        raise ApiError(404, ErrorCode.USER_NOT_FOUND, f"No account has the id {body.target_user_id}")
    await check_daily_limit(
        db_session, MAX_DAILY_REPORTS, Report.created_at, Report.reporter_id == reporter_id
    )

    await db_session.execute(
        insert(Report)
        .values(
            **body.model_dump(by_alias=False), reporter_id=reporter_id, reported_name=target_user.display_name
        )
        .on_conflict_do_nothing()
    )
