from sqlalchemy.orm import Mapped, mapped_column

from formcue.modules.users.models import UserReference
from formcue.shared.models import Base, CreatedAt


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UserReference] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreatedAt]
