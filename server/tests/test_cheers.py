from collections import Counter
from datetime import timedelta
from uuid import uuid4

from tests.support.accounts import run_concurrently


async def test_the_recipient_sees_the_cheer(sam, friend):
    await friend.send_cheer(sam)

    [cheer] = await sam.list_items("/cheers")

    assert cheer["sender"] == {"id": friend.id, "displayName": "Jonas"}


async def test_concurrent_replays_create_one_cheer(sam, friend):
    cheer_id = uuid4()

    await run_concurrently(lambda _: friend.send_cheer(sam, cheer_id), 10)

    assert len(await sam.list_items("/cheers")) == 1


async def test_a_friend_can_be_cheered_three_times_a_day(sam, friend):
    responses = await run_concurrently(lambda _: friend.send_cheer(sam), 10)

    assert Counter(response.status_code for response in responses) == {204: 3, 429: 7}


async def test_the_limit_ends_after_a_day(clock, sam, friend):
    await run_concurrently(lambda _: friend.send_cheer(sam), 3)
    clock.shift(timedelta(days=1))

    assert (await friend.send_cheer(sam)).status_code == 204
