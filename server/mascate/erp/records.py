"""The records that cross the connector interface. docs/erp-rest-contract.md describes each."""

from datetime import date
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import (
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
    ValidationInfo,
    field_validator,
)
from pydantic.alias_generators import to_camel

from mascate.schemas import DecimalString, Timestamp

MAX_CODE_LENGTH = 100
MAX_CENTS = 99_999_999_999
# PostgreSQL cannot store a NUL character in text.
WITHOUT_NUL = r"^[^\x00]*$"

Code = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_CODE_LENGTH, pattern=WITHOUT_NUL)
]
Text = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=20_000, pattern=WITHOUT_NUL)
]
Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500, pattern=WITHOUT_NUL)
]
OptionalName = Annotated[
    Name | None, BeforeValidator(lambda value: None if str(value).strip() == "" else value)
]
Cents = Annotated[int, Field(ge=0, le=MAX_CENTS, strict=True)]
Percentage = Annotated[Decimal, Field(ge=0, le=100, decimal_places=2)]


class ErpRecord(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


class ItemRecord(ErpRecord):
    code: Code
    name: Name
    category: OptionalName = None
    unit: Name
    specs: Annotated[dict[Name, Text], Field(max_length=200)] | None = None
    script: Text | None = None
    photo_ids: Annotated[list[Name], Field(max_length=50)] | None = None


class StockRecord(ErpRecord):
    item_code: Code
    quantity: Decimal = Field(max_digits=14, decimal_places=3)


class PriceTableRecord(ErpRecord):
    code: Code
    name: Name
    valid_from: date | None = None
    valid_to: date | None = None


class PriceRecord(ErpRecord):
    price_table_code: Code
    item_code: Code
    unit_price: Cents
    min_unit_price: Cents | None = None

    @field_validator("min_unit_price")
    @classmethod
    def check_minimum_price(cls, minimum: int | None, info: ValidationInfo) -> int | None:
        unit_price = info.data.get("unit_price", MAX_CENTS)
        if minimum is not None and minimum > unit_price:
            raise ValueError(f"minUnitPrice {minimum} exceeds unitPrice {unit_price}")
        return minimum


class PaymentTermRecord(ErpRecord):
    code: Code
    label: Name
    installments: int = Field(ge=1, le=1000)


class TierDiscountRecord(ErpRecord):
    min_total: Cents
    pct: Percentage


class PolicyRecord(ErpRecord):
    code: Code
    name: Name
    is_default: bool = False
    min_order_total: Cents = 0
    payment_term_codes: list[Code] = []
    tier_discounts: list[TierDiscountRecord] = []


class CustomerDetails(ErpRecord):
    """The customer fields that a seller can edit."""

    legal_name: Name
    trade_name: OptionalName = None
    tax_id: OptionalName = None
    email: OptionalName = None
    phone: OptionalName = None
    street: OptionalName = None
    number: OptionalName = None
    city: OptionalName = None
    state: OptionalName = None
    postal_code: OptionalName = None
    price_table_code: Code | None = None


class CustomerRecord(CustomerDetails):
    id: UUID | None = None
    code: Code
    version: Name
    policy_code: Code | None = None
    credit_limit: Cents | None = None
    is_blocked: bool | None = None


class CustomerSubmission(CustomerDetails):
    """A registration when `code` is None, otherwise an edit of `base_version`."""

    code: str | None
    base_version: str | None


class OpenAccountRecord(ErpRecord):
    code: Code
    customer_code: Code
    document_no: Name
    due_date: date
    amount: Cents


class OrderStatusRecord(ErpRecord):
    id: UUID
    number: Code
    status: Literal["received", "invoiced", "cancelled"]
    total: Cents | None = None
    received_at: Timestamp | None = None
    closed_at: Timestamp | None = None


class OrderLineSubmission(ErpRecord):
    item_code: str
    item_name: str
    quantity: DecimalString
    list_unit_price: int
    unit_price: int
    discount_pct: DecimalString
    line_total: int


class OrderSubmission(ErpRecord):
    customer_code: str
    seller_name: str
    seller_email: str
    price_table_code: str
    policy_code: str | None
    payment_term_code: str | None
    notes: str
    submitted_at: Timestamp
    order_date: date
    lines: list[OrderLineSubmission]
    subtotal: int
    policy_discount_pct: DecimalString
    policy_discount: int
    total: int
