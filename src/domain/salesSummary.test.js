import {createTestOrder} from '../../dev/testing/orderFactories';
import {summarizeSales} from './salesSummary';

// Jest runs in America/Sao_Paulo, three hours behind UTC.
const NOW = new Date('2027-03-12T15:00:00Z');

it('counts an order on the local day of its submission', () => {
  const order = createTestOrder({
    submittedAt: '2027-03-11T01:30:00Z',
    updatedAt: '2027-03-12T12:00:00Z',
  });

  const {days} = summarizeSales([order], NOW);

  expect(days.filter(day => day.orderCount > 0)).toEqual([
    {date: '2027-03-10', orderCount: 1, total: 1000},
  ]);
});

it('counts only submitted, received and invoiced orders', () => {
  const orders = [
    'draft',
    'submitted',
    'received',
    'invoiced',
    'cancelled',
    'rejected',
  ].map(status => createTestOrder({status, submittedAt: NOW.toISOString()}));

  expect(summarizeSales(orders, NOW).today).toMatchObject({
    orderCount: 3,
    total: 3000,
  });
});

it('leaves out an order from seven days ago', () => {
  const order = createTestOrder({submittedAt: '2027-03-05T15:00:00Z'});

  const {days} = summarizeSales([order], NOW);

  expect(days.map(day => day.total)).toEqual([0, 0, 0, 0, 0, 0, 0]);
});

it('has an average of zero without orders', () => {
  expect(summarizeSales([], NOW).averageOrderTotal).toBe(0);
});
