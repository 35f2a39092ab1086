from typing import Any
from uuid import UUID

from sqlalchemy import func, select, tuple_
from sqlalchemy.orm import Session

from mascate.errors import ForbiddenError
from mascate.sync.cursor import Cursor, decode_cursor, encode_cursor
from mascate.sync.feeds import FEEDS, Feed, create_price_feed
from mascate.sync.models import Entity
from mascate.sync.schemas import PullPage
from mascate.users.access import list_allowed_price_table_ids
from mascate.users.models import User


class PriceTableNotAllowedError(ForbiddenError):
    code = "price_table_not_allowed"


def select_feed(session: Session, user: User, entity: Entity, price_table_id: UUID | None) -> Feed:
    if entity != Entity.PRICE:
        return FEEDS[entity]
    if price_table_id is None or price_table_id not in list_allowed_price_table_ids(session, user):
        raise PriceTableNotAllowedError(
            f"priceTableId must be one of the user's price tables, got {price_table_id}"
        )
    return create_price_feed(price_table_id)


def pull_page(session: Session, user: User, feed: Feed, since: str | None) -> PullPage[Any]:
    cursor = decode_cursor(since)
    sort_key = (feed.model.updated_at, feed.id_column)
    changes = select(feed.model).where(
        feed.build_condition(user), tuple_(*sort_key) > (cursor.updated_at, cursor.record_id)
    )
    rows = feed.fetch_rows(session, user, changes.order_by(*sort_key).limit(feed.page_size + 1))
    has_more = len(rows) > feed.page_size
    rows = rows[: feed.page_size]

    remaining_count = cursor.remaining_count - len(rows) if has_more else 0
    if has_more and remaining_count <= 0:
        change_count = session.execute(changes.with_only_columns(func.count())).scalar_one()
        remaining_count = max(change_count - len(rows), 1)
    if rows:
        cursor = Cursor(
            updated_at=rows[-1].updated_at, record_id=rows[-1].id, remaining_count=remaining_count
        )

    page_schema: type[PullPage[Any]] = PullPage[feed.record_schema]  # type: ignore[name-defined]
    return page_schema(
        records=[row.record for row in rows if row.record is not None],
        deleted_ids=[row.id for row in rows if row.record is None],
        cursor=encode_cursor(cursor),
        has_more=has_more,
        remaining_count=remaining_count,
    )
