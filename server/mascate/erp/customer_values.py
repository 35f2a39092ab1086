"""Moves values between an ERP customer record and the stored customer with its edits."""

from typing import Any

from pydantic_core import to_jsonable_python

from mascate.catalog.models import CommercialPolicy, PriceTable
from mascate.customers.models import Customer, CustomerEdit, CustomerStatus, Rejectable
from mascate.erp.feeds.codes import CodeIndex
from mascate.erp.records import CustomerDetails, CustomerRecord
from mascate.models import JsonObject, get_current_time

TEXT_COLUMNS = [name for name in CustomerDetails.model_fields if name != "price_table_code"]
EDITABLE_COLUMNS = [*TEXT_COLUMNS, "price_table_id"]


def build_erp_values(record: CustomerRecord, codes: CodeIndex) -> dict[str, Any]:
    """Return the customer's column values. An unknown price table or policy counts as none."""
    return {
        **record.model_dump(include=set(TEXT_COLUMNS), by_alias=False),
        "tax_id": normalize_tax_id(record.tax_id),
        "price_table_id": codes.find_id(PriceTable, record.price_table_code),
        "policy_id": codes.find_id(CommercialPolicy, record.policy_code),
        "credit_limit": record.credit_limit,
        "status": CustomerStatus.BLOCKED if record.is_blocked else CustomerStatus.ACTIVE,
        "erp_code": record.code,
        "erp_revision": record.version,
        "is_deleted": False,
    }


def normalize_tax_id(tax_id: str | None) -> str | None:
    return "".join(filter(str.isalnum, tax_id or "")).upper() or None


def get_editable_values(customer: Customer) -> JsonObject:
    """Return the editable columns in the form of `CustomerEdit.changes`."""
    return {name: to_jsonable_python(getattr(customer, name)) for name in EDITABLE_COLUMNS}


def find_differences(values: JsonObject, baseline: JsonObject) -> JsonObject:
    return {name: value for name, value in values.items() if baseline.get(name) != value}


def get_pending_edits(customer: Customer) -> list[CustomerEdit]:
    return [edit for edit in customer.edits if edit.reject_code is None]


def set_values(customer: Customer, values: dict[str, Any]) -> None:
    for name, value in values.items():
        setattr(customer, name, value)


def set_rejection(record: Rejectable, code: str, reason: str | None = None) -> None:
    record.reject_code = code
    record.reject_params = {}
    record.reject_reason = reason
    record.rejected_at = get_current_time()


def complete_registration(
    customer: Customer, erp_values: dict[str, Any], first_sent_values: JsonObject | None
) -> None:
    """Take the ERP's values. What the seller changed after the first attempt becomes an edit."""
    seller_values = get_editable_values(customer)
    later_changes = find_differences(seller_values, first_sent_values or seller_values)
    was_rejected = customer.reject_code is not None
    set_values(customer, erp_values)
    customer.reject_code = customer.reject_params = None
    customer.reject_reason = customer.rejected_at = None
    changes = find_differences(later_changes, get_editable_values(customer))
    if changes and not was_rejected:
        customer.edits.append(CustomerEdit(author_id=customer.created_by, changes=changes))
