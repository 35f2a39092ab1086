from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import text

from mascate.catalog.models import Item
from mascate.database import get_engine, open_session
from mascate.erp.connections import save_connection
from mascate.erp.importer import run_import
from mascate.sync.models import Entity
from mascate.sync.watermark import advance_watermark
from tests import factories
from tests.erp.support.fake_erp import FakeErp
from tests.erp.support.http_server import serve_http
from tests.erp.support.polling import wait_until
from tests.sync_requests import build_customer_entry, pull_page, pull_records, push_entry


@pytest.fixture
def executor():
    with ThreadPoolExecutor(max_workers=100) as executor:
        yield executor


@pytest.fixture
def erp(company):
    erp = FakeErp()
    with serve_http(erp.handle_request) as url:
        erp.set_url(url)
        with open_session() as session:
            save_connection(session, company.id, erp.settings)
        yield erp


def count_blocked_transactions():
    query = (
        "SELECT count(*) FROM pg_stat_activity "
        "WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with get_engine().connect() as connection:
        return connection.scalar(text(query))


def push_at_once(executor, company, entity, pushes):
    """Hold the watermark until every push waits on a lock, so that the pushes really overlap."""
    with open_session() as session:
        advance_watermark(session, company.id, entity)
        futures = [executor.submit(push_entry, client, entry) for client, entry in pushes]
        wait_until(
            lambda: (
                count_blocked_transactions() == len(pushes)
                or any(future.done() for future in futures)
            )
        )
    return [future.result() for future in futures]


class Replica:
    """The records of one entity as a phone holds them."""

    def __init__(self, client, entity):
        self.client = client
        self.entity = entity
        self.cursor = ""
        self.records = {}

    def pull(self):
        page = pull_page(self.client, self.entity, since=self.cursor)
        self.records |= {record["id"]: record for record in page["records"]}
        for record_id in page["deletedIds"]:
            self.records.pop(record_id, None)
        self.cursor = page["cursor"]


def test_slow_transaction_does_not_commit_behind_cursor(seller_client, company, item, executor):
    replica = Replica(seller_client, "item")
    with open_session() as session:
        updated_at = advance_watermark(session, company.id, Entity.ITEM)
        slow_item = session.get_one(Item, item.id)
        slow_item.name, slow_item.updated_at = "Slow", updated_at
        fast_write = executor.submit(factories.create_item, company, name="Fast")
        wait_until(lambda: fast_write.done() or count_blocked_transactions() == 1)
        replica.pull()
    fast_write.result()

    replica.pull()

    assert sorted(record["name"] for record in replica.records.values()) == ["Fast", "Slow"]


def test_pull_misses_no_order_during_concurrent_pushes(
    seller_client, seller, create_client, build_order_entry, executor
):
    replica = Replica(create_client(seller), "order")

    # More requests than the API has threads or database connections.
    pushes = [executor.submit(push_entry, seller_client, build_order_entry()) for _ in range(100)]
    while not all(push.done() for push in pushes):
        replica.pull()
    replica.pull()

    assert {push.result()["status"] for push in pushes} == {"uploaded"}
    assert len(replica.records) == 100


def test_pull_misses_no_customer_during_pushes_and_import(
    seller_client, seller, create_client, company, erp, executor
):
    erp.feeds["customers"] = [
        {"code": f"C-{index}", "version": "1", "legalName": f"Shop {index}"} for index in range(40)
    ]
    replica = Replica(create_client(seller), "customer")

    import_run = executor.submit(run_import, company.id)
    pushes = [executor.submit(push_entry, seller_client, build_customer_entry()) for _ in range(60)]
    while not all(future.done() for future in [import_run, *pushes]):
        replica.pull()
    replica.pull()

    assert import_run.result().failure_code is None
    assert len(replica.records) == 100


def test_same_entry_pushed_twice_at_once_is_applied_once(
    seller_client, build_order_entry, company, executor, enqueued_tasks
):
    pushes = [(seller_client, build_order_entry())] * 2

    results = push_at_once(executor, company, Entity.ORDER, pushes)

    assert [result["status"] for result in results] == ["uploaded", "uploaded"]
    assert (len(pull_records(seller_client, "order")), len(enqueued_tasks)) == (1, 1)


def test_two_phones_submitting_one_draft_store_one_version(
    seller_client, build_order_entry, company, executor
):
    order_id = uuid4()
    pushes = [(seller_client, build_order_entry(order_id, notes=notes)) for notes in "AB"]

    results = push_at_once(executor, company, Entity.ORDER, pushes)

    assert {result["code"] for result in results} == {None, "order_already_submitted"}
    assert results[0]["record"] == results[1]["record"]


def test_two_sellers_cannot_register_one_tax_id(
    seller_client, other_seller_client, company, executor
):
    pushes = [(client, build_customer_entry()) for client in (seller_client, other_seller_client)]

    results = push_at_once(executor, company, Entity.CUSTOMER, pushes)

    assert {result["code"] for result in results} == {None, "tax_id_duplicate"}


@pytest.mark.usefixtures("erp")
def test_overlapping_imports_store_each_row_once(seller_client, company, executor):
    reports = list(executor.map(run_import, [company.id] * 2))

    assert [report.failure_code for report in reports] == [None, None]
    assert len(pull_records(seller_client, "item")) == 3
    assert len(pull_records(seller_client, "customer")) == 1
