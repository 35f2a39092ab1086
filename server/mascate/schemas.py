"""The base class and field types of every request and response body."""

import re
from collections.abc import Mapping, Sequence
from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

# JavaScript's Number.MAX_SAFE_INTEGER.
MAX_SAFE_INTEGER = 2**53 - 1
MAX_REPORTED_FIELD_COUNT = 20
# PostgreSQL cannot store NUL or an unpaired surrogate.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(Schema):
    code: str
    message: str
    params: dict[str, Any]


def describe_validation_errors(errors: Sequence[Mapping[str, Any]]) -> dict[str, str]:
    """Map the path of each invalid field to its message. Input values may be secrets: omit them."""
    return {
        ".".join(str(part) for part in error["loc"]): UNSTORABLE_CHARACTERS.sub("", error["msg"])
        for error in errors[:MAX_REPORTED_FIELD_COUNT]
    }


def remove_unstorable_characters(value: object) -> object:
    return UNSTORABLE_CHARACTERS.sub("", value) if isinstance(value, str) else value


def collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


def format_decimal(value: Decimal) -> str:
    """Format `value` without an exponent or trailing zeros."""
    return format(value.normalize(), "f")


def reject_encoded_word(address: str) -> str:
    # The email package decodes an RFC 2047 word in an address, line breaks included.
    if "=?" in address:
        raise ValueError('must not contain "=?"')
    return address


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


Text = Annotated[str, BeforeValidator(remove_unstorable_characters)]
SingleLineText = Annotated[
    str, BeforeValidator(collapse_whitespace), BeforeValidator(remove_unstorable_characters)
]
Name = Annotated[SingleLineText, Field(min_length=1, max_length=120)]
Email = Annotated[EmailStr, AfterValidator(reject_encoded_word), AfterValidator(str.lower)]
HexColor = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$", to_upper=True)]

Cents = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
DECIMAL_SERIALIZER = PlainSerializer(format_decimal, return_type=str, when_used="json")
DECIMAL_JSON_SCHEMA = WithJsonSchema({"type": "string", "pattern": r"^-?\d+(\.\d+)?$"})
DecimalString = Annotated[Decimal, DECIMAL_SERIALIZER, DECIMAL_JSON_SCHEMA]
# Rounding changes no valid value, but drops an exponent that PostgreSQL refuses, as in 0e999999.
Percentage = Annotated[
    Decimal,
    Field(ge=0, le=100, decimal_places=2),
    AfterValidator(lambda value: round(value, 2)),
    DECIMAL_SERIALIZER,
    DECIMAL_JSON_SCHEMA,
]
Quantity = Annotated[
    Decimal,
    Field(gt=-(10**15), lt=10**15, decimal_places=3),
    AfterValidator(lambda value: round(value, 3)),
    DECIMAL_SERIALIZER,
    DECIMAL_JSON_SCHEMA,
]
# The bounds keep time zone conversions within the range of `datetime`.
Timestamp = Annotated[
    AwareDatetime,
    Field(gt=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC)),
    AfterValidator(convert_to_utc),
]
