from collections import Counter
from datetime import timedelta

import pytest

from tests.support.accounts import BASE_URL, get_error, run_concurrently

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
async def open_invite(sam):
    return await sam.create_invite()


@pytest.fixture
async def new_user(create_account, open_invite):
    """An account that is newer than the invite."""
    return await create_account("Noah")


async def test_the_link_is_on_the_public_url(open_invite):
    assert open_invite["url"] == f"{BASE_URL}/invite/{open_invite['token']}"


async def test_a_replayed_creation_returns_the_same_link(sam, open_invite):
    assert await sam.create_invite() == open_invite


async def test_a_used_link_is_not_shared_again(sam, open_invite, new_user):
    await new_user.accept_invite(open_invite)

    assert (await sam.create_invite())["token"] != open_invite["token"]


async def test_the_preview_names_the_inviter_and_the_reward(client, open_invite):
    response = await client.get(f"/api/v1/invite-links/{open_invite['token']}")

    assert response.json() == {"inviterName": "Sam", "rewardDays": 7, "expiresAt": open_invite["expiresAt"]}


async def test_accepting_creates_the_friendship(sam, open_invite, new_user):
    await new_user.accept_invite(open_invite)

    assert (await sam.list_names("/friends"), await new_user.list_names("/friends")) == (["Noah"], ["Sam"])


async def test_a_new_member_and_the_inviter_each_get_7_days(sam, open_invite, new_user):
    await new_user.accept_invite(open_invite)

    assert (await sam.list_granted_days(), await new_user.list_granted_days()) == ([7], [7])


async def test_an_account_that_is_older_than_the_invite_earns_no_reward(sam, maya):
    await sam.add_friend(maya)

    assert (await sam.list_granted_days(), await maya.list_granted_days()) == ([], [])


async def test_a_replayed_acceptance_has_the_same_response(open_invite, new_user):
    first_response = await new_user.accept_invite(open_invite)

    assert (await new_user.accept_invite(open_invite)).json() == first_response.json()


async def test_50_concurrent_acceptances_reward_once(sam, open_invite, new_user):
    await run_concurrently(lambda _: new_user.accept_invite(open_invite))

    assert (await sam.list_granted_days(), await new_user.list_granted_days()) == ([7], [7])


async def test_concurrent_acceptances_of_different_invites_reward_one_inviter(create_account):
    inviters = [await create_account(f"Inviter {index}") for index in range(10)]
    invites = [await inviter.create_invite() for inviter in inviters]
    invitee = await create_account("Noah")

    await run_concurrently(lambda index: invitee.accept_invite(invites[index]), len(invites))

    assert [days for inviter in inviters for days in await inviter.list_granted_days()] == [7]


async def test_two_users_can_accept_invites_from_each_other_concurrently(sam, maya):
    acceptances = [(sam, await maya.create_invite()), (maya, await sam.create_invite())]

    async def accept_invite(index):
        account, invite = acceptances[index % 2]
        return (await account.accept_invite(invite)).status_code

    assert set(await run_concurrently(accept_invite, 10)) == {200}


async def test_a_link_serves_20_of_25_concurrent_invitees(create_account, open_invite):
    invitees = [await create_account(f"Invitee {index}") for index in range(25)]

    responses = await run_concurrently(
        lambda index: invitees[index].accept_invite(open_invite), len(invitees)
    )

    assert Counter(response.json().get("code") for response in responses) == {None: 20, "invite_full": 5}


async def test_a_link_expires_after_14_days(clock, open_invite, new_user):
    clock.shift(timedelta(days=14))

    assert get_error(await new_user.accept_invite(open_invite)) == (410, "invite_expired")


async def test_a_revoked_link_cannot_be_accepted(sam, open_invite, new_user):
    await sam.delete(f"/invites/{open_invite['id']}")

    assert get_error(await new_user.accept_invite(open_invite)) == (410, "invite_expired")


async def test_only_usable_links_are_listed(sam, open_invite):
    await sam.delete(f"/invites/{open_invite['id']}")
    new_invite = await sam.create_invite()

    assert await sam.list_items("/invites") == [new_invite]


async def test_the_inviter_cannot_accept_their_own_link(sam, open_invite):
    assert get_error(await sam.accept_invite(open_invite)) == (409, "own_invite")


async def test_a_removed_friend_cannot_return_through_the_same_link(sam, open_invite, new_user):
    await new_user.accept_invite(open_invite)
    await sam.delete(f"/friends/{new_user.id}")

    assert get_error(await new_user.accept_invite(open_invite)) == (410, "invite_expired")


async def test_the_link_of_a_suspended_inviter_is_not_found(console, sam, open_invite, new_user):
    await console.suspend_account(sam)

    assert get_error(await new_user.accept_invite(open_invite)) == (404, "invite_not_found")


async def test_recreating_a_deleted_account_earns_no_second_reward(sign_in_flow, sam, open_invite, new_user):
    await new_user.accept_invite(open_invite)
    await new_user.delete_account()
    recreated_account = await sign_in_flow.create_account(new_user.email, "Noah")

    response = await recreated_account.accept_invite(open_invite)

    assert (response.json()["grant"], await sam.list_granted_days()) == (None, [7])
