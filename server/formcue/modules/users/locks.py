"""Row locks that serialize the writes of one user, or between two users, until the transaction ends."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.modules.users.models import User
from formcue.shared.errors import ApiError, ErrorCode


async def lock_users(db_session: AsyncSession, caller_id: UUID, *other_ids: UUID) -> dict[UUID, User]:
    """Locks and reloads the users that exist, in id order, which prevents deadlocks."""
    query = (
        select(User)
        .where(User.id.in_([caller_id, *other_ids]), User.deleted_at.is_(None))
        .order_by(User.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    users_by_id = {user.id: user for user in await db_session.scalars(query)}
    if caller_id not in users_by_id:
        raise ApiError(401, ErrorCode.UNAUTHORIZED, "The account was deleted during the request")
    return users_by_id


async def lock_caller(db_session: AsyncSession, caller_id: UUID) -> User:
    return (await lock_users(db_session, caller_id))[caller_id]


async def lock_user_pair(db_session: AsyncSession, caller_id: UUID, other_id: UUID) -> User | None:
    """Locks both users. Returns the one with other_id, or None if it is unknown or deleted."""
    return (await lock_users(db_session, caller_id, other_id)).get(other_id)
