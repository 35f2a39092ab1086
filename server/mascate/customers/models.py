from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mascate.catalog.models import CommercialPolicy, PriceTable
from mascate.models import Base, CentsColumn, CreatedAt, JsonObject, PrimaryKey, SyncedRecord
from mascate.users.models import User


class CustomerStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    BLOCKED = "blocked"


class Rejectable:
    """The reason for a rejection. All of these columns are null while there is none."""

    reject_code: Mapped[str | None]
    reject_params: Mapped[JsonObject | None]
    # The ERP's own words.
    reject_reason: Mapped[str | None]
    rejected_at: Mapped[datetime | None]


class Customer(Rejectable, SyncedRecord):
    """A registration until it has an `erp_code`. From then on the columns hold the ERP's values."""

    __tablename__ = "customers"
    __table_args__ = (
        UniqueConstraint("company_id", "erp_code"),
        Index(None, "company_id", "updated_at", "id"),
        # Not unique: the ERP's customers are taken as they are, duplicates included.
        Index(None, "company_id", "tax_id"),
    )

    id: Mapped[PrimaryKey]
    erp_code: Mapped[str | None]
    # The ERP's opaque version of the record.
    erp_revision: Mapped[str | None]
    # Advanced only by the ERP's own changes. An edit names the version it started from.
    erp_version: Mapped[int] = mapped_column(default=0, server_default=text("0"))
    legal_name: Mapped[str]
    trade_name: Mapped[str | None]
    tax_id: Mapped[str | None]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    street: Mapped[str | None]
    number: Mapped[str | None]
    city: Mapped[str | None]
    state: Mapped[str | None]
    postal_code: Mapped[str | None]
    price_table_id: Mapped[UUID | None] = mapped_column(ForeignKey(PriceTable.id))
    # The ERP's price table when it is not an imported one. An edit must send it back unchanged.
    unknown_price_table_code: Mapped[str | None]
    policy_id: Mapped[UUID | None] = mapped_column(ForeignKey(CommercialPolicy.id))
    credit_limit: Mapped[CentsColumn | None]
    status: Mapped[CustomerStatus] = mapped_column(default=CustomerStatus.PENDING)
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))

    edits: Mapped[list["CustomerEdit"]] = relationship(
        lazy="selectin", cascade="all, delete-orphan", order_by="CustomerEdit.created_at"
    )

    @property
    def name(self) -> str:
        return self.trade_name or self.legal_name

    @property
    def pending_edits(self) -> list["CustomerEdit"]:
        return [edit for edit in self.edits if edit.reject_code is None]

    def find_edit(self, author_id: UUID | None) -> "CustomerEdit | None":
        return next((edit for edit in self.edits if edit.author_id == author_id), None)


class CustomerEdit(Rejectable, Base):
    """A user's change to an ERP customer, kept apart until the ERP takes it or it is rejected."""

    __tablename__ = "customer_edits"

    customer_id: Mapped[UUID] = mapped_column(ForeignKey(Customer.id), primary_key=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    # New values by column name, in their JSON form.
    changes: Mapped[JsonObject]
    created_at: Mapped[CreatedAt]


class OpenAccount(SyncedRecord):
    __tablename__ = "open_accounts"
    __table_args__ = (
        UniqueConstraint("company_id", "erp_code"),
        Index(None, "company_id", "updated_at", "id"),
    )

    id: Mapped[PrimaryKey]
    erp_code: Mapped[str]
    customer_id: Mapped[UUID] = mapped_column(ForeignKey(Customer.id), index=True)
    document_no: Mapped[str]
    due_date: Mapped[date]
    amount: Mapped[CentsColumn]
