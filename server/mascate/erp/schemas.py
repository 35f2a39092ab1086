from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from mascate.erp.connector import Feed
from mascate.erp.errors import FailureCode
from mascate.erp.records import Code
from mascate.schemas import Cents, Schema


class SkipReason(StrEnum):
    INVALID_RECORD = "invalid_record"
    UNKNOWN_CODE = "unknown_code"
    PHOTO_UNAVAILABLE = "photo_unavailable"


class SkippedRow(Schema):
    code: str | None = Field(description="The record's code in the ERP, if it has a readable one")
    reason: SkipReason
    detail: str = Field(description="The invalid field, the unknown code or the photo id")


class FeedReport(Schema):
    feed: Feed
    record_count: int = 0
    changed_count: int = 0
    deleted_count: int = 0
    skipped_count: int = 0
    skipped_rows: list[SkippedRow] = Field(default=[], description="The first skipped rows")
    failure_code: FailureCode | None = None
    failure_detail: str | None = Field(default=None, description="In English, for support")


class ImportReport(Schema):
    started_at: datetime
    finished_at: datetime
    failure_code: FailureCode | None = Field(description="The first failure of the import")
    feeds: list[FeedReport]


class WaitingOrder(Schema):
    id: UUID
    customer_name: str
    seller_name: str
    total: Cents
    submitted_at: datetime
    is_waiting_for_customer: bool
    failure_code: FailureCode | None


class ErpStatus(Schema):
    is_connected: bool
    is_importing: bool
    last_successful_import_at: datetime | None
    last_import: ImportReport | None
    waiting_customer_count: int
    waiting_order_count: int
    waiting_orders: list[WaitingOrder] = Field(description="The oldest waiting orders")


class StockWebhook(Schema):
    item_codes: list[Code] | None = Field(default=None, max_length=100)
