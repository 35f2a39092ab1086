import {calculateAvailableCredit, findCustomerPolicy} from './customer';

const POLICIES = [
  {id: 'standard', isDefault: true},
  {id: 'key-account', isDefault: false},
];

it('has no available credit figure without a credit limit', () => {
  expect(
    calculateAvailableCredit({creditLimit: null}, [{amount: 500}]),
  ).toBeNull();
});

it('treats a credit limit of zero as a limit', () => {
  expect(calculateAvailableCredit({creditLimit: 0}, [{amount: 500}])).toBe(
    -500,
  );
});

it.each([
  ['key-account', 'key-account'],
  [null, 'standard'],
])('resolves policyId %j to the policy %j', (policyId, expected) => {
  expect(findCustomerPolicy({policyId}, POLICIES).id).toBe(expected);
});
