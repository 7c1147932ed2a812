from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.modules.friends.models import Friendship
from formcue.shared.queries import CALLER_ID

FRIEND_IDS_QUERY = select(Friendship.friend_id).where(Friendship.user_id == CALLER_ID)


async def list_friend_ids(db_session: AsyncSession, user_id: UUID) -> list[UUID]:
    return list(await db_session.scalars(FRIEND_IDS_QUERY, {"caller_id": user_id}))


async def is_friend(db_session: AsyncSession, user_id: UUID, other_id: UUID) -> bool:
    return await db_session.get(Friendship, (user_id, other_id)) is not None
