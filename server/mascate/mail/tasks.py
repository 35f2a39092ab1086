from uuid import UUID

from celery import Celery

from mascate.database import open_session
from mascate.mail.delivery import deliver_email, list_due_email_ids
from mascate.settings import get_settings
from mascate.worker import celery_app, enqueue_task


@celery_app.task
def send_email(email_id: str) -> None:
    deliver_email(UUID(email_id))


@celery_app.task
def enqueue_due_emails() -> None:
    """Start the retries, and the first attempts whose task Redis lost."""
    with open_session() as session:
        email_ids = list_due_email_ids(session)
    for email_id in email_ids:
        enqueue_task(send_email, str(email_id))


@celery_app.on_after_finalize.connect
def schedule_mail_sweep(sender: Celery, **_: object) -> None:
    interval = get_settings().mail_sweep_interval_seconds
    sender.add_periodic_task(interval, enqueue_due_emails.s(), expires=interval)
