"""The Celery application. Each package's `tasks` module holds its tasks and their schedule."""

from typing import TYPE_CHECKING, Any

import structlog
from celery import Celery, signals
from kombu.exceptions import OperationalError
from sqlalchemy.orm import Session

from mascate.database import run_after_commit
from mascate.log import configure_logging
from mascate.models import find_package_modules
from mascate.redis_client import REDIS_TIMEOUT_SECONDS
from mascate.settings import get_settings

if TYPE_CHECKING:
    from celery import Task

logger = structlog.get_logger()


def build_configuration() -> dict[str, Any]:
    settings = get_settings()
    return {
        "broker_url": str(settings.redis_url),
        "broker_transport_options": {
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
            # With emulation, a worker that holds prefetched tasks crashes when Redis goes away.
            # Redelivery is not needed, because the sweeps find lost work in PostgreSQL.
            "ack_emulation": False,
        },
        "broker_connection_max_retries": None,
        "imports": find_package_modules("tasks"),
        "task_ignore_result": True,
        "task_publish_retry": False,
        "worker_prefetch_multiplier": 1,
    }


celery_app = Celery("mascate")
# Passing a function defers reading the settings until Celery needs them.
celery_app.add_defaults(build_configuration)


@signals.setup_logging.connect
def configure_worker_logging(**_: object) -> None:
    configure_logging()


def enqueue_task(task: "Task[..., Any]", *args: str) -> None:
    """Enqueue `task`. If Redis is down, a periodic task finds the work in PostgreSQL later."""
    try:
        task.delay(*args)
    except OperationalError as error:
        logger.warning("task_not_enqueued", task=task.name, error=str(error))


def enqueue_after_commit(session: Session, task: "Task[..., Any]", *args: str) -> None:
    run_after_commit(session, lambda: enqueue_task(task, *args))
