from datetime import timedelta
from uuid import uuid4

import pytest

from formcue.jobs.create_challenges import create_upcoming_challenges
from tests.support.accounts import get_error, list_ranks

pytestmark = pytest.mark.usefixtures("clock", "challenge_id")


async def list_standings(account, challenge_id):
    return list_ranks(await account.get_json(f"/challenges/{challenge_id}/standings"))


async def list_schedule(account):
    return [(item["period"], item["startDate"]) for item in await account.list_items("/challenges")]


async def test_weekly_and_monthly_challenges_are_running(sam):
    assert await list_schedule(sam) == [("week", "2027-03-15")] * 2 + [("month", "2027-03-01")] * 2


async def test_the_job_creates_the_next_week_in_advance(clock, sam):
    clock.shift(timedelta(days=7))

    assert ("week", "2027-03-22") in await list_schedule(sam)


async def test_repeating_the_job_changes_nothing(db_session, sam):
    expected_challenges = await sam.list_items("/challenges")

    await create_upcoming_challenges(db_session)
    await db_session.commit()

    assert await sam.list_items("/challenges") == expected_challenges


async def test_progress_counts_from_the_start_date(sam, challenge_id):
    await sam.upload_total(date="2027-03-14", reps=100)
    await sam.upload_total(date="2027-03-15", reps=10)
    await sam.join_challenge(challenge_id)
    await sam.upload_total(date="2027-03-17", reps=1)

    challenge = await sam.get_json(f"/challenges/{challenge_id}")

    assert (challenge["isJoined"], challenge["progress"], challenge["participantCount"]) == (True, 11, 1)


async def test_standings_rank_only_participants(sam, maya, friend, challenge_id):
    await maya.upload_total(reps=99)
    await friend.upload_total(reps=50)
    await friend.join_challenge(challenge_id)
    await sam.join_challenge(challenge_id)

    assert await list_standings(maya, challenge_id) == [(1, "Jonas", 50), (2, "Sam", 0)]


async def test_leaving_removes_the_entry(sam, challenge_id):
    await sam.join_challenge(challenge_id)

    await sam.delete(f"/challenges/{challenge_id}/participation")

    assert await list_standings(sam, challenge_id) == []


async def test_a_hidden_participant_is_not_counted(sam, maya, challenge_id):
    await sam.join_challenge(challenge_id)

    await sam.set_visibility(False)

    assert (await maya.get_json(f"/challenges/{challenge_id}"))["participantCount"] == 0


async def test_a_blocked_participant_is_not_counted(sam, maya, challenge_id):
    await sam.join_challenge(challenge_id)

    await sam.block_user(maya)

    assert {item["participantCount"] for item in await maya.list_items("/challenges")} == {0}


@pytest.mark.parametrize("elapsed_days", [0, 7, 12], ids=["running", "ended", "awaiting-deletion"])
async def test_a_hidden_participant_is_in_no_standings(clock, sam, maya, challenge_id, elapsed_days):
    await sam.join_challenge(challenge_id)
    clock.shift(timedelta(days=elapsed_days))

    await sam.set_visibility(False)

    assert sam.id not in (await maya.get(f"/challenges/{challenge_id}/standings")).text


async def test_an_ended_challenge_is_listed_last_and_only_for_participants(clock, sam, maya, challenge_id):
    await sam.join_challenge(challenge_id)
    clock.shift(timedelta(days=7))

    assert await list_schedule(sam) == [*await list_schedule(maya), ("week", "2027-03-15")]


async def test_an_ended_challenge_cannot_be_joined(clock, sam, challenge_id):
    clock.shift(timedelta(days=7))

    assert get_error(await sam.put(f"/challenges/{challenge_id}/participation")) == (409, "challenge_ended")


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("GET", "/standings"), ("PUT", "/participation")]
)
async def test_an_unknown_challenge_is_not_found(sam, method, suffix):
    response = await sam.request(method, f"/challenges/{uuid4()}{suffix}")

    assert get_error(response) == (404, "challenge_not_found")
