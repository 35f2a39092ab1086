import cases from '../../contracts/order-rule-cases.json';
import {
  calculateLineTotal,
  calculateOrderTotals,
  calculatePolicyDiscount,
  findNextTarget,
} from './pricing';

const POLICY = {
  minOrderTotal: 50000,
  tierDiscounts: [
    {minTotal: 100000, pct: '3'},
    {minTotal: 200000, pct: '5'},
  ],
};

function calculateTotals(subtotal) {
  return calculateOrderTotals([{lineTotal: subtotal}], POLICY);
}

it.each(cases.lineTotals)(
  'totals $quantity x $unitPrice less $discountPct percent as $expected',
  ({expected, ...line}) => {
    expect(calculateLineTotal(line)).toBe(expected);
  },
);

it.each(cases.policyDiscounts)(
  'discounts a subtotal of $subtotal by $expected',
  ({subtotal, tierDiscounts, expected}) => {
    expect(calculatePolicyDiscount(subtotal, tierDiscounts)).toBe(expected);
  },
);

it('subtracts the tier discount from the sum of the lines', () => {
  const lines = [{lineTotal: 70000}, {lineTotal: 50000}];

  expect(calculateOrderTotals(lines, POLICY)).toEqual({
    subtotal: 120000,
    policyDiscountPct: '3',
    policyDiscount: 3600,
    total: 116400,
  });
});

describe('findNextTarget', () => {
  it('is the minimum order while the total is below it', () => {
    expect(findNextTarget(calculateTotals(42000), POLICY)).toEqual({
      type: 'minimum',
      remainingAmount: 8000,
      fraction: 0.84,
    });
  });

  it('is the next tier once the minimum is reached', () => {
    expect(findNextTarget(calculateTotals(120000), POLICY)).toEqual({
      type: 'tier',
      pct: '5',
      remainingAmount: 80000,
      fraction: 0.6,
    });
  });

  it('is null in the highest tier', () => {
    expect(findNextTarget(calculateTotals(200000), POLICY)).toBeNull();
  });
});
