from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from mascate.auth.dependencies import CurrentUser
from mascate.dependencies import DatabaseSession
from mascate.sync.live import serve_live_connection
from mascate.sync.models import Entity
from mascate.sync.pull import pull_page, select_feed
from mascate.sync.push import push_entries
from mascate.sync.schemas import AnyPullPage, PushRequest, PushResponse, SyncStatus
from mascate.sync.status import build_sync_status, record_sync

MAX_PUSH_BODY_BYTES = 5 * 1024 * 1024

router = APIRouter(prefix="/sync", tags=["sync"])
router.add_api_websocket_route("/live", serve_live_connection)


@router.get("/status")
def get_sync_status(user: CurrentUser, session: DatabaseSession) -> SyncStatus:
    status = build_sync_status(session, user)
    record_sync(user)
    return status


@router.get("/pull", response_model=AnyPullPage)
def pull_changes(
    user: CurrentUser,
    session: DatabaseSession,
    entity: Entity,
    since: Annotated[str | None, Query(description="The previous page's cursor")] = None,
    price_table_id: Annotated[UUID | None, Query(alias="priceTableId")] = None,
) -> Response:
    feed = select_feed(session, user, entity, price_table_id)
    page = pull_page(session, user, feed, since)
    # The page is already validated. FastAPI would try it against each member of the union.
    return Response(page.model_dump_json(), media_type="application/json")


@router.post("/push", max_body_size=MAX_PUSH_BODY_BYTES)
def push_changes(body: PushRequest, user: CurrentUser, session: DatabaseSession) -> PushResponse:
    """Apply outbox entries in order. A repeated entry id gets its first outcome again."""
    return PushResponse(results=push_entries(session, user, body.entries))
