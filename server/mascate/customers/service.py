from uuid import UUID

from sqlalchemy.orm import Session

from mascate.customers.models import Customer, CustomerEdit, Rejectable
from mascate.customers.records import is_visible_to, merge_pending_changes
from mascate.customers.rules import (
    CHANGED_IN_ERP,
    find_customer_violation,
    find_price_table_violation,
)
from mascate.customers.schemas import CustomerChanges, CustomerPayload, CustomerValues
from mascate.errors import INVALID_PAYLOAD, Violation
from mascate.models import JsonObject, get_current_time
from mascate.sync.models import Entity
from mascate.sync.watermark import advance_watermark
from mascate.users.models import User

# Values and changes are dictionaries of JSON values by column name.


def clean_changes(changes: JsonObject) -> JsonObject:
    """Raises `ValidationError` if a value in `changes` is outside its limits."""
    return CustomerChanges(**changes).model_dump(mode="json", by_alias=False, exclude_unset=True)


def get_stored_values(customer: Customer) -> JsonObject:
    return CustomerValues.model_validate(customer).model_dump(mode="json", by_alias=False)


def find_differences(values: JsonObject, base_values: JsonObject) -> JsonObject:
    return {field: value for field, value in values.items() if value != base_values[field]}


def assign_values(customer: Customer, values: JsonObject) -> None:
    for field, value in values.items():
        setattr(customer, field, UUID(value) if field == "price_table_id" and value else value)


def set_rejection(record: Rejectable, violation: Violation | None) -> None:
    record.reject_code = violation.code if violation else None
    record.reject_params = violation.params if violation else None
    record.reject_reason = None
    record.rejected_at = get_current_time() if violation else None


def store_edit(
    customer: Customer, user: User, changes: JsonObject, violation: Violation | None
) -> None:
    """Replace the edit of `user`, keeping the changes of it that are still pending."""
    edit = customer.find_edit(user.id)
    if edit is None:
        edit = CustomerEdit(author_id=user.id, changes={})
        customer.edits.append(edit)
    pending_changes = merge_pending_changes(customer)
    earlier_fields = [] if edit.reject_code else list(edit.changes)
    earlier_changes = {field: pending_changes[field] for field in earlier_fields}
    edit.changes = earlier_changes | changes
    edit.created_at = get_current_time()
    set_rejection(edit, violation)


def discard_rejected_edit(customer: Customer, user: User) -> None:
    edit = customer.find_edit(user.id)
    if edit and edit.reject_code:
        customer.edits.remove(edit)


def register_customer(
    session: Session, user: User, customer: Customer, values: JsonObject
) -> Violation | None:
    """Store a new or corrected registration. A rejected one is stored too, with the reason."""
    values = clean_changes({"tax_id": None} | values)
    violation = find_customer_violation(session, user, customer, values)
    if violation and find_price_table_violation(session, user, values):
        values["price_table_id"] = None
    assign_values(customer, values)
    set_rejection(customer, violation)
    customer.edits.clear()
    session.add(customer)
    return violation


def edit_customer(
    session: Session, user: User, customer: Customer, payload: CustomerPayload
) -> Violation | None:
    current_values = get_stored_values(customer) | merge_pending_changes(customer)
    # Unchanged values are not validated, and cleaning can make a changed value equal again.
    raw_changes = find_differences(payload.get_edited_values(), current_values)
    changes = find_differences(clean_changes(raw_changes), current_values)
    if changes and (payload.erp_version or 0) != customer.erp_version:
        violation: Violation | None = CHANGED_IN_ERP
    else:
        violation = find_customer_violation(session, user, customer, changes)

    if violation or (changes and customer.erp_code):
        store_edit(customer, user, changes, violation)
    else:
        assign_values(customer, changes)
        discard_rejected_edit(customer, user)
    return violation


def save_customer(
    session: Session, user: User, customer_id: UUID, payload: CustomerPayload
) -> Violation | None:
    """Apply a pushed customer and return the rule that rejects it, if any."""
    updated_at = advance_watermark(session, user.company_id, Entity.CUSTOMER)
    customer = session.get(Customer, customer_id) or Customer(
        id=customer_id, company_id=user.company_id, created_by=user.id
    )
    if not is_visible_to(customer, user):
        return INVALID_PAYLOAD

    is_registration = customer not in session or customer.reject_code is not None
    customer.updated_at = updated_at
    if is_registration:
        return register_customer(session, user, customer, payload.get_values())
    return edit_customer(session, user, customer, payload)
