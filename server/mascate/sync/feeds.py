"""Which rows of each entity a user may pull, and in what form."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_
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


@dataclass(frozen=True)
class Feed:
    """Reads the record's fields as plain columns, which is much faster than loading ORM objects."""

    model: type[SyncedRecord]
    id_column: InstrumentedAttribute[UUID]
    record_schema: type[Schema]
    page_size: int

    def build_condition(self, user: User) -> ColumnElement[bool]:
        return self.model.company_id == user.company_id

    def fetch_rows(self, session: Session, query: Select[Any]) -> Sequence[Any]:
        """Return rows that have at least `id`, `updated_at` and `is_deleted`."""
        names = [name for name in self.record_schema.model_fields if name != "id"]
        columns = [getattr(self.model, name) for name in [*names, "updated_at", "is_deleted"]]
        return session.execute(query.with_only_columns(self.id_column.label("id"), *columns)).all()

    def build_record(self, row: Any, user: User) -> Schema | None:
        """Return None for a row that the phone must delete."""
        return None if row.is_deleted else self.record_schema.model_validate(row)


class EntityFeed(Feed):
    """Loads ORM objects, for records that include related rows."""

    def fetch_rows(self, session: Session, query: Select[Any]) -> Sequence[Any]:
        return session.scalars(query).all()


class CustomerFeed(EntityFeed):
    def build_record(self, row: Customer, user: User) -> Schema | None:
        return build_customer_record(row, user)


class OrderFeed(EntityFeed):
    def build_condition(self, user: User) -> ColumnElement[bool]:
        return and_(super().build_condition(user), Order.seller_id == user.id)

    def fetch_rows(self, session: Session, query: Select[Any]) -> Sequence[Any]:
        return super().fetch_rows(session, query.options(*ORDER_RECORD_OPTIONS))


class MirrorEmailFeed(EntityFeed):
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
