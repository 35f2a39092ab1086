import pytest

from mascate.erp import importer
from mascate.erp.connectors.rest import RestConnector
from mascate.erp.importer import run_import
from tests import factories
from tests.erp.support.dataset import build_price_record


def get_status(client):
    return client.get("/company/erp").json()


def test_status_of_a_company_without_connection(manager_client):
    assert get_status(manager_client) == {
        "isConnected": False,
        "isImporting": False,
        "lastSuccessfulImportAt": None,
        "lastImport": None,
        "waitingCustomerCount": 0,
        "waitingOrderCount": 0,
        "waitingOrders": [],
    }


def test_import_needs_a_connection(manager_client):
    response = manager_client.post("/company/erp/import")

    assert (response.status_code, response.json()["code"]) == (409, "erp_not_connected")


def test_import_is_shown_as_running_until_it_finishes(connected_erp, manager_client, run_tasks):
    response = manager_client.post("/company/erp/import")

    run_tasks()

    assert (response.status_code, response.json()["isImporting"]) == (202, True)
    assert get_status(manager_client)["isImporting"] is False


def test_status_lists_counts_and_skipped_rows(company, connected_erp, manager_client):
    connected_erp.feeds["prices"].append(build_price_record("9999"))
    run_import(company.id)

    feeds = {feed["feed"]: feed for feed in get_status(manager_client)["lastImport"]["feeds"]}

    assert feeds["prices"] == {
        "feed": "prices",
        "recordCount": 2,
        "changedCount": 2,
        "deletedCount": 0,
        "skippedCount": 1,
        "skippedRows": [{"code": "RETAIL / 9999", "reason": "unknown_code", "detail": "9999"}],
        "failureCode": None,
        "failureDetail": None,
    }


def test_status_shows_a_failure_and_the_last_success(company, imported_erp, manager_client):
    last_success = get_status(manager_client)["lastImport"]["finishedAt"]
    imported_erp.feeds["items"].clear()
    run_import(company.id)

    status = get_status(manager_client)

    assert status["lastImport"]["failureCode"] == "erp_feed_empty"
    assert status["lastSuccessfulImportAt"] == last_success


def test_crashed_import_is_reported_and_not_repeated(
    connected_erp, manager_client, run_tasks, monkeypatch
):
    monkeypatch.setattr(importer, "import_customers", lambda *_: 1 / 0)
    manager_client.post("/company/erp/import")

    run_tasks()

    status = get_status(manager_client)
    assert status["lastImport"]["failureCode"] == "erp_internal_error"
    assert status["isImporting"] is False


def test_status_says_why_each_order_waits(imported_erp, phone, manager_client, run_tasks):
    imported_erp.set_response("orders", 401)
    imported_erp.set_response("customers", 503)
    phone.submit_order()
    phone.submit_order(phone.register_customer())
    run_tasks()

    status = get_status(manager_client)

    assert (status["waitingOrderCount"], status["waitingCustomerCount"]) == (2, 1)
    assert [
        (order["isWaitingForCustomer"], order["failureCode"]) for order in status["waitingOrders"]
    ] == [(False, "erp_bad_credentials"), (True, "erp_unavailable")]


def test_status_omits_another_companys_orders(imported_erp, phone, create_client):
    phone.submit_order()
    other_manager = factories.create_user(factories.create_company(), role="manager")

    status = get_status(create_client(other_manager))

    assert (status["waitingOrderCount"], status["waitingOrders"]) == (0, [])


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/company/erp"), ("POST", "/company/erp/import")]
)
def test_seller_is_refused(seller_client, method, path):
    assert seller_client.request(method, path).status_code == 403


def test_status_reports_a_crashed_submission(phone, manager_client, run_tasks, monkeypatch):
    monkeypatch.setattr(RestConnector, "submit_order", lambda *_: 1 / 0)
    phone.submit_order()

    run_tasks()

    assert get_status(manager_client)["waitingOrders"][0]["failureCode"] == "erp_internal_error"
