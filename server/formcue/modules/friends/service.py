from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, delete, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.modules.events.schemas import FriendAddedEvent, FriendsChangedEvent
from formcue.modules.events.service import queue_event
from formcue.modules.friends.models import Friendship
from formcue.modules.friends.queries import is_friend
from formcue.modules.friends.schemas import FriendRead
from formcue.modules.leaderboards.boards import get_period_board
from formcue.modules.leaderboards.queries import select_user_score
from formcue.modules.totals.schemas import Metric, Totals
from formcue.modules.users.locks import lock_user_pair
from formcue.modules.users.models import User
from formcue.modules.users.schemas import UserRead
from formcue.shared.pagination import Page, PageRequest
from formcue.shared.periods import Period
from formcue.shared.queries import CALLER_ID, FETCH_COUNT, OFFSET, bind_page

FRIENDS_QUERY = (
    select(
        User.id,
        User.display_name,
        User.is_visible,
        Friendship.created_at,
        select_user_score(bindparam("reps_board_key")),
        select_user_score(bindparam("minutes_board_key")),
        select_user_score(bindparam("calories_board_key")),
    )
    .join(Friendship, Friendship.friend_id == User.id)
    .where(Friendship.user_id == CALLER_ID, User.is_active)
    .order_by(Friendship.created_at.desc(), User.id)
    .offset(OFFSET)
    .limit(FETCH_COUNT)
)


async def list_friends(
    db_session: AsyncSession, user_id: UUID, local_date: date, page_request: PageRequest
) -> Page[FriendRead]:
    board_keys = {
        f"{metric}_board_key": get_period_board(Period.WEEK, metric, local_date).get_key()
        for metric in Metric
    }
    rows = await db_session.execute(FRIENDS_QUERY, bind_page(user_id, page_request) | board_keys)
    friends = [
        FriendRead(
            id=friend_id,
            display_name=display_name,
            friends_since=friends_since,
            week_totals=Totals(reps=reps, minutes=minutes, calories=calories) if is_visible else None,
        )
        for friend_id, display_name, is_visible, friends_since, reps, minutes, calories in rows
    ]
    return page_request.create_page(friends)


async def create_friendship(db_session: AsyncSession, locked_user: User, locked_other: User) -> None:
    if await is_friend(db_session, locked_user.id, locked_other.id):
        return
    for user, friend in ((locked_user, locked_other), (locked_other, locked_user)):
        db_session.add(Friendship(user_id=user.id, friend_id=friend.id))
        queue_event(db_session, [user.id], FriendAddedEvent(friend=UserRead.model_validate(friend)))


async def delete_friendship(db_session: AsyncSession, user_id: UUID, friend_id: UUID) -> None:
    await lock_user_pair(db_session, user_id, friend_id)
    deleted_ids = await db_session.scalars(
        delete(Friendship)
        .where(
            tuple_(Friendship.user_id, Friendship.friend_id).in_([(user_id, friend_id), (friend_id, user_id)])
        )
        .returning(Friendship.user_id)
    )
    queue_event(db_session, list(deleted_ids), FriendsChangedEvent())
