"""Decides which stored customer each record of the customer feed is."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Uuid, any_, literal, select

from mascate.customers.models import Customer
from mascate.database import open_session
from mascate.erp.records import CustomerRecord


def match_customers(
    company_id: UUID, records: Sequence[CustomerRecord], stored_codes: dict[UUID, str | None]
) -> dict[UUID, CustomerRecord]:
    """Return `records` by customer id: matched by UUID first, then by code, or else new.

    The result is in the order in which to store it, so a code is freed before it is reused.
    """
    ids_by_code = {code: customer_id for customer_id, code in stored_codes.items()}
    records_by_id: dict[UUID, CustomerRecord] = {}
    unmatched_records = []
    # A record that keeps its code goes first, so a copy of it in the ERP cannot take its UUID.
    for record in sorted(records, key=lambda each: each.code not in ids_by_code):
        is_unclaimed = record.id in stored_codes and record.id not in records_by_id
        if record.id and is_unclaimed and ids_by_code.get(record.code) in (None, record.id):
            records_by_id[record.id] = record
        else:
            unmatched_records.append(record)

    foreign_ids = _find_foreign_ids(company_id, unmatched_records)
    for record in unmatched_records:
        candidate_ids = (ids_by_code.get(record.code), record.id, uuid4())
        customer_id = next(
            each
            for each in candidate_ids
            if each and each not in records_by_id and each not in foreign_ids
        )
        records_by_id[customer_id] = record
    return records_by_id


def _find_foreign_ids(company_id: UUID, records: Sequence[CustomerRecord]) -> set[UUID]:
    """Return the records' UUIDs that belong to another company's customers."""
    record_ids = literal([record.id for record in records if record.id], ARRAY(Uuid))
    query = select(Customer.id).where(
        Customer.id == any_(record_ids), Customer.company_id != company_id
    )
    with open_session() as session:
        return set(session.scalars(query))
