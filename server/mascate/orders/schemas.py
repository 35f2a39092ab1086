from datetime import datetime
from decimal import Decimal
from typing import Annotated, Any, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from mascate.orders.models import OrderStatus
from mascate.orders.pricing import calculate_line_total
from mascate.schemas import Cents, DecimalString, Percentage, Quantity, Schema, Text, Timestamp

# These exceed the limits of a valid order, so that an order just past a limit can be stored and
# shown to the seller as rejected.
MAX_STORED_LINE_COUNT = 1000
MAX_STORED_NOTES_LENGTH = 20_000

Label = Annotated[Text, Field(max_length=1000)]


class OrderLinePayload(Schema):
    id: UUID
    item_id: UUID
    item_code: Label
    item_name: Label
    unit: Label
    quantity: Quantity
    list_unit_price: Cents
    unit_price: Cents
    previous_unit_price: Cents | None = None
    is_price_edited: bool
    discount_pct: Percentage
    line_total: Cents

    def calculate_total(self) -> int:
        return calculate_line_total(
            quantity=self.quantity, unit_price=self.unit_price, discount_pct=self.discount_pct
        )


class OrderPayload(Schema):
    """The fields of the phone's order that a seller controls."""

    status: Literal["draft", "submitted"]
    customer_id: UUID
    customer_name: Label
    price_table_id: UUID | None = None
    price_table_name: Label | None = None
    policy_id: UUID | None = None
    payment_term_id: UUID | None = None
    payment_term_label: Label | None = None
    notes: Annotated[Text, Field(max_length=MAX_STORED_NOTES_LENGTH)] = ""
    subtotal: Cents
    policy_discount_pct: Percentage = Decimal(0)
    policy_discount: Cents
    total: Cents
    replaces_order_id: UUID | None = None
    created_at: Timestamp
    submitted_at: Timestamp | None = None
    lines: list[OrderLinePayload] = Field(max_length=MAX_STORED_LINE_COUNT, fail_fast=True)

    @model_validator(mode="after")
    def check_submitted_at(self) -> Self:
        if self.status == "draft":
            self.submitted_at = None
        elif self.submitted_at is None:
            raise ValueError("submittedAt is required when status is submitted")
        return self


class OrderLineRecord(Schema):
    id: UUID
    item_id: UUID
    item_code: str
    item_name: str
    unit: str
    quantity: DecimalString
    list_unit_price: int
    unit_price: int
    previous_unit_price: int | None
    is_price_edited: bool
    discount_pct: DecimalString
    line_total: int


class OrderRecord(Schema):
    id: UUID
    seller_id: UUID
    seller_name: str
    customer_id: UUID
    customer_name: str
    erp_number: str | None
    erp_total: int | None
    price_table_id: UUID | None
    price_table_name: str | None
    policy_id: UUID | None
    payment_term_id: UUID | None
    payment_term_label: str | None
    notes: str
    subtotal: int
    policy_discount_pct: DecimalString
    policy_discount: int
    total: int
    status: OrderStatus
    reject_code: str | None
    reject_params: dict[str, Any] | None
    reject_reason: str | None
    replaces_order_id: UUID | None
    created_at: datetime
    submitted_at: datetime | None
    received_at: datetime | None
    closed_at: datetime | None
    updated_at: datetime
    lines: list[OrderLineRecord]


class CustomerOrder(Schema):
    id: UUID
    erp_number: str | None
    submitted_at: datetime
    total: int
    status: OrderStatus


class CustomerOrderList(Schema):
    orders: list[CustomerOrder]
