"""Queries for the work that waits for the ERP. PostgreSQL, not the broker, is its record."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, or_, select
from sqlalchemy.orm import Session

from mascate.customers.models import Customer, CustomerEdit
from mascate.erp.models import SubmissionAttempt
from mascate.orders.models import Order, OrderStatus
from mascate.sync.models import Entity

IS_REGISTRATION_WAITING = and_(Customer.erp_code.is_(None), Customer.reject_code.is_(None))
IS_CUSTOMER_WAITING = or_(
    IS_REGISTRATION_WAITING, Customer.edits.any(CustomerEdit.reject_code.is_(None))
)
IS_ORDER_WAITING = Order.status == OrderStatus.SUBMITTED


def match_attempt(model: type[Order | Customer], entity: Entity) -> ColumnElement[bool]:
    return and_(
        SubmissionAttempt.company_id == model.company_id,
        SubmissionAttempt.entity == entity,
        SubmissionAttempt.record_id == model.id,
    )


def list_due_customer_ids(session: Session, company_id: UUID) -> list[UUID]:
    query = select(Customer.id).where(
        Customer.company_id == company_id, IS_CUSTOMER_WAITING, _is_due(Customer, Entity.CUSTOMER)
    )
    return list(session.scalars(query))


def list_due_order_ids(
    session: Session, company_id: UUID, *filters: ColumnElement[bool]
) -> list[UUID]:
    """Return the oldest first, without the orders whose customer is not in the ERP yet."""
    query = (
        select(Order.id)
        .join(Customer, Customer.id == Order.customer_id)
        .where(
            Order.company_id == company_id,
            IS_ORDER_WAITING,
            ~IS_REGISTRATION_WAITING,
            _is_due(Order, Entity.ORDER),
            *filters,
        )
        .order_by(Order.updated_at)
    )
    return list(session.scalars(query))


def _is_due(model: type[Order | Customer], entity: Entity) -> ColumnElement[bool]:
    return ~exists().where(
        match_attempt(model, entity), SubmissionAttempt.next_attempt_at > func.now()
    )
