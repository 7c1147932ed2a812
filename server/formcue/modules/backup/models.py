from sqlalchemy.orm import Mapped, mapped_column

from formcue.modules.users.models import UserReference
from formcue.shared.models import Base, CreatedAt


class Backup(Base):
    """One revision of a user's backup. The server treats its content as opaque bytes."""

    __tablename__ = "backups"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(primary_key=True)
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    created_at: Mapped[CreatedAt]
