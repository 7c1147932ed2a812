import os
from datetime import timedelta

import pytest

from formcue.jobs.delete_expired_data import delete_expired_data
from formcue.shared.clock import get_now
from formcue.shared.hashing import hash_secret
from tests.support.accounts import list_ranks
from tests.support.processes import start_module, wait_until
from tests.support.stored_data import find_tables_containing

CELERY_ARGUMENTS = ["celery", "--app=formcue.jobs.worker"]


async def test_the_expiry_job_deletes_all_temporary_data(
    clock, sign_in_flow, db_session, storage, sam, friend, challenge_id
):
    await sign_in_flow.receive_signup_token("new@example.com")
    await sign_in_flow.request_code(sam.email)
    await sam.send_cheer(friend)
    await sam.upload_total(reps=10)
    await sam.join_challenge(challenge_id)
    clock.shift(timedelta(days=105))

    await delete_expired_data(db_session, storage)

    assert await find_tables_containing(db_session, "") == {"users", "friendships"}


async def test_the_expiry_job_keeps_the_standings_of_last_week(clock, db_session, storage, sam, challenge_id):
    await sam.upload_total(reps=10)
    await sam.join_challenge(challenge_id)
    clock.shift(timedelta(days=11))

    await delete_expired_data(db_session, storage)

    assert list_ranks(await sam.get_json(f"/challenges/{challenge_id}/standings")) == [(1, "Sam", 10)]


async def test_the_hash_of_a_rewarded_address_is_deleted_within_30_days(
    clock, create_account, db_session, settings, storage, sam
):
    invite = await sam.create_invite()
    invitee = await create_account("Noah")
    await invitee.accept_invite(invite)
    await invitee.delete_account()
    email_hash = hash_secret(settings, invitee.email)
    assert await find_tables_containing(db_session, email_hash) == {"rewarded_addresses"}
    clock.shift(timedelta(days=29, hours=1))

    await delete_expired_data(db_session, storage)

    assert await find_tables_containing(db_session, email_hash) == set()


@pytest.mark.parametrize(("age_minutes", "is_kept"), [(50, True), (70, False)])
async def test_an_abandoned_upload_is_deleted_after_an_hour(
    db_session, settings, storage, age_minutes, is_kept
):
    await storage.create_directories()
    upload_path = settings.backup_directory / "uploads" / "interrupted"
    upload_path.touch()
    modified_timestamp = (get_now() - timedelta(minutes=age_minutes)).timestamp()
    os.utime(upload_path, (modified_timestamp, modified_timestamp))

    await delete_expired_data(db_session, storage)

    assert upload_path.exists() == is_kept


@pytest.fixture
def worker_log_path(setting_values, tmp_path):
    """Runs the Celery worker and scheduler."""
    values = setting_values | {"erasure_interval_seconds": 0.2, "log_level": "INFO"}
    processes = [
        start_module([*CELERY_ARGUMENTS, command], values, tmp_path / f"{command}.log")
        for command in ("worker", "beat")
    ]
    yield tmp_path / "worker.log"
    for process in processes:
        process.kill()
        process.wait()


async def test_the_scheduler_erases_an_account_that_is_deleted_after_startup(
    worker_log_path, db_session, sam
):
    async def has_run_startup_jobs():
        return '"job": "delete_expired_data", "event": "job_finished"' in worker_log_path.read_text()

    async def is_erased():
        return not await find_tables_containing(db_session, sam.id)

    await wait_until(has_run_startup_jobs)

    await sam.delete_account()

    await wait_until(is_erased)
