from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.modules.leaderboards.scores import refresh_scores
from formcue.modules.totals.models import DailyTotal
from formcue.modules.totals.schemas import DailyTotalUpdate
from formcue.modules.users.locks import lock_caller
from formcue.shared.clock import get_utc_date
from formcue.shared.errors import ApiError, ErrorCode
from formcue.shared.periods import DateRange, get_current_dates
from formcue.shared.queries import upsert_rows

# Covers a monthly challenge and the week for which its standings remain.
TOTALS_RETENTION = timedelta(days=45)
MAX_DEVICE_COUNT = 50


def get_retained_dates() -> DateRange:
    return DateRange(get_utc_date() - TOTALS_RETENTION, get_current_dates().end_date)


async def upsert_totals(db_session: AsyncSession, user_id: UUID, totals: list[DailyTotalUpdate]) -> None:
    user = await lock_caller(db_session, user_id)
    if not user.is_visible:
        raise ApiError(409, ErrorCode.NOT_VISIBLE, "Totals are accepted only while isVisible is true")

    # Other dates are skipped, not rejected: a write that was queued for weeks can hold both kinds.
    retained_dates = get_retained_dates()
    rows_by_key = {
        (total.device_id, total.date): {"user_id": user_id, **total.model_dump(by_alias=False)}
        for total in totals
        if total.date in retained_dates
    }
    await upsert_rows(db_session, DailyTotal, list(rows_by_key.values()))

    query = select(func.count(DailyTotal.device_id.distinct())).where(DailyTotal.user_id == user_id)
    device_count = (await db_session.scalars(query)).one()
    if device_count > MAX_DEVICE_COUNT:
        message = f"Totals can come from at most {MAX_DEVICE_COUNT} devices, got {device_count}"
        raise ApiError(409, ErrorCode.TOO_MANY_DEVICES, message)
    await refresh_scores(db_session, user)
