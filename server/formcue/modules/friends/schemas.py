from datetime import datetime

from formcue.modules.totals.schemas import Totals
from formcue.modules.users.schemas import UserRead


class FriendRead(UserRead):
    """`weekTotals` is null while the friend is hidden."""

    friends_since: datetime
    week_totals: Totals | None
