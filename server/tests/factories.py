"""Each factory commits one record and returns it detached. Keywords override column values."""

from datetime import date
from decimal import Decimal
from uuid import uuid4

from mascate.auth.hashing import hash_password
from mascate.catalog.models import CommercialPolicy, Item, PaymentTerm, Price, PriceTable, Stock
from mascate.companies.models import Company, Language
from mascate.customers.models import Customer, CustomerStatus, OpenAccount
from mascate.database import open_session
from mascate.models import get_current_time
from mascate.orders.models import Order, OrderLine, OrderStatus
from mascate.sync.models import Entity
from mascate.sync.watermark import advance_watermark
from mascate.users.models import Role, User

PASSWORD = "correct horse battery"


def generate_code():
    return uuid4().hex[:12]


def save_record(record):
    with open_session() as session:
        session.add(record)
    return record


def save_synced_record(record, company_id, entity):
    with open_session() as session:
        record.company_id = company_id
        record.updated_at = advance_watermark(session, company_id, entity)
        session.add(record)
    return record


def update_record(record, entity=None, **values):
    """Commit `values` to the row of `record`, advancing the watermark of `entity` if given."""
    with open_session() as session:
        if entity:
            values["updated_at"] = advance_watermark(session, record.company_id, entity)
        stored_record = session.get_one(type(record), session.identity_key(instance=record)[1])
        for name, value in values.items():
            setattr(stored_record, name, value)


def create_company(**values):
    return save_record(Company(**{"name": "Aurora Foods", "language": Language.ENGLISH} | values))


def create_user(company, **values):
    defaults = {
        "email": f"{generate_code()}@example.com",
        "name": "Ana Souza",
        "role": Role.SELLER,
        "password_hash": hash_password(PASSWORD),
        "max_discount_pct": Decimal(5),
    }
    return save_record(User(company_id=company.id, **defaults | values))


def create_item(company, **values):
    defaults = {"erp_code": generate_code(), "name": "Rice 5kg", "category": "Grains", "unit": "UN"}
    return save_synced_record(Item(**defaults | values), company.id, Entity.ITEM)


def create_stock(item, **values):
    defaults = {"stock_qty": Decimal(100), "stock_updated_at": get_current_time()}
    stock = Stock(item_id=item.id, **defaults | values)
    return save_synced_record(stock, item.company_id, Entity.STOCK)


def create_price_table(company, **values):
    defaults = {"erp_code": generate_code(), "name": "Wholesale"}
    return save_synced_record(PriceTable(**defaults | values), company.id, Entity.PRICE_TABLE)


def create_price(price_table, item, **values):
    defaults = {"unit_price": 1000, "min_unit_price": 800}
    price = Price(price_table_id=price_table.id, item_id=item.id, **defaults | values)
    return save_synced_record(price, item.company_id, Entity.PRICE)


def create_payment_term(company, **values):
    defaults = {"erp_code": generate_code(), "label": "30 days", "installments": 1}
    return save_synced_record(PaymentTerm(**defaults | values), company.id, Entity.PAYMENT_TERM)


def create_policy(company, **values):
    defaults = {"erp_code": generate_code(), "name": "Standard", "is_default": True}
    return save_synced_record(CommercialPolicy(**defaults | values), company.id, Entity.POLICY)


def create_customer(company, **values):
    defaults = {
        "erp_code": generate_code(),
        "legal_name": "Mercado Central Ltda",
        "tax_id": "00123456000149",
        "status": CustomerStatus.ACTIVE,
        "edits": [],
    }
    return save_synced_record(Customer(**defaults | values), company.id, Entity.CUSTOMER)


def create_open_account(customer, **values):
    defaults = {
        "erp_code": generate_code(),
        "document_no": "NF-1001",
        "due_date": date(2030, 1, 31),
        "amount": 25000,
    }
    account = OpenAccount(customer_id=customer.id, **defaults | values)
    return save_synced_record(account, customer.company_id, Entity.OPEN_ACCOUNT)


def build_order_line(item=None, **values):
    defaults = {
        "id": uuid4(),
        "item_id": item.id if item else uuid4(),
        "item_code": item.erp_code if item else "1001",
        "item_name": item.name if item else "Rice 5kg",
        "unit": "UN",
        "quantity": Decimal(2),
        "list_unit_price": 1000,
        "unit_price": 1000,
        "is_price_edited": False,
        "discount_pct": Decimal(0),
        "line_total": 2000,
    }
    return OrderLine(**defaults | values)


def create_order(seller, customer, lines=None, **values):
    lines = [build_order_line()] if lines is None else lines
    for position, line in enumerate(lines):
        line.position = position
    subtotal = sum(line.line_total for line in lines)
    is_draft = values.get("status") == OrderStatus.DRAFT
    defaults = {
        "customer_name": customer.name,
        "notes": "",
        "subtotal": subtotal,
        "policy_discount_pct": Decimal(0),
        "policy_discount": 0,
        "total": subtotal,
        "status": OrderStatus.SUBMITTED,
        "created_at": get_current_time(),
        "submitted_at": None if is_draft else get_current_time(),
    }
    order = Order(seller_id=seller.id, customer_id=customer.id, lines=lines, **defaults | values)
    return save_synced_record(order, seller.company_id, Entity.ORDER)
