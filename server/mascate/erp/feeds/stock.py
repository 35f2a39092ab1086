"""Stock imports. Each holds the company's stock lock, so an older read never wins."""

from collections.abc import Sequence
from contextlib import ExitStack
from uuid import UUID

from mascate.companies.models import Company
from mascate.database import open_session
from mascate.erp.connector import ErpConnector, Feed
from mascate.erp.feeds.tables import import_table, read_table_snapshot, store_snapshot
from mascate.erp.locks import LockScope, try_lock, wait_for_lock
from mascate.erp.schemas import FeedReport
from mascate.models import get_current_time


def import_all_stock(company_id: UUID, connector: ErpConnector) -> FeedReport:
    """The caller holds the lock."""
    checked_at = get_current_time()
    report = import_table(company_id, Feed.STOCK, connector.read_feed(Feed.STOCK))
    with open_session() as session:
        session.get_one(Company, company_id).stock_checked_at = checked_at
    return report


def import_changed_stock(
    company_id: UUID, connector: ErpConnector, item_codes: Sequence[str]
) -> None:
    """Read the stock of `item_codes`, or all of it if there are none or a read is running."""
    if item_codes:
        with try_lock(LockScope.STOCK, company_id) as is_locked:
            if is_locked:
                _import_item_stock(company_id, connector, item_codes)
                return

    # A running read may predate the change. One worker waits for it, and reads for all the others.
    with ExitStack() as stack:
        with try_lock(LockScope.STOCK_QUEUE, company_id) as is_next:
            if not is_next:
                return
            stack.enter_context(wait_for_lock(LockScope.STOCK, company_id))
        import_all_stock(company_id, connector)


def _import_item_stock(
    company_id: UUID, connector: ErpConnector, item_codes: Sequence[str]
) -> None:
    snapshot = read_table_snapshot(company_id, Feed.STOCK, connector.read_stock(item_codes))
    snapshot.is_partial = True
    store_snapshot(company_id, Feed.STOCK, snapshot)
