import re
from datetime import datetime
from typing import Annotated, Self
from uuid import UUID
from zoneinfo import available_timezones

from babel.numbers import is_currency
from pydantic import AfterValidator, model_validator

from mascate.companies.models import Language
from mascate.schemas import Email, HexColor, Name, Schema, SingleLineText


def validate_currency(text: str) -> str:
    code = text.upper()
    if not is_currency(code):
        raise ValueError(f"must be an ISO 4217 code such as BRL, got {text}")
    return code


def validate_time_zone(name: str) -> str:
    if name not in available_timezones():
        raise ValueError(f"must be an IANA name such as America/Sao_Paulo, got {name}")
    return name


def validate_phone(text: str) -> str:
    if not re.fullmatch(r"\+?[\d ().-]{8,30}", text):
        raise ValueError(f"must be a number such as +55 11 99999-0000, got {text}")
    return text


class CompanyRecord(Schema):
    id: UUID
    name: str
    logo_url: str | None
    primary_color: str
    secondary_color: str
    currency: str
    last_erp_sync_at: datetime | None
    support_name: str | None
    support_email: str | None
    support_phone: str | None


class BrandColors(Schema):
    primary_color: HexColor
    secondary_color: HexColor


class NewCompany(Schema):
    name: Name
    language: Language
    currency: Annotated[str, AfterValidator(validate_currency)]
    time_zone: Annotated[str, AfterValidator(validate_time_zone)]


class NewManager(Schema):
    name: Name
    email: Email


class SupportContact(Schema):
    name: Name
    email: Email | None
    phone: Annotated[SingleLineText, AfterValidator(validate_phone)] | None

    @model_validator(mode="after")
    def require_channel(self) -> Self:
        if not self.email and not self.phone:
            raise ValueError("email or phone is required")
        return self
