"""The demo records that do not come from an ERP import."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from mascate.catalog.models import CommercialPolicy, Item, PaymentTerm, PriceTable
from mascate.customers.models import Customer
from mascate.erp.models import SubmissionAttempt
from mascate.models import JsonObject
from mascate.orders.models import Order, OrderLine
from mascate.sync.models import Entity
from mascate.sync.watermark import advance_watermark
from mascate.users.models import User


class HistoryWriter:
    """Adds the records that refer to imported master data by ERP code."""

    def __init__(self, session: Session, company_id: UUID, seed_users: list[JsonObject]) -> None:
        self.session = session
        self.company_id = company_id
        self.items = self.index_rows(Item, "erp_code")
        self.customers = self.index_rows(Customer, "erp_code")
        self.price_tables = self.index_rows(PriceTable, "erp_code")
        self.payment_terms = self.index_rows(PaymentTerm, "erp_code")
        self.policies = self.index_rows(CommercialPolicy, "erp_code")
        users_by_email = self.index_rows(User, "email")
        self.users = {user["key"]: users_by_email[user["email"]] for user in seed_users}

    def index_rows(self, model: Any, column_name: str) -> dict[str, Any]:
        rows = self.session.scalars(select(model).filter_by(company_id=self.company_id))
        return {getattr(row, column_name): row for row in rows}

    def allow_price_tables(self, user: JsonObject) -> None:
        table_ids = [self.price_tables[code].id for code in user["price_table_codes"]]
        self.users[user["key"]].allowed_price_table_ids = table_ids

    def add_pending_customer(self, seller_key: str, price_table_code: str, **values: Any) -> None:
        customer = Customer(
            id=uuid4(),
            company_id=self.company_id,
            updated_at=advance_watermark(self.session, self.company_id, Entity.CUSTOMER),
            created_by=self.users[seller_key].id,
            price_table_id=self.price_tables[price_table_code].id,
            **values,
        )
        # The demo shows a pending customer, so this one is never due for submission to the ERP.
        attempt = SubmissionAttempt(
            company_id=self.company_id,
            entity=Entity.CUSTOMER,
            record_id=customer.id,
            attempt_count=0,
            next_attempt_at=datetime(9999, 1, 1, tzinfo=UTC),
        )
        self.session.add_all([customer, attempt])

    def add_order(self, values: JsonObject) -> None:
        customer = self.customers[values.pop("customer_code")]
        price_table = self.price_tables[values.pop("price_table_code")]
        payment_term = self.payment_terms[values.pop("payment_term_code")]
        lines = [
            OrderLine(position=position, item_id=self.items[line["item_code"]].id, **line)
            for position, line in enumerate(values.pop("lines"))
        ]
        order = Order(
            company_id=self.company_id,
            updated_at=advance_watermark(self.session, self.company_id, Entity.ORDER),
            seller_id=self.users[values.pop("seller_key")].id,
            policy_id=self.policies[values.pop("policy_code")].id,
            customer_id=customer.id,
            customer_name=customer.name,
            price_table_id=price_table.id,
            price_table_name=price_table.name,
            payment_term_id=payment_term.id,
            payment_term_label=payment_term.label,
            lines=lines,
            **values,
        )
        self.session.add(order)


def add_history(session: Session, company_id: UUID, seed: JsonObject) -> None:
    writer = HistoryWriter(session, company_id, seed["users"])
    for user in seed["users"]:
        writer.allow_price_tables(user)
    for customer in seed["pending_customers"]:
        writer.add_pending_customer(**customer)
    for order in seed["orders"]:
        writer.add_order(order)
