from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from mascate.customers.models import Customer, CustomerEdit
from mascate.customers.tax_id import is_valid_tax_id
from mascate.errors import Violation
from mascate.models import JsonObject
from mascate.users.access import list_allowed_price_table_ids
from mascate.users.models import User

CHANGED_IN_ERP = Violation("customer_changed_in_erp")


def build_duplicate_violation(duplicate: Customer) -> Violation:
    params = {"customerId": str(duplicate.id), "customerName": duplicate.name}
    return Violation("tax_id_duplicate", params)


def find_tax_id_violation(
    session: Session, customer: Customer, tax_id: str | None
) -> Violation | None:
    if tax_id is None or not is_valid_tax_id(tax_id):
        return Violation("tax_id_invalid")
    ids_changing_to_tax_id = select(CustomerEdit.customer_id).where(
        CustomerEdit.reject_code.is_(None), CustomerEdit.changes["tax_id"].as_string() == tax_id
    )
    duplicate = session.scalar(
        select(Customer)
        .where(
            Customer.company_id == customer.company_id,
            Customer.id != customer.id,
            ~Customer.is_deleted,
            Customer.reject_code.is_(None),
            (Customer.tax_id == tax_id) | Customer.id.in_(ids_changing_to_tax_id),
        )
        .limit(1)
    )
    return build_duplicate_violation(duplicate) if duplicate else None


def find_price_table_violation(
    session: Session, user: User, changes: JsonObject
) -> Violation | None:
    price_table_id = changes.get("price_table_id")
    if price_table_id and UUID(price_table_id) not in list_allowed_price_table_ids(session, user):
        return Violation("price_table_not_allowed")
    return None


def find_customer_violation(
    session: Session, user: User, customer: Customer, changes: JsonObject
) -> Violation | None:
    """Check only the fields in `changes`. The caller holds the customer watermark lock."""
    if "tax_id" in changes:
        violation = find_tax_id_violation(session, customer, changes["tax_id"])
        if violation:
            return violation
    return find_price_table_violation(session, user, changes)
