from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from formcue.modules.users.display_names import normalize_display_name
from formcue.shared.schemas import ApiModel

DisplayName = Annotated[
    str,
    # Unicode normalization takes quadratic time in the number of combining marks, so max_length comes first.
    Field(min_length=1, max_length=200, description="1 to 40 characters after whitespace is collapsed."),
    AfterValidator(normalize_display_name),
]


class UserRead(ApiModel):
    """What other users see of an account."""

    id: UUID
    display_name: str


class InviteGrantRead(ApiModel):
    id: UUID
    granted_at: datetime
    days: int


class ProfileRead(UserRead):
    email: str
    is_visible: bool
    created_at: datetime
    invite_grants: list[InviteGrantRead]


class ProfileUpdate(ApiModel):
    display_name: DisplayName


class VisibilityUpdate(ApiModel):
    is_visible: bool
