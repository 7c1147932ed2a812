import asyncio
from datetime import UTC, datetime
from random import Random

import pytest

from tests.support.accounts import create_total, list_ranks

pytestmark = pytest.mark.usefixtures("clock")


async def test_equal_values_share_a_rank(sam, maya, friend):
    for account, reps in ((sam, 10), (maya, 50), (friend, 50)):
        await account.upload_total(reps=reps)

    assert sorted(list_ranks(await sam.get_leaderboard())) == [
        (1, "Jonas", 50),
        (1, "Maya", 50),
        (3, "Sam", 10),
    ]


async def test_the_friends_scope_has_the_caller_and_friends_even_without_totals(sam, maya, friend):
    await maya.upload_total(reps=99)
    await friend.upload_total(reps=50)

    assert list_ranks(await sam.get_leaderboard("friends")) == [(1, "Jonas", 50), (2, "Sam", 0)]


async def test_a_total_that_returns_to_zero_leaves_the_everyone_scope(sam):
    await sam.upload_total(reps=10)
    await sam.upload_total(reps=0)

    leaderboard = await sam.get_leaderboard()

    assert (leaderboard["items"], leaderboard["me"], leaderboard["participantCount"]) == ([], None, 0)


@pytest.mark.parametrize(("metric", "expected_value"), [("reps", 1), ("minutes", 2), ("calories", 3)])
async def test_each_metric_has_its_own_board(sam, metric, expected_value):
    await sam.upload_total(reps=1, minutes=2, calories=3)

    assert list_ranks(await sam.get_leaderboard(metric=metric)) == [(1, "Sam", expected_value)]


@pytest.mark.parametrize(("period", "expected_value"), [("week", 1), ("month", 111)])
async def test_a_period_starts_on_monday_or_on_the_first(sam, period, expected_value):
    for date, reps in (("2027-02-28", 1000), ("2027-03-01", 100), ("2027-03-14", 10), ("2027-03-15", 1)):
        await sam.upload_total(date=date, reps=reps)

    assert list_ranks(await sam.get_leaderboard(period=period)) == [(1, "Sam", expected_value)]


async def test_the_local_date_selects_the_week(clock, sam):
    clock.move_to(datetime(2027, 3, 21, 22, tzinfo=UTC))
    await sam.upload_total(date="2027-03-21", reps=10)
    await sam.upload_total(date="2027-03-22", reps=20)

    assert list_ranks(await sam.get_leaderboard(date="2027-03-21")) == [(1, "Sam", 10)]
    assert list_ranks(await sam.get_leaderboard(date="2027-03-22")) == [(1, "Sam", 20)]


async def test_a_local_date_from_a_wrong_clock_is_replaced_by_the_utc_date(sam):
    assert (await sam.get_leaderboard(date="9999-12-31"))["startDate"] == "2027-03-15"


@pytest.mark.parametrize("scope", ["friends", "everyone"])
async def test_the_caller_has_a_rank_outside_the_page(sam, friend, scope):
    await sam.upload_total(reps=10)
    await friend.upload_total(reps=250)

    leaderboard = await sam.get_leaderboard(scope, limit=1)

    assert (list_ranks(leaderboard), leaderboard["me"]["rank"]) == ([(1, "Jonas", 250)], 2)


@pytest.mark.parametrize("scope", ["friends", "everyone"])
async def test_a_shared_rank_continues_on_the_next_page(sam, friend, scope):
    await sam.upload_total(reps=10)
    await friend.upload_total(reps=10)

    [entry] = (await sam.get_leaderboard(scope, offset=1))["items"]

    assert entry["rank"] == 1


@pytest.mark.parametrize("scope", ["friends", "everyone"])
async def test_a_page_past_the_end_still_has_the_caller_and_the_count(sam, scope):
    await sam.upload_total(reps=10)

    leaderboard = await sam.get_leaderboard(scope, offset=5)

    assert (leaderboard["items"], leaderboard["me"]["rank"], leaderboard["participantCount"]) == ([], 1, 1)


@pytest.mark.parametrize("scope", ["friends", "everyone"])
async def test_a_hidden_user_is_absent_from_the_next_response(sam, friend, scope):
    await sam.upload_total(reps=10)
    await friend.upload_total(reps=50)

    await friend.set_visibility(False)

    leaderboard = await sam.get_leaderboard(scope)
    assert list_ranks(leaderboard) == [(1, "Sam", 10)]
    assert (leaderboard["me"]["rank"], leaderboard["participantCount"]) == (1, 1)


async def test_becoming_visible_again_restores_the_entry(sam):
    await sam.upload_total(reps=10)

    await sam.set_visibility(False)
    await sam.set_visibility(True)

    assert list_ranks(await sam.get_leaderboard()) == [(1, "Sam", 10)]


async def test_histogram_ranks_equal_listed_ranks_after_concurrent_writes(create_account):
    random = Random(1)
    accounts = [await create_account(f"Member {index}") for index in range(12)]
    bucket_boundary_values = [0, 1, 99, 100, 101, 199, 200, 250]
    writes = []
    for account in accounts * 3:
        total = create_total(reps=random.choice(bucket_boundary_values))
        writes.append(account.put("/totals", json={"items": [total]}))
        writes.append(account.set_visibility(random.random() < 0.8))
    await asyncio.gather(*writes, *(accounts[index].block_user(accounts[index + 1]) for index in range(6)))

    leaderboards = {account.id: await account.get_leaderboard() for account in accounts}

    assert any(leaderboard["me"] for leaderboard in leaderboards.values())
    for user_id, leaderboard in leaderboards.items():
        entries_by_user_id = {entry["user"]["id"]: entry for entry in leaderboard["items"]}
        assert leaderboard["me"] == entries_by_user_id.get(user_id)
        assert leaderboard["participantCount"] == len(entries_by_user_id)
