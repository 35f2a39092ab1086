"""Behaviour that only the Tryton connector has."""

from decimal import Decimal
from uuid import uuid4

import httpx
import pytest

from mascate.erp.connector import Feed
from mascate.erp.connectors.tryton.rpc import TrytonRpc
from mascate.erp.connectors.tryton.sale_values import build_sale_values
from mascate.erp.errors import ErpRejectionError
from tests.erp.conftest import CONNECTOR_TIMEOUT_SECONDS
from tests.erp.support.dataset import (
    build_customer_submission,
    build_line_submission,
    build_order_submission,
)

pytestmark = pytest.mark.tryton


@pytest.fixture
def erp(tryton):
    return tryton


@pytest.fixture
def customer(erp, connector):
    return connector.submit_customer(uuid4(), build_customer_submission(erp))


def build_single_line_order(erp, customer, line):
    total = line.line_total
    return build_order_submission(
        erp, customer.code, lines=[line], subtotal=total, policy_discount=0, total=total
    )


def list_sale_lines(erp, order_id):
    [sale] = erp.find_sales(order_id)
    return [(line.product.code, line.description, line.unit_price) for line in sale.lines]


def test_sale_has_net_prices_and_a_discount_line(erp, connector, customer):
    order_id = uuid4()

    connector.submit_order(order_id, build_order_submission(erp, customer.code))

    assert erp.find_sales(order_id)[0].state == "processing"
    assert list_sale_lines(erp, order_id) == [
        ("1001", None, Decimal("9")),
        ("1002", None, Decimal("12")),
        ("MASCATE-ADJUSTMENT", "Discount 3%", Decimal("-36")),
    ]


def test_rounding_difference_is_a_line_of_its_own(erp, connector, customer):
    order_id = uuid4()
    line = build_line_submission("1001", "1.5", 999, 1499)

    connector.submit_order(order_id, build_single_line_order(erp, customer, line))

    assert list_sale_lines(erp, order_id)[1] == ("MASCATE-ADJUSTMENT", "Rounding", Decimal("0.01"))


def test_taxes_added_by_tryton_are_in_the_reported_total(erp, connector, customer):
    line = build_line_submission("1003", "10", 1000, 10000)

    record = connector.submit_order(uuid4(), build_single_line_order(erp, customer, line))

    assert record.total == 11000


def test_duplicate_drafts_become_one_sale(erp, connector, customer):
    order_id = uuid4()
    order = build_order_submission(erp, customer.code)
    with httpx.Client(base_url=str(erp.settings.url), timeout=CONNECTOR_TIMEOUT_SECONDS) as client:
        rpc = TrytonRpc(client, erp.settings.username, erp.settings.token)
        rpc.call("sale.sale", "create", [build_sale_values(rpc, order_id, order)] * 2)

    connector.submit_order(order_id, order)

    assert erp.get_order_totals(order_id) == [116400]


def test_sale_confirmed_by_a_late_request_is_kept(erp, connector, customer, monkeypatch):
    order_id = uuid4()
    call = TrytonRpc.call

    def confirm_twice(rpc, model, method, *arguments, **context):
        if method == "confirm":
            call(rpc, model, method, *arguments, **context)
        return call(rpc, model, method, *arguments, **context)

    monkeypatch.setattr(TrytonRpc, "call", confirm_twice)
    record = connector.submit_order(order_id, build_order_submission(erp, customer.code))

    assert (record.status, erp.get_order_totals(order_id)) == ("received", [116400])


def test_unknown_state_is_rejected_by_name(erp, connector):
    with pytest.raises(ErpRejectionError, match="state XX"):
        connector.submit_customer(uuid4(), build_customer_submission(erp, state="XX"))


def test_first_matching_line_prices_a_category_to_the_cent(erp, connector):
    lines = [
        {"product": "1001", "quantity": 10, "formula": "1.00"},
        {"category": "Grocery", "formula": "9.995"},
        {"product": "1001", "formula": "2.00"},
    ]

    with erp.add_price_list(lines) as code:
        records = [record for page in connector.read_feed(Feed.PRICES) for record in page.records]

    assert [record for record in records if record["priceTableCode"] == code] == [
        {"priceTableCode": code, "itemCode": "1001", "unitPrice": 1000, "minUnitPrice": None}
    ]


def test_feed_is_complete_across_pages(connector, monkeypatch):
    monkeypatch.setattr("mascate.erp.connectors.tryton.rpc.PAGE_SIZE", 2)

    pages = list(connector.read_feed(Feed.ITEMS))

    assert [[item["code"] for item in page.records] for page in pages] == [
        ["1001", "1002"],
        ["1003"],
    ]
