"""When a waiting order or customer may next be sent."""

import time
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy.orm import Session

from mascate.database import open_session
from mascate.erp.connections import is_connection_ready, pause_connection
from mascate.erp.errors import ErpError, FailureCode
from mascate.erp.models import SubmissionAttempt
from mascate.models import get_current_time
from mascate.settings import get_settings
from mascate.sync.models import Entity

MAX_DELAY_DOUBLINGS = 5

logger = structlog.get_logger()


def start_attempt(
    session: Session, company_id: UUID, entity: Entity, record_id: UUID
) -> SubmissionAttempt | None:
    """Return None if the record is not due. The caller holds the record's advisory lock.

    The lock ends with a killed worker or a lost database connection, while the request may
    still be running in the ERP. The lease set here keeps other workers out until it is over.
    """
    now = get_current_time()
    attempt = session.get(SubmissionAttempt, (company_id, entity, record_id))
    if (attempt and attempt.next_attempt_at > now) or not is_connection_ready(session, company_id):
        return None
    if attempt is None:
        attempt = SubmissionAttempt(
            company_id=company_id, entity=entity, record_id=record_id, attempt_count=0
        )
        session.add(attempt)
    attempt.attempt_count += 1
    attempt.next_attempt_at = now + timedelta(seconds=2 * get_settings().erp_timeout_seconds)
    return attempt


@contextmanager
def retry_on_failure(company_id: UUID, entity: Entity, record_id: UUID) -> Iterator[None]:
    """Record a failure of the block for the manager to see, and schedule the next attempt."""
    log = logger.bind(entity=entity, record_id=str(record_id))
    start_time = time.monotonic()
    try:
        yield
    except ErpError as error:
        log.warning("erp_submission_failed", error=str(error))
        pause_seconds = calculate_pause_seconds(time.monotonic() - start_time)
        pause_connection(company_id, max(pause_seconds, error.retry_after_seconds))
        schedule_retry(company_id, entity, record_id, error.code)
    except Exception:
        log.exception("erp_submission_crashed")
        schedule_retry(company_id, entity, record_id, FailureCode.INTERNAL)


def calculate_pause_seconds(failure_duration_seconds: float) -> float:
    """Without a pause, one company's backlog for a silent ERP would occupy every worker."""
    settings = get_settings()
    if failure_duration_seconds < settings.erp_timeout_seconds / 2:
        return 0
    return settings.erp_timeout_seconds + settings.erp_retry_delay_seconds


def schedule_retry(
    company_id: UUID, entity: Entity, record_id: UUID, failure_code: FailureCode
) -> None:
    with open_session() as session:
        key = (company_id, entity, record_id)
        # The row is gone if a feed has shown meanwhile that the ERP took the record.
        if attempt := session.get(SubmissionAttempt, key, with_for_update=True):
            attempt.failure_code = failure_code
            attempt.next_attempt_at = get_current_time() + calculate_delay(attempt.attempt_count)


def calculate_delay(attempt_count: int) -> timedelta:
    doubling_count = min(attempt_count - 1, MAX_DELAY_DOUBLINGS)
    return timedelta(seconds=get_settings().erp_retry_delay_seconds * 2**doubling_count)


def pop_attempt(
    session: Session, company_id: UUID, entity: Entity, record_id: UUID
) -> SubmissionAttempt | None:
    """Delete and return the retry state of a record that the ERP has decided on."""
    attempt = session.get(SubmissionAttempt, (company_id, entity, record_id))
    if attempt:
        session.delete(attempt)
    return attempt
