from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.modules.backup.storage import BackupStorage
from formcue.modules.users.models import User


async def erase_deleted_accounts(db_session: AsyncSession, storage: BackupStorage) -> None:
    """Erases the files and then the rows of each deleted account, so an interrupted run is repeated."""
    for user_id in await db_session.scalars(select(User.id).where(User.deleted_at.is_not(None))):
        storage.delete_user_files(user_id)
        # Every foreign key to users cascades or is set to NULL.
        await db_session.execute(delete(User).where(User.id == user_id))
        await db_session.commit()
