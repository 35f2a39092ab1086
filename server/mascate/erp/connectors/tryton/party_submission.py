"""Creates and edits parties. Each change is one call, and therefore one transaction."""

import re
from typing import Any
from uuid import UUID

from mascate.erp.connectors.tryton.parties import (
    EMAIL_TYPES,
    PARTY_FIELDS,
    PHONE_TYPES,
    TAX_ID_TYPES,
    build_customer,
    find_by_type,
    get_customer_category,
    get_main_address,
)
from mascate.erp.connectors.tryton.policies import read_policy_products
from mascate.erp.connectors.tryton.rpc import Domain, Row, TrytonRpc, TrytonUserError
from mascate.erp.errors import ErpConflictError, ErpRejectionError
from mascate.erp.records import CustomerDetails, CustomerRecord, CustomerSubmission

CPF_LENGTH = 11
EMPTY_PARTY: Row = {"addresses.": [], "identifiers.": [], "contact_mechanisms.": []}


def create_party(rpc: TrytonRpc, customer_id: UUID, customer: CustomerSubmission) -> CustomerRecord:
    """Create the party under the customer's UUID: Tryton keeps party codes unique."""
    domain = [["code", "=", str(customer_id)]]
    if party := _find_party(rpc, domain):
        return _build_record(rpc, party)

    values = _build_party_values(rpc, customer, EMPTY_PARTY) | {
        "code": str(customer_id),
        "categories": [["add", [get_customer_category(rpc)["id"]]]],
    }
    try:
        rpc.call("party.party", "create", [values])
    except TrytonUserError as error:
        # An earlier request that timed out may have taken the code meanwhile.
        if _find_party(rpc, domain) is None:
            raise ErpRejectionError(str(error)) from error
    return _build_record(rpc, rpc.get_required_row("party.party", domain, PARTY_FIELDS))


def update_party(rpc: TrytonRpc, party_id: int, customer: CustomerSubmission) -> CustomerRecord:
    domain = [["id", "=", party_id]]
    party = _find_party(rpc, domain)
    if party is None:
        raise ErpRejectionError(f"Customer {party_id} no longer exists in Tryton.")
    current = _build_record(rpc, party)
    if _normalize_details(current) == _normalize_details(customer):
        return current
    if current.version != customer.base_version:
        raise ErpConflictError(f"Customer {party_id} was changed in Tryton.")

    try:
        rpc.call("party.party", "write", [party_id], _build_party_values(rpc, customer, party))
    except TrytonUserError as error:
        raise ErpRejectionError(str(error)) from error
    return _build_record(rpc, rpc.get_required_row("party.party", domain, PARTY_FIELDS))


def _find_party(rpc: TrytonRpc, domain: Domain) -> Row | None:
    return next(iter(rpc.search_rows("party.party", domain, PARTY_FIELDS)), None)


def _build_record(rpc: TrytonRpc, party: Row) -> CustomerRecord:
    return CustomerRecord.model_validate(build_customer(party, read_policy_products(rpc)))


def _normalize_details(customer: CustomerDetails) -> Row:
    """Tryton may reformat a phone number and add the country code."""
    details = customer.model_dump(include=set(CustomerDetails.model_fields))
    return details | {"phone": re.sub(r"^\+55|\D", "", customer.phone or "")}


def _build_party_values(rpc: TrytonRpc, customer: CustomerDetails, party: Row) -> Row:
    tax_id_type = "br_cpf" if len(customer.tax_id or "") == CPF_LENGTH else "br_vat"
    identifier = find_by_type(party["identifiers."], TAX_ID_TYPES)
    email = find_by_type(party["contact_mechanisms."], EMAIL_TYPES)
    phone = find_by_type(party["contact_mechanisms."], PHONE_TYPES)
    identifier_values = {"type": tax_id_type, "code": customer.tax_id}
    email_values = {"type": "email", "value": customer.email}
    phone_values = {"type": phone.get("type", "phone"), "value": customer.phone}
    address = get_main_address(party)
    return {
        "name": customer.legal_name,
        "sale_price_list": int(customer.price_table_code) if customer.price_table_code else None,
        "addresses": _build_actions(address, _build_address_values(rpc, customer, address)),
        "identifiers": _build_actions(identifier, identifier_values if customer.tax_id else None),
        "contact_mechanisms": [
            *_build_actions(email, email_values if customer.email else None),
            *_build_actions(phone, phone_values if customer.phone else None),
        ],
    }


def _build_address_values(rpc: TrytonRpc, customer: CustomerDetails, address: Row) -> Row:
    values: Row = {
        "party_name": customer.trade_name,
        "city": customer.city,
        "postal_code": customer.postal_code,
        "subdivision": None,
    }
    # Tryton holds a street either as free text or as name and number, never both.
    if address.get("street_unstructured") and not customer.number:
        values["street_unstructured"] = customer.street
    else:
        values |= {
            "street_unstructured": None,
            "street_name": customer.street,
            "building_number": customer.number,
        }
    if customer.state:
        subdivisions = rpc.search_rows(
            "country.subdivision", [["code", "=", f"BR-{customer.state}"]], ["country"]
        )
        if not subdivisions:
            raise ErpRejectionError(f"Tryton does not know the state {customer.state}.")
        values |= {"country": subdivisions[0]["country"], "subdivision": subdivisions[0]["id"]}
    return values


def _build_actions(row: Row, values: Row | None) -> list[list[Any]]:
    """Return the One2Many actions that turn `row`, which may be empty, into `values`."""
    if values is None:
        return [["delete", [row["id"]]]] if row else []
    return [["write", [row["id"]], values]] if row else [["create", [values]]]
