from uuid import uuid4

import pytest
from markupsafe import escape

from formcue.modules.moderation.router import router as console_router
from formcue.modules.moderation.sign_in import router as console_sign_in_router
from formcue.modules.pages.router import router as pages_router

MARKUP = '"><script>alert(1)</script>'
FORM_PATHS = [
    route.path
    for router in (pages_router, console_sign_in_router, console_router)
    for route in router.routes
    if "POST" in route.methods
]


def assert_markup_is_escaped(response):
    assert str(escape(MARKUP)) in response.text
    assert "<script>" not in response.text


@pytest.mark.parametrize("path", FORM_PATHS)
async def test_a_form_without_a_csrf_token_is_refused(console, sam, path):
    response = await console.post(path.format(user_id=sam.id, report_id=uuid4()), data={"email": sam.email})

    assert response.status_code == 403


async def test_the_csrf_token_of_another_browser_is_refused(client, console, sam):
    csrf_token = await client.read_csrf_token("/console/sign-in")

    response = await console.post(f"/console/accounts/{sam.id}/suspend", data={"csrf_token": csrf_token})

    assert response.status_code == 403


async def test_a_csrf_token_from_before_sign_in_is_refused(client, moderator, sam):
    csrf_token = await client.read_csrf_token("/console/sign-in")
    await client.confirm_email("/console/sign-in", moderator.email)

    response = await client.post(f"/console/accounts/{sam.id}/suspend", data={"csrf_token": csrf_token})

    assert response.status_code == 403


@pytest.mark.parametrize(
    "path", ["/console?status=actioned", "/console/accounts/{user_id}", "/console/audit-log"]
)
async def test_the_console_escapes_names_and_report_texts(create_account, console, sam, path):
    account = await create_account(MARKUP)
    await sam.send_report(account, text=MARKUP)
    await console.suspend_account(account)

    assert_markup_is_escaped(await console.get(path.format(user_id=account.id)))


async def test_the_invite_page_escapes_the_name(create_account, client):
    invite = await (await create_account(MARKUP)).create_invite()

    assert_markup_is_escaped(await client.get(invite["url"]))


async def test_a_form_escapes_the_submitted_address(client):
    assert_markup_is_escaped(await client.submit_form("/delete-account", email=MARKUP))


async def test_pages_forbid_scripts_and_framing(client):
    policy = (await client.get("/console/sign-in")).headers["Content-Security-Policy"]

    assert {"default-src 'none'", "frame-ancestors 'none'"} <= set(policy.split("; "))


async def test_no_other_origin_is_allowed_by_default(sam):
    response = await sam.get("/me", headers={"Origin": "https://example.org"})

    assert "Access-Control-Allow-Origin" not in response.headers
