from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mascate.companies.models import Company
from mascate.models import Base, CompanyId, CreatedAt, PercentageColumn, PrimaryKey


class Role(StrEnum):
    SELLER = "seller"
    MANAGER = "manager"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        UniqueConstraint("company_id", "email"),
        # An address signs in to one company, but any company may invite it.
        Index(
            None,
            "email",
            unique=True,
            postgresql_where=text("active AND password_hash IS NOT NULL"),
        ),
        CheckConstraint("max_discount_pct BETWEEN 0 AND 100", name="max_discount_pct_range"),
    )

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    email: Mapped[str]
    name: Mapped[str]
    role: Mapped[Role]
    # Null until the user accepts the invitation.
    password_hash: Mapped[str | None]
    max_discount_pct: Mapped[PercentageColumn] = mapped_column(default=Decimal(0))
    # Ignored for a manager, who may use every price table.
    allowed_price_table_ids: Mapped[list[UUID]] = mapped_column(default=list)
    active: Mapped[bool] = mapped_column(default=True)
    last_sync_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    company: Mapped[Company] = relationship(lazy="joined", innerjoin=True)
