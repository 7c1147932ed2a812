from collections import Counter
from datetime import timedelta

import pytest
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import select

from formcue.modules.auth.models import SignInCode
from formcue.shared.hashing import hash_secret
from tests.support.accounts import BASE_URL, get_error, run_concurrently
from tests.support.processes import run_app
from tests.support.sign_in import create_wrong_code

EMAIL = "sam@example.com"


async def test_the_emailed_code_signs_in(sign_in_flow, client, sam):
    session = (await sign_in_flow.verify_email(sam.email)).json()

    response = await client.get("/api/v1/me", headers={"Authorization": f"Bearer {session['token']}"})

    assert response.json()["id"] == sam.id


async def test_a_code_request_does_not_reveal_whether_the_account_exists(sign_in_flow, sam):
    responses = [await sign_in_flow.request_code(email) for email in (sam.email, "unknown@example.com")]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


@pytest.mark.parametrize(
    "raw_email", [" Sam@Example.COM ", "\uff53am\uff20example.com", "\u200fsam@example.com"]
)
async def test_an_address_is_normalized(sign_in_flow, mail_sink, raw_email):
    await sign_in_flow.request_code(raw_email)

    assert [message["To"] for message in mail_sink.messages] == [EMAIL]


@pytest.mark.parametrize(
    "raw_email", ["sam", "sam@", f"{EMAIL}\r\nBcc: maya@example.com", "=?utf-8?q?maya?=@example.com"]
)
async def test_an_invalid_address_gets_no_email(sign_in_flow, mail_sink, raw_email):
    response = await sign_in_flow.request_code(raw_email)

    assert (get_error(response), mail_sink.messages) == ((422, "validation_error"), [])


async def test_an_address_that_the_smtp_server_refuses_is_reported(sign_in_flow, mail_sink):
    mail_sink.recipient_reply = "550 No such mailbox"

    assert get_error(await sign_in_flow.request_code(EMAIL)) == (422, "email_rejected")


async def test_a_temporary_smtp_refusal_is_reported_as_an_outage(sign_in_flow, mail_sink):
    mail_sink.recipient_reply = "451 Try again later"

    assert get_error(await sign_in_flow.request_code(EMAIL)) == (503, "mail_unavailable")


async def test_no_email_is_sent_unencrypted_when_starttls_is_unavailable(settings, mail_sink):
    async with run_app(settings.model_copy(update={"smtp_security": "starttls"})) as transport:
        client = AsyncClient(transport=transport, base_url=BASE_URL)
        response = await client.post("/api/v1/auth/codes", json={"email": EMAIL})

    assert (get_error(response), mail_sink.messages) == ((503, "mail_unavailable"), [])


@pytest.mark.parametrize(
    ("language_tag", "expected_language"),
    [("es-MX", "es"), ("de_DE", "de"), ("ja", "ja"), ("hi", "hi"), ("AR", "ar"), ("fr", "en")],
)
async def test_the_email_has_the_code_in_the_requested_language(
    sign_in_flow, mail_sink, language_tag, expected_language
):
    await sign_in_flow.request_code(EMAIL, language=language_tag)

    html = mail_sink.messages[0].get_body("html").get_content()
    assert f'lang="{expected_language}"' in html
    assert mail_sink.get_code(EMAIL) in html


@pytest.mark.parametrize(
    "zero_code_point", [0x0660, 0x0966, 0xFF10], ids=["arabic", "devanagari", "full-width"]
)
async def test_a_code_is_accepted_in_other_digits(sign_in_flow, sam, zero_code_point):
    code = await sign_in_flow.receive_code(sam.email)
    typed_code = " ".join(chr(zero_code_point + int(digit)) for digit in code)

    assert (await sign_in_flow.submit_code(sam.email, typed_code)).status_code == 201


async def test_only_keyed_hashes_of_the_address_and_the_code_are_stored(sign_in_flow, db_session, settings):
    code = await sign_in_flow.receive_code(EMAIL)

    row = (await db_session.execute(select(SignInCode.email_hash, SignInCode.code_hash))).one()
    assert row == (hash_secret(settings, EMAIL), hash_secret(settings, f"{EMAIL}:{code}"))


async def test_a_code_does_not_work_for_another_address(sign_in_flow, sam, maya):
    code = await sign_in_flow.receive_code(sam.email)

    assert get_error(await sign_in_flow.submit_code(maya.email, code)) == (400, "code_expired")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 201), (10, 400)])
async def test_a_code_expires_after_10_minutes(clock, sign_in_flow, sam, age_minutes, expected_status):
    code = await sign_in_flow.receive_code(sam.email)
    clock.shift(timedelta(minutes=age_minutes))

    assert (await sign_in_flow.submit_code(sam.email, code)).status_code == expected_status


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 201), (5, 400)])
async def test_the_correct_code_fails_after_five_wrong_ones(
    sign_in_flow, sam, wrong_attempt_count, expected_status
):
    code = await sign_in_flow.receive_code(sam.email)
    for _ in range(wrong_attempt_count):
        await sign_in_flow.submit_code(sam.email, create_wrong_code(code))

    assert (await sign_in_flow.submit_code(sam.email, code)).status_code == expected_status


async def test_the_correct_code_fails_after_five_concurrent_wrong_ones(sign_in_flow, sam):
    code = await sign_in_flow.receive_code(sam.email)
    await run_concurrently(lambda _: sign_in_flow.submit_code(sam.email, create_wrong_code(code)), 5)

    assert get_error(await sign_in_flow.submit_code(sam.email, code)) == (400, "code_expired")


async def test_only_five_of_50_concurrent_wrong_codes_are_compared(sign_in_flow, sam):
    wrong_code = create_wrong_code(await sign_in_flow.receive_code(sam.email))

    responses = await run_concurrently(lambda _: sign_in_flow.submit_code(sam.email, wrong_code))

    assert Counter(map(get_error, responses)) == {(400, "invalid_code"): 5, (400, "code_expired"): 45}


async def test_50_concurrent_attempts_use_a_code_once(sign_in_flow, sam):
    code = await sign_in_flow.receive_code(sam.email)

    responses = await run_concurrently(lambda _: sign_in_flow.submit_code(sam.email, code))

    assert Counter(response.status_code for response in responses) == {201: 1, 400: 49}


async def test_a_new_code_works_after_the_previous_one_ran_out_of_attempts(sign_in_flow, sam):
    wrong_code = create_wrong_code(await sign_in_flow.receive_code(sam.email))
    await run_concurrently(lambda _: sign_in_flow.submit_code(sam.email, wrong_code), 5)

    assert (await sign_in_flow.verify_email(sam.email)).status_code == 201


async def test_an_address_receives_at_most_five_codes_at_a_time(sign_in_flow, mail_sink):
    await run_concurrently(lambda _: sign_in_flow.request_code(EMAIL), 20)

    assert len(mail_sink.messages) == 5


async def test_a_rate_limited_request_says_when_to_retry(sign_in_flow):
    await run_concurrently(lambda _: sign_in_flow.request_code(EMAIL), 5)

    response = await sign_in_flow.request_code(EMAIL)

    assert get_error(response) == (429, "rate_limited")
    retry_after_seconds = response.json()["details"]["retryAfterSeconds"]
    assert 600 < retry_after_seconds <= 900
    assert response.headers["Retry-After"] == str(retry_after_seconds)


@pytest.mark.parametrize("path", ["/api/v1/auth/codes", "/api/v1/auth/sessions"])
@pytest.mark.parametrize(
    ("client_hosts", "is_same_client"),
    [
        (("192.0.2.1", "192.0.2.1"), True),
        (("192.0.2.1", "::ffff:192.0.2.1"), True),
        (("2001:db8::1", "2001:db8::2"), True),
        (("192.0.2.1", "192.0.2.2"), False),
    ],
)
async def test_requests_are_limited_per_client(settings, path, client_hosts, is_same_client):
    limits = {"code_requests_per_client": "1/hour", "code_attempts_per_client": "1/hour"}
    async with run_app(settings.model_copy(update=limits)) as transport:
        for index, host in enumerate(client_hosts):
            client = AsyncClient(transport=ASGITransport(transport.app, client=(host, 1)), base_url=BASE_URL)
            response = await client.post(path, json={"email": f"{index}@example.com", "code": "123456"})

    assert (response.status_code == 429) == is_same_client
