import {subDays} from 'date-fns/subDays';
import {formatLocalDate} from './dates';
import {isSale} from './orderStatus';

const DAY_COUNT = 7;

/** Totals of the last seven local days by submission time, oldest first. */
export function summarizeSales(orders, now) {
  const daysByDate = new Map();
  for (let daysAgo = DAY_COUNT - 1; daysAgo >= 0; daysAgo--) {
    const date = formatLocalDate(subDays(now, daysAgo));
    daysByDate.set(date, {date, orderCount: 0, total: 0});
  }
  for (const order of orders.filter(isSale)) {
    const day = daysByDate.get(formatLocalDate(new Date(order.submittedAt)));
    if (day) {
      day.orderCount += 1;
      day.total += order.total;
    }
  }
  const days = [...daysByDate.values()];
  const today = days[DAY_COUNT - 1];
  return {
    days,
    today,
    averageOrderTotal:
      today.orderCount && Math.round(today.total / today.orderCount),
  };
}
