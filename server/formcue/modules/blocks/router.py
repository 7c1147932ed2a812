from uuid import UUID

from fastapi import APIRouter

from formcue.modules.auth.dependencies import CurrentUser
from formcue.modules.blocks import service
from formcue.modules.users.schemas import UserRead
from formcue.shared.dependencies import DbSession
from formcue.shared.pagination import Page, Pagination

router = APIRouter(prefix="/blocks", tags=["blocks"])


@router.get("")
async def list_blocked_users(
    current_user: CurrentUser, page_request: Pagination, db_session: DbSession
) -> Page[UserRead]:
    return await service.list_blocked_users(db_session, current_user.id, page_request)


@router.put("/{user_id}", status_code=204)
async def block_user(user_id: UUID, current_user: CurrentUser, db_session: DbSession) -> None:
    """Ends the friendship and hides each user from the other. An unknown user_id is ignored."""
    await service.block_user(db_session, current_user.id, user_id)


@router.delete("/{user_id}", status_code=204)
async def unblock_user(user_id: UUID, current_user: CurrentUser, db_session: DbSession) -> None:
    await service.unblock_user(db_session, current_user.id, user_id)
