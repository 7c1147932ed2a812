import asyncio
from uuid import uuid4

from tests.support.accounts import get_error, list_ranks


async def test_blocking_ends_the_friendship_for_both(sam, friend):
    await sam.block_user(friend)

    assert (await sam.list_names("/friends"), await friend.list_names("/friends")) == ([], [])


async def test_blocking_hides_cheers_in_both_directions(sam, friend):
    await sam.send_cheer(friend)
    await friend.send_cheer(sam)

    await sam.block_user(friend)

    assert (await sam.list_items("/cheers"), await friend.list_items("/cheers")) == ([], [])


async def test_blocking_hides_leaderboard_entries_in_both_directions(sam, maya):
    await sam.upload_total(reps=10)
    await maya.upload_total(reps=20)

    await sam.block_user(maya)

    assert list_ranks(await sam.get_leaderboard()) == [(1, "Sam", 10)]
    assert list_ranks(await maya.get_leaderboard()) == [(1, "Maya", 20)]


async def test_only_the_blocker_sees_the_block(sam, maya):
    await sam.block_user(maya)

    assert (await sam.list_names("/blocks"), await maya.list_names("/blocks")) == (["Maya"], [])


async def test_the_blocked_user_cannot_remove_the_block(sam, maya):
    await sam.block_user(maya)

    await maya.delete(f"/blocks/{sam.id}")

    assert await sam.list_names("/blocks") == ["Maya"]


async def test_unblocking_allows_a_new_friendship(sam, friend):
    await sam.block_user(friend)
    await sam.delete(f"/blocks/{friend.id}")

    await sam.add_friend(friend)

    assert await sam.list_names("/friends") == ["Jonas"]


async def test_a_block_during_an_acceptance_leaves_no_friendship(sam, maya):
    invite = await sam.create_invite()

    await asyncio.gather(maya.accept_invite(invite), sam.block_user(maya))

    assert await sam.list_names("/friends") == []


async def test_blocking_an_unknown_user_is_ignored(sam):
    response = await sam.put(f"/blocks/{uuid4()}")

    assert (response.status_code, await sam.list_names("/blocks")) == (204, [])


async def test_users_cannot_block_themselves(sam):
    assert get_error(await sam.put(f"/blocks/{sam.id}")) == (422, "validation_error")
