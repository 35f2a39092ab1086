import pytest

from tests import factories
from tests.sync_requests import build_customer_entry, pull_page, push_entry


def test_registration_is_pending_and_enqueued(seller_client, company, enqueued_tasks):
    entry = build_customer_entry()

    record = push_entry(seller_client, entry)["record"]

    assert (record["status"], record["syncState"]) == ("pending", "uploaded")
    assert enqueued_tasks == [
        ("mascate.erp.tasks.submit_customer", (str(company.id), entry["recordId"]))
    ]


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("taxId", "00.123.456/0001-49", "00123456000149"),
        ("taxId", "12.abc.345/01de-35", "12ABC34501DE35"),
        ("taxId", "390.533.447-05", "39053344705"),
        ("legalName", "  Padaria \n Sol ", "Padaria Sol"),
        ("tradeName", " ", None),
        ("email", "Compras@Example.com", "compras@example.com"),
        ("state", "sp", "SP"),
    ],
)
def test_values_are_normalized(seller_client, field, value, expected):
    result = push_entry(seller_client, build_customer_entry(**{field: value}))

    assert (result["status"], result["record"][field]) == ("uploaded", expected)


@pytest.mark.parametrize("tax_id", ["12.ABC.345/01DE-36", "111.111.111-11", "123", "", None])
def test_invalid_tax_id_is_stored_as_rejected(seller_client, tax_id):
    result = push_entry(seller_client, build_customer_entry(taxId=tax_id))

    assert (result["code"], result["record"]["syncState"]) == ("tax_id_invalid", "rejected")


@pytest.mark.parametrize(
    "values", [{"legalName": ""}, {"city": "x" * 121}, {"email": "a@"}, {"postalCode": "123"}]
)
def test_value_outside_limits_is_invalid_payload(seller_client, values):
    result = push_entry(seller_client, build_customer_entry(**values))

    assert (result["code"], result["record"]) == ("invalid_payload", None)


def test_duplicate_tax_id_names_existing_customer(seller_client, customer):
    result = push_entry(seller_client, build_customer_entry(taxId=customer.tax_id))

    assert result["code"] == "tax_id_duplicate"
    assert result["params"] == {
        "customerId": str(customer.id),
        "customerName": "Mercado Central Ltda",
    }


def test_tax_id_of_another_company_is_available(seller_client):
    customer = factories.create_customer(factories.create_company())

    assert push_entry(seller_client, build_customer_entry(taxId=customer.tax_id))["code"] is None


def test_tax_id_of_rejected_registration_is_available(seller_client, company):
    rejected = factories.create_customer(company, erp_code=None, reject_code="erp_rejected")

    assert push_entry(seller_client, build_customer_entry(taxId=rejected.tax_id))["code"] is None


def test_price_table_must_be_allowed(seller_client, company):
    price_table = factories.create_price_table(company)

    result = push_entry(seller_client, build_customer_entry(priceTableId=str(price_table.id)))

    assert result["code"] == "price_table_not_allowed"


def test_rejected_registration_can_be_corrected(seller_client):
    entry = build_customer_entry(taxId="123")
    push_entry(seller_client, entry)

    record = push_entry(seller_client, build_customer_entry(entry["recordId"]))["record"]

    assert (record["syncState"], record["rejectCode"]) == ("uploaded", None)


def test_rejected_registration_is_hidden_from_others(seller_client, other_seller_client):
    entry = build_customer_entry(taxId="123")
    push_entry(seller_client, entry)

    page = pull_page(other_seller_client, "customer")

    assert (page["records"], page["deletedIds"]) == ([], [entry["recordId"]])


def test_pending_registration_can_be_edited(seller_client):
    entry = build_customer_entry()
    push_entry(seller_client, entry)

    result = push_entry(seller_client, build_customer_entry(entry["recordId"], city="Santos"))

    assert (result["status"], result["record"]["city"]) == ("uploaded", "Santos")


def test_invalid_edit_leaves_pending_registration_intact(seller_client, other_seller_client):
    entry = build_customer_entry()
    stored_tax_id = push_entry(seller_client, entry)["record"]["taxId"]

    push_entry(other_seller_client, build_customer_entry(entry["recordId"], taxId="123"))

    [record] = pull_page(seller_client, "customer")["records"]
    assert (record["syncState"], record["taxId"]) == ("uploaded", stored_tax_id)
