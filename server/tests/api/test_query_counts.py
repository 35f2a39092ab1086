"""The number of SQL statements of a request must not grow with the number of rows."""

from datetime import UTC, datetime

import pytest
from sqlalchemy import event

from mascate.database import get_engine
from tests import factories
from tests.sync_requests import build_line, push_entry


def count_queries(send_request):
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(get_engine(), "before_cursor_execute", record_statement, named=True)
    try:
        send_request()
    finally:
        event.remove(get_engine(), "before_cursor_execute", record_statement)
    return len(statements)


def add_rows(company, manager, customer):
    price_table = factories.create_price_table(company)
    factories.create_price(price_table, factories.create_item(company))
    factories.create_open_account(factories.create_customer(company))
    for user in (manager, factories.create_user(company)):
        factories.create_order(user, customer, submitted_at=datetime(2027, 3, 10, tzinfo=UTC))


@pytest.mark.parametrize(
    "path",
    [
        "/sync/status",
        "/sync/pull?entity=item",
        "/sync/pull?entity=customer",
        "/sync/pull?entity=openAccount",
        "/sync/pull?entity=order",
        "/customers/{customer_id}/orders",
        "/sellers",
        "/team/orders?startDate=2027-03-01&endDate=2027-03-31",
        "/team/sales?startDate=2027-03-01&endDate=2027-03-31",
    ],
)
def test_read_query_count_is_constant(manager_client, company, manager, customer, path):
    def send_request():
        manager_client.get(path.format(customer_id=customer.id)).raise_for_status()

    add_rows(company, manager, customer)
    # The first status request also records the time of the sync.
    send_request()
    small_count = count_queries(send_request)
    for _ in range(5):
        add_rows(company, manager, customer)

    assert count_queries(send_request) == small_count


def test_push_query_count_is_constant_in_lines(
    seller_client, build_order_entry, company, price_table
):
    items = [factories.create_item(company) for _ in range(20)]
    for item in items:
        factories.create_price(price_table, item)

    def submit_order(line_count):
        entry = build_order_entry(lines=[build_line(item) for item in items[:line_count]])
        assert push_entry(seller_client, entry)["status"] == "uploaded"

    assert count_queries(lambda: submit_order(20)) == count_queries(lambda: submit_order(2))
