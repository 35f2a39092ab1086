"""Sets a new Tryton database up as docs/tryton.md describes, with the suite's data."""

from decimal import Decimal

from proteus import Model
from trytond.modules.account.tests.tools import (
    create_chart,
    create_fiscalyear,
    create_tax,
    get_accounts,
)
from trytond.modules.account_invoice.tests.tools import set_fiscalyear_invoice_sequences
from trytond.modules.company.tests.tools import create_company, get_company

from tests.erp.support.dataset import PHOTO, SCRIPT

USERNAME = "mascate"
PASSWORD = "tryton-connector-password"
USER_GROUPS = ["Sales", "Party Administration", "Accounting"]


def create_record(model, /, **values):
    record = Model.get(model)(**values)
    record.save()
    return record


def find_record(model, field, value):
    [record] = Model.get(model).find([(field, "=", value)])
    return record


def seed_database():
    create_company(create_record("party.party", name="Aurora Foods Ltda"), "BRL")
    seed_accounting()
    seed_connector_setup()
    seed_items()
    seed_prices()
    seed_policy()
    seed_customer()


def seed_accounting():
    set_fiscalyear_invoice_sequences(create_fiscalyear()).click("create_period")
    create_chart()
    accounts = get_accounts()
    create_record(
        "account.invoice.payment.method",
        name="Cash",
        journal=find_record("account.journal", "type", "cash"),
        credit_account=accounts["cash"],
        debit_account=accounts["cash"],
    )
    tax = create_tax(Decimal("0.10"))
    tax.save()
    for name, taxes in [("Untaxed", []), ("Taxed", [tax])]:
        create_record(
            "product.category",
            name=name,
            accounting=True,
            account_revenue=accounts["revenue"],
            customer_taxes=taxes,
        )
    term = Model.get("account.invoice.payment_term")(name="30/60 days")
    first_installment = term.lines.new(type="percent", ratio=Decimal("0.5"))
    first_installment.relativedeltas.new(days=30)
    term.lines.new(type="remainder").relativedeltas.new(days=60)
    term.save()


def seed_connector_setup():
    create_record(
        "res.user",
        name="Mascate",
        login=USERNAME,
        password=PASSWORD,
        companies=[get_company()],
        company=get_company(),
        groups=[find_record("res.group", "name", name) for name in USER_GROUPS],
    )
    for name in ["Mascate customer", "Mascate blocked", "Standard"]:
        create_record("party.category", name=name)
    create_product("MASCATE-ADJUSTMENT", "Discounts and rounding", type="service")
    brazil = create_record("country.country", name="Brazil", code="BR")
    create_record("country.subdivision", name="São Paulo", code="BR-SP", country=brazil)


def create_product(code, name, *, attributes=None, account_category="Untaxed", **values):
    defaults = {"type": "goods", "salable": True, "list_price": Decimal("20")}
    template = create_record(
        "product.template",
        code=code,
        name=name,
        default_uom=find_record("product.uom", "name", "Kilogram"),
        account_category=find_record("product.category", "name", account_category),
        **defaults | values,
    )
    [product] = template.products
    product.attributes = attributes
    product.save()
    return product


def create_attribute_set(name, attributes):
    return create_record(
        "product.attribute.set",
        name=name,
        attributes=[
            create_record("product.attribute", name=key, string=label, type_=value_type)
            for key, label, value_type in attributes
        ],
    )


def seed_items():
    sugar = create_product(
        "1001",
        "Açúcar Cristal 5kg",
        categories=[create_record("product.category", name="Grocery")],
        attribute_set=create_attribute_set(
            "Food", [("shelf_life", "Shelf life", "char"), ("sales_script", "Sales script", "char")]
        ),
        attributes={"shelf_life": "24 months", "sales_script": SCRIPT},
    )
    create_record("ir.attachment", name="front.png", resource=sugar, data=PHOTO)
    create_record("ir.attachment", name="datasheet.pdf", resource=sugar, data=b"%PDF")
    create_product("1002", "Café Torrado 500g")
    create_product("1003", "Azeite 500ml", account_category="Taxed")
    create_record(
        "stock.move",
        product=sugar,
        quantity=240.5,
        from_location=find_record("stock.location", "type", "lost_found"),
        to_location=find_record("stock.location", "code", "STO"),
    ).click("do")


def create_price_list(name, formulas):
    price_list = Model.get("product.price_list")(name=name, price="list_price")
    for code, formula in formulas.items():
        price_list.lines.new(product=find_record("product.product", "code", code), formula=formula)
    price_list.save()
    return price_list


def seed_prices():
    create_price_list("Retail", {"1001": "10.00", "1002": "list_price * 0.625"})
    create_price_list("Retail (minimum)", {"1001": "8.00"})


def seed_policy():
    attribute_set = create_attribute_set(
        "Mascate policy",
        [
            ("policy_is_default", "Default policy", "boolean"),
            ("policy_min_order_total", "Minimum order", "numeric"),
            ("policy_payment_terms", "Payment terms", "char"),
            ("policy_tiers", "Discount tiers", "char"),
        ],
    )
    create_product(
        "STANDARD",
        "Standard",
        type="service",
        salable=False,
        attribute_set=attribute_set,
        attributes={
            "policy_is_default": True,
            "policy_min_order_total": Decimal("500.00"),
            "policy_payment_terms": "30/60 days",
            "policy_tiers": "1000: 3; 2000: 5",
        },
    )


def seed_customer():
    party = Model.get("party.party")(
        name="Mercado Boa Vista Ltda",
        sale_price_list=find_record("product.price_list", "name", "Retail"),
        credit_limit_amount=Decimal("5000.00"),
        categories=[
            find_record("party.category", "name", name) for name in ["Mascate customer", "Standard"]
        ],
    )
    party.identifiers.new(type="br_vat", code="00.123.456/0001-49")
    party.save()
