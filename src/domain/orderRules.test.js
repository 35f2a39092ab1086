import {addDays} from 'date-fns/addDays';
import cases from '../../contracts/order-rule-cases.json';
import {createTestLine} from '../../dev/testing/orderFactories';
import {formatLocalDate} from './dates';
import {
  findCustomerViolation,
  findOrderViolation,
  mayExceedStock,
} from './orderRules';
import {calculateOrderTotals} from './pricing';

const NOW = new Date(2027, 0, 10);

function findCaseViolation(overrides) {
  const ruleCase = {...cases.orderRuleDefaults, ...overrides};
  const lines = ruleCase.lines.map((line, index) =>
    createTestLine({
      ...ruleCase.line,
      ...line,
      itemId: line.itemIndex ?? index,
    }),
  );
  const policy = ruleCase.policy && {
    ...ruleCase.policy,
    paymentTermIds: ['allowed'],
  };
  const daysLeft = ruleCase.priceTableDaysLeft;
  const order = {
    lines,
    notes: ruleCase.notes ?? '',
    paymentTermId: ruleCase.paymentTerm,
    ...calculateOrderTotals(lines, policy),
  };
  return findOrderViolation(order, {
    customer: {status: ruleCase.customerStatus},
    user: {
      maxDiscountPct: ruleCase.maxDiscountPct,
      allowedPriceTableIds: ruleCase.isPriceTableAllowed ? ['table'] : [],
    },
    priceTable: {
      id: 'table',
      validTo:
        daysLeft === null ? null : formatLocalDate(addDays(NOW, daysLeft)),
    },
    policy,
    paymentTerms: [{id: 'allowed'}, {id: 'other'}],
    getPrice: itemId => lines[itemId].price,
    today: formatLocalDate(NOW),
  });
}

it.each(cases.orderRules)('answers $expectedCode for: $name', ruleCase => {
  expect(findCaseViolation(ruleCase)?.code ?? null).toBe(ruleCase.expectedCode);
});

it('refuses 501 lines', () => {
  expect(findCaseViolation({lines: Array(501).fill({})})).toEqual({
    code: 'too_many_lines',
    params: {maxLineCount: 500},
  });
});

it('refuses notes of 2,001 characters', () => {
  expect(findCaseViolation({notes: 'x'.repeat(2001)})).toEqual({
    code: 'notes_too_long',
    params: {maxLength: 2000},
  });
});

it('refuses a customer whose registration was rejected', () => {
  const customer = {
    erpCode: null,
    syncState: 'rejected',
    rejectCode: 'tax_id_duplicate',
  };

  expect(findCustomerViolation(customer).code).toBe('customer_rejected');
});

it('accepts a customer whose edit was rejected', () => {
  const customer = {erpCode: 'C-1', syncState: 'rejected', status: 'active'};

  expect(findCustomerViolation(customer)).toBeNull();
});

it.each([
  ['6', false],
  ['6.001', true],
  ['10', true],
])('compares quantity %s with a stock of 6', (quantity, expected) => {
  expect(mayExceedStock(quantity, {stockQty: '6'})).toBe(expected);
});
