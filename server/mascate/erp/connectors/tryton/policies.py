"""Payment terms and commercial policies.

Tryton has no policy model, so a policy is a product with the policy attribute set.
"""

import re
from collections.abc import Iterator
from decimal import Decimal

from mascate.erp.connector import FeedPage
from mascate.erp.connectors.tryton.money import convert_to_cents
from mascate.erp.connectors.tryton.rpc import Row, TrytonRpc

POLICY_ATTRIBUTE_SET = "Mascate policy"
TIER_PATTERN = re.compile(r"(?P<min_total>\d+(\.\d{1,2})?)\s*:\s*(?P<pct>\d+(\.\d+)?)%?")


def read_payment_terms(rpc: TrytonRpc) -> Iterator[FeedPage]:
    for terms in rpc.search_pages("account.invoice.payment_term", [], ["name", "lines"]):
        yield FeedPage([_build_payment_term(term) for term in terms])


def read_policies(rpc: TrytonRpc) -> Iterator[FeedPage]:
    terms = rpc.search_rows("account.invoice.payment_term", [], ["name"])
    term_codes = {term["name"]: str(term["id"]) for term in terms}
    yield FeedPage([_build_policy(product, term_codes) for product in read_policy_products(rpc)])


def read_policy_products(rpc: TrytonRpc) -> list[Row]:
    return rpc.search_rows(
        "product.product",
        [["template.attribute_set.name", "=", POLICY_ATTRIBUTE_SET]],
        ["code", "name", "attributes"],
    )


def _build_payment_term(term: Row) -> Row:
    # A term without lines is paid at once.
    return {"code": str(term["id"]), "label": term["name"], "installments": len(term["lines"]) or 1}


def _build_policy(product: Row, term_codes: dict[str, str]) -> Row:
    # Text that does not parse is passed on as it is, so the importer reports the policy.
    values = product["attributes"] or {}
    term_names = _split_list(values.get("policy_payment_terms"))
    return {
        "code": product["code"],
        "name": product["name"],
        "isDefault": bool(values.get("policy_is_default")),
        "minOrderTotal": convert_to_cents(values.get("policy_min_order_total")) or 0,
        "paymentTermCodes": [term_codes.get(name, name) for name in term_names],
        "tierDiscounts": [_parse_tier(text) for text in _split_list(values.get("policy_tiers"))],
    }


def _split_list(text: str | None) -> list[str]:
    return [part.strip() for part in (text or "").split(";") if part.strip()]


def _parse_tier(text: str) -> Row | str:
    tier = TIER_PATTERN.fullmatch(text)
    if tier is None:
        return text
    return {"minTotal": convert_to_cents(Decimal(tier["min_total"])), "pct": tier["pct"]}
