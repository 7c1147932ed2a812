from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.modules.challenges.models import Challenge
from formcue.modules.leaderboards.boards import Board
from formcue.modules.totals.schemas import Metric
from formcue.shared.clock import get_utc_date
from formcue.shared.periods import Period, get_period_range

TARGETS = {
    (Period.WEEK, Metric.REPS): 500,
    (Period.WEEK, Metric.MINUTES): 150,
    (Period.MONTH, Metric.REPS): 2500,
    (Period.MONTH, Metric.CALORIES): 3000,
}
# From yesterday, which is still today in western time zones, to a week ahead, which outlasts a worker outage.
DAY_OFFSETS = range(-1, 8)


async def create_upcoming_challenges(db_session: AsyncSession) -> None:
    days = [get_utc_date() + timedelta(days=offset) for offset in DAY_OFFSETS]
    rows = [
        {
            "board_key": Board("challenge", period, metric, dates).get_key(),
            "period": period,
            "metric": metric,
            "target": target,
            "start_date": dates.start_date,
            "end_date": dates.end_date,
        }
        for (period, metric), target in TARGETS.items()
        for dates in sorted({get_period_range(period, day) for day in days})
    ]
    await db_session.execute(insert(Challenge).on_conflict_do_nothing(), rows)
