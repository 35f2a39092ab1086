from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from mascate.database import open_session
from mascate.erp import tasks
from mascate.erp.models import SubmissionAttempt
from mascate.erp.submissions.attempts import calculate_delay
from mascate.erp.submissions.orders import send_order
from tests.erp.support.records import list_rows


def test_submitted_order_gets_its_erp_number(phone, received_order_id):
    order = phone.pull_record("order", received_order_id)

    assert (order["status"], order["erpNumber"], order["erpTotal"]) == ("received", "10001", 116400)


def test_erp_gets_the_sellers_prices_and_codes(imported_erp, received_order_id):
    order = imported_erp.orders[received_order_id]

    assert (order["customerCode"], order["priceTableCode"]) == ("C-1", "RETAIL")
    assert (order["policyCode"], order["paymentTermCode"]) == ("STANDARD", "30-60")
    assert order["lines"][0] == {
        "itemCode": "1001",
        "itemName": "Açúcar Cristal 5kg",
        "quantity": "100",
        "listUnitPrice": 1000,
        "unitPrice": 900,
        "discountPct": "0",
        "lineTotal": 90000,
    }


def test_order_date_is_the_day_in_the_companys_time_zone(imported_erp, phone, run_tasks):
    order_id = phone.submit_order(submittedAt="2026-03-11T01:30:00Z")

    run_tasks()

    assert imported_erp.orders[order_id]["orderDate"] == "2026-03-10"


def test_refusal_rejects_the_order_with_the_erps_words(imported_erp, phone, run_tasks):
    imported_erp.set_response("orders", 422, json={"message": "Sem crédito"})
    order_id = phone.submit_order()

    run_tasks()

    order = phone.pull_record("order", order_id)
    assert (order["rejectCode"], order["rejectReason"]) == ("erp_rejected", "Sem crédito")
    assert (order["status"], len(order["lines"])) == ("rejected", 2)


@pytest.mark.parametrize("status_code", [200, 400, 401, 404, 409, 422, 429, 500])
def test_order_survives_a_response_outside_the_contract(
    imported_erp, phone, run_tasks, run_retries, status_code
):
    imported_erp.set_response("orders", status_code, html="<h1>Proxy</h1>")
    order_id = phone.submit_order()
    run_tasks()
    imported_erp.overrides.clear()

    run_retries()

    assert phone.pull_record("order", order_id)["status"] == "received"


def test_lost_response_leaves_one_order_in_the_erp(imported_erp, phone, run_tasks, run_retries):
    imported_erp.lose_next_response("orders")
    order_id = phone.submit_order()
    run_tasks()

    run_retries()

    assert phone.pull_record("order", order_id)["erpNumber"] == "10001"
    assert imported_erp.get_order_totals(order_id) == [116400]


def test_sweep_sends_an_order_that_the_broker_lost(phone, enqueued_tasks, run_tasks):
    order_id = phone.submit_order()
    enqueued_tasks.clear()

    tasks.sweep_pending_work()
    run_tasks()

    assert phone.pull_record("order", order_id)["status"] == "received"


def test_failed_order_is_not_sent_before_its_delay(
    company, imported_erp, phone, run_tasks, override_settings
):
    override_settings(erp_retry_delay_seconds=600)
    imported_erp.set_response("orders", 500)
    order_id = phone.submit_order()
    run_tasks()

    send_order(company.id, UUID(order_id))

    assert imported_erp.count_requests("orders") == 1


def test_retry_delay_doubles_up_to_a_limit():
    delays = [calculate_delay(attempt_count) for attempt_count in (1, 2, 3, 6, 1000)]

    assert delays == [timedelta(seconds=seconds) for seconds in (10, 20, 40, 320, 320)]


def test_retry_after_holds_back_every_order(imported_erp, phone, run_tasks, run_retries):
    imported_erp.set_response("orders", 429, headers={"Retry-After": "600"})
    phone.submit_order()
    phone.submit_order()
    run_tasks()

    run_retries()

    assert imported_erp.count_requests("orders") == 1


def test_lock_keeps_a_second_worker_out(company, imported_erp, phone, run_retries):
    order_id = phone.submit_order()
    # Ending the lease during the request leaves only the lock.
    imported_erp.intercept_once("orders", run_retries)

    send_order(company.id, UUID(order_id))

    assert imported_erp.count_requests("orders") == 1


def test_lease_keeps_a_second_worker_out_when_the_lock_is_lost(company, imported_erp, phone):
    order_id = UUID(phone.submit_order())

    def lose_lock_and_send_again():
        with open_session() as session:
            session.execute(
                text(
                    "SELECT pg_terminate_backend(pid, 60000) FROM pg_locks"
                    " JOIN pg_database ON pg_database.oid = database"
                    " WHERE locktype = 'advisory' AND datname = current_database()"
                )
            )
        send_order(company.id, order_id)

    imported_erp.intercept_once("orders", lose_lock_and_send_again)
    with pytest.raises(OperationalError):
        send_order(company.id, order_id)

    assert imported_erp.count_requests("orders") == 1
    assert phone.pull_record("order", str(order_id))["status"] == "received"


def test_order_waits_for_its_new_customer(imported_erp, phone, run_tasks, run_retries):
    imported_erp.set_response("customers", 503)
    phone.submit_order(phone.register_customer())

    run_tasks()
    run_retries()

    assert imported_erp.count_requests("orders") == 0


def test_order_follows_its_new_customer(imported_erp, phone, run_tasks, run_retries):
    imported_erp.lose_next_response("customers")
    order_id = phone.submit_order(phone.register_customer())
    run_tasks()

    run_retries()

    assert imported_erp.orders[order_id]["customerCode"] == "C-2"


def test_order_of_a_rejected_customer_is_rejected(imported_erp, phone, run_tasks):
    imported_erp.set_response("customers", 422, json={"message": "Inscrição estadual inválida"})
    order_id = phone.submit_order(phone.register_customer())

    run_tasks()

    order = phone.pull_record("order", order_id)
    assert (order["rejectCode"], order["rejectParams"]) == (
        "customer_rejected",
        {"customerRejectCode": "erp_rejected"},
    )


def test_refused_retry_does_not_reject_an_order_that_the_erp_took(
    imported_erp, phone, run_tasks, run_retries
):
    imported_erp.lose_next_response("orders")
    order_id = phone.submit_order()
    run_tasks()
    imported_erp.set_response("orders", 422, json={"message": "The credit limit is exceeded"})

    run_retries()

    order = phone.pull_record("order", order_id)
    assert (order["status"], order["erpNumber"]) == ("received", "10001")


def test_refused_retry_rejects_an_order_that_the_erp_lacks(
    imported_erp, phone, run_tasks, run_retries
):
    imported_erp.set_response("orders", 503)
    order_id = phone.submit_order()
    run_tasks()
    imported_erp.set_response("orders", 422, json={"message": "The credit limit is exceeded"})

    run_retries()

    assert phone.pull_record("order", order_id)["status"] == "rejected"


def test_silent_erp_does_not_occupy_a_worker_for_each_order(
    imported_erp, phone, run_tasks, override_settings
):
    override_settings(erp_timeout_seconds=0.2, erp_retry_delay_seconds=600)
    phone.submit_order()
    phone.submit_order()

    with imported_erp.withhold_responses("orders"):
        run_tasks()

    assert len(list_rows(SubmissionAttempt)) == 1


def test_quick_failure_of_one_order_does_not_hold_back_the_next(imported_erp, phone, run_tasks):
    imported_erp.lose_next_response("orders")
    phone.submit_order()
    order_id = phone.submit_order()

    run_tasks()

    assert phone.pull_record("order", order_id)["status"] == "received"
