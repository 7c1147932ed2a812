"""Calls every API operation as each kind of caller, with Sam's ids and links as its parameters."""

import pytest

from tests.support.accounts import get_error
from tests.support.routes import OPERATIONS, create_parameters, send_valid_request

PUBLIC_OPERATIONS = {
    "get_liveness",
    "get_readiness",
    "request_code",
    "sign_in",
    "create_account",
    "preview_invite",
}
SESSION_ENDING_OPERATIONS = {"sign_out", "delete_account"}
ACTIVE_ACCOUNT_OPERATIONS = OPERATIONS.keys() - PUBLIC_OPERATIONS - SESSION_ENDING_OPERATIONS


@pytest.fixture
async def valid_parameters(sam, friend, challenge_id):
    await sam.upload_total(reps=100)
    await sam.join_challenge(challenge_id)
    await sam.upload_backup(b"private workouts")
    await friend.send_cheer(sam)
    return create_parameters(sam.id, await sam.create_invite(), challenge_id)


@pytest.fixture
def call_operations(create_account, valid_parameters):
    async def call_as_new_accounts(operation_ids, prepare_caller=None):
        """Returns the responses by operation id. Each has its own caller, so that none affects another."""
        responses = {}
        for operation_id in sorted(operation_ids):
            caller = await create_account("Caller")
            if prepare_caller:
                await prepare_caller(caller)
            responses[operation_id] = await send_valid_request(caller, operation_id, valid_parameters)
        return responses

    return call_as_new_accounts


def find_operations_revealing(responses, *values):
    return {name for name, response in responses.items() if any(value in response.text for value in values)}


def collect_errors(responses):
    return {name: get_error(response) for name, response in responses.items() if response.is_error}


async def read_own_data(account):
    paths = ["/me", "/friends", "/cheers", "/invites", "/backup/status"]
    challenges = await account.list_items("/challenges")
    return [await account.get_json(path) for path in paths] + [item["progress"] for item in challenges]


async def test_an_anonymous_caller_gets_401_from_all_but_the_public_operations(client, valid_parameters):
    responses = {name: await send_valid_request(client, name, valid_parameters) for name in OPERATIONS}

    assert {name for name, response in responses.items() if response.status_code != 401} == PUBLIC_OPERATIONS


async def test_a_deleted_caller_gets_401_from_all_but_the_public_operations(maya, valid_parameters):
    await maya.delete_account()

    responses = {name: await send_valid_request(maya, name, valid_parameters) for name in OPERATIONS}

    assert {name for name, response in responses.items() if response.status_code != 401} == PUBLIC_OPERATIONS


async def test_a_suspended_caller_can_only_sign_out_or_delete_the_account(call_operations, console):
    responses = await call_operations(OPERATIONS.keys() - PUBLIC_OPERATIONS, console.suspend_account)

    assert collect_errors(responses) == dict.fromkeys(ACTIVE_ACCOUNT_OPERATIONS, (403, "account_suspended"))


async def test_a_suspended_account_cannot_sign_in(sign_in_flow, console, sam):
    await console.suspend_account(sam)

    assert get_error(await sign_in_flow.verify_email(sam.email)) == (403, "account_suspended")


async def test_an_unrelated_caller_cannot_cheer_or_download_the_backup(call_operations):
    responses = await call_operations(OPERATIONS.keys() - PUBLIC_OPERATIONS)

    assert collect_errors(responses) == {
        "create_cheer": (404, "friend_not_found"),
        "download_backup": (404, "backup_not_found"),
    }


async def test_an_unrelated_caller_reads_no_private_data(call_operations, valid_parameters, sam, friend):
    backup_sha256 = (await sam.get_json("/backup/status"))["current"]["sha256"]
    private_values = [sam.email, friend.id, valid_parameters["invite_id"], backup_sha256, "private workouts"]

    responses = await call_operations(OPERATIONS)

    assert find_operations_revealing(responses, *private_values) == set()


async def test_an_unrelated_caller_sees_the_name_only_on_boards_and_through_an_invite(call_operations):
    responses = await call_operations(OPERATIONS)

    expected_operations = {"get_leaderboard", "get_standings", "preview_invite", "accept_invite"}
    assert find_operations_revealing(responses, '"Sam"') == expected_operations


async def test_an_unrelated_caller_changes_nothing_without_accepting_an_invite(call_operations, sam):
    expected_data = await read_own_data(sam)

    await call_operations(OPERATIONS.keys() - {"accept_invite"})

    assert await read_own_data(sam) == expected_data


async def test_a_blocked_caller_sees_the_name_in_no_response(call_operations, sam):
    responses = await call_operations(OPERATIONS, sam.block_user)

    assert find_operations_revealing(responses, '"Sam"') == set()


async def test_a_blocked_caller_gets_no_error_that_reveals_the_block(call_operations, sam):
    responses = await call_operations(OPERATIONS.keys() - PUBLIC_OPERATIONS, sam.block_user)

    assert collect_errors(responses) == {
        "accept_invite": (404, "invite_not_found"),
        "create_cheer": (404, "friend_not_found"),
        "download_backup": (404, "backup_not_found"),
    }


async def test_a_blocked_caller_changes_nothing(call_operations, sam):
    expected_data = await read_own_data(sam)

    await call_operations(OPERATIONS, sam.block_user)

    assert await read_own_data(sam) == expected_data


async def test_a_hidden_user_is_named_only_through_their_own_invite(call_operations, sam):
    await sam.set_visibility(False)

    responses = await call_operations(OPERATIONS)

    assert find_operations_revealing(responses, '"Sam"') == {"preview_invite", "accept_invite"}
