from uuid import UUID

from fastapi import APIRouter

from mascate.auth.dependencies import CurrentUser
from mascate.dependencies import DatabaseSession
from mascate.orders.queries import get_readable_order, list_other_sellers_orders
from mascate.orders.schemas import CustomerOrderList, OrderRecord

router = APIRouter(tags=["orders"])


@router.get("/orders/{order_id}")
def get_order(order_id: UUID, user: CurrentUser, session: DatabaseSession) -> OrderRecord:
    return OrderRecord.model_validate(get_readable_order(session, user, order_id))


@router.get("/customers/{customer_id}/orders")
def list_customer_orders(
    customer_id: UUID, user: CurrentUser, session: DatabaseSession
) -> CustomerOrderList:
    """The customer's latest orders from other sellers, newest first."""
    return CustomerOrderList(orders=list_other_sellers_orders(session, user, customer_id))
