"""The rules of `src/domain/orderRules.js`, in the same order.

Both are tested against `contracts/order-rule-cases.json`.
"""

from uuid import UUID

from mascate.customers.models import Customer, CustomerStatus
from mascate.errors import Violation
from mascate.orders.pricing import OrderTotals, calculate_order_totals
from mascate.orders.rule_context import RuleContext
from mascate.orders.schemas import OrderLinePayload, OrderPayload
from mascate.schemas import format_decimal

MAX_LINE_COUNT = 500
MAX_NOTES_LENGTH = 2000
MAX_ORDER_TOTAL = 99_999_999_999
MAX_QUANTITY = 1_000_000


def recalculate_totals(order: OrderPayload, context: RuleContext) -> OrderTotals:
    subtotal = sum(line.calculate_total() for line in order.lines)
    return calculate_order_totals(subtotal, context.policy.tier_discounts if context.policy else [])


def find_customer_violation(customer: Customer | None) -> Violation | None:
    if customer is None:
        return Violation("customer_not_found")
    if customer.reject_code:
        return Violation("customer_rejected", {"customerRejectCode": customer.reject_code})
    if customer.status == CustomerStatus.BLOCKED:
        return Violation("customer_blocked")
    return None


def find_price_table_violation(context: RuleContext) -> Violation | None:
    if context.price_table is None:
        return Violation("price_table_not_allowed")
    if not context.price_table.is_valid_on(context.today):
        return Violation("price_table_expired")
    return None


def find_size_violation(order: OrderPayload) -> Violation | None:
    if not order.lines:
        return Violation("order_empty")
    if len(order.lines) > MAX_LINE_COUNT:
        return Violation("too_many_lines", {"maxLineCount": MAX_LINE_COUNT})
    if len(order.notes) > MAX_NOTES_LENGTH:
        return Violation("notes_too_long", {"maxLength": MAX_NOTES_LENGTH})
    return None


def find_line_violation(line: OrderLinePayload, context: RuleContext) -> Violation | None:
    params = {"itemName": line.item_name}
    item = context.priced_items.get(line.item_id)
    if item is None:
        return Violation("item_not_priced", params)
    if not 0 < line.quantity <= MAX_QUANTITY:
        return Violation("quantity_invalid", params)
    if line.unit_price < item.min_unit_price:
        return Violation("price_below_minimum", {**params, "minUnitPrice": item.min_unit_price})
    if line.discount_pct > context.max_discount_pct:
        max_discount_pct = format_decimal(context.max_discount_pct)
        return Violation("discount_above_limit", {**params, "maxDiscountPct": max_discount_pct})
    return None


def find_first_line_violation(order: OrderPayload, context: RuleContext) -> Violation | None:
    item_ids: set[UUID] = set()
    for line in order.lines:
        if line.item_id in item_ids:
            return Violation("duplicate_item", {"itemName": line.item_name})
        item_ids.add(line.item_id)
        violation = find_line_violation(line, context)
        if violation:
            return violation
    return None


def find_payment_term_violation(order: OrderPayload, context: RuleContext) -> Violation | None:
    if order.payment_term_id is None:
        return Violation("payment_term_required") if context.payment_term_labels else None
    allowed_ids = set(context.payment_term_labels)
    if context.policy and context.policy.payment_term_ids:
        allowed_ids &= set(context.policy.payment_term_ids)
    if order.payment_term_id not in allowed_ids:
        return Violation("payment_term_not_allowed")
    return None


def find_total_violation(order: OrderPayload, context: RuleContext) -> Violation | None:
    totals = recalculate_totals(order, context)
    if max(totals.total, totals.policy_discount) > MAX_ORDER_TOTAL:
        return Violation("total_too_large", {"maxTotal": MAX_ORDER_TOTAL})
    if context.policy and totals.total < context.policy.min_order_total:
        return Violation("below_minimum_order", {"minOrderTotal": context.policy.min_order_total})
    if totals.total != order.total:
        return Violation("total_changed", {"total": totals.total})
    return None


def find_order_violation(order: OrderPayload, context: RuleContext) -> Violation | None:
    return (
        find_customer_violation(context.customer)
        or find_price_table_violation(context)
        or find_size_violation(order)
        or find_first_line_violation(order, context)
        or find_payment_term_violation(order, context)
        or find_total_violation(order, context)
    )
