from uuid import uuid4

from mascate.customers.models import Customer
from mascate.erp.importer import run_import
from tests import factories
from tests.erp.support.records import get_row, list_live_codes, list_rows


def test_customer_missing_from_the_snapshot_is_deleted(company, imported_erp):
    imported_erp.feeds["customers"].clear()

    run_import(company.id)

    assert list_live_codes(Customer) == []


def test_malformed_customer_keeps_its_stored_row(company, imported_erp):
    imported_erp.feeds["customers"][0]["creditLimit"] = "high"

    run_import(company.id)

    assert get_row(Customer, is_deleted=False).credit_limit == 500000


def test_erp_customers_are_taken_with_duplicate_tax_ids(company, imported_erp):
    imported_erp.feeds["customers"].append(
        {"code": "C-2", "version": "1", "legalName": "Filial", "taxId": "00.123.456/0001-49"}
    )

    run_import(company.id)

    assert len(list_rows(Customer, tax_id="00123456000149")) == 2


def test_customer_keeps_its_id_when_its_code_passes_to_another(
    company, imported_erp, phone, run_tasks
):
    customer_id = phone.register_customer()
    run_tasks()
    imported_erp.update_customer("C-2", {"code": "C-200"})
    imported_erp.feeds["customers"].append({"code": "C-2", "version": "1", "legalName": "Other"})

    run_import(company.id)

    assert phone.pull_record("customer", customer_id)["erpCode"] == "C-200"
    assert list_live_codes(Customer) == ["C-1", "C-2", "C-200"]


def test_records_that_share_a_uuid_stay_separate_customers(company, imported_erp):
    record = {"id": str(uuid4()), "version": "1", "legalName": "Copied"}
    imported_erp.feeds["customers"] += [record | {"code": "C-2"}, record | {"code": "C-3"}]

    run_import(company.id)

    assert list_live_codes(Customer) == ["C-1", "C-2", "C-3"]


def test_feed_cannot_overwrite_another_companys_customer(company, imported_erp):
    other_customer = factories.create_customer(factories.create_company(), erp_code="OTHER")
    imported_erp.feeds["customers"].append(
        {"id": str(other_customer.id), "code": "C-2", "version": "1", "legalName": "New"}
    )

    run_import(company.id)

    assert list_live_codes(Customer) == ["C-1", "C-2", "OTHER"]
