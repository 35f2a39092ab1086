from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from mascate.models import Base, CompanyId, CreatedAt, JsonObject, UserId


class Entity(StrEnum):
    """What a phone pulls. A transaction locks watermarks in the order of these members."""

    PRICE_TABLE = "priceTable"
    PAYMENT_TERM = "paymentTerm"
    POLICY = "policy"
    ITEM = "item"
    STOCK = "stock"
    PRICE = "price"
    CUSTOMER = "customer"
    OPEN_ACCOUNT = "openAccount"
    ORDER = "order"
    MIRROR_EMAIL = "mirrorEmail"


class SyncWatermark(Base):
    __tablename__ = "sync_watermarks"

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    entity: Mapped[Entity] = mapped_column(primary_key=True)
    updated_at: Mapped[datetime]


class PushOutcome(Base):
    """The outcome of an outbox entry, replayed when the entry is pushed again."""

    __tablename__ = "push_outcomes"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    entry_id: Mapped[UUID] = mapped_column(primary_key=True)
    # Null when the entry was accepted.
    reject_code: Mapped[str | None]
    reject_params: Mapped[JsonObject | None]
    created_at: Mapped[CreatedAt]
