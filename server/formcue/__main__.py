"""Management commands. List them with `python -m formcue --help`."""

import asyncio
import json
from pathlib import Path

import typer

from formcue.api import create_openapi_document
from formcue.config.database import create_database_if_missing, open_db_session
from formcue.config.settings import DatabaseSettings
from formcue.modules.auth.schemas import normalize_email
from formcue.modules.users.manager import UserDatabase

cli = typer.Typer(pretty_exceptions_enable=False)


async def set_moderator_role(email: str, is_moderator: bool) -> None:
    try:
        normalized_email = normalize_email(email)
    except ValueError as error:
        raise typer.BadParameter(str(error)) from error
    async with open_db_session(DatabaseSettings().database_url) as db_session:
        user = await UserDatabase(db_session).get_by_email(normalized_email)
        if user is None:
            raise typer.BadParameter(f"No account has the email address {normalized_email}")
        user.is_superuser = is_moderator


@cli.command()
def create_database() -> None:
    """Creates the database named in DATABASE_URL unless it exists."""
    asyncio.run(create_database_if_missing(DatabaseSettings().database_url))


@cli.command()
def grant_moderator(email: str) -> None:
    """Lets the account with this email address sign in to the moderation console."""
    asyncio.run(set_moderator_role(email, is_moderator=True))


@cli.command()
def revoke_moderator(email: str) -> None:
    """Ends the console access of the account with this email address."""
    asyncio.run(set_moderator_role(email, is_moderator=False))


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Writes the OpenAPI document to output_path."""
    output_path.write_text(json.dumps(create_openapi_document(), indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    cli()
