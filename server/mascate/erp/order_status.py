"""Applies the ERP's decisions to orders. A status only moves forward."""

from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from mascate.database import open_session
from mascate.erp.connector import ErpConnector
from mascate.erp.feeds.snapshot import read_snapshot
from mascate.erp.records import OrderStatusRecord
from mascate.erp.submissions.attempts import pop_attempt
from mascate.errors import Violation
from mascate.models import get_current_time
from mascate.orders.models import Order, OrderStatus
from mascate.orders.service import reject_order
from mascate.sync.models import Entity
from mascate.sync.watermark import advance_watermark

OPEN_STATUSES = (OrderStatus.SUBMITTED, OrderStatus.RECEIVED)
BATCH_SIZE = 100

logger = structlog.get_logger()


def import_order_statuses(company_id: UUID, connector: ErpConnector) -> None:
    query = select(Order).where(Order.company_id == company_id, Order.status.in_(OPEN_STATUSES))
    with open_session() as session:
        unanswered_orders = {order.id: order for order in session.scalars(query)}

    open_ids = list(unanswered_orders)
    for start in range(0, len(open_ids), BATCH_SIZE):
        # An ERP that ignores the filter answers for every order in the first batch.
        order_ids = [
            each for each in open_ids[start : start + BATCH_SIZE] if each in unanswered_orders
        ]
        for record in read_statuses(connector, order_ids) if order_ids else []:
            order = unanswered_orders.pop(record.id, None)
            if order and _has_changed(order, record):
                store_order_status(order, record)


def store_order_status(order: Order, record: OrderStatusRecord) -> None:
    with open_session() as session:
        stored_order = _lock_order(session, order)
        if stored_order.status not in OPEN_STATUSES:
            return
        now = get_current_time()
        stored_order.status = OrderStatus(record.status)
        stored_order.erp_number = record.number
        if record.total is not None:
            stored_order.erp_total = record.total
        stored_order.received_at = record.received_at or stored_order.received_at or now
        if stored_order.status != OrderStatus.RECEIVED:
            stored_order.closed_at = record.closed_at or now


def store_order_rejection(order: Order, violation: Violation, reason: str | None) -> None:
    with open_session() as session:
        stored_order = _lock_order(session, order)
        if stored_order.status != OrderStatus.SUBMITTED:
            return
        reject_order(stored_order, violation)
        stored_order.reject_reason = reason


def read_statuses(connector: ErpConnector, order_ids: list[UUID]) -> list[OrderStatusRecord]:
    pages = connector.read_order_statuses(order_ids)
    snapshot = read_snapshot(pages, ("id",), OrderStatusRecord.model_validate)
    for row in snapshot.skipped_rows:
        logger.warning("erp_order_status_skipped", order_id=row.code, field=row.detail)
    return list(snapshot.rows.values())


def _has_changed(order: Order, record: OrderStatusRecord) -> bool:
    is_total_changed = record.total not in (None, order.erp_total)
    return record.status != order.status or record.number != order.erp_number or is_total_changed


def _lock_order(session: Session, order: Order) -> Order:
    """Read `order` again under the watermark, and end its retries."""
    updated_at = advance_watermark(session, order.company_id, Entity.ORDER, order.seller_id)
    pop_attempt(session, order.company_id, Entity.ORDER, order.id)
    stored_order = session.get_one(Order, order.id)
    stored_order.updated_at = updated_at
    return stored_order
