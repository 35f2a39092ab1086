from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from mascate.dependencies import DatabaseSession
from mascate.redis_client import get_redis
from mascate.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok", "degraded"]


@router.get("/health")
def get_health(session: DatabaseSession) -> Health:
    """Answers 503 without PostgreSQL. Without Redis the API still takes orders: `degraded`."""
    session.execute(select(1))
    try:
        get_redis().ping()
    except RedisError:
        return Health(status="degraded")
    return Health(status="ok")
