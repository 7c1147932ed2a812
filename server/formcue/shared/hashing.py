import hmac

from formcue.config.settings import Settings


def hash_secret(settings: Settings, value: str) -> str:
    """Returns the HMAC-SHA256 of value under SECRET_KEY, so that a database dump cannot be brute-forced."""
    return hmac.digest(settings.secret_key.get_secret_value().encode(), value.encode(), "sha256").hex()
