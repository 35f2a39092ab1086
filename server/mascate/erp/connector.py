"""The interface that every ERP connector implements."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Any, Protocol
from uuid import UUID

from pydantic import BaseModel, Field, HttpUrl, field_validator

from mascate.erp.records import (
    CustomerRecord,
    CustomerSubmission,
    OrderStatusRecord,
    OrderSubmission,
)


class ConnectorName(StrEnum):
    REST = "rest"
    TRYTON = "tryton"


class ConnectionSettings(BaseModel):
    connector: ConnectorName
    url: HttpUrl
    username: str | None = None
    token: str = Field(min_length=1, repr=False)
    webhook_secret: str | None = Field(default=None, repr=False)

    @field_validator("url")
    @classmethod
    def check_url_has_no_credentials(cls, url: HttpUrl) -> HttpUrl:
        if url.username or url.password or url.query:
            raise ValueError("must not contain credentials or a query")
        return url


class Feed(StrEnum):
    """Master data feeds, each after the feeds that it refers to."""

    ITEMS = "items"
    STOCK = "stock"
    PRICE_TABLES = "priceTables"
    PRICES = "prices"
    PAYMENT_TERMS = "paymentTerms"
    POLICIES = "policies"
    CUSTOMERS = "customers"
    OPEN_ACCOUNTS = "openAccounts"


@dataclass(frozen=True)
class FeedPage:
    """Records in the JSON form of `mascate.erp.records`.

    They are not validated yet, so that the importer can skip a malformed one on its own.
    """

    records: Sequence[Any]
    total_count: int | None = None


class ErpConnector(Protocol):
    """Every method raises ErpError when the call does not complete."""

    def check_connection(self) -> str:
        """Return the company's name in the ERP."""

    def read_feed(self, feed: Feed) -> Iterator[FeedPage]:
        """Yield a full snapshot. A record that is absent from it is deleted."""

    def read_stock(self, item_codes: Sequence[str]) -> Iterator[FeedPage]:
        """Yield the stock of at least `item_codes`."""

    def read_order_statuses(self, order_ids: Sequence[UUID]) -> Iterator[FeedPage]:
        """Yield the status of those of `order_ids` that the ERP has accepted."""

    def read_photo(self, photo_id: str) -> bytes | None:
        """Return the image file, or None when the ERP does not have it."""

    def submit_customer(self, customer_id: UUID, customer: CustomerSubmission) -> CustomerRecord:
        """Create or edit a customer. Idempotent. Raises ErpRejectionError or ErpConflictError."""

    def submit_order(self, order_id: UUID, order: OrderSubmission) -> OrderStatusRecord:
        """Create an order unless `order_id` exists. Idempotent. Raises ErpRejectionError."""

    def close(self) -> None:
        """End the session with the ERP, if there is one."""
