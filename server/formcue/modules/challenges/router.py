from uuid import UUID

from fastapi import APIRouter

from formcue.modules.auth.dependencies import CurrentUser
from formcue.modules.challenges import service
from formcue.modules.challenges.schemas import ChallengeRead
from formcue.modules.leaderboards.schemas import LeaderboardRead
from formcue.modules.leaderboards.service import rank_everyone
from formcue.shared.dependencies import DbSession
from formcue.shared.pagination import Page, Pagination
from formcue.shared.periods import LocalDate

router = APIRouter(prefix="/challenges", tags=["challenges"])


@router.get("")
async def list_challenges(
    current_user: CurrentUser, local_date: LocalDate, page_request: Pagination, db_session: DbSession
) -> Page[ChallengeRead]:
    """Lists the challenges running on `date`, then those that the caller joined and that ended recently."""
    return await service.list_challenges(db_session, current_user.id, local_date, page_request)


@router.get("/{challenge_id}")
async def get_challenge(
    challenge_id: UUID, current_user: CurrentUser, db_session: DbSession
) -> ChallengeRead:
    """Errors: challenge_not_found."""
    return await service.get_challenge_details(db_session, current_user.id, challenge_id)


@router.get("/{challenge_id}/standings")
async def get_standings(
    challenge_id: UUID, current_user: CurrentUser, page_request: Pagination, db_session: DbSession
) -> LeaderboardRead:
    """Ranks the visible participants. Errors: challenge_not_found."""
    challenge = await service.get_challenge(db_session, challenge_id)
    return await rank_everyone(db_session, current_user, challenge.get_board(), page_request)


@router.put("/{challenge_id}/participation", status_code=204)
async def join_challenge(challenge_id: UUID, current_user: CurrentUser, db_session: DbSession) -> None:
    """Totals count from the challenge's start date. Errors: challenge_not_found, challenge_ended."""
    await service.join_challenge(db_session, current_user.id, challenge_id)


@router.delete("/{challenge_id}/participation", status_code=204)
async def leave_challenge(challenge_id: UUID, current_user: CurrentUser, db_session: DbSession) -> None:
    await service.leave_challenge(db_session, current_user.id, challenge_id)
