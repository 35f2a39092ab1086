"""Moves values between an ERP customer record and the stored customer with its edits."""

from typing import Any

from mascate.catalog.models import CommercialPolicy, PriceTable
from mascate.customers.models import Customer, CustomerEdit, CustomerStatus
from mascate.customers.service import find_differences, get_stored_values, set_rejection
from mascate.customers.tax_id import normalize_tax_id
from mascate.erp.feeds.codes import CodeIndex
from mascate.erp.records import CustomerDetails, CustomerRecord
from mascate.errors import Violation
from mascate.models import JsonObject

TEXT_COLUMNS = [name for name in CustomerDetails.model_fields if name != "price_table_code"]


def build_erp_values(record: CustomerRecord, codes: CodeIndex) -> dict[str, Any]:
    """Return the customer's column values. An unknown price table or policy counts as none."""
    price_table_id = codes.find_id(PriceTable, record.price_table_code)
    return {
        **record.model_dump(include=set(TEXT_COLUMNS), by_alias=False),
        "tax_id": normalize_tax_id(record.tax_id or "") or None,
        "price_table_id": price_table_id,
        "unknown_price_table_code": None if price_table_id else record.price_table_code,
        "policy_id": codes.find_id(CommercialPolicy, record.policy_code),
        "credit_limit": record.credit_limit,
        "status": CustomerStatus.BLOCKED if record.is_blocked else CustomerStatus.ACTIVE,
        "erp_code": record.code,
        "erp_revision": record.version,
        "is_deleted": False,
    }


def set_values(customer: Customer, values: dict[str, Any]) -> None:
    for name, value in values.items():
        setattr(customer, name, value)


def complete_registration(
    customer: Customer, erp_values: dict[str, Any], first_sent_values: JsonObject | None
) -> None:
    """Take the ERP's values. What the seller changed after the first attempt becomes an edit."""
    seller_values = get_stored_values(customer)
    later_changes = find_differences(seller_values, first_sent_values or seller_values)
    set_values(customer, erp_values)
    if changes := find_differences(later_changes, get_stored_values(customer)):
        edit = CustomerEdit(author_id=customer.created_by, changes=changes)
        # A rejection that arrived meanwhile is of those changes, not of the registration.
        if customer.reject_code:
            set_rejection(edit, Violation(customer.reject_code, customer.reject_params or {}))
        customer.edits = [edit]
    set_rejection(customer, None)
