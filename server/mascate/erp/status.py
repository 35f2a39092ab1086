"""What the manager sees of the ERP connection."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from mascate.companies.models import Company
from mascate.customers.models import Customer
from mascate.erp.models import ErpConnection, SubmissionAttempt
from mascate.erp.schemas import ErpStatus, ImportReport, WaitingOrder
from mascate.erp.submissions.pending import (
    IS_CUSTOMER_WAITING,
    IS_ORDER_WAITING,
    IS_REGISTRATION_WAITING,
    match_attempt,
)
from mascate.orders.models import Order
from mascate.sync.models import Entity
from mascate.users.models import User

MAX_LISTED_ORDER_COUNT = 20


def build_erp_status(session: Session, company: Company) -> ErpStatus:
    connection = session.get(ErpConnection, company.id)
    last_import = connection.last_import if connection else None
    customer_count = select(func.count()).where(
        Customer.company_id == company.id, IS_CUSTOMER_WAITING
    )
    order_count = select(func.count()).where(Order.company_id == company.id, IS_ORDER_WAITING)
    return ErpStatus(
        is_connected=connection is not None,
        is_importing=connection is not None and connection.import_requested_at is not None,
        last_successful_import_at=company.last_erp_sync_at,
        last_import=ImportReport.model_validate(last_import) if last_import else None,
        waiting_customer_count=session.scalars(customer_count).one(),
        waiting_order_count=session.scalars(order_count).one(),
        waiting_orders=_list_waiting_orders(session, company.id),
    )


def _list_waiting_orders(session: Session, company_id: UUID) -> list[WaitingOrder]:
    customer_failure_code = (
        select(SubmissionAttempt.failure_code)
        .where(match_attempt(Customer, Entity.CUSTOMER), IS_REGISTRATION_WAITING)
        .scalar_subquery()
    )
    order_failure_code = (
        select(SubmissionAttempt.failure_code)
        .where(match_attempt(Order, Entity.ORDER))
        .scalar_subquery()
    )
    query = (
        select(
            Order.id,
            Order.customer_name,
            Order.total,
            Order.submitted_at,
            User.name.label("seller_name"),
            IS_REGISTRATION_WAITING.label("is_waiting_for_customer"),
            func.coalesce(order_failure_code, customer_failure_code).label("failure_code"),
        )
        .join(Order.seller)
        .join(Customer, Customer.id == Order.customer_id)
        .where(Order.company_id == company_id, IS_ORDER_WAITING)
        .order_by(Order.submitted_at)
        .limit(MAX_LISTED_ORDER_COUNT)
    )
    return [WaitingOrder.model_validate(row) for row in session.execute(query)]
