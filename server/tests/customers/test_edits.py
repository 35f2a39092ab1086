from sqlalchemy import select

from mascate.customers.models import Customer, CustomerEdit
from mascate.sync.models import Entity
from tests import factories
from tests.sync_requests import (
    build_customer_edit_entry,
    build_customer_entry,
    pull_records,
    push_entry,
)


def test_pending_edit_is_served_to_everyone(seller_client, other_seller_client, customer):
    push_entry(seller_client, build_customer_edit_entry(customer, city="Santos"))

    assert pull_records(other_seller_client, "customer")[0]["city"] == "Santos"


def test_pending_edit_is_kept_apart_from_erp_values(seller_client, customer, session):
    push_entry(seller_client, build_customer_edit_entry(customer, city="Santos"))

    assert session.scalar(select(Customer.city)) is None
    assert session.scalar(select(CustomerEdit.changes)) == {"city": "Santos"}


def test_second_edit_keeps_pending_changes(seller_client, customer, session):
    push_entry(seller_client, build_customer_edit_entry(customer, city="Santos"))

    push_entry(seller_client, build_customer_edit_entry(customer, city="Santos", state="SP"))

    assert session.scalar(select(CustomerEdit.changes)) == {"city": "Santos", "state": "SP"}


def test_latest_of_two_sellers_edits_wins(seller_client, other_seller_client, customer):
    push_entry(seller_client, build_customer_edit_entry(customer, city="Santos"))
    push_entry(other_seller_client, build_customer_edit_entry(customer, city="Campinas"))

    result = push_entry(seller_client, build_customer_edit_entry(customer, city="Sorocaba"))

    assert result["record"]["city"] == "Sorocaba"


def test_edit_of_customer_changed_in_erp_is_rejected(seller_client, customer):
    factories.update_record(customer, Entity.CUSTOMER, erp_version=1, city="Campinas")

    result = push_entry(seller_client, build_customer_edit_entry(customer, city="Santos"))

    assert result["code"] == "customer_changed_in_erp"
    assert result["record"]["city"] == "Campinas"
    assert result["record"]["rejectedChanges"] == {"city": "Santos"}


def test_rejected_edit_is_shown_only_to_author(seller_client, other_seller_client, customer):
    push_entry(seller_client, build_customer_edit_entry(customer, taxId="123"))

    assert pull_records(seller_client, "customer")[0]["syncState"] == "rejected"
    assert pull_records(other_seller_client, "customer")[0]["syncState"] == "uploaded"


def test_customer_with_rejected_edit_can_order(seller_client, customer, build_order_entry):
    push_entry(seller_client, build_customer_edit_entry(customer, taxId="123"))

    assert push_entry(seller_client, build_order_entry())["status"] == "uploaded"


def test_new_edit_replaces_rejected_edit(seller_client, customer):
    push_entry(seller_client, build_customer_edit_entry(customer, taxId="123"))

    record = push_entry(seller_client, build_customer_edit_entry(customer, city="Santos"))["record"]

    assert (record["syncState"], record["taxId"]) == ("uploaded", "00123456000149")


def test_unchanged_erp_values_are_not_validated(seller_client, company):
    customer = factories.create_customer(company, tax_id="foreign-1", email="none")

    result = push_entry(
        seller_client, build_customer_edit_entry(customer, email="none", city="Santos")
    )

    assert result["status"] == "uploaded"


def test_tax_id_of_pending_edit_is_taken(seller_client, customer):
    push_entry(seller_client, build_customer_edit_entry(customer, taxId="39053344705"))

    result = push_entry(seller_client, build_customer_entry(taxId="39053344705"))

    assert result["code"] == "tax_id_duplicate"


def test_conflict_lists_only_the_edited_fields(seller_client, customer):
    entry = build_customer_edit_entry(customer, city="Santos", phone=None, editedFields=["city"])
    factories.update_record(customer, Entity.CUSTOMER, erp_version=1, phone="(11) 3333-0000")

    result = push_entry(seller_client, entry)

    assert result["record"]["rejectedChanges"] == {"city": "Santos"}


def test_edit_does_not_undo_another_sellers_field(seller_client, other_seller_client, customer):
    push_entry(other_seller_client, build_customer_edit_entry(customer, state="SP"))
    entry = build_customer_edit_entry(customer, city="Santos", state=None, editedFields=["city"])

    record = push_entry(seller_client, entry)["record"]

    assert (record["city"], record["state"]) == ("Santos", "SP")


def test_registration_edited_before_its_upload_keeps_every_field(seller_client):
    entry = build_customer_entry(city="Santos", editedFields=["city"])

    record = push_entry(seller_client, entry)["record"]

    assert (record["legalName"], record["city"]) == ("Padaria Sol Ltda", "Santos")


def test_conflicting_edit_is_held_to_the_field_limits(seller_client, customer):
    entry = build_customer_edit_entry(customer, city="x" * 121, erpVersion=99)

    result = push_entry(seller_client, entry)

    assert (result["code"], result["record"]["rejectedChanges"]) == ("invalid_payload", None)
