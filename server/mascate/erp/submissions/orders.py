"""Sends submitted orders to the ERP."""

from datetime import datetime
from typing import cast
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload, selectinload

from mascate.catalog.models import CommercialPolicy, PaymentTerm, PriceTable
from mascate.companies.models import Company
from mascate.customers.models import Customer
from mascate.database import open_session
from mascate.erp.connections import open_company_connector
from mascate.erp.errors import ErpRejectionError
from mascate.erp.locks import LockScope, try_lock
from mascate.erp.order_status import read_statuses, store_order_rejection, store_order_status
from mascate.erp.records import OrderLineSubmission, OrderStatusRecord, OrderSubmission
from mascate.erp.submissions.attempts import retry_on_failure, start_attempt
from mascate.errors import Violation
from mascate.orders.models import Order, OrderStatus
from mascate.sync.models import Entity


def send_order(company_id: UUID, order_id: UUID) -> None:
    with try_lock(LockScope.ORDER, order_id) as is_locked:
        if is_locked and (order := _find_submitted_order(company_id, order_id)):
            _send_locked_order(order)


def _find_submitted_order(company_id: UUID, order_id: UUID) -> Order | None:
    query = (
        select(Order)
        .filter_by(company_id=company_id, id=order_id, status=OrderStatus.SUBMITTED)
        .options(joinedload(Order.seller), selectinload(Order.lines))
    )
    with open_session() as session:
        return session.scalar(query)


def _send_locked_order(order: Order) -> None:
    with open_session() as session:
        customer = session.get_one(Customer, order.customer_id)
    if customer.erp_code is None:
        if customer.reject_code:
            params = {"customerRejectCode": customer.reject_code}
            store_order_rejection(
                order, Violation("customer_rejected", params), customer.reject_reason
            )
        return

    with open_session() as session:
        attempt = start_attempt(session, order.company_id, Entity.ORDER, order.id)
        if attempt is None:
            return
        submission = _build_submission(session, order, customer.erp_code)
    with retry_on_failure(order.company_id, Entity.ORDER, order.id):
        try:
            record = _submit_order(order, submission, attempt.attempt_count)
        except ErpRejectionError as rejection:
            store_order_rejection(order, Violation("erp_rejected"), str(rejection))
        else:
            store_order_status(order, record)


def _submit_order(
    order: Order, submission: OrderSubmission, attempt_count: int
) -> OrderStatusRecord:
    with open_company_connector(order.company_id) as connector:
        try:
            return connector.submit_order(order.id, submission)
        except ErpRejectionError:
            # An ERP may refuse a repeat of an order that it took, say for the credit that the
            # order itself has used. The seller would then resend it under a new id.
            records = read_statuses(connector, [order.id]) if attempt_count > 1 else []
            if record := next((each for each in records if each.id == order.id), None):
                return record
            raise


def _build_submission(session: Session, order: Order, customer_code: str) -> OrderSubmission:
    # A check constraint gives every order but a draft its submission time.
    submitted_at = cast(datetime, order.submitted_at)
    time_zone = ZoneInfo(session.get_one(Company, order.company_id).time_zone)
    return OrderSubmission(
        customer_code=customer_code,
        seller_name=order.seller.name,
        seller_email=order.seller.email,
        price_table_code=session.get_one(PriceTable, order.price_table_id).erp_code,
        policy_code=_get_erp_code(session, CommercialPolicy, order.policy_id),
        payment_term_code=_get_erp_code(session, PaymentTerm, order.payment_term_id),
        notes=order.notes,
        submitted_at=submitted_at,
        order_date=submitted_at.astimezone(time_zone).date(),
        lines=[
            OrderLineSubmission.model_validate(line, from_attributes=True) for line in order.lines
        ],
        subtotal=order.subtotal,
        policy_discount_pct=order.policy_discount_pct,
        policy_discount=order.policy_discount,
        total=order.total,
    )


def _get_erp_code(
    session: Session, model: type[CommercialPolicy | PaymentTerm], record_id: UUID | None
) -> str | None:
    return session.scalar(select(model.erp_code).where(model.id == record_id))
