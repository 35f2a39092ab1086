import {endOfMonth} from 'date-fns/endOfMonth';
import {startOfMonth} from 'date-fns/startOfMonth';
import {subDays} from 'date-fns/subDays';
import {subMonths} from 'date-fns/subMonths';
import {formatLocalDate} from './dates';

const RANGE_BUILDERS = {
  today: now => [now, now],
  last7Days: now => [subDays(now, 6), now],
  last30Days: now => [subDays(now, 29), now],
  last90Days: now => [subDays(now, 89), now],
  thisMonth: now => [startOfMonth(now), now],
  lastMonth: now => [
    startOfMonth(subMonths(now, 1)),
    endOfMonth(subMonths(now, 1)),
  ],
};

export const SALES_PERIODS = Object.keys(RANGE_BUILDERS);

/** Both dates are inclusive, as YYYY-MM-DD. */
export function getPeriodDates(period, now) {
  const [startDate, endDate] = RANGE_BUILDERS[period](now).map(formatLocalDate);
  return {startDate, endDate};
}
