"""Ranking queries. Each leaves out the users who have a block with the caller, so ranks have no gaps."""

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, bindparam, func, select, true
from sqlalchemy.orm import aliased

from formcue.modules.blocks.queries import BLOCKED_IDS_QUERY
from formcue.modules.friends.queries import FRIEND_IDS_QUERY
from formcue.modules.leaderboards.boards import get_min_board_key
from formcue.modules.leaderboards.models import WIDE_BUCKET_WIDTH, Score, ScoreBucket
from formcue.modules.users.models import User
from formcue.shared.queries import CALLER_ID, FETCH_COUNT, OFFSET

BOARD_KEY = bindparam("board_key", type_=Text())
MIN_BOARD_KEY = bindparam("min_board_key", type_=Text(), callable_=get_min_board_key)


def select_user_score(board_key: SQLColumnExpression[str]) -> ColumnElement[int]:
    """Selects the score of the enclosing query's user, or 0."""
    query = select(Score.value).where(Score.user_id == User.id, Score.board_key == board_key)
    return func.coalesce(query.scalar_subquery(), 0)


def sum_buckets(
    board_key: SQLColumnExpression[str], width: int, *conditions: ColumnElement[bool]
) -> ColumnElement[int]:
    return (
        select(func.coalesce(func.sum(ScoreBucket.user_count), 0))
        .where(ScoreBucket.board_key == board_key, ScoreBucket.width == width, *conditions)
        .scalar_subquery()
    )


def count_blocked_scores(
    board_key: SQLColumnExpression[str], min_value: ColumnElement[int] | int
) -> ColumnElement[int]:
    score = aliased(Score)
    return (
        select(func.count().filter(score.value >= min_value))
        .where(score.board_key == board_key, score.user_id.in_(BLOCKED_IDS_QUERY))
        .scalar_subquery()
    )


def count_participants(board_key: SQLColumnExpression[str]) -> ColumnElement[int]:
    return sum_buckets(board_key, WIDE_BUCKET_WIDTH) - count_blocked_scores(board_key, min_value=0)


def count_higher_scores() -> ColumnElement[int]:
    """Counts the scores above the enclosing query's score."""
    is_higher = ScoreBucket.lower_bound > Score.value
    next_wide_bound = (Score.value // WIDE_BUCKET_WIDTH + 1) * WIDE_BUCKET_WIDTH
    return (
        sum_buckets(BOARD_KEY, WIDE_BUCKET_WIDTH, is_higher)
        + sum_buckets(BOARD_KEY, 1, is_higher, ScoreBucket.lower_bound < next_wide_bound)
        - count_blocked_scores(BOARD_KEY, min_value=Score.value + 1)
    )


# One row, whose caller_value is NULL if the caller is unranked. It is materialized to be computed once.
board_summary = (
    select(
        count_participants(BOARD_KEY).label("participant_count"),
        Score.value.label("caller_value"),
        (count_higher_scores() + 1).label("caller_rank"),
    )
    .select_from(User)
    .outerjoin(Score, (Score.user_id == User.id) & (Score.board_key == BOARD_KEY))
    .where(User.id == CALLER_ID)
    .cte()
    .prefix_with("MATERIALIZED")
)

top_scores = (
    select(Score.user_id, Score.value)
    .where(Score.board_key == BOARD_KEY, Score.user_id.not_in(BLOCKED_IDS_QUERY))
    .order_by(Score.value.desc(), Score.user_id)
    .limit(OFFSET + FETCH_COUNT)
    .subquery()
)
page_scores = (
    select(top_scores, func.rank().over(order_by=top_scores.c.value.desc()).label("rank"))
    .order_by(top_scores.c.value.desc(), top_scores.c.user_id)
    .offset(OFFSET)
    .subquery()
)
# Each row is an entry followed by the summary. An empty page has one row, whose entry is NULL.
BOARD_PAGE_QUERY = (
    select(
        page_scores.c.rank,
        page_scores.c.user_id,
        # In page_scores, PostgreSQL would also look up the names of the rows that OFFSET skips.
        select(User.display_name).where(User.id == page_scores.c.user_id).scalar_subquery(),
        page_scores.c.value,
        board_summary,
    )
    .outerjoin_from(board_summary, page_scores, true())
    .order_by(page_scores.c.value.desc(), page_scores.c.user_id)
)

friend_scores = (
    select(User.id, User.display_name, select_user_score(BOARD_KEY).label("value"))
    .where(User.id.in_(FRIEND_IDS_QUERY.union_all(select(CALLER_ID))), User.is_visible, User.is_active)
    .subquery()
)
FRIEND_RANKS_QUERY = select(
    func.rank().over(order_by=friend_scores.c.value.desc()),
    friend_scores.c.id,
    friend_scores.c.display_name,
    friend_scores.c.value,
).order_by(friend_scores.c.value.desc(), friend_scores.c.id)
