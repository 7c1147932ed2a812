from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column, relationship

from formcue.modules.users.models import OptionalUserReference, User
from formcue.shared.models import Base, CreatedAt, UuidPrimaryKey


class AuditAction(StrEnum):
    DISMISS_REPORT = auto()
    SUSPEND_ACCOUNT = auto()
    REINSTATE_ACCOUNT = auto()


class AuditEntry(Base):
    """Holds no text, so that it identifies nobody once its accounts are erased."""

    __tablename__ = "audit_entries"

    id: Mapped[UuidPrimaryKey]
    moderator_id: Mapped[OptionalUserReference]
    target_user_id: Mapped[OptionalUserReference]
    action: Mapped[AuditAction]
    created_at: Mapped[CreatedAt] = mapped_column(index=True)

    moderator: Mapped[User | None] = relationship(foreign_keys="AuditEntry.moderator_id", lazy="joined")
    target_user: Mapped[User | None] = relationship(foreign_keys="AuditEntry.target_user_id", lazy="joined")
