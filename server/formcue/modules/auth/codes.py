"""One-time sign-in codes, shared by the app, the moderation console and the account deletion page."""

import secrets
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network

from fastapi import Request
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.modules.auth.mail import send_code_email
from formcue.modules.auth.models import SignInCode
from formcue.modules.auth.schemas import CODE_LENGTH
from formcue.shared.clock import get_now
from formcue.shared.dependencies import get_resources
from formcue.shared.errors import ApiError, ErrorCode
from formcue.shared.hashing import hash_secret
from formcue.shared.queries import upsert_rows

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5


def get_client_key(request: Request) -> str:
    """Returns the client's IPv4 address, or its IPv6 /64 network, since one subscriber holds all of that."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def send_code(request: Request, db_session: AsyncSession, email: str, language: str) -> None:
    """Emails a code that replaces the previous one. It does not read accounts, so it cannot reveal any."""
    resources = get_resources(request)
    settings, rate_limiter = resources.settings, resources.rate_limiter
    await rate_limiter.count_request(settings.code_requests_per_client, f"request:{get_client_key(request)}")
    await rate_limiter.count_request(settings.code_requests_per_address, f"address:{email}")

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    row = {
        "email_hash": hash_secret(settings, email),
        "code_hash": hash_secret(settings, f"{email}:{code}"),
        "failed_attempt_count": 0,
        "expires_at": get_now() + CODE_LIFETIME,
    }
    try:
        # Emails no code that cannot be stored, and holds no connection while the SMTP server answers.
        await db_session.connection()
        await db_session.commit()
        await send_code_email(settings, email, code, language)
        await upsert_rows(db_session, SignInCode, [row])
    except Exception:
        # Retries during an outage must not lock the address out afterwards.
        await rate_limiter.refund_request(settings.code_requests_per_address, f"address:{email}")
        raise


async def consume_code(request: Request, db_session: AsyncSession, email: str, code: str) -> None:
    """Deletes a correct code, or counts a failed attempt and raises. Commits in both cases."""
    resources = get_resources(request)
    settings, rate_limiter = resources.settings, resources.rate_limiter
    await rate_limiter.count_request(settings.code_attempts_per_client, f"attempt:{get_client_key(request)}")

    stored_code = await db_session.get(SignInCode, hash_secret(settings, email), with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_now()
        or stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS
    ):
        raise ApiError(400, ErrorCode.CODE_EXPIRED, "The code has expired, was used or has no attempts left")

    if not secrets.compare_digest(stored_code.code_hash, hash_secret(settings, f"{email}:{code}")):
        stored_code.failed_attempt_count += 1
        await db_session.commit()
        raise ApiError(400, ErrorCode.INVALID_CODE, "The code is incorrect")
    await db_session.delete(stored_code)
    await db_session.commit()
