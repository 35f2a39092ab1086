from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal

import pytest
from sqlalchemy import text

from mascate.catalog.models import CommercialPolicy, Item, PaymentTerm, Price, Stock
from mascate.companies.models import Company
from mascate.customers.models import OpenAccount
from mascate.database import open_session
from mascate.erp import tasks
from mascate.erp.importer import run_import, run_requested_import
from mascate.models import SyncedRecord
from mascate.sync.models import SyncWatermark
from tests import factories
from tests.erp.support.dataset import PHOTO
from tests.erp.support.records import (
    connect_erp,
    get_feed_report,
    get_row,
    list_live_codes,
    list_rows,
)

OPEN_ACCOUNT = {
    "code": "AR-1",
    "customerCode": "C-1",
    "documentNo": "NF 4410",
    "dueDate": "2026-03-10",
    "amount": 25000,
}


def get_price(item_code):
    return get_row(Price, item_id=get_row(Item, erp_code=item_code).id)


def read_row_versions():
    """Return the physical version of every synced row. Any UPDATE changes it."""
    models = [*SyncedRecord.__subclasses__(), SyncWatermark]
    with open_session() as session:
        return [
            session.scalars(text(f"SELECT xmin::text FROM {model.__tablename__} ORDER BY 1")).all()
            for model in models
        ]


def request_company_import(company):
    with open_session() as session:
        tasks.request_import(session, company.id)


def test_first_import_reports_each_feed(company, connected_erp):
    report = run_import(company.id)

    assert {feed.feed: feed.changed_count for feed in report.feeds} == {
        "items": 3,
        "stock": 1,
        "priceTables": 1,
        "prices": 2,
        "paymentTerms": 1,
        "policies": 1,
        "customers": 1,
        "openAccounts": 0,
    }
    assert get_row(Company).last_erp_sync_at == report.finished_at


def test_import_stores_stock(imported_erp):
    assert get_row(Stock).stock_qty == Decimal("240.5")


def test_price_without_minimum_cannot_be_lowered(imported_erp):
    assert get_price("1002").min_unit_price == 1250


def test_import_resolves_policy_terms_and_tiers(imported_erp):
    policy = get_row(CommercialPolicy)

    assert policy.payment_term_ids == [get_row(PaymentTerm).id]
    assert policy.tier_discounts == [
        {"min_total": 100000, "pct": "3"},
        {"min_total": 200000, "pct": "5"},
    ]


def test_import_keeps_spec_order_and_special_characters(company, imported_erp):
    specs = [("Weight\t(net)", "5 kg \\ bag"), ("Brand", 'O\'Hara "Gold"\nAçúcar')]
    imported_erp.feeds["items"][0]["specs"] = dict(specs)

    run_import(company.id)

    assert list(get_row(Item, erp_code="1001").specs.items()) == specs


def test_import_without_changes_rewrites_no_row(company, imported_erp):
    imported_erp.feeds["open-accounts"].append(OPEN_ACCOUNT)
    run_import(company.id)
    row_versions = read_row_versions()

    run_import(company.id)

    assert read_row_versions() == row_versions


def test_changed_price_leaves_other_prices_untouched(company, imported_erp):
    first_updated_at = get_price("1001").updated_at
    imported_erp.feeds["prices"][0]["unitPrice"] = 1100

    run_import(company.id)

    assert get_price("1001").unit_price == 1100
    assert get_price("1001").updated_at > first_updated_at == get_price("1002").updated_at


def test_withdrawn_price_becomes_tombstone(company, imported_erp):
    del imported_erp.feeds["prices"][1]

    run_import(company.id)

    assert (get_price("1001").is_deleted, get_price("1002").is_deleted) == (False, True)


def test_last_paid_account_is_removed(company, imported_erp):
    imported_erp.feeds["open-accounts"].append(OPEN_ACCOUNT)
    run_import(company.id)
    imported_erp.feeds["open-accounts"].clear()

    run_import(company.id)

    assert get_row(OpenAccount).is_deleted is True


def test_returning_item_keeps_its_id(company, imported_erp):
    item_id = get_row(Item, erp_code="1003").id
    removed_item = imported_erp.feeds["items"].pop()
    run_import(company.id)
    imported_erp.feeds["items"].append(removed_item)

    run_import(company.id)

    assert get_row(Item, erp_code="1003", is_deleted=False).id == item_id


def test_import_leaves_another_companys_rows_alone(company, imported_erp):
    other_company = factories.create_company()
    connect_erp(other_company, imported_erp.settings)
    imported_erp.feeds["items"] = [{"code": "1001", "name": "Other sugar", "unit": "kg"}]

    run_import(other_company.id)

    assert len(list_rows(Item, company_id=company.id, is_deleted=False)) == 3
    assert get_row(Item, name="Other sugar").company_id == other_company.id


def test_photo_is_served_to_the_phone(phone):
    [photo_key] = get_row(Item, erp_code="1001").photo_keys

    response = phone.client.get(f"/media/{photo_key}", params={"size": "thumbnail"})

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/webp")


def test_photo_is_downloaded_once(company, imported_erp):
    run_import(company.id)

    assert imported_erp.count_requests("photos") == 0


@pytest.mark.parametrize("photos", [{}, {"1001-front": b"not an image"}])
def test_item_is_imported_without_its_unusable_photo(company, connected_erp, photos):
    connected_erp.photos = photos

    [skipped_row] = get_feed_report(run_import(company.id), "items").skipped_rows

    assert get_row(Item, erp_code="1001").photo_keys == []
    assert (skipped_row.code, skipped_row.reason) == ("1001", "photo_unavailable")


def test_missing_photo_is_added_by_a_later_import(company, connected_erp):
    connected_erp.photos = {}
    run_import(company.id)
    connected_erp.photos = {"1001-front": PHOTO}

    run_import(company.id)

    assert len(get_row(Item, erp_code="1001").photo_keys) == 1


def test_photo_downloads_stop_when_the_erp_is_down(company, connected_erp):
    connected_erp.feeds["items"][0]["photoIds"] = [f"photo-{index}" for index in range(20)]
    connected_erp.set_response("photos", 503)

    run_import(company.id)

    assert connected_erp.count_requests("photos") == 5


def test_concurrent_imports_store_each_row_once(company, connected_erp):
    with ThreadPoolExecutor() as executor:
        reports = list(executor.map(run_import, [company.id] * 2))

    assert sorted(get_feed_report(each, "customers").changed_count for each in reports) == [0, 1]
    assert list_live_codes(Item) == ["1001", "1002", "1003"]


def test_overlapping_import_task_does_not_read_the_erp(company, connected_erp):
    connected_erp.intercept_once("prices", lambda: run_requested_import(company.id))
    request_company_import(company)

    run_requested_import(company.id)

    assert connected_erp.count_requests("prices") == 1


def test_request_during_an_import_causes_one_more_import(company, connected_erp, run_tasks):
    connected_erp.intercept_once("prices", lambda: request_company_import(company))
    request_company_import(company)

    run_tasks()

    assert connected_erp.count_requests("prices") == 2


def test_sweep_starts_an_import_that_the_broker_lost(
    company, connected_erp, enqueued_tasks, run_tasks
):
    request_company_import(company)
    enqueued_tasks.clear()

    tasks.sweep_pending_work()
    run_tasks()

    assert list_live_codes(Item) == ["1001", "1002", "1003"]


def test_schedule_imports_connected_companies(connected_erp, run_tasks):
    factories.create_company(name="Not connected")

    tasks.schedule_imports()
    run_tasks()

    assert list_live_codes(Item) == ["1001", "1002", "1003"]
