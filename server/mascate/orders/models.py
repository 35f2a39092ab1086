from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mascate.models import (
    Base,
    CentsColumn,
    JsonObject,
    PercentageColumn,
    PrimaryKey,
    QuantityColumn,
    SyncedRecord,
    UserId,
)
from mascate.users.models import User


class OrderStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    RECEIVED = "received"
    INVOICED = "invoiced"
    CANCELLED = "cancelled"
    REJECTED = "rejected"


SALE_STATUSES = (OrderStatus.SUBMITTED, OrderStatus.RECEIVED, OrderStatus.INVOICED)


class Order(SyncedRecord):
    """An order with the status `submitted` is waiting to be sent to the ERP.

    Drafts and rejected orders are stored whatever they refer to, so the customer, price table,
    policy, payment term and item ids are not foreign keys. Their names are copied to the order.
    """

    __tablename__ = "orders"
    __table_args__ = (
        Index(None, "seller_id", "updated_at", "id"),
        Index(None, "company_id", "submitted_at"),
        Index(None, "customer_id", "submitted_at"),
        Index(
            None,
            "company_id",
            "status",
            postgresql_where=text("status IN ('submitted', 'received')"),
        ),
        CheckConstraint("(status = 'draft') = (submitted_at IS NULL)", name="submitted_at"),
    )

    id: Mapped[PrimaryKey]
    seller_id: Mapped[UserId]
    customer_id: Mapped[UUID]
    customer_name: Mapped[str]
    erp_number: Mapped[str | None]
    erp_total: Mapped[CentsColumn | None]
    price_table_id: Mapped[UUID | None]
    price_table_name: Mapped[str | None]
    policy_id: Mapped[UUID | None]
    payment_term_id: Mapped[UUID | None]
    payment_term_label: Mapped[str | None]
    notes: Mapped[str]
    subtotal: Mapped[CentsColumn]
    policy_discount_pct: Mapped[PercentageColumn]
    policy_discount: Mapped[CentsColumn]
    total: Mapped[CentsColumn]
    status: Mapped[OrderStatus]
    reject_code: Mapped[str | None]
    reject_params: Mapped[JsonObject | None]
    reject_reason: Mapped[str | None]
    replaces_order_id: Mapped[UUID | None]
    # These two come from the phone's clock.
    created_at: Mapped[datetime]
    submitted_at: Mapped[datetime | None]
    received_at: Mapped[datetime | None]
    # When the order was invoiced, cancelled or rejected.
    closed_at: Mapped[datetime | None]

    seller: Mapped[User] = relationship(lazy="raise_on_sql")
    lines: Mapped[list["OrderLine"]] = relationship(
        lazy="raise_on_sql", cascade="all, delete-orphan", order_by="OrderLine.position"
    )

    @property
    def seller_name(self) -> str:
        return self.seller.name


class OrderLine(Base):
    __tablename__ = "order_lines"

    order_id: Mapped[UUID] = mapped_column(ForeignKey(Order.id), primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    # Chosen by the phone, and repeated when an order is copied.
    id: Mapped[UUID]
    item_id: Mapped[UUID]
    item_code: Mapped[str]
    item_name: Mapped[str]
    unit: Mapped[str]
    quantity: Mapped[QuantityColumn]
    list_unit_price: Mapped[CentsColumn]
    unit_price: Mapped[CentsColumn]
    previous_unit_price: Mapped[CentsColumn | None]
    is_price_edited: Mapped[bool]
    discount_pct: Mapped[PercentageColumn]
    line_total: Mapped[CentsColumn]
