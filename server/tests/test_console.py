import re
from datetime import timedelta
from html import unescape
from uuid import uuid4

import pytest
from typer import BadParameter

from formcue.__main__ import set_moderator_role
from formcue.modules.moderation.router import router as console_router
from formcue.web.csrf import SESSION_COOKIE_NAME
from tests.support.accounts import get_error, list_ranks, run_concurrently

SIGN_IN_PATH = "/console/sign-in"
CONSOLE_ROUTES = [(method, route.path) for route in console_router.routes for method in route.methods]


@pytest.fixture
async def report_id(sam, maya):
    """The id of Maya's report about Sam."""
    report_id = str(uuid4())
    await maya.send_report(sam, id=report_id, reason="cheating", text="Impossible totals")
    return report_id


async def list_report_texts(console, path):
    return re.findall(
        "<blockquote[^>]*>(.*?)</blockquote>", (await console.get(path)).raise_for_status().text
    )


async def list_audit_sentences(console, query=""):
    html = (await console.get(f"/console/audit-log{query}")).raise_for_status().text
    return re.findall("Morgan .*", re.sub("<[^>]+>", "", html))


@pytest.mark.parametrize(("method", "path"), CONSOLE_ROUTES)
async def test_an_anonymous_visitor_is_redirected_to_sign_in(client, sam, report_id, method, path):
    response = await client.request(method, path.format(user_id=sam.id, report_id=report_id))

    assert (response.status_code, response.headers["Location"]) == (303, SIGN_IN_PATH)


@pytest.mark.parametrize(("method", "path"), CONSOLE_ROUTES)
async def test_a_suspended_moderator_is_redirected_to_sign_in(
    create_account, client, console, sam, report_id, method, path
):
    other_moderator = await create_account("Priya", is_moderator=True)
    await client.confirm_email(SIGN_IN_PATH, other_moderator.email)
    await console.suspend_account(other_moderator)

    response = await client.request(method, path.format(user_id=sam.id, report_id=report_id))

    assert (response.status_code, response.headers["Location"]) == (303, SIGN_IN_PATH)


async def test_an_ordinary_account_gets_no_console_session(client, sam):
    response = await client.confirm_email(SIGN_IN_PATH, sam.email)

    assert (response.status_code, client.cookies.get(SESSION_COOKIE_NAME)) == (403, None)


async def test_an_app_token_is_not_a_console_session(client, moderator):
    response = await client.get("/console", headers={"Cookie": f"{SESSION_COOKIE_NAME}={moderator.token}"})

    assert response.status_code == 303


async def test_a_console_session_is_not_an_app_token(client, console):
    headers = {"Authorization": f"Bearer {console.cookies[SESSION_COOKIE_NAME]}"}

    assert get_error(await client.get("/api/v1/me", headers=headers)) == (401, "unauthorized")


async def test_the_session_cookie_is_restricted(client, moderator):
    response = await client.confirm_email(SIGN_IN_PATH, moderator.email)

    _, *attributes = response.headers["Set-Cookie"].split("; ")
    assert set(attributes) == {"HttpOnly", "Path=/console", "SameSite=lax", "Secure"}


async def test_a_session_ends_after_8_hours(clock, console):
    clock.shift(timedelta(hours=8))

    assert (await console.get("/console")).status_code == 303


async def test_signing_out_revokes_the_session(client, console):
    cookie = f"{SESSION_COOKIE_NAME}={console.cookies[SESSION_COOKIE_NAME]}"

    await console.submit_form("/console/sign-out")

    assert (await client.get("/console", headers={"Cookie": cookie})).status_code == 303


class TestModeratorRole:
    @pytest.fixture(autouse=True)
    def set_database_url(self, monkeypatch, database_url):
        monkeypatch.setenv("DATABASE_URL", database_url)

    async def test_granting_allows_sign_in(self, client, sam):
        await set_moderator_role(sam.email.upper(), is_moderator=True)

        await client.confirm_email(SIGN_IN_PATH, sam.email)

        assert (await client.get("/console")).status_code == 200

    async def test_revoking_ends_an_open_session(self, console, moderator):
        await set_moderator_role(moderator.email, is_moderator=False)

        assert (await console.get("/console")).status_code == 303

    async def test_an_unknown_address_is_reported(self):
        with pytest.raises(BadParameter, match="No account has the email address"):
            await set_moderator_role("unknown@example.com", is_moderator=True)


@pytest.mark.usefixtures("report_id")
@pytest.mark.parametrize(
    ("query", "expected_texts"),
    [("", ["Impossible totals", "Adverts"]), ("?reason=spam", ["Adverts"]), ("?status=dismissed", [])],
)
async def test_the_queue_lists_matching_reports_oldest_first(console, sam, maya, query, expected_texts):
    await sam.send_report(maya, reason="spam", text="Adverts")

    assert await list_report_texts(console, f"/console{query}") == expected_texts


async def test_the_next_page_link_keeps_the_filter(console, sam, maya):
    await run_concurrently(lambda _: sam.send_report(maya), 13)
    await run_concurrently(lambda _: maya.send_report(sam), 13)

    html = unescape((await console.get("/console?reason=spam")).text)

    assert '"?reason=spam&offset=25">Next page' in html


async def test_an_account_page_has_only_its_own_report_history(console, sam, maya, report_id):
    await sam.send_report(maya, text="Adverts")
    await console.submit_form(f"/console/reports/{report_id}/dismiss")

    assert await list_report_texts(console, f"/console/accounts/{sam.id}") == ["Impossible totals"]


async def test_a_dismissal_closes_the_report(console, report_id):
    await console.submit_form(f"/console/reports/{report_id}/dismiss")

    assert await list_report_texts(console, "/console?status=dismissed") == ["Impossible totals"]


async def test_a_dismissal_cannot_redirect_to_another_site(console, report_id):
    response = await console.submit_form(f"/console/reports/{report_id}/dismiss", return_path="//example.org")

    assert response.status_code == 422


@pytest.mark.usefixtures("report_id")
async def test_a_suspension_marks_open_reports_as_actioned(console, sam):
    await console.suspend_account(sam)

    assert await list_report_texts(console, "/console?status=actioned") == ["Impossible totals"]


async def test_a_suspended_user_leaves_the_lists_of_other_users(console, sam, friend):
    await friend.upload_total(reps=10)
    await friend.send_cheer(sam)

    await console.suspend_account(friend)

    assert await sam.list_items("/friends") == await sam.list_items("/cheers") == []
    assert list_ranks(await sam.get_leaderboard("everyone")) == []
    assert list_ranks(await sam.get_leaderboard("friends")) == [(1, "Sam", 0)]


async def test_reinstating_restores_the_session_the_friends_and_the_scores(console, sam, friend):
    await friend.upload_total(reps=10)
    await console.suspend_account(friend)

    await console.reinstate_account(friend)

    assert list_ranks(await friend.get_leaderboard("friends")) == [(1, "Jonas", 10), (2, "Sam", 0)]


async def test_moderators_cannot_dismiss_reports_about_themselves(console, moderator, sam):
    report_id = str(uuid4())
    await sam.send_report(moderator, id=report_id)

    assert (await console.submit_form(f"/console/reports/{report_id}/dismiss")).status_code == 403


async def test_the_audit_log_lists_each_repeated_decision_once(console, sam, report_id):
    for path in (
        f"reports/{report_id}/dismiss",
        f"accounts/{sam.id}/suspend",
        f"accounts/{sam.id}/reinstate",
    ):
        await console.submit_form(f"/console/{path}")
        await console.submit_form(f"/console/{path}")

    assert await list_audit_sentences(console) == [
        "Morgan reinstated Sam",
        "Morgan suspended Sam",
        "Morgan dismissed a report about Sam",
    ]


async def test_the_audit_log_can_be_filtered_by_account(console, sam, maya):
    await console.suspend_account(sam)
    await console.suspend_account(maya)

    assert await list_audit_sentences(console, f"?user_id={maya.id}") == ["Morgan suspended Maya"]
