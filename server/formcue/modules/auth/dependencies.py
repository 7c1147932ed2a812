"""Bearer authentication of the app's requests, through fastapi-users."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi_users import FastAPIUsers
from fastapi_users.authentication import AuthenticationBackend, BearerTransport

from formcue.modules.auth.models import TokenAudience
from formcue.modules.auth.tokens import HashedTokenStrategy
from formcue.modules.users.manager import get_user_manager
from formcue.modules.users.models import User
from formcue.shared.dependencies import DbSession, get_resources
from formcue.shared.errors import ApiError, ErrorCode


async def get_app_strategy(request: Request, db_session: DbSession) -> HashedTokenStrategy:
    return HashedTokenStrategy(db_session, get_resources(request).settings, TokenAudience.APP)


bearer_transport = BearerTransport(tokenUrl="/api/v1/auth/sessions")
bearer_backend = AuthenticationBackend("bearer", bearer_transport, get_app_strategy)
get_optional_user = FastAPIUsers(get_user_manager, [bearer_backend]).current_user(optional=True)

OptionalUser = Annotated[User | None, Depends(get_optional_user)]


async def require_user(user: OptionalUser) -> User:
    if user is None:
        raise ApiError(401, ErrorCode.UNAUTHORIZED, "The bearer token is missing, expired or revoked")
    return user


async def require_active_user(optional_user: OptionalUser) -> User:
    user = await require_user(optional_user)
    if not user.is_active:
        raise ApiError(403, ErrorCode.ACCOUNT_SUSPENDED, "The account is suspended")
    return user


AppTokenStrategy = Annotated[HashedTokenStrategy, Depends(get_app_strategy)]
BearerToken = Annotated[str, Depends(bearer_transport.scheme)]
CurrentUser = Annotated[User, Depends(require_active_user)]
# Unlike CurrentUser, admits a suspended account.
AuthenticatedUser = Annotated[User, Depends(require_user)]
