from collections import Counter
from datetime import timedelta

import pytest

from tests.support.accounts import get_error, run_concurrently
from tests.support.stored_data import find_tables_containing

EMAIL = "new@example.com"


async def test_a_correct_code_without_an_account_fails_with_account_not_found(sign_in_flow):
    assert get_error(await sign_in_flow.verify_email(EMAIL)) == (404, "account_not_found")


async def test_a_new_account_has_the_verified_address_and_the_given_name(sign_in_flow):
    account = await sign_in_flow.create_account(EMAIL, "Noah")

    profile = await account.get_json("/me")

    assert (profile["email"], profile["displayName"]) == (EMAIL, "Noah")


async def test_a_new_account_is_hidden(sign_in_flow):
    account = await sign_in_flow.create_account(EMAIL, "Noah")

    assert (await account.get_json("/me"))["isVisible"] is False


async def test_50_concurrent_signups_use_a_token_once(sign_in_flow):
    signup_token = await sign_in_flow.receive_signup_token(EMAIL)

    responses = await run_concurrently(lambda _: sign_in_flow.submit_signup(signup_token, "Noah"))

    assert Counter(response.status_code for response in responses) == {201: 1, 400: 49}


async def test_a_signup_token_expires_after_10_minutes(clock, sign_in_flow):
    signup_token = await sign_in_flow.receive_signup_token(EMAIL)
    clock.shift(timedelta(minutes=10))

    assert get_error(await sign_in_flow.submit_signup(signup_token, "Noah")) == (400, "invalid_signup_token")


async def test_a_refused_name_leaves_the_signup_token_valid(sign_in_flow):
    signup_token = await sign_in_flow.receive_signup_token(EMAIL)

    responses = [await sign_in_flow.submit_signup(signup_token, name) for name in ("Admin", "Noah")]

    assert [response.status_code for response in responses] == [422, 201]


async def test_a_bearer_token_is_not_stored(db_session, sam):
    assert await find_tables_containing(db_session, sam.token) == set()


@pytest.mark.parametrize("authorization", ["Bearer unknown", "Bearer", "Basic c2FtOnNhbQ==", b"Bearer \xff"])
async def test_an_invalid_authorization_header_gets_401(client, authorization):
    response = await client.get("/api/v1/me", headers={"Authorization": authorization})

    assert (get_error(response), response.headers["WWW-Authenticate"]) == ((401, "unauthorized"), "Bearer")


async def test_a_token_expires_after_90_days_without_use(clock, sam):
    clock.shift(timedelta(days=90))

    assert get_error(await sam.get("/me")) == (401, "unauthorized")


async def test_using_a_token_renews_it(clock, sam):
    clock.shift(timedelta(days=89))
    await sam.get("/me")
    clock.shift(timedelta(days=89))

    assert (await sam.get("/me")).status_code == 200


async def test_signing_out_revokes_the_token(sam):
    await sam.delete("/auth/sessions/current")

    assert get_error(await sam.get("/me")) == (401, "unauthorized")


async def test_signing_out_keeps_other_devices_signed_in(sign_in_flow, sam):
    other_token = (await sign_in_flow.verify_email(sam.email)).json()["token"]

    await sam.delete("/auth/sessions/current")

    assert (await sam.get("/me", headers={"Authorization": f"Bearer {other_token}"})).status_code == 200


async def test_a_profile_update_cannot_change_other_fields(sam):
    response = await sam.patch("/me", json={"displayName": "Sam", "email": EMAIL, "isVisible": False})

    assert (response.json()["email"], response.json()["isVisible"]) == (sam.email, True)


@pytest.mark.parametrize("raw_name", ["  Sam \n Rivera ", "\u202eSam Rivera", "Sam\u00a0Ri\u200bvera"])
async def test_a_display_name_is_normalized(sam, raw_name):
    await sam.patch("/me", json={"displayName": raw_name})

    assert (await sam.get_json("/me"))["displayName"] == "Sam Rivera"


@pytest.mark.parametrize(
    "name",
    ["Lucía", "佐藤 陽翔", "ليلى حداد", "प्रिया", "O'Neil 💪", "Yamashita", "Nazir", "Scunthorpe", "x" * 40],
)
async def test_a_real_name_is_accepted(sam, name):
    assert (await sam.patch("/me", json={"displayName": name})).json()["displayName"] == name


@pytest.mark.parametrize("name", ["Formcue Support", "Adm1n", "s h i t", "deals.com", "www.deals", "..."])
async def test_a_blocked_word_or_a_link_is_refused(sam, name):
    assert get_error(await sam.patch("/me", json={"displayName": name})) == (422, "display_name_not_allowed")


@pytest.mark.parametrize("name", ["", " \u200b ", "x" * 41, "Sam\x00"])
async def test_a_malformed_name_is_refused_at_its_field(sam, name):
    response = await sam.patch("/me", json={"displayName": name})

    assert [error["field"] for error in response.json()["details"]["fields"]] == ["body.displayName"]


async def test_an_oversized_name_is_refused_before_it_is_normalized(sam):
    response = await sam.patch("/me", json={"displayName": "a" + "\u0301\u0316" * 30_000})

    assert response.json()["details"]["fields"][0]["message"] == "String should have at most 200 characters"
