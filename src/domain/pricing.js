import Big from 'big.js';

function calculatePercentage(amount, pct) {
  return Big(amount).times(pct).div(100).round(0, Big.roundHalfUp).toNumber();
}

export function calculateLineTotal({quantity, unitPrice, discountPct}) {
  const grossAmount = Big(quantity).times(unitPrice);
  return calculatePercentage(grossAmount, Big(100).minus(discountPct));
}

function sortTiers(tierDiscounts) {
  return [...tierDiscounts].sort((a, b) => a.minTotal - b.minTotal);
}

function findTierPct(subtotal, tierDiscounts) {
  const reachedTiers = sortTiers(tierDiscounts).filter(
    tier => tier.minTotal <= subtotal,
  );
  return reachedTiers.pop()?.pct ?? '0';
}

export function calculatePolicyDiscount(subtotal, tierDiscounts) {
  return calculatePercentage(subtotal, findTierPct(subtotal, tierDiscounts));
}

/** `policy` is undefined when no commercial policy applies. */
export function calculateOrderTotals(lines, policy) {
  const tierDiscounts = policy?.tierDiscounts ?? [];
  const subtotal = lines.reduce((sum, line) => sum + line.lineTotal, 0);
  const policyDiscount = calculatePolicyDiscount(subtotal, tierDiscounts);
  return {
    subtotal,
    policyDiscountPct: findTierPct(subtotal, tierDiscounts),
    policyDiscount,
    total: subtotal - policyDiscount,
  };
}

/** Returns the minimum order or discount tier to reach next, or null. */
export function findNextTarget({subtotal, total, policyDiscountPct}, policy) {
  if (!policy) {
    return null;
  }
  if (total < policy.minOrderTotal) {
    return {
      type: 'minimum',
      remainingAmount: policy.minOrderTotal - total,
      fraction: total / policy.minOrderTotal,
    };
  }
  const nextTier = sortTiers(policy.tierDiscounts).find(
    tier => tier.minTotal > subtotal && Big(tier.pct).gt(policyDiscountPct),
  );
  if (!nextTier) {
    return null;
  }
  return {
    type: 'tier',
    pct: nextTier.pct,
    remainingAmount: nextTier.minTotal - subtotal,
    fraction: subtotal / nextTier.minTotal,
  };
}
