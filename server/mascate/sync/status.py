from collections.abc import Mapping
from datetime import datetime, timedelta
from typing import TypeVar

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from mascate.companies.schemas import CompanyRecord
from mascate.models import get_current_time
from mascate.sync.feeds import FEEDS, Feed, create_price_feed
from mascate.sync.schemas import SyncStatus
from mascate.users.access import build_user_record
from mascate.users.models import User

LAST_SYNC_RESOLUTION = timedelta(minutes=1)

KeyT = TypeVar("KeyT")


def find_latest_changes(
    session: Session, user: User, feeds: Mapping[KeyT, Feed]
) -> dict[KeyT, datetime | None]:
    if not feeds:
        return {}
    subqueries = [
        select(func.max(feed.model.updated_at)).where(feed.build_condition(user)).scalar_subquery()
        for feed in feeds.values()
    ]
    return dict(zip(feeds, session.execute(select(*subqueries)).one(), strict=True))


def build_sync_status(session: Session, user: User) -> SyncStatus:
    user_record = build_user_record(session, user)
    price_feeds = {
        price_table_id: create_price_feed(price_table_id)
        for price_table_id in user_record.allowed_price_table_ids
    }
    return SyncStatus(
        user=user_record,
        company=CompanyRecord.model_validate(user.company),
        stock_checked_at=user.company.stock_checked_at,
        entities=find_latest_changes(session, user, FEEDS),
        prices=find_latest_changes(session, user, price_feeds),
    )


def record_sync(user: User) -> None:
    now = get_current_time()
    if user.last_sync_at is None or now - user.last_sync_at > LAST_SYNC_RESOLUTION:
        user.last_sync_at = now
