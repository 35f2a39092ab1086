"""How each feed maps to its table. Customers, which sellers also write, are in customers.py."""

import json
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from mascate.catalog.models import (
    CommercialPolicy,
    Item,
    PaymentTerm,
    Price,
    PriceTable,
    Stock,
    TierDiscount,
)
from mascate.customers.models import Customer, OpenAccount
from mascate.erp import records
from mascate.erp.connector import Feed
from mascate.erp.feeds.codes import CodedModel, CodeIndex
from mascate.models import SyncedRecord
from mascate.schemas import format_decimal
from mascate.sync.models import Entity

# Values by column name. A JSON column's value is JSON text.
ColumnValues = dict[str, Any]


@dataclass(frozen=True)
class KeyColumn:
    record_field: str
    name: str
    # The column holds the id of this model's row with that code. Without it, the code itself.
    referenced_model: CodedModel | None = None

    def resolve_code(self, code: str, codes: CodeIndex) -> object:
        return codes.find_id(self.referenced_model, code) if self.referenced_model else code


@dataclass(frozen=True)
class FeedMapping:
    model: type[SyncedRecord]
    entity: Entity
    build_row: Callable[[Any, CodeIndex], ColumnValues]
    key_columns: tuple[KeyColumn, ...] = (KeyColumn("code", "erp_code"),)
    # Set to the time of the import on each inserted or changed row.
    timestamp_columns: tuple[str, ...] = ("updated_at",)
    # An empty snapshot of such a feed would stop all selling, so it is taken as a fault.
    is_required: bool = False


def build_item_row(data: Any, _codes: CodeIndex) -> ColumnValues:
    item = records.ItemRecord.model_validate(data)
    return {
        "erp_code": item.code,
        "name": item.name,
        "category": item.category or "",
        "unit": item.unit,
        "specs": json.dumps(item.specs or {}, ensure_ascii=False),
        "script": item.script or "",
        # The importer replaces this with `photo_keys`.
        "photo_ids": item.photo_ids or [],
    }


def build_stock_row(data: Any, codes: CodeIndex) -> ColumnValues:
    stock = records.StockRecord.model_validate(data)
    return {"item_id": codes.get_id(Item, stock.item_code), "stock_qty": stock.quantity}


def build_price_table_row(data: Any, _codes: CodeIndex) -> ColumnValues:
    table = records.PriceTableRecord.model_validate(data)
    return {
        "erp_code": table.code,
        "name": table.name,
        "valid_from": table.valid_from,
        "valid_to": table.valid_to,
    }


def build_price_row(data: Any, codes: CodeIndex) -> ColumnValues:
    price = records.PriceRecord.model_validate(data)
    minimum = price.min_unit_price
    return {
        "price_table_id": codes.get_id(PriceTable, price.price_table_code),
        "item_id": codes.get_id(Item, price.item_code),
        "unit_price": price.unit_price,
        "min_unit_price": price.unit_price if minimum is None else minimum,
    }


def build_payment_term_row(data: Any, _codes: CodeIndex) -> ColumnValues:
    term = records.PaymentTermRecord.model_validate(data)
    return {"erp_code": term.code, "label": term.label, "installments": term.installments}


def build_policy_row(data: Any, codes: CodeIndex) -> ColumnValues:
    policy = records.PolicyRecord.model_validate(data)
    tiers = [
        TierDiscount(min_total=tier.min_total, pct=format_decimal(tier.pct))
        for tier in sorted(policy.tier_discounts, key=lambda tier: tier.min_total)
    ]
    return {
        "erp_code": policy.code,
        "name": policy.name,
        "is_default": policy.is_default,
        "min_order_total": policy.min_order_total,
        "payment_term_ids": [codes.get_id(PaymentTerm, code) for code in policy.payment_term_codes],
        "tier_discounts": json.dumps(tiers),
    }


def build_open_account_row(data: Any, codes: CodeIndex) -> ColumnValues:
    account = records.OpenAccountRecord.model_validate(data)
    return {
        "erp_code": account.code,
        "customer_id": codes.get_id(Customer, account.customer_code),
        "document_no": account.document_no,
        "due_date": account.due_date,
        "amount": account.amount,
    }


ITEM_KEY = KeyColumn("itemCode", "item_id", Item)
PRICE_TABLE_KEY = KeyColumn("priceTableCode", "price_table_id", PriceTable)

FEED_MAPPINGS = {
    Feed.ITEMS: FeedMapping(Item, Entity.ITEM, build_item_row, is_required=True),
    Feed.STOCK: FeedMapping(
        Stock,
        Entity.STOCK,
        build_stock_row,
        key_columns=(ITEM_KEY,),
        timestamp_columns=("updated_at", "stock_updated_at"),
    ),
    Feed.PRICE_TABLES: FeedMapping(
        PriceTable, Entity.PRICE_TABLE, build_price_table_row, is_required=True
    ),
    Feed.PRICES: FeedMapping(
        Price,
        Entity.PRICE,
        build_price_row,
        key_columns=(PRICE_TABLE_KEY, ITEM_KEY),
        is_required=True,
    ),
    Feed.PAYMENT_TERMS: FeedMapping(PaymentTerm, Entity.PAYMENT_TERM, build_payment_term_row),
    Feed.POLICIES: FeedMapping(CommercialPolicy, Entity.POLICY, build_policy_row),
    Feed.OPEN_ACCOUNTS: FeedMapping(OpenAccount, Entity.OPEN_ACCOUNT, build_open_account_row),
}
