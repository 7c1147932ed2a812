"""A board ranks users by one metric over a date range. Each leaderboard and each challenge has one."""

from dataclasses import dataclass
from datetime import date, timedelta
from typing import Literal

from formcue.modules.totals.schemas import Metric
from formcue.shared.clock import get_utc_date
from formcue.shared.periods import DateRange, Period, get_current_dates, get_period_range

BOARD_RETENTION = timedelta(days=7)


@dataclass(frozen=True)
class Board:
    kind: Literal["leaderboard", "challenge"]
    period: Period
    metric: Metric
    dates: DateRange

    def get_key(self) -> str:
        return f"{self.dates.end_date}:{self.kind}:{self.period}:{self.metric}"


def get_min_board_key() -> str:
    """Returns a string that sorts after the keys of expired boards and before all other keys."""
    return str(get_utc_date() - BOARD_RETENTION)


def get_period_board(period: Period, metric: Metric, day: date) -> Board:
    return Board("leaderboard", period, metric, get_period_range(period, day))


def list_current_boards() -> set[Board]:
    """Returns the leaderboards that are running in any time zone."""
    current_dates = get_current_dates()
    return {
        get_period_board(period, metric, day)
        for period in Period
        for metric in Metric
        for day in (current_dates.start_date, current_dates.end_date)
    }
