"""Each run has its own database, made by the migrations, and its own Redis keys. Each test starts empty."""

import os
import secrets
from datetime import UTC, datetime

import pytest
from redis.asyncio import Redis
from sqlalchemy import make_url, select, text

from formcue.config.database import (
    create_database_engine,
    create_database_if_missing,
    create_db_session,
    open_maintenance_connection,
)
from formcue.config.settings import DatabaseSettings, Settings
from formcue.jobs.create_challenges import create_upcoming_challenges
from formcue.modules.auth.models import TokenAudience
from formcue.modules.auth.tokens import HashedTokenStrategy
from formcue.modules.backup.storage import BackupStorage
from formcue.modules.challenges.models import Challenge
from formcue.modules.users.models import User
from formcue.shared.clock import get_utc_date
from formcue.shared.models import Base
from tests.support.accounts import BASE_URL, Account
from tests.support.browser import Browser
from tests.support.mail import run_mail_sink
from tests.support.processes import run_api_process, run_app, run_module
from tests.support.sign_in import SignInFlow
from tests.support.stored_data import list_backup_files

RUN_NAME = f"formcue_test_{secrets.token_hex(6)}"


@pytest.fixture(scope="session")
async def database_url():
    url = make_url(DatabaseSettings().database_url).set(database=RUN_NAME)
    database_url = url.render_as_string(hide_password=False)
    await create_database_if_missing(database_url)
    try:
        async with open_maintenance_connection(database_url) as connection:
            await connection.execute(text(f"ALTER DATABASE {RUN_NAME} SET synchronous_commit = off"))
        migration = run_module(["alembic", "upgrade", "head"], {"database_url": database_url})
        assert migration.returncode == 0, migration.stderr
        yield database_url
    finally:
        async with open_maintenance_connection(database_url) as connection:
            await connection.execute(text(f"DROP DATABASE {RUN_NAME}"))


@pytest.fixture(scope="session")
async def mail_sink():
    async with run_mail_sink() as sink:
        yield sink


@pytest.fixture(scope="session")
def setting_values(database_url, mail_sink, tmp_path_factory):
    return {
        "secret_key": secrets.token_hex(),
        "public_url": BASE_URL,
        "database_url": database_url,
        "redis_url": os.environ.get("REDIS_URL", "redis://localhost:6379/0"),
        "redis_key_prefix": RUN_NAME,
        "backup_directory": tmp_path_factory.mktemp("backups"),
        "log_level": "WARNING",
        "smtp_host": "127.0.0.1",
        "smtp_port": mail_sink.port,
        "smtp_security": "none",
        "sender_email": "no-reply@example.com",
        "contact_email": "support@example.com",
    }


@pytest.fixture(scope="session")
def settings(setting_values):
    return Settings(**setting_values)


@pytest.fixture(scope="session")
def storage(settings):
    return BackupStorage(settings.backup_directory)


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    await engine.dispose()


@pytest.fixture(scope="session")
async def redis(settings):
    async with Redis.from_url(settings.redis_url, decode_responses=True) as client:
        yield client


@pytest.fixture(scope="session")
async def asgi_transport(settings):
    async with run_app(settings) as app_transport:
        yield app_transport


@pytest.fixture(scope="session")
async def api_process(setting_values, tmp_path_factory):
    """A second API worker, in its own process."""
    async with run_api_process(setting_values, tmp_path_factory.mktemp("logs") / "api.log") as process:
        yield process


@pytest.fixture(autouse=True)
async def delete_test_data(engine, redis, mail_sink, settings):
    yield
    deletions = "".join(f"DELETE FROM {table.name};" for table in reversed(Base.metadata.sorted_tables))
    async with engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {deletions} END $$"))
    async for key in redis.scan_iter(f"{RUN_NAME}:*", count=1000):
        await redis.delete(key)
    for path in list_backup_files(settings):
        path.unlink()
    mail_sink.reset_state()


@pytest.fixture
async def db_session(engine):
    async with create_db_session(engine) as session:
        yield session


@pytest.fixture
def clock(time_machine):
    """Sets this process's time to Wednesday 17 March 2027."""
    time_machine.move_to(datetime(2027, 3, 17, 12, tzinfo=UTC))
    return time_machine


@pytest.fixture
def client(asgi_transport, mail_sink):
    """An anonymous client."""
    return Browser(asgi_transport, mail_sink)


@pytest.fixture
def sign_in_flow(asgi_transport, client, mail_sink):
    return SignInFlow(asgi_transport, client, mail_sink)


@pytest.fixture
def create_account(db_session, settings, asgi_transport):
    async def insert_account(display_name, is_visible=True, is_moderator=False):
        email = f"{secrets.token_hex(6)}@example.com"
        user = User(email=email, display_name=display_name, is_visible=is_visible, is_superuser=is_moderator)
        db_session.add(user)
        await db_session.flush()
        token = await HashedTokenStrategy(db_session, settings, TokenAudience.APP).write_token(user)
        await db_session.commit()
        return Account(asgi_transport, user.id, email, token)

    return insert_account


@pytest.fixture
async def sam(create_account):
    return await create_account("Sam")


@pytest.fixture
async def maya(create_account):
    """An account that is unrelated to Sam."""
    return await create_account("Maya")


@pytest.fixture
async def friend(create_account, sam):
    """Jonas, a friend of Sam."""
    account = await create_account("Jonas")
    await sam.add_friend(account)
    return account


@pytest.fixture
async def moderator(create_account):
    return await create_account("Morgan", is_moderator=True)


@pytest.fixture
async def console(asgi_transport, mail_sink, moderator):
    """The moderator's browser, signed in to the console."""
    browser = Browser(asgi_transport, mail_sink)
    await browser.confirm_email("/console/sign-in", moderator.email)
    return browser


@pytest.fixture
async def challenge_id(db_session):
    """Runs the challenge job, and returns the id of this week's challenge for reps."""
    await create_upcoming_challenges(db_session)
    query = select(Challenge.id).filter_by(period="week", metric="reps").order_by(Challenge.end_date)
    current_id = await db_session.scalar(query.where(Challenge.end_date >= get_utc_date()))
    await db_session.commit()
    return str(current_id)
