export function getCustomerName(customer) {
  return customer.tradeName || customer.legalName;
}

/** False for a rejected edit, which leaves the ERP's customer usable. */
export function isRegistrationRejected(customer) {
  return customer.syncState === 'rejected' && !customer.erpCode;
}

export function calculateTotalOpen(openAccounts) {
  return openAccounts.reduce((sum, account) => sum + account.amount, 0);
}

/** Returns null without a credit limit, and a negative amount above it. */
export function calculateAvailableCredit(customer, openAccounts) {
  if (customer.creditLimit === null) {
    return null;
  }
  return customer.creditLimit - calculateTotalOpen(openAccounts);
}

/** The customer's own policy, else the company's default, else undefined. */
export function findCustomerPolicy(customer, policies) {
  return (
    policies.find(policy => policy.id === customer?.policyId) ??
    policies.find(policy => policy.isDefault)
  );
}
