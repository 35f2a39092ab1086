from datetime import date, datetime
from uuid import UUID

from mascate.schemas import DecimalString, Schema


class ItemRecord(Schema):
    id: UUID
    erp_code: str
    name: str
    category: str
    unit: str
    specs: dict[str, str]
    script: str
    photo_keys: list[str]


class StockRecord(Schema):
    """`id` is the item's."""

    id: UUID
    stock_qty: DecimalString
    stock_updated_at: datetime


class PriceRecord(Schema):
    """`id` is the item's."""

    id: UUID
    unit_price: int
    min_unit_price: int


class PriceTableRecord(Schema):
    id: UUID
    erp_code: str
    name: str
    valid_from: date | None
    valid_to: date | None


class PaymentTermRecord(Schema):
    id: UUID
    erp_code: str
    label: str
    installments: int


class TierDiscountRecord(Schema):
    min_total: int
    pct: DecimalString


class PolicyRecord(Schema):
    id: UUID
    name: str
    is_default: bool
    min_order_total: int
    payment_term_ids: list[UUID]
    tier_discounts: list[TierDiscountRecord]
