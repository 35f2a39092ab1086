"""Money is integer cents. `src/domain/pricing.js` computes the same results on the phone."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from mascate.catalog.models import TierDiscount


@dataclass(frozen=True)
class OrderTotals:
    subtotal: int
    policy_discount_pct: Decimal
    policy_discount: int
    total: int


def calculate_percentage(amount: Decimal | int, pct: Decimal) -> int:
    return int((amount * pct / 100).to_integral_value(ROUND_HALF_UP))


def calculate_line_total(
    *, quantity: Decimal | str, unit_price: int, discount_pct: Decimal | str
) -> int:
    return calculate_percentage(Decimal(quantity) * unit_price, 100 - Decimal(discount_pct))


def find_tier_pct(subtotal: int, tier_discounts: Sequence[TierDiscount]) -> Decimal:
    sorted_tiers = sorted(tier_discounts, key=lambda tier: tier["min_total"])
    reached_tiers = [tier for tier in sorted_tiers if tier["min_total"] <= subtotal]
    return Decimal(reached_tiers[-1]["pct"] if reached_tiers else 0)


def calculate_order_totals(subtotal: int, tier_discounts: Sequence[TierDiscount]) -> OrderTotals:
    pct = find_tier_pct(subtotal, tier_discounts)
    policy_discount = calculate_percentage(subtotal, pct)
    return OrderTotals(subtotal, pct, policy_discount, subtotal - policy_discount)
