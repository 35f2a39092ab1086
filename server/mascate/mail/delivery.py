"""Delivers stored e-mails at least once. No transaction stays open during an SMTP call."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session

from mascate.database import open_session
from mascate.mail.composition import compose_message
from mascate.mail.models import EmailKind, EmailStatus, FailureCode, OutgoingEmail
from mascate.mail.smtp import (
    DeliveryTimeoutError,
    PermanentDeliveryError,
    TransientDeliveryError,
    send_message,
)
from mascate.models import get_current_time
from mascate.settings import get_settings
from mascate.sync.models import Entity
from mascate.sync.watermark import advance_watermark

# With the default first delay, these give about 24 hours of retries.
MAX_ATTEMPT_COUNT = 30
MAX_RETRY_DELAY = timedelta(hours=1)
# Longer than any SMTP exchange. If the worker dies, the e-mail is due again after this.
CLAIM_DURATION = timedelta(minutes=5)
PAUSE_AFTER_TIMEOUT = timedelta(minutes=2)
SWEEP_BATCH_SIZE = 500

logger = structlog.get_logger()


def build_due_condition() -> ColumnElement[bool]:
    is_queued = OutgoingEmail.status == EmailStatus.QUEUED
    return is_queued & (OutgoingEmail.next_attempt_at <= get_current_time())


def list_due_email_ids(session: Session) -> list[UUID]:
    query = (
        select(OutgoingEmail.id)
        .where(build_due_condition())
        .order_by(OutgoingEmail.next_attempt_at)
        .limit(SWEEP_BATCH_SIZE)
    )
    return list(session.scalars(query))


def claim_email(email_id: UUID) -> OutgoingEmail | None:
    """Return None if the e-mail is not due, which includes being claimed by another worker."""
    with open_session() as session:
        return session.scalar(
            update(OutgoingEmail)
            .where(OutgoingEmail.id == email_id, build_due_condition())
            .values(
                attempt_count=OutgoingEmail.attempt_count + 1,
                next_attempt_at=get_current_time() + CLAIM_DURATION,
            )
            .returning(OutgoingEmail)
        )


def schedule_retry(email: OutgoingEmail) -> None:
    first_delay = timedelta(seconds=get_settings().mail_retry_delay_seconds)
    delay = min(first_delay * 2 ** (email.attempt_count - 1), MAX_RETRY_DELAY)
    with open_session() as session:
        session.execute(
            update(OutgoingEmail)
            .where(OutgoingEmail.id == email.id)
            .values(next_attempt_at=get_current_time() + delay)
        )


def postpone_due_emails() -> None:
    """Keep a silent SMTP server from occupying the workers, which also submit the orders."""
    due_ids = select(OutgoingEmail.id).where(build_due_condition())
    with open_session() as session:
        session.execute(
            update(OutgoingEmail)
            .where(OutgoingEmail.id.in_(due_ids.with_for_update(skip_locked=True)))
            .values(next_attempt_at=get_current_time() + PAUSE_AFTER_TIMEOUT)
        )


def record_outcome(email: OutgoingEmail, failure_code: FailureCode | None) -> None:
    with open_session() as session:
        now = get_current_time()
        updated_at = now
        if email.kind == EmailKind.ORDER_MIRROR:
            updated_at = advance_watermark(
                session, email.company_id, Entity.MIRROR_EMAIL, email.user_id
            )
        session.execute(
            update(OutgoingEmail)
            .where(OutgoingEmail.id == email.id)
            .values(
                status=EmailStatus.FAILED if failure_code else EmailStatus.SENT,
                failure_code=failure_code,
                sent_at=None if failure_code else now,
                updated_at=updated_at,
            )
        )
    logger.info("email_finished", email_id=str(email.id), failure_code=failure_code)


def deliver_email(email_id: UUID) -> None:
    email = claim_email(email_id)
    if email is None:
        return
    if email.attempt_count > MAX_ATTEMPT_COUNT:
        record_outcome(email, FailureCode.ATTEMPTS_EXHAUSTED)
        return

    with open_session() as session:
        message = compose_message(session, email)
    try:
        send_message(message, email.recipient)
    except TransientDeliveryError as error:
        logger.warning("email_deferred", email_id=str(email.id), error=str(error))
        schedule_retry(email)
        if isinstance(error, DeliveryTimeoutError):
            postpone_due_emails()
    except PermanentDeliveryError as error:
        record_outcome(email, error.failure_code)
    else:
        record_outcome(email, failure_code=None)
