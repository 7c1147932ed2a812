"""Creates sample accounts in an empty development database, and brings their totals up to date."""

import asyncio
from datetime import date, timedelta
from random import Random
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.config.database import open_db_session
from formcue.config.settings import DatabaseSettings
from formcue.jobs.create_challenges import create_upcoming_challenges
from formcue.modules.challenges.models import Challenge
from formcue.modules.challenges.service import join_challenge
from formcue.modules.cheers.schemas import CheerCreate
from formcue.modules.cheers.service import create_cheer
from formcue.modules.friends.service import create_friendship
from formcue.modules.reports.models import ReportReason
from formcue.modules.reports.schemas import ReportCreate
from formcue.modules.reports.service import create_report
from formcue.modules.totals.schemas import DailyTotalUpdate
from formcue.modules.totals.service import upsert_totals
from formcue.modules.users.models import User
from formcue.shared.clock import get_utc_date

NAMES_BY_EMAIL = {
    "sam@example.com": "Sam Rivera",
    "maya@example.com": "Maya Okafor",
    "jonas@example.com": "Jonas Weber",
    "priya@example.com": "Priya Nair",
    "lucia@example.com": "Lucía Fernández",
    "haruto@example.com": "佐藤 陽翔",
    "layla@example.com": "ليلى حداد",
    "noah@example.com": "Noah Bennett",
    "max@example.com": "Max Reps",
    "deals@example.com": "Cheap Protein Deals",
}
SAMPLE_DAY_COUNT = 35


async def create_accounts(db_session: AsyncSession) -> None:
    users = [User(email=email, display_name=name, is_visible=True) for email, name in NAMES_BY_EMAIL.items()]
    moderator = User(email="moderator@example.com", display_name="Morgan Lee", is_superuser=True)
    db_session.add_all([*users, moderator])
    await db_session.flush()

    sam, maya, jonas, priya, lucia, *_, cheater, spammer = users
    for friend in (maya, jonas, priya, lucia):
        await create_friendship(db_session, sam, friend)
    for friend in (maya, priya):
        await create_cheer(db_session, friend, CheerCreate(id=uuid4(), recipient_id=sam.id))
    for reporter, target_user, reason, text in (
        (jonas, cheater, ReportReason.CHEATING, "Went from last place to first in ten minutes."),
        (maya, cheater, ReportReason.CHEATING, ""),
        (priya, spammer, ReportReason.SPAM, "The name is an advert."),
    ):
        report = ReportCreate(id=uuid4(), target_user_id=target_user.id, reason=reason, text=text)
        await create_report(db_session, reporter.id, report)


def create_daily_total(email: str, day: date) -> DailyTotalUpdate:
    random = Random(f"{email}:{day}")
    minutes = random.randint(12, 45) if random.random() < 0.65 else 0
    return DailyTotalUpdate(
        device_id="sample",
        date=day,
        reps=minutes * random.randint(3, 7),
        minutes=minutes,
        calories=minutes * 6,
    )


async def seed_samples() -> None:
    async with open_db_session(DatabaseSettings().database_url) as db_session:
        await create_upcoming_challenges(db_session)
        if await db_session.scalar(select(User.id).limit(1)) is None:
            await create_accounts(db_session)

        days = [get_utc_date() - timedelta(days=offset) for offset in range(SAMPLE_DAY_COUNT)]
        challenges = (await db_session.scalars(select(Challenge).where(Challenge.end_date >= days[0]))).all()
        users = select(User).where(User.email.in_(NAMES_BY_EMAIL), User.is_visible, User.is_active)
        for user in await db_session.scalars(users):
            await upsert_totals(db_session, user.id, [create_daily_total(user.email, day) for day in days])
            for challenge in challenges:
                if Random(f"{user.email}:{challenge.board_key}").random() < 0.6:
                    await join_challenge(db_session, user.id, challenge.id)


if __name__ == "__main__":
    asyncio.run(seed_samples())
