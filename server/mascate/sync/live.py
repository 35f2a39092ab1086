"""The WebSocket that tells a phone which entities to pull."""

import anyio
import structlog
from fastapi import WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from mascate.auth.access_tokens import AccessClaims, decode_access_token
from mascate.auth.errors import InvalidTokenError
from mascate.auth.service import get_active_auth_session
from mascate.database import open_session
from mascate.models import get_current_time
from mascate.sync.live_hub import LiveHub, Subscriber
from mascate.sync.schemas import LiveHandshake
from mascate.users.models import User

logger = structlog.get_logger()

HANDSHAKE_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


async def receive_claims(websocket: WebSocket) -> AccessClaims:
    with anyio.fail_after(HANDSHAKE_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    handshake = LiveHandshake.model_validate_json(message.get("text") or "")
    return decode_access_token(handshake.token)


def load_user(claims: AccessClaims) -> User:
    with open_session() as session:
        return get_active_auth_session(session, claims).user


async def authenticate(websocket: WebSocket, claims: AccessClaims) -> User:
    async with websocket.state.database_slots:
        return await run_in_threadpool(load_user, claims)


async def send_changes(websocket: WebSocket, subscriber: Subscriber, claims: AccessClaims) -> None:
    while True:
        topics = await subscriber.wait_for_topics()
        if "user" in topics:
            await authenticate(websocket, claims)
        await websocket.send_json({"type": "changed", "entities": topics})


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def serve_changes(websocket: WebSocket, hub: LiveHub) -> None:
    claims = await receive_claims(websocket)
    user = await authenticate(websocket, claims)
    seconds_to_expiry = (claims.expires_at - get_current_time()).total_seconds()
    with hub.subscribe(user.company_id, user.id) as subscriber, anyio.fail_after(seconds_to_expiry):
        await websocket.send_json({"type": "ready"})
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(send_changes, websocket, subscriber, claims)
            await wait_for_disconnect(websocket)
            tasks.cancel_scope.cancel()


async def serve_live_connection(websocket: WebSocket) -> None:
    await websocket.accept()
    try:
        try:
            await serve_changes(websocket, websocket.state.live_hub)
        except* (InvalidTokenError, ValidationError, TimeoutError):
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
    except* WebSocketDisconnect:
        logger.debug("live_connection_lost")
