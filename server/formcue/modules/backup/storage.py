"""Backup files: `uploads/<user id>.<random>` while they arrive, then `users/<user id>/<revision>`."""

import asyncio
import hashlib
import os
import shutil
from collections.abc import AsyncIterable, AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
import aiofiles.tempfile

MAX_BACKUP_BYTES = 50 * 1024 * 1024


@dataclass(frozen=True)
class Upload:
    path: Path
    size_bytes: int
    sha256: str


def flush_to_disk(*paths: Path) -> None:
    for path in paths:
        descriptor = os.open(path, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)


class BackupStorage:
    def __init__(self, backup_directory: Path) -> None:
        self._uploads_directory = backup_directory / "uploads"
        self._users_directory = backup_directory / "users"

    async def create_directories(self) -> None:
        for directory in (self._uploads_directory, self._users_directory):
            await aiofiles.os.makedirs(directory, mode=0o700, exist_ok=True)

    async def check_writable(self) -> None:
        async with aiofiles.tempfile.TemporaryFile("wb", dir=self._uploads_directory) as file:
            await file.write(b"\0")

    def get_revision_path(self, user_id: UUID, revision: int) -> Path:
        return self._users_directory / str(user_id) / str(revision)

    @asynccontextmanager
    async def receive_upload(self, user_id: UUID, chunks: AsyncIterable[bytes]) -> AsyncIterator[Upload]:
        """Streams chunks to a temporary file, which is deleted on exit unless it was stored."""
        path = self._uploads_directory / f"{user_id}.{uuid4().hex}"
        checksum = hashlib.sha256()
        size_bytes = 0
        try:
            async with aiofiles.open(path, "wb") as file:
                async for chunk in chunks:
                    checksum.update(chunk)
                    size_bytes += await file.write(chunk)
            await asyncio.to_thread(flush_to_disk, path)
            yield Upload(path, size_bytes, checksum.hexdigest())
        finally:
            with suppress(FileNotFoundError):
                await aiofiles.os.remove(path)

    async def store_revision(self, user_id: UUID, revision: int, upload: Upload) -> None:
        path = self.get_revision_path(user_id, revision)
        await aiofiles.os.makedirs(path.parent, exist_ok=True)
        await aiofiles.os.replace(upload.path, path)
        await asyncio.to_thread(flush_to_disk, path.parent, self._users_directory)

    async def delete_revisions_before(self, user_id: UUID, min_revision: int) -> None:
        # A concurrent upload or the account's erasure can delete the same files.
        with suppress(FileNotFoundError):
            for file_name in await aiofiles.os.listdir(self._users_directory / str(user_id)):
                if file_name.isdecimal() and int(file_name) < min_revision:
                    await aiofiles.os.remove(self.get_revision_path(user_id, int(file_name)))

    def delete_user_files(self, user_id: UUID) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self._users_directory / str(user_id))
        for path in self._uploads_directory.glob(f"{user_id}.*"):
            path.unlink(missing_ok=True)

    def delete_uploads_before(self, min_modified_at: datetime) -> None:
        """Deletes the temporary files that a killed process has left."""
        for path in self._uploads_directory.glob("*"):
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < min_modified_at.timestamp():
                    path.unlink()
