from datetime import date
from uuid import UUID

from formcue.modules.totals.schemas import Metric
from formcue.shared.periods import Period
from formcue.shared.schemas import ApiModel


class ChallengeRead(ApiModel):
    """Both dates are inclusive. `progress` is null unless the caller has joined and is visible."""

    id: UUID
    period: Period
    metric: Metric
    target: int
    start_date: date
    end_date: date
    participant_count: int
    is_joined: bool
    progress: int | None
