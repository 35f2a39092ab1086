import {getPeriodDates} from './salesPeriod';

// 1 April in UTC.
const NOW = new Date('2027-03-31T22:30:00-03:00');

it.each([
  ['today', '2027-03-31', '2027-03-31'],
  ['last7Days', '2027-03-25', '2027-03-31'],
  ['last30Days', '2027-03-02', '2027-03-31'],
  ['last90Days', '2027-01-01', '2027-03-31'],
  ['thisMonth', '2027-03-01', '2027-03-31'],
  ['lastMonth', '2027-02-01', '2027-02-28'],
])('%s runs from %s to %s', (period, startDate, endDate) => {
  expect(getPeriodDates(period, NOW)).toEqual({startDate, endDate});
});
