import {formatLocalDate} from './dates';
import {formatLocalNumber, formatOrderNumber} from './orderNumber';
import {getOrderTimestamp} from './orderStatus';
import {normalizeSearchText, splitSearchWords} from './search';

// Summaries are immutable, so values derived from one are computed once.
const searchTexts = new WeakMap();
const localDates = new WeakMap();

function getSearchText(order) {
  if (!searchTexts.has(order)) {
    const numbers = `${formatOrderNumber(order)} ${formatLocalNumber(order.id)}`;
    searchTexts.set(
      order,
      normalizeSearchText(`${order.customerName} ${numbers}`),
    );
  }
  return searchTexts.get(order);
}

function getLocalDate(order) {
  if (!localDates.has(order)) {
    localDates.set(order, formatLocalDate(new Date(getOrderTimestamp(order))));
  }
  return localDates.get(order);
}

/** `text` matches the customer, the ERP number and the local number. */
export function filterOrders(orders, {text, status}) {
  const words = splitSearchWords(text);
  return orders.filter(
    order =>
      (!status || order.status === status) &&
      words.every(word => getSearchText(order).includes(word)),
  );
}

/** Marks the first and last order of each local day in sorted `orders`. */
export function groupOrdersByDay(orders) {
  const dates = orders.map(getLocalDate);
  return orders.map((order, index) => ({
    order,
    date: dates[index],
    isFirst: dates[index] !== dates[index - 1],
    isLast: dates[index] !== dates[index + 1],
  }));
}
