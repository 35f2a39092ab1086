from uuid import UUID

from sqlalchemy import select

from mascate.catalog.models import CommercialPolicy, Item, PaymentTerm, PriceTable
from mascate.customers.models import Customer
from mascate.database import open_session

CodedModel = type[Item | PriceTable | PaymentTerm | CommercialPolicy | Customer]


class UnknownCodeError(LookupError):
    """A record refers to an ERP code that was never imported. The message is that code."""


class CodeIndex:
    """Maps a company's ERP codes to ids. Each table is read once, on first use."""

    def __init__(self, company_id: UUID) -> None:
        self._company_id = company_id
        self._ids_by_model: dict[CodedModel, dict[str | None, UUID]] = {}

    def find_id(self, model: CodedModel, code: str | None) -> UUID | None:
        if model not in self._ids_by_model:
            query = select(model.erp_code, model.id).where(
                model.company_id == self._company_id, model.erp_code.is_not(None)
            )
            with open_session() as session:
                self._ids_by_model[model] = dict(session.execute(query).all())
        return self._ids_by_model[model].get(code)

    def get_id(self, model: CodedModel, code: str) -> UUID:
        record_id = self.find_id(model, code)
        if record_id is None:
            raise UnknownCodeError(code)
        return record_id
