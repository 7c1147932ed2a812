from fastapi import APIRouter, Request

from formcue.modules.auth import codes, service
from formcue.modules.auth.dependencies import AppTokenStrategy, AuthenticatedUser, BearerToken
from formcue.modules.auth.schemas import AccountCreate, CodeCreate, SessionCreate, SessionRead
from formcue.modules.users.service import get_profile
from formcue.shared.dependencies import AppSettings, DbSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/codes", status_code=204)
async def request_code(body: CodeCreate, request: Request, db_session: DbSession) -> None:
    """Errors: rate_limited, email_rejected, mail_unavailable."""
    await codes.send_code(request, db_session, body.email, body.language)


@router.post("/sessions", status_code=201)
async def sign_in(
    body: SessionCreate,
    request: Request,
    strategy: AppTokenStrategy,
    db_session: DbSession,
    settings: AppSettings,
) -> SessionRead:
    """Errors: invalid_code, code_expired, account_not_found, account_suspended, rate_limited."""
    await codes.consume_code(request, db_session, body.email, body.code)
    user = await service.get_account(db_session, settings, body.email)
    return SessionRead(token=await strategy.write_token(user), profile=await get_profile(db_session, user))


@router.post("/accounts", status_code=201)
async def create_account(
    body: AccountCreate, strategy: AppTokenStrategy, db_session: DbSession, settings: AppSettings
) -> SessionRead:
    """Errors: invalid_signup_token, display_name_not_allowed (the token stays valid)."""
    user = await service.create_account(db_session, settings, body.signup_token, body.display_name)
    return SessionRead(token=await strategy.write_token(user), profile=await get_profile(db_session, user))


@router.delete("/sessions/current", status_code=204)
async def sign_out(user: AuthenticatedUser, token: BearerToken, strategy: AppTokenStrategy) -> None:
    """Also available to a suspended account."""
    await strategy.destroy_token(token, user)
