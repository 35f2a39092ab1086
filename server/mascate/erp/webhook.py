"""Authenticates the ERP's webhook calls."""

import hmac
import time
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Request

from mascate.dependencies import DatabaseSession
from mascate.erp.connections import decrypt_settings
from mascate.erp.errors import ErpError
from mascate.erp.models import ErpConnection
from mascate.errors import AppError

MAX_CLOCK_DIFFERENCE_SECONDS = 300


class InvalidSignatureError(AppError):
    status_code = 401
    code = "invalid_signature"

    def __init__(self) -> None:
        # One message for every cause, so that it does not reveal which companies exist.
        super().__init__(
            "X-Mascate-Signature must match the company's webhook secret, and "
            f"X-Mascate-Timestamp be within {MAX_CLOCK_DIFFERENCE_SECONDS} seconds"
        )


async def read_raw_body(request: Request) -> bytes:
    return await request.body()


def verify_signature(
    session: DatabaseSession,
    company_id: UUID,
    body: Annotated[bytes, Depends(read_raw_body)],
    timestamp: Annotated[int, Header(alias="X-Mascate-Timestamp")] = 0,
    signature: Annotated[str, Header(alias="X-Mascate-Signature")] = "",
) -> None:
    connection = session.get(ErpConnection, company_id)
    try:
        secret = decrypt_settings(connection).webhook_secret if connection else None
    except ErpError as error:
        raise InvalidSignatureError from error
    if not secret or abs(int(time.time()) - timestamp) > MAX_CLOCK_DIFFERENCE_SECONDS:
        raise InvalidSignatureError
    digest = hmac.digest(secret.encode(), f"{timestamp}.".encode() + body, "sha256")
    if not hmac.compare_digest(signature.encode(), f"sha256={digest.hex()}".encode()):
        raise InvalidSignatureError
