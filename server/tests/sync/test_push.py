from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from mascate.orders.models import Order
from mascate.sync import push
from mascate.sync.models import Entity
from tests import factories
from tests.sync_requests import (
    build_customer_entry,
    build_entry,
    build_line,
    pull_records,
    push_entries,
    push_entry,
)


def get_statuses(results):
    return [result["status"] for result in results]


def test_push_replays_result_for_duplicate_entry_id(
    seller_client, build_order_entry, enqueued_tasks
):
    entry = build_order_entry()
    first_result = push_entry(seller_client, entry)

    assert push_entry(seller_client, entry) == first_result
    assert len(enqueued_tasks) == 1


def test_replayed_entry_does_not_undo_later_edit(seller_client, build_order_entry):
    entry = build_order_entry(status="draft", notes="First")
    push_entry(seller_client, entry)
    push_entry(seller_client, build_order_entry(entry["recordId"], status="draft", notes="Second"))

    assert push_entry(seller_client, entry)["record"]["notes"] == "Second"


def test_replayed_rejection_stays_rejected(seller_client, build_order_entry, customer):
    entry = build_order_entry()
    factories.update_record(customer, status="blocked")
    push_entry(seller_client, entry)
    factories.update_record(customer, status="active")

    assert push_entry(seller_client, entry)["code"] == "customer_blocked"


def test_replayed_result_carries_erp_number(seller_client, build_order_entry, session):
    entry = build_order_entry()
    push_entry(seller_client, entry)
    order = session.get_one(Order, entry["recordId"])
    factories.update_record(order, Entity.ORDER, status="received", erp_number="1042")

    result = push_entry(seller_client, entry)

    assert (result["erpNumber"], result["record"]["status"]) == ("1042", "received")


def test_entry_ids_are_scoped_to_user(seller_client, other_seller_client, build_order_entry):
    entry = build_order_entry()
    push_entry(seller_client, entry)

    result = push_entry(other_seller_client, build_order_entry() | {"id": entry["id"]})

    assert result["record"]["sellerName"] == "Bruno Lima"


def test_order_follows_its_new_customer_in_one_request(seller_client, build_order_entry):
    customer_entry = build_customer_entry()
    order_entry = build_order_entry(customerId=customer_entry["recordId"])

    results = push_entries(seller_client, [customer_entry, order_entry])

    assert get_statuses(results) == ["uploaded", "uploaded"]


@pytest.mark.parametrize("payload", [None, "text", [], {}, {"status": "invoiced"}])
def test_invalid_payload_rejects_only_its_entry(seller_client, build_order_entry, payload):
    entries = [build_entry("order", uuid4(), payload), build_order_entry()]

    results = push_entries(seller_client, entries)

    assert [result["code"] for result in results] == ["invalid_payload", None]


@pytest.mark.parametrize("quantity", ["NaN", "1e999", "1.0001", "one", "1e-99999999"])
def test_malformed_quantity_is_invalid_payload(seller_client, build_order_entry, item, quantity):
    line = build_line(item) | {"quantity": quantity}

    assert push_entry(seller_client, build_order_entry(lines=[line]))["code"] == "invalid_payload"


def test_customer_cannot_be_deleted(seller_client, customer):
    result = push_entry(seller_client, build_entry("customer", customer.id, None, op="delete"))

    assert (result["code"], result["record"]["id"]) == ("invalid_payload", str(customer.id))


@pytest.fixture
def fail_customer_saves(monkeypatch):
    def raise_deadlock(*_):
        raise OperationalError("UPDATE", None, Exception("deadlock detected"))

    monkeypatch.setattr(push, "save_customer", raise_deadlock)


@pytest.mark.usefixtures("fail_customer_saves")
def test_failed_entry_holds_back_only_its_dependents(seller_client, build_order_entry):
    customer_entry = build_customer_entry()
    dependent_entry = build_order_entry(customerId=customer_entry["recordId"])

    results = push_entries(seller_client, [customer_entry, dependent_entry, build_order_entry()])

    assert get_statuses(results) == ["failed", "failed", "uploaded"]


def test_entry_is_stored_once_after_connection_loss(seller_client, build_order_entry, monkeypatch):
    entry = build_order_entry()
    save_order = push.save_order

    def save_order_and_disconnect(session, *args):
        save_order(session, *args)
        session.execute(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    with monkeypatch.context() as patch:
        patch.setattr(push, "save_order", save_order_and_disconnect)
        first_result = push_entry(seller_client, entry)
    second_result = push_entry(seller_client, entry)

    assert get_statuses([first_result, second_result]) == ["failed", "uploaded"]
    assert len(pull_records(seller_client, "order")) == 1
