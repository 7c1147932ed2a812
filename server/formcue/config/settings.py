"""Server settings, read from environment variables of the same name."""

from pathlib import Path
from typing import Annotated, Literal, Self

from limits import parse_many
from pydantic import EmailStr, Field, HttpUrl, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The only setting that migrations and management commands need."""

    database_url: str = "postgresql://localhost:5432/formcue_dev"


class Settings(BaseSettings):
    """Settings of the API and the job worker. Neither starts while a field without a default is unset."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    secret_key: Annotated[SecretStr, Field(min_length=32)]
    public_url: HttpUrl
    database_url: str
    redis_url: str
    redis_key_prefix: str = "formcue"
    backup_directory: Path
    cors_origins: list[str] = []
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    sender_email: EmailStr

    code_requests_per_address: str = "5/15 minutes;20/day"
    code_requests_per_client: str = "30/hour"
    code_attempts_per_client: str = "100/hour"
    erasure_interval_seconds: Annotated[float, Field(gt=0)] = 60

    operator_name: str = "Formcue"
    contact_email: EmailStr
    apple_team_id: str | None = None
    android_certificate_fingerprints: list[str] = []
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None

    @field_validator("code_requests_per_address", "code_requests_per_client", "code_attempts_per_client")
    @classmethod
    def validate_rate_limits(cls, notation: str) -> str:
        parse_many(notation)
        return notation

    @model_validator(mode="after")
    def validate_smtp_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self

    @property
    def uses_https(self) -> bool:
        return self.public_url.scheme == "https"

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path
