from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import UTC, datetime
from uuid import UUID

from pydantic import BaseModel, NonNegativeInt

from mascate.errors import InvalidRequestError
from mascate.schemas import Timestamp


class Cursor(BaseModel):
    """The position after a row. The default is the position before every row."""

    updated_at: Timestamp = datetime(1970, 1, 1, tzinfo=UTC)
    record_id: UUID = UUID(int=0)
    # Carried from page to page, because counting again for each page takes quadratic time.
    remaining_count: NonNegativeInt = 0


def encode_cursor(cursor: Cursor) -> str:
    return urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(since: str | None) -> Cursor:
    if not since:
        return Cursor()
    try:
        return Cursor.model_validate_json(urlsafe_b64decode(since))
    except ValueError as error:
        raise InvalidRequestError("since must be a cursor returned by a pull") from error
