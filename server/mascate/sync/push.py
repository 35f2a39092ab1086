import structlog
from pydantic import ValidationError
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from mascate.customers.records import find_customer_record
from mascate.customers.schemas import CustomerPayload, CustomerRecord
from mascate.customers.service import save_customer
from mascate.erp.tasks import submit_customer, submit_order
from mascate.errors import INVALID_PAYLOAD, UnavailableError, Violation
from mascate.orders.queries import find_own_order_record
from mascate.orders.schemas import OrderPayload, OrderRecord
from mascate.orders.service import delete_draft, save_order
from mascate.schemas import describe_validation_errors
from mascate.sync.models import PushOutcome
from mascate.sync.schemas import PushEntry, PushResult
from mascate.users.models import User
from mascate.worker import enqueue_after_commit

logger = structlog.get_logger()


def apply_customer_entry(session: Session, user: User, entry: PushEntry) -> Violation | None:
    if entry.op == "delete":
        return INVALID_PAYLOAD
    payload = CustomerPayload.model_validate(entry.payload)
    violation = save_customer(session, user, entry.record_id, payload)
    if violation is None:
        enqueue_after_commit(session, submit_customer, str(user.company_id), str(entry.record_id))
    return violation


def apply_order_entry(session: Session, user: User, entry: PushEntry) -> Violation | None:
    if entry.op == "delete":
        return delete_draft(session, user, entry.record_id)
    payload = OrderPayload.model_validate(entry.payload)
    violation = save_order(session, user, entry.record_id, payload)
    if violation is None and payload.status == "submitted":
        enqueue_after_commit(session, submit_order, str(user.company_id), str(entry.record_id))
    return violation


def apply_entry(session: Session, user: User, entry: PushEntry) -> Violation | None:
    apply = apply_order_entry if entry.entity == "order" else apply_customer_entry
    try:
        return apply(session, user, entry)
    except ValidationError as error:
        return Violation(
            INVALID_PAYLOAD.code, {"fields": describe_validation_errors(error.errors())}
        )


def apply_entry_once(session: Session, user: User, entry: PushEntry) -> PushOutcome:
    # A concurrent push of the same entry waits on this insert until the first one commits.
    outcome = session.scalar(
        insert(PushOutcome)
        .values(user_id=user.id, entry_id=entry.id)
        .on_conflict_do_nothing()
        .returning(PushOutcome)
    )
    if outcome is None:
        return session.get_one(PushOutcome, (user.id, entry.id))
    violation = apply_entry(session, user, entry)
    if violation:
        outcome.reject_code = violation.code
        outcome.reject_params = violation.params
    return outcome


def find_record(
    session: Session, user: User, entry: PushEntry
) -> OrderRecord | CustomerRecord | None:
    if entry.entity == "order":
        return find_own_order_record(session, user, entry.record_id)
    return find_customer_record(session, user, entry.record_id)


def push_entry(session: Session, user: User, entry: PushEntry) -> PushResult:
    outcome = apply_entry_once(session, user, entry)
    session.commit()
    record = find_record(session, user, entry)
    return PushResult(
        id=entry.id,
        status="rejected" if outcome.reject_code else "uploaded",
        code=outcome.reject_code,
        params=outcome.reject_params,
        reason=record.reject_reason if record else None,
        erp_number=record.erp_number if isinstance(record, OrderRecord) else None,
        record=record,
    )


def try_push(session: Session, user: User, entry: PushEntry) -> PushResult | None:
    try:
        return push_entry(session, user, entry)
    except Exception:
        # Failing the whole request would let one entry block the rest of the outbox.
        logger.exception("push_entry_failed", entry_id=str(entry.id))
        session.rollback()
        return None


def depends_on_any(entry: PushEntry, record_ids: set[str]) -> bool:
    customer_id = entry.payload.get("customerId") if isinstance(entry.payload, dict) else None
    return str(entry.record_id) in record_ids or str(customer_id) in record_ids


def push_entries(session: Session, user: User, entries: list[PushEntry]) -> list[PushResult]:
    """Commit each entry on its own. A failure holds back only the entries that depend on it."""
    results = []
    failed_record_ids: set[str] = set()
    for entry in entries:
        # Each entry must read rows afresh under its own lock, not from the identity map.
        session.expunge_all()
        result = (
            None if depends_on_any(entry, failed_record_ids) else try_push(session, user, entry)
        )
        if result is None:
            failed_record_ids.add(str(entry.record_id))
            result = PushResult(id=entry.id, status="failed", code=UnavailableError.code)
        results.append(result)
    return results
