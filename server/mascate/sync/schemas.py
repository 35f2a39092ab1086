from datetime import datetime
from typing import Any, Generic, Literal, TypeVar
from uuid import UUID

from pydantic import Field

from mascate.catalog.schemas import (
    ItemRecord,
    PaymentTermRecord,
    PolicyRecord,
    PriceRecord,
    PriceTableRecord,
    StockRecord,
)
from mascate.companies.schemas import CompanyRecord
from mascate.customers.schemas import CustomerRecord, OpenAccountRecord
from mascate.mail.schemas import MirrorEmailRecord
from mascate.orders.schemas import OrderRecord
from mascate.schemas import Schema
from mascate.sync.models import Entity
from mascate.users.schemas import UserRecord

MAX_PUSH_ENTRY_COUNT = 100

RecordT = TypeVar("RecordT")


class SyncStatus(Schema):
    """The latest `updatedAt` of each entity, and of the prices of each allowed price table."""

    user: UserRecord
    company: CompanyRecord
    stock_checked_at: datetime | None
    entities: dict[Entity, datetime | None]
    prices: dict[UUID, datetime | None]


class PullPage(Schema, Generic[RecordT]):
    records: list[RecordT]
    deleted_ids: list[UUID]
    cursor: str
    has_more: bool
    remaining_count: int = Field(description="An estimate of the rows after this page")


AnyPullPage = (
    PullPage[ItemRecord]
    | PullPage[StockRecord]
    | PullPage[PriceRecord]
    | PullPage[PriceTableRecord]
    | PullPage[PaymentTermRecord]
    | PullPage[PolicyRecord]
    | PullPage[OpenAccountRecord]
    | PullPage[CustomerRecord]
    | PullPage[OrderRecord]
    | PullPage[MirrorEmailRecord]
)


class PushEntry(Schema):
    id: UUID
    entity: Literal["customer", "order"]
    record_id: UUID
    op: Literal["upsert", "delete"]
    payload: Any = Field(
        default=None,
        description="The customer or order. An invalid payload rejects only its own entry.",
    )


class PushRequest(Schema):
    entries: list[PushEntry] = Field(max_length=MAX_PUSH_ENTRY_COUNT, fail_fast=True)


class PushResult(Schema):
    id: UUID
    status: Literal["uploaded", "rejected", "failed"]
    code: str | None = None
    params: dict[str, Any] | None = None
    reason: str | None = None
    erp_number: str | None = None
    record: OrderRecord | CustomerRecord | None = None


class PushResponse(Schema):
    results: list[PushResult]


class LiveHandshake(Schema):
    token: str
