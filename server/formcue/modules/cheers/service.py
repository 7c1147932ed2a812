from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.modules.blocks.queries import BLOCKED_IDS_QUERY
from formcue.modules.cheers.models import Cheer
from formcue.modules.cheers.schemas import CheerCreate, CheerRead
from formcue.modules.events.schemas import CheerReceivedEvent
from formcue.modules.events.service import queue_event
from formcue.modules.friends.queries import is_friend
from formcue.modules.users.locks import lock_user_pair
from formcue.modules.users.models import User
from formcue.modules.users.schemas import UserRead
from formcue.shared.clock import get_now
from formcue.shared.errors import ApiError, ErrorCode
from formcue.shared.pagination import Page, PageRequest
from formcue.shared.queries import CALLER_ID, FETCH_COUNT, OFFSET, bind_page
from formcue.shared.rate_limits import check_daily_limit

MAX_DAILY_CHEERS_PER_FRIEND = 3

CHEERS_QUERY = (
    select(Cheer.id, Cheer.created_at, User.id, User.display_name)
    .join(User, User.id == Cheer.sender_id)
    .where(Cheer.recipient_id == CALLER_ID, Cheer.sender_id.not_in(BLOCKED_IDS_QUERY), User.is_active)
    .order_by(Cheer.created_at.desc(), Cheer.id)
    .offset(OFFSET)
    .limit(FETCH_COUNT)
)


async def list_cheers(db_session: AsyncSession, user_id: UUID, page_request: PageRequest) -> Page[CheerRead]:
    rows = await db_session.execute(CHEERS_QUERY, bind_page(user_id, page_request))
    cheers = [
        CheerRead(id=cheer_id, sender=UserRead(id=sender_id, display_name=sender_name), created_at=created_at)
        for cheer_id, created_at, sender_id, sender_name in rows
    ]
    return page_request.create_page(cheers)


async def create_cheer(db_session: AsyncSession, sender: User, body: CheerCreate) -> None:
    recipient = await lock_user_pair(db_session, sender.id, body.recipient_id)
    if await db_session.get(Cheer, body.id):
        return
    if (
        recipient is None
        or not recipient.is_active
        or not await is_friend(db_session, sender.id, recipient.id)
    ):
        raise ApiError(404, ErrorCode.FRIEND_NOT_FOUND, f"recipientId {body.recipient_id} is not a friend")
    await check_daily_limit(
        db_session,
        MAX_DAILY_CHEERS_PER_FRIEND,
        Cheer.created_at,
        Cheer.sender_id == sender.id,
        Cheer.recipient_id == recipient.id,
    )

    cheer = CheerRead(id=body.id, sender=UserRead.model_validate(sender), created_at=get_now())
    await db_session.execute(
        insert(Cheer)
        .values(id=cheer.id, sender_id=sender.id, recipient_id=recipient.id, created_at=cheer.created_at)
        .on_conflict_do_nothing()
    )
    queue_event(db_session, [recipient.id], CheerReceivedEvent(cheer=cheer))
