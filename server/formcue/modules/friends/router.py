from uuid import UUID

from fastapi import APIRouter

from formcue.modules.auth.dependencies import CurrentUser
from formcue.modules.friends import service
from formcue.modules.friends.schemas import FriendRead
from formcue.shared.dependencies import DbSession
from formcue.shared.pagination import Page, Pagination
from formcue.shared.periods import LocalDate

router = APIRouter(prefix="/friends", tags=["friends"])


@router.get("")
async def list_friends(
    current_user: CurrentUser, local_date: LocalDate, page_request: Pagination, db_session: DbSession
) -> Page[FriendRead]:
    """Lists friends, newest first, with their totals for the week of `date`."""
    return await service.list_friends(db_session, current_user.id, local_date, page_request)


@router.delete("/{user_id}", status_code=204)
async def remove_friend(user_id: UUID, current_user: CurrentUser, db_session: DbSession) -> None:
    await service.delete_friendship(db_session, current_user.id, user_id)
