from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.modules.challenges.models import Challenge, ChallengeParticipant
from formcue.modules.challenges.schemas import ChallengeRead
from formcue.modules.leaderboards.models import Score
from formcue.modules.leaderboards.queries import MIN_BOARD_KEY, count_participants
from formcue.modules.leaderboards.scores import refresh_scores
from formcue.modules.users.locks import lock_caller
from formcue.shared.errors import ApiError, ErrorCode
from formcue.shared.pagination import Page, PageRequest
from formcue.shared.periods import get_current_dates
from formcue.shared.queries import CALLER_ID, FETCH_COUNT, OFFSET, bind_page

is_joined = exists().where(
    ChallengeParticipant.user_id == CALLER_ID, ChallengeParticipant.challenge_id == Challenge.id
)
# An expired challenge stays until the next expiry job, but its scores no longer follow visibility.
is_retained = Challenge.board_key >= MIN_BOARD_KEY
caller_score = select(Score.value).where(Score.user_id == CALLER_ID, Score.board_key == Challenge.board_key)
challenge_details = select(
    *Challenge.__table__.columns,
    count_participants(Challenge.board_key).label("participant_count"),
    is_joined.label("is_joined"),
    caller_score.label("progress"),
).where(is_retained)

CHALLENGE_QUERY = select(Challenge).where(Challenge.id == bindparam("challenge_id"), is_retained)
CHALLENGE_DETAILS_QUERY = challenge_details.where(Challenge.id == bindparam("challenge_id"))
CHALLENGE_LIST_QUERY = (
    challenge_details.where(
        Challenge.start_date <= bindparam("local_date"),
        (Challenge.end_date >= bindparam("local_date")) | is_joined,
    )
    .order_by(Challenge.end_date < bindparam("local_date"), Challenge.end_date, Challenge.board_key.desc())
    .offset(OFFSET)
    .limit(FETCH_COUNT)
)


def create_not_found_error(challenge_id: UUID) -> ApiError:
    return ApiError(404, ErrorCode.CHALLENGE_NOT_FOUND, f"No challenge has the id {challenge_id}")


async def list_challenges(
    db_session: AsyncSession, user_id: UUID, local_date: date, page_request: PageRequest
) -> Page[ChallengeRead]:
    parameters = bind_page(user_id, page_request) | {"local_date": local_date}
    rows = await db_session.execute(CHALLENGE_LIST_QUERY, parameters)
    return page_request.create_page([ChallengeRead(**row) for row in rows.mappings()])


async def get_challenge_details(db_session: AsyncSession, user_id: UUID, challenge_id: UUID) -> ChallengeRead:
    parameters = {"caller_id": user_id, "challenge_id": challenge_id}
    row = (await db_session.execute(CHALLENGE_DETAILS_QUERY, parameters)).mappings().one_or_none()
    if row is None:
        raise create_not_found_error(challenge_id)
    return ChallengeRead(**row)


async def get_challenge(db_session: AsyncSession, challenge_id: UUID) -> Challenge:
    challenge = await db_session.scalar(CHALLENGE_QUERY, {"challenge_id": challenge_id})
    if challenge is None:
        raise create_not_found_error(challenge_id)
    return challenge


async def join_challenge(db_session: AsyncSession, user_id: UUID, challenge_id: UUID) -> None:
    user = await lock_caller(db_session, user_id)
    challenge = await get_challenge(db_session, challenge_id)
    if await db_session.get(ChallengeParticipant, (user_id, challenge_id)):
        return
    if challenge.end_date < get_current_dates().start_date:
        raise ApiError(409, ErrorCode.CHALLENGE_ENDED, f"The challenge ended on {challenge.end_date}")
    db_session.add(ChallengeParticipant(user_id=user_id, challenge_id=challenge_id))
    await refresh_scores(db_session, user)


async def leave_challenge(db_session: AsyncSession, user_id: UUID, challenge_id: UUID) -> None:
    user = await lock_caller(db_session, user_id)
    await db_session.execute(
        delete(ChallengeParticipant).filter_by(user_id=user_id, challenge_id=challenge_id)
    )
    await refresh_scores(db_session, user)
