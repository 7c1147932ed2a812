from uuid import UUID

from fastapi import APIRouter

from formcue.modules.auth.dependencies import CurrentUser, OptionalUser
from formcue.modules.invites import service
from formcue.modules.invites.schemas import InviteAcceptanceRead, InvitePreviewRead, InviteRead
from formcue.shared.dependencies import AppSettings, DbSession
from formcue.shared.pagination import Page, Pagination

router = APIRouter(tags=["invites"])


@router.get("/invites")
async def list_invites(
    current_user: CurrentUser, page_request: Pagination, db_session: DbSession, settings: AppSettings
) -> Page[InviteRead]:
    """Lists the caller's links that can still be accepted, newest first."""
    return await service.list_invites(db_session, settings, current_user.id, page_request)


@router.post("/invites", status_code=201)
async def create_invite(
    current_user: CurrentUser, db_session: DbSession, settings: AppSettings
) -> InviteRead:
    """Returns the caller's unused link from the last 24 hours, or else a new one."""
    return await service.create_invite(db_session, settings, current_user.id)


@router.delete("/invites/{invite_id}", status_code=204)
async def revoke_invite(invite_id: UUID, current_user: CurrentUser, db_session: DbSession) -> None:
    await service.revoke_invite(db_session, current_user.id, invite_id)


@router.get("/invite-links/{token}")
async def preview_invite(token: str, caller: OptionalUser, db_session: DbSession) -> InvitePreviewRead:
    """Needs no account. Errors: invite_not_found, invite_expired, invite_full."""
    return await service.preview_invite(db_session, token, caller)


@router.post("/invite-links/{token}/accept")
async def accept_invite(token: str, current_user: CurrentUser, db_session: DbSession) -> InviteAcceptanceRead:
    """Idempotent. Errors: invite_not_found, invite_expired, invite_full, own_invite."""
    return await service.accept_invite(db_session, current_user, token)
