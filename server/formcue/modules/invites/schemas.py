from datetime import datetime
from uuid import UUID

from formcue.modules.users.schemas import InviteGrantRead, UserRead
from formcue.shared.schemas import ApiModel


class InviteRead(ApiModel):
    id: UUID
    token: str
    url: str
    accepted_count: int
    max_accepted_count: int
    created_at: datetime
    expires_at: datetime


class InvitePreviewRead(ApiModel):
    inviter_name: str
    reward_days: int
    expires_at: datetime


class InviteAcceptanceRead(ApiModel):
    """`grant` is null if the caller's account is older than the invite or was rewarded before."""

    friend: UserRead
    grant: InviteGrantRead | None
