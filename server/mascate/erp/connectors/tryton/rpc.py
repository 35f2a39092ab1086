"""A session on Tryton's JSON-RPC API."""

import json
from base64 import b64decode, b64encode
from collections.abc import Iterator, Sequence
from datetime import date
from decimal import Decimal
from functools import cached_property
from typing import Any

import httpx

from mascate.erp.connectors.transport import send_request
from mascate.erp.errors import ErpError, FailureCode

PAGE_SIZE = 500

Row = dict[str, Any]
Domain = Sequence[Any]


class TrytonUserError(ErpError):
    """A business rule or an access right refused the call, and Tryton rolled it back."""

    def __init__(self, message: str) -> None:
        super().__init__(FailureCode.SETUP_INCOMPLETE, message)


class TrytonRpc:
    def __init__(self, client: httpx.Client, username: str, password: str) -> None:
        self._client = client
        self._username = username
        self._password = password

    @cached_property
    def context(self) -> Row:
        """The user's context. Without its company, stock reads 0 and credit limits null."""
        user_id, session_key, *_ = self._send(
            "common.db.login", self._username, {"password": self._password}
        )
        credentials = b64encode(f"{self._username}:{user_id}:{session_key}".encode()).decode()
        self._client.headers["Authorization"] = f"Session {credentials}"
        context: Row = self._send("model.res.user.get_preferences", True, {})
        if not context.get("company"):
            raise ErpError(
                FailureCode.SETUP_INCOMPLETE, f"Tryton user {self._username} has no company"
            )
        return context

    @property
    def company_id(self) -> int:
        return int(self.context["company"])

    def call(self, model: str, method: str, *arguments: Any, **context: Any) -> Any:
        return self._send(f"model.{model}.{method}", *arguments, self.context | context)

    def search_pages(
        self, model: str, domain: Domain, fields: Sequence[str], **context: Any
    ) -> Iterator[list[Row]]:
        """Page by id: with offsets, a concurrent deletion would hide a row."""
        last_id = 0
        while True:
            page_domain = [domain, ["id", ">", last_id]]
            rows = self.call(
                model, "search_read", page_domain, 0, PAGE_SIZE, [["id", "ASC"]], fields, **context
            )
            yield rows
            if len(rows) < PAGE_SIZE:
                return
            last_id = rows[-1]["id"]

    def search_rows(
        self, model: str, domain: Domain, fields: Sequence[str], **context: Any
    ) -> list[Row]:
        return [row for page in self.search_pages(model, domain, fields, **context) for row in page]

    def get_required_row(self, model: str, domain: Domain, fields: Sequence[str]) -> Row:
        """Return the first match. Without one, the Tryton setup or the access rights are wrong."""
        rows = self.search_rows(model, domain, fields)
        if not rows:
            raise ErpError(FailureCode.SETUP_INCOMPLETE, f"Tryton has no {model} matching {domain}")
        return rows[0]

    def log_out(self) -> None:
        if "Authorization" in self._client.headers:
            self._send("common.db.logout")

    def _send(self, method: str, *params: Any) -> Any:
        content = json.dumps({"id": 1, "method": method, "params": params}, default=_encode_value)
        request = self._client.build_request(
            "POST", "rpc/", content=content, headers={"Content-Type": "application/json"}
        )
        response = send_request(self._client, request)
        response.check_success()
        try:
            body = json.loads(response.body, object_hook=_decode_value)
            if "error" in body:
                raise _classify_error(method, body["error"])
            return body["result"]
        except (ValueError, LookupError, TypeError) as error:
            raise ErpError(
                FailureCode.INVALID_RESPONSE, f"{method} returned a body that is not JSON-RPC"
            ) from error


def _classify_error(method: str, error: list[Any]) -> ErpError:
    # Tryton reports these with HTTP 200.
    match error:
        case ["UserError", [message, *_]] | ["UserWarning", [_, message, *_]]:
            return TrytonUserError(message)
        case _:
            return ErpError(FailureCode.UNAVAILABLE, f"{method} failed: {error[0]}")


def _encode_value(value: object) -> Row:
    match value:
        case Decimal():
            return {"__class__": "Decimal", "decimal": str(value)}
        case date():
            return {"__class__": "date", "year": value.year, "month": value.month, "day": value.day}
        case _:
            raise TypeError(f"cannot encode {type(value).__name__} for Tryton")


def _decode_value(value: Row) -> Any:
    match value.get("__class__"):
        case "Decimal":
            return Decimal(value["decimal"])
        case "date":
            return date(value["year"], value["month"], value["day"])
        case "bytes":
            return b64decode(value["base64"])
        case _:
            return value
