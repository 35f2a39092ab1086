import pytest

from mascate.customers.models import Customer, CustomerEdit
from mascate.erp.importer import run_import
from tests.erp.support.phone import get_erp_customer_id
from tests.erp.support.records import list_live_codes, list_rows


@pytest.fixture
def customer_id(imported_erp):
    return get_erp_customer_id()


def get_erp_city(erp, code):
    return erp.find_record("customers", "code", code).get("city")


def pull_fields(phone, customer_id, *fields):
    customer = phone.pull_record("customer", customer_id)
    return tuple(customer[field] for field in fields)


def test_registration_becomes_active_with_its_erp_code(phone, run_tasks):
    customer_id = phone.register_customer()

    run_tasks()

    assert pull_fields(phone, customer_id, "status", "erpCode") == ("active", "C-2")


def test_refused_registration_shows_the_erps_words(imported_erp, phone, run_tasks):
    imported_erp.set_response("customers", 422, json={"message": "Fora da região"})
    customer_id = phone.register_customer()

    run_tasks()

    assert pull_fields(phone, customer_id, "syncState", "rejectReason") == (
        "rejected",
        "Fora da região",
    )


def test_registration_answered_with_an_existing_customer_is_a_duplicate(
    imported_erp, phone, run_tasks
):
    imported_erp.set_response("customers", 200, json=imported_erp.feeds["customers"][0])
    customer_id = phone.register_customer()

    run_tasks()

    assert pull_fields(phone, customer_id, "rejectCode") == ("tax_id_duplicate",)


def test_import_matches_a_registration_whose_response_was_lost(
    company, imported_erp, phone, run_tasks
):
    imported_erp.lose_next_response("customers")
    customer_id = phone.register_customer()
    run_tasks()

    run_import(company.id)

    assert pull_fields(phone, customer_id, "erpCode") == ("C-2",)
    assert list_live_codes(Customer) == ["C-1", "C-2"]


def test_change_after_a_lost_registration_response_reaches_the_erp(
    imported_erp, phone, run_tasks, run_retries
):
    imported_erp.lose_next_response("customers")
    customer_id = phone.register_customer()
    run_tasks()
    phone.edit_customer(customer_id, city="Campinas")

    run_retries()

    assert get_erp_city(imported_erp, "C-2") == "Campinas"


def test_change_during_the_registration_request_reaches_the_erp(imported_erp, phone, run_tasks):
    customer_id = phone.register_customer()
    imported_erp.intercept_once("customers", lambda: phone.edit_customer(customer_id, city="Itu"))

    run_tasks()

    assert get_erp_city(imported_erp, "C-2") == "Itu"


def test_accepted_edit_does_not_advance_erp_version(
    company, imported_erp, phone, customer_id, run_tasks
):
    phone.edit_customer(customer_id, city="Campinas")

    run_tasks()
    run_import(company.id)

    assert get_erp_city(imported_erp, "C-1") == "Campinas"
    assert pull_fields(phone, customer_id, "city", "erpVersion") == ("Campinas", 0)
    assert list_rows(CustomerEdit) == []


def test_change_during_the_edit_request_reaches_the_erp(
    imported_erp, phone, customer_id, run_tasks
):
    phone.edit_customer(customer_id, city="Campinas")
    imported_erp.intercept_once("customers", lambda: phone.edit_customer(customer_id, city="Itu"))

    run_tasks()

    assert get_erp_city(imported_erp, "C-1") == "Itu"


def test_conflicting_edit_is_rejected_and_the_erp_version_arrives(
    imported_erp, phone, customer_id, run_tasks, run_retries
):
    imported_erp.update_customer("C-1", {"city": "Santos"})
    phone.edit_customer(customer_id, city="Campinas")

    run_tasks()
    run_retries()

    assert pull_fields(phone, customer_id, "city", "rejectCode", "rejectedChanges") == (
        "Santos",
        "customer_changed_in_erp",
        {"city": "Campinas"},
    )


def test_import_of_an_erp_change_rejects_the_waiting_edit(
    company, imported_erp, phone, customer_id
):
    phone.edit_customer(customer_id, city="Campinas")
    imported_erp.update_customer("C-1", {"city": "Santos"})

    run_import(company.id)

    assert pull_fields(phone, customer_id, "city", "erpVersion", "rejectCode") == (
        "Santos",
        1,
        "customer_changed_in_erp",
    )


def test_import_without_an_erp_change_keeps_the_waiting_edit(company, phone, customer_id):
    phone.edit_customer(customer_id, city="Campinas")

    run_import(company.id)

    assert pull_fields(phone, customer_id, "city", "rejectCode") == ("Campinas", None)


def test_import_recognizes_an_edit_whose_response_was_lost(
    company, imported_erp, phone, customer_id, run_tasks
):
    imported_erp.lose_next_response("customers")
    phone.edit_customer(customer_id, city="Campinas")
    run_tasks()

    run_import(company.id)

    assert pull_fields(phone, customer_id, "city", "erpVersion") == ("Campinas", 0)
    assert list_rows(CustomerEdit) == []


def test_older_snapshot_does_not_undo_an_edit(company, imported_erp, phone, run_tasks, run_retries):
    customer_id = phone.register_customer()
    imported_erp.lose_next_response("customers")
    run_tasks()

    def complete_edit():
        phone.edit_customer(customer_id, city="Campinas")
        run_retries()

    imported_erp.intercept_once("customers", complete_edit)
    run_import(company.id)

    assert pull_fields(phone, customer_id, "city") == ("Campinas",)


def test_customer_accepted_during_a_snapshot_is_not_deleted(
    company, imported_erp, phone, run_tasks
):
    phone.register_customer()
    imported_erp.intercept_once("customers", run_tasks)

    run_import(company.id)

    assert list_live_codes(Customer) == ["C-1", "C-2"]


def test_block_in_the_erp_reaches_the_phone(company, imported_erp, phone, customer_id):
    imported_erp.block_customer("C-1")

    run_import(company.id)

    assert pull_fields(phone, customer_id, "status") == ("blocked",)


def test_edit_keeps_a_price_table_that_is_not_imported(
    company, imported_erp, phone, customer_id, run_tasks
):
    imported_erp.update_customer("C-1", {"priceTableCode": "EXPORT"})
    run_import(company.id)
    phone.edit_customer(customer_id, city="Campinas")

    run_tasks()

    erp_customer = imported_erp.find_record("customers", "code", "C-1")
    assert (erp_customer["city"], erp_customer["priceTableCode"]) == ("Campinas", "EXPORT")
