from datetime import UTC, date, datetime


def get_now() -> datetime:
    return datetime.now(UTC)


def get_utc_date() -> date:
    return get_now().date()
