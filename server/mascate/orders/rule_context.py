from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from mascate.catalog.models import CommercialPolicy, Item, PaymentTerm, Price, PriceTable
from mascate.customers.models import Customer
from mascate.orders.schemas import OrderPayload
from mascate.users.access import select_allowed_price_tables
from mascate.users.models import User


@dataclass(frozen=True)
class PricedItem:
    erp_code: str
    name: str
    unit: str
    min_unit_price: int


@dataclass(frozen=True)
class RuleContext:
    """The current data that an order is checked against, all from the seller's company."""

    customer: Customer | None
    # None unless the seller may use the order's price table.
    price_table: PriceTable | None
    policy: CommercialPolicy | None
    payment_term_labels: dict[UUID, str]
    priced_items: dict[UUID, PricedItem]
    max_discount_pct: Decimal
    today: date


def find_policy(session: Session, customer: Customer) -> CommercialPolicy | None:
    """Return the customer's own policy, else the company's default."""
    return session.scalar(
        select(CommercialPolicy)
        .where(
            CommercialPolicy.company_id == customer.company_id,
            ~CommercialPolicy.is_deleted,
            (CommercialPolicy.id == customer.policy_id) | CommercialPolicy.is_default,
        )
        .order_by(CommercialPolicy.id != customer.policy_id, CommercialPolicy.id)
        .limit(1)
    )


def load_payment_term_labels(session: Session, company_id: UUID) -> dict[UUID, str]:
    rows = session.execute(
        select(PaymentTerm.id, PaymentTerm.label).where(
            PaymentTerm.company_id == company_id, ~PaymentTerm.is_deleted
        )
    )
    return {row.id: row.label for row in rows}


def load_priced_items(
    session: Session, price_table: PriceTable, payload: OrderPayload
) -> dict[UUID, PricedItem]:
    rows = session.execute(
        select(Item.id, Item.erp_code, Item.name, Item.unit, Price.min_unit_price)
        .join(Price)
        .where(
            Price.price_table_id == price_table.id,
            Price.item_id.in_([line.item_id for line in payload.lines]),
            ~Price.is_deleted,
            ~Item.is_deleted,
        )
    )
    return {
        row.id: PricedItem(row.erp_code, row.name, row.unit, row.min_unit_price) for row in rows
    }


def load_rule_context(session: Session, seller: User, payload: OrderPayload) -> RuleContext:
    customer = session.scalar(
        select(Customer).where(
            Customer.company_id == seller.company_id,
            Customer.id == payload.customer_id,
            ~Customer.is_deleted,
        )
    )
    price_table = session.scalar(
        select_allowed_price_tables(seller).where(PriceTable.id == payload.price_table_id)
    )
    return RuleContext(
        customer=customer,
        price_table=price_table,
        policy=find_policy(session, customer) if customer else None,
        payment_term_labels=load_payment_term_labels(session, seller.company_id),
        priced_items=load_priced_items(session, price_table, payload) if price_table else {},
        max_discount_pct=seller.max_discount_pct,
        today=seller.company.get_local_date(),
    )
