import pytest

pytestmark = pytest.mark.usefixtures("clock")


async def test_a_friend_is_listed_with_the_totals_of_the_current_week(sam, friend):
    await friend.upload_total(date="2027-03-14", reps=999)
    await friend.upload_total(date="2027-03-15", reps=30, minutes=20, calories=100)
    await friend.upload_total(date="2027-03-17", reps=12, minutes=5, calories=40)

    [item] = await sam.list_items("/friends")

    assert item["weekTotals"] == {"reps": 42, "minutes": 25, "calories": 140}


async def test_a_hidden_friend_is_listed_without_totals(sam, friend):
    await friend.upload_total(reps=30)
    await friend.set_visibility(False)

    [item] = await sam.list_items("/friends")

    assert item["weekTotals"] is None


async def test_removing_a_friend_ends_the_friendship_for_both(sam, friend):
    await sam.delete(f"/friends/{friend.id}")

    assert (await sam.list_names("/friends"), await friend.list_names("/friends")) == ([], [])


async def test_pages_list_each_friend_once_and_newest_first(create_account, sam):
    for name in ("First", "Second", "Third"):
        await sam.add_friend(await create_account(name))

    first_page = await sam.get_json("/friends", limit=2)
    last_page = await sam.get_json("/friends", limit=2, offset=first_page["nextOffset"])

    names = [item["displayName"] for item in first_page["items"] + last_page["items"]]
    assert (names, last_page["nextOffset"]) == (["Third", "Second", "First"], None)
