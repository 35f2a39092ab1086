"""Builds outbox entries as the phone does, and sends sync requests."""

from uuid import uuid4

from mascate.orders.pricing import calculate_line_total


def build_entry(entity, record_id, payload, op="upsert"):
    return {
        "id": str(uuid4()),
        "entity": entity,
        "recordId": str(record_id),
        "op": op,
        "payload": payload,
    }


def build_line(item, **values):
    line = {
        "id": str(uuid4()),
        "itemId": str(item.id),
        "itemCode": item.erp_code,
        "itemName": item.name,
        "unit": item.unit,
        "quantity": "2",
        "listUnitPrice": 1000,
        "unitPrice": 1000,
        "previousUnitPrice": None,
        "isPriceEdited": False,
        "discountPct": "0",
    } | values
    line_total = calculate_line_total(
        quantity=line["quantity"], unit_price=line["unitPrice"], discount_pct=line["discountPct"]
    )
    return {"lineTotal": line_total} | line


def build_order_payload(customer, price_table, lines, **values):
    subtotal = sum(line["lineTotal"] for line in lines)
    return {
        "status": "submitted",
        "customerId": str(customer.id),
        "customerName": customer.name,
        "priceTableId": str(price_table.id),
        "priceTableName": price_table.name,
        "paymentTermId": None,
        "notes": "",
        "subtotal": subtotal,
        "policyDiscountPct": "0",
        "policyDiscount": 0,
        "total": subtotal,
        "createdAt": "2027-03-10T12:00:00.000Z",
        "submittedAt": "2027-03-10T12:05:00.000Z",
        "lines": lines,
    } | values


def build_customer_entry(record_id=None, **values):
    payload = {"legalName": "Padaria Sol Ltda", "taxId": "12ABC34501DE35", "erpVersion": None}
    return build_entry("customer", record_id or uuid4(), payload | values)


def build_customer_edit_entry(customer, **values):
    stored_values = {
        "legalName": customer.legal_name,
        "taxId": customer.tax_id,
        "erpVersion": customer.erp_version,
    }
    return build_customer_entry(customer.id, **stored_values | values)


def push_entries(client, entries):
    response = client.post("/sync/push", json={"entries": entries})
    assert response.status_code == 200, response.text
    return response.json()["results"]


def push_entry(client, entry):
    return push_entries(client, [entry])[0]


def pull_page(client, entity, **params):
    response = client.get("/sync/pull", params={"entity": entity, **params})
    assert response.status_code == 200, response.text
    return response.json()


def pull_records(client, entity, **params):
    return pull_page(client, entity, **params)["records"]
