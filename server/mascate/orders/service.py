from dataclasses import asdict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from mascate.errors import INVALID_PAYLOAD, Violation
from mascate.models import get_current_time
from mascate.orders.models import SALE_STATUSES, Order, OrderLine, OrderStatus
from mascate.orders.rule_context import RuleContext, load_rule_context
from mascate.orders.rules import find_order_violation, recalculate_totals
from mascate.orders.schemas import OrderPayload
from mascate.sync.models import Entity
from mascate.sync.watermark import advance_watermark
from mascate.users.models import User

ALREADY_SUBMITTED = Violation("order_already_submitted")
ALREADY_RESENT = Violation("order_already_resent")


def build_order(seller: User, order_id: UUID, payload: OrderPayload) -> Order:
    lines = [
        OrderLine(order_id=order_id, position=position, **dict(line))
        for position, line in enumerate(payload.lines)
    ]
    return Order(
        **dict(payload) | {"status": OrderStatus(payload.status), "lines": lines},
        id=order_id,
        company_id=seller.company_id,
        seller_id=seller.id,
        is_deleted=False,
    )


def accept_order(order: Order, payload: OrderPayload, context: RuleContext) -> None:
    """Keep the seller's prices, and replace the phone's names and derived amounts with ours."""
    assert context.customer is not None
    assert context.price_table is not None
    order.customer_name = context.customer.name
    order.price_table_name = context.price_table.name
    order.policy_id = context.policy.id if context.policy else None
    order.payment_term_label = (
        context.payment_term_labels[payload.payment_term_id] if payload.payment_term_id else None
    )
    for name, value in asdict(recalculate_totals(payload, context)).items():
        setattr(order, name, value)
    for line, line_payload in zip(order.lines, payload.lines, strict=True):
        item = context.priced_items[line.item_id]
        line.item_code = item.erp_code
        line.item_name = item.name
        line.unit = item.unit
        line.line_total = line_payload.calculate_total()


def reject_order(order: Order, violation: Violation) -> None:
    order.status = OrderStatus.REJECTED
    order.reject_code = violation.code
    order.reject_params = violation.params
    order.closed_at = get_current_time()


def check_submission(
    session: Session, seller: User, order: Order, payload: OrderPayload
) -> Violation | None:
    context = load_rule_context(session, seller, payload)
    violation = find_order_violation(payload, context)
    if violation:
        reject_order(order, violation)
    else:
        accept_order(order, payload, context)
    return violation


def summarize_submission(order: Order) -> tuple[object, ...]:
    return (
        order.customer_id,
        order.price_table_id,
        order.payment_term_id,
        order.notes,
        order.submitted_at,
        [(line.item_id, line.quantity, line.unit_price, line.discount_pct) for line in order.lines],
    )


def is_second_resend(session: Session, order: Order) -> bool:
    """Two phones that are offline can each resend the same rejected order."""
    if order.replaces_order_id is None:
        return False
    earlier_resends = select(Order).where(
        Order.seller_id == order.seller_id,
        Order.replaces_order_id == order.replaces_order_id,
        Order.status.in_(SALE_STATUSES),
    )
    return bool(session.scalar(select(earlier_resends.exists())))


def save_order(
    session: Session, seller: User, order_id: UUID, payload: OrderPayload
) -> Violation | None:
    """Store a pushed draft or submission and return the rule that rejects it, if any."""
    order = build_order(seller, order_id, payload)
    violation = None
    if order.status == OrderStatus.SUBMITTED:
        violation = check_submission(session, seller, order, payload)

    # The rules ran first, because the company's other pushes wait from here to the commit.
    order.updated_at = advance_watermark(session, seller.company_id, Entity.ORDER, seller.id)
    stored_order = session.get(Order, order_id, options=[selectinload(Order.lines)])
    if stored_order and stored_order.seller_id != seller.id:
        return INVALID_PAYLOAD
    if stored_order and stored_order.status != OrderStatus.DRAFT:
        is_repeat = summarize_submission(order) == summarize_submission(stored_order)
        return None if is_repeat else ALREADY_SUBMITTED

    if order.status == OrderStatus.SUBMITTED and is_second_resend(session, order):
        violation = ALREADY_RESENT
        reject_order(order, violation)
    if stored_order:
        session.merge(order)
    else:
        session.add(order)
    return violation


def delete_draft(session: Session, seller: User, order_id: UUID) -> Violation | None:
    updated_at = advance_watermark(session, seller.company_id, Entity.ORDER, seller.id)
    order = session.get(Order, order_id, options=[selectinload(Order.lines)])
    if order is None:
        return None
    if order.seller_id != seller.id:
        return INVALID_PAYLOAD
    if order.status != OrderStatus.DRAFT:
        return ALREADY_SUBMITTED
    order.is_deleted = True
    order.updated_at = updated_at
    order.lines.clear()
    return None
