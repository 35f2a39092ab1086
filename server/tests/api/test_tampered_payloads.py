from types import SimpleNamespace

import pytest

from tests import factories
from tests.sync_requests import (
    build_customer_edit_entry,
    build_customer_entry,
    build_entry,
    build_line,
    pull_records,
    push_entry,
)


@pytest.fixture
def foreign():
    """Records of another company."""
    company = factories.create_company()
    price_table = factories.create_price_table(company)
    item = factories.create_item(company)
    factories.create_price(price_table, item)
    return SimpleNamespace(
        price_table=price_table,
        item=item,
        customer=factories.create_customer(company),
        payment_term=factories.create_payment_term(company),
        policy=factories.create_policy(company, tier_discounts=[{"min_total": 0, "pct": "50"}]),
    )


def select_fields(record, names):
    return {name: record[name] for name in names}


@pytest.mark.parametrize(
    ("field", "record_name", "expected_code"),
    [
        ("customerId", "customer", "customer_not_found"),
        ("priceTableId", "price_table", "price_table_not_allowed"),
        ("paymentTermId", "payment_term", "payment_term_not_allowed"),
    ],
)
def test_foreign_id_rejects_order(
    manager_client, build_order_entry, foreign, field, record_name, expected_code
):
    entry = build_order_entry(**{field: str(getattr(foreign, record_name).id)})

    assert push_entry(manager_client, entry)["code"] == expected_code


def test_foreign_item_rejects_order(seller_client, build_order_entry, foreign):
    entry = build_order_entry(lines=[build_line(foreign.item)])

    assert push_entry(seller_client, entry)["code"] == "item_not_priced"


def test_policy_cannot_be_chosen(seller_client, build_order_entry, foreign):
    entry = build_order_entry(policyId=str(foreign.policy.id), policyDiscount=1000, total=1000)

    result = push_entry(seller_client, entry)

    assert (result["code"], result["params"]) == ("total_changed", {"total": 2000})


def test_lowered_total_is_rejected(seller_client, build_order_entry, item):
    entry = build_order_entry(lines=[build_line(item, lineTotal=1)])

    assert push_entry(seller_client, entry)["code"] == "total_changed"


def test_lowered_list_price_does_not_lower_minimum(seller_client, build_order_entry, item):
    line = build_line(item, listUnitPrice=1, unitPrice=1, minUnitPrice=0)

    result = push_entry(seller_client, build_order_entry(lines=[line]))

    assert result["code"] == "price_below_minimum"


def test_derived_amounts_are_recomputed(seller_client, build_order_entry, item):
    entry = build_order_entry(lines=[build_line(item, lineTotal=1)], policyDiscount=5, total=2000)

    record = push_entry(seller_client, entry)["record"]

    assert (record["subtotal"], record["policyDiscount"]) == (2000, 0)
    assert record["lines"][0]["lineTotal"] == 2000


def test_item_code_and_names_come_from_catalog(seller_client, build_order_entry, item):
    line = build_line(item, itemCode="EXPENSIVE", itemName="Caviar")

    record = push_entry(seller_client, build_order_entry(lines=[line], customerName="X"))["record"]

    assert record["customerName"] == "Mercado Central Ltda"
    assert record["lines"][0]["itemCode"] == item.erp_code
    assert record["lines"][0]["itemName"] == "Rice 5kg"


def test_server_owned_order_fields_are_ignored(seller_client, build_order_entry, seller, manager):
    values = {"sellerId": str(manager.id), "erpNumber": "1", "receivedAt": "2027-03-10T12:00:00Z"}

    record = push_entry(seller_client, build_order_entry(**values))["record"]

    expected = {"sellerId": str(seller.id), "erpNumber": None, "receivedAt": None}
    assert select_fields(record, values) == expected


def test_order_status_cannot_be_set(seller_client, build_order_entry):
    result = push_entry(seller_client, build_order_entry(status="invoiced"))

    assert (result["code"], result["record"]) == ("invalid_payload", None)


@pytest.mark.parametrize("op", ["upsert", "delete"])
@pytest.mark.parametrize("caller", ["other_seller_client", "manager_client", "foreign_client"])
def test_draft_of_another_user_is_untouched(request, seller_client, build_order_entry, caller, op):
    draft = push_entry(seller_client, build_order_entry(status="draft"))["record"]
    entry = build_order_entry(draft["id"], status="draft", notes="Changed") | {"op": op}

    result = push_entry(request.getfixturevalue(caller), entry)

    assert (result["code"], result["record"]) == ("invalid_payload", None)
    assert pull_records(seller_client, "order") == [draft]


@pytest.mark.parametrize("op", ["upsert", "delete"])
def test_customer_of_another_company_is_untouched(seller_client, foreign_client, customer, op):
    records_before = pull_records(seller_client, "customer")
    entry = build_entry("customer", customer.id, {"legalName": "Changed"}, op)

    result = push_entry(foreign_client, entry)

    assert (result["code"], result["record"]) == ("invalid_payload", None)
    assert pull_records(seller_client, "customer") == records_before


def test_foreign_price_table_is_not_stored_on_customer(manager_client, foreign):
    entry = build_customer_entry(priceTableId=str(foreign.price_table.id))

    result = push_entry(manager_client, entry)

    assert (result["code"], result["record"]["priceTableId"]) == ("price_table_not_allowed", None)


def test_registration_cannot_set_server_owned_fields(seller_client):
    values = {"status": "active", "creditLimit": 10**9, "erpCode": "C-1"}

    record = push_entry(seller_client, build_customer_entry(**values))["record"]

    expected = {"status": "pending", "creditLimit": None, "erpCode": None}
    assert select_fields(record, values) == expected


def test_edit_cannot_unblock_or_raise_credit_limit(seller_client, company):
    customer = factories.create_customer(company, status="blocked", credit_limit=0)
    values = {"status": "active", "creditLimit": 10**9}

    record = push_entry(seller_client, build_customer_edit_entry(customer, **values))["record"]

    assert select_fields(record, values) == {"status": "blocked", "creditLimit": 0}
