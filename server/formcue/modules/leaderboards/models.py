from typing import Annotated

from sqlalchemy import Index, Text, desc
from sqlalchemy.orm import Mapped, mapped_column

from formcue.modules.users.models import UserReference
from formcue.shared.models import Base

# The C collation sorts keys by the ISO date that they start with. See boards.py.
BoardKey = Annotated[str, mapped_column(Text(collation="C"))]

WIDE_BUCKET_WIDTH = 100
BUCKET_WIDTHS = (1, WIDE_BUCKET_WIDTH)


class Score(Base):
    """A user's total on a board. Hidden, suspended and deleted users have no rows."""

    __tablename__ = "scores"
    __table_args__ = (Index("ix_scores_ranking", "board_key", desc("value"), "user_id"),)

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    board_key: Mapped[BoardKey] = mapped_column(primary_key=True)
    value: Mapped[int]


class ScoreBucket(Base):
    """A histogram of a board's scores, at each of BUCKET_WIDTHS.

    A rank is the sum of the wide buckets above a score and of the narrow buckets up to the first of those,
    so its cost does not grow with the number of users.
    """

    __tablename__ = "score_buckets"

    board_key: Mapped[BoardKey] = mapped_column(primary_key=True)
    width: Mapped[int] = mapped_column(primary_key=True)
    lower_bound: Mapped[int] = mapped_column(primary_key=True)
    user_count: Mapped[int]
