"""The connector for docs/erp-rest-contract.md."""

import re
import time
from collections.abc import Iterator, Sequence
from http import HTTPStatus
from typing import Any
from urllib.parse import quote
from uuid import UUID

import httpx

from mascate.erp.connector import ConnectionSettings, Feed, FeedPage
from mascate.erp.connectors.transport import ErpResponse, send_request
from mascate.erp.errors import ErpConflictError, ErpError, ErpRejectionError, FailureCode
from mascate.erp.records import (
    CustomerRecord,
    CustomerSubmission,
    ErpRecord,
    OrderStatusRecord,
    OrderSubmission,
    Text,
)

PAGE_SIZE = 2000
MAX_READ_RETRY_COUNT = 2
MAX_READ_DELAY_SECONDS = 10
FEED_PATHS = {
    Feed.ITEMS: "items",
    Feed.STOCK: "stock",
    Feed.PRICE_TABLES: "price-tables",
    Feed.PRICES: "prices",
    Feed.PAYMENT_TERMS: "payment-terms",
    Feed.POLICIES: "policies",
    Feed.CUSTOMERS: "customers",
    Feed.OPEN_ACCOUNTS: "open-accounts",
}


class ConnectionBody(ErpRecord):
    name: str


class PageBody(ErpRecord):
    records: list[Any]
    next_cursor: str | None
    total_count: int | None = None


class ErrorBody(ErpRecord):
    message: Text


class RestConnector:
    def __init__(self, settings: ConnectionSettings, client: httpx.Client) -> None:
        # httpx quotes an invalid header in its error, which would reach the logs and the manager.
        if not re.fullmatch("[!-~]+", settings.token):
            raise ErpError(
                FailureCode.BAD_CREDENTIALS, "the token must be printable ASCII without spaces"
            )
        self._client = client
        self._client.headers["Authorization"] = f"Bearer {settings.token}"

    def check_connection(self) -> str:
        response = self._get("connection")
        response.check_success()
        return response.parse_body(ConnectionBody).name

    def read_feed(self, feed: Feed) -> Iterator[FeedPage]:
        return self._read_pages(FEED_PATHS[feed], {})

    def read_stock(self, item_codes: Sequence[str]) -> Iterator[FeedPage]:
        return self._read_pages(FEED_PATHS[Feed.STOCK], {"itemCode": item_codes})

    def read_order_statuses(self, order_ids: Sequence[UUID]) -> Iterator[FeedPage]:
        return self._read_pages("order-statuses", {"id": [str(each) for each in order_ids]})

    def read_photo(self, photo_id: str) -> bytes | None:
        response = self._get(f"photos/{quote(photo_id, safe='')}")
        if response.status_code == HTTPStatus.NOT_FOUND:
            return None
        response.check_success()
        return response.body

    def submit_customer(self, customer_id: UUID, customer: CustomerSubmission) -> CustomerRecord:
        response = self._put(f"customers/{customer_id}", customer)
        if response.status_code == HTTPStatus.CONFLICT and customer.code is not None:
            raise ErpConflictError(response.parse_body(ErrorBody).message)
        response.check_success()
        return response.parse_body(CustomerRecord)

    def submit_order(self, order_id: UUID, order: OrderSubmission) -> OrderStatusRecord:
        response = self._put(f"orders/{order_id}", order)
        response.check_success()
        status = response.parse_body(OrderStatusRecord)
        if status.id != order_id:
            raise ErpError(
                FailureCode.INVALID_RESPONSE, f"{response.request_line} returned id {status.id}"
            )
        return status

    def close(self) -> None:
        """The contract has no session to end."""

    def _read_pages(self, path: str, filters: dict[str, Sequence[str]]) -> Iterator[FeedPage]:
        params: dict[str, Any] = {**filters, "limit": PAGE_SIZE}
        seen_cursors: set[str] = set()
        while True:
            response = self._get(path, params)
            response.check_success()
            page = response.parse_body(PageBody)
            yield FeedPage(page.records, page.total_count)
            if page.next_cursor is None:
                return
            if page.next_cursor in seen_cursors:
                raise ErpError(
                    FailureCode.FEED_ENDLESS, f"{response.request_line} repeated a cursor"
                )
            seen_cursors.add(page.next_cursor)
            params["cursor"] = page.next_cursor

    def _get(self, path: str, params: dict[str, Any] | None = None) -> ErpResponse:
        """Wait out a short Retry-After, so that a rate-limited feed can still reach its end."""
        for _ in range(MAX_READ_RETRY_COUNT):
            try:
                return self._send("GET", path, params=params)
            except ErpError as error:
                if not 0 < error.retry_after_seconds <= MAX_READ_DELAY_SECONDS:
                    raise
                time.sleep(error.retry_after_seconds)
        return self._send("GET", path, params=params)

    def _put(self, path: str, submission: ErpRecord) -> ErpResponse:
        response = self._send("PUT", path, json=submission.model_dump(mode="json"))
        if response.status_code == HTTPStatus.UNPROCESSABLE_ENTITY:
            raise ErpRejectionError(response.parse_body(ErrorBody).message)
        return response

    def _send(self, method: str, path: str, **options: Any) -> ErpResponse:
        return send_request(self._client, self._client.build_request(method, path, **options))
