"""How a customer appears to a user, given the edits that are pending or were rejected."""

from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.orm import Session

from mascate.customers.models import Customer, CustomerEdit
from mascate.customers.schemas import CustomerRecord
from mascate.models import JsonObject
from mascate.users.models import User


def merge_pending_changes(customer: Customer) -> JsonObject:
    edits = customer.pending_edits
    return {field: value for edit in edits for field, value in edit.changes.items()}


def is_visible_to(customer: Customer, user: User) -> bool:
    if customer.company_id != user.company_id or customer.is_deleted:
        return False
    return customer.reject_code is None or customer.created_by == user.id


def describe_rejected_edit(edit: CustomerEdit) -> JsonObject:
    return {
        "reject_code": edit.reject_code,
        "reject_params": edit.reject_params,
        "reject_reason": edit.reject_reason,
        "rejected_at": edit.rejected_at,
        "rejected_changes": {to_camel(field): value for field, value in edit.changes.items()},
    }


def build_customer_record(customer: Customer, user: User) -> CustomerRecord | None:
    if not is_visible_to(customer, user):
        return None
    overrides = merge_pending_changes(customer)
    own_edit = customer.find_edit(user.id)
    if own_edit and own_edit.reject_code and not customer.reject_code:
        overrides |= describe_rejected_edit(own_edit)

    record = CustomerRecord.model_validate(customer)
    if overrides:
        record = CustomerRecord.model_validate(record.model_dump(by_alias=False) | overrides)
    if record.reject_code:
        record.sync_state = "rejected"
    return record


def find_customer_record(session: Session, user: User, customer_id: UUID) -> CustomerRecord | None:
    customer = session.scalar(
        select(Customer).where(Customer.company_id == user.company_id, Customer.id == customer_id)
    )
    return build_customer_record(customer, user) if customer else None
