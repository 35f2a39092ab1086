from datetime import UTC, datetime

from tests.factories import create_order


def test_seller_reads_own_draft(seller_client, seller, customer):
    order = create_order(seller, customer, status="draft")

    assert seller_client.get(f"/orders/{order.id}").json()["total"] == 2000


def test_manager_reads_submitted_order(manager_client, seller, customer):
    order = create_order(seller, customer)

    assert manager_client.get(f"/orders/{order.id}").json()["sellerName"] == "Ana Souza"


def test_manager_cannot_read_draft(manager_client, seller, customer):
    order = create_order(seller, customer, status="draft")

    assert manager_client.get(f"/orders/{order.id}").status_code == 404


def test_customer_history_gives_only_summary(seller_client, manager, customer):
    submitted_at = datetime(2027, 3, 10, tzinfo=UTC)
    order = create_order(manager, customer, erp_number="1042", submitted_at=submitted_at)

    assert seller_client.get(f"/customers/{customer.id}/orders").json()["orders"] == [
        {
            "id": str(order.id),
            "erpNumber": "1042",
            "submittedAt": "2027-03-10T00:00:00Z",
            "total": 2000,
            "status": "submitted",
        }
    ]


def test_customer_history_omits_drafts_and_own_orders(seller_client, seller, manager, customer):
    create_order(seller, customer)
    create_order(manager, customer, status="draft")

    assert seller_client.get(f"/customers/{customer.id}/orders").json() == {"orders": []}


def test_customer_history_is_newest_first(seller_client, manager, customer):
    create_order(manager, customer, erp_number="1")
    create_order(manager, customer, erp_number="2")

    orders = seller_client.get(f"/customers/{customer.id}/orders").json()["orders"]

    assert [order["erpNumber"] for order in orders] == ["2", "1"]
