import asyncio
import hashlib
from collections import Counter
from contextlib import asynccontextmanager

import pytest

from formcue.modules.backup.storage import MAX_BACKUP_BYTES
from tests.support.accounts import create_backup_headers, get_error, run_concurrently
from tests.support.processes import run_api_process, wait_until
from tests.support.stored_data import list_backup_files

MEGABYTE = bytes(1024 * 1024)


async def upload_revisions(account, *contents):
    for base_revision, content in enumerate(contents):
        (await account.upload_backup(content, base_revision)).raise_for_status()


async def wait_for_file_count(settings, expected_count):
    async def has_file_count():
        return len(list_backup_files(settings)) == expected_count

    await wait_until(has_file_count)


@asynccontextmanager
async def send_half_of_second_revision(api_process, settings, account):
    """Yields when the server is writing the upload to disk, and disconnects on exit."""

    async def stream_first_half():
        yield MEGABYTE
        await asyncio.Event().wait()

    headers = account.auth_headers | create_backup_headers(MEGABYTE * 2, base_revision=1)
    request = api_process.client.put("/api/v1/backup", content=stream_first_half(), headers=headers)
    upload_task = asyncio.create_task(request)
    await wait_for_file_count(settings, 2)
    yield
    upload_task.cancel()
    await asyncio.gather(upload_task, return_exceptions=True)


async def test_a_new_account_has_no_backup(sam):
    assert await sam.get_json("/backup/status") == {"current": None, "previous": None}


@pytest.mark.parametrize("repeat_count", [1, 10_000], ids=["buffered", "streamed"])
async def test_a_download_has_the_uploaded_bytes_with_their_revision_and_checksum(sam, repeat_count):
    content = bytes(range(256)) * repeat_count
    await sam.upload_backup(content)

    response = await sam.get("/backup")

    assert response.content == content
    assert response.headers["X-Backup-Revision"] == "1"
    assert response.headers["X-Backup-Sha256"] == hashlib.sha256(content).hexdigest()


async def test_the_previous_revision_is_kept(sam):
    await upload_revisions(sam, b"first", b"second")

    assert (await sam.get("/backup?revision=1")).content == b"first"


async def test_older_revisions_are_deleted(settings, sam):
    await upload_revisions(sam, b"first", b"second", b"third")

    assert get_error(await sam.get("/backup?revision=1")) == (404, "backup_not_found")
    assert {path.read_bytes() for path in list_backup_files(settings)} == {b"second", b"third"}


@pytest.mark.parametrize("base_revision", [0, 2])
async def test_an_upload_must_be_based_on_the_current_revision(sam, base_revision):
    await sam.upload_backup(b"phone")

    response = await sam.upload_backup(b"tablet", base_revision)

    assert get_error(response) == (409, "backup_conflict")
    assert response.json()["details"] == {"currentRevision": 1}


async def test_one_of_50_concurrent_uploads_becomes_the_revision(sam):
    responses = await run_concurrently(lambda index: sam.upload_backup(f"device {index}".encode()))

    statuses = [response.status_code for response in responses]
    assert Counter(statuses) == {200: 1, 409: 49}
    assert (await sam.get("/backup")).text == f"device {statuses.index(200)}"


async def test_a_damaged_upload_is_not_stored(settings, sam):
    response = await sam.put("/backup", content=b"damaged", headers=create_backup_headers(b"original", 0))

    assert (get_error(response), list_backup_files(settings)) == ((422, "checksum_mismatch"), [])


async def test_an_empty_upload_is_refused(sam):
    assert get_error(await sam.upload_backup(b"")) == (422, "validation_error")


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
async def test_a_backup_has_at_most_50_mb(sam, excess_bytes, expected_status):
    response = await sam.upload_backup(bytes(MAX_BACKUP_BYTES + excess_bytes))

    assert response.status_code == expected_status


async def test_an_endless_chunked_upload_is_stopped_and_deleted(settings, sam):
    async def stream_forever():
        while True:
            yield MEGABYTE

    response = await sam.put("/backup", content=stream_forever(), headers=create_backup_headers(b"", 0))

    assert (get_error(response), list_backup_files(settings)) == ((413, "payload_too_large"), [])


async def test_an_upload_that_outlasts_its_account_is_not_stored(settings, sam):
    async def stream_with_deletion():
        yield b"before"
        await sam.delete_account()
        yield b"after"

    headers = create_backup_headers(b"beforeafter", 0)
    response = await sam.put("/backup", content=stream_with_deletion(), headers=headers)

    assert (get_error(response), list_backup_files(settings)) == ((401, "unauthorized"), [])


async def test_a_file_from_a_crash_before_the_commit_is_replaced(storage, sam):
    await sam.upload_backup(b"first")
    storage.get_revision_path(sam.id, 2).write_bytes(b"never committed")

    await sam.upload_backup(b"second", base_revision=1)

    assert (await sam.get("/backup")).content == b"second"


async def test_a_disconnect_during_an_upload_leaves_only_the_last_backup(api_process, settings, sam):
    await sam.upload_backup(b"last backup")

    async with send_half_of_second_revision(api_process, settings, sam):
        pass

    await wait_for_file_count(settings, 1)
    assert (await sam.get("/backup")).content == b"last backup"


async def test_a_kill_during_an_upload_leaves_the_last_backup_whole(setting_values, settings, tmp_path, sam):
    await sam.upload_backup(b"last backup")

    async with (
        run_api_process(setting_values, tmp_path / "api.log") as api_process,
        send_half_of_second_revision(api_process, settings, sam),
    ):
        api_process.process.kill()

    assert (await sam.get("/backup")).content == b"last backup"
