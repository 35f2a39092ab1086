import {z} from 'zod';
import {findCustomerPolicy} from '../../src/domain/customer';
import {formatLocalDate} from '../../src/domain/dates';
import {findOrderViolation} from '../../src/domain/orderRules';
import {
  calculateLineTotal,
  calculateOrderTotals,
} from '../../src/domain/pricing';
import {findCustomer} from './customers';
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
  notes: z.string(),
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
  const customer = findCustomer(database, user, customerId);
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

function createOrder(user, id, payload, policy) {
  const lines = payload.lines.map(line => ({
    ...line,
    lineTotal: calculateLineTotal(line),
  }));
  return {
    ...payload,
    ...calculateOrderTotals(lines, policy),
    id,
    lines,
    sellerId: user.id,
    sellerName: user.name,
    policyId: policy?.id ?? null,
    erpNumber: null,
    erpTotal: null,
    rejectCode: null,
    rejectParams: null,
    rejectReason: null,
    receivedAt: null,
    closedAt: null,
  };
}

function findSubmissionViolation(order, submittedTotal, context) {
  const totalViolation =
    order.total === submittedTotal
      ? null
      : {code: 'total_changed', params: {total: order.total}};
  return findOrderViolation(order, context) ?? totalViolation;
}

function upsertOrder(database, user, id, payload) {
  const storedOrder = database.get('order', id);
  if (storedOrder && storedOrder.status !== 'draft') {
    const isRepeated =
      payload.status === 'submitted' &&
      serializeSubmission(payload) === serializeSubmission(storedOrder);
    return isRepeated ? null : ALREADY_SUBMITTED;
  }
  const context = createRuleContext(database, user, payload);
  const order = createOrder(user, id, payload, context.policy);
  const violation =
    order.status === 'submitted'
      ? findSubmissionViolation(order, payload.total, context)
      : null;
  database.save(
    'order',
    violation ? {...order, ...createOrderRejection(violation)} : order,
  );
  return violation;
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
