"""The data that both ERPs hold at the start of a test, and submissions that fit it."""

from datetime import UTC, datetime
from io import BytesIO

from PIL import Image

from mascate.erp.records import CustomerSubmission, OrderLineSubmission, OrderSubmission

SCRIPT = "Dissolves quickly and does not clump."


def create_photo():
    photo_file = BytesIO()
    Image.new("RGB", (64, 48), "orange").save(photo_file, "PNG")
    return photo_file.getvalue()


PHOTO = create_photo()


def build_feeds():
    return {
        "items": [
            {
                "code": "1001",
                "name": "Açúcar Cristal 5kg",
                "category": "Grocery",
                "unit": "kg",
                "specs": {"Shelf life": "24 months"},
                "script": SCRIPT,
                "photoIds": ["1001-front"],
            },
            {"code": "1002", "name": "Café Torrado 500g", "unit": "kg"},
            {"code": "1003", "name": "Azeite 500ml", "unit": "kg"},
        ],
        "stock": [{"itemCode": "1001", "quantity": "240.5"}],
        "price-tables": [{"code": "RETAIL", "name": "Retail"}],
        "prices": [
            build_price_record("1001", unitPrice=1000, minUnitPrice=800),
            build_price_record("1002", unitPrice=1250),
        ],
        "payment-terms": [{"code": "30-60", "label": "30/60 days", "installments": 2}],
        "policies": [
            {
                "code": "STANDARD",
                "name": "Standard",
                "isDefault": True,
                "minOrderTotal": 50000,
                "paymentTermCodes": ["30-60"],
                "tierDiscounts": [
                    {"minTotal": 100000, "pct": "3"},
                    {"minTotal": 200000, "pct": "5"},
                ],
            }
        ],
        "customers": [
            {
                "code": "C-1",
                "version": "1",
                "legalName": "Mercado Boa Vista Ltda",
                "taxId": "00123456000149",
                "priceTableCode": "RETAIL",
                "policyCode": "STANDARD",
                "creditLimit": 500000,
            }
        ],
        "open-accounts": [],
        "order-statuses": [],
    }


def build_price_record(item_code, **values):
    return {"priceTableCode": "RETAIL", "itemCode": item_code, "unitPrice": 1000} | values


def build_customer_submission(erp, **values):
    defaults = {
        "code": None,
        "base_version": None,
        "legal_name": "Padaria São João Ltda",
        "trade_name": "Padaria São João",
        "tax_id": "12ABC34501DE35",
        "email": "compras@saojoao.example",
        "phone": "(11) 99999-0000",
        "street": "Rua das Flores",
        "number": "120",
        "city": "São Paulo",
        "state": "SP",
        "postal_code": "01310100",
        "price_table_code": erp.price_table_code,
    }
    return CustomerSubmission(**defaults | values)


def build_line_submission(item_code, quantity, unit_price, line_total, discount_pct="0"):
    return OrderLineSubmission(
        item_code=item_code,
        item_name=f"Item {item_code}",
        quantity=quantity,
        list_unit_price=1250,
        unit_price=unit_price,
        discount_pct=discount_pct,
        line_total=line_total,
    )


def build_order_submission(erp, customer_code, **values):
    submitted_at = datetime.now(UTC)
    defaults = {
        "customer_code": customer_code,
        "seller_name": "Ana Souza",
        "seller_email": "ana@aurora.example",
        "price_table_code": erp.price_table_code,
        "policy_code": "STANDARD",
        "payment_term_code": erp.payment_term_code,
        "notes": "Deliver before noon.",
        "submitted_at": submitted_at,
        "order_date": submitted_at.date(),
        "lines": [
            build_line_submission("1001", "100", 900, 90000),
            build_line_submission("1002", "25", 1250, 30000, discount_pct="4"),
        ],
        "subtotal": 120000,
        "policy_discount_pct": "3",
        "policy_discount": 3600,
        "total": 116400,
    }
    return OrderSubmission(**defaults | values)
