"""Calendar weeks and months. Totals carry the user's local date, so periods have no time zone."""

from calendar import monthrange
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum, auto
from typing import Annotated

from fastapi import Depends, Query

from formcue.shared.clock import get_utc_date


class Period(StrEnum):
    WEEK = auto()
    MONTH = auto()


@dataclass(frozen=True, order=True)
class DateRange:
    """Both dates are inclusive."""

    start_date: date
    end_date: date

    def __contains__(self, day: date) -> bool:
        return self.start_date <= day <= self.end_date


def get_period_range(period: Period, day: date) -> DateRange:
    """Returns the week (Monday to Sunday) or the month that contains day."""
    if period is Period.WEEK:
        monday = day - timedelta(days=day.weekday())
        return DateRange(monday, monday + timedelta(days=6))
    _, day_count = monthrange(day.year, day.month)
    return DateRange(day.replace(day=1), day.replace(day=day_count))


def get_current_dates() -> DateRange:
    """Returns the range of dates that can be today in some time zone."""
    utc_date = get_utc_date()
    return DateRange(utc_date - timedelta(days=1), utc_date + timedelta(days=1))


async def get_local_date(
    local_date: Annotated[
        date | None, Query(alias="date", description="The caller's local date. Defaults to the UTC date.")
    ] = None,
) -> date:
    """Returns local_date, or the UTC date if local_date is missing or is today in no time zone."""
    return local_date if local_date and local_date in get_current_dates() else get_utc_date()


LocalDate = Annotated[date, Depends(get_local_date)]
