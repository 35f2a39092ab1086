from datetime import date, datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from mascate.orders.models import OrderStatus
from mascate.schemas import Schema

MAX_DAY_COUNT = 366

# The bounds keep time zone conversions within the range of `datetime`.
Day = Annotated[date, Field(gt=date(1900, 1, 1), lt=date(9000, 1, 1))]


class TeamSalesFilter(Schema):
    """Both dates are inclusive, and are days of submission in the company's time zone."""

    start_date: Day
    end_date: Day
    seller_id: UUID | None = None
    status: Literal["submitted", "received", "invoiced", "cancelled", "rejected"] | None = None

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    @model_validator(mode="after")
    def limit_period(self) -> Self:
        if not 1 <= self.day_count <= MAX_DAY_COUNT:
            raise ValueError(f"the period must have 1 to {MAX_DAY_COUNT} days")
        return self


class TeamOrdersQuery(TeamSalesFilter):
    cursor: UUID | None = Field(default=None, description="`nextCursor` of the previous page")


class TeamOrder(Schema):
    id: UUID
    erp_number: str | None
    seller_name: str
    customer_name: str
    status: OrderStatus
    submitted_at: datetime
    total: int


class TeamOrderPage(Schema):
    orders: list[TeamOrder]
    next_cursor: UUID | None


class SalesTotal(Schema):
    order_count: int
    total: int


class DayTotal(SalesTotal):
    date: date


class SellerTotal(SalesTotal):
    seller_id: UUID
    seller_name: str


class TeamSalesSummary(SalesTotal):
    days: list[DayTotal]
    sellers: list[SellerTotal]
