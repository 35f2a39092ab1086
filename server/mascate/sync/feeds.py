"""Which rows of each entity a user may pull, and in what form."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, and_
from sqlalchemy.orm import InstrumentedAttribute, Session

from mascate.catalog import schemas as catalog
from mascate.catalog.models import CommercialPolicy, Item, PaymentTerm, Price, PriceTable, Stock
from mascate.customers.models import Customer, OpenAccount
from mascate.customers.records import build_customer_record
from mascate.customers.schemas import CustomerRecord, OpenAccountRecord
from mascate.mail.models import EmailKind, OutgoingEmail
from mascate.mail.schemas import MirrorEmailRecord
from mascate.models import SyncedRecord
from mascate.orders.models import Order
from mascate.orders.queries import ORDER_RECORD_OPTIONS
from mascate.orders.schemas import OrderRecord
from mascate.schemas import Schema
from mascate.sync.models import Entity
from mascate.users.models import User


class ChangedRow(NamedTuple):
    id: UUID | str
    updated_at: datetime
    # Input for the feed's `record_schema`, or None if the phone must delete the record.
    record: object | None


@dataclass(frozen=True)
class Feed:
    model: type[SyncedRecord]
    id_column: InstrumentedAttribute[UUID]
    record_schema: type[Schema]
    page_size: int

    def build_condition(self, user: User) -> ColumnElement[bool]:
        return self.model.company_id == user.company_id

    def fetch_rows(self, session: Session, user: User, query: Select[Any]) -> list[ChangedRow]:
        """Read the record's fields as plain columns, which is much faster than ORM objects."""
        names = [name for name in self.record_schema.model_fields if name != "id"]
        rows = session.execute(
            query.with_only_columns(
                # Pydantic parses a UUID faster than the driver does.
                self.id_column.cast(Text),
                self.model.updated_at,
                self.model.is_deleted,
                *(getattr(self.model, name) for name in names),
            )
        ).all()
        return [
            ChangedRow(
                row_id,
                updated_at,
                None if is_deleted else dict(zip(names, values, strict=True), id=row_id),
            )
            for row_id, updated_at, is_deleted, *values in rows
        ]


class OrmFeed(Feed):
    """Loads ORM objects, for records that are more than their own row's columns."""

    def fetch_rows(self, session: Session, user: User, query: Select[Any]) -> list[ChangedRow]:
        return [
            ChangedRow(row.id, row.updated_at, self.build_record(row, user))
            for row in session.scalars(query)
        ]

    def build_record(self, row: Any, user: User) -> object | None:
        return None if row.is_deleted else row


class CustomerFeed(OrmFeed):
    def build_record(self, row: Customer, user: User) -> object | None:
        return build_customer_record(row, user)


class OrderFeed(OrmFeed):
    def build_condition(self, user: User) -> ColumnElement[bool]:
        return and_(super().build_condition(user), Order.seller_id == user.id)

    def fetch_rows(self, session: Session, user: User, query: Select[Any]) -> list[ChangedRow]:
        return super().fetch_rows(session, user, query.options(*ORDER_RECORD_OPTIONS))


class MirrorEmailFeed(OrmFeed):
    def build_condition(self, user: User) -> ColumnElement[bool]:
        return and_(
            super().build_condition(user),
            OutgoingEmail.user_id == user.id,
            OutgoingEmail.kind == EmailKind.ORDER_MIRROR,
        )


@dataclass(frozen=True)
class PriceFeed(Feed):
    price_table_id: UUID

    def build_condition(self, user: User) -> ColumnElement[bool]:
        return and_(super().build_condition(user), Price.price_table_id == self.price_table_id)


def create_price_feed(price_table_id: UUID) -> Feed:
    return PriceFeed(Price, Price.item_id, catalog.PriceRecord, 5000, price_table_id)


# The phone stores a page in one batch of under 999 keys, with one key per item and per order.
FEEDS = {
    Entity.PRICE_TABLE: Feed(PriceTable, PriceTable.id, catalog.PriceTableRecord, 500),
    Entity.PAYMENT_TERM: Feed(PaymentTerm, PaymentTerm.id, catalog.PaymentTermRecord, 500),
    Entity.POLICY: Feed(CommercialPolicy, CommercialPolicy.id, catalog.PolicyRecord, 500),
    Entity.ITEM: Feed(Item, Item.id, catalog.ItemRecord, 500),
    Entity.STOCK: Feed(Stock, Stock.item_id, catalog.StockRecord, 5000),
    Entity.CUSTOMER: CustomerFeed(Customer, Customer.id, CustomerRecord, 1000),
    Entity.OPEN_ACCOUNT: Feed(OpenAccount, OpenAccount.id, OpenAccountRecord, 5000),
    Entity.ORDER: OrderFeed(Order, Order.id, OrderRecord, 200),
    Entity.MIRROR_EMAIL: MirrorEmailFeed(OutgoingEmail, OutgoingEmail.id, MirrorEmailRecord, 500),
}
