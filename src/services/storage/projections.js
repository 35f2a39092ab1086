import {millisecondsInDay} from 'date-fns/constants';
import {getOrderTimestamp} from '../../domain/orderStatus';
import {normalizeSearchText} from '../../domain/search';

export const RECENT_ORDER_AGE_MS = 8 * millisecondsInDay;
const REJECTION_AGE_MS = 30 * millisecondsInDay;

/**
 * `searchText` is the normalized name, code and category between tabs. A tab
 * sorts before any other character, so it also orders items by name.
 */
export function summarizeItem({id, erpCode, name, category, unit, photoKeys}) {
  const searchText = [name, erpCode, category ?? '']
    .map(normalizeSearchText)
    .join('\t');
  return {
    id,
    erpCode,
    name,
    category,
    unit,
    photoKey: photoKeys[0] ?? null,
    searchText,
  };
}

/** The fields that lists show. The whole history's summaries are held in memory. */
export function summarizeOrder(order) {
  return {
    id: order.id,
    customerId: order.customerId,
    customerName: order.customerName,
    erpNumber: order.erpNumber,
    priceTableId: order.priceTableId,
    paymentTermId: order.paymentTermId,
    total: order.total,
    lineCount: order.lines.length,
    status: order.status,
    syncState: order.syncState,
    rejectCode: order.rejectCode,
    rejectParams: order.rejectParams,
    rejectReason: order.rejectReason,
    replacesOrderId: order.replacesOrderId,
    createdAt: order.createdAt,
    submittedAt: order.submittedAt,
    updatedAt: order.updatedAt,
  };
}

export function selectRejectedCustomers(customers) {
  return customers.filter(customer => customer.syncState === 'rejected');
}

/** The summaries that Home needs: drafts, recent orders and recent rejections. */
export function selectCurrentOrders(summaries) {
  // Bounded by the server's time, so a clock set ahead does not evict orders.
  const serverTime = summaries.reduce(
    (latest, summary) => Math.max(latest, Date.parse(summary.updatedAt)),
    0,
  );
  const now = Math.min(Date.now(), serverTime);
  return summaries.filter(summary => {
    if (summary.status === 'draft') {
      return true;
    }
    if (summary.status === 'rejected' || summary.replacesOrderId) {
      return now - Date.parse(summary.updatedAt) <= REJECTION_AGE_MS;
    }
    return now - Date.parse(getOrderTimestamp(summary)) <= RECENT_ORDER_AGE_MS;
  });
}
