"""Celery tasks and their schedule. Any task may be lost or delivered twice."""

from collections.abc import Callable
from functools import partial
from typing import Any
from uuid import UUID

import structlog
from celery import Celery
from sqlalchemy import select
from sqlalchemy.orm import Session

from mascate.database import open_session
from mascate.erp.connections import (
    build_unpaused_filter,
    is_connection_ready,
    open_company_connector,
    pause_connection,
    record_import_request,
)
from mascate.erp.connector import ErpConnector
from mascate.erp.errors import ErpError
from mascate.erp.feeds.stock import import_all_stock, import_changed_stock
from mascate.erp.importer import run_requested_import
from mascate.erp.locks import LockScope, try_lock
from mascate.erp.models import ErpConnection
from mascate.erp.order_status import import_order_statuses
from mascate.erp.submissions.customers import send_customer
from mascate.erp.submissions.orders import send_order
from mascate.erp.submissions.pending import list_due_customer_ids, list_due_order_ids
from mascate.orders.models import Order
from mascate.settings import get_settings
from mascate.worker import celery_app, enqueue_after_commit

# The sweep or the next poll replaces an expired task. Without expiry, a backlog would be
# queued once more by every sweep.
TASK_EXPIRY_SECONDS = 60

logger = structlog.get_logger()


def request_import(session: Session, company_id: UUID) -> None:
    record_import_request(session, company_id)
    enqueue_after_commit(session, import_company, str(company_id))


@celery_app.task(expires=TASK_EXPIRY_SECONDS)
def import_company(company_id: str) -> None:
    run_requested_import(UUID(company_id))


@celery_app.task(expires=TASK_EXPIRY_SECONDS)
def submit_customer(company_id: str, customer_id: str) -> None:
    send_customer(UUID(company_id), UUID(customer_id))
    with open_session() as session:
        is_customers_order = Order.customer_id == UUID(customer_id)
        for order_id in list_due_order_ids(session, UUID(company_id), is_customers_order):
            enqueue_after_commit(session, submit_order, company_id, str(order_id))


@celery_app.task(expires=TASK_EXPIRY_SECONDS)
def submit_order(company_id: str, order_id: str) -> None:
    send_order(UUID(company_id), UUID(order_id))


@celery_app.task(expires=TASK_EXPIRY_SECONDS)
def refresh_stock(company_id: str, *item_codes: str) -> None:
    _read_from_erp(UUID(company_id), partial(import_changed_stock, item_codes=item_codes))


@celery_app.task(expires=TASK_EXPIRY_SECONDS)
def poll_stock(company_id: str) -> None:
    with try_lock(LockScope.STOCK, UUID(company_id)) as is_locked:
        if is_locked:
            _read_from_erp(UUID(company_id), import_all_stock)


@celery_app.task(expires=TASK_EXPIRY_SECONDS)
def poll_order_statuses(company_id: str) -> None:
    with try_lock(LockScope.ORDER_STATUSES, UUID(company_id)) as is_locked:
        if is_locked:
            _read_from_erp(UUID(company_id), import_order_statuses)


@celery_app.task
def schedule_imports() -> None:
    with open_session() as session:
        for connection in _list_ready_connections(session):
            if connection.import_requested_at is None:
                request_import(session, connection.company_id)


@celery_app.task
def schedule_stock_polls() -> None:
    with open_session() as session:
        for connection in _list_ready_connections(session):
            enqueue_after_commit(session, poll_stock, str(connection.company_id))


@celery_app.task
def schedule_order_status_polls() -> None:
    with open_session() as session:
        for connection in _list_ready_connections(session):
            enqueue_after_commit(session, poll_order_statuses, str(connection.company_id))


@celery_app.task
def sweep_pending_work() -> None:
    """Enqueue the retries that are due, and whatever Redis or a killed worker lost."""
    with open_session() as session:
        for connection in _list_ready_connections(session):
            company_id = connection.company_id
            for customer_id in list_due_customer_ids(session, company_id):
                enqueue_after_commit(session, submit_customer, str(company_id), str(customer_id))
            for order_id in list_due_order_ids(session, company_id):
                enqueue_after_commit(session, submit_order, str(company_id), str(order_id))
            if connection.import_requested_at:
                enqueue_after_commit(session, import_company, str(company_id))


@celery_app.on_after_finalize.connect
def add_periodic_tasks(sender: Celery, **_: Any) -> None:
    settings = get_settings()
    for interval_seconds, task in [
        (settings.erp_import_interval_seconds, schedule_imports),
        (settings.erp_stock_interval_seconds, schedule_stock_polls),
        (settings.erp_order_status_interval_seconds, schedule_order_status_polls),
        (settings.erp_sweep_interval_seconds, sweep_pending_work),
    ]:
        sender.add_periodic_task(interval_seconds, task.s(), expires=interval_seconds)


def _list_ready_connections(session: Session) -> list[ErpConnection]:
    return list(session.scalars(select(ErpConnection).where(build_unpaused_filter())))


def _read_from_erp(company_id: UUID, read: Callable[[UUID, ErpConnector], object]) -> None:
    """The next poll repeats a failed read, and the next import reports a lasting failure."""
    with open_session() as session:
        if not is_connection_ready(session, company_id):
            return
    try:
        with open_company_connector(company_id) as connector:
            read(company_id, connector)
    except ErpError as error:
        logger.warning("erp_read_failed", company_id=str(company_id), error=str(error))
        pause_connection(company_id, error.retry_after_seconds)
