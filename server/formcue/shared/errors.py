"""The API's error codes and its one error shape."""

from enum import StrEnum, auto

from starlette.exceptions import HTTPException

from formcue.shared.schemas import ApiModel


class ErrorCode(StrEnum):
    ACCOUNT_NOT_FOUND = auto()
    ACCOUNT_SUSPENDED = auto()
    BACKUP_CONFLICT = auto()
    BACKUP_NOT_FOUND = auto()
    CHALLENGE_ENDED = auto()
    CHALLENGE_NOT_FOUND = auto()
    CHECKSUM_MISMATCH = auto()
    CODE_EXPIRED = auto()
    DISPLAY_NAME_NOT_ALLOWED = auto()
    EMAIL_REJECTED = auto()
    FORBIDDEN = auto()
    FRIEND_NOT_FOUND = auto()
    INTERNAL_ERROR = auto()
    INVALID_CODE = auto()
    INVALID_SIGNUP_TOKEN = auto()
    INVITE_EXPIRED = auto()
    INVITE_FULL = auto()
    INVITE_NOT_FOUND = auto()
    MAIL_UNAVAILABLE = auto()
    METHOD_NOT_ALLOWED = auto()
    NOT_FOUND = auto()
    NOT_VISIBLE = auto()
    OWN_INVITE = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    TOO_MANY_DEVICES = auto()
    UNAUTHORIZED = auto()
    USER_NOT_FOUND = auto()
    VALIDATION_ERROR = auto()


class FieldError(ApiModel):
    field: str
    message: str


class ErrorDetails(ApiModel):
    fields: list[FieldError] | None = None
    signup_token: str | None = None
    retry_after_seconds: int | None = None
    current_revision: int | None = None


class ErrorRead(ApiModel):
    """`message` is for developers. The app chooses its own text by `code`."""

    status: int
    code: ErrorCode
    message: str
    details: ErrorDetails
    request_id: str


class ApiError(HTTPException):
    def __init__(
        self, status: int, code: ErrorCode, message: str, details: ErrorDetails | None = None
    ) -> None:
        super().__init__(status, message)
        self.code = code
        self.details = details or ErrorDetails()
