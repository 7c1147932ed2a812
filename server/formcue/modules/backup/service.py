from collections.abc import AsyncIterable
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.modules.backup.models import Backup
from formcue.modules.backup.schemas import BackupRead, BackupStatusRead
from formcue.modules.backup.storage import BackupStorage, Upload
from formcue.modules.users.locks import lock_caller
from formcue.shared.errors import ApiError, ErrorCode, ErrorDetails
from formcue.shared.queries import CALLER_ID

BACKUPS_QUERY = select(Backup).where(Backup.user_id == CALLER_ID).order_by(Backup.revision.desc())


async def get_status(db_session: AsyncSession, user_id: UUID) -> BackupStatusRead:
    backups = map(BackupRead.model_validate, await db_session.scalars(BACKUPS_QUERY, {"caller_id": user_id}))
    return BackupStatusRead(current=next(backups, None), previous=next(backups, None))


async def get_backup(db_session: AsyncSession, user_id: UUID, revision: int | None) -> BackupRead:
    """Returns the given revision, or the current one if revision is None."""
    status = await get_status(db_session, user_id)
    for backup in (status.current, status.previous):
        if backup and revision in (None, backup.revision):
            return backup
    raise ApiError(404, ErrorCode.BACKUP_NOT_FOUND, "The account has no such backup")


async def commit_revision(
    db_session: AsyncSession, storage: BackupStorage, user_id: UUID, base_revision: int, upload: Upload
) -> BackupRead:
    await lock_caller(db_session, user_id)
    current = (await get_status(db_session, user_id)).current
    # A replay of the upload that created the current revision.
    if current and current.revision == base_revision + 1 and current.sha256 == upload.sha256:
        return current
    current_revision = current.revision if current else 0
    if base_revision != current_revision:
        message = f"X-Backup-Base-Revision must be {current_revision}, got {base_revision}"
        raise ApiError(
            409, ErrorCode.BACKUP_CONFLICT, message, ErrorDetails(current_revision=current_revision)
        )

    # In this order, a crash at any step leaves no row without its complete file.
    backup = Backup(
        user_id=user_id, revision=base_revision + 1, size_bytes=upload.size_bytes, sha256=upload.sha256
    )
    await storage.store_revision(user_id, backup.revision, upload)
    db_session.add(backup)
    await db_session.execute(delete(Backup).where(Backup.user_id == user_id, Backup.revision < base_revision))
    await db_session.commit()
    await storage.delete_revisions_before(user_id, base_revision)
    return BackupRead.model_validate(backup)


async def upload_backup(
    db_session: AsyncSession,
    storage: BackupStorage,
    user_id: UUID,
    base_revision: int,
    expected_sha256: str,
    chunks: AsyncIterable[bytes],
) -> BackupRead:
    # Returns the connection to the pool while the body arrives.
    await db_session.commit()
    async with storage.receive_upload(user_id, chunks) as upload:
        if upload.size_bytes == 0:
            raise ApiError(422, ErrorCode.VALIDATION_ERROR, "The body must not be empty")
        if upload.sha256 != expected_sha256:
            message = f"X-Backup-Sha256 is {expected_sha256}, but the body's SHA-256 is {upload.sha256}"
            raise ApiError(422, ErrorCode.CHECKSUM_MISMATCH, message)
        return await commit_revision(db_session, storage, user_id, base_revision, upload)
