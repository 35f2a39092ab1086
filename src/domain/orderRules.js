import {isRegistrationRejected} from './customer';
import {isPriceTableValid} from './dates';
import {
  MAX_LINE_COUNT,
  MAX_NOTES_LENGTH,
  MAX_ORDER_TOTAL,
  MAX_QUANTITY,
} from './limits';
import {filterAllowedPaymentTerms} from './orderDraft';

// The server applies the same rules in the same order. Both are tested against
// contracts/order-rule-cases.json.

function createViolation(code, params = {}) {
  return {code, params};
}

/** Thrown when a rule refuses an action. */
export class RuleError extends Error {
  constructor({code, params = {}}) {
    super(`Rule ${code} refused the action, params ${JSON.stringify(params)}`);
    this.name = 'RuleError';
    this.code = code;
    this.params = params;
  }
}

export function findCustomerViolation(customer) {
  if (!customer) {
    return createViolation('customer_not_found');
  }
  if (isRegistrationRejected(customer)) {
    return createViolation('customer_rejected', {
      customerRejectCode: customer.rejectCode,
    });
  }
  if (customer.status === 'blocked') {
    return createViolation('customer_blocked');
  }
  return null;
}

export function findPriceTableViolation({priceTable, user, today}) {
  if (!priceTable || !user.allowedPriceTableIds.includes(priceTable.id)) {
    return createViolation('price_table_not_allowed');
  }
  if (!isPriceTableValid(priceTable, today)) {
    return createViolation('price_table_expired');
  }
  return null;
}

function findEmptyOrderViolation(lines) {
  return lines.length === 0 ? createViolation('order_empty') : null;
}

export function findLineCountViolation(lines) {
  if (lines.length > MAX_LINE_COUNT) {
    return createViolation('too_many_lines', {maxLineCount: MAX_LINE_COUNT});
  }
  return null;
}

export function findNotesViolation(notes) {
  if (notes.length > MAX_NOTES_LENGTH) {
    return createViolation('notes_too_long', {maxLength: MAX_NOTES_LENGTH});
  }
  return null;
}

export function isDiscountAllowed(discountPct, user) {
  return Number(discountPct) <= Number(user.maxDiscountPct);
}

export function findLineViolation(line, {getPrice, user}) {
  const {itemName} = line;
  const price = getPrice(line.itemId);
  const quantity = Number(line.quantity);
  if (!price) {
    return createViolation('item_not_priced', {itemName});
  }
  if (!(quantity > 0 && quantity <= MAX_QUANTITY)) {
    return createViolation('quantity_invalid', {itemName});
  }
  if (line.unitPrice < price.minUnitPrice) {
    return createViolation('price_below_minimum', {
      itemName,
      minUnitPrice: price.minUnitPrice,
    });
  }
  if (!isDiscountAllowed(line.discountPct, user)) {
    return createViolation('discount_above_limit', {
      itemName,
      maxDiscountPct: user.maxDiscountPct,
    });
  }
  return null;
}

function findFirstLineViolation(lines, context) {
  const itemIds = new Set();
  for (const line of lines) {
    if (itemIds.has(line.itemId)) {
      return createViolation('duplicate_item', {itemName: line.itemName});
    }
    itemIds.add(line.itemId);
    const violation = findLineViolation(line, context);
    if (violation) {
      return violation;
    }
  }
  return null;
}

export function findPaymentTermViolation(
  {paymentTermId},
  {paymentTerms, policy},
) {
  if (!paymentTermId) {
    return paymentTerms.length > 0
      ? createViolation('payment_term_required')
      : null;
  }
  const allowedTerms = filterAllowedPaymentTerms(paymentTerms, policy);
  if (!allowedTerms.some(term => term.id === paymentTermId)) {
    return createViolation('payment_term_not_allowed');
  }
  return null;
}

function findTotalViolation({total}, {policy}) {
  if (total > MAX_ORDER_TOTAL) {
    return createViolation('total_too_large', {maxTotal: MAX_ORDER_TOTAL});
  }
  if (policy && total < policy.minOrderTotal) {
    return createViolation('below_minimum_order', {
      minOrderTotal: policy.minOrderTotal,
    });
  }
  return null;
}

/**
 * Returns the first `{code, params}` that prevents submission, or null.
 * `context` is `{customer, user, priceTable, policy, paymentTerms, getPrice,
 * today}`, where `getPrice(itemId)` reads the order's price table.
 */
export function findOrderViolation(order, context) {
  return (
    findCustomerViolation(context.customer) ??
    findPriceTableViolation(context) ??
    findLineCountViolation(order.lines) ??
    findEmptyOrderViolation(order.lines) ??
    findNotesViolation(order.notes) ??
    findFirstLineViolation(order.lines, context) ??
    findPaymentTermViolation(order, context) ??
    findTotalViolation(order, context)
  );
}

/** A warning only. `stock` is undefined when the ERP reports none. */
export function mayExceedStock(quantity, stock) {
  return stock !== undefined && Number(quantity) > Number(stock.stockQty);
}
