"""The Celery application. Run `celery -A formcue.jobs.worker` once with `beat`, and with `worker`.

Each job is idempotent and reads its work from the database, so a lost or repeated message does no harm.
"""

import asyncio
from collections.abc import Awaitable, Callable
from typing import Concatenate, ParamSpec

import structlog
from celery import Celery, signals
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.config.database import open_db_session
from formcue.config.logging import configure_logging
from formcue.config.settings import Settings
from formcue.jobs.create_challenges import create_upcoming_challenges
from formcue.jobs.delete_expired_data import delete_expired_data
from formcue.jobs.erase_accounts import erase_deleted_accounts
from formcue.modules.backup.storage import BackupStorage

logger = structlog.get_logger()

HOUR_SECONDS = 3600

JobParameters = ParamSpec("JobParameters")

settings = Settings()
storage = BackupStorage(settings.backup_directory)

app = Celery("formcue", broker=settings.redis_url)
app.conf.update(
    broker_transport_options={"global_keyprefix": f"{settings.redis_key_prefix}:jobs:"},
    broker_connection_max_retries=None,
    # Keeps the schedule in memory. Every job also runs when a worker starts, so a restart delays none.
    beat_scheduler="celery.beat:Scheduler",
    worker_enable_remote_control=False,
    worker_pool="solo",
)


async def run_job(
    job: Callable[Concatenate[AsyncSession, JobParameters], Awaitable[None]],
    *args: JobParameters.args,
    **kwargs: JobParameters.kwargs,
) -> None:
    """Logs a failure itself, because Celery would log the exception's message, which can hold user data."""
    try:
        async with open_db_session(settings.database_url) as db_session:
            await job(db_session, *args, **kwargs)
    except Exception:
        logger.exception("job_failed", job=job.__name__)
    else:
        logger.info("job_finished", job=job.__name__)


@app.task
def run_account_erasure() -> None:
    asyncio.run(run_job(erase_deleted_accounts, storage))


@app.task
def run_challenge_creation() -> None:
    asyncio.run(run_job(create_upcoming_challenges))


@app.task
def run_data_expiry() -> None:
    asyncio.run(run_job(delete_expired_data, storage))


SCHEDULE = [
    (run_challenge_creation, HOUR_SECONDS),
    (run_account_erasure, settings.erasure_interval_seconds),
    (run_data_expiry, HOUR_SECONDS),
]
app.conf.beat_schedule = {
    task.name: {"task": task.name, "schedule": interval_seconds, "options": {"expires": HOUR_SECONDS}}
    for task, interval_seconds in SCHEDULE
}


@signals.setup_logging.connect
def configure_worker_logging(**_: object) -> None:
    configure_logging(settings.log_level)


@signals.worker_ready.connect
def queue_all_jobs(**_: object) -> None:
    for task, _interval_seconds in SCHEDULE:
        task.delay()
