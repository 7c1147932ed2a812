from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.modules.blocks.models import Block
from formcue.shared.queries import CALLER_ID

# The users whom the caller has blocked, and those who have blocked the caller.
BLOCKED_IDS_QUERY = union(
    select(Block.blocked_id).where(Block.blocker_id == CALLER_ID),
    select(Block.blocker_id).where(Block.blocked_id == CALLER_ID),
)


async def is_blocked(db_session: AsyncSession, user_id: UUID, other_id: UUID) -> bool:
    """Returns whether either user has blocked the other."""
    return other_id in await db_session.scalars(BLOCKED_IDS_QUERY, {"caller_id": user_id})
