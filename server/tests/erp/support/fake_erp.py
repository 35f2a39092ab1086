"""An in-memory ERP that implements docs/erp-rest-contract.md."""

import json
from contextlib import contextmanager
from threading import Event, Lock

import httpx

from mascate.erp.connector import ConnectionSettings
from tests.erp.support.dataset import PHOTO, build_feeds

TOKEN = "erp-test-token"
WEBHOOK_SECRET = "erp-test-webhook-secret"


class FakeErp:
    price_table_code = "RETAIL"
    payment_term_code = "30-60"

    def __init__(self):
        self.feeds = build_feeds()
        self.photos = {"1001-front": PHOTO}
        self.orders = {}
        self.requests = []
        self.page_size = 2
        # Handlers by first path segment, which take the place of the contract's behaviour.
        self.overrides = {}
        self._write_lock = Lock()

    def set_url(self, url):
        self.settings = ConnectionSettings(
            connector="rest", url=f"{url}/aurora", token=TOKEN, webhook_secret=WEBHOOK_SECRET
        )

    def handle_request(self, request):
        self.requests.append(request)
        if request.headers.get("Authorization") != f"Bearer {TOKEN}":
            return httpx.Response(401)
        return self.overrides.get(request.url.path.split("/")[2], self.serve_contract)(request)

    def serve_contract(self, request):
        match request.url.path.split("/")[2:]:
            case ["connection"]:
                return httpx.Response(200, json={"name": "Aurora Foods Ltda"})
            case ["photos", photo_id] if photo_id in self.photos:
                return httpx.Response(200, content=self.photos[photo_id])
            case ["customers", customer_id]:
                with self._write_lock:
                    return self._put_customer(customer_id, json.loads(request.content))
            case ["orders", order_id]:
                with self._write_lock:
                    return self._put_order(order_id, json.loads(request.content))
            case [feed] if feed in self.feeds:
                return self._serve_page(self.feeds[feed], int(request.url.params.get("cursor", 0)))
        return httpx.Response(404)

    def set_response(self, resource, status_code, **response_options):
        self.overrides[resource] = lambda _: httpx.Response(status_code, **response_options)

    def intercept_once(self, resource, callback):
        """Run `callback` after the next request to `resource` is served, before its response."""

        def handle_request(request):
            del self.overrides[resource]
            response = self.serve_contract(request)
            callback()
            return response

        self.overrides[resource] = handle_request

    def lose_next_response(self, resource):
        def handle_request(request):
            del self.overrides[resource]
            self.serve_contract(request)

        self.overrides[resource] = handle_request

    @contextmanager
    def withhold_responses(self, resource):
        """Leave requests to `resource` unanswered until the block ends."""
        has_ended = Event()

        def handle_request(_request):
            has_ended.wait()

        self.overrides[resource] = handle_request
        try:
            yield
        finally:
            has_ended.set()

    def count_requests(self, resource):
        return sum(request.url.path.split("/")[2] == resource for request in self.requests)

    def find_record(self, feed, field, value):
        return next((record for record in self.feeds[feed] if record.get(field) == value), None)

    def count_customers(self, customer_id):
        return sum(record.get("id") == str(customer_id) for record in self.feeds["customers"])

    def update_customer(self, code, values):
        customer = self.find_record("customers", "code", code)
        customer |= values | {"version": str(int(customer["version"]) + 1)}

    def rename_customer(self, code, legal_name):
        self.update_customer(code, {"legalName": legal_name})

    def set_credit_limit(self, code, cents):
        self.update_customer(code, {"creditLimit": cents})

    def block_customer(self, code):
        self.update_customer(code, {"isBlocked": True})

    def get_order_totals(self, order_id):
        statuses = self.feeds["order-statuses"]
        return [status["total"] for status in statuses if status["id"] == str(order_id)]

    def invoice_order(self, order_id):
        self.find_record("order-statuses", "id", str(order_id))["status"] = "invoiced"
        order = self.orders[str(order_id)]
        self.feeds["open-accounts"] += [
            {
                "code": f"{order_id}/{number}",
                "customerCode": order["customerCode"],
                "documentNo": "NF 1",
                "dueDate": due_date,
                "amount": order["total"] // 2,
            }
            for number, due_date in enumerate(["2026-04-10", "2026-05-10"])
        ]

    def pay_order(self, order_id, cents):
        accounts = self.feeds["open-accounts"]
        for account in accounts:
            if account["code"].startswith(str(order_id)):
                paid_amount = min(cents, account["amount"])
                account["amount"] -= paid_amount
                cents -= paid_amount
        self.feeds["open-accounts"] = [account for account in accounts if account["amount"]]

    def cancel_order(self, order_id):
        self.find_record("order-statuses", "id", str(order_id))["status"] = "cancelled"

    def _serve_page(self, records, start):
        end = start + self.page_size
        next_cursor = str(end) if end < len(records) else None
        return httpx.Response(200, json={"records": records[start:end], "nextCursor": next_cursor})

    def _put_customer(self, customer_id, values):
        code, base_version = values.pop("code"), values.pop("baseVersion")
        if code is None:
            if not self.count_customers(customer_id):
                new_code = f"C-{len(self.feeds['customers']) + 1}"
                identity = {"id": customer_id, "code": new_code, "version": "1"}
                self.feeds["customers"].append(values | identity)
            return httpx.Response(200, json=self.find_record("customers", "id", customer_id))

        customer = self.find_record("customers", "code", code)
        if any(customer.get(field) != value for field, value in values.items()):
            if base_version != customer["version"]:
                return httpx.Response(409, json={"message": "The customer has changed"})
            self.update_customer(code, values)
        return httpx.Response(200, json=customer)

    def _put_order(self, order_id, order):
        if order_id not in self.orders:
            customer = self.find_record("customers", "code", order["customerCode"])
            if customer.get("isBlocked"):
                return httpx.Response(422, json={"message": "Customer blocked"})
            if customer.get("creditLimit") is not None and order["total"] > customer["creditLimit"]:
                return httpx.Response(422, json={"message": "The credit limit is exceeded"})
            self.orders[order_id] = order
            number = str(10000 + len(self.orders))
            self.feeds["order-statuses"].append(
                {"id": order_id, "number": number, "status": "received", "total": order["total"]}
            )
        return httpx.Response(200, json=self.find_record("order-statuses", "id", order_id))
