"""Master data. Only the ERP import writes these tables."""

from datetime import date, datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import JSON, CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from mascate.models import CentsColumn, PrimaryKey, QuantityColumn, SyncedRecord


class Item(SyncedRecord):
    """An item that is inactive in the ERP is stored as deleted."""

    __tablename__ = "items"
    __table_args__ = (
        UniqueConstraint("company_id", "erp_code"),
        Index(None, "company_id", "updated_at", "id"),
    )

    id: Mapped[PrimaryKey]
    erp_code: Mapped[str]
    name: Mapped[str]
    category: Mapped[str]
    unit: Mapped[str]
    # JSON keeps the order of the keys; JSONB does not.
    specs: Mapped[dict[str, str]] = mapped_column(JSON, default=dict)
    script: Mapped[str] = mapped_column(default="")
    photo_keys: Mapped[list[str]] = mapped_column(default=list)


class Stock(SyncedRecord):
    __tablename__ = "stocks"
    __table_args__ = (Index(None, "company_id", "updated_at", "item_id"),)

    item_id: Mapped[UUID] = mapped_column(ForeignKey(Item.id), primary_key=True)
    stock_qty: Mapped[QuantityColumn]
    stock_updated_at: Mapped[datetime]


class PriceTable(SyncedRecord):
    __tablename__ = "price_tables"
    __table_args__ = (UniqueConstraint("company_id", "erp_code"),)

    id: Mapped[PrimaryKey]
    erp_code: Mapped[str]
    name: Mapped[str]
    valid_from: Mapped[date | None]
    valid_to: Mapped[date | None]

    def is_valid_on(self, day: date) -> bool:
        return (self.valid_from or day) <= day <= (self.valid_to or day)


class Price(SyncedRecord):
    __tablename__ = "prices"
    __table_args__ = (
        Index(None, "price_table_id", "updated_at", "item_id"),
        CheckConstraint("unit_price >= 0 AND min_unit_price >= 0", name="not_negative"),
    )

    price_table_id: Mapped[UUID] = mapped_column(ForeignKey(PriceTable.id), primary_key=True)
    item_id: Mapped[UUID] = mapped_column(ForeignKey(Item.id), primary_key=True)
    # The price table already references the company, and a foreign key check slows imports.
    company_id: Mapped[UUID]
    unit_price: Mapped[CentsColumn]
    min_unit_price: Mapped[CentsColumn]


class PaymentTerm(SyncedRecord):
    __tablename__ = "payment_terms"
    __table_args__ = (UniqueConstraint("company_id", "erp_code"),)

    id: Mapped[PrimaryKey]
    erp_code: Mapped[str]
    label: Mapped[str]
    installments: Mapped[int]


class TierDiscount(TypedDict):
    min_total: int
    pct: str


class CommercialPolicy(SyncedRecord):
    __tablename__ = "commercial_policies"
    __table_args__ = (UniqueConstraint("company_id", "erp_code"),)

    id: Mapped[PrimaryKey]
    erp_code: Mapped[str]
    name: Mapped[str]
    is_default: Mapped[bool] = mapped_column(default=False)
    min_order_total: Mapped[CentsColumn] = mapped_column(default=0)
    # An empty list allows every payment term.
    payment_term_ids: Mapped[list[UUID]] = mapped_column(default=list)
    tier_discounts: Mapped[list[TierDiscount]] = mapped_column(JSONB, default=list)
