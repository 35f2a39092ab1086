"""Imports customers in short transactions, because pushes wait for the customer watermark."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import select
from sqlalchemy.orm import Session

from mascate.customers.models import Customer
from mascate.customers.rules import CHANGED_IN_ERP
from mascate.customers.service import find_differences, get_stored_values, set_rejection
from mascate.database import open_session
from mascate.erp.connector import ErpConnector, Feed
from mascate.erp.customer_values import (
    build_erp_values,
    complete_registration,
    set_values,
)
from mascate.erp.feeds.codes import CodeIndex
from mascate.erp.feeds.customer_matching import match_customers
from mascate.erp.feeds.snapshot import read_snapshot
from mascate.erp.locks import LockScope, try_transaction_lock
from mascate.erp.records import CustomerRecord
from mascate.erp.schemas import FeedReport
from mascate.erp.submissions.attempts import pop_attempt
from mascate.sync.models import Entity
from mascate.sync.watermark import advance_watermark

BATCH_SIZE = 100
# Phones do not get these, so a change to them alone conflicts with no edit.
UNSERVED_COLUMNS = ("erp_revision", "unknown_price_table_code")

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
    stored_codes = {each["id"]: each["erp_code"] for each in stored_customers.values()}
    records_by_id = match_customers(company_id, list(snapshot.rows.values()), stored_codes)
    changes = _find_changes(company_id, records_by_id, stored_customers)
    report = snapshot.build_report(Feed.CUSTOMERS)
    report.changed_count = _store_changes(company_id, changes)
    if snapshot.can_infer_deletions():
        missing_customers = [
            customer
            for customer_id, customer in stored_customers.items()
            if customer["erp_code"] and customer_id not in records_by_id
        ]
        deletions = [
            CustomerChange(customer["id"], {"is_deleted": True}, customer["erp_revision"])
            for customer in missing_customers
            if not customer["is_deleted"] and (customer["erp_code"],) not in snapshot.skipped_keys
        ]
        report.deleted_count = _store_changes(company_id, deletions)
    return report


def _read_stored_customers(company_id: UUID) -> dict[UUID, StoredCustomer]:
    with open_session() as session:
        rows = session.execute(select(Customer.__table__).where(Customer.company_id == company_id))
        return {row["id"]: dict(row) for row in rows.mappings()}


def _find_changes(
    company_id: UUID,
    records_by_id: dict[UUID, CustomerRecord],
    stored_customers: dict[UUID, StoredCustomer],
) -> list[CustomerChange]:
    codes = CodeIndex(company_id)
    changes = []
    for customer_id, record in records_by_id.items():
        stored = stored_customers.get(customer_id, {})
        values = build_erp_values(record, codes)
        if not stored or find_differences(values, stored):
            changes.append(CustomerChange(customer_id, values, stored.get("erp_revision")))
    return changes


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
        if name not in UNSERVED_COLUMNS and getattr(customer, name) != value
    }
    set_values(customer, values)
    pending_edits = customer.pending_edits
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
