"""Management commands. List them with `python -m formcue --help`."""

import asyncio
import json
from pathlib import Path

import typer

from formcue.config.database import create_database_if_missing
from formcue.config.settings import Settings
from formcue.main import create_app

cli = typer.Typer(pretty_exceptions_enable=False)


@cli.command()
def create_database() -> None:
    """Creates the database named in DATABASE_URL unless it exists."""
    asyncio.run(create_database_if_missing(Settings().database_url))


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Writes the OpenAPI document to output_path."""
    output_path.write_text(json.dumps(create_app().openapi(), indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    cli()
