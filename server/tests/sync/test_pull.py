from dataclasses import replace
from decimal import Decimal

import pytest
from sqlalchemy import update

from mascate.catalog.models import Item
from mascate.models import get_current_time
from mascate.sync.feeds import FEEDS
from mascate.sync.models import Entity
from tests import factories
from tests.sync_requests import pull_page, pull_records


def test_item_record(seller_client, company):
    specs = {"Weight": "5 kg", "Brand": "Sol"}
    item = factories.create_item(company, erp_code="1001", specs=specs, photo_keys=["a.webp"])

    [record] = pull_records(seller_client, "item")

    assert record == {
        "id": str(item.id),
        "erpCode": "1001",
        "name": "Rice 5kg",
        "category": "Grains",
        "unit": "UN",
        "specs": specs,
        "script": "",
        "photoKeys": ["a.webp"],
    }
    assert list(record["specs"]) == ["Weight", "Brand"]


@pytest.mark.parametrize("quantity", ["100", "1.5", "0", "-0.25"])
def test_stock_quantity_has_no_trailing_zeros(seller_client, item, quantity):
    factories.create_stock(item, stock_qty=Decimal(quantity))

    [record] = pull_records(seller_client, "stock")

    assert (record["id"], record["stockQty"]) == (str(item.id), quantity)


def test_policy_record_has_tiers(seller_client, company):
    factories.create_policy(company, tier_discounts=[{"min_total": 100_000, "pct": "3.50"}])

    [record] = pull_records(seller_client, "policy")

    assert record["tierDiscounts"] == [{"minTotal": 100_000, "pct": "3.5"}]


def test_prices_come_from_requested_table_only(seller_client, company, price_table, item):
    factories.create_price(factories.create_price_table(company), item, unit_price=2000)

    records = pull_records(seller_client, "price", priceTableId=str(price_table.id))

    assert records == [{"id": str(item.id), "unitPrice": 1000, "minUnitPrice": 800}]


def test_prices_of_table_not_allowed_are_refused(seller_client, company):
    price_table = factories.create_price_table(company)

    response = seller_client.get(f"/sync/pull?entity=price&priceTableId={price_table.id}")

    assert (response.status_code, response.json()["code"]) == (403, "price_table_not_allowed")


def test_pull_returns_only_changes_after_cursor(seller_client, company, item):
    factories.create_item(company)
    cursor = pull_page(seller_client, "item")["cursor"]
    factories.update_record(item, Entity.ITEM, name="Rice 1kg")

    records = pull_records(seller_client, "item", since=cursor)

    assert [record["name"] for record in records] == ["Rice 1kg"]


@pytest.mark.usefixtures("item")
def test_pull_without_changes_keeps_cursor(seller_client):
    cursor = pull_page(seller_client, "item")["cursor"]

    assert pull_page(seller_client, "item", since=cursor) == {
        "records": [],
        "deletedIds": [],
        "cursor": cursor,
        "hasMore": False,
        "remainingCount": 0,
    }


def test_paid_account_is_pulled_as_deleted_id(seller_client, customer):
    account = factories.create_open_account(customer)
    cursor = pull_page(seller_client, "openAccount")["cursor"]
    factories.update_record(account, Entity.OPEN_ACCOUNT, is_deleted=True)

    page = pull_page(seller_client, "openAccount", since=cursor)

    assert (page["records"], page["deletedIds"]) == ([], [str(account.id)])


def test_pages_split_rows_with_equal_timestamps(seller_client, company, session, monkeypatch):
    monkeypatch.setitem(FEEDS, Entity.ITEM, replace(FEEDS[Entity.ITEM], page_size=2))
    item_ids = sorted(str(factories.create_item(company).id) for _ in range(5))
    session.execute(update(Item).values(updated_at=get_current_time()))
    session.commit()

    pages = [pull_page(seller_client, "item")]
    while pages[-1]["hasMore"]:
        pages.append(pull_page(seller_client, "item", since=pages[-1]["cursor"]))

    assert [record["id"] for page in pages for record in page["records"]] == item_ids
    assert [page["remainingCount"] for page in pages] == [3, 1, 0]


@pytest.mark.parametrize("since", ["2027-01-01", "é", "e30x"])
def test_malformed_cursor_is_refused(seller_client, since):
    response = seller_client.get("/sync/pull", params={"entity": "item", "since": since})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_large_page_is_compressed(seller_client, company):
    factories.create_item(company, script="Sells well. " * 100)

    assert seller_client.get("/sync/pull?entity=item").headers["Content-Encoding"] == "gzip"
