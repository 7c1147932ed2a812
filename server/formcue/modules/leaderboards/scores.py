"""Keeps scores and their histogram equal to what a user's totals, visibility and challenges imply."""

from collections import Counter
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.modules.challenges.models import Challenge, ChallengeParticipant
from formcue.modules.events.schemas import LeaderboardChangedEvent
from formcue.modules.events.service import queue_event
from formcue.modules.friends.queries import list_friend_ids
from formcue.modules.leaderboards.boards import Board, get_min_board_key, list_current_boards
from formcue.modules.leaderboards.models import BUCKET_WIDTHS, Score, ScoreBucket
from formcue.modules.totals.models import DailyTotal
from formcue.modules.totals.schemas import Metric
from formcue.modules.users.models import User
from formcue.shared.queries import upsert_rows

# The most that one date adds to a score, over all of a user's devices.
DAILY_CAPS = {Metric.REPS: 5000, Metric.MINUTES: 480, Metric.CALORIES: 5000}

ScoresByBoardKey = dict[str, int]


async def list_joined_boards(db_session: AsyncSession, user_id: UUID) -> set[Board]:
    challenges = await db_session.scalars(
        select(Challenge)
        .join(ChallengeParticipant)
        .where(ChallengeParticipant.user_id == user_id, Challenge.board_key >= get_min_board_key())
    )
    return {challenge.board for challenge in challenges}


async def calculate_scores(db_session: AsyncSession, user_id: UUID) -> ScoresByBoardKey:
    capped_sums = [
        func.least(func.sum(getattr(DailyTotal, metric)), cap).label(metric.value)
        for metric, cap in DAILY_CAPS.items()
    ]
    query = (
        select(DailyTotal.date, *capped_sums).where(DailyTotal.user_id == user_id).group_by(DailyTotal.date)
    )
    days = (await db_session.execute(query)).mappings().all()

    scores = {}
    for board in list_current_boards() | await list_joined_boards(db_session, user_id):
        value = sum(day[board.metric] for day in days if board.dates.contains(day["date"]))
        if value > 0 or board.kind == "challenge":
            scores[board.key] = value
    return scores


async def update_histogram(
    db_session: AsyncSession, old_scores: ScoresByBoardKey, new_scores: ScoresByBoardKey
) -> None:
    deltas: Counter[tuple[str, int, int]] = Counter()
    for scores, delta in ((old_scores, -1), (new_scores, 1)):
        for board_key, value in scores.items():
            for width in BUCKET_WIDTHS:
                deltas[board_key, width, value // width * width] += delta

    # Sorted, so that concurrent transactions lock buckets in the same order.
    rows = [
        {"board_key": board_key, "width": width, "lower_bound": lower_bound, "user_count": delta}
        for (board_key, width, lower_bound), delta in sorted(deltas.items())
        if delta != 0
    ]
    if rows:
        statement = insert(ScoreBucket)
        statement = statement.on_conflict_do_update(
            index_elements=[ScoreBucket.board_key, ScoreBucket.width, ScoreBucket.lower_bound],
            set_={"user_count": ScoreBucket.user_count + statement.excluded.user_count},
        )
        await db_session.execute(statement, rows)


async def refresh_scores(db_session: AsyncSession, locked_user: User) -> None:
    """Recalculates the user's scores. Call it in the transaction that changes one of their inputs."""
    user_id = locked_user.id
    is_ranked = locked_user.is_visible and locked_user.is_active
    new_scores = await calculate_scores(db_session, user_id) if is_ranked else {}
    old_rows = await db_session.execute(
        select(Score.board_key, Score.value).where(
            Score.user_id == user_id, Score.board_key >= get_min_board_key()
        )
    )
    old_scores = {row.board_key: row.value for row in old_rows}

    if removed_keys := old_scores.keys() - new_scores.keys():
        await db_session.execute(
            delete(Score).where(Score.user_id == user_id, Score.board_key.in_(removed_keys))
        )
    changed_rows = [
        {"user_id": user_id, "board_key": board_key, "value": value}
        for board_key, value in new_scores.items() - old_scores.items()
    ]
    await upsert_rows(db_session, Score, changed_rows)
    await update_histogram(db_session, old_scores, new_scores)
    queue_event(db_session, [user_id, *await list_friend_ids(db_session, user_id)], LeaderboardChangedEvent())
