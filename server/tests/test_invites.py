from collections import Counter
from datetime import timedelta

import pytest

from tests.support.accounts import BASE_URL, get_error, run_concurrently

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
async def invite(sam):
    return await sam.create_invite()


@pytest.fixture
async def invitee(create_account, invite):
    """An account that is newer than the invite."""
    return await create_account("Noah")


async def test_the_link_is_on_the_public_url(invite):
    assert invite["url"] == f"{BASE_URL}/invite/{invite['token']}"


async def test_a_replayed_creation_returns_the_same_link(sam, invite):
    assert await sam.create_invite() == invite


async def test_a_used_link_is_not_shared_again(sam, invite, invitee):
    await invitee.accept_invite(invite)

    assert (await sam.create_invite())["token"] != invite["token"]


async def test_the_preview_names_the_inviter_and_the_reward(client, invite):
    response = await client.get(f"/api/v1/invite-links/{invite['token']}")

    assert response.json() == {"inviterName": "Sam", "rewardDays": 7, "expiresAt": invite["expiresAt"]}


async def test_accepting_creates_the_friendship(sam, invite, invitee):
    await invitee.accept_invite(invite)

    assert (await sam.list_names("/friends"), await invitee.list_names("/friends")) == (["Noah"], ["Sam"])


async def test_a_new_member_and_the_inviter_each_get_7_days(sam, invite, invitee):
    await invitee.accept_invite(invite)

    assert (await sam.list_granted_days(), await invitee.list_granted_days()) == ([7], [7])


async def test_an_account_that_is_older_than_the_invite_earns_no_reward(sam, maya):
    await sam.add_friend(maya)

    assert (await sam.list_granted_days(), await maya.list_granted_days()) == ([], [])


async def test_a_replayed_acceptance_has_the_same_response(invite, invitee):
    first_response = await invitee.accept_invite(invite)

    assert (await invitee.accept_invite(invite)).json() == first_response.json()


async def test_50_concurrent_acceptances_reward_once(sam, invite, invitee):
    await run_concurrently(lambda _: invitee.accept_invite(invite))

    assert (await sam.list_granted_days(), await invitee.list_granted_days()) == ([7], [7])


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


async def test_a_link_serves_20_of_25_concurrent_invitees(create_account, invite):
    invitees = [await create_account(f"Invitee {index}") for index in range(25)]

    responses = await run_concurrently(lambda index: invitees[index].accept_invite(invite), len(invitees))

    assert Counter(response.json().get("code") for response in responses) == {None: 20, "invite_full": 5}


async def test_a_link_expires_after_14_days(clock, invite, invitee):
    clock.shift(timedelta(days=14))

    assert get_error(await invitee.accept_invite(invite)) == (410, "invite_expired")


async def test_a_revoked_link_cannot_be_accepted(sam, invite, invitee):
    await sam.delete(f"/invites/{invite['id']}")

    assert get_error(await invitee.accept_invite(invite)) == (410, "invite_expired")


async def test_only_usable_links_are_listed(sam, invite):
    await sam.delete(f"/invites/{invite['id']}")
    new_invite = await sam.create_invite()

    assert await sam.list_items("/invites") == [new_invite]


async def test_the_inviter_cannot_accept_their_own_link(sam, invite):
    assert get_error(await sam.accept_invite(invite)) == (409, "own_invite")


async def test_a_removed_friend_cannot_return_through_the_same_link(sam, invite, invitee):
    await invitee.accept_invite(invite)
    await sam.delete(f"/friends/{invitee.id}")

    assert get_error(await invitee.accept_invite(invite)) == (410, "invite_expired")


async def test_the_link_of_a_suspended_inviter_is_not_found(console, sam, invite, invitee):
    await console.suspend_account(sam)

    assert get_error(await invitee.accept_invite(invite)) == (404, "invite_not_found")


async def test_recreating_a_deleted_account_earns_no_second_reward(sign_in_flow, sam, invite, invitee):
    await invitee.accept_invite(invite)
    await invitee.delete_account()
    recreated_account = await sign_in_flow.create_account(invitee.email, "Noah")

    response = await recreated_account.accept_invite(invite)

    assert (response.json()["grant"], await sam.list_granted_days()) == (None, [7])
