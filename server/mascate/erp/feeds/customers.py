"""Imports customers in short transactions, because pushes wait for the customer watermark."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from pydantic_core import to_jsonable_python
from sqlalchemy import ARRAY, Uuid, any_, literal, select
from sqlalchemy.orm import Session

from mascate.customers.models import Customer
from mascate.customers.service import find_differences, get_stored_values, set_rejection
from mascate.database import open_session
from mascate.erp.connector import ErpConnector, Feed
from mascate.erp.customer_values import (
    CHANGED_IN_ERP,
    build_erp_values,
    complete_registration,
    get_pending_edits,
    set_values,
)
from mascate.erp.feeds.codes import CodeIndex
from mascate.erp.feeds.snapshot import read_snapshot
from mascate.erp.locks import LockScope, try_transaction_lock
from mascate.erp.records import CustomerRecord
from mascate.erp.schemas import FeedReport
from mascate.erp.submissions.attempts import pop_attempt
from mascate.sync.models import Entity
from mascate.sync.watermark import advance_watermark

BATCH_SIZE = 100

# A customer's columns by name.
StoredCustomer = dict[str, Any]


@dataclass(frozen=True)
class CustomerChange:
    customer_id: UUID
    values: dict[str, Any]
    # The stored revision before the feed was read.
    previous_revision: str | None


def import_customers(company_id: UUID, connector: ErpConnector) -> FeedReport:
    stored_customers = _read_stored_customers(company_id)
    snapshot = read_snapshot(
        connector.read_feed(Feed.CUSTOMERS), ("code",), CustomerRecord.model_validate
    )
    changes, unmatched = _match_records(company_id, list(snapshot.rows.values()), stored_customers)
    report = snapshot.build_report(Feed.CUSTOMERS)
    report.changed_count = _store_changes(company_id, changes)
    if snapshot.can_infer_deletions():
        deletions = [
            CustomerChange(customer["id"], {"is_deleted": True}, customer["erp_revision"])
            for customer in unmatched
            if not customer["is_deleted"] and (customer["erp_code"],) not in snapshot.skipped_keys
        ]
        report.deleted_count = _store_changes(company_id, deletions)
    return report


def _read_stored_customers(company_id: UUID) -> list[StoredCustomer]:
    with open_session() as session:
        rows = session.execute(select(Customer.__table__).where(Customer.company_id == company_id))
        return [dict(row) for row in rows.mappings()]


def _match_records(
    company_id: UUID, records: Sequence[CustomerRecord], stored_customers: list[StoredCustomer]
) -> tuple[list[CustomerChange], list[StoredCustomer]]:
    """Return the changes, and the ERP's former customers that no record matched."""
    codes = CodeIndex(company_id)
    unmatched = {customer["id"]: customer for customer in stored_customers}
    ids_by_code = {customer["erp_code"]: customer["id"] for customer in stored_customers}
    usable_ids = _find_usable_ids(company_id, records)
    changes = []
    # A record that keeps its code goes first, so a copy of it in the ERP cannot take its UUID.
    for record in sorted(records, key=lambda each: each.code not in ids_by_code):
        customer_id = ids_by_code.get(record.code)
        if customer_id is None:
            customer_id = record.id if record.id in usable_ids else uuid4()
        usable_ids.discard(customer_id)
        stored = unmatched.pop(customer_id, {})
        values = build_erp_values(record, codes)
        if not stored or find_differences(values, stored):
            changes.append(CustomerChange(customer_id, values, stored.get("erp_revision")))
    return changes, [customer for customer in unmatched.values() if customer["erp_code"]]


def _find_usable_ids(company_id: UUID, records: Sequence[CustomerRecord]) -> set[UUID]:
    """Return the records' UUIDs, except those that belong to another company's customers."""
    record_ids = {record.id for record in records if record.id}
    query = select(Customer.id).where(
        Customer.id == any_(literal(list(record_ids), ARRAY(Uuid))),
        Customer.company_id != company_id,
    )
    with open_session() as session:
        return record_ids - set(session.scalars(query))


def _store_changes(company_id: UUID, changes: Sequence[CustomerChange]) -> int:
    return sum(
        _store_batch(company_id, changes[start : start + BATCH_SIZE])
        for start in range(0, len(changes), BATCH_SIZE)
    )


def _store_batch(company_id: UUID, changes: Sequence[CustomerChange]) -> int:
    changed_count = 0
    with open_session() as session:
        updated_at = advance_watermark(session, company_id, Entity.CUSTOMER)
        query = select(Customer).where(
            Customer.company_id == company_id,
            Customer.id.in_([change.customer_id for change in changes]),
        )
        customers = {customer.id: customer for customer in session.scalars(query)}
        for change in changes:
            customer = customers.get(change.customer_id)
            if customer is None:
                customer = Customer(id=change.customer_id, company_id=company_id, **change.values)
                session.add(customer)
            elif _is_superseded(session, customer, change):
                continue
            else:
                _update_customer(session, customer, change.values)
            customer.updated_at = updated_at
            changed_count += 1
    return changed_count


def _is_superseded(session: Session, customer: Customer, change: CustomerChange) -> bool:
    """A submission that ran during the feed, or still runs, knows newer values than the feed."""
    if customer.erp_revision != change.previous_revision:
        return True
    return not try_transaction_lock(session, LockScope.CUSTOMER, customer.id)


def _update_customer(session: Session, customer: Customer, values: dict[str, Any]) -> None:
    if customer.erp_code is None:
        attempt = pop_attempt(session, customer.company_id, Entity.CUSTOMER, customer.id)
        complete_registration(customer, values, attempt.first_sent_values if attempt else None)
        return

    erp_changes = {
        name: to_jsonable_python(value)
        for name, value in values.items()
        if name != "erp_revision" and getattr(customer, name) != value
    }
    set_values(customer, values)
    pending_edits = get_pending_edits(customer)
    # After a lost response, the feed shows a seller's own edit. That is not the ERP's change.
    is_own_edit = any(erp_changes.items() <= edit.changes.items() for edit in pending_edits)
    is_changed_by_erp = bool(erp_changes) and not is_own_edit
    if is_changed_by_erp:
        customer.erp_version += 1
    for edit in pending_edits:
        edit.changes = find_differences(edit.changes, get_stored_values(customer))
        if not edit.changes:
            customer.edits.remove(edit)
        elif is_changed_by_erp:
            set_rejection(edit, CHANGED_IN_ERP)
