from fastapi import APIRouter

from formcue.modules.auth.dependencies import CurrentUser
from formcue.modules.totals import service
from formcue.modules.totals.schemas import TotalsUpdate
from formcue.shared.dependencies import DbSession

router = APIRouter(prefix="/totals", tags=["totals"])


@router.put("", status_code=204)
async def upsert_totals(body: TotalsUpdate, current_user: CurrentUser, db_session: DbSession) -> None:
    """Replaces the totals of each device and date. Future dates and those over 45 days old are ignored.

    Errors: not_visible, too_many_devices.
    """
    await service.upsert_totals(db_session, current_user.id, body.items)
