from fastapi import APIRouter

from formcue.modules.auth.dependencies import CurrentUser
from formcue.modules.leaderboards import service
from formcue.modules.leaderboards.boards import get_period_board
from formcue.modules.leaderboards.schemas import LeaderboardRead, LeaderboardScope
from formcue.modules.totals.schemas import Metric
from formcue.shared.dependencies import DbSession
from formcue.shared.pagination import Pagination
from formcue.shared.periods import LocalDate, Period

router = APIRouter(prefix="/leaderboard", tags=["leaderboards"])


@router.get("")
async def get_leaderboard(
    scope: LeaderboardScope,
    period: Period,
    metric: Metric,
    current_user: CurrentUser,
    local_date: LocalDate,
    page_request: Pagination,
    db_session: DbSession,
) -> LeaderboardRead:
    """Ranks visible users for the week or month of `date`. `everyone` omits totals of 0."""
    board = get_period_board(period, metric, local_date)
    if scope is LeaderboardScope.FRIENDS:
        return await service.rank_friends(db_session, current_user, board, page_request)
    return await service.rank_everyone(db_session, current_user, board, page_request)
