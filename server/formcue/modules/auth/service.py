import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.config.settings import Settings
from formcue.modules.auth.dependencies import require_active_user
from formcue.modules.auth.models import SignupToken
from formcue.modules.invites.rewards import is_rewarded_address
from formcue.modules.users.display_names import check_display_name
from formcue.modules.users.manager import UserDatabase
from formcue.modules.users.models import User
from formcue.shared.clock import get_now
from formcue.shared.errors import ApiError, ErrorCode, ErrorDetails
from formcue.shared.hashing import hash_secret
from formcue.shared.queries import upsert_rows

SIGNUP_TOKEN_LIFETIME = timedelta(minutes=10)


async def get_account(db_session: AsyncSession, settings: Settings, verified_email: str) -> User:
    """Returns the active account of verified_email, or raises account_not_found with a signup token."""
    user = await UserDatabase(db_session).get_by_email(verified_email)
    if user is not None:
        return await require_active_user(user)

    signup_token = secrets.token_urlsafe()
    row = {
        "email": verified_email,
        "token_hash": hash_secret(settings, signup_token),
        "expires_at": get_now() + SIGNUP_TOKEN_LIFETIME,
    }
    await upsert_rows(db_session, SignupToken, [row])
    await db_session.commit()
    details = ErrorDetails(signup_token=signup_token)
    raise ApiError(404, ErrorCode.ACCOUNT_NOT_FOUND, "No account has this email address", details)


async def create_account(
    db_session: AsyncSession, settings: Settings, signup_token: str, display_name: str
) -> User:
    check_display_name(display_name)
    email = await db_session.scalar(
        delete(SignupToken)
        .where(
            SignupToken.token_hash == hash_secret(settings, signup_token), SignupToken.expires_at > get_now()
        )
        .returning(SignupToken.email)
    )
    if email is None or await UserDatabase(db_session).get_by_email(email):
        raise ApiError(400, ErrorCode.INVALID_SIGNUP_TOKEN, "signupToken is unknown, expired or used")
    has_invitee_reward = await is_rewarded_address(db_session, hash_secret(settings, email))
    user = User(email=email, display_name=display_name, has_invitee_reward=has_invitee_reward)
    db_session.add(user)
    await db_session.flush()
    return user
