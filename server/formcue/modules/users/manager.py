"""Connects fastapi-users to the users table."""

from uuid import UUID

from fastapi_users import BaseUserManager, UUIDIDMixin
from fastapi_users.db import BaseUserDatabase
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.modules.users.models import User
from formcue.shared.dependencies import DbSession


class UserDatabase(BaseUserDatabase[User, UUID]):
    """Unlike the library's SQLAlchemy adapter, skips deleted users."""

    def __init__(self, db_session: AsyncSession) -> None:
        self._db_session = db_session

    async def get_by_email(self, email: str) -> User | None:
        query = select(User).where(User.email == email, User.deleted_at.is_(None))
        return (await self._db_session.scalars(query)).one_or_none()


class UserManager(UUIDIDMixin, BaseUserManager[User, UUID]):
    pass


async def get_user_manager(db_session: DbSession) -> UserManager:
    return UserManager(UserDatabase(db_session))
