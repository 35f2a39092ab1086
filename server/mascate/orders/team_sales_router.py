from typing import Annotated

from fastapi import APIRouter, Query

from mascate.auth.dependencies import CurrentManager
from mascate.dependencies import DatabaseSession
from mascate.orders import team_sales
from mascate.orders.team_sales_schemas import (
    TeamOrderPage,
    TeamOrdersQuery,
    TeamSalesFilter,
    TeamSalesSummary,
)

router = APIRouter(prefix="/team", tags=["team sales"])


@router.get("/orders")
def list_team_orders(
    query: Annotated[TeamOrdersQuery, Query()], manager: CurrentManager, session: DatabaseSession
) -> TeamOrderPage:
    """Every seller's submitted orders, newest first."""
    return team_sales.list_team_orders(session, manager.company, query)


@router.get("/sales")
def summarize_team_sales(
    filters: Annotated[TeamSalesFilter, Query()], manager: CurrentManager, session: DatabaseSession
) -> TeamSalesSummary:
    """Cancelled and rejected orders count only when `status` asks for them."""
    return team_sales.summarize_team_sales(session, manager.company, filters)
