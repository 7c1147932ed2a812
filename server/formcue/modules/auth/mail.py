"""The sign-in email."""

import asyncio
import json
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from pathlib import Path

import aiosmtplib
import structlog

from formcue.config.settings import Settings
from formcue.shared.errors import ApiError, ErrorCode
from formcue.web.rendering import templates

logger = structlog.get_logger()

# Below the app's 10 s request timeout, so that the app can report the failure.
SEND_TIMEOUT_SECONDS = 8
TRANSLATIONS: dict[str, dict[str, str]] = json.loads(
    Path(__file__).with_name("mail_translations.json").read_bytes()
)


def select_language(language_tag: str) -> str:
    language = language_tag.replace("_", "-").partition("-")[0].lower()
    return language if language in TRANSLATIONS else "en"


def create_code_email(settings: Settings, email: str, code: str, language_tag: str) -> EmailMessage:
    language = select_language(language_tag)
    text = TRANSLATIONS[language]
    message = EmailMessage()
    message["From"] = formataddr(("Formcue", settings.sender_email))
    message["To"] = email
    message["Subject"] = text["subject"].format(code=code)
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=settings.sender_email.partition("@")[2])
    plain_text = "\n\n".join([text["instruction"], code, text["expiry"], text["warning"]])
    message.set_content(plain_text, cte="quoted-printable")
    html = templates.get_template("code_email.html").render(language=language, text=text, code=code)
    message.add_alternative(html, subtype="html", cte="quoted-printable")
    message["Content-Language"] = language
    return message


def is_permanent_refusal(error: Exception) -> bool:
    return isinstance(error, aiosmtplib.SMTPRecipientsRefused) and error.recipients[0].code in (501, 550, 553)


async def send_code_email(settings: Settings, email: str, code: str, language_tag: str) -> None:
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await aiosmtplib.send(
                create_code_email(settings, email, code, language_tag),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SEND_TIMEOUT_SECONDS,
            )
    except (aiosmtplib.SMTPException, OSError) as error:
        if is_permanent_refusal(error):
            raise ApiError(422, ErrorCode.EMAIL_REJECTED, "The SMTP server refused the address") from error
        logger.exception("mail_failed")
        raise ApiError(503, ErrorCode.MAIL_UNAVAILABLE, "The SMTP server did not accept the email") from error
