import {millisecondsInDay} from 'date-fns/constants';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {isSale} from './orderStatus';

const HALF_LIFE_DAYS = 60;
// Two intervals are the least that show a habit; older ones may be outdated.
const MIN_INTERVAL_COUNT = 2;
const MAX_INTERVAL_COUNT = 8;
// Past this many usual intervals the customer has lapsed and is no longer due.
const LAPSED_INTERVAL_COUNT = 6;

function sortSalesNewestFirst(orders) {
  return orders
    .filter(isSale)
    .sort((a, b) => Date.parse(b.submittedAt) - Date.parse(a.submittedAt));
}

/**
 * Ranks the items in one customer's `orders`. Each purchase adds to the item's
 * score with a weight that halves every HALF_LIFE_DAYS.
 */
export function rankPurchases(orders, now) {
  const purchasesByItemId = new Map();
  for (const order of sortSalesNewestFirst(orders)) {
    const ageDays = (now - Date.parse(order.submittedAt)) / millisecondsInDay;
    const weight = 0.5 ** (ageDays / HALF_LIFE_DAYS);
    for (const {itemId, quantity, unitPrice} of order.lines) {
      const purchase = purchasesByItemId.get(itemId) ?? {
        itemId,
        lastQuantity: quantity,
        lastUnitPrice: unitPrice,
        orderCount: 0,
        score: 0,
      };
      purchase.orderCount += 1;
      purchase.score += weight;
      purchasesByItemId.set(itemId, purchase);
    }
  }
  return [...purchasesByItemId.values()].sort((a, b) => b.score - a.score);
}

/** The median number of days between `sales` (newest first), or null. */
function calculateUsualInterval(sales) {
  const intervals = sales
    .slice(1, MAX_INTERVAL_COUNT + 1)
    .map((sale, index) =>
      differenceInCalendarDays(sales[index].submittedAt, sale.submittedAt),
    )
    .filter(dayCount => dayCount > 0)
    .sort((a, b) => a - b);
  if (intervals.length < MIN_INTERVAL_COUNT) {
    return null;
  }
  const middle = (intervals.length - 1) / 2;
  return Math.round(
    (intervals[Math.floor(middle)] + intervals[Math.ceil(middle)]) / 2,
  );
}

function groupByCustomer(orders) {
  const ordersByCustomerId = new Map();
  for (const order of orders) {
    const customerOrders = ordersByCustomerId.get(order.customerId) ?? [];
    customerOrders.push(order);
    ordersByCustomerId.set(order.customerId, customerOrders);
  }
  return [...ordersByCustomerId.values()];
}

function describeReorder(customerOrders, now) {
  const sales = sortSalesNewestFirst(customerOrders);
  const usualIntervalDays = calculateUsualInterval(sales);
  if (usualIntervalDays === null) {
    return null;
  }
  const [lastSale] = sales;
  return {
    customerId: lastSale.customerId,
    customerName: lastSale.customerName,
    lastOrderId: lastSale.id,
    daysSinceLastOrder: differenceInCalendarDays(now, lastSale.submittedAt),
    usualIntervalDays,
  };
}

function countElapsedIntervals({daysSinceLastOrder, usualIntervalDays}) {
  return daysSinceLastOrder / usualIntervalDays;
}

function isDue(reorder) {
  const intervalCount = countElapsedIntervals(reorder);
  return intervalCount > 1 && intervalCount <= LAPSED_INTERVAL_COUNT;
}

/** Customers past their usual interval and without a draft, most late first. */
export function findDueCustomers(orders, now) {
  return groupByCustomer(orders)
    .filter(customerOrders =>
      customerOrders.every(order => order.status !== 'draft'),
    )
    .map(customerOrders => describeReorder(customerOrders, now))
    .filter(reorder => reorder && isDue(reorder))
    .sort((a, b) => countElapsedIntervals(b) - countElapsedIntervals(a));
}
