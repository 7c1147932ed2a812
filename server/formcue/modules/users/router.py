from fastapi import APIRouter

from formcue.modules.auth.dependencies import AuthenticatedUser, CurrentUser
from formcue.modules.users import service
from formcue.modules.users.schemas import ProfileRead, ProfileUpdate, VisibilityUpdate
from formcue.shared.dependencies import AppSettings, DbSession

router = APIRouter(prefix="/me", tags=["users"])


@router.get("")
async def get_profile(current_user: CurrentUser, db_session: DbSession) -> ProfileRead:
    return await service.get_profile(db_session, current_user)


@router.patch("")
async def update_profile(
    body: ProfileUpdate, current_user: CurrentUser, db_session: DbSession
) -> ProfileRead:
    """Errors: display_name_not_allowed."""
    await service.set_display_name(db_session, current_user.id, body.display_name)
    return await service.get_profile(db_session, current_user)


@router.put("/visibility")
async def set_visibility(
    body: VisibilityUpdate, current_user: CurrentUser, db_session: DbSession
) -> ProfileRead:
    await service.set_visibility(db_session, current_user.id, body.is_visible)
    return await service.get_profile(db_session, current_user)


@router.delete("", status_code=204)
async def delete_account(user: AuthenticatedUser, db_session: DbSession, settings: AppSettings) -> None:
    """Also available to a suspended account."""
    await service.delete_account(db_session, settings, user.id)
