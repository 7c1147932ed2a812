from collections import Counter

import pytest

from tests.support.accounts import get_error, run_concurrently


async def test_a_blocked_user_can_be_reported(console, sam, maya):
    await sam.block_user(maya)

    await sam.send_report(maya, text="Sends adverts")

    assert "Sends adverts" in (await console.get("/console")).text


async def test_a_report_keeps_the_name_from_before_a_rename(console, sam, maya):
    await sam.send_report(maya, reason="inappropriate_name")

    await maya.patch("/me", json={"displayName": "Noah"})

    assert "Maya" in (await console.get("/console")).text


@pytest.mark.parametrize(("text_length", "expected_status"), [(300, 204), (301, 422)])
async def test_the_text_has_at_most_300_characters(sam, maya, text_length, expected_status):
    assert (await sam.send_report(maya, text="💪" * text_length)).status_code == expected_status


async def test_a_user_can_send_20_reports_a_day(sam, maya):
    responses = await run_concurrently(lambda _: sam.send_report(maya), 25)

    assert Counter(response.status_code for response in responses) == {204: 20, 429: 5}


async def test_a_deleted_user_cannot_be_reported(sam, maya):
    await maya.delete_account()

    assert get_error(await sam.send_report(maya)) == (404, "user_not_found")


async def test_users_cannot_report_themselves(sam):
    assert get_error(await sam.send_report(sam)) == (422, "validation_error")
