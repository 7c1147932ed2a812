import datetime

from sqlalchemy.orm import Mapped, mapped_column

from formcue.modules.users.models import UserReference
from formcue.shared.models import Base


class DailyTotal(Base):
    """What one device recorded on one local date."""

    __tablename__ = "daily_totals"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True, index=True)
    device_id: Mapped[str] = mapped_column(primary_key=True)
    reps: Mapped[int]
    minutes: Mapped[int]
    calories: Mapped[int]
