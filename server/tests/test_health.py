import shutil

from httpx2 import AsyncClient

from tests.support.accounts import BASE_URL, get_error
from tests.support.processes import run_app


async def test_liveness_is_ok(client):
    response = await client.get("/api/v1/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_readiness_is_ok_when_every_service_answers(client):
    response = await client.get("/api/v1/health/ready")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_readiness_fails_without_the_backup_directory(settings, tmp_path):
    async with run_app(settings.model_copy(update={"backup_directory": tmp_path})) as transport:
        shutil.rmtree(tmp_path)

        response = await AsyncClient(transport=transport).get(f"{BASE_URL}/api/v1/health/ready")

    assert get_error(response) == (503, "service_unavailable")
