from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.config.settings import Settings
from formcue.modules.auth.models import AccessToken, SignInCode
from formcue.modules.events.schemas import FriendsChangedEvent
from formcue.modules.events.service import queue_event, queue_reauthentication
from formcue.modules.friends.queries import list_friend_ids
from formcue.modules.invites.rewards import list_grants, retain_rewarded_address
from formcue.modules.leaderboards.scores import queue_leaderboard_event, refresh_scores
from formcue.modules.users.display_names import check_display_name
from formcue.modules.users.locks import lock_caller
from formcue.modules.users.models import User
from formcue.modules.users.schemas import ProfileRead
from formcue.shared.clock import get_now
from formcue.shared.hashing import hash_secret


async def get_profile(db_session: AsyncSession, user: User) -> ProfileRead:
    return ProfileRead(
        id=user.id,
        display_name=user.display_name,
        email=user.email,
        is_visible=user.is_visible,
        created_at=user.created_at,
        invite_grants=await list_grants(db_session, user.id),
    )


async def notify_friends(db_session: AsyncSession, user_id: UUID) -> None:
    queue_event(db_session, await list_friend_ids(db_session, user_id), FriendsChangedEvent())


async def set_display_name(db_session: AsyncSession, user_id: UUID, display_name: str) -> None:
    check_display_name(display_name)
    user = await lock_caller(db_session, user_id)
    user.display_name = display_name
    await notify_friends(db_session, user_id)


async def set_visibility(db_session: AsyncSession, user_id: UUID, is_visible: bool) -> None:
    user = await lock_caller(db_session, user_id)
    user.is_visible = is_visible
    if not await refresh_scores(db_session, user):
        # A visible user without scores is still on their friends' leaderboards.
        await queue_leaderboard_event(db_session, user_id)


async def set_active(db_session: AsyncSession, locked_user: User, is_active: bool) -> None:
    """An inactive user cannot call the API, loses their WebSockets and is in no other user's lists."""
    locked_user.is_active = is_active
    queue_reauthentication(db_session, locked_user.id)
    await notify_friends(db_session, locked_user.id)
    await refresh_scores(db_session, locked_user)


async def delete_account(db_session: AsyncSession, settings: Settings, user_id: UUID) -> None:
    """Closes the account at once. The erase_deleted_accounts job erases its rows and files."""
    user = await lock_caller(db_session, user_id)
    user.deleted_at = get_now()
    email_hash = hash_secret(settings, user.email)
    await db_session.execute(delete(AccessToken).where(AccessToken.user_id == user_id))
    await db_session.execute(delete(SignInCode).where(SignInCode.email_hash == email_hash))
    if user.has_invitee_reward:
        await retain_rewarded_address(db_session, email_hash)
    await set_active(db_session, user, is_active=False)
