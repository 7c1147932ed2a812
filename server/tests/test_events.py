"""The sockets are on a worker in another process than the one that handles the writes."""

import pytest

from tests.support.events import (
    create_authenticate_message,
    open_socket,
    receive_event,
    subscribe_account,
    wait_for_close_code,
)


async def test_a_cheer_reaches_each_device_of_the_recipient(api_process, sam, friend):
    async with subscribe_account(api_process, sam) as phone, subscribe_account(api_process, sam) as tablet:
        await friend.send_cheer(sam)

        [cheer] = await sam.list_items("/cheers")
        for websocket in (phone, tablet):
            assert await receive_event(websocket) == {"type": "cheer_received", "cheer": cheer}


async def test_the_inviter_receives_the_reward_and_the_new_friend(api_process, create_account, sam):
    invite = await sam.create_invite()
    async with subscribe_account(api_process, sam) as websocket:
        await (await create_account("Noah")).accept_invite(invite)

        assert (await receive_event(websocket))["grant"]["days"] == 7
        assert (await receive_event(websocket))["friend"]["displayName"] == "Noah"


async def test_new_totals_reach_friends(api_process, sam, friend):
    async with subscribe_account(api_process, sam) as websocket:
        await friend.upload_total(reps=10)

        assert await receive_event(websocket) == {"type": "leaderboard_changed"}


async def test_unchanged_totals_send_no_event(api_process, sam, friend):
    async with subscribe_account(api_process, sam) as websocket:
        await friend.upload_total(reps=10)
        await receive_event(websocket)

        await friend.upload_total(reps=10)
        await friend.send_cheer(sam)

        assert (await receive_event(websocket))["type"] == "cheer_received"


async def test_hiding_reaches_friends_even_without_totals(api_process, sam, friend):
    async with subscribe_account(api_process, sam) as websocket:
        await friend.set_visibility(False)

        assert await receive_event(websocket) == {"type": "leaderboard_changed"}


async def test_a_blocked_user_receives_the_same_event_as_a_removed_friend(api_process, sam, friend):
    async with subscribe_account(api_process, friend) as websocket:
        await sam.block_user(friend)

        assert await receive_event(websocket) == {"type": "friends_changed"}


async def test_an_unrelated_user_receives_no_event(api_process, sam, friend, maya):
    async with subscribe_account(api_process, maya) as websocket:
        await friend.send_cheer(sam)
        await maya.upload_total(reps=10)

        assert await receive_event(websocket) == {"type": "leaderboard_changed"}


@pytest.mark.parametrize(
    "first_message",
    [
        create_authenticate_message("unknown"),
        create_authenticate_message("\ud800\x00"),
        "{}",
        "hello",
        b"\xff",
    ],
)
async def test_a_socket_without_a_valid_token_is_closed(api_process, first_message):
    async with open_socket(api_process, first_message) as websocket:
        assert await wait_for_close_code(websocket) == 4401


@pytest.mark.parametrize("path", ["/auth/sessions/current", "/me"])
async def test_signing_out_or_deleting_the_account_closes_the_socket(api_process, sam, path):
    async with subscribe_account(api_process, sam) as websocket:
        await sam.delete(path)

        assert await wait_for_close_code(websocket) == 4401


async def test_a_suspension_closes_the_socket(api_process, console, sam):
    async with subscribe_account(api_process, sam) as websocket:
        await console.suspend_account(sam)

        assert await wait_for_close_code(websocket) == 4403


async def test_a_suspended_account_cannot_subscribe(api_process, console, sam):
    await console.suspend_account(sam)

    async with open_socket(api_process, create_authenticate_message(sam.token)) as websocket:
        assert await wait_for_close_code(websocket) == 4403
