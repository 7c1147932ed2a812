from sqlalchemy import text

from formcue.shared.models import Base


def list_backup_files(settings):
    return [path for path in settings.backup_directory.rglob("*") if path.is_file()]


async def find_tables_containing(db_session, *values):
    """Returns the names of the tables in which a row's text contains one of values."""
    table_names = set()
    for table in Base.metadata.sorted_tables:
        rows = await db_session.scalars(text(f"SELECT {table.name}::text FROM {table.name}"))
        if any(value in row for row in rows for value in values):
            table_names.add(table.name)
    return table_names
