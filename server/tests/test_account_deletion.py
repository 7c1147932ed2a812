import pytest

from formcue.jobs.erase_accounts import erase_deleted_accounts
from formcue.shared.hashing import hash_secret
from formcue.shared.models import Base
from tests.support.accounts import get_error
from tests.support.routes import OPERATIONS, create_parameters, send_valid_request
from tests.support.stored_data import find_tables_containing, list_backup_files


@pytest.fixture
async def related_data(sign_in_flow, create_account, console, settings, sam, friend, maya, challenge_id):
    """Gives Sam a row in every table that can refer to a user, and every kind of file."""
    await sam.upload_total(reps=10)
    await sam.join_challenge(challenge_id)
    await sam.send_cheer(friend)
    await friend.send_cheer(sam)
    await sam.send_report(maya)
    await maya.send_report(sam)
    await maya.add_friend(sam)
    await sam.block_user(maya)
    await maya.block_user(sam)
    invite = await sam.create_invite()
    await (await create_account("Noah")).accept_invite(invite)
    await console.suspend_account(sam)
    await console.reinstate_account(sam)
    await sign_in_flow.request_code(sam.email)
    await sam.upload_backup(b"first")
    await sam.upload_backup(b"second", base_revision=1)
    (settings.backup_directory / "uploads" / f"{sam.id}.interrupted").touch()


@pytest.mark.usefixtures("related_data")
async def test_the_fixture_fills_every_table_that_refers_to_users(db_session, sam):
    users = Base.metadata.tables["users"]
    referring_tables = {
        table.name
        for table in Base.metadata.sorted_tables
        if any(foreign_key.references(users) for foreign_key in table.foreign_keys)
    }

    assert await find_tables_containing(db_session, sam.id) == referring_tables | {"users"}


@pytest.mark.usefixtures("related_data")
async def test_no_row_refers_to_the_user_after_the_job(db_session, settings, storage, sam):
    await sam.delete_account()

    await erase_deleted_accounts(db_session, storage)

    identifiers = [sam.id, sam.email, hash_secret(settings, sam.email), "Sam"]
    assert await find_tables_containing(db_session, *identifiers) == set()


@pytest.mark.usefixtures("related_data")
async def test_no_file_refers_to_the_user_after_the_job(db_session, settings, storage, sam):
    await sam.delete_account()

    await erase_deleted_accounts(db_session, storage)

    assert list_backup_files(settings) == []
    assert list(settings.backup_directory.rglob(f"{sam.id}*")) == []


@pytest.mark.usefixtures("related_data")
async def test_the_user_is_in_no_response_before_the_job(sam, friend, maya, challenge_id):
    parameters = create_parameters(sam.id, await sam.create_invite(), challenge_id)
    read_operations = [name for name, operation in OPERATIONS.items() if operation.method == "GET"]

    await sam.delete_account()

    for caller in (friend, maya):
        for operation_id in read_operations:
            assert "Sam" not in (await send_valid_request(caller, operation_id, parameters)).text


@pytest.mark.usefixtures("related_data")
@pytest.mark.parametrize("path", ["/console", "/console?status=actioned", "/console/audit-log"])
async def test_the_user_is_not_in_the_console_before_the_job(console, sam, path):
    await sam.delete_account()

    assert sam.id not in (await console.get(path)).raise_for_status().text


async def test_the_job_keeps_the_backups_of_other_accounts(db_session, storage, sam, friend):
    await friend.upload_backup(b"workouts")
    await sam.delete_account()

    await erase_deleted_accounts(db_session, storage)

    assert (await friend.get("/backup")).content == b"workouts"


async def test_an_invitee_keeps_the_reward_when_the_inviter_is_erased(
    create_account, db_session, storage, sam
):
    invite = await sam.create_invite()
    invitee = await create_account("Noah")
    await invitee.accept_invite(invite)
    await sam.delete_account()

    await erase_deleted_accounts(db_session, storage)

    assert await invitee.list_granted_days() == [7]


async def test_sign_in_fails_after_deletion(sign_in_flow, sam):
    await sam.delete_account()

    assert get_error(await sign_in_flow.verify_email(sam.email)) == (404, "account_not_found")


async def test_the_job_keeps_a_new_account_with_the_same_address(sign_in_flow, db_session, storage, sam):
    await sam.delete_account()
    new_account = await sign_in_flow.create_account(sam.email, "Sam")

    await erase_deleted_accounts(db_session, storage)

    assert (await new_account.get_json("/me"))["email"] == sam.email
