import secrets
from datetime import timedelta
from uuid import UUID

from fastapi_users import BaseUserManager
from fastapi_users.authentication import Strategy
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.config.settings import Settings
from formcue.modules.auth.models import AccessToken, TokenAudience
from formcue.modules.events.service import queue_reauthentication
from formcue.modules.users.models import User
from formcue.shared.clock import get_now
from formcue.shared.hashing import hash_secret

TOKEN_LIFETIMES = {TokenAudience.APP: timedelta(days=90), TokenAudience.CONSOLE: timedelta(hours=8)}
# A token of this age gets a full lifetime again when it is used. A console token expires first.
RENEWAL_AGE = timedelta(days=1)

TOKEN_OWNER_QUERY = (
    select(User, AccessToken.expires_at)
    .join(AccessToken)
    .where(
        AccessToken.token_hash == bindparam("token_hash"),
        AccessToken.audience == bindparam("audience"),
        AccessToken.expires_at > bindparam("now"),
    )
)


class HashedTokenStrategy(Strategy[User, UUID]):
    """A fastapi-users strategy that stores hashes. Its DatabaseStrategy stores the tokens themselves."""

    def __init__(self, db_session: AsyncSession, settings: Settings, audience: TokenAudience) -> None:
        self._db_session = db_session
        self._settings = settings
        self._audience = audience
        self._lifetime = TOKEN_LIFETIMES[audience]

    async def read_token(
        self, token: str | None, user_manager: BaseUserManager[User, UUID] | None = None
    ) -> User | None:
        if token is None:
            return None
        now = get_now()
        token_hash = hash_secret(self._settings, token)
        parameters = {"token_hash": token_hash, "audience": self._audience, "now": now}
        row = (await self._db_session.execute(TOKEN_OWNER_QUERY, parameters)).one_or_none()
        if row is None:
            return None
        user, expires_at = row
        if now + self._lifetime - expires_at > RENEWAL_AGE:
            await self._renew_token(token_hash)
        return user

    async def write_token(self, user: User) -> str:
        token = secrets.token_urlsafe()
        self._db_session.add(
            AccessToken(
                token_hash=hash_secret(self._settings, token),
                user_id=user.id,
                audience=self._audience,
                expires_at=get_now() + self._lifetime,
            )
        )
        return token

    async def destroy_token(self, token: str, user: User) -> None:
        token_hash = hash_secret(self._settings, token)
        await self._db_session.execute(delete(AccessToken).where(AccessToken.token_hash == token_hash))
        queue_reauthentication(self._db_session, user.id)

    async def _renew_token(self, token_hash: str) -> None:
        await self._db_session.execute(
            update(AccessToken)
            .where(AccessToken.token_hash == token_hash)
            .values(expires_at=get_now() + self._lifetime)
        )
        # Releases the token's row lock before the request locks the user: deletion locks in the other order.
        await self._db_session.commit()
