import {createTestOrder} from '../../dev/testing/orderFactories';
import {filterOrders, groupOrdersByDay} from './orderList';

const ORDER = createTestOrder({
  customerName: 'Café do Largo',
  erpNumber: '10520',
});

it.each(['LARGO cafe', '#10520', '1052', 'l-123456'])(
  'finds an order by %j',
  text => {
    expect(filterOrders([ORDER], {text})).toEqual([ORDER]);
  },
);

it('leaves out an order in another status', () => {
  expect(filterOrders([ORDER], {text: '', status: 'draft'})).toEqual([]);
});

it('groups orders by local day', () => {
  const orders = [
    '2027-03-11T12:00:00Z',
    '2027-03-11T01:30:00Z',
    '2027-03-10T12:00:00Z',
  ].map(submittedAt => createTestOrder({submittedAt}));

  expect(groupOrdersByDay(orders)).toMatchObject([
    {date: '2027-03-11', isFirst: true, isLast: true},
    {date: '2027-03-10', isFirst: true, isLast: false},
    {date: '2027-03-10', isFirst: false, isLast: true},
  ]);
});
