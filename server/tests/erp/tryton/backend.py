"""What the office does in Tryton, through Tryton's own client library."""

from contextlib import contextmanager
from decimal import Decimal

from proteus import Model

from mascate.erp.connector import ConnectionSettings
from tests.erp.tryton.seed import PASSWORD, USERNAME, find_record


class TrytonBackend:
    def __init__(self, url):
        self.settings = ConnectionSettings(
            connector="tryton", url=url, username=USERNAME, token=PASSWORD
        )
        self.price_table_code = str(find_record("product.price_list", "name", "Retail").id)
        self.payment_term_code = str(
            find_record("account.invoice.payment_term", "name", "30/60 days").id
        )

    @contextmanager
    def add_price_list(self, lines):
        """Yield the code of a price list that exists only inside the block."""
        price_list = Model.get("product.price_list")(name="Temporary")
        for values in lines:
            line = price_list.lines.new(formula=values["formula"], quantity=values.get("quantity"))
            if "product" in values:
                line.product = find_record("product.product", "code", values["product"])
            else:
                line.category = find_record("product.category", "name", values["category"])
        price_list.save()
        try:
            yield str(price_list.id)
        finally:
            price_list.delete()

    def count_customers(self, customer_id):
        return len(Model.get("party.party").find([("code", "=", str(customer_id))]))

    def rename_customer(self, code, legal_name):
        party = Model.get("party.party")(int(code))
        party.name = legal_name
        party.save()

    def set_credit_limit(self, code, cents):
        party = Model.get("party.party")(int(code))
        party.credit_limit_amount = Decimal(cents) / 100
        party.save()

    def block_customer(self, code):
        party = Model.get("party.party")(int(code))
        party.categories.append(find_record("party.category", "name", "Mascate blocked"))
        party.save()

    def find_sales(self, order_id):
        return Model.get("sale.sale").find([("reference", "=", str(order_id))])

    def get_order_totals(self, order_id):
        return [int(sale.total_amount * 100) for sale in self.find_sales(order_id)]

    def get_invoice(self, order_id):
        [sale] = self.find_sales(order_id)
        [invoice] = sale.invoices
        return invoice

    def invoice_order(self, order_id):
        self.get_invoice(order_id).click("post")

    def pay_order(self, order_id, cents):
        invoice = self.get_invoice(order_id)
        is_partial = cents < invoice.amount_to_pay * 100
        payment = invoice.click("pay")
        payment.form.payment_method = find_record("account.invoice.payment.method", "name", "Cash")
        payment.form.amount = Decimal(cents) / 100
        payment.execute("choice")
        if is_partial:
            payment.form.type = "partial"
            payment.execute("pay")

    def cancel_order(self, order_id):
        [sale] = self.find_sales(order_id)
        self.get_invoice(order_id).click("cancel")
        for shipment in sale.shipments:
            shipment.click("cancel")
        sale.reload()
        invoice_exception = sale.click("handle_invoice_exception")
        invoice_exception.form.ignore_invoices.extend(invoice_exception.form.ignore_invoices.find())
        invoice_exception.execute("handle")
        shipment_exception = sale.click("handle_shipment_exception")
        shipment_exception.form.ignore_moves.extend(shipment_exception.form.ignore_moves.find())
        shipment_exception.execute("handle")
