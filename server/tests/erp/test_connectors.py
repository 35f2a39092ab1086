"""The behaviour that every connector must have."""

from decimal import Decimal
from uuid import uuid4

import pytest

from mascate.erp.connector import Feed
from mascate.erp.connectors import open_connector
from mascate.erp.errors import ErpConflictError, ErpError, ErpRejectionError
from mascate.erp.records import (
    CustomerDetails,
    CustomerRecord,
    ItemRecord,
    OpenAccountRecord,
    OrderStatusRecord,
    PaymentTermRecord,
    PolicyRecord,
    PriceRecord,
    PriceTableRecord,
    StockRecord,
)
from tests.erp.conftest import CONNECTOR_TIMEOUT_SECONDS
from tests.erp.support.dataset import (
    PHOTO,
    build_customer_submission,
    build_line_submission,
    build_order_submission,
)
from tests.erp.support.http_server import serve_lossy_proxy

DETAIL_FIELDS = set(CustomerDetails.model_fields)


def parse_pages(pages, model, **filters):
    records = [model.model_validate(record) for page in pages for record in page.records]
    return [
        record
        for record in records
        if all(getattr(record, field) == value for field, value in filters.items())
    ]


def read_status(connector, order_id):
    [record] = parse_pages(
        connector.read_order_statuses([order_id]), OrderStatusRecord, id=order_id
    )
    return record.status


def read_open_amounts(connector, customer):
    accounts = parse_pages(
        connector.read_feed(Feed.OPEN_ACCOUNTS), OpenAccountRecord, customer_code=customer.code
    )
    return [account.amount for account in sorted(accounts, key=lambda each: each.due_date)]


def submit_with_lost_responses(erp, submit):
    """Repeat `submit` until it succeeds, and return its result."""
    with (
        serve_lossy_proxy(erp.settings) as settings,
        open_connector(settings, CONNECTOR_TIMEOUT_SECONDS) as connector,
    ):
        with pytest.raises(ErpError):
            submit(connector)
        for _ in range(3):
            try:
                return submit(connector)
            except ErpError as error:
                last_error = error
        raise last_error


@pytest.fixture
def customer(erp, connector):
    return connector.submit_customer(uuid4(), build_customer_submission(erp))


@pytest.fixture
def order_id(erp, connector, customer):
    order_id = uuid4()
    connector.submit_order(order_id, build_order_submission(erp, customer.code))
    return order_id


def test_check_connection_returns_company_name(connector):
    assert connector.check_connection() == "Aurora Foods Ltda"


def test_wrong_token_is_classified_as_bad_credentials(erp):
    settings = erp.settings.model_copy(update={"token": "wrong-token"})

    with (
        open_connector(settings, CONNECTOR_TIMEOUT_SECONDS) as connector,
        pytest.raises(ErpError) as failure,
    ):
        connector.check_connection()

    assert failure.value.code == "erp_bad_credentials"


def test_item_feed_lists_only_salable_items(connector):
    items = parse_pages(connector.read_feed(Feed.ITEMS), ItemRecord)

    assert [item.code for item in items] == ["1001", "1002", "1003"]


def test_item_has_specs_and_script(connector):
    [item] = parse_pages(connector.read_feed(Feed.ITEMS), ItemRecord, code="1001")

    assert item.model_dump(exclude={"photo_ids"}) == {
        "code": "1001",
        "name": "Açúcar Cristal 5kg",
        "category": "Grocery",
        "unit": "kg",
        "specs": {"Shelf life": "24 months"},
        "script": "Dissolves quickly and does not clump.",
    }


def test_item_photo_can_be_read(connector):
    [item] = parse_pages(connector.read_feed(Feed.ITEMS), ItemRecord, code="1001")

    assert [connector.read_photo(photo_id) for photo_id in item.photo_ids] == [PHOTO]


def test_missing_photo_is_none(connector):
    assert connector.read_photo("999999") is None


def test_stock_feed_has_quantity_on_hand(connector):
    [stock] = parse_pages(connector.read_feed(Feed.STOCK), StockRecord, item_code="1001")

    assert stock.quantity == Decimal("240.5")


def test_stock_can_be_read_for_one_item(connector):
    [stock] = parse_pages(connector.read_stock(["1001"]), StockRecord, item_code="1001")

    assert stock.quantity == Decimal("240.5")


def test_price_table_feed_lists_selling_tables(erp, connector):
    tables = parse_pages(connector.read_feed(Feed.PRICE_TABLES), PriceTableRecord)

    assert [(table.code, table.name) for table in tables] == [(erp.price_table_code, "Retail")]


def test_price_feed_has_minimums_and_omits_unlisted_items(connector):
    prices = parse_pages(connector.read_feed(Feed.PRICES), PriceRecord)

    assert [(price.item_code, price.unit_price, price.min_unit_price) for price in prices] == [
        ("1001", 1000, 800),
        ("1002", 1250, None),
    ]


def test_payment_term_has_installment_count(connector):
    [term] = parse_pages(
        connector.read_feed(Feed.PAYMENT_TERMS), PaymentTermRecord, label="30/60 days"
    )

    assert term.installments == 2


def test_policy_has_minimum_terms_and_tiers(erp, connector):
    [policy] = parse_pages(connector.read_feed(Feed.POLICIES), PolicyRecord)

    assert policy.model_dump(mode="json") == {
        "code": "STANDARD",
        "name": "Standard",
        "isDefault": True,
        "minOrderTotal": 50000,
        "paymentTermCodes": [erp.payment_term_code],
        "tierDiscounts": [{"minTotal": 100000, "pct": "3"}, {"minTotal": 200000, "pct": "5"}],
    }


def test_customer_has_credit_limit_and_policy(connector):
    [customer] = parse_pages(
        connector.read_feed(Feed.CUSTOMERS), CustomerRecord, tax_id="00123456000149"
    )

    assert (customer.id, customer.credit_limit, customer.policy_code) == (None, 500000, "STANDARD")


def test_blocked_customer_is_marked(erp, connector, customer):
    erp.block_customer(customer.code)

    [record] = parse_pages(connector.read_feed(Feed.CUSTOMERS), CustomerRecord, id=customer.id)

    assert record.is_blocked is True


def test_created_customer_keeps_every_submitted_value(erp, customer):
    expected_details = build_customer_submission(erp).model_dump(include=DETAIL_FIELDS)

    assert customer.model_dump(include=DETAIL_FIELDS) == expected_details


def test_created_customer_appears_in_feed_under_its_uuid(connector, customer):
    records = parse_pages(connector.read_feed(Feed.CUSTOMERS), CustomerRecord, id=customer.id)

    assert records == [customer]


def test_customer_is_created_once_when_response_is_lost(erp):
    customer_id = uuid4()
    submission = build_customer_submission(erp)

    submit_with_lost_responses(erp, lambda each: each.submit_customer(customer_id, submission))

    assert erp.count_customers(customer_id) == 1


def test_edit_changes_and_clears_fields(erp, connector, customer):
    edit = build_customer_submission(
        erp,
        code=customer.code,
        base_version=customer.version,
        tax_id="52998224725",
        phone="(11) 3333-4444",
        email=None,
        number="7",
        state=None,
    )

    record = connector.submit_customer(customer.id, edit)

    assert record.model_dump(include=DETAIL_FIELDS) == edit.model_dump(include=DETAIL_FIELDS)
    assert record.version != customer.version


def test_edit_is_not_a_conflict_when_response_is_lost(erp, customer):
    edit = build_customer_submission(
        erp, code=customer.code, base_version=customer.version, city="Campinas"
    )

    record = submit_with_lost_responses(erp, lambda each: each.submit_customer(customer.id, edit))

    assert record.city == "Campinas"


def test_edit_of_outdated_version_is_a_conflict(erp, connector, customer):
    erp.rename_customer(customer.code, "Padaria Nova Ltda")
    edit = build_customer_submission(
        erp, code=customer.code, base_version=customer.version, city="Campinas"
    )

    with pytest.raises(ErpConflictError):
        connector.submit_customer(customer.id, edit)


def test_order_is_received_with_the_sellers_total(erp, connector, customer):
    record = connector.submit_order(uuid4(), build_order_submission(erp, customer.code))

    assert (record.status, record.total) == ("received", 116400)


def test_order_total_keeps_half_up_rounding(erp, connector, customer):
    lines = [
        build_line_submission("1001", "1.5", 999, 1499),
        build_line_submission("1002", "10000", 333, 3218778, discount_pct="3.34"),
    ]
    order = build_order_submission(
        erp, customer.code, lines=lines, subtotal=3220277, policy_discount=0, total=3220277
    )

    assert connector.submit_order(uuid4(), order).total == 3220277


def test_order_is_created_once_when_responses_are_lost(erp, customer):
    order_id = uuid4()
    order = build_order_submission(erp, customer.code)

    record = submit_with_lost_responses(erp, lambda each: each.submit_order(order_id, order))

    assert record.status == "received"
    assert erp.get_order_totals(order_id) == [116400]


def test_repeated_order_is_not_validated_again(erp, connector, customer, order_id):
    erp.block_customer(customer.code)

    record = connector.submit_order(order_id, build_order_submission(erp, customer.code))

    assert record.status == "received"


def test_order_over_credit_limit_is_rejected_and_not_stored(erp, connector, customer):
    order_id = uuid4()
    erp.set_credit_limit(customer.code, 100000)

    with pytest.raises(ErpRejectionError, match="credit limit"):
        connector.submit_order(order_id, build_order_submission(erp, customer.code))

    assert erp.get_order_totals(order_id) == []


def test_order_for_blocked_customer_is_rejected(erp, connector, customer):
    erp.block_customer(customer.code)

    with pytest.raises(ErpRejectionError, match="Customer blocked"):
        connector.submit_order(uuid4(), build_order_submission(erp, customer.code))


def test_order_stays_received_until_it_is_invoiced(connector, order_id):
    assert read_status(connector, order_id) == "received"


def test_invoiced_order_is_reported(erp, connector, order_id):
    erp.invoice_order(order_id)

    assert read_status(connector, order_id) == "invoiced"


def test_cancelled_order_is_reported(erp, connector, order_id):
    erp.cancel_order(order_id)

    assert read_status(connector, order_id) == "cancelled"


def test_invoice_opens_one_account_per_installment(erp, connector, customer, order_id):
    erp.invoice_order(order_id)

    assert read_open_amounts(connector, customer) == [58200, 58200]


def test_partial_payment_reduces_the_earliest_account(erp, connector, customer, order_id):
    erp.invoice_order(order_id)

    erp.pay_order(order_id, 10000)

    assert read_open_amounts(connector, customer) == [48200, 58200]
