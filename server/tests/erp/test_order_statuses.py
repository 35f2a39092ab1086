import pytest

from mascate.erp import tasks


@pytest.fixture
def poll_statuses(run_tasks):
    def poll():
        tasks.schedule_order_status_polls()
        run_tasks()

    return poll


@pytest.mark.parametrize("status", ["invoiced", "cancelled"])
def test_poll_closes_the_order(imported_erp, phone, received_order_id, poll_statuses, status):
    imported_erp.feeds["order-statuses"][0] |= {
        "status": status,
        "closedAt": "2026-03-12T09:30:00Z",
    }

    poll_statuses()

    order = phone.pull_record("order", received_order_id)
    assert (order["status"], order["closedAt"]) == (status, "2026-03-12T09:30:00Z")


def test_status_does_not_move_back(imported_erp, phone, received_order_id, poll_statuses):
    imported_erp.invoice_order(received_order_id)
    poll_statuses()
    phone.submit_order()
    imported_erp.feeds["order-statuses"][0]["status"] = "received"

    poll_statuses()

    assert phone.pull_record("order", received_order_id)["status"] == "invoiced"


def test_poll_settles_an_order_that_reached_the_erp_another_way(
    imported_erp, phone, enqueued_tasks, poll_statuses
):
    order_id = phone.submit_order()
    enqueued_tasks.clear()
    imported_erp.feeds["order-statuses"] = [{"id": order_id, "number": "77", "status": "invoiced"}]

    poll_statuses()

    order = phone.pull_record("order", order_id)
    assert (order["status"], order["erpNumber"]) == ("invoiced", "77")


def test_different_erp_total_is_shown_beside_the_sellers(
    imported_erp, phone, received_order_id, poll_statuses
):
    imported_erp.feeds["order-statuses"][0]["total"] = 116399

    poll_statuses()

    order = phone.pull_record("order", received_order_id)
    assert (order["total"], order["erpTotal"]) == (116400, 116399)


def test_poll_without_changes_leaves_the_order_untouched(phone, received_order_id, poll_statuses):
    order = phone.pull_record("order", received_order_id)

    poll_statuses()

    assert phone.pull_record("order", received_order_id) == order
