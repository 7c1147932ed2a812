from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from formcue.modules.users.models import UserReference
from formcue.shared.models import Base, CreatedAt, UuidPrimaryKey


class Invite(Base):
    __tablename__ = "invites"

    id: Mapped[UuidPrimaryKey]
    inviter_id: Mapped[UserReference] = mapped_column(index=True)
    # Not hashed: the inviter can list a link and share it again.
    token: Mapped[str] = mapped_column(unique=True)
    accepted_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]


class InviteGrant(Base):
    """Days of Pro. The app computes when they end."""

    __tablename__ = "invite_grants"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    days: Mapped[int]
    granted_at: Mapped[CreatedAt]


class InviteAcceptance(Base):
    __tablename__ = "invite_acceptances"

    invite_id: Mapped[UUID] = mapped_column(ForeignKey(Invite.id, ondelete="CASCADE"), primary_key=True)
    invitee_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    grant_id: Mapped[UUID | None] = mapped_column(ForeignKey(InviteGrant.id, ondelete="CASCADE"), index=True)


class RewardedAddress(Base):
    """The keyed hash of a deleted account's address, which stops a second invite reward."""

    __tablename__ = "rewarded_addresses"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]
