from decimal import ROUND_HALF_UP, Decimal


def convert_to_cents(amount: Decimal | None) -> int | None:
    """Tryton keeps prices to four decimals; a sub-cent amount is rounded half up."""
    if amount is None:
        return None
    return int((amount * 100).to_integral_value(ROUND_HALF_UP))


def convert_to_amount(cents: int) -> Decimal:
    return Decimal(cents).scaleb(-2)
