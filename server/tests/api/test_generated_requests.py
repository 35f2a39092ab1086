"""Schemathesis sends valid and invalid requests generated from the OpenAPI document."""

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from mascate.main import create_app
from tests.api_process import TIMEOUT_SECONDS, run_api_process
from tests.sync_requests import build_customer_entry, push_entry

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
SEEDED = settings(
    derandomize=True, database=None, deadline=None, suppress_health_check=list(HealthCheck)
)

schema = schemathesis.openapi.from_dict(create_app().openapi())
schema.config.request_timeout = TIMEOUT_SECONDS


@pytest.fixture(scope="module")
def base_url(tmp_path_factory):
    log_path = tmp_path_factory.mktemp("logs") / "api.log"
    with run_api_process(log_path, RATE_LIMIT_PER_ADDRESS="20/hour") as client:
        yield str(client.base_url)


@pytest.mark.usefixtures("path_parameters")
@schema.parametrize()
@settings(SEEDED, max_examples=20)
def test_response_matches_schema(case, base_url, manager_client):
    headers = {"Authorization": manager_client.headers["Authorization"]}

    case.call_and_validate(base_url=base_url, headers=headers, checks=CHECKS)


# The OpenAPI document leaves an entry's payload open, so these vary one field of a valid one.
FIELD_VALUES = st.one_of(
    st.none(),
    st.booleans(),
    st.integers(),
    st.text(),
    st.decimals().map(str),
    st.uuids().map(str),
    st.datetimes().map(lambda value: f"{value.isoformat()}-03:00"),
    st.lists(st.none(), max_size=1),
    st.sampled_from(["\x00", "0e999999", "x" * 5000, 2**53 - 1, 2**63]),
)


@given(data=st.data())
@settings(SEEDED, max_examples=200)
def test_any_order_field_value_gets_final_result(data, seller_client, build_order_entry):
    entry = build_order_entry(status=data.draw(st.sampled_from(["draft", "submitted"])))
    target = entry["payload"]["lines"][0] if data.draw(st.booleans()) else entry["payload"]
    target[data.draw(st.sampled_from(sorted(target)))] = data.draw(FIELD_VALUES)

    assert push_entry(seller_client, entry)["status"] != "failed"


@given(
    field=st.sampled_from(["legalName", "taxId", "email", "state", "priceTableId", "erpVersion"]),
    value=FIELD_VALUES,
    erp_version=st.sampled_from([None, 0, 1]),
)
@settings(SEEDED, max_examples=100)
def test_any_customer_field_value_gets_final_result(
    field, value, erp_version, seller_client, customer
):
    record_id = None if erp_version is None else customer.id
    entry = build_customer_entry(record_id, **{"erpVersion": erp_version, field: value})

    assert push_entry(seller_client, entry)["status"] != "failed"
