from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from formcue.modules.leaderboards.boards import Board
from formcue.modules.leaderboards.queries import BOARD_PAGE_QUERY, FRIEND_RANKS_QUERY
from formcue.modules.leaderboards.schemas import LeaderboardEntryRead, LeaderboardRead
from formcue.modules.users.models import User
from formcue.modules.users.schemas import UserRead
from formcue.shared.pagination import Page, PageRequest
from formcue.shared.queries import bind_page


def create_entry(rank: int, user_id: UUID, display_name: str, value: int) -> LeaderboardEntryRead:
    return LeaderboardEntryRead(rank=rank, user=UserRead(id=user_id, display_name=display_name), value=value)


def create_leaderboard(
    board: Board,
    page: Page[LeaderboardEntryRead],
    caller_entry: LeaderboardEntryRead | None,
    participant_count: int,
) -> LeaderboardRead:
    return LeaderboardRead(
        items=page.items,
        next_offset=page.next_offset,
        me=caller_entry,
        participant_count=participant_count,
        start_date=board.dates.start_date,
        end_date=board.dates.end_date,
    )


async def rank_everyone(
    db_session: AsyncSession, caller: User, board: Board, page_request: PageRequest
) -> LeaderboardRead:
    parameters = bind_page(caller.id, page_request) | {"board_key": board.get_key()}
    rows = (await db_session.execute(BOARD_PAGE_QUERY, parameters)).all()
    page = page_request.create_page(
        [create_entry(rank, user_id, name, value) for rank, user_id, name, value, *_ in rows if user_id]
    )
    *_, participant_count, value, rank = rows[0]
    caller_entry = None if value is None else create_entry(rank, caller.id, caller.display_name, value)
    return create_leaderboard(board, page, caller_entry, participant_count)


async def rank_friends(
    db_session: AsyncSession, caller: User, board: Board, page_request: PageRequest
) -> LeaderboardRead:
    """Ranks the caller and their friends, if visible, including those with a total of 0."""
    parameters = {"caller_id": caller.id, "board_key": board.get_key()}
    rows = (await db_session.execute(FRIEND_RANKS_QUERY, parameters)).all()
    page_rows = rows[page_request.offset : page_request.offset + page_request.fetch_count]
    page = page_request.create_page([create_entry(*row) for row in page_rows])
    caller_entry = next((create_entry(*row) for row in rows if row.id == caller.id), None)
    return create_leaderboard(board, page, caller_entry, len(rows))
