from fastapi import APIRouter, Request
from sqlalchemy import select

from formcue.modules.backup.storage import BackupStorage
from formcue.modules.health.schemas import HealthRead
from formcue.modules.users.models import User
from formcue.shared.dependencies import DbSession, get_resources

router = APIRouter(prefix="/health", tags=["health"])


@router.get("")
async def get_liveness() -> HealthRead:
    """Succeeds while the process serves requests."""
    return HealthRead(status="ok")


@router.get("/ready")
async def get_readiness(request: Request, db_session: DbSession) -> HealthRead:
    """Succeeds if PostgreSQL and Redis answer and the backup directory is writable."""
    resources = get_resources(request)
    await db_session.execute(select(User.id).limit(1))
    await resources.redis.ping()  # type: ignore[misc]
    await BackupStorage(resources.settings.backup_directory).check_writable()
    return HealthRead(status="ok")
