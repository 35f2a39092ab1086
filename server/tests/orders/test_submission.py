from uuid import uuid4

import pytest

from mascate.sync.models import Entity
from tests import factories
from tests.sync_requests import build_customer_entry, build_line, pull_records, push_entry

TIERS = [{"min_total": 100_000, "pct": "3"}]


def test_submission_keeps_edited_unit_price(seller_client, build_order_entry, item):
    line = build_line(item, quantity="5", unitPrice=900, isPriceEdited=True)

    record = push_entry(seller_client, build_order_entry(lines=[line]))["record"]

    assert (record["status"], record["total"], record["lines"]) == ("submitted", 4500, [line])


def test_submission_enqueues_erp_task(seller_client, build_order_entry, company, enqueued_tasks):
    entry = build_order_entry()

    push_entry(seller_client, entry)

    assert enqueued_tasks == [
        ("mascate.erp.tasks.submit_order", (str(company.id), entry["recordId"]))
    ]


def test_submission_gets_policy_discount(seller_client, build_order_entry, company, item):
    factories.create_policy(company, tier_discounts=TIERS)
    entry = build_order_entry(lines=[build_line(item, quantity="120")], total=116_400)

    record = push_entry(seller_client, entry)["record"]

    assert (record["policyDiscountPct"], record["policyDiscount"]) == ("3", 3600)


def test_changed_tier_rejects_instead_of_repricing(seller_client, build_order_entry, company, item):
    factories.create_policy(company, tier_discounts=TIERS)

    result = push_entry(seller_client, build_order_entry(lines=[build_line(item, quantity="120")]))

    assert (result["code"], result["params"]) == ("total_changed", {"total": 116_400})
    assert result["record"]["total"] == 120_000


def test_customer_policy_overrides_default(seller_client, build_order_entry, company, customer):
    factories.create_policy(company)
    policy = factories.create_policy(company, is_default=False, min_order_total=50_000)
    factories.update_record(customer, policy_id=policy.id)

    result = push_entry(seller_client, build_order_entry())

    assert (result["code"], result["params"]) == ("below_minimum_order", {"minOrderTotal": 50_000})


def test_rejected_order_is_stored_with_its_lines(seller_client, build_order_entry, item):
    line = build_line(item, unitPrice=750)

    push_entry(seller_client, build_order_entry(lines=[line]))

    [record] = pull_records(seller_client, "order")
    assert (record["status"], record["lines"]) == ("rejected", [line])
    assert record["rejectParams"] == {"itemName": "Rice 5kg", "minUnitPrice": 800}


def test_rejected_order_is_not_sent_to_erp(seller_client, build_order_entry, enqueued_tasks):
    push_entry(seller_client, build_order_entry(lines=[]))

    assert enqueued_tasks == []


def test_inactive_item_is_not_priced(seller_client, build_order_entry, item):
    factories.update_record(item, Entity.ITEM, is_deleted=True)

    assert push_entry(seller_client, build_order_entry())["code"] == "item_not_priced"


def test_order_for_unknown_customer_is_rejected(seller_client, build_order_entry):
    result = push_entry(seller_client, build_order_entry(customerId=str(uuid4())))

    assert (result["code"], result["record"]["status"]) == ("customer_not_found", "rejected")


def test_order_for_rejected_customer_names_that_reason(seller_client, build_order_entry):
    customer_entry = build_customer_entry(taxId="123")
    push_entry(seller_client, customer_entry)

    result = push_entry(seller_client, build_order_entry(customerId=customer_entry["recordId"]))

    assert result["code"] == "customer_rejected"
    assert result["params"] == {"customerRejectCode": "tax_id_invalid"}


def test_order_with_501_lines_is_rejected(seller_client, build_order_entry, item):
    result = push_entry(seller_client, build_order_entry(lines=[build_line(item)] * 501))

    assert (result["code"], len(result["record"]["lines"])) == ("too_many_lines", 501)


@pytest.mark.parametrize(("length", "expected_code"), [(2000, None), (2001, "notes_too_long")])
def test_notes_limit(seller_client, build_order_entry, length, expected_code):
    assert push_entry(seller_client, build_order_entry(notes="x" * length))["code"] == expected_code


@pytest.mark.parametrize("quantity", ["1000000.001", "-1"])
def test_quantity_out_of_range_is_rejected(seller_client, build_order_entry, item, quantity):
    line = build_line(item, quantity=quantity, lineTotal=0)

    assert push_entry(seller_client, build_order_entry(lines=[line]))["code"] == "quantity_invalid"


def test_nul_character_in_notes_is_dropped(seller_client, build_order_entry):
    result = push_entry(seller_client, build_order_entry(notes="Back\x00 door '; 🚚"))

    assert result["record"]["notes"] == "Back door '; 🚚"
