"""Keyset pagination over (timestamp, id), newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Select, SQLColumnExpression, tuple_

from kithnote.errors import InvalidInputError
from kithnote.schemas import ApiModel, Timestamp

ItemT = TypeVar("ItemT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])

_SORT_KEY_ADAPTER = TypeAdapter(tuple[Timestamp, UUID])


class PageQuery(ApiModel):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=50, ge=1, le=200)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


def paginate_statement(
    statement: SelectT,
    timestamp_column: SQLColumnExpression[datetime],
    id_column: SQLColumnExpression[UUID],
    query: PageQuery,
) -> SelectT:
    """Limit `statement` to one page plus the extra row from which `build_page` detects more."""
    if query.cursor:
        statement = statement.where(
            tuple_(timestamp_column, id_column) < _decode_cursor(query.cursor)
        )
    return statement.order_by(timestamp_column.desc(), id_column.desc()).limit(query.limit + 1)


def build_page(
    items: Sequence[ItemT], query: PageQuery, get_sort_key: Callable[[ItemT], tuple[datetime, UUID]]
) -> Page[ItemT]:
    page_items = list(items[: query.limit])
    if len(items) <= query.limit:
        return Page(items=page_items)
    sort_key = _SORT_KEY_ADAPTER.dump_json(get_sort_key(page_items[-1]))
    return Page(items=page_items, next_cursor=urlsafe_b64encode(sort_key).decode())


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return _SORT_KEY_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidInputError(
            "invalid_cursor", "cursor must be the nextCursor of an earlier page."
        ) from None
