from datetime import datetime
from uuid import UUID

from formcue.modules.users.schemas import UserRead
from formcue.shared.schemas import ApiModel


class CheerCreate(ApiModel):
    """The client generates `id`, and repeats it in a replay."""

    id: UUID
    recipient_id: UUID


class CheerRead(ApiModel):
    id: UUID
    sender: UserRead
    created_at: datetime
