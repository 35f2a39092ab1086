"""Stock imports. The caller holds the company's stock lock, so an older read never wins."""

from collections.abc import Sequence
from uuid import UUID

from mascate.companies.models import Company
from mascate.database import open_session
from mascate.erp.connector import ErpConnector, Feed
from mascate.erp.feeds.tables import import_table, read_table_snapshot, store_snapshot
from mascate.erp.schemas import FeedReport
from mascate.models import get_current_time


def import_all_stock(company_id: UUID, connector: ErpConnector) -> FeedReport:
    checked_at = get_current_time()
    report = import_table(company_id, Feed.STOCK, connector.read_feed(Feed.STOCK))
    with open_session() as session:
        session.get_one(Company, company_id).stock_checked_at = checked_at
    return report


def import_item_stock(company_id: UUID, connector: ErpConnector, item_codes: Sequence[str]) -> None:
    snapshot = read_table_snapshot(company_id, Feed.STOCK, connector.read_stock(item_codes))
    snapshot.is_partial = True
    store_snapshot(company_id, Feed.STOCK, snapshot)
