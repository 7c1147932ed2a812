import unicodedata
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

from formcue.modules.users.display_names import INVISIBLE_CHARACTERS
from formcue.modules.users.schemas import DisplayName, ProfileRead
from formcue.shared.schemas import ApiModel

CODE_LENGTH = 6


def normalize_email(raw_email: str) -> str:
    """Returns the address in lower-case ASCII. Accepts full-width characters and surrounding whitespace."""
    email = INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFKC", raw_email)).strip()
    validated = validate_email(email, allow_smtputf8=False, check_deliverability=False)
    # A mail header decodes "=?charset?...?=", which would send the code to a different address.
    if "=?" in validated.local_part:
        raise ValueError("email must not contain a MIME encoded word")
    return f"{validated.local_part}@{validated.ascii_domain}".lower()


def normalize_code(raw_code: str) -> str:
    """Returns the digits of raw_code, in any script, as ASCII digits."""
    code = "".join(str(unicodedata.decimal(character)) for character in raw_code if character.isdecimal())
    if len(code) != CODE_LENGTH:
        raise ValueError(f"code must have {CODE_LENGTH} digits, got {len(code)}")
    return code


Email = Annotated[str, Field(max_length=320), AfterValidator(normalize_email)]
Code = Annotated[str, Field(max_length=32), AfterValidator(normalize_code)]


class CodeCreate(ApiModel):
    email: Email
    language: Annotated[
        str, Field(max_length=35, description="A BCP 47 tag. An unsupported language gets English.")
    ] = "en"


class SessionCreate(ApiModel):
    email: Email
    code: Code


class AccountCreate(ApiModel):
    signup_token: Annotated[str, Field(max_length=128)]
    display_name: DisplayName


class SessionRead(ApiModel):
    token: str
    profile: ProfileRead
