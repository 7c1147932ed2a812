from fastapi import APIRouter
from sqlalchemy import select

from formcue.config.database import DbSession
from formcue.modules.health.schemas import HealthRead

router = APIRouter(prefix="/health", tags=["health"])


@router.get("")
async def get_health(db_session: DbSession) -> HealthRead:
    await db_session.execute(select(1))
    return HealthRead(status="ok")
