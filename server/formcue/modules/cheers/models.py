from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from formcue.modules.users.models import UserReference
from formcue.shared.models import Base, CreatedAt, UuidPrimaryKey


class Cheer(Base):
    __tablename__ = "cheers"
    __table_args__ = (Index(None, "recipient_id", "created_at"),)

    id: Mapped[UuidPrimaryKey]
    sender_id: Mapped[UserReference] = mapped_column(index=True)
    recipient_id: Mapped[UserReference]
    created_at: Mapped[CreatedAt]
