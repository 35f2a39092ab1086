"""Whatever a feed does, the stored catalog survives and the report says what happened."""

import itertools

import httpx
import pytest

from mascate.catalog.models import Item, Price
from mascate.companies.models import Company
from mascate.erp import tasks
from mascate.erp.feeds import snapshot
from mascate.erp.importer import run_import
from tests.erp.support.dataset import build_price_record
from tests.erp.support.records import get_feed_report, get_row, list_live_codes, list_rows

ALL_CODES = ["1001", "1002", "1003"]
FIRST_RECORD = {"code": "1001", "name": "Changed", "unit": "kg"} | build_price_record(
    "1001", unitPrice=1
)


def build_page(records, next_cursor=None, **fields):
    return httpx.Response(200, json={"records": records, "nextCursor": next_cursor} | fields)


def fail_second_page(request):
    return None if "cursor" in request.url.params else build_page([FIRST_RECORD], "2")


def repeat_records_with_new_cursors(request):
    return build_page([FIRST_RECORD], str(int(request.url.params.get("cursor", 0)) + 1))


FAULTS = {
    "empty": (lambda _: build_page([]), "erp_feed_empty"),
    "only malformed records": (lambda _: build_page([{"code": 5}, None]), "erp_feed_empty"),
    "ends early": (lambda _: build_page([FIRST_RECORD], totalCount=3), "erp_feed_truncated"),
    "connection lost on page two": (fail_second_page, "erp_unavailable"),
    "cut JSON": (lambda _: httpx.Response(200, text='{"records": [{"co'), "erp_invalid_response"),
    "no nextCursor": (
        lambda _: httpx.Response(200, json={"records": [FIRST_RECORD]}),
        "erp_invalid_response",
    ),
    "HTML page": (lambda _: httpx.Response(200, html="<h1>Sign in</h1>"), "erp_invalid_response"),
    "redirect": (lambda _: httpx.Response(302, headers={"Location": "/"}), "erp_invalid_response"),
    "server error": (lambda _: httpx.Response(500), "erp_unavailable"),
    "repeated cursor": (lambda _: build_page([FIRST_RECORD], "same"), "erp_feed_endless"),
    "repeated records": (repeat_records_with_new_cursors, "erp_feed_endless"),
}


def list_live_prices():
    return sorted(price.unit_price for price in list_rows(Price, is_deleted=False))


def list_skipped_rows(report, feed):
    return [
        (row.code, row.reason, row.detail) for row in get_feed_report(report, feed).skipped_rows
    ]


@pytest.mark.parametrize("feed", ["items", "prices"])
@pytest.mark.parametrize(("handle_request", "expected_code"), FAULTS.values(), ids=FAULTS)
def test_faulty_feed_changes_nothing(company, imported_erp, feed, handle_request, expected_code):
    imported_erp.overrides[feed] = handle_request

    report = run_import(company.id)

    assert get_feed_report(report, feed).failure_code == expected_code
    assert (list_live_codes(Item), list_live_prices()) == (ALL_CODES, [1000, 1250])
    assert list_rows(Item, name="Changed") == []


def test_silent_feed_times_out(company, imported_erp, override_settings):
    override_settings(erp_timeout_seconds=0.2)

    with imported_erp.withhold_responses("items"):
        report = run_import(company.id)

    assert get_feed_report(report, "items").failure_code == "erp_timeout"
    assert list_live_codes(Item) == ALL_CODES


@pytest.mark.parametrize(
    ("limit_name", "limit", "expected_code"),
    [("MAX_RECORD_COUNT", 10, "erp_feed_endless"), ("MAX_DURATION_SECONDS", 0, "erp_timeout")],
)
def test_feed_of_endless_new_records_is_stopped(
    company, imported_erp, monkeypatch, limit_name, limit, expected_code
):
    monkeypatch.setattr(snapshot, limit_name, limit)
    codes = map(str, itertools.count())
    imported_erp.overrides["items"] = lambda _: build_page(
        [FIRST_RECORD | {"code": next(codes)}], next(codes)
    )

    report = run_import(company.id)

    assert get_feed_report(report, "items").failure_code == expected_code
    assert list_live_codes(Item) == ALL_CODES


def test_other_feeds_are_imported_after_a_failed_feed(company, imported_erp):
    imported_erp.set_response("items", 500)
    imported_erp.feeds["prices"][0]["unitPrice"] = 1100

    run_import(company.id)

    assert list_live_prices() == [1100, 1250]


def test_failed_import_is_not_the_last_erp_sync(company, connected_erp):
    connected_erp.feeds["items"].clear()

    run_import(company.id)

    assert get_row(Company).last_erp_sync_at is None


def test_bad_credentials_stop_the_import(company, imported_erp):
    imported_erp.set_response("items", 401)

    report = run_import(company.id)

    assert (report.failure_code, len(imported_erp.requests)) == ("erp_bad_credentials", 1)


def test_long_retry_after_pauses_scheduled_imports(company, imported_erp, enqueued_tasks):
    imported_erp.set_response("items", 429, headers={"Retry-After": "600"})

    run_import(company.id)
    tasks.schedule_imports()

    assert (len(imported_erp.requests), enqueued_tasks) == (1, [])


def test_last_of_repeated_records_wins(company, imported_erp):
    imported_erp.feeds["prices"].append(build_price_record("1001", unitPrice=1100))

    run_import(company.id)

    assert list_live_prices() == [1100, 1250]


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"unitPrice": "10,00"}, "unitPrice"),
        ({"unitPrice": 10.5}, "unitPrice"),
        ({"unitPrice": -1}, "unitPrice"),
        ({"unitPrice": 10**30}, "unitPrice"),
        ({"minUnitPrice": 1001}, "minUnitPrice"),
    ],
)
def test_malformed_price_is_reported_and_keeps_stored_row(
    company, imported_erp, values, expected_field
):
    imported_erp.feeds["prices"][0] |= values
    imported_erp.feeds["prices"][1]["unitPrice"] = 1300

    report = run_import(company.id)

    assert list_skipped_rows(report, "prices") == [
        ("RETAIL / 1001", "invalid_record", expected_field)
    ]
    assert list_live_prices() == [1000, 1300]


def test_text_that_postgresql_cannot_store_is_skipped(company, imported_erp):
    imported_erp.feeds["items"][1]["name"] = "Caf\0"

    report = run_import(company.id)

    assert list_skipped_rows(report, "items") == [("1002", "invalid_record", "name")]
    assert list_live_codes(Item) == ALL_CODES


def test_price_of_unknown_item_is_reported(company, imported_erp):
    imported_erp.feeds["prices"].append(build_price_record("9999"))

    report = run_import(company.id)

    assert list_skipped_rows(report, "prices") == [("RETAIL / 9999", "unknown_code", "9999")]


def test_record_without_code_prevents_deletions(company, imported_erp):
    del imported_erp.feeds["items"][2]["code"]

    report = run_import(company.id)

    assert list_skipped_rows(report, "items") == [(None, "invalid_record", "code")]
    assert list_live_codes(Item) == ALL_CODES


def test_report_counts_all_skipped_rows_and_lists_twenty(company, imported_erp):
    imported_erp.page_size = 100
    imported_erp.feeds["prices"] += [build_price_record(f"X{index}") for index in range(50)]

    report = get_feed_report(run_import(company.id), "prices")

    assert (report.skipped_count, len(report.skipped_rows)) == (50, 20)
