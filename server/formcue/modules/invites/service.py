import re
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.config.settings import Settings
from formcue.modules.blocks.queries import is_blocked
from formcue.modules.friends.queries import is_friend
from formcue.modules.friends.service import create_friendship
from formcue.modules.invites.models import Invite, InviteAcceptance, InviteGrant
from formcue.modules.invites.rewards import REWARD_DAYS, grant_reward
from formcue.modules.invites.schemas import InviteAcceptanceRead, InvitePreviewRead, InviteRead
from formcue.modules.users.locks import lock_caller, lock_user_pair
from formcue.modules.users.models import User
from formcue.shared.clock import get_now
from formcue.shared.errors import ApiError, ErrorCode
from formcue.shared.pagination import Page, PageRequest
from formcue.shared.queries import fetch_page

INVITE_LIFETIME = timedelta(days=14)
INVITE_REUSE_AGE = timedelta(days=1)
MAX_ACCEPTED_COUNT = 20
# Hexadecimal, because messaging apps drop a trailing "-" or "_" from a link.
TOKEN_BYTES = 12
TOKEN_PATTERN = re.compile("[0-9a-f]+")


def serialize_invite(settings: Settings, invite: Invite) -> InviteRead:
    return InviteRead(
        id=invite.id,
        token=invite.token,
        url=settings.build_public_url(f"/invite/{invite.token}"),
        accepted_count=invite.accepted_count,
        max_accepted_count=MAX_ACCEPTED_COUNT,
        created_at=invite.created_at,
        expires_at=invite.expires_at,
    )


def select_usable_invites(inviter_id: UUID) -> Select[Invite]:
    return (
        select(Invite)
        .where(
            Invite.inviter_id == inviter_id,
            Invite.expires_at > get_now(),
            Invite.accepted_count < MAX_ACCEPTED_COUNT,
        )
        .order_by(Invite.created_at.desc())
    )


async def list_invites(
    db_session: AsyncSession, settings: Settings, inviter_id: UUID, page_request: PageRequest
) -> Page[InviteRead]:
    page = await fetch_page(db_session, select_usable_invites(inviter_id), page_request)
    invites = [serialize_invite(settings, invite) for invite in page.items]
    return Page(items=invites, next_offset=page.next_offset)


async def create_invite(db_session: AsyncSession, settings: Settings, inviter_id: UUID) -> InviteRead:
    await lock_caller(db_session, inviter_id)
    invite = await db_session.scalar(
        select_usable_invites(inviter_id).where(
            Invite.accepted_count == 0, Invite.created_at > get_now() - INVITE_REUSE_AGE
        )
    )
    if invite is None:
        token = secrets.token_hex(TOKEN_BYTES)
        invite = Invite(inviter_id=inviter_id, token=token, expires_at=get_now() + INVITE_LIFETIME)
        db_session.add(invite)
        await db_session.flush()
    return serialize_invite(settings, invite)


async def revoke_invite(db_session: AsyncSession, inviter_id: UUID, invite_id: UUID) -> None:
    await db_session.execute(
        update(Invite)
        .where(Invite.id == invite_id, Invite.inviter_id == inviter_id, Invite.expires_at > get_now())
        .values(expires_at=get_now())
    )


def create_not_found_error() -> ApiError:
    return ApiError(404, ErrorCode.INVITE_NOT_FOUND, "No invite has this token")


async def get_invite_and_inviter(db_session: AsyncSession, token: str) -> tuple[Invite, User]:
    query = select(Invite, User).join(User).where(Invite.token == token, User.is_active)
    row = (await db_session.execute(query)).one_or_none() if TOKEN_PATTERN.fullmatch(token) else None
    if row is None:
        raise create_not_found_error()
    invite, inviter = row
    return invite, inviter


def check_usable(invite: Invite) -> None:
    if invite.expires_at <= get_now():
        raise ApiError(410, ErrorCode.INVITE_EXPIRED, "The invite has expired or was revoked")
    if invite.accepted_count >= MAX_ACCEPTED_COUNT:
        raise ApiError(410, ErrorCode.INVITE_FULL, f"{MAX_ACCEPTED_COUNT} users have accepted the invite")


async def preview_invite(db_session: AsyncSession, token: str, caller: User | None) -> InvitePreviewRead:
    invite, inviter = await get_invite_and_inviter(db_session, token)
    if caller and await is_blocked(db_session, caller.id, inviter.id):
        raise create_not_found_error()
    check_usable(invite)
    return InvitePreviewRead(
        inviter_name=inviter.display_name, reward_days=REWARD_DAYS, expires_at=invite.expires_at
    )


async def create_acceptance(
    db_session: AsyncSession, invite: Invite, locked_invitee: User
) -> InviteAcceptance:
    await db_session.refresh(invite, with_for_update=True)
    check_usable(invite)
    invite.accepted_count += 1
    grant = await grant_reward(db_session, invite, locked_invitee)
    acceptance = InviteAcceptance(
        invite_id=invite.id, invitee_id=locked_invitee.id, grant_id=grant.id if grant else None
    )
    db_session.add(acceptance)
    return acceptance


async def accept_invite(db_session: AsyncSession, invitee: User, token: str) -> InviteAcceptanceRead:
    invite, _ = await get_invite_and_inviter(db_session, token)
    if invite.inviter_id == invitee.id:
        raise ApiError(409, ErrorCode.OWN_INVITE, "The caller created this invite")
    inviter = await lock_user_pair(db_session, invitee.id, invite.inviter_id)
    if inviter is None or not inviter.is_active or await is_blocked(db_session, invitee.id, inviter.id):
        raise create_not_found_error()

    acceptance = await db_session.get(InviteAcceptance, (invite.id, invitee.id))
    if acceptance is None:
        acceptance = await create_acceptance(db_session, invite, invitee)
        await create_friendship(db_session, inviter, invitee)
    elif not await is_friend(db_session, invitee.id, inviter.id):
        # Otherwise a removed friend could add themselves again with the old link.
        raise ApiError(410, ErrorCode.INVITE_EXPIRED, "The caller has already used this invite")

    grant = await db_session.get(InviteGrant, acceptance.grant_id) if acceptance.grant_id else None
    return InviteAcceptanceRead.model_validate({"friend": inviter, "grant": grant})
