from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, joinedload, selectinload

from mascate.customers.records import find_customer_record
from mascate.errors import NotFoundError
from mascate.orders.models import Order, OrderStatus
from mascate.orders.schemas import CustomerOrder, OrderRecord
from mascate.users.models import Role, User

MAX_CUSTOMER_ORDER_COUNT = 200
ORDER_RECORD_OPTIONS = (joinedload(Order.seller, innerjoin=True), selectinload(Order.lines))


def select_company_orders(company_id: UUID) -> Select[Order]:
    return select(Order).where(Order.company_id == company_id).options(*ORDER_RECORD_OPTIONS)


def get_readable_order(session: Session, user: User, order_id: UUID) -> Order:
    """A user reads their own orders, and a manager also everyone's submitted ones."""
    is_readable = Order.seller_id == user.id
    if user.role == Role.MANAGER:
        is_readable |= Order.status != OrderStatus.DRAFT
    order = session.scalar(
        select_company_orders(user.company_id).where(
            Order.id == order_id, ~Order.is_deleted, is_readable
        )
    )
    if order is None:
        raise NotFoundError(f"The user has no access to an order with id {order_id}")
    return order


def find_own_order_record(session: Session, user: User, order_id: UUID) -> OrderRecord | None:
    order = session.scalar(
        select_company_orders(user.company_id).where(
            Order.id == order_id, Order.seller_id == user.id, ~Order.is_deleted
        )
    )
    return OrderRecord.model_validate(order) if order else None


def list_other_sellers_orders(
    session: Session, user: User, customer_id: UUID
) -> list[CustomerOrder]:
    if find_customer_record(session, user, customer_id) is None:
        raise NotFoundError(f"The company has no customer with id {customer_id}")
    orders = session.scalars(
        select(Order)
        .where(
            Order.company_id == user.company_id,
            Order.customer_id == customer_id,
            Order.seller_id != user.id,
            Order.status != OrderStatus.DRAFT,
        )
        .order_by(Order.submitted_at.desc())
        .limit(MAX_CUSTOMER_ORDER_COUNT)
    )
    return [CustomerOrder.model_validate(order) for order in orders]
