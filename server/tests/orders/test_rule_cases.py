"""The cases that the app's test suite reads too."""

import json
from datetime import timedelta
from decimal import Decimal
from pathlib import Path
from uuid import uuid4

import pytest

from mascate.orders.pricing import calculate_line_total, calculate_order_totals
from tests import factories
from tests.sync_requests import build_entry, build_line, build_order_payload, push_entry

CASES = json.loads((Path(__file__).parents[3] / "contracts/order-rule-cases.json").read_text())


def convert_tiers(tiers):
    return [{"min_total": tier["minTotal"], "pct": tier["pct"]} for tier in tiers]


@pytest.mark.parametrize("case", CASES["lineTotals"])
def test_line_total(case):
    line_total = calculate_line_total(
        quantity=case["quantity"], unit_price=case["unitPrice"], discount_pct=case["discountPct"]
    )

    assert line_total == case["expected"]


@pytest.mark.parametrize("case", CASES["policyDiscounts"])
def test_policy_discount(case):
    totals = calculate_order_totals(case["subtotal"], convert_tiers(case["tierDiscounts"]))

    assert totals.policy_discount == case["expected"]


def create_lines(company, price_table, case):
    items = {}
    lines = []
    for index, overrides in enumerate(case["lines"]):
        values = case["line"] | overrides
        price = values.pop("price")
        item_index = values.pop("itemIndex", index)
        if item_index not in items:
            items[item_index] = factories.create_item(company)
            if price:
                minimum = price["minUnitPrice"]
                factories.create_price(price_table, items[item_index], min_unit_price=minimum)
        lines.append(build_line(items[item_index], **values))
    return lines


def create_payment_term_id(company, case):
    terms = {name: factories.create_payment_term(company) for name in ("allowed", "other")}
    if case["policy"]:
        factories.create_policy(
            company,
            min_order_total=case["policy"]["minOrderTotal"],
            tier_discounts=convert_tiers(case["policy"]["tierDiscounts"]),
            payment_term_ids=[terms["allowed"].id],
        )
    return str(terms[case["paymentTerm"]].id) if case["paymentTerm"] else None


@pytest.mark.parametrize("overrides", CASES["orderRules"], ids=lambda case: case["name"])
def test_order_rule(overrides, company, create_client):
    case = CASES["orderRuleDefaults"] | overrides
    days_left = case["priceTableDaysLeft"]
    valid_to = None if days_left is None else company.get_local_date() + timedelta(days_left)
    price_table = factories.create_price_table(company, valid_to=valid_to)
    seller = factories.create_user(
        company,
        max_discount_pct=Decimal(case["maxDiscountPct"]),
        allowed_price_table_ids=[price_table.id] if case["isPriceTableAllowed"] else [],
    )
    payload = build_order_payload(
        factories.create_customer(company, status=case["customerStatus"]),
        price_table,
        create_lines(company, price_table, case),
        paymentTermId=create_payment_term_id(company, case),
    )

    result = push_entry(create_client(seller), build_entry("order", uuid4(), payload))

    assert result["code"] == case["expectedCode"]
