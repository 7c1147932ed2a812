from sqlalchemy.orm import Mapped, mapped_column

from formcue.modules.users.models import UserReference
from formcue.shared.models import Base, CreatedAt


class Friendship(Base):
    """Each friendship has two rows, one in each direction."""

    __tablename__ = "friendships"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    friend_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreatedAt]
