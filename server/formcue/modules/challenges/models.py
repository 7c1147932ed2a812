from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from formcue.modules.leaderboards.boards import Board
from formcue.modules.leaderboards.models import BoardKey
from formcue.modules.totals.schemas import Metric
from formcue.modules.users.models import UserReference
from formcue.shared.models import Base, UuidPrimaryKey
from formcue.shared.periods import DateRange, Period


class Challenge(Base):
    __tablename__ = "challenges"

    id: Mapped[UuidPrimaryKey]
    board_key: Mapped[BoardKey] = mapped_column(unique=True)
    period: Mapped[Period]
    metric: Mapped[Metric]
    target: Mapped[int]
    start_date: Mapped[date]
    end_date: Mapped[date]

    def get_board(self) -> Board:
        return Board("challenge", self.period, self.metric, DateRange(self.start_date, self.end_date))


class ChallengeParticipant(Base):
    __tablename__ = "challenge_participants"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    challenge_id: Mapped[UUID] = mapped_column(
        ForeignKey(Challenge.id, ondelete="CASCADE"), primary_key=True, index=True
    )
