from datetime import UTC, datetime

import pytest

from mascate.orders import team_sales
from mascate.orders.models import OrderStatus
from tests.factories import create_company, create_customer, create_order, create_user

PERIOD = {"startDate": "2027-03-10", "endDate": "2027-03-12"}
NOON = datetime(2027, 3, 11, 15, tzinfo=UTC)


@pytest.fixture
def create_sale(company, seller):
    customer = create_customer(company)

    def create(total, submitted_at=NOON, seller=seller, **values):
        return create_order(seller, customer, total=total, submitted_at=submitted_at, **values)

    return create


def get_summary(client, **params):
    return client.get("/team/sales", params=PERIOD | params).json()


def get_page(client, **params):
    return client.get("/team/orders", params=PERIOD | params).json()


def list_totals(page):
    return [order["total"] for order in page["orders"]]


def test_days_follow_company_time_zone(manager_client, create_sale):
    create_sale(100, datetime(2027, 3, 10, 2, 59, tzinfo=UTC))
    create_sale(200, datetime(2027, 3, 11, 1, 30, tzinfo=UTC))
    create_sale(400, datetime(2027, 3, 13, 2, 59, tzinfo=UTC))
    create_sale(800, datetime(2027, 3, 13, 3, tzinfo=UTC))

    assert get_summary(manager_client)["days"] == [
        {"date": "2027-03-10", "orderCount": 1, "total": 200},
        {"date": "2027-03-11", "orderCount": 0, "total": 0},
        {"date": "2027-03-12", "orderCount": 1, "total": 400},
    ]


def test_sellers_are_ranked_by_total(company, manager_client, create_sale):
    create_sale(100)
    create_sale(200)
    create_sale(400, seller=create_user(company, name="Bia Lima"))

    sellers = get_summary(manager_client)["sellers"]

    assert [(row["sellerName"], row["orderCount"], row["total"]) for row in sellers] == [
        ("Bia Lima", 1, 400),
        ("Ana Souza", 2, 300),
    ]


@pytest.mark.parametrize(("params", "expected_total"), [({}, 300), ({"status": "cancelled"}, 400)])
def test_lost_orders_count_only_when_asked_for(manager_client, create_sale, params, expected_total):
    create_sale(100, status=OrderStatus.RECEIVED)
    create_sale(200, status=OrderStatus.INVOICED)
    create_sale(400, status=OrderStatus.CANCELLED)
    create_sale(800, status=OrderStatus.REJECTED)

    assert get_summary(manager_client, **params)["total"] == expected_total


def test_orders_are_listed_newest_first(manager_client, create_sale):
    create_sale(100, NOON.replace(day=10))
    create_sale(200, NOON.replace(day=12), status=OrderStatus.REJECTED)

    assert list_totals(get_page(manager_client)) == [200, 100]


def test_drafts_and_other_companies_are_not_listed(manager_client, create_sale):
    create_sale(100, None, status=OrderStatus.DRAFT)
    create_sale(200, seller=create_user(create_company()))

    assert get_page(manager_client) == {"orders": [], "nextCursor": None}


def test_orders_are_filtered_by_seller_and_status(company, seller, manager_client, create_sale):
    create_sale(100, status=OrderStatus.INVOICED)
    create_sale(200)
    create_sale(400, seller=create_user(company), status=OrderStatus.INVOICED)

    page = get_page(manager_client, sellerId=str(seller.id), status="invoiced")

    assert list_totals(page) == [100]


def test_new_order_does_not_shift_next_page(manager_client, create_sale, monkeypatch):
    monkeypatch.setattr(team_sales, "PAGE_SIZE", 2)
    for total in (100, 200, 400, 800):
        create_sale(total)
    first_page = get_page(manager_client)
    create_sale(1600, NOON.replace(day=12))

    second_page = get_page(manager_client, cursor=first_page["nextCursor"])

    assert sorted(list_totals(first_page) + list_totals(second_page)) == [100, 200, 400, 800]
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize("end_date", ["2027-03-09", "2028-03-10"])
def test_period_must_have_1_to_366_days(manager_client, end_date):
    assert get_summary(manager_client, endDate=end_date)["code"] == "invalid_request"


def test_seller_cannot_read_team_orders(seller_client):
    assert get_page(seller_client)["code"] == "forbidden"
