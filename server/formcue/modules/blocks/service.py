from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.modules.blocks.models import Block
from formcue.modules.friends.service import delete_friendship
from formcue.modules.users.locks import lock_user_pair
from formcue.modules.users.models import User
from formcue.modules.users.schemas import UserRead
from formcue.shared.errors import ApiError, ErrorCode
from formcue.shared.pagination import Page, PageRequest
from formcue.shared.queries import CALLER_ID, FETCH_COUNT, OFFSET, bind_page

BLOCKED_USERS_QUERY = (
    select(User)
    .join(Block, Block.blocked_id == User.id)
    .where(Block.blocker_id == CALLER_ID, User.deleted_at.is_(None))
    .order_by(Block.created_at.desc(), User.id)
    .offset(OFFSET)
    .limit(FETCH_COUNT)
)


async def list_blocked_users(
    db_session: AsyncSession, user_id: UUID, page_request: PageRequest
) -> Page[UserRead]:
    users = await db_session.scalars(BLOCKED_USERS_QUERY, bind_page(user_id, page_request))
    return page_request.create_page([UserRead.model_validate(user) for user in users])


async def block_user(db_session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    if blocked_id == blocker_id:
        raise ApiError(422, ErrorCode.VALIDATION_ERROR, "user_id must not be the caller's id")
    if await lock_user_pair(db_session, blocker_id, blocked_id) is None:
        return
    await db_session.execute(
        insert(Block).values(blocker_id=blocker_id, blocked_id=blocked_id).on_conflict_do_nothing()
    )
    await delete_friendship(db_session, blocker_id, blocked_id)


async def unblock_user(db_session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    await db_session.execute(
        delete(Block).where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
    )
