"""Tells every API process, through Redis pub/sub, what its connected phones should pull."""

from typing import Literal
from uuid import UUID

import structlog
from pydantic import BaseModel
from redis import RedisError
from sqlalchemy.orm import Session

from mascate.database import run_after_commit
from mascate.redis_client import get_redis
from mascate.settings import get_settings
from mascate.sync.models import Entity

logger = structlog.get_logger()

Topic = Entity | Literal["user", "company"]


class Change(BaseModel):
    company_id: UUID
    topic: Topic
    # None addresses every user of the company.
    user_id: UUID | None


def get_change_channel() -> str:
    return f"{get_settings().redis_key_prefix}changes"


def publish_change(change: Change) -> None:
    try:
        get_redis().publish(get_change_channel(), change.model_dump_json())
    except RedisError as error:
        # Phones still get the change at their next sync.
        logger.warning("change_not_published", topic=change.topic, error=str(error))


def notify_change(
    session: Session, company_id: UUID, topic: Topic, user_id: UUID | None = None
) -> None:
    """After the commit, notify the phones of `user_id`, or of the whole company if it is None."""
    change = Change(company_id=company_id, topic=topic, user_id=user_id)
    run_after_commit(session, lambda: publish_change(change))
