import pytest
from sqlalchemy import select

from formcue.shared.models import Base
from tests.support.routes import create_body, create_parameters, send_request

REPLAYABLE_OPERATIONS = [
    "accept_invite",
    "block_user",
    "create_cheer",
    "create_invite",
    "create_report",
    "join_challenge",
    "leave_challenge",
    "remove_friend",
    "revoke_invite",
    "set_visibility",
    "unblock_user",
    "update_profile",
    "upload_backup",
    "upsert_totals",
]


async def read_all_rows(db_session):
    return {table.name: set(await db_session.execute(select(table))) for table in Base.metadata.sorted_tables}


@pytest.mark.parametrize("operation_id", REPLAYABLE_OPERATIONS)
async def test_a_replayed_write_succeeds_and_changes_no_row(
    db_session, sam, friend, maya, challenge_id, operation_id
):
    inviter = sam if operation_id == "revoke_invite" else maya
    parameters = create_parameters(friend.id, await inviter.create_invite(), challenge_id)
    body = create_body(operation_id, friend.id)
    (await send_request(sam, operation_id, parameters, body)).raise_for_status()
    expected_rows = await read_all_rows(db_session)

    (await send_request(sam, operation_id, parameters, body)).raise_for_status()

    assert await read_all_rows(db_session) == expected_rows
