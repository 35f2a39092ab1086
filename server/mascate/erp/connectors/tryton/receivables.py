"""Open accounts: the unpaid installments of posted customer invoices."""

from collections.abc import Iterator

from mascate.erp.connector import FeedPage
from mascate.erp.connectors.tryton.money import convert_to_cents
from mascate.erp.connectors.tryton.parties import CUSTOMER_DOMAIN
from mascate.erp.connectors.tryton.rpc import Row, TrytonRpc

INVOICE_FIELDS = [
    "number",
    "party",
    "invoice_date",
    "amount_to_pay",
    "lines_to_pay.debit",
    "lines_to_pay.maturity_date",
    "lines_to_pay.reconciliation",
]


def read_open_accounts(rpc: TrytonRpc) -> Iterator[FeedPage]:
    domain = [
        ["company", "=", rpc.company_id],
        ["type", "=", "out"],
        ["state", "=", "posted"],
        ["party", "where", CUSTOMER_DOMAIN],
    ]
    for invoices in rpc.search_pages("account.invoice", domain, INVOICE_FIELDS):
        yield FeedPage([account for invoice in invoices for account in _build_accounts(invoice)])


def _build_accounts(invoice: Row) -> Iterator[Row]:
    """A partial payment is not tied to an installment, so it settles the earliest ones."""
    installments = sorted(
        (line["maturity_date"] or invoice["invoice_date"], line["id"], line["debit"])
        for line in invoice["lines_to_pay."]
        if not line["reconciliation"]
    )
    unpaid_amount = invoice["amount_to_pay"]
    for due_date, line_id, debit in reversed(installments):
        amount = min(debit, unpaid_amount)
        unpaid_amount -= amount
        if amount > 0:
            yield {
                "code": str(line_id),
                "customerCode": str(invoice["party"]),
                "documentNo": invoice["number"],
                "dueDate": due_date.isoformat(),
                "amount": convert_to_cents(amount),
            }
