import {z} from 'zod';
import {findCustomerPolicy, getCustomerName} from '../../src/domain/customer';
import {formatLocalDate} from '../../src/domain/dates';
import {findOrderViolation} from '../../src/domain/orderRules';
import {isSale} from '../../src/domain/orderStatus';
import {
  calculateLineTotal,
  calculateOrderTotals,
} from '../../src/domain/pricing';
import {serializeCustomer} from './customers';
import {getPriceTableName} from './Database';

const decimal = z.string().regex(/^\d+(\.\d+)?$/);
const cents = z.int().nonnegative();
const optionalText = z.string().nullable().default(null);

const lineSchema = z.object({
  id: z.guid(),
  itemId: z.guid(),
  itemCode: z.string(),
  itemName: z.string(),
  unit: z.string(),
  quantity: decimal,
  listUnitPrice: cents,
  unitPrice: cents,
  isPriceEdited: z.boolean(),
  previousUnitPrice: cents.nullable().default(null),
  discountPct: decimal,
  lineTotal: cents,
});

const payloadSchema = z.object({
  status: z.enum(['draft', 'submitted']),
  customerId: z.guid(),
  customerName: z.string(),
  priceTableId: optionalText,
  priceTableName: optionalText,
  paymentTermId: optionalText,
  paymentTermLabel: optionalText,
  replacesOrderId: optionalText,
  policyId: optionalText,
  notes: z.string(),
  subtotal: cents,
  policyDiscountPct: decimal,
  policyDiscount: cents,
  total: cents,
  createdAt: z.iso.datetime(),
  submittedAt: optionalText,
  lines: z.array(lineSchema),
});

const ALREADY_SUBMITTED = {code: 'order_already_submitted'};

export function findOwnOrder(database, user, id) {
  const order = database.get('order', id);
  return order?.sellerId === user.id ? order : null;
}

export function createOrderRejection({code, params = {}, reason = null}) {
  return {
    status: 'rejected',
    rejectCode: code,
    rejectParams: params,
    rejectReason: reason,
    closedAt: new Date().toISOString(),
  };
}

function serializeSubmission({
  customerId,
  priceTableId,
  paymentTermId,
  notes,
  submittedAt,
  lines,
}) {
  const lineValues = lines.map(line => [
    line.itemId,
    line.quantity,
    line.unitPrice,
    line.discountPct,
  ]);
  return JSON.stringify([
    customerId,
    priceTableId,
    paymentTermId,
    notes,
    submittedAt,
    lineValues,
  ]);
}

function createRuleContext(database, user, {customerId, priceTableId}) {
  const row = database.get('customer', customerId);
  const customer = row && serializeCustomer(row, {id: row.createdBy});
  return {
    user,
    customer,
    priceTable: database.get('priceTable', priceTableId),
    policy: findCustomerPolicy(customer, database.list('policy')),
    paymentTerms: database.list('paymentTerm'),
    getPrice: itemId =>
      database.get('item', itemId) &&
      database.get(getPriceTableName(priceTableId), itemId),
    today: formatLocalDate(new Date()),
  };
}

function createOrder(user, id, payload) {
  return {
    ...payload,
    id,
    sellerId: user.id,
    sellerName: user.name,
    erpNumber: null,
    erpTotal: null,
    rejectCode: null,
    rejectParams: null,
    rejectReason: null,
    receivedAt: null,
    closedAt: null,
  };
}

function findResendViolation(database, {sellerId, replacesOrderId}) {
  const isEarlierResend = order =>
    order.sellerId === sellerId &&
    order.replacesOrderId === replacesOrderId &&
    isSale(order);
  return replacesOrderId && database.list('order').some(isEarlierResend)
    ? {code: 'order_already_resent'}
    : null;
}

/** Stores `order` with recomputed totals, or as it came with the rule that rejects it. */
function saveSubmission(database, user, order) {
  const context = createRuleContext(database, user, order);
  const lines = order.lines.map(line => ({
    ...line,
    lineTotal: calculateLineTotal(line),
  }));
  const pricedOrder = {
    ...order,
    lines,
    ...calculateOrderTotals(lines, context.policy),
  };
  const {total} = pricedOrder;
  const totalViolation =
    total === order.total ? null : {code: 'total_changed', params: {total}};
  const violation =
    findOrderViolation(pricedOrder, context) ??
    totalViolation ??
    findResendViolation(database, order);
  if (violation) {
    database.save('order', {...order, ...createOrderRejection(violation)});
    return violation;
  }
  database.save('order', {
    ...pricedOrder,
    customerName: getCustomerName(context.customer),
    policyId: context.policy?.id ?? null,
  });
  return null;
}

function upsertOrder(database, user, id, payload) {
  const storedOrder = database.get('order', id);
  if (storedOrder && storedOrder.status !== 'draft') {
    const isRepeated =
      payload.status === 'submitted' &&
      serializeSubmission(payload) === serializeSubmission(storedOrder);
    return isRepeated ? null : ALREADY_SUBMITTED;
  }
  const order = createOrder(user, id, payload);
  if (order.status === 'submitted') {
    return saveSubmission(database, user, order);
  }
  database.save('order', order);
  return null;
}

function deleteDraft(database, id) {
  const storedOrder = database.get('order', id);
  if (storedOrder && storedOrder.status !== 'draft') {
    return ALREADY_SUBMITTED;
  }
  if (storedOrder) {
    database.remove('order', id);
  }
  return null;
}

/** Applies one outbox entry. Returns the `{code, params}` that rejects it, or null. */
export function pushOrder(database, user, {recordId, op, payload}) {
  if (
    database.get('order', recordId) &&
    !findOwnOrder(database, user, recordId)
  ) {
    return {code: 'invalid_payload'};
  }
  if (op === 'delete') {
    return deleteDraft(database, recordId);
  }
  const {data} = payloadSchema.safeParse(payload);
  return data
    ? upsertOrder(database, user, recordId, data)
    : {code: 'invalid_payload'};
}
