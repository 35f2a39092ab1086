from datetime import date, datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, field_validator
from pydantic.alias_generators import to_camel

from mascate.customers.models import CustomerStatus
from mascate.customers.tax_id import normalize_tax_id
from mascate.models import JsonObject
from mascate.schemas import Email, Name, Schema, SingleLineText, Text


class CustomerValues(Schema):
    """The fields of the customer form, without limits: the ERP's values are taken as they are."""

    legal_name: Text
    trade_name: Text | None = None
    tax_id: Text | None = None
    email: Text | None = None
    phone: Text | None = None
    street: Text | None = None
    number: Text | None = None
    city: Text | None = None
    state: Text | None = None
    postal_code: Text | None = None
    price_table_id: UUID | None = None


class CustomerPayload(CustomerValues):
    erp_version: int | None = None
    # The fields that the user changed, in camel case. An edit ignores the others, because the
    # phone's copy of them may be outdated. Without this list, every field counts.
    edited_fields: list[str] | None = None

    def get_values(self) -> JsonObject:
        return self.model_dump(
            mode="json",
            by_alias=False,
            exclude_unset=True,
            include=set(CustomerValues.model_fields),
        )

    def get_edited_values(self) -> JsonObject:
        values = self.get_values()
        if self.edited_fields is None:
            return values
        return {name: values[name] for name in values if to_camel(name) in self.edited_fields}


class CustomerChanges(Schema):
    """The limits on values that a user enters. Only the fields that changed are set."""

    legal_name: Name = ""
    trade_name: Name | None = None
    tax_id: Annotated[str, Field(max_length=30), AfterValidator(normalize_tax_id)] | None = None
    email: Email | None = None
    phone: Annotated[SingleLineText, Field(max_length=30)] | None = None
    street: Name | None = None
    number: Annotated[SingleLineText, Field(max_length=20)] | None = None
    city: Name | None = None
    state: Annotated[str, StringConstraints(pattern="^[A-Za-z]{2}$", to_upper=True)] | None = None
    postal_code: Annotated[str, Field(pattern="^[0-9]{8}$")] | None = None
    price_table_id: UUID | None = None

    @field_validator("*", mode="before")
    @classmethod
    def convert_blank_to_none(cls, value: object) -> object:
        return (value.strip() or None) if isinstance(value, str) else value


class CustomerRecord(CustomerValues):
    id: UUID
    erp_code: str | None
    policy_id: UUID | None
    credit_limit: int | None
    status: CustomerStatus
    created_by: UUID | None
    erp_version: int
    sync_state: Literal["uploaded", "rejected"] = "uploaded"
    reject_code: str | None
    reject_params: dict[str, Any] | None
    reject_reason: str | None
    rejected_at: datetime | None
    rejected_changes: dict[str, Any] | None = None
    updated_at: datetime


class OpenAccountRecord(Schema):
    id: UUID
    customer_id: UUID
    document_no: str
    due_date: date
    amount: int
