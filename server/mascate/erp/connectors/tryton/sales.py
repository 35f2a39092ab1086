"""Creates sales and follows their status."""

from collections.abc import Iterator, Sequence
from uuid import UUID

from mascate.erp.connector import FeedPage
from mascate.erp.connectors.tryton.money import convert_to_cents
from mascate.erp.connectors.tryton.rpc import Row, TrytonRpc, TrytonUserError
from mascate.erp.connectors.tryton.sale_values import build_sale_values
from mascate.erp.errors import ErpError, ErpRejectionError, FailureCode
from mascate.erp.records import OrderStatusRecord, OrderSubmission

SALE_FIELDS = ["reference", "number", "state", "invoice_state", "shipment_state", "total_amount"]
UNCONFIRMED_STATES = ("draft", "quotation")
# A draft invoice gives "pending".
POSTED_INVOICE_STATES = ("awaiting payment", "partially paid", "paid")


def submit_sale(rpc: TrytonRpc, order_id: UUID, order: OrderSubmission) -> OrderStatusRecord:
    """Create, quote and confirm are separate calls, so resume from the sale's current state."""
    if not _find_sales(rpc, [order_id]):
        values = build_sale_values(rpc, order_id, order)
        try:
            rpc.call("sale.sale", "create", [values])
        except TrytonUserError as error:
            raise ErpRejectionError(str(error)) from error

    # `reference` is not unique, and a create that timed out may have committed late.
    sale, *duplicates = _find_sales(rpc, [order_id])
    if draft_ids := [each["id"] for each in duplicates if each["state"] == "draft"]:
        rpc.call("sale.sale", "delete", draft_ids)
    if sale["state"] == "draft":
        sale = _advance_sale(rpc, sale, "quote")
    if sale["state"] == "quotation":
        sale = _advance_sale(rpc, sale, "confirm")
    if sale["state"] in UNCONFIRMED_STATES:
        raise ErpError(
            FailureCode.UNAVAILABLE, f"sale {sale['id']} stayed in state {sale['state']}"
        )
    return OrderStatusRecord.model_validate(_build_status(sale))


def read_sale_statuses(rpc: TrytonRpc, order_ids: Sequence[UUID]) -> Iterator[FeedPage]:
    statuses: dict[str, Row] = {}
    for sale in _find_sales(rpc, order_ids):
        if sale["state"] not in UNCONFIRMED_STATES:
            statuses.setdefault(sale["reference"], _build_status(sale))
    yield FeedPage(list(statuses.values()))


def _find_sales(rpc: TrytonRpc, order_ids: Sequence[UUID]) -> list[Row]:
    """Return the orders' sales, the most advanced first and then the oldest."""
    references = [str(order_id) for order_id in order_ids]
    domain = [["company", "=", rpc.company_id], ["reference", "in", references]]
    sales = rpc.search_rows("sale.sale", domain, SALE_FIELDS)
    return sorted(
        sales, key=lambda sale: (sale["state"] in UNCONFIRMED_STATES, sale["state"] == "draft")
    )


def _advance_sale(rpc: TrytonRpc, sale: Row, transition: str) -> Row:
    try:
        rpc.call("sale.sale", transition, [sale["id"]])
    except TrytonUserError as error:
        # Tryton also refuses a transition that an earlier, timed-out request has just made.
        if _read_sale(rpc, sale["id"])["state"] == sale["state"]:
            _delete_sale(rpc, sale)
            raise ErpRejectionError(str(error)) from error
    return _read_sale(rpc, sale["id"])


def _read_sale(rpc: TrytonRpc, sale_id: int) -> Row:
    return rpc.get_required_row("sale.sale", [["id", "=", sale_id]], SALE_FIELDS)


def _delete_sale(rpc: TrytonRpc, sale: Row) -> None:
    """The seller resends a rejected order under a new id, so its quotation must not stay."""
    if sale["state"] == "quotation":
        rpc.call("sale.sale", "draft", [sale["id"]])
    rpc.call("sale.sale", "delete", [sale["id"]])


def _build_status(sale: Row) -> Row:
    return {
        "id": sale["reference"],
        # A sale that was cancelled as a draft has no number.
        "number": sale["number"] or str(sale["id"]),
        "status": _get_order_status(sale),
        "total": convert_to_cents(sale["total_amount"]),
    }


def _get_order_status(sale: Row) -> str:
    if sale["invoice_state"] in POSTED_INVOICE_STATES:
        return "invoiced"
    # A processed sale cannot be cancelled. Its invoices and shipments are cancelled and
    # ignored instead, which completes it with nothing invoiced or shipped.
    is_void = sale["state"] == "done" and sale["invoice_state"] == sale["shipment_state"] == "none"
    return "cancelled" if sale["state"] == "cancelled" or is_void else "received"
