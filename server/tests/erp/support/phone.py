"""A seller's phone, as far as the sync API sees it."""

from uuid import uuid4

from mascate.catalog.models import Item, PaymentTerm, PriceTable
from mascate.customers.models import Customer
from mascate.models import get_current_time
from tests import factories
from tests.erp.support.records import get_row


class Phone:
    def __init__(self, client, price_table):
        self.client = client
        self.price_table_id = str(price_table.id)

    def push_record(self, entity, record_id, payload):
        entry = {"id": str(uuid4()), "entity": entity, "recordId": record_id, "op": "upsert"}
        response = self.client.post("/sync/push", json={"entries": [entry | {"payload": payload}]})
        [result] = response.json()["results"]
        assert (result["status"], result["code"]) == ("uploaded", None)
        return record_id

    def pull_records(self, entity):
        return self.client.get("/sync/pull", params={"entity": entity}).json()["records"]

    def pull_record(self, entity, record_id):
        return next(record for record in self.pull_records(entity) if record["id"] == record_id)

    def register_customer(self):
        payload = {
            "legalName": "Padaria São João Ltda",
            "taxId": generate_cpf(),
            "city": "São Paulo",
            "priceTableId": self.price_table_id,
        }
        return self.push_record("customer", str(uuid4()), payload)

    def edit_customer(self, customer_id, **changes):
        self.push_record(
            "customer", customer_id, self.pull_record("customer", customer_id) | changes
        )

    def submit_order(self, customer_id=None, **values):
        """Submit 1,164.00: an edited price, a line discount and the 3% tier."""
        now = get_current_time().isoformat()
        payload = {
            "status": "submitted",
            "customerId": customer_id or get_erp_customer_id(),
            "customerName": "Customer",
            "priceTableId": self.price_table_id,
            "paymentTermId": str(get_row(PaymentTerm, label="30/60 days").id),
            "subtotal": 120000,
            "policyDiscountPct": "3",
            "policyDiscount": 3600,
            "total": 116400,
            "createdAt": now,
            "submittedAt": now,
            "lines": [
                build_line("1001", "100", 1000, 90000, unitPrice=900, isPriceEdited=True),
                build_line("1002", "25", 1250, 30000, discountPct="4"),
            ],
        }
        return self.push_record("order", str(uuid4()), payload | values)


def create_phone(company, create_client):
    price_table = get_row(PriceTable, name="Retail")
    seller = factories.create_user(company, allowed_price_table_ids=[price_table.id])
    return Phone(create_client(seller), price_table)


def get_erp_customer_id():
    return str(get_row(Customer, tax_id="00123456000149").id)


def generate_cpf():
    digits = [int(digit) for digit in f"{uuid4().int % 10**9:09}"]
    for first_weight in (10, 11):
        total = sum(digit * (first_weight - index) for index, digit in enumerate(digits))
        digits.append(total * 10 % 11 % 10)
    return "".join(map(str, digits))


def build_line(item_code, quantity, list_unit_price, line_total, **values):
    item = get_row(Item, erp_code=item_code)
    defaults = {
        "id": str(uuid4()),
        "itemId": str(item.id),
        "itemCode": item_code,
        "itemName": item.name,
        "unit": item.unit,
        "quantity": quantity,
        "listUnitPrice": list_unit_price,
        "unitPrice": list_unit_price,
        "isPriceEdited": False,
        "discountPct": "0",
        "lineTotal": line_total,
    }
    return defaults | values
