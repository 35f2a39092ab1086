from sqlalchemy import select

from mascate.users.models import User
from tests import factories


def get_status(client):
    return client.get("/sync/status").json()


def test_status_is_null_for_entities_without_rows(create_client, manager):
    status = get_status(create_client(manager))

    assert status["prices"] == {}
    assert status["entities"] == dict.fromkeys(
        [
            "priceTable",
            "paymentTerm",
            "policy",
            "item",
            "stock",
            "customer",
            "openAccount",
            "order",
            "mirrorEmail",
        ]
    )


def test_stock_change_alters_only_stock_status(seller_client, item):
    before = get_status(seller_client)["entities"]
    factories.create_stock(item)

    after = get_status(seller_client)["entities"]

    assert [entity for entity in after if after[entity] != before[entity]] == ["stock"]


def test_status_lists_prices_of_allowed_tables_only(seller_client, company, price_table, item):
    factories.create_price(factories.create_price_table(company), item)

    assert list(get_status(seller_client)["prices"]) == [str(price_table.id)]


def test_status_ignores_orders_of_other_users(seller_client, manager, customer):
    factories.create_order(manager, customer)

    assert get_status(seller_client)["entities"]["order"] is None


def test_status_carries_current_branding(seller_client, company):
    factories.update_record(company, primary_color="#112233", logo_key="logo.png")

    record = get_status(seller_client)["company"]

    assert (record["primaryColor"], record["logoUrl"]) == ("#112233", "/media/logo.png")


def test_status_records_last_sync(seller_client, session):
    get_status(seller_client)

    assert session.scalar(select(User.last_sync_at)) is not None
