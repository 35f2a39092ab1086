"""The connector for Tryton 8.0. docs/tryton.md describes the mapping."""

from collections.abc import Callable, Iterator, Sequence
from uuid import UUID

import httpx
import structlog

from mascate.erp.connector import ConnectionSettings, Feed, FeedPage
from mascate.erp.connectors.tryton import items, parties, policies, prices, receivables, sales
from mascate.erp.connectors.tryton.party_submission import create_party, update_party
from mascate.erp.connectors.tryton.rpc import TrytonRpc
from mascate.erp.connectors.tryton.sale_values import get_adjustment_product
from mascate.erp.errors import ErpError, FailureCode
from mascate.erp.records import (
    CustomerRecord,
    CustomerSubmission,
    OrderStatusRecord,
    OrderSubmission,
)

logger = structlog.get_logger()

FEED_READERS: dict[Feed, Callable[[TrytonRpc], Iterator[FeedPage]]] = {
    Feed.ITEMS: items.read_items,
    Feed.STOCK: items.read_stock,
    Feed.PRICE_TABLES: prices.read_price_tables,
    Feed.PRICES: prices.read_prices,
    Feed.PAYMENT_TERMS: policies.read_payment_terms,
    Feed.POLICIES: policies.read_policies,
    Feed.CUSTOMERS: parties.read_customers,
    Feed.OPEN_ACCOUNTS: receivables.read_open_accounts,
}


class TrytonConnector:
    def __init__(self, settings: ConnectionSettings, client: httpx.Client) -> None:
        if not settings.username:
            raise ErpError(FailureCode.BAD_CREDENTIALS, "the Tryton connector needs a username")
        self._rpc = TrytonRpc(client, settings.username, settings.token)

    def check_connection(self) -> str:
        get_adjustment_product(self._rpc)
        parties.get_customer_category(self._rpc)
        [company] = self._rpc.call("company.company", "read", [self._rpc.company_id], ["rec_name"])
        return str(company["rec_name"])

    def read_feed(self, feed: Feed) -> Iterator[FeedPage]:
        return FEED_READERS[feed](self._rpc)

    def read_stock(self, item_codes: Sequence[str]) -> Iterator[FeedPage]:
        return items.read_stock(self._rpc, [["code", "in", item_codes]])

    def read_order_statuses(self, order_ids: Sequence[UUID]) -> Iterator[FeedPage]:
        return sales.read_sale_statuses(self._rpc, order_ids)

    def read_photo(self, photo_id: str) -> bytes | None:
        return items.read_photo(self._rpc, photo_id)

    def submit_customer(self, customer_id: UUID, customer: CustomerSubmission) -> CustomerRecord:
        if customer.code is None:
            return create_party(self._rpc, customer_id, customer)
        return update_party(self._rpc, int(customer.code), customer)

    def submit_order(self, order_id: UUID, order: OrderSubmission) -> OrderStatusRecord:
        return sales.submit_sale(self._rpc, order_id, order)

    def close(self) -> None:
        try:
            self._rpc.log_out()
        except ErpError as error:
            # The work is done, and Tryton expires the session by itself.
            logger.warning("tryton_logout_failed", error=str(error))
