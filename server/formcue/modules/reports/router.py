from fastapi import APIRouter

from formcue.modules.auth.dependencies import CurrentUser
from formcue.modules.reports import service
from formcue.modules.reports.schemas import ReportCreate
from formcue.shared.dependencies import DbSession

router = APIRouter(prefix="/reports", tags=["reports"])


@router.post("", status_code=204)
async def create_report(body: ReportCreate, current_user: CurrentUser, db_session: DbSession) -> None:
    """A block does not prevent a report. Errors: user_not_found, rate_limited."""
    await service.create_report(db_session, current_user.id, body)
