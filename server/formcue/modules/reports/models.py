from enum import StrEnum, auto

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from formcue.modules.users.models import OptionalUserReference, User, UserReference
from formcue.shared.models import Base, CreatedAt, UuidPrimaryKey


class ReportReason(StrEnum):
    HARASSMENT = auto()
    INAPPROPRIATE_NAME = auto()
    CHEATING = auto()
    SPAM = auto()
    OTHER = auto()


class ReportStatus(StrEnum):
    OPEN = auto()
    ACTIONED = auto()
    DISMISSED = auto()


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (Index(None, "status", "created_at"),)

    id: Mapped[UuidPrimaryKey]
    reporter_id: Mapped[OptionalUserReference]
    target_user_id: Mapped[UserReference] = mapped_column(index=True)
    # The target's name at the time of the report, so that a rename does not remove the evidence.
    reported_name: Mapped[str]
    reason: Mapped[ReportReason]
    text: Mapped[str]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    created_at: Mapped[CreatedAt]

    reporter: Mapped[User | None] = relationship(foreign_keys="Report.reporter_id", lazy="raise")
    target_user: Mapped[User] = relationship(foreign_keys="Report.target_user_id", lazy="raise")
