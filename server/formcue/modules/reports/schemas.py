from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from formcue.modules.reports.models import ReportReason
from formcue.shared.schemas import ApiModel


class ReportCreate(ApiModel):
    """The client generates `id`, and repeats it in a replay."""

    id: UUID
    target_user_id: UUID
    reason: ReportReason
    # PostgreSQL cannot store NUL in text.
    text: Annotated[str, StringConstraints(strip_whitespace=True, max_length=300, pattern=r"^[^\x00]*$")] = ""
