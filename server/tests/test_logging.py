"""Reads the complete output of a real uvicorn process."""

import json

from tests.support.events import subscribe_account
from tests.support.processes import wait_until
from tests.support.sign_in import SignInFlow

EMAIL = "private.person@example.com"


async def read_log_entries(api_process):
    """Returns every line as JSON, once all earlier requests have been logged."""
    request_id = (await api_process.client.get("/api/v1/health")).headers["X-Request-Id"]

    async def is_logged():
        return request_id in api_process.log_path.read_text()

    await wait_until(is_logged)
    return [json.loads(line) for line in api_process.log_path.read_text().splitlines()]


async def find_logged_values(api_process, *values):
    # A timestamp or a request id can contain any 6 digits.
    entries = [
        entry | {"timestamp": None, "request_id": None} for entry in await read_log_entries(api_process)
    ]
    return [value for value in values if value in str(entries)]


async def test_a_request_is_logged_with_its_id_route_and_status(api_process):
    request_id = (await api_process.client.get("/api/v1/me")).json()["requestId"]

    [entry] = [
        entry for entry in await read_log_entries(api_process) if entry.get("request_id") == request_id
    ]

    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "get_profile", 401)


async def test_no_address_code_or_token_is_logged(api_process, asgi_transport, mail_sink, sam):
    sign_in_flow = SignInFlow(asgi_transport, api_process.client, mail_sink)
    signup_token = await sign_in_flow.receive_signup_token(EMAIL)
    session = (await sign_in_flow.submit_signup(signup_token, "Noah")).json()
    invite = await sam.create_invite()
    for path in ("/invite", "/api/v1/invite-links", "/unknown"):
        await api_process.client.get(f"{path}/{invite['token']}?email={EMAIL}", headers=sam.auth_headers)
    async with subscribe_account(api_process, sam):
        pass

    tokens = [signup_token, session["token"], invite["token"], sam.token]
    assert await find_logged_values(api_process, EMAIL, "127.0.0.1", mail_sink.get_code(EMAIL), *tokens) == []


async def test_an_exception_is_logged_without_its_message(api_process, mail_sink):
    mail_sink.recipient_reply = f"451 Cannot deliver to {EMAIL} now"

    await api_process.client.post("/api/v1/auth/codes", json={"email": EMAIL})

    assert await find_logged_values(api_process, "SMTPRecipientsRefused", EMAIL) == ["SMTPRecipientsRefused"]
