"""In this module the API reaches PostgreSQL, Redis and SMTP through proxies that the tests stop."""

import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import func, make_url, select

from formcue.config.settings import Settings
from formcue.modules.reports.models import Report
from tests.support.accounts import get_error, run_concurrently
from tests.support.events import receive_event, subscribe_account, wait_for_close_code
from tests.support.processes import run_api_process, run_app
from tests.support.proxy import TcpProxy


@pytest.fixture(scope="module")
async def service_proxies(settings):
    database_url, redis_url = make_url(settings.database_url), make_url(settings.redis_url)
    service_proxies = {
        "postgresql": TcpProxy(database_url.host, database_url.port or 5432),
        "redis": TcpProxy(redis_url.host, redis_url.port or 6379),
        "smtp": TcpProxy(settings.smtp_host, settings.smtp_port),
    }
    for proxy in service_proxies.values():
        await proxy.start_listening()
    yield service_proxies
    for proxy in service_proxies.values():
        proxy.stop_listening()


@pytest.fixture(scope="module")
def proxied_values(setting_values, service_proxies):
    return setting_values | {
        "database_url": service_proxies["postgresql"].rewrite_url(setting_values["database_url"]),
        "redis_url": service_proxies["redis"].rewrite_url(setting_values["redis_url"]),
        "smtp_port": service_proxies["smtp"].port,
    }


@pytest.fixture(scope="module")
async def asgi_transport(proxied_values):
    async with run_app(Settings(**proxied_values)) as app_transport:
        yield app_transport


@pytest.fixture(scope="module")
async def api_process(proxied_values, tmp_path_factory):
    async with run_api_process(proxied_values, tmp_path_factory.mktemp("logs") / "api.log") as process:
        yield process


@pytest.mark.parametrize(
    ("service", "expected_code"),
    [("postgresql", "service_unavailable"), ("redis", "service_unavailable"), ("smtp", "mail_unavailable")],
)
async def test_a_code_request_reports_the_outage(service_proxies, sign_in_flow, sam, service, expected_code):
    async with service_proxies[service].simulate_outage():
        assert get_error(await sign_in_flow.request_code(sam.email)) == (503, expected_code)


@pytest.mark.parametrize("service", ["postgresql", "redis", "smtp"])
async def test_sign_in_works_after_more_failed_retries_than_the_rate_limit(
    service_proxies, sign_in_flow, sam, service
):
    async with service_proxies[service].simulate_outage():
        for _ in range(6):
            await sign_in_flow.request_code(sam.email)

    assert (await sign_in_flow.verify_email(sam.email)).status_code == 201


async def test_no_unusable_code_is_emailed_while_postgresql_is_down(
    service_proxies, sign_in_flow, mail_sink, sam
):
    async with service_proxies["postgresql"].simulate_outage():
        await sign_in_flow.request_code(sam.email)

    assert mail_sink.messages == []


async def test_an_earlier_code_survives_a_failed_email(service_proxies, sign_in_flow, sam):
    code = await sign_in_flow.receive_code(sam.email)
    async with service_proxies["smtp"].simulate_outage():
        await sign_in_flow.request_code(sam.email)

    assert (await sign_in_flow.submit_code(sam.email, code)).status_code == 201


@pytest.mark.parametrize("service", ["postgresql", "redis"])
async def test_the_api_is_live_but_not_ready_during_an_outage(service_proxies, client, service):
    async with service_proxies[service].simulate_outage():
        responses = [await client.get(path) for path in ("/api/v1/health", "/api/v1/health/ready")]

    assert [response.status_code for response in responses] == [200, 503]


@pytest.mark.parametrize("service", ["postgresql", "redis"])
async def test_no_request_fails_on_a_connection_from_before_a_restart(service_proxies, client, service):
    await run_concurrently(lambda _: client.get("/api/v1/health/ready"), 10)
    service_proxies[service].abort_connections()

    responses = await run_concurrently(lambda _: client.get("/api/v1/health/ready"), 10)

    assert {response.status_code for response in responses} == {200}


async def test_a_write_is_stored_while_redis_is_down(service_proxies, sam, friend):
    async with service_proxies["redis"].simulate_outage():
        (await friend.send_cheer(sam)).raise_for_status()

        assert len(await sam.list_items("/cheers")) == 1


async def test_a_web_page_explains_an_outage(service_proxies, client):
    async with service_proxies["postgresql"].simulate_outage():
        response = await client.get("/invite/abc")

    assert response.status_code == 503
    assert "try again in a moment" in response.text


async def test_writes_that_a_postgresql_restart_interrupts_can_be_replayed(
    service_proxies, db_session, sam, maya
):
    report_ids = [str(uuid4()) for _ in range(20)]
    requests = [asyncio.create_task(sam.send_report(maya, id=report_id)) for report_id in report_ids]
    await asyncio.wait(requests, return_when=asyncio.FIRST_COMPLETED)
    async with service_proxies["postgresql"].simulate_outage():
        responses = await asyncio.gather(*requests)

    for report_id, response in zip(report_ids, responses, strict=True):
        if response.status_code == 503:
            await sam.send_report(maya, id=report_id)

    assert {response.status_code for response in responses} == {204, 503}
    assert await db_session.scalar(select(func.count(Report.id))) == len(report_ids)


async def test_a_socket_is_closed_when_redis_goes_down(service_proxies, api_process, sam):
    async with subscribe_account(api_process, sam) as websocket, service_proxies["redis"].simulate_outage():
        assert await wait_for_close_code(websocket) == 1013


async def test_a_socket_is_closed_when_a_short_redis_restart_can_have_lost_events(
    service_proxies, api_process, sam
):
    async with subscribe_account(api_process, sam) as websocket:
        service_proxies["redis"].abort_connections()

        assert await wait_for_close_code(websocket) == 1013


async def test_events_are_delivered_again_after_a_redis_outage(service_proxies, api_process, sam, friend):
    async with subscribe_account(api_process, sam) as websocket, service_proxies["redis"].simulate_outage():
        await wait_for_close_code(websocket)

    async with subscribe_account(api_process, sam) as websocket:
        await friend.send_cheer(sam)

        assert (await receive_event(websocket))["type"] == "cheer_received"
