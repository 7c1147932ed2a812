import os
import subprocess
import sys

import pytest
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import make_url

from formcue.config.settings import Settings
from formcue.main import create_app


@pytest.fixture(scope="session")
def settings():
    url = make_url(Settings().database_url).set(database="formcue_test")
    database_url = url.render_as_string(hide_password=False)
    environment = {**os.environ, "DATABASE_URL": database_url}
    for arguments in (["formcue", "create-database"], ["alembic", "upgrade", "head"]):
        subprocess.run([sys.executable, "-m", *arguments], env=environment, check=True)
    return Settings(database_url=database_url)


@pytest.fixture
async def client(settings):
    app = create_app(settings)
    async with (
        app.router.lifespan_context(app),
        AsyncClient(transport=ASGITransport(app), base_url="http://localhost") as http_client,
    ):
        yield http_client
