import datetime
from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field

from formcue.shared.schemas import ApiModel

Amount = Annotated[int, Field(ge=0, le=10_000_000)]


class Metric(StrEnum):
    REPS = auto()
    MINUTES = auto()
    CALORIES = auto()


class Totals(ApiModel):
    reps: Amount
    minutes: Amount
    calories: Amount


class DailyTotalUpdate(Totals):
    """`deviceId` is the device that recorded the sessions, and `date` is their local date."""

    device_id: Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
    date: datetime.date


class TotalsUpdate(ApiModel):
    items: Annotated[list[DailyTotalUpdate], Field(max_length=500)]
