from datetime import date
from enum import StrEnum, auto

from formcue.modules.users.schemas import UserRead
from formcue.shared.pagination import Page
from formcue.shared.schemas import ApiModel


class LeaderboardScope(StrEnum):
    FRIENDS = auto()
    EVERYONE = auto()


class LeaderboardEntryRead(ApiModel):
    """Equal values share a rank."""

    rank: int
    user: UserRead
    value: int


class LeaderboardRead(Page[LeaderboardEntryRead]):
    """`me` is the caller's entry on any page, or null if the caller is not ranked."""

    me: LeaderboardEntryRead | None
    participant_count: int
    start_date: date
    end_date: date
