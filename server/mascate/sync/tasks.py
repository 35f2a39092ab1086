from datetime import timedelta

from celery import Celery
from sqlalchemy import delete

from mascate.database import open_session
from mascate.models import get_current_time
from mascate.sync.models import PushOutcome
from mascate.worker import celery_app

# Every upload of a draft adds an outcome. An entry that is repeated after this time is applied
# again, which still cannot duplicate a record, because the record keeps its id.
PUSH_OUTCOME_LIFETIME = timedelta(days=180)
CLEANUP_INTERVAL = timedelta(hours=6)


@celery_app.task
def delete_old_push_outcomes() -> None:
    cutoff_time = get_current_time() - PUSH_OUTCOME_LIFETIME
    with open_session() as session:
        session.execute(delete(PushOutcome).where(PushOutcome.created_at < cutoff_time))


@celery_app.on_after_finalize.connect
def schedule_cleanup(sender: Celery, **_: object) -> None:
    sender.add_periodic_task(CLEANUP_INTERVAL.total_seconds(), delete_old_push_outcomes.s())
