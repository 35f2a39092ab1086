"""Builds the Tryton sale for an order."""

from decimal import ROUND_HALF_EVEN, Decimal
from uuid import UUID

from mascate.erp.connectors.tryton.items import ADJUSTMENT_PRODUCT_CODE
from mascate.erp.connectors.tryton.money import convert_to_amount
from mascate.erp.connectors.tryton.parties import BLOCKED_CATEGORY
from mascate.erp.connectors.tryton.rpc import Row, TrytonRpc
from mascate.erp.errors import ErpRejectionError
from mascate.erp.records import OrderLineSubmission, OrderSubmission

CENT = Decimal("0.01")
UNIT_PRICE_PRECISION = Decimal("0.0001")
PARTY_DEFAULT_FIELDS = ("invoice_address", "shipment_address", "invoice_method", "shipment_method")


def build_sale_values(rpc: TrytonRpc, order_id: UUID, order: OrderSubmission) -> Row:
    header = {"company": rpc.company_id, "party": _get_party_id(rpc, order.customer_code)}
    party_defaults = rpc.call("sale.sale", "on_change_party", header)
    lines = _build_item_lines(rpc, order) + _build_adjustment_lines(rpc, order)
    for sequence, line in enumerate(lines, start=1):
        line |= {"sequence": sequence, "taxes": [["add", _get_tax_ids(rpc, header, line)]]}
    return {
        **header,
        **{name: party_defaults[name] for name in PARTY_DEFAULT_FIELDS if name in party_defaults},
        "reference": str(order_id),
        "description": order.seller_name,
        "comment": order.notes,
        "sale_date": order.order_date,
        "price_list": int(order.price_table_code),
        "payment_term": int(order.payment_term_code) if order.payment_term_code else None,
        "lines": [["create", lines]],
    }


def _get_party_id(rpc: TrytonRpc, customer_code: str) -> int:
    parties = rpc.search_rows("party.party", [["id", "=", int(customer_code)]], ["categories.name"])
    if not parties:
        raise ErpRejectionError(f"Customer {customer_code} no longer exists in Tryton.")
    if any(category["name"] == BLOCKED_CATEGORY for category in parties[0]["categories."]):
        raise ErpRejectionError("Customer blocked")
    return int(customer_code)


def _build_item_lines(rpc: TrytonRpc, order: OrderSubmission) -> list[Row]:
    item_codes = [line.item_code for line in order.lines]
    rows = rpc.search_rows("product.product", [["code", "in", item_codes]], ["code", "default_uom"])
    products = {row["code"]: row for row in rows}
    sale_lines = []
    for line in order.lines:
        if line.item_code not in products:
            raise ErpRejectionError(f"{line.item_name} no longer exists in Tryton.")
        sale_line = _build_line(products[line.item_code], line.quantity, _calculate_net_price(line))
        sale_lines.append(sale_line | {"base_price": convert_to_amount(line.list_unit_price)})
    return sale_lines


def _build_adjustment_lines(rpc: TrytonRpc, order: OrderSubmission) -> list[Row]:
    """Return the lines that bring the sale's untaxed amount to the seller's total."""
    # Tryton keeps four decimals of a price and rounds half to even; Mascate rounds half up.
    tryton_subtotal = sum(
        (line.quantity * _calculate_net_price(line)).quantize(CENT, ROUND_HALF_EVEN)
        for line in order.lines
    )
    adjustments = {
        f"Discount {order.policy_discount_pct}%": -convert_to_amount(order.policy_discount),
        "Rounding": convert_to_amount(order.subtotal) - tryton_subtotal,
    }
    if not any(adjustments.values()):
        return []
    product = get_adjustment_product(rpc)
    return [
        _build_line(product, Decimal(1), amount) | {"description": description}
        for description, amount in adjustments.items()
        if amount
    ]


def get_adjustment_product(rpc: TrytonRpc) -> Row:
    return rpc.get_required_row(
        "product.product", [["code", "=", ADJUSTMENT_PRODUCT_CODE]], ["default_uom"]
    )


def _calculate_net_price(line: OrderLineSubmission) -> Decimal:
    price = convert_to_amount(line.unit_price) * (100 - line.discount_pct) / 100
    return price.quantize(UNIT_PRICE_PRECISION)


def _build_line(product: Row, quantity: Decimal, unit_price: Decimal) -> Row:
    return {
        "product": product["id"],
        "unit": product["default_uom"],
        "quantity": float(quantity),
        "unit_price": unit_price,
    }


def _get_tax_ids(rpc: TrytonRpc, header: Row, line: Row) -> list[int]:
    """Ask Tryton for the taxes that its own sale form would put on the line."""
    changes = rpc.call(
        "sale.line",
        "on_change_product",
        {"type": "line", "sale": header, "product": line["product"], "taxes": []},
    )
    return [tax["id"] for _, tax in changes.get("taxes", {}).get("add", [])]
