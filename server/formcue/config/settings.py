"""Server settings, read from environment variables of the same name."""

from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    database_url: str = "postgresql://localhost:5432/formcue_dev"
