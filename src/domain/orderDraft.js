import {v4 as createUuid} from 'uuid';
import {getCustomerName} from './customer';
import {applyListPrice} from './orderLine';
import {calculateOrderTotals} from './pricing';

export function filterAllowedPaymentTerms(paymentTerms, policy) {
  if (!policy || policy.paymentTermIds.length === 0) {
    return paymentTerms;
  }
  return paymentTerms.filter(term => policy.paymentTermIds.includes(term.id));
}

/** The option with the earliest of `preferredIds`, else the first one, else undefined. */
export function selectOption(options, ...preferredIds) {
  const preferredOptions = preferredIds.flatMap(id =>
    options.filter(option => option.id === id),
  );
  return preferredOptions[0] ?? options[0];
}

export function setCustomer(draft, customer) {
  return {
    ...draft,
    customerId: customer.id,
    customerName: getCustomerName(customer),
  };
}

export function setPriceTable(draft, priceTable) {
  return {
    ...draft,
    priceTableId: priceTable?.id ?? null,
    priceTableName: priceTable?.name ?? null,
  };
}

export function setPaymentTerm(draft, paymentTerm) {
  return {
    ...draft,
    paymentTermId: paymentTerm?.id ?? null,
    paymentTermLabel: paymentTerm?.label ?? null,
  };
}

export function createDraft({seller, customer, priceTable, paymentTerm, now}) {
  const draft = {
    id: createUuid(),
    sellerId: seller.id,
    sellerName: seller.name,
    erpNumber: null,
    erpTotal: null,
    policyId: null,
    notes: '',
    lines: [],
    ...calculateOrderTotals([]),
    status: 'draft',
    rejectCode: null,
    rejectParams: null,
    rejectReason: null,
    replacesOrderId: null,
    createdAt: now.toISOString(),
    submittedAt: null,
    receivedAt: null,
    closedAt: null,
    updatedAt: now.toISOString(),
  };
  return setPaymentTerm(
    setPriceTable(setCustomer(draft, customer), priceTable),
    paymentTerm,
  );
}

/** Replaces the line of the same item, or inserts `line` at `index`. */
export function upsertLine(draft, line, index = draft.lines.length) {
  const lines = [...draft.lines];
  const existingIndex = lines.findIndex(({itemId}) => itemId === line.itemId);
  if (existingIndex === -1) {
    lines.splice(index, 0, line);
  } else {
    lines[existingIndex] = line;
  }
  return {...draft, lines};
}

export function removeLines(draft, itemIds) {
  return {
    ...draft,
    lines: draft.lines.filter(line => !itemIds.includes(line.itemId)),
  };
}

/** Applies current list prices and `policy`. An unpriced line is kept as is. */
export function priceDraft(draft, {getPrice, policy}) {
  const lines = draft.lines.map(line => {
    const price = getPrice(line.itemId);
    return price ? applyListPrice(line, price.unitPrice) : line;
  });
  return {
    ...draft,
    lines,
    policyId: policy?.id ?? null,
    ...calculateOrderTotals(lines, policy),
  };
}

export function submitDraft(draft, now) {
  return {
    ...draft,
    status: 'submitted',
    submittedAt: now.toISOString(),
    lines: draft.lines.map(line => ({...line, previousUnitPrice: null})),
  };
}
