"""Tries every operation of the OpenAPI document as each kind of caller."""

import pytest
from sqlalchemy import select

from mascate.database import get_engine
from mascate.main import create_app
from mascate.models import load_metadata
from mascate.sync.feeds import FEEDS
from tests import factories
from tests.api.access_cases import ACCESS_CASES, PUBLIC_OPERATIONS, SIGNED_OPERATIONS
from tests.sync_requests import pull_page

OPERATIONS = {
    operation["operationId"]: (method, path)
    for path, operations in create_app().openapi()["paths"].items()
    for method, operation in operations.items()
}


def list_operations(access):
    return [name for name, case in ACCESS_CASES.items() if case.access == access]


@pytest.fixture
def call_operation(path_parameters):
    def call(client, name):
        method, path = OPERATIONS[name]
        request = ACCESS_CASES[name].request if name in ACCESS_CASES else {"json": {}}
        return client.request(method, path.format(**path_parameters), **request)

    return call


def read_company_rows(company):
    with get_engine().connect() as connection:
        tables = load_metadata().sorted_tables
        rows = [row for table in tables for row in connection.execute(select(table))]
    return sorted(repr(row._asdict()) for row in rows if company.id in tuple(row))


def test_every_operation_has_access_case():
    assert set(OPERATIONS) == {*ACCESS_CASES, *PUBLIC_OPERATIONS, *SIGNED_OPERATIONS}


@pytest.mark.parametrize("name", ACCESS_CASES)
def test_manager_is_served(call_operation, manager_client, name):
    assert call_operation(manager_client, name).is_success


@pytest.mark.parametrize("name", list_operations("member") + list_operations("owner"))
def test_seller_is_served(call_operation, seller_client, name):
    assert call_operation(seller_client, name).is_success


@pytest.mark.parametrize("name", [*ACCESS_CASES, *SIGNED_OPERATIONS])
def test_anonymous_caller_is_refused(call_operation, client, name):
    assert call_operation(client, name).status_code == 401


@pytest.mark.parametrize("name", ACCESS_CASES)
def test_removed_manager_is_refused(call_operation, manager_client, manager, name):
    factories.update_record(manager, active=False)

    assert call_operation(manager_client, name).status_code == 401


@pytest.mark.parametrize("name", SIGNED_OPERATIONS)
def test_access_token_does_not_replace_signature(call_operation, manager_client, name):
    assert call_operation(manager_client, name).status_code == 401


@pytest.mark.parametrize("name", list_operations("manager"))
def test_seller_is_refused_where_manager_is_required(call_operation, seller_client, name):
    assert call_operation(seller_client, name).status_code == 403


def test_role_is_read_from_database_not_token(call_operation, manager_client, manager):
    factories.update_record(manager, role="seller")

    assert call_operation(manager_client, "list_sellers").status_code == 403


@pytest.mark.parametrize("name", list_operations("owner"))
def test_other_seller_does_not_find_order(call_operation, other_seller_client, name):
    assert call_operation(other_seller_client, name).status_code == 404


@pytest.mark.parametrize("name", [name for name in ACCESS_CASES if "{" in OPERATIONS[name][1]])
def test_other_company_does_not_find_record(call_operation, foreign_client, name):
    assert call_operation(foreign_client, name).status_code == 404


@pytest.mark.parametrize("name", ACCESS_CASES)
def test_other_company_reads_and_changes_nothing(
    call_operation, foreign_client, company, path_parameters, name
):
    rows_before = read_company_rows(company)

    response = call_operation(foreign_client, name)

    private_texts = [*path_parameters.values(), "Aurora", "Ana Souza", "Mercado", "erp.example"]
    # An error message may repeat the id that the caller sent.
    body = response.text if response.is_success else ""
    assert [text for text in private_texts if text in body] == []
    assert read_company_rows(company) == rows_before


@pytest.mark.usefixtures("path_parameters")
@pytest.mark.parametrize("entity", FEEDS)
def test_other_company_pulls_nothing(seller_client, foreign_client, entity):
    page = pull_page(foreign_client, entity.value)

    assert (page["records"], page["deletedIds"]) == ([], [])
    assert len(pull_page(seller_client, entity.value)["records"]) == 1


def test_other_company_cannot_pull_prices(foreign_client, price_table):
    response = foreign_client.get(f"/sync/pull?entity=price&priceTableId={price_table.id}")

    assert response.status_code == 403


@pytest.mark.usefixtures("path_parameters")
@pytest.mark.parametrize("entity", ["order", "mirrorEmail"])
def test_private_records_are_pulled_only_by_owner(other_seller_client, manager_client, entity):
    assert pull_page(other_seller_client, entity)["records"] == []
    assert pull_page(manager_client, entity)["records"] == []
