from fastapi import APIRouter

from formcue.modules.auth.dependencies import CurrentUser
from formcue.modules.cheers import service
from formcue.modules.cheers.schemas import CheerCreate, CheerRead
from formcue.shared.dependencies import DbSession
from formcue.shared.pagination import Page, Pagination

router = APIRouter(prefix="/cheers", tags=["cheers"])


@router.get("")
async def list_cheers(
    current_user: CurrentUser, page_request: Pagination, db_session: DbSession
) -> Page[CheerRead]:
    """Lists the cheers that the caller has received, newest first."""
    return await service.list_cheers(db_session, current_user.id, page_request)


@router.post("", status_code=204)
async def create_cheer(body: CheerCreate, current_user: CurrentUser, db_session: DbSession) -> None:
    """Errors: friend_not_found, rate_limited."""
    await service.create_cheer(db_session, current_user, body)
