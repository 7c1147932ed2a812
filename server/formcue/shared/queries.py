"""SQL helpers.

Frequent reads are module-level statements with bound parameters, because SQLAlchemy takes longer to build
them than PostgreSQL takes to run them.
"""

from collections.abc import Mapping, Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import BindParameter, Integer, Select, Uuid, bindparam, inspect
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from formcue.shared.models import Base
from formcue.shared.pagination import Item, Page, PageRequest

CALLER_ID: BindParameter[UUID] = bindparam("caller_id", type_=Uuid())
OFFSET = bindparam("offset", type_=Integer())
FETCH_COUNT = bindparam("fetch_count", type_=Integer())


def bind_page(caller_id: UUID, page_request: PageRequest) -> dict[str, object]:
    """Returns the values of CALLER_ID, OFFSET and FETCH_COUNT."""
    return {"caller_id": caller_id, "offset": page_request.offset, "fetch_count": page_request.fetch_count}


async def fetch_page(db_session: AsyncSession, query: Select[Item], page_request: PageRequest) -> Page[Item]:
    items = await db_session.scalars(query.offset(page_request.offset).limit(page_request.fetch_count))
    return page_request.create_page(items.all())


@cache
def create_upsert_statement(model: type[Base]) -> Insert:
    mapper = inspect(model)
    statement = insert(model)
    new_values = {
        column: statement.excluded[column.name] for column in mapper.columns if not column.primary_key
    }
    return statement.on_conflict_do_update(index_elements=mapper.primary_key, set_=new_values)


async def upsert_rows(
    db_session: AsyncSession, model: type[Base], rows: Sequence[Mapping[str, object]]
) -> None:
    """Inserts rows, replacing those with the same primary key."""
    if rows:
        await db_session.execute(create_upsert_statement(model), rows)
