from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, func, select, tuple_
from sqlalchemy.orm import Session, aliased, joinedload

from mascate.companies.models import Company
from mascate.orders.models import SALE_STATUSES, Order
from mascate.orders.team_sales_schemas import (
    DayTotal,
    SellerTotal,
    TeamOrder,
    TeamOrderPage,
    TeamOrdersQuery,
    TeamSalesFilter,
    TeamSalesSummary,
)
from mascate.users.models import User

PAGE_SIZE = 50

ORDER_COUNT = func.count().label("order_count")
ORDER_TOTAL = func.sum(Order.total).label("total")


def build_condition(company: Company, filters: TeamSalesFilter) -> ColumnElement[bool]:
    """Drafts never match, since they have no submission time."""
    start_time = datetime.combine(filters.start_date, time(), ZoneInfo(company.time_zone))
    conditions = [
        Order.company_id == company.id,
        Order.submitted_at >= start_time,
        Order.submitted_at < start_time + timedelta(days=filters.day_count),
    ]
    if filters.seller_id:
        conditions.append(Order.seller_id == filters.seller_id)
    if filters.status:
        conditions.append(Order.status == filters.status)
    return and_(*conditions)


def list_team_orders(session: Session, company: Company, query: TeamOrdersQuery) -> TeamOrderPage:
    statement = (
        select(Order)
        .where(build_condition(company, query))
        .options(joinedload(Order.seller))
        .order_by(Order.submitted_at.desc(), Order.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if query.cursor:
        last_order = aliased(Order)
        last_position = select(last_order.submitted_at, last_order.id).where(
            last_order.company_id == company.id, last_order.id == query.cursor
        )
        statement = statement.where(
            tuple_(Order.submitted_at, Order.id) < last_position.scalar_subquery()
        )

    rows = session.scalars(statement).all()
    orders = [TeamOrder.model_validate(order) for order in rows[:PAGE_SIZE]]
    has_more = len(rows) > PAGE_SIZE
    return TeamOrderPage(orders=orders, next_cursor=orders[-1].id if has_more else None)


def sum_by_day(
    session: Session, company: Company, filters: TeamSalesFilter, condition: ColumnElement[bool]
) -> list[DayTotal]:
    """Return every day of the period, those without orders included."""
    local_date = func.date(func.timezone(company.time_zone, Order.submitted_at)).label("date")
    rows = session.execute(
        select(local_date, ORDER_COUNT, ORDER_TOTAL).where(condition).group_by(local_date)
    )
    totals = {row.date: DayTotal.model_validate(row) for row in rows}
    days = (filters.start_date + timedelta(days=offset) for offset in range(filters.day_count))
    return [totals.get(day, DayTotal(date=day, order_count=0, total=0)) for day in days]


def sum_by_seller(session: Session, condition: ColumnElement[bool]) -> list[SellerTotal]:
    rows = session.execute(
        select(Order.seller_id, User.name.label("seller_name"), ORDER_COUNT, ORDER_TOTAL)
        .join(Order.seller)
        .where(condition)
        .group_by(Order.seller_id, User.name)
        .order_by(ORDER_TOTAL.desc(), User.name)
    )
    return [SellerTotal.model_validate(row) for row in rows]


def summarize_team_sales(
    session: Session, company: Company, filters: TeamSalesFilter
) -> TeamSalesSummary:
    condition = build_condition(company, filters)
    if filters.status is None:
        condition &= Order.status.in_(SALE_STATUSES)
    days = sum_by_day(session, company, filters, condition)
    return TeamSalesSummary(
        order_count=sum(day.order_count for day in days),
        total=sum(day.total for day in days),
        days=days,
        sellers=sum_by_seller(session, condition),
    )
