from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from formcue.shared.models import Base, CreatedAt, UuidPrimaryKey

# The row is erased with its user.
UserReference = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
# The row outlives its user.
OptionalUserReference = Annotated[
    UUID | None, mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
]


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "email", unique=True, postgresql_where=text("deleted_at IS NULL")),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str]
    display_name: Mapped[str]
    is_visible: Mapped[bool] = mapped_column(default=False)
    has_invitee_reward: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
    deleted_at: Mapped[datetime | None]

    # fastapi-users' user protocol names the rest. A suspended or deleted user is inactive, and a moderator
    # is a superuser. Signing in by code verifies the address and needs no password.
    is_active: Mapped[bool] = mapped_column(default=True)
    is_superuser: Mapped[bool] = mapped_column(default=False)
    is_verified = True
    hashed_password = ""
