"""From a phone's push to the paid invoice, through each connector."""

from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest

from mascate.erp.importer import run_import
from mascate.erp.submissions.orders import send_order
from tests.erp.support.http_server import serve_lossy_proxy
from tests.erp.support.phone import create_phone
from tests.erp.support.records import connect_erp

# Each of Tryton's four writes loses its first response.
RETRY_COUNT = 4


@pytest.fixture
def phone(company, erp, create_client):
    connect_erp(company, erp.settings)
    assert run_import(company.id).failure_code is None
    return create_phone(company, create_client)


@pytest.fixture
def customer_id(phone):
    return phone.register_customer()


@pytest.fixture
def order_id(phone, customer_id, run_tasks):
    order_id = phone.submit_order(customer_id)
    run_tasks()
    return order_id


def pull_open_amounts(phone, customer_id):
    accounts = phone.pull_records("openAccount")
    return [account["amount"] for account in accounts if account["customerId"] == customer_id]


def test_new_customer_and_order_reach_the_erp(erp, phone, customer_id, order_id):
    order = phone.pull_record("order", order_id)

    assert (order["status"], order["erpTotal"]) == ("received", 116400)
    assert (erp.count_customers(customer_id), erp.get_order_totals(order_id)) == (1, [116400])


def test_lost_responses_leave_one_customer_and_one_order(
    company, erp, phone, customer_id, run_tasks, run_retries
):
    order_id = phone.submit_order(customer_id)

    with serve_lossy_proxy(erp.settings) as settings:
        connect_erp(company, settings)
        run_tasks()
        for _ in range(RETRY_COUNT):
            run_retries()

    assert phone.pull_record("order", order_id)["status"] == "received"
    assert (erp.count_customers(customer_id), erp.get_order_totals(order_id)) == (1, [116400])


def test_two_workers_leave_one_order(company, erp, phone, customer_id, run_tasks):
    run_tasks()
    order_id = phone.submit_order(customer_id)

    with ThreadPoolExecutor() as executor:
        list(executor.map(send_order, [company.id] * 2, [UUID(order_id)] * 2))

    assert erp.get_order_totals(order_id) == [116400]


def test_posted_invoice_closes_the_order_and_opens_accounts(
    company, erp, phone, customer_id, order_id
):
    erp.invoice_order(order_id)

    run_import(company.id)

    assert phone.pull_record("order", order_id)["status"] == "invoiced"
    assert pull_open_amounts(phone, customer_id) == [58200, 58200]


def test_payment_removes_the_accounts(company, erp, phone, customer_id, order_id):
    erp.invoice_order(order_id)
    run_import(company.id)
    erp.pay_order(order_id, 116400)

    run_import(company.id)

    assert pull_open_amounts(phone, customer_id) == []


def test_second_import_finds_no_change(company, phone, order_id):
    report = run_import(company.id)

    assert [feed.feed for feed in report.feeds if feed.changed_count or feed.skipped_count] == []
