"""HTTP for connectors: bounded in time and size, with failures classified."""

import time
from dataclasses import dataclass
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime
from http import HTTPStatus
from typing import TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from mascate.erp.errors import ErpError, FailureCode

MAX_RESPONSE_BYTES = 20 * 1024 * 1024
MAX_RETRY_AFTER_SECONDS = 3600

Model = TypeVar("Model", bound=BaseModel)


@dataclass(frozen=True)
class ErpResponse:
    request_line: str
    status_code: int
    body: bytes

    def check_success(self) -> None:
        if not httpx.codes.is_success(self.status_code):
            raise ErpError(
                FailureCode.INVALID_RESPONSE, f"{self.request_line} returned {self.status_code}"
            )

    def parse_body(self, model: type[Model]) -> Model:
        try:
            return model.model_validate_json(self.body)
        except ValidationError as error:
            raise ErpError(
                FailureCode.INVALID_RESPONSE,
                f"{self.request_line} returned an invalid body: {error.errors()[0]['msg']}",
            ) from error


def send_request(client: httpx.Client, request: httpx.Request) -> ErpResponse:
    """Send `request`. Raises ErpError for transport, authentication and temporary failures."""
    request_line = f"{request.method} {request.url.path}"
    # httpx's timeout applies to each read, so a body that trickles in needs its own deadline.
    deadline = time.monotonic() + request.extensions["timeout"]["read"]
    try:
        response = client.send(request, stream=True)
        try:
            _check_availability(request_line, response)
            body = _read_body(request_line, response, deadline)
        finally:
            response.close()
    except httpx.TimeoutException as error:
        raise ErpError(FailureCode.TIMEOUT, f"{request_line} timed out") from error
    except httpx.RequestError as error:
        raise ErpError(FailureCode.UNAVAILABLE, f"{request_line} failed: {error}") from error
    return ErpResponse(request_line, response.status_code, body)


def parse_retry_after(header: str, now: datetime) -> float:
    """Return the delay in seconds that a Retry-After header asks for, or 0 if it is invalid."""
    try:
        if header.isdigit():
            delay_seconds = float(header)
        else:
            delay_seconds = (parsedate_to_datetime(header) - now).total_seconds()
    except (TypeError, ValueError):
        return 0
    return min(max(delay_seconds, 0), MAX_RETRY_AFTER_SECONDS)


def _check_availability(request_line: str, response: httpx.Response) -> None:
    message = f"{request_line} returned {response.status_code}"
    if response.status_code in (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN):
        raise ErpError(FailureCode.BAD_CREDENTIALS, message)
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS or response.is_server_error:
        delay_seconds = parse_retry_after(
            response.headers.get("Retry-After", ""), datetime.now(UTC)
        )
        raise ErpError(FailureCode.UNAVAILABLE, message, delay_seconds)


def _read_body(request_line: str, response: httpx.Response, deadline: float) -> bytes:
    body = bytearray()
    for chunk in response.iter_bytes():
        body += chunk
        if len(body) > MAX_RESPONSE_BYTES:
            raise ErpError(
                FailureCode.INVALID_RESPONSE,
                f"{request_line} returned more than {MAX_RESPONSE_BYTES} bytes",
            )
        if time.monotonic() > deadline:
            raise ErpError(FailureCode.TIMEOUT, f"{request_line} timed out in the response body")
    return bytes(body)
