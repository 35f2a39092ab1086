import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from anyio import Semaphore
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from mascate.auth.invitation_router import router as invitation_router
from mascate.auth.password_router import router as password_router
from mascate.auth.router import router as auth_router
from mascate.companies.router import router as company_router
from mascate.erp.router import router as erp_router
from mascate.error_handlers import add_error_handlers
from mascate.health.router import router as health_router
from mascate.log import configure_logging
from mascate.media.router import router as media_router
from mascate.middleware import BodyLimitMiddleware, RequestLogMiddleware
from mascate.orders.mirror_email_router import router as mirror_email_router
from mascate.orders.router import router as order_router
from mascate.orders.team_sales_router import router as team_sales_router
from mascate.schemas import ErrorResponse
from mascate.settings import get_settings
from mascate.sync.live_hub import run_live_hub
from mascate.sync.router import router as sync_router
from mascate.users.router import router as user_router

# Routes that take more set their own `max_body_size`.
DEFAULT_MAX_BODY_BYTES = 64 * 1024

ROUTERS = (
    auth_router,
    invitation_router,
    password_router,
    sync_router,
    team_sales_router,
    mirror_email_router,
    order_router,
    media_router,
    company_router,
    user_router,
    erp_router,
    health_router,
)


@asynccontextmanager
async def manage_lifespan(_: FastAPI) -> AsyncIterator[dict[str, Any]]:
    configure_logging()
    async with run_live_hub() as live_hub:
        yield {"database_slots": Semaphore(get_settings().database_pool_size), "live_hub": live_hub}


def create_app() -> FastAPI:
    app = FastAPI(
        title="Mascate API",
        version=version("mascate"),
        lifespan=manage_lifespan,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused"},
            "5XX": {"model": ErrorResponse, "description": "The request can be retried"},
        },
        generate_unique_id_function=lambda route: route.name,
        openapi_url=None,
    )
    app.add_middleware(BodyLimitMiddleware, max_body_size=DEFAULT_MAX_BODY_BYTES)
    app.add_middleware(GZipMiddleware, compresslevel=4)
    app.add_middleware(RequestLogMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    # A pull allocates enough to trigger full collections, which need not scan the start-up heap.
    gc.freeze()
    return app
