from uuid import uuid4

import pytest

from tests.sync_requests import build_entry, build_line, pull_page, push_entries, push_entry

ORDER_ID = uuid4()


def build_delete_entry():
    return build_entry("order", ORDER_ID, None, op="delete")


def test_draft_is_stored_without_rule_checks(seller_client, build_order_entry, enqueued_tasks):
    entry = build_order_entry(status="draft", lines=[], priceTableId=None)

    result = push_entry(seller_client, entry)

    assert (result["status"], result["record"]["status"]) == ("uploaded", "draft")
    assert enqueued_tasks == []


@pytest.mark.parametrize("line_count", [0, 1, 3])
def test_draft_update_replaces_lines(seller_client, build_order_entry, item, line_count):
    push_entry(seller_client, build_order_entry(ORDER_ID, [build_line(item)] * 2, status="draft"))
    lines = [build_line(item, quantity=f"{index}.5") for index in range(line_count)]

    result = push_entry(seller_client, build_order_entry(ORDER_ID, lines, status="draft"))

    assert result["record"]["lines"] == lines


def test_deleted_draft_is_pulled_as_deleted_id(seller_client, build_order_entry):
    push_entries(seller_client, [build_order_entry(ORDER_ID, status="draft"), build_delete_entry()])

    page = pull_page(seller_client, "order")

    assert (page["records"], page["deletedIds"]) == ([], [str(ORDER_ID)])


def test_delete_of_unknown_draft_succeeds(seller_client):
    result = push_entry(seller_client, build_delete_entry())

    assert (result["status"], result["record"]) == ("uploaded", None)


def test_submission_restores_deleted_draft(seller_client, build_order_entry):
    push_entries(seller_client, [build_order_entry(ORDER_ID, status="draft"), build_delete_entry()])

    record = push_entry(seller_client, build_order_entry(ORDER_ID))["record"]

    assert (record["status"], len(record["lines"])) == ("submitted", 1)


@pytest.mark.parametrize("values", [{"status": "draft"}, {"notes": "Changed"}])
def test_submitted_order_is_not_overwritten(seller_client, build_order_entry, values):
    stored_record = push_entry(seller_client, build_order_entry(ORDER_ID))["record"]

    result = push_entry(seller_client, build_order_entry(ORDER_ID, **values))

    assert (result["code"], result["record"]) == ("order_already_submitted", stored_record)


def test_submitted_order_is_not_deleted(seller_client, build_order_entry):
    stored_record = push_entry(seller_client, build_order_entry(ORDER_ID))["record"]

    result = push_entry(seller_client, build_delete_entry())

    assert (result["code"], result["record"]) == ("order_already_submitted", stored_record)


def test_identical_submission_under_new_entry_id_is_accepted(seller_client, build_order_entry):
    stored_record = push_entry(seller_client, build_order_entry(ORDER_ID))["record"]

    result = push_entry(seller_client, build_order_entry(ORDER_ID))

    assert (result["status"], result["record"]) == ("uploaded", stored_record)
