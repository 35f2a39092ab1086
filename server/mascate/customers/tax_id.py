import re

from stdnum.br import cnpj, cpf


def normalize_tax_id(text: str) -> str:
    return re.sub("[^0-9A-Z]", "", text.upper())


def is_valid_tax_id(tax_id: str) -> bool:
    """Check a normalized CPF or CNPJ."""
    # A repeated digit passes the CPF checksum but is never issued.
    return len(set(tax_id)) > 1 and bool(cpf.is_valid(tax_id) or cnpj.is_valid(tax_id))
