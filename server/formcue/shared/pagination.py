from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import ConfigDict

from formcue.shared.schemas import ApiModel

MAX_OFFSET = 10_000

Item = TypeVar("Item")


class Page(ApiModel, Generic[Item]):
    # The moderation console pages through ORM objects.
    model_config = ConfigDict(arbitrary_types_allowed=True)

    items: list[Item]
    next_offset: int | None


@dataclass(frozen=True)
class PageRequest:
    offset: int
    limit: int

    @property
    def fetch_count(self) -> int:
        """The number of rows to query: one more than limit, which shows whether another page follows."""
        return self.limit + 1

    def create_page(self, fetched_items: Sequence[Item]) -> Page[Item]:
        next_offset = self.offset + self.limit
        has_next_page = len(fetched_items) > self.limit and next_offset <= MAX_OFFSET
        return Page(
            items=list(fetched_items[: self.limit]), next_offset=next_offset if has_next_page else None
        )


async def get_page_request(
    offset: Annotated[int, Query(ge=0, le=MAX_OFFSET)] = 0, limit: Annotated[int, Query(ge=1, le=100)] = 25
) -> PageRequest:
    return PageRequest(offset, limit)


Pagination = Annotated[PageRequest, Depends(get_page_request)]
