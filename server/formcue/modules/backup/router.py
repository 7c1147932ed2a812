import asyncio
from typing import Annotated

from fastapi import APIRouter, Header, Query, Request, Response
from fastapi.responses import FileResponse

from formcue.modules.auth.dependencies import CurrentUser
from formcue.modules.backup import service
from formcue.modules.backup.schemas import BackupRead, BackupStatusRead
from formcue.modules.backup.storage import BackupStorage
from formcue.shared.dependencies import AppSettings, DbSession

router = APIRouter(prefix="/backup", tags=["backup"])

# Streaming a file takes at least four thread switches, which double the cost of a typical download.
MAX_BUFFERED_BYTES = 1024 * 1024
MEDIA_TYPE = "application/octet-stream"
BINARY_CONTENT = {"content": {MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}


@router.get("/status")
async def get_backup_status(current_user: CurrentUser, db_session: DbSession) -> BackupStatusRead:
    return await service.get_status(db_session, current_user.id)


@router.get("", response_class=FileResponse, responses={200: BINARY_CONTENT})
async def download_backup(
    current_user: CurrentUser,
    db_session: DbSession,
    settings: AppSettings,
    revision: Annotated[int | None, Query(description="Defaults to the current revision.")] = None,
) -> Response:
    """The response has the headers X-Backup-Revision and X-Backup-Sha256. Errors: backup_not_found."""
    backup = await service.get_backup(db_session, current_user.id, revision)
    path = BackupStorage(settings.backup_directory).get_revision_path(current_user.id, backup.revision)
    headers = {"X-Backup-Revision": str(backup.revision), "X-Backup-Sha256": backup.sha256}
    if backup.size_bytes <= MAX_BUFFERED_BYTES:
        return Response(await asyncio.to_thread(path.read_bytes), headers=headers, media_type=MEDIA_TYPE)
    return FileResponse(
        path, headers=headers, media_type=MEDIA_TYPE, stat_result=await asyncio.to_thread(path.stat)
    )


@router.put("", openapi_extra={"requestBody": {"required": True, **BINARY_CONTENT}})
async def upload_backup(
    base_revision: Annotated[
        int, Header(alias="X-Backup-Base-Revision", ge=0, description="The revision last merged, or 0.")
    ],
    sha256: Annotated[str, Header(alias="X-Backup-Sha256", pattern="^[0-9a-fA-F]{64}$")],
    request: Request,
    current_user: CurrentUser,
    db_session: DbSession,
    settings: AppSettings,
) -> BackupRead:
    """Stores the body as the next revision. Errors: backup_conflict, checksum_mismatch, payload_too_large."""
    storage = BackupStorage(settings.backup_directory)
    return await service.upload_backup(
        db_session, storage, current_user.id, base_revision, sha256.lower(), request.stream()
    )
