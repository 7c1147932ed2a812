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
from formcue.modules.leaderboards.boards import Board, list_current_boards
from formcue.modules.leaderboards.models import BUCKET_WIDTHS, Score, ScoreBucket
from formcue.modules.leaderboards.queries import MIN_BOARD_KEY
from formcue.modules.totals.models import DailyTotal
from formcue.modules.totals.schemas import Metric
from formcue.modules.users.models import User
from formcue.shared.queries import CALLER_ID, upsert_rows

# The most that one date adds to a score, over all of a user's devices.
DAILY_CAPS = {Metric.REPS: 5000, Metric.MINUTES: 480, Metric.CALORIES: 5000}

capped_sums = [
    func.least(func.sum(getattr(DailyTotal, metric)), cap).label(metric.value)
    for metric, cap in DAILY_CAPS.items()
]
CAPPED_DAYS_QUERY = (
    select(DailyTotal.date, *capped_sums).where(DailyTotal.user_id == CALLER_ID).group_by(DailyTotal.date)
)
JOINED_CHALLENGES_QUERY = (
    select(Challenge)
    .join(ChallengeParticipant)
    .where(ChallengeParticipant.user_id == CALLER_ID, Challenge.board_key >= MIN_BOARD_KEY)
)
STORED_SCORES_QUERY = select(Score.board_key, Score.value).where(
    Score.user_id == CALLER_ID, Score.board_key >= MIN_BOARD_KEY
)
bucket_insert = insert(ScoreBucket)
BUCKET_INCREMENT_STATEMENT = bucket_insert.on_conflict_do_update(
    index_elements=[ScoreBucket.board_key, ScoreBucket.width, ScoreBucket.lower_bound],
    set_={"user_count": ScoreBucket.user_count + bucket_insert.excluded.user_count},
)

ScoresByBoardKey = dict[str, int]


async def list_joined_boards(db_session: AsyncSession, user_id: UUID) -> set[Board]:
    challenges = await db_session.scalars(JOINED_CHALLENGES_QUERY, {"caller_id": user_id})
    return {challenge.get_board() for challenge in challenges}


async def calculate_scores(db_session: AsyncSession, user_id: UUID) -> ScoresByBoardKey:
    days = (await db_session.execute(CAPPED_DAYS_QUERY, {"caller_id": user_id})).mappings().all()

    scores = {}
    for board in list_current_boards() | await list_joined_boards(db_session, user_id):
        value = sum(day[board.metric] for day in days if day["date"] in board.dates)
        if value > 0 or board.kind == "challenge":
            scores[board.get_key()] = value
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
        await db_session.execute(BUCKET_INCREMENT_STATEMENT, rows)


async def queue_leaderboard_event(db_session: AsyncSession, user_id: UUID) -> None:
    queue_event(db_session, [user_id, *await list_friend_ids(db_session, user_id)], LeaderboardChangedEvent())


async def refresh_scores(db_session: AsyncSession, locked_user: User) -> bool:
    """Recalculates the user's scores, and returns whether any changed.

    Call it last in each transaction that changes one of their inputs: it locks buckets that all users share.
    """
    user_id = locked_user.id
    is_ranked = locked_user.is_visible and locked_user.is_active
    new_scores = await calculate_scores(db_session, user_id) if is_ranked else {}
    old_rows = await db_session.execute(STORED_SCORES_QUERY, {"caller_id": user_id})
    old_scores = {row.board_key: row.value for row in old_rows}
    if new_scores == old_scores:
        return False

    await queue_leaderboard_event(db_session, user_id)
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
    return True
