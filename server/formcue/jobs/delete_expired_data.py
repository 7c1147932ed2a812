from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.modules.auth.models import AccessToken, SignInCode, SignupToken
from formcue.modules.backup.storage import BackupStorage
from formcue.modules.challenges.models import Challenge
from formcue.modules.cheers.models import Cheer
from formcue.modules.invites.models import Invite, RewardedAddress
from formcue.modules.leaderboards.boards import get_min_board_key
from formcue.modules.leaderboards.models import Score, ScoreBucket
from formcue.modules.totals.models import DailyTotal
from formcue.modules.totals.service import get_retained_dates
from formcue.shared.clock import get_now

CHEER_RETENTION = timedelta(days=90)
# For this long, an old link is reported as expired and not as unknown.
EXPIRED_INVITE_RETENTION = timedelta(days=90)
ABANDONED_UPLOAD_AGE = timedelta(hours=1)


async def delete_expired_data(db_session: AsyncSession, storage: BackupStorage) -> None:
    now = get_now()
    min_board_key = get_min_board_key()
    for statement in (
        delete(SignInCode).where(SignInCode.expires_at <= now),
        delete(SignupToken).where(SignupToken.expires_at <= now),
        delete(AccessToken).where(AccessToken.expires_at <= now),
        delete(RewardedAddress).where(RewardedAddress.expires_at <= now),
        delete(Invite).where(Invite.expires_at <= now - EXPIRED_INVITE_RETENTION),
        delete(Cheer).where(Cheer.created_at <= now - CHEER_RETENTION),
        delete(DailyTotal).where(DailyTotal.date < get_retained_dates().start_date),
        delete(Challenge).where(Challenge.board_key < min_board_key),
        delete(Score).where(Score.board_key < min_board_key),
        delete(ScoreBucket).where(ScoreBucket.board_key < min_board_key),
    ):
        await db_session.execute(statement)
        await db_session.commit()
    storage.delete_uploads_before(now - ABANDONED_UPLOAD_AGE)
