"""Sends registrations and edits to the ERP."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from mascate.catalog.models import PriceTable
from mascate.customers.models import Customer
from mascate.customers.rules import CHANGED_IN_ERP, build_duplicate_violation
from mascate.customers.service import find_differences, get_stored_values, set_rejection
from mascate.database import open_session
from mascate.erp.connections import open_company_connector, record_import_request
from mascate.erp.customer_values import (
    TEXT_COLUMNS,
    build_erp_values,
    complete_registration,
    set_values,
)
from mascate.erp.errors import ErpConflictError, ErpRejectionError
from mascate.erp.feeds.codes import CodeIndex
from mascate.erp.locks import LockScope, try_lock
from mascate.erp.records import CustomerRecord, CustomerSubmission
from mascate.erp.submissions.attempts import pop_attempt, retry_on_failure, start_attempt
from mascate.errors import Violation
from mascate.models import JsonObject
from mascate.sync.models import Entity
from mascate.sync.watermark import advance_watermark


@dataclass(frozen=True)
class CustomerRequest:
    company_id: UUID
    customer_id: UUID
    # The author of the edit, or None for a registration.
    author_id: UUID | None
    values: JsonObject
    submission: CustomerSubmission


def send_customer(company_id: UUID, customer_id: UUID) -> None:
    """Send the customer's registration, then its edits one at a time, until none is due."""
    with try_lock(LockScope.CUSTOMER, customer_id) as is_locked:
        while is_locked and (request := _start_request(company_id, customer_id)):
            with retry_on_failure(company_id, Entity.CUSTOMER, customer_id):
                _send_request(request)


def _send_request(request: CustomerRequest) -> None:
    try:
        with open_company_connector(request.company_id) as connector:
            record = connector.submit_customer(request.customer_id, request.submission)
    except ErpRejectionError as rejection:
        _store_rejection(request, rejection)
    else:
        _store_acceptance(request, record)


def _start_request(company_id: UUID, customer_id: UUID) -> CustomerRequest | None:
    with open_session() as session:
        customer = session.scalar(select(Customer).filter_by(company_id=company_id, id=customer_id))
        if customer is None:
            return None
        edit = next(iter(customer.pending_edits), None)
        is_registration = customer.erp_code is None and customer.reject_code is None
        if not (is_registration or edit):
            return None
        attempt = start_attempt(session, company_id, Entity.CUSTOMER, customer_id)
        if attempt is None:
            return None

        values = get_stored_values(customer) | (edit.changes if edit else {})
        if is_registration and attempt.first_sent_values is None:
            attempt.first_sent_values = values
        submission = _build_submission(session, customer, values)
        author_id = edit.author_id if edit else None
        return CustomerRequest(company_id, customer_id, author_id, values, submission)


def _build_submission(
    session: Session, customer: Customer, values: JsonObject
) -> CustomerSubmission:
    price_table_code = customer.unknown_price_table_code
    if table_id := values["price_table_id"]:
        price_table_code = session.get_one(PriceTable, UUID(table_id)).erp_code
    return CustomerSubmission(
        code=customer.erp_code,
        base_version=customer.erp_revision,
        price_table_code=price_table_code,
        **{name: values[name] for name in TEXT_COLUMNS},
    )


def _store_acceptance(request: CustomerRequest, record: CustomerRecord) -> None:
    erp_values = build_erp_values(record, CodeIndex(request.company_id))
    with open_session() as session:
        customer = _lock_customer(session, request)
        attempt = pop_attempt(session, request.company_id, Entity.CUSTOMER, customer.id)
        if request.author_id:
            _complete_edit(customer, request, erp_values)
        elif duplicate := _find_other_customer(session, customer, record.code):
            set_rejection(customer, build_duplicate_violation(duplicate))
        else:
            first_sent_values = attempt.first_sent_values if attempt else request.values
            complete_registration(customer, erp_values, first_sent_values)


def _find_other_customer(session: Session, customer: Customer, erp_code: str) -> Customer | None:
    """Some ERPs answer a registration with the customer that already has its tax ID."""
    query = select(Customer).filter_by(company_id=customer.company_id, erp_code=erp_code)
    return session.scalar(query.where(Customer.id != customer.id))


def _complete_edit(customer: Customer, request: CustomerRequest, erp_values: JsonObject) -> None:
    later_changes = _find_later_changes(customer, request)
    set_values(customer, erp_values)
    edit = customer.find_edit(request.author_id)
    if edit and later_changes:
        edit.changes = later_changes
    elif edit:
        customer.edits.remove(edit)


def _store_rejection(request: CustomerRequest, rejection: ErpRejectionError) -> None:
    with open_session() as session:
        customer = _lock_customer(session, request)
        pop_attempt(session, request.company_id, Entity.CUSTOMER, customer.id)
        rejected_record = customer.find_edit(request.author_id) if request.author_id else customer
        # The rejection is of older values, so the newer ones get their own attempt.
        if rejected_record is None or _find_later_changes(customer, request):
            return
        if isinstance(rejection, ErpConflictError):
            set_rejection(rejected_record, CHANGED_IN_ERP)
            # Another edit would conflict too, until an import brings the ERP's version.
            record_import_request(session, request.company_id)
        else:
            set_rejection(rejected_record, Violation("erp_rejected"))
            rejected_record.reject_reason = str(rejection)


def _lock_customer(session: Session, request: CustomerRequest) -> Customer:
    updated_at = advance_watermark(session, request.company_id, Entity.CUSTOMER)
    customer = session.get_one(Customer, request.customer_id)
    customer.updated_at = updated_at
    return customer


def _find_later_changes(customer: Customer, request: CustomerRequest) -> JsonObject:
    """Return what the seller changed while `request` was in flight."""
    edit = customer.find_edit(request.author_id)
    current_values = get_stored_values(customer) | (edit.changes if edit else {})
    return find_differences(current_values, request.values)
