"""Reads customers from parties."""

import json
from collections.abc import Iterator
from hashlib import sha256
from uuid import UUID

from mascate.erp.connector import FeedPage
from mascate.erp.connectors.tryton.money import convert_to_cents
from mascate.erp.connectors.tryton.policies import read_policy_products
from mascate.erp.connectors.tryton.rpc import Row, TrytonRpc

CUSTOMER_CATEGORY = "Mascate customer"
BLOCKED_CATEGORY = "Mascate blocked"
CUSTOMER_DOMAIN = [["categories.name", "=", CUSTOMER_CATEGORY]]
PARTY_FIELDS = [
    "code",
    "name",
    "categories.name",
    "credit_limit_amount",
    "sale_price_list",
    "identifiers.type",
    "identifiers.code_compact",
    "contact_mechanisms.type",
    "contact_mechanisms.value",
    "addresses.party_name",
    "addresses.street_name",
    "addresses.street_unstructured",
    "addresses.building_number",
    "addresses.city",
    "addresses.postal_code",
    "addresses.subdivision.code",
]
TAX_ID_TYPES = ("br_vat", "br_cpf")
EMAIL_TYPES = ("email",)
PHONE_TYPES = ("mobile", "phone")


def read_customers(rpc: TrytonRpc) -> Iterator[FeedPage]:
    policies = read_policy_products(rpc)
    for parties in rpc.search_pages("party.party", CUSTOMER_DOMAIN, PARTY_FIELDS):
        yield FeedPage([build_customer(party, policies) for party in parties])


def build_customer(party: Row, policies: list[Row]) -> Row:
    address = get_main_address(party)
    subdivision = address.get("subdivision.")
    category_names = {category["name"] for category in party["categories."]}
    policy_codes = [policy["code"] for policy in policies if policy["name"] in category_names]
    customer = {
        "id": _parse_uuid(party["code"]),
        # Users can change a party's code, but not its id.
        "code": str(party["id"]),
        "legalName": party["name"],
        "tradeName": address.get("party_name"),
        "taxId": find_by_type(party["identifiers."], TAX_ID_TYPES).get("code_compact"),
        "email": find_by_type(party["contact_mechanisms."], EMAIL_TYPES).get("value"),
        "phone": find_by_type(party["contact_mechanisms."], PHONE_TYPES).get("value"),
        "street": address.get("street_name") or address.get("street_unstructured"),
        "number": address.get("building_number"),
        "city": address.get("city"),
        "state": subdivision["code"].rpartition("-")[2] if subdivision else None,
        "postalCode": address.get("postal_code"),
        "priceTableCode": str(party["sale_price_list"]) if party["sale_price_list"] else None,
        "policyCode": policy_codes[0] if policy_codes else None,
        "creditLimit": convert_to_cents(party["credit_limit_amount"]),
        "isBlocked": BLOCKED_CATEGORY in category_names,
    }
    # write_date misses changes to addresses and contacts, so the version is a hash.
    return customer | {"version": sha256(json.dumps(customer).encode()).hexdigest()}


def get_customer_category(rpc: TrytonRpc) -> Row:
    return rpc.get_required_row("party.category", [["name", "=", CUSTOMER_CATEGORY]], ["id"])


def get_main_address(party: Row) -> Row:
    return next(iter(party["addresses."]), {})


def find_by_type(rows: list[Row], types: tuple[str, ...]) -> Row:
    """Return the first row of one of `types`, or an empty row."""
    return next((row for row in rows if row["type"] in types), {})


def _parse_uuid(party_code: str) -> str | None:
    try:
        return str(UUID(party_code))
    except ValueError:
        return None
