import hmac
import time
from concurrent.futures import FIRST_COMPLETED, ThreadPoolExecutor, wait
from decimal import Decimal
from uuid import uuid4

import pytest

from mascate.catalog.models import Item, Stock
from mascate.companies.models import Company
from mascate.erp import tasks
from mascate.erp.locks import LockScope, wait_for_lock
from tests.erp.support.fake_erp import WEBHOOK_SECRET
from tests.erp.support.records import connect_erp, get_row


def post_webhook(client, company_id, body, secret=WEBHOOK_SECRET, age_seconds=0, signed_body=None):
    timestamp = int(time.time()) - age_seconds
    digest = hmac.digest(secret.encode(), f"{timestamp}.{signed_body or body}".encode(), "sha256")
    headers = {
        "Content-Type": "application/json",
        "X-Mascate-Timestamp": str(timestamp),
        "X-Mascate-Signature": f"sha256={digest.hex()}",
    }
    return client.post(f"/erp/webhooks/{company_id}/stock", content=body, headers=headers)


def get_quantity(item_code):
    item_id = get_row(Item, erp_code=item_code).id
    return get_row(Stock, item_id=item_id, is_deleted=False).stock_qty


def test_webhook_updates_named_items_and_keeps_the_others(company, imported_erp, client, run_tasks):
    imported_erp.feeds["stock"] = [{"itemCode": "1002", "quantity": "-3"}]

    response = post_webhook(client, company.id, '{"itemCodes": ["1002"]}')
    run_tasks()

    assert response.status_code == 202
    assert imported_erp.requests[0].url.params.get_list("itemCode") == ["1002"]
    assert (get_quantity("1001"), get_quantity("1002")) == (Decimal("240.5"), -3)


def test_webhook_without_codes_reads_all_stock(company, imported_erp, client, run_tasks):
    imported_erp.feeds["stock"][0]["quantity"] = "7"

    post_webhook(client, company.id, "{}")
    run_tasks()

    assert get_quantity("1001") == 7


@pytest.mark.parametrize(
    "options",
    [
        {"secret": "another-secret"},
        {"age_seconds": 3600},
        {"age_seconds": -3600},
        {"signed_body": '{"itemCodes": []}'},
    ],
    ids=["wrong secret", "old timestamp", "future timestamp", "changed body"],
)
def test_webhook_refuses_invalid_signature(company, connected_erp, client, enqueued_tasks, options):
    response = post_webhook(client, company.id, "{}", **options)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_signature")
    assert enqueued_tasks == []


def test_webhook_refuses_unknown_company(client):
    assert post_webhook(client, uuid4(), "{}").status_code == 401


def test_webhook_is_closed_without_a_secret(company, fake_erp, client):
    connect_erp(company, fake_erp.settings.model_copy(update={"webhook_secret": None}))

    assert post_webhook(client, company.id, "{}", secret="").status_code == 401


def test_poll_updates_stock_without_resending_the_item(imported_erp, run_tasks):
    item_updated_at = get_row(Item, erp_code="1001").updated_at
    imported_erp.feeds["stock"][0]["quantity"] = "7"

    tasks.schedule_stock_polls()
    run_tasks()

    assert get_quantity("1001") == 7
    assert get_row(Item, erp_code="1001").updated_at == item_updated_at


def test_failed_poll_does_not_count_as_a_stock_check(imported_erp, run_tasks):
    checked_at = get_row(Company).stock_checked_at
    imported_erp.set_response("stock", 500)

    tasks.schedule_stock_polls()
    run_tasks()

    assert get_row(Company).stock_checked_at == checked_at


def test_only_one_webhook_waits_for_a_running_read(company, imported_erp):
    imported_erp.feeds["stock"] = [
        {"itemCode": "1001", "quantity": "7"},
        {"itemCode": "1002", "quantity": "8"},
    ]

    with ThreadPoolExecutor(2) as executor, wait_for_lock(LockScope.STOCK, company.id):
        futures = [
            executor.submit(tasks.refresh_stock, str(company.id), code) for code in ("1001", "1002")
        ]
        finished_futures, _ = wait(futures, timeout=20, return_when=FIRST_COMPLETED)

    assert len(finished_futures) == 1
    assert imported_erp.requests[0].url.params.get_list("itemCode") == []
    assert (get_quantity("1001"), get_quantity("1002")) == (7, 8)
