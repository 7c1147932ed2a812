import pytest
from sqlalchemy import select

from formcue.modules.totals.models import DailyTotal
from tests.support.accounts import create_total, get_error

pytestmark = pytest.mark.usefixtures("clock")


async def get_week_total(account, metric="reps"):
    return (await account.get_leaderboard("friends", metric=metric))["me"]["value"]


async def test_a_total_replaces_the_one_of_the_same_device_and_date(sam):
    await sam.upload_total(reps=50)
    await sam.upload_total(reps=30)

    assert await get_week_total(sam) == 30


async def test_the_last_duplicate_in_a_request_applies(sam):
    await sam.put("/totals", json={"items": [create_total(reps=50), create_total(reps=30)]})

    assert await get_week_total(sam) == 30


async def test_totals_of_different_devices_add_up(sam):
    await sam.upload_total(deviceId="phone", reps=50)
    await sam.upload_total(deviceId="tablet", reps=30)

    assert await get_week_total(sam) == 80


@pytest.mark.parametrize(("metric", "daily_cap"), [("reps", 5000), ("minutes", 480), ("calories", 5000)])
async def test_a_date_counts_up_to_its_cap_over_all_devices(sam, metric, daily_cap):
    for device_id in ("phone", "tablet"):
        await sam.upload_total(deviceId=device_id, **{metric: daily_cap - 1})

    assert await get_week_total(sam, metric) == daily_cap


async def test_only_dates_from_45_days_ago_to_tomorrow_are_stored(db_session, sam):
    dates = ["0001-01-01", "2027-01-30", "2027-01-31", "2027-03-18", "2027-03-19", "9999-12-31"]

    await sam.put("/totals", json={"items": [create_total(date=date) for date in dates]})

    assert set(map(str, await db_session.scalars(select(DailyTotal.date)))) == {"2027-01-31", "2027-03-18"}


async def test_a_hidden_user_cannot_upload_totals(sam):
    await sam.set_visibility(False)

    assert get_error(await sam.put("/totals", json={"items": [create_total()]})) == (409, "not_visible")


async def test_a_request_with_too_many_devices_stores_nothing(db_session, sam):
    items = [create_total(deviceId=f"device-{index}", reps=1) for index in range(51)]

    response = await sam.put("/totals", json={"items": items})

    assert get_error(response) == (409, "too_many_devices")
    assert await db_session.scalar(select(DailyTotal)) is None
