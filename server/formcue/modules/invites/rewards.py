"""The days of Pro that an inviter and a new member receive."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.modules.events.schemas import RewardGrantedEvent
from formcue.modules.events.service import queue_event
from formcue.modules.invites.models import Invite, InviteGrant, RewardedAddress
from formcue.modules.users.models import User
from formcue.modules.users.schemas import InviteGrantRead
from formcue.shared.clock import get_now
from formcue.shared.queries import CALLER_ID, upsert_rows

REWARD_DAYS = 7
REWARDED_ADDRESS_RETENTION = timedelta(days=29)

GRANTS_QUERY = select(InviteGrant).where(InviteGrant.user_id == CALLER_ID).order_by(InviteGrant.granted_at)


async def list_grants(db_session: AsyncSession, user_id: UUID) -> list[InviteGrantRead]:
    grants = await db_session.scalars(GRANTS_QUERY, {"caller_id": user_id})
    return [InviteGrantRead.model_validate(grant) for grant in grants]


async def create_grant(db_session: AsyncSession, user_id: UUID) -> InviteGrant:
    grant = InviteGrant(user_id=user_id, days=REWARD_DAYS)
    db_session.add(grant)
    await db_session.flush()
    queue_event(db_session, [user_id], RewardGrantedEvent(grant=InviteGrantRead.model_validate(grant)))
    return grant


async def grant_reward(db_session: AsyncSession, invite: Invite, locked_invitee: User) -> InviteGrant | None:
    """Rewards both users if the invitee is eligible, and returns the invitee's grant."""
    if locked_invitee.has_invitee_reward or locked_invitee.created_at < invite.created_at:
        return None
    locked_invitee.has_invitee_reward = True
    await create_grant(db_session, invite.inviter_id)
    return await create_grant(db_session, locked_invitee.id)


async def retain_rewarded_address(db_session: AsyncSession, email_hash: str) -> None:
    row = {"email_hash": email_hash, "expires_at": get_now() + REWARDED_ADDRESS_RETENTION}
    await upsert_rows(db_session, RewardedAddress, [row])


async def is_rewarded_address(db_session: AsyncSession, email_hash: str) -> bool:
    return await db_session.get(RewardedAddress, email_hash) is not None
