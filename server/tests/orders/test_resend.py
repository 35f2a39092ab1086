"""A rejected order offers "Fix and resend" on each of the seller's phones."""

from uuid import UUID

import pytest

from mascate.orders.models import Order
from tests.factories import update_record
from tests.sync_requests import push_entry


@pytest.fixture
def build_resend_entry(seller_client, build_order_entry):
    rejected_order = push_entry(seller_client, build_order_entry(lines=[]))["record"]
    return lambda **values: build_order_entry(replacesOrderId=rejected_order["id"], **values)


def test_second_resend_is_rejected_with_its_lines(seller_client, build_resend_entry):
    push_entry(seller_client, build_resend_entry())

    result = push_entry(seller_client, build_resend_entry())

    assert (result["code"], len(result["record"]["lines"])) == ("order_already_resent", 1)


def test_draft_on_another_phone_does_not_prevent_a_resend(seller_client, build_resend_entry):
    push_entry(seller_client, build_resend_entry(status="draft"))

    assert push_entry(seller_client, build_resend_entry())["status"] == "uploaded"


def test_repeated_resend_is_accepted(seller_client, build_resend_entry):
    record = push_entry(seller_client, build_resend_entry())["record"]

    result = push_entry(seller_client, build_resend_entry(record_id=record["id"]))

    assert result["status"] == "uploaded"


@pytest.mark.parametrize("status", ["rejected", "cancelled"])
def test_unsuccessful_resend_can_be_followed_by_another(
    seller_client, build_resend_entry, session, status
):
    record = push_entry(seller_client, build_resend_entry())["record"]
    update_record(session.get_one(Order, UUID(record["id"])), status=status)

    assert push_entry(seller_client, build_resend_entry())["status"] == "uploaded"
