"""A full import: every feed, then photos and order statuses."""

from datetime import datetime
from uuid import UUID

import structlog

from mascate.companies.models import Company
from mascate.database import open_session
from mascate.erp.connections import (
    get_connection,
    is_connection_ready,
    open_company_connector,
    pause_connection,
)
from mascate.erp.connector import ErpConnector, Feed
from mascate.erp.errors import ErpError, FailureCode
from mascate.erp.feeds.customers import import_customers
from mascate.erp.feeds.items import ItemImport
from mascate.erp.feeds.stock import import_all_stock
from mascate.erp.feeds.tables import import_table
from mascate.erp.locks import LockScope, try_lock, wait_for_lock
from mascate.erp.models import ErpConnection
from mascate.erp.order_status import import_order_statuses
from mascate.erp.schemas import FeedReport, ImportReport
from mascate.models import get_current_time
from mascate.sync.notifications import notify_change

logger = structlog.get_logger()


def run_import(company_id: UUID) -> ImportReport:
    """Import now, after any import of this company that is already running."""
    with wait_for_lock(LockScope.IMPORT, company_id):
        return _run_locked_import(company_id)


def run_requested_import(company_id: UUID) -> None:
    """Import until no request is left. An import that is already running takes the request."""
    with try_lock(LockScope.IMPORT, company_id) as is_locked:
        while is_locked and _is_import_due(company_id):
            _run_locked_import(company_id)


def _is_import_due(company_id: UUID) -> bool:
    with open_session() as session:
        is_requested = get_connection(session, company_id).import_requested_at is not None
        return is_requested and is_connection_ready(session, company_id)


def _run_locked_import(company_id: UUID) -> ImportReport:
    started_at = get_current_time()
    with open_session() as session:
        requested_at = get_connection(session, company_id).import_requested_at
    feed_reports: list[FeedReport] = []
    failure_code = None
    try:
        with open_company_connector(company_id) as connector:
            _import_all(company_id, connector, feed_reports)
    except ErpError as error:
        failure_code = error.code
        logger.warning("erp_import_failed", company_id=str(company_id), error=str(error))
        pause_connection(company_id, error.retry_after_seconds)
    except Exception:
        # Without a report, the request would stay and the sweep would repeat the fault forever.
        failure_code = FailureCode.INTERNAL
        logger.exception("erp_import_crashed", company_id=str(company_id))

    feed_failures = (each.failure_code for each in feed_reports if each.failure_code)
    report = ImportReport(
        started_at=started_at,
        finished_at=get_current_time(),
        failure_code=next(feed_failures, failure_code),
        feeds=feed_reports,
    )
    _store_report(company_id, report, requested_at)
    return report


def _import_all(company_id: UUID, connector: ErpConnector, feed_reports: list[FeedReport]) -> None:
    """Append to `feed_reports`, so that the caller keeps them when a later step raises."""
    item_import = ItemImport(company_id, connector)
    for feed in Feed:
        try:
            feed_reports.append(_import_feed(company_id, connector, feed, item_import))
        except ErpError as error:
            feed_reports.append(
                FeedReport(feed=feed, failure_code=error.code, failure_detail=str(error))
            )
            # These concern the whole connection. After any other, the next feed may still work.
            if error.code == FailureCode.BAD_CREDENTIALS or error.retry_after_seconds:
                raise
    item_import.import_photos(next(each for each in feed_reports if each.feed == Feed.ITEMS))
    import_order_statuses(company_id, connector)


def _import_feed(
    company_id: UUID, connector: ErpConnector, feed: Feed, item_import: ItemImport
) -> FeedReport:
    match feed:
        case Feed.ITEMS:
            return item_import.import_items()
        case Feed.STOCK:
            with wait_for_lock(LockScope.STOCK, company_id):
                return import_all_stock(company_id, connector)
        case Feed.CUSTOMERS:
            return import_customers(company_id, connector)
        case _:
            return import_table(company_id, feed, connector.read_feed(feed))


def _store_report(company_id: UUID, report: ImportReport, requested_at: datetime | None) -> None:
    logger.info("erp_import_finished", company_id=str(company_id), failure=report.failure_code)
    with open_session() as session:
        connection = session.get_one(ErpConnection, company_id, with_for_update=True)
        connection.last_import = report.model_dump(mode="json")
        # A request made during this import may be about data that the import had already read.
        if connection.import_requested_at == requested_at:
            connection.import_requested_at = None
        if report.failure_code is None:
            session.get_one(Company, company_id).last_erp_sync_at = report.finished_at
            notify_change(session, company_id, "company")
